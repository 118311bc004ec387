import { type ClockFace, type ClockPosition, type ClockReadings, EPSILON_MM, listClockReadings } from '../../domain';

const VALIDITY_RATIO = 0.1;
const MIN_VALIDITY_LIMIT_MM = 0.02;

export interface DialValidity {
  isValid: boolean;
  /** Top plus bottom. */
  verticalSumMm: number;
  /** Left plus right. */
  horizontalSumMm: number;
  residualMm: number;
  /** Readings whose opposite sign alone would satisfy the rule, best explanation first; empty when valid. */
  suspectPositions: ClockPosition[];
}

function evaluateRule(
  { top, right, bottom, left }: ClockFace<number>,
  resolutionMm: number,
): Omit<DialValidity, 'suspectPositions'> {
  // The ratio applies to a difference of readings, so that the verdict does not depend on the dial's zero.
  const totalReadingMm = Math.max(Math.abs(bottom - top), Math.abs(right - left));
  // Rounding four readings can leave a residual of two divisions.
  const limitMm = Math.max(VALIDITY_RATIO * totalReadingMm, 2 * resolutionMm, MIN_VALIDITY_LIMIT_MM);
  const residualMm = Math.abs(top + bottom - left - right);
  return {
    isValid: residualMm <= limitMm + EPSILON_MM,
    verticalSumMm: top + bottom,
    horizontalSumMm: left + right,
    residualMm,
  };
}

/** Applies the rule top + bottom = left + right. Returns null unless all four readings are present. */
export function checkDialValidity(readings: ClockReadings, resolutionMm: number): DialValidity | null {
  const { top, right, bottom, left } = readings;
  if (top === null || right === null || bottom === null || left === null) return null;
  const complete = { top, right, bottom, left };
  const validity = evaluateRule(complete, resolutionMm);
  const suspectPositions = (validity.isValid ? [] : listClockReadings(complete))
    .map(({ position, valueMm }) => ({
      position,
      ...evaluateRule({ ...complete, [position]: -valueMm }, resolutionMm),
    }))
    .filter(({ isValid }) => isValid)
    .sort((first, second) => first.residualMm - second.residualMm)
    .map(({ position }) => position);
  return { ...validity, suspectPositions };
}
