import {
  ALIGNED_BEAMS,
  CORRECTION_EVENTS,
  createLaserEvent,
  createTestReport,
  JOB_DISTANCES,
  MISALIGNED_BEAMS,
} from '../../../dev/testing/reportFixtures';
import { FULL_JOB, LIVE_JOB, METHOD_JOBS, SPECIAL_TEXT } from '../../../dev/testing/reportJobs';
import { openTestStorage } from '../../../dev/testing/testStorage';
import { reportSchema } from '../domain';
import { buildReportFileName, buildReportHtml } from './reportPdf';
import { createStageDiagrams } from './stageDiagrams';
import { describeReportVerdict } from './verdict';

const MEDIA = { readBytes: async (mediaUri) => (mediaUri.startsWith('missing') ? null : Uint8Array.of(1, 2, 3)) };

/** The report of `job` as storage returns it. */
function createStoredReport(job) {
  return reportSchema.parse(JSON.parse(JSON.stringify(createTestReport(job).report)));
}

const renderHtml = (job) => buildReportHtml(createStoredReport(job), MEDIA);

async function renderText(job) {
  const [, body] = (await renderHtml(job)).split('<body>');
  return body.replace(/(<[^>]*>|\s)+/g, ' ');
}

async function expectPhrases(job, phrases) {
  const text = await renderText(job);
  for (const phrase of phrases) expect(text).toContain(phrase);
}

describe('the verdict', () => {
  const [misaligned, aligned] = [createLaserEvent(MISALIGNED_BEAMS), createLaserEvent(ALIGNED_BEAMS)];

  test.each([
    ['a re-measure', [misaligned, ...CORRECTION_EVENTS, aligned], 'ok', 'In tolerance', 'Re-measured after'],
    ['no correction', [misaligned], 'fail', 'Out of tolerance', 'left as found'],
    ['live values', LIVE_JOB.events, 'inconclusive', 'In tolerance, not re-measured', 'live values'],
    ['a correction without values', [aligned, ...CORRECTION_EVENTS], 'inconclusive', 'Not re-measured', 'unknown'],
    ['no measurement', [], 'inconclusive', 'No measurement', 'states no result'],
    [
      'a wide interval',
      [createLaserEvent(ALIGNED_BEAMS, [0, 10, 40])],
      'inconclusive',
      'Inconclusive',
      'too uncertain',
    ],
    ['a value at its limit', [createLaserEvent([0.069, 0, 0.069, 0])], 'ok', 'In tolerance', 'too close to its limit'],
    [
      'a failed repeat',
      [misaligned, { type: 'measurementRequested' }, aligned],
      'inconclusive',
      'Inconclusive',
      'runs differ',
    ],
  ])('after %s', async (_name, events, tone, label, basisPhrase) => {
    const verdict = describeReportVerdict(createStoredReport({ events }).snapshot);
    expect(verdict).toEqual({ tone, label, basis: expect.stringContaining(basisPhrase) });
    const [firstBlock] = (await renderHtml({ events })).split('<section>');
    for (const part of [`class="verdict ${tone}"`, label, verdict.basis]) expect(firstBlock).toContain(part);
  });

  test('no live value is printed as a green pass', async () => {
    // Only the as-found vertical angularity is a measured pass.
    expect((await renderHtml(LIVE_JOB)).match(/class="status ok"/g)).toHaveLength(1);
  });

  test('a job without a measurement has no status', async () => {
    const text = await renderText({ events: [] });
    expect(text).not.toMatch(/tolerance|Slightly out|Inconclusive|As left|As found/);
    expect(text).toContain('S unit to M unit 300 mm');
  });
});

test('values have words for their signs, a ± and their tolerance', () =>
  expectPhrases({}, [
    'Tolerance As found As left',
    'Vertical offset 0.07 mm 0.13 ±0.01 mm Motor high Slightly out 0.02 ±0.01 mm Motor low In tolerance',
    'Horizontal angularity 0.07 mm/100 mm 0.10 ±0.01 mm/100 mm Rear left Slightly out',
    'Front feet, shims Remove 0.30 mm',
    'Rear feet, shims Remove 0.50 mm',
    'Front feet, sideways Move 0.65 mm right',
    'Rear feet, sideways Move 1.05 mm right',
    'Tolerance for 2950 rpm.',
    'as seen from behind the motor, facing the pump',
    'Reliable measurement',
    'Not signed',
  ]));

test('a machine without a speed gets the default-rpm note', () =>
  expectPhrases({ machine: { rpm: null } }, ['No speed entered: the 3000 rpm tolerance applies.']));

test.each([
  ['laserReadings', ['Laser kit, 3 readings', '1 270.0° +0.850 -0.150', '1 270.0° +0.375 -0.295']],
  ['laserSweep', ['Laser kit, sweep', 'Rotation 126°', 'Samples 184']],
  ['reverseDial', ['Method Reverse dial', 'S dial to M dial 300 mm', '6 o’clock +0.34 -0.46', 'Bracket sag -0.06']],
  ['rimFace', ['Method Rim and face', 'Face dial circle diameter 180 mm', '9 o’clock +0.13 Not read']],
  ['typed', ['Method Typed results', 'Coupling centre to front feet 350 mm', '0.22 mm Motor low']],
])('the method %s is named, with its readings', (method, phrases) => expectPhrases(METHOD_JOBS[method], phrases));

