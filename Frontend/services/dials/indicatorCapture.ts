import { getDialPosition, listPositionsFrom } from '../alignment';
import {
  buildClockFace,
  buildDialPair,
  CLOCK_POSITIONS,
  type ClockPosition,
  DIAL_SLOTS,
  type DialEntry,
  type DialMethod,
  type DialPair,
  type DialSource,
} from '../domain';
import { indicatorText } from '../i18n/indicators';
import { getDialNoun } from './dialFormatting';
import { type IndicatorDisturbance, type IndicatorSnapshot, matchesValues, STEADY_BAND_MM } from './indicatorMonitor';

/** Both indicators' values with the first dial at `shaftPosition`. */
interface Capture {
  shaftPosition: ClockPosition;
  values: DialPair<number>;
}

export function listCaptures({ captures, setup }: DialEntry): Capture[] {
  return CLOCK_POSITIONS.flatMap((shaftPosition) => {
    const { first, second } = buildDialPair(
      (slot) => captures[slot][getDialPosition(shaftPosition, slot, setup.mounting)],
    );
    return first === null || second === null ? [] : [{ shaftPosition, values: { first, second } }];
  });
}

/** Refiles captures for the other mounting: the second indicator was 180° from where it was assumed. */
export function refileCaptures({ first, second }: DialEntry['captures']): DialEntry['captures'] {
  return { first, second: buildClockFace((position) => second[getDialPosition(position, 'second', 'opposite')]) };
}

/** Refiles captures that were taken as if mounted together, for indicators that are 180° apart. */
export function convertToOppositeMounting(source: DialSource): DialSource {
  const { setup, readings } = source;
  return { ...source, setup: { ...setup, mounting: 'opposite' }, readings: refileCaptures(readings) };
}

/** The first position without a capture, clockwise from `start`. */
export function findOpenPosition(entry: DialEntry, start: ClockPosition = 'top'): ClockPosition | undefined {
  return listPositionsFrom(start).find((position) => entry.captures.first[position] === null);
}

/** Why an indicator has no usable value; undefined when both have one. */
export function describeIndicatorProblem({ readings }: IndicatorSnapshot, method: DialMethod): string | undefined {
  for (const slot of DIAL_SLOTS) {
    const { status } = readings[slot];
    if (status !== 'live') return indicatorText.problem[status](getDialNoun(method, slot));
  }
  return undefined;
}

export type CaptureOutcome =
  | { refusal: string }
  /** `duplicatePosition` is another position with the same values, so the shafts may not have been turned. */
  | { refusal?: undefined; entry: DialEntry; duplicatePosition: ClockPosition | undefined };

/** Files the present values under `shaftPosition`, replacing an earlier capture there. */
export function captureIndicators(
  entry: DialEntry,
  snapshot: IndicatorSnapshot,
  shaftPosition: ClockPosition,
): CaptureOutcome {
  const { readings, values, isSteady } = snapshot;
  if (!values || !isSteady)
    return { refusal: describeIndicatorProblem(snapshot, entry.method) ?? indicatorText.unsteady };

  const resolutionsMm = Object.values(readings).map(
    (reading) => (reading.status === 'live' && reading.resolutionMm) || entry.setup.resolutionMm,
  );
  const captures = buildDialPair((slot) => ({
    ...entry.captures[slot],
    [getDialPosition(shaftPosition, slot, entry.setup.mounting)]: values[slot],
  }));
  const duplicate = listCaptures(entry).find(
    (capture) => capture.shaftPosition !== shaftPosition && matchesValues(values, capture.values),
  );
  return {
    entry: { ...entry, captures, setup: { ...entry.setup, resolutionMm: Math.max(...resolutionsMm) } },
    duplicatePosition: duplicate?.shaftPosition,
  };
}

/**
 * Whether `disturbance` may invalidate the earlier captures. A turn of the shafts explains a change of one
 * indicator alone, and a return to a position at which an indicator was captured at 0.
 */
export function invalidatesCaptures(
  disturbance: IndicatorDisturbance,
  entry: DialEntry,
  { values }: IndicatorSnapshot,
): boolean {
  const captures = listCaptures(entry);
  if (captures.length === 0 || disturbance.kind === 'shifted') return false;
  return !values || !captures.some((capture) => matchesValues(values, capture.values, STEADY_BAND_MM));
}
