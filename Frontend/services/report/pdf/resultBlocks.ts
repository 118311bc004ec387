import {
  type AlignmentResult,
  type AlignmentValues,
  COUPLING_KEYS,
  type CouplingKey,
  type LengthUnit,
  PLANE_KEYS,
  PLANES,
  type ReportSnapshot,
} from '../../domain';
import {
  alignmentText,
  describeCouplingValue,
  describeGap,
  describeToleranceSource,
  getCouplingQuantity,
} from '../../i18n/alignment';
import { outcomeText } from '../../i18n/report';
import { pdfText } from '../../i18n/reportPdf';
import { formatDistance, getUnitLabel } from '../../units';
import { html, type HtmlValue, type Markup } from '../html';
import { describeFootCorrections, explainFootCorrections } from '../jobDescription';
import type { ReportRow } from '../reportSection';
import { createStageDiagrams } from '../stageDiagrams';
import { describeStageValue, describeToleranceLimit, listStages, type ReportStage } from '../verdict';
import { renderBlock, renderColumns, renderDiagram, renderFootnote, renderStatus, renderTable } from './elements';

function renderGradedValue(stage: ReportStage, key: CouplingKey, { session, lengthUnit }: ReportSnapshot): Markup {
  const value = describeStageValue(stage, key, session.tolerance, lengthUnit);
  const unitLabel = getUnitLabel(getCouplingQuantity(key), lengthUnit);
  return html`<div>
      <b class="number">${value.magnitude}</b> <span class="muted">${value.uncertainty} ${unitLabel}</span>
    </div>
    <div class="grade"><span>${value.direction}</span> ${renderStatus(value)}</div>`;
}

function renderCouplingBlock(stages: readonly ReportStage[], snapshot: ReportSnapshot): Markup {
  const { session, lengthUnit, outcome } = snapshot;
  const hasTarget = stages.some(({ result }) => result.target);
  const columns = stages.map(({ title }) => (hasTarget ? pdfText.formatDeviationColumn(title) : title));
  const rows = COUPLING_KEYS.map((key) => [
    alignmentText.couplingValue[key],
    describeToleranceLimit(key, session.tolerance, lengthUnit),
    ...stages.map((stage) => renderGradedValue(stage, key, snapshot)),
  ]);
  return renderBlock(hasTarget ? outcomeText.deviationTitle : pdfText.couplingTitle, [
    renderTable('comparison', ['', alignmentText.tolerance, ...columns], rows),
    renderFootnote([
      describeToleranceSource(session.tolerance, session.rpm),
      pdfText.gradingNote,
      stages.some(({ result }) => result.uncertainty) && pdfText.uncertaintyNote,
      outcome?.asLeftBasis === 'live' && outcome.asLeft.uncertainty && pdfText.liveUncertaintyNote,
    ]),
  ]);
}

function renderDiagramBlock(snapshot: ReportSnapshot): Markup {
  const figures = createStageDiagrams(snapshot).map(
    ({ title, diagrams }) =>
      html`<figure>
        <figcaption>${title}</figcaption>
        ${diagrams.map(renderDiagram)}
      </figure>`,
  );
  return renderBlock(pdfText.positionTitle, [
    renderColumns(figures),
    renderFootnote([outcomeText.diagramNote, alignmentText.viewpoint]),
  ]);
}

function renderTargetBlock(
  stages: readonly ReportStage[],
  target: AlignmentValues,
  { lengthUnit }: ReportSnapshot,
): Markup {
  const columns = ['', alignmentText.target, ...stages.map(({ title }) => pdfText.formatMeasuredColumn(title))];
  const valueSets = [target, ...stages.map(({ result }) => result.measured)];
  const rows = COUPLING_KEYS.map((key) => [
    alignmentText.couplingValue[key],
    ...valueSets.map((values) => describeCouplingValue(key, values[key], lengthUnit)),
  ]);
  return renderBlock(pdfText.targetTitle, [renderTable('data', columns, rows), renderFootnote([pdfText.targetNote])]);
}

/** One column for each stage. `describeResult` must return the same labels for every result. */
function renderStageTable(
  stages: readonly ReportStage[],
  describeResult: (result: AlignmentResult) => ReportRow[],
): Markup {
  const stageRows = stages.map(({ result }) => describeResult(result));
  const rows = stageRows[0]?.map(({ label }, index) => [label, ...stageRows.map((column) => column[index]?.value)]);
  return renderTable('comparison', ['', ...stages.map(({ title }) => title)], rows ?? []);
}

function renderGapBlock(stages: readonly ReportStage[], diameterMm: number, unit: LengthUnit): Markup {
  const describeGaps = ({ measured }: AlignmentResult): ReportRow[] =>
    PLANES.map((plane) => {
      const key = PLANE_KEYS[plane].angle;
      return { label: alignmentText.plane[plane], value: describeGap(key, measured[key], diameterMm, unit) };
    });
  return renderBlock(pdfText.formatGapTitle(formatDistance(diameterMm, unit)), renderStageTable(stages, describeGaps));
}

function renderFootBlock(stages: readonly ReportStage[], { session, lengthUnit }: ReportSnapshot): Markup {
  return renderBlock(pdfText.footTitle, [
    renderStageTable(stages, (result) => describeFootCorrections(result, lengthUnit)),
    renderFootnote([explainFootCorrections(session, lengthUnit), pdfText.footStopNote]),
  ]);
}

/** The as-found and as-left comparison. Renders nothing for a job without a measurement. */
export function renderResultBlocks(snapshot: ReportSnapshot): HtmlValue {
  const { outcome, session, lengthUnit } = snapshot;
  if (!outcome) return null;
  const stages = listStages(outcome);
  const { couplingDiameterMm } = session.correctionSetup;
  return [
    renderCouplingBlock(stages, snapshot),
    renderDiagramBlock(snapshot),
    outcome.asLeft.target && renderTargetBlock(stages, outcome.asLeft.target, snapshot),
    renderFootBlock(stages, snapshot),
    couplingDiameterMm && renderGapBlock(stages, couplingDiameterMm, lengthUnit),
  ];
}
