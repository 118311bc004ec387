import { describeCorrections } from '../../corrections/summary';
import { createBrandMark } from '../../diagram/brandMark';
import type { Report, ReportSnapshot } from '../../domain';
import { alignmentText } from '../../i18n/alignment';
import { commonText } from '../../i18n/common';
import { reportText } from '../../i18n/report';
import { pdfText } from '../../i18n/reportPdf';
import { html, type HtmlValue, type Markup, renderHtmlDocument } from '../html';
import { describeJob, describeSignOff } from '../jobDescription';
import { formatUtcOffset } from '../reportDates';
import type { ReportRow } from '../reportSection';
import { createSignatureDiagram } from '../signature';
import { describeReportVerdict, describeVerdict } from '../verdict';
import {
  renderBlock,
  renderColumns,
  renderDiagram,
  renderFootnote,
  renderRows,
  renderStackedSection,
  renderStatus,
  renderWideSection,
} from './elements';
import { describeMeasurementHistory, describeMeasurements } from './measurementSections';
import { renderResultBlocks } from './resultBlocks';
import { buildStyleSheet } from './styleSheet';

/** Data URIs; null where the report has no such image or its file is missing. */
export interface ReportImages {
  picture: string | null;
  logo: string | null;
}

/** Longer notes may continue on the next page. */
const MAX_UNBROKEN_NOTES_LENGTH = 800;
const MAX_UNBROKEN_LINE_COUNT = 10;

function formatReportNumber({ id }: Report): string {
  return `${pdfText.reportNumber} ${id.slice(-8).toUpperCase()}`;
}

function renderLetterhead(report: Report, logo: string | null): Markup {
  return html`<header>
    <div class="wordmark">${renderDiagram(createBrandMark())}${commonText.appName}</div>
    <div class="company" dir="auto">${report.snapshot.company.name}</div>
    ${logo && html`<img src="${logo}" alt="${pdfText.logoLabel}" />`}
  </header>`;
}

function renderIdentity(report: Report): Markup {
  const fields = [...describeJob(report), { label: reportText.field.technicianLabel, value: report.technicianLabel }];
  return html`<div class="subject"><b>${pdfText.title}</b> <span>${formatReportNumber(report)}</span></div>
    <h1><bdi>${report.snapshot.machine.name}</bdi></h1>
    <dl>
      ${fields.map(
        ({ label, value }) =>
          value &&
          html`<div>
            <dt>${label}</dt>
            <dd><bdi>${value}</bdi></dd>
          </div>`,
      )}
    </dl>`;
}

function renderVerdict(snapshot: ReportSnapshot): Markup {
  const { outcome } = snapshot;
  const verdict = describeReportVerdict(snapshot);
  const asFoundStatus = outcome?.asFound.status;
  const asFound = asFoundStatus && renderStatus({ tone: asFoundStatus, label: alignmentText.status[asFoundStatus] });
  return html`<div class="verdict ${verdict.tone}">
    <div class="as-left">
      ${outcome && html`<h3>${alignmentText.asLeft}</h3>`} ${renderStatus(verdict)}
      <p>${verdict.basis}</p>
    </div>
    ${
      asFound &&
      html`<div class="as-found">
        <h3>${alignmentText.asFound}</h3>
        ${asFound}
      </div>`
    }
  </div>`;
}

/** Restates what is signed, because the sign-off can fall on a page of its own. */
function describeSignedRecord({ technicianLabel, snapshot }: Report): ReportRow[] {
  return [
    { label: pdfText.machine, value: snapshot.machine.name },
    { label: pdfText.result, value: describeVerdict(snapshot.outcome).label },
    { label: reportText.field.technicianLabel, value: technicianLabel },
    { label: pdfText.company, value: snapshot.company.name },
  ].filter(({ value }) => value !== '');
}

function renderPictureAndSignOff(report: Report, picture: string | null): Markup {
  const { signatureSvg, snapshot } = report;
  const signOff = [
    html`<div class="user-text">${renderRows(describeSignedRecord(report))}</div>`,
    html`<div class="signature">${signatureSvg && renderDiagram(createSignatureDiagram(signatureSvg))}</div>
      <p>${describeSignOff(report)}</p>
      ${renderFootnote([pdfText.formatTimeZoneNote(formatUtcOffset(snapshot.utcOffsetMinutes))])}`,
  ];
  if (!report.pictureUri) return renderBlock(pdfText.signOffTitle, renderColumns(signOff));
  const pictureContent = picture
    ? html`<img class="picture" src="${picture}" alt="${reportText.picture}" />`
    : renderFootnote([pdfText.pictureMissing]);
  return renderColumns([renderBlock(reportText.picture, pictureContent), renderBlock(pdfText.signOffTitle, signOff)]);
}

function renderNotes(notes: string): HtmlValue {
  // A long run of blank lines would otherwise print as a blank page.
  const text = notes.trim().replace(/\n\s*\n/g, '\n\n');
  const isLong = text.length > MAX_UNBROKEN_NOTES_LENGTH || text.split('\n').length > MAX_UNBROKEN_LINE_COUNT;
  const block = renderBlock(reportText.field.notes, html`<pre class="notes" dir="auto">${text}</pre>`);
  return text && html`<div class="${isLong && 'breakable'}">${block}</div>`;
}

export function renderReportHtml(report: Report, images: ReportImages): string {
  const { snapshot } = report;
  const isDemo = snapshot.session.demo;
  const measurements = describeMeasurements(snapshot);
  const history = describeMeasurementHistory(snapshot);
  const blocks = [
    isDemo && html`<p class="demo"><b>${commonText.demo}</b> ${pdfText.demoNotice}</p>`,
    renderLetterhead(report, images.logo),
    renderIdentity(report),
    renderVerdict(snapshot),
    renderResultBlocks(snapshot),
    measurements.length > 1
      ? renderColumns(measurements.map(renderStackedSection))
      : measurements.map(renderWideSection),
    history && renderWideSection(history),
    describeCorrections(snapshot.session, snapshot.lengthUnit).map(renderWideSection),
    renderNotes(report.notes),
    renderPictureAndSignOff(report, images.picture),
  ];
  const footerParts = [isDemo && commonText.demo, commonText.appName, pdfText.title, formatReportNumber(report)];
  return renderHtmlDocument({
    title: `${pdfText.title}: ${snapshot.machine.name}`,
    styleSheet: buildStyleSheet({ footerText: footerParts.filter(Boolean).join(' · '), isDemo }),
    body: html`${blocks}`,
  });
}
