import { getToleranceLimit } from '../alignment';
import { assessMeasurement } from '../capture/measurementAssessment';
import type {
  AlignmentResult,
  AlignmentStatus,
  CouplingKey,
  LengthUnit,
  ReportSnapshot,
  SessionOutcome,
  Tolerance,
} from '../domain';
import { alignmentText, describeSign, getCouplingQuantity } from '../i18n/alignment';
import { outcomeText } from '../i18n/report';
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

function findCaution({ status, grades }: AlignmentResult): string | null {
  if (status === 'inconclusive') return outcomeText.inconclusiveCaution;
  const isCloseCall = status !== 'fail' && Object.values(grades).some((grade) => grade.straddlesLimit);
  return isCloseCall ? outcomeText.closeCallCaution : null;
}

export function describeAsLeftStatus(status: AlignmentStatus, basis: SessionOutcome['asLeftBasis']): StatusDescription {
  if (basis === 'unverified') return { tone: 'inconclusive', label: outcomeText.notRemeasured };
  const label = alignmentText.status[status];
  if (basis !== 'live') return { tone: status, label };
  return { tone: getStageTone(status, { isMeasured: false }), label: outcomeText.formatNotRemeasured(label) };
}

/** Describes the state in which the machine was left. */
export function describeVerdict(outcome: SessionOutcome | null): ReportVerdict {
  if (!outcome)
    return { tone: 'inconclusive', label: outcomeText.noMeasurement, basis: outcomeText.noMeasurementBasis };
  const { asLeft, asLeftBasis } = outcome;
  const caution = asLeftBasis !== 'unverified' && findCaution(asLeft);
  return {
    ...describeAsLeftStatus(asLeft.status, asLeftBasis),
    basis: [outcomeText.basis[asLeftBasis], caution].filter(Boolean).join(' '),
  };
}

/** `describeVerdict`, with a warning when the last measurement contradicts the run before it. */
export function describeReportVerdict({ outcome, session }: ReportSnapshot): ReportVerdict {
  const verdict = describeVerdict(outcome);
  const lastMeasurement = session.measurements.at(-1);
  const runDifferences = lastMeasurement && assessMeasurement(session, lastMeasurement).runDifferences;
  return runDifferences?.length ? { ...verdict, basis: `${verdict.basis} ${outcomeText.repeatCaution}` } : verdict;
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
