import { computeFootMove } from '../alignment';
import { describeLimits } from '../corrections/summary';
import {
  type AlignmentResult,
  type AlignmentSession,
  FOOT_PAIRS,
  type InstrumentDistances,
  type LengthUnit,
  listDistances,
  PLANE_KEYS,
  PLANES,
  type Report,
} from '../domain';
import { alignmentText, describeFootMove, getDistanceLabel } from '../i18n/alignment';
import { reportText } from '../i18n/report';
import { pdfText } from '../i18n/reportPdf';
import { formatDistance, formatUncertainty } from '../units';
import { formatReportDate, formatReportDateTime } from './reportDates';
import type { ReportRow } from './reportSection';

/** Omits what was not entered, except for the speed, on which the tolerance depends. */
export function describeJob({ createdAt, snapshot: { machine, session, utcOffsetMinutes } }: Report): ReportRow[] {
  const methodNames = session.measurements.map(({ distances }) => alignmentText.instrument[distances.instrument]);
  return [
    { label: pdfText.date, value: formatReportDate(createdAt, utcOffsetMinutes) },
    { label: pdfText.tag, value: machine.tag },
    { label: pdfText.location, value: machine.location },
    { label: pdfText.speed, value: session.rpm === null ? pdfText.noSpeed : pdfText.formatSpeed(session.rpm) },
    { label: pdfText.method, value: [...new Set(methodNames)].join(', ') },
  ].filter(({ value }) => value !== '');
}

export function describeDistances(distances: InstrumentDistances, unit: LengthUnit): ReportRow[] {
  return listDistances(distances).map(({ key, valueMm }) => ({
    label: getDistanceLabel(key, distances.instrument),
    value: formatDistance(valueMm, unit),
  }));
}

/** The four moves that would remove the deviation of `result`, each with its ±. */
export function describeFootCorrections({ deviation, uncertainty }: AlignmentResult, unit: LengthUnit): ReportRow[] {
  return PLANES.flatMap((plane) =>
    FOOT_PAIRS.map((pair) => {
      const key = PLANE_KEYS[plane][pair];
      const move = describeFootMove(computeFootMove(deviation[key], plane, unit), unit);
      return {
        label: `${alignmentText.footPair[pair]}, ${pdfText.moveKind[plane]}`,
        value: uncertainty ? `${move} (${formatUncertainty(uncertainty[key], 'length', unit)})` : move,
      };
    }),
  );
}

/** What the moves of `describeFootCorrections` aim at, and whether they ignore limits. */
export function explainFootCorrections({ correctionSetup, correctionLog }: AlignmentSession, unit: LengthUnit): string {
  const goal = correctionSetup.target ? pdfText.footTargetNote : pdfText.footNote;
  const hasLimits = describeLimits(correctionLog.statedLimits ?? correctionSetup.limits, unit).length > 0;
  return hasLimits ? `${goal} ${pdfText.footLimitsNote}` : goal;
}

export function describeSignOff({ signedAt, snapshot }: Report): string {
  if (signedAt === null) return pdfText.notSigned;
  return reportText.formatSigned(formatReportDateTime(signedAt, snapshot.utcOffsetMinutes));
}
