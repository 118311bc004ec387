import { getToleranceLimit, isFootSoft, mergeFootValues } from '../alignment';
import { findDialDefect } from '../dials/dialMeasurement';
import {
  type AlignmentResult,
  type AlignmentSession,
  type AlignmentStatus,
  type CouplingKey,
  type LengthUnit,
  PLANES,
  type ReportSnapshot,
  type SessionOutcome,
  type Tolerance,
} from '../domain';
import { alignmentText, describeSign, getCouplingQuantity } from '../i18n/alignment';
import { outcomeText } from '../i18n/report';
import { compareWithPreviousRun } from '../session/sessionResults';
import { formatLimit, formatNumber, formatUncertainty, getUnitLabel } from '../units';

export interface StatusDescription {
  /** Selects the colour and the icon. It is `ok` only for a measured pass. */
  tone: AlignmentStatus;
  label: string;
}

export interface ReportVerdict extends StatusDescription {
  /** Where the as-left values come from, and how far they can be trusted. */
  basis: string;
}

/** One side of the comparison: as found or as left. */
export interface ReportStage {
  title: string;
  result: AlignmentResult;
  /** False when the machine may have moved since `result`, or `result` comes from live values. */
  isMeasured: boolean;
}

export interface ValueDescription extends StatusDescription {
  /** Without a sign or unit label. */
  magnitude: string;
  uncertainty: string | null;
  direction: string;
}

export function getStageTone(
  status: AlignmentStatus,
  { isMeasured }: Pick<ReportStage, 'isMeasured'>,
): AlignmentStatus {
  return status === 'ok' && !isMeasured ? 'inconclusive' : status;
}

export function listStages({ asFound, asLeft, asLeftBasis }: SessionOutcome): [ReportStage, ReportStage] {
  const asLeftTitles = {
    remeasured: alignmentText.asLeft,
    unchanged: alignmentText.asLeft,
    live: outcomeText.formatNotRemeasured(alignmentText.asLeft),
    unverified: outcomeText.lastMeasured,
  };
  const isMeasured = asLeftBasis === 'remeasured' || asLeftBasis === 'unchanged';
  return [
    { title: alignmentText.asFound, result: asFound, isMeasured: true },
    { title: asLeftTitles[asLeftBasis], result: asLeft, isMeasured },
  ];
}

/** The cautions that qualify `result`, which derives from the last measurement of `session`. */
export function listCautions(session: AlignmentSession, { status, grades }: AlignmentResult): string[] {
  const measurement = session.measurements.at(-1);
  if (!measurement) return [];
  const defect = findDialDefect(measurement);
  const hasDisagreeingRuns = Boolean(compareWithPreviousRun(session, measurement)?.length);
  const isTooUncertain = status === 'inconclusive' && !hasDisagreeingRuns && defect !== 'validityFailed';
  const isCloseCall =
    (status === 'ok' || status === 'warn') && Object.values(grades).some((grade) => grade.straddlesLimit);
  const { footLiftsMm, footGapsMm, trackedPose } = session.correctionLog;
  const hasSoftFoot = Object.values(mergeFootValues(footLiftsMm, footGapsMm)).some((valueMm) =>
    isFootSoft(valueMm, session.correctionSetup.softFootLimitMm),
  );
  const unobservedPlane = session.liveValues && PLANES.find((plane) => trackedPose?.basis[plane] === 'measured');
  return [
    unobservedPlane && outcomeText.formatPlaneCaution(unobservedPlane),
    hasDisagreeingRuns && outcomeText.repeatCaution,
    defect && outcomeText.dialCaution[defect],
    isTooUncertain && outcomeText.inconclusiveCaution,
    isCloseCall && outcomeText.closeCallCaution,
    hasSoftFoot && outcomeText.softFootCaution,
  ].flatMap((caution) => caution || []);
}

export function describeAsLeftStatus(status: AlignmentStatus, basis: SessionOutcome['asLeftBasis']): StatusDescription {
  if (basis === 'unverified') return { tone: 'inconclusive', label: outcomeText.notRemeasured };
  const label = alignmentText.status[status];
  if (basis !== 'live') return { tone: status, label };
  return { tone: getStageTone(status, { isMeasured: false }), label: outcomeText.formatNotRemeasured(label) };
}

/** Describes the state in which the machine was left. */
export function describeVerdict(outcome: SessionOutcome | null): StatusDescription {
  if (!outcome) return { tone: 'inconclusive', label: outcomeText.noMeasurement };
  return describeAsLeftStatus(outcome.asLeft.status, outcome.asLeftBasis);
}

/** `describeVerdict`, with its basis and cautions. */
export function describeReportVerdict({ outcome, session }: ReportSnapshot): ReportVerdict {
  if (!outcome) return { ...describeVerdict(outcome), basis: outcomeText.noMeasurementBasis };
  const { asLeft, asLeftBasis } = outcome;
  const cautions = asLeftBasis === 'unverified' ? [] : listCautions(session, asLeft);
  return { ...describeVerdict(outcome), basis: [outcomeText.basis[asLeftBasis], ...cautions].join(' ') };
}

/** Describes one graded deviation of `stage`. */
export function describeStageValue(
  stage: ReportStage,
  key: CouplingKey,
  tolerance: Tolerance,
  unit: LengthUnit,
): ValueDescription {
  const { deviation, uncertainty, grades } = stage.result;
  const { status, straddlesLimit } = grades[key];
  const quantity = getCouplingQuantity(key);
  return {
    magnitude: formatNumber(Math.abs(deviation[key]), quantity, unit, { limit: getToleranceLimit(tolerance, key) }),
    uncertainty: uncertainty && formatUncertainty(uncertainty[key], quantity, unit),
    direction: describeSign(key, deviation[key], unit),
    tone: straddlesLimit ? 'inconclusive' : getStageTone(status, stage),
    label: straddlesLimit ? alignmentText.tooCloseToCall : alignmentText.status[status],
  };
}

/** "0.07 mm/100 mm". */
export function describeToleranceLimit(key: CouplingKey, tolerance: Tolerance, unit: LengthUnit): string {
  const quantity = getCouplingQuantity(key);
  return `${formatLimit(getToleranceLimit(tolerance, key), quantity, unit)} ${getUnitLabel(quantity, unit)}`;
}