test('each measurement states its own distances', () => {
  const distances = { instrument: 'laser', ...JOB_DISTANCES, sToM: 320 };
  const events = [
    createLaserEvent(MISALIGNED_BEAMS),
    ...['correctionStarted', 'steppedBack', 'distancesReopened'].map((type) => ({ type })),
    { type: 'distancesConfirmed', distances, cause: 'remount' },
    createLaserEvent(ALIGNED_BEAMS),
  ];
  return expectPhrases({ events }, ['S unit to M unit 300 mm', 'S unit to M unit 320 mm']);
});

test('measured, target and deviation each have a labelled column', () =>
  // The target is 10.6e-6/K × 280 mm × (110 - 45) K = 0.193 mm; as found, the motor is 0.125 mm high.
  expectPhrases(FULL_JOB, [
    'As found: deviation As left: deviation Vertical offset 0.07 mm 0.07 ±0.01 mm Motor low',
    'Target As found: measured As left: measured Vertical offset 0.19 mm, motor high 0.13 mm, motor high',
  ]));

test('every optional tool of a job is reported', () =>
  expectPhrases(FULL_JOB, [
    'Measured gap across the 160 mm coupling',
    'Gap open at the bottom by 0.08 mm',
    'Repeatability The last two runs agree',
    'Disturbed values were left out',
    'As found, repeat',
    'After correction 1',
    'No pipe strain Confirmed',
    '0.16 mm filled with 0.10 + 0.05 mm',
    'Cast iron',
    '1.70 mm of shims',
    'They do not allow for the move limits.',
    'Take out 0.70 mm',
    '1.00 + 0.50 + 0.20 mm',
  ]));

test.each(Object.entries({ ...METHOD_JOBS, full: FULL_JOB }))(
  'the %s job in mil has no metric unit',
  async (_name, job) => {
    const text = await renderText({ ...job, settings: { ...job.settings, lengthUnit: 'mil' } });
    expect(text).not.toMatch(/\bmm\b|°C|NaN|undefined/);
    expect(text).toContain('0.7 mil/in');
    expect(text).toContain('Front feet to rear feet 15.748 in');
  },
);

test('as found and as left are drawn on one scale', () => {
  const events = [createLaserEvent([2, 0, 2, 0]), ...CORRECTION_EVENTS, createLaserEvent([0, 1, 0, 1])];
  const [asFound, asLeft] = createStageDiagrams(createStoredReport({ events }).snapshot);
  const readMotorY = (diagram) => Number(/translate\(0 (\S+)\) rotate/.exec(JSON.stringify(diagram))[1]);
  const readLabelY = (diagram, text) => diagram.shapes[0].children.find((shape) => shape.text === text).y;
  const [sideView, topView] = [asFound.diagrams[0], asLeft.diagrams[1]];
  expect(readMotorY(sideView) / readMotorY(topView)).toBeCloseTo(2, 1);
  expect(readMotorY(sideView) * readLabelY(sideView, 'High')).toBeGreaterThan(0);
  expect(readMotorY(topView) * readLabelY(topView, 'Right')).toBeGreaterThan(0);
});

test('text from every user field stays text', async () => {
  const createSpecialText = (field) => `${field}${SPECIAL_TEXT}`;
  const source = await renderHtml({
    machine: {
      name: createSpecialText('name'),
      tag: createSpecialText('tag'),
      location: createSpecialText('location'),
    },
    settings: { company: { name: createSpecialText('company'), logoUri: null } },
    content: { notes: createSpecialText('notes'), technicianLabel: createSpecialText('technician') },
  });
  expect(source).not.toContain('<b>"A"');
  for (const field of ['name', 'tag', 'location', 'company', 'notes', 'technician']) {
    expect(source).toContain(`${field}&lt;b&gt;&quot;A&quot; &amp; &#39;B&#39;&lt;/b&gt; 50%_ Öl é 冷却泵 🔧`);
  }
});

test('images are embedded as data URIs, and a missing picture is stated', async () => {
  const settings = { company: { name: '', logoUri: 'logo.png' } };
  const source = await renderHtml({ settings, content: { pictureUri: 'photo.jpg' } });
  expect(source.match(/src="[^"]*"/g)).toEqual([
    'src="data:image/png;base64,AQID"',
    'src="data:image/jpeg;base64,AQID"',
  ]);
  await expectPhrases({ content: { pictureUri: 'missing.jpg' } }, ['picture of this report is missing']);
});

test('the file name has the machine, the local time of the job, and DEMO for a demo job', async () => {
  const buildName = (machine) => {
    const report = createStoredReport({ machine });
    return buildReportFileName({ ...report, snapshot: { ...report.snapshot, utcOffsetMinutes: -600 } });
  };
  expect(buildName({ name: 'Ölpumpe 3/B' })).toBe('Alignment report - Ölpumpe 3 B - 2026-03-11 2330.pdf');
  expect(buildName({ demo: true })).toBe('DEMO Alignment report - Feed pump 2 - 2026-03-11 2330.pdf');
  expect(await renderHtml({})).not.toContain('DEMO');
});

test('removing the machine photo and the company logo leaves both in a stored report', async () => {
  const { storage, reopenStorage } = await openTestStorage();
  const company = { name: '', logoUri: await storage.media.add(Uint8Array.of(1), 'png') };
  await storage.settings.updateSettings({ company });
  const photoUri = await storage.media.add(Uint8Array.of(2), 'jpg');
  const { machine, report } = createTestReport({ machine: { photoUri }, settings: { company } });
  await storage.machines.save(machine);
  await storage.reports.save(report);

  await storage.machines.save({ ...machine, photoUri: null });
  await storage.settings.updateSettings({ company: { name: '', logoUri: null } });

  const source = await buildReportHtml(report, (await reopenStorage()).media);
  expect(source.match(/base64,[^"]*/g)).toEqual(['base64,AQ==', 'base64,Ag==']);
});
