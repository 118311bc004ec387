import { printWithChromium } from '../dev/report/printWithChromium';
import { createTestReport, type TestJob } from '../dev/testing/reportFixtures';
import { FULL_JOB, LONGEST_NOTES, SPECIAL_TEXT } from '../dev/testing/reportJobs';
import { getPaperSize, PAGE_MARGIN_PT } from '../Frontend/services/device/pageSetup';
import { buildReportHtml } from '../Frontend/services/report/reportPdf';
import { expect, test } from './support/fixtures';
import { readPdf } from './support/report';

const BODY_FONT_SIZE_PT = 9;

const removeSpaces = (text: string) => text.normalize('NFKC').replace(/\s/g, '');

/** Prints `job`, and checks that no page is blank, overflows its margins or was shrunk to fit. */
async function printJob(job: TestJob, regionCode: string) {
  const paperSize = getPaperSize(regionCode);
  const html = await buildReportHtml(createTestReport(job).report, { readBytes: async () => null });
  const pdf = await readPdf(await printWithChromium({ html, paperSize }));
  for (const pageIndex of pdf.pageTexts.keys()) {
    const { items } = await (await pdf.document.getPage(pageIndex + 1)).getTextContent();
    const bodyItems = items.filter(({ str, transform }) => str.trim() && transform[5] > PAGE_MARGIN_PT);
    expect(bodyItems).not.toHaveLength(0);
    const rightEdgePt = Math.max(...bodyItems.map(({ transform, width }) => transform[4] + width));
    expect(rightEdgePt).toBeLessThan(paperSize.width - PAGE_MARGIN_PT + 2);
    if (pageIndex === 0) expect(items.find(({ str }) => str === '2950 rpm').height).toBeCloseTo(BODY_FONT_SIZE_PT, 1);
  }
  return pdf;
}

for (const regionCode of ['GB', 'US']) {
  test(`a plain job takes two pages in region ${regionCode}, with the result on the first`, async () => {
    const { pageTexts } = await printJob({}, regionCode);
    expect(pageTexts).toHaveLength(2);
    expect(pageTexts[0]).toMatch(/As left In tolerance.*Alignment at the coupling.*Side view.*Top view/);
    expect(pageTexts[1]).toMatch(/Page 2 of 2.*As-found measurement.*Sign-off/);
  });
}

test('markup, accents, CJK, emoji and 2,000-character notes survive in the fullest report', async () => {
  const unbrokenName = 'W'.repeat(60);
  const { text } = await printJob(
    {
      ...FULL_JOB,
      machine: { ...FULL_JOB.machine, name: unbrokenName, tag: SPECIAL_TEXT, location: unbrokenName },
      settings: { company: { name: unbrokenName, logoUri: null }, lengthUnit: 'mil' },
      content: { ...FULL_JOB.content, notes: LONGEST_NOTES, technicianLabel: unbrokenName },
    },
    'GB',
  );
  expect(LONGEST_NOTES).toHaveLength(2000);
  expect(removeSpaces(text)).toContain(removeSpaces(`Tag ${SPECIAL_TEXT}`));
  const bodyText = text.replace(/Page \d of \d.*?Report no\. \w{8}/g, '');
  expect(removeSpaces(bodyText)).toContain(removeSpaces(LONGEST_NOTES));
});

test('every page of a demo report says DEMO, also one that holds only notes', async () => {
  const { pageTexts } = await printJob({ machine: { demo: true }, content: { notes: 'Line\n'.repeat(130) } }, 'US');
  expect(pageTexts.length).toBeGreaterThan(3);
  for (const pageText of pageTexts) expect(pageText).toContain('DEMO');
});
