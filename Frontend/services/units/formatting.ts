import { EPSILON_MM, type LengthUnit } from '../domain';
import { getDisplayUnit, getUnitLabel, type Quantity } from './conversion';

export interface FormatOptions {
  /** Tolerance in storage units. The value gets the decimals needed to show which side of it it is on. */
  limit?: number;
  /** Decimals beyond the unit's default. */
  extraDecimalCount?: number;
  /** Prefix positive values with "+". */
  isSigned?: boolean;
}

const MAX_LIMIT_EXTRA_DECIMAL_COUNT = 3;

/** Converts to the display unit and rounds half away from zero, after absorbing floating-point error. */
function roundDisplayValue(value: number, scale: number, decimalCount: number): number {
  const factor = 10 ** decimalCount;
  // The absorbed error must stay far below one step, or it would shift exact values at high precision.
  const epsilonSteps = Math.min((EPSILON_MM / scale) * factor, 0.01);
  const magnitude = Math.round((Math.abs(value) / scale) * factor + epsilonSteps) / factor;
  return value < 0 && magnitude > 0 ? -magnitude : magnitude;
}

/** Returns `value` in storage units as the user reads it on screen. */
export function roundToDisplay(value: number, quantity: Quantity, unit: LengthUnit): number {
  const { scale, decimalCount } = getDisplayUnit(quantity, unit);
  return roundDisplayValue(value, scale, decimalCount) * scale;
}

/** Formats `value` (storage units) in the display unit, without the unit label. */
export function formatNumber(value: number, quantity: Quantity, unit: LengthUnit, options: FormatOptions = {}): string {
  const { limit, extraDecimalCount = 0, isSigned = false } = options;
  const { scale, decimalCount: defaultDecimalCount } = getDisplayUnit(quantity, unit);
  let decimalCount = defaultDecimalCount + extraDecimalCount;
  if (limit !== undefined) {
    const displayedLimit = roundDisplayValue(limit, scale, defaultDecimalCount + 1);
    const isOverLimit = Math.abs(value) > limit + EPSILON_MM;
    const candidateCounts = Array.from(
      { length: MAX_LIMIT_EXTRA_DECIMAL_COUNT + 1 },
      (_, index) => decimalCount + index,
    );
    const isDisplayedOverLimit = (count: number): boolean =>
      roundDisplayValue(Math.abs(value), scale, count) >
      (isOverLimit ? Math.max(displayedLimit, roundDisplayValue(limit, scale, count)) : displayedLimit);
    decimalCount = candidateCounts.find((count) => isDisplayedOverLimit(count) === isOverLimit) ?? decimalCount + 1;
  }
  const rounded = roundDisplayValue(value, scale, decimalCount);
  const text = quantity === 'distance' ? String(rounded) : rounded.toFixed(decimalCount);
  return isSigned && rounded > 0 ? `+${text}` : text;
}

export function formatQuantity(value: number, quantity: Quantity, unit: LengthUnit, options?: FormatOptions): string {
  return `${formatNumber(value, quantity, unit, options)} ${getUnitLabel(quantity, unit)}`;
}

/** Formats an offset, foot value or shim: "0.13 mm" or "4.9 mil". */
export function formatLength(valueMm: number, unit: LengthUnit, options?: FormatOptions): string {
  return formatQuantity(valueMm, 'length', unit, options);
}

/** Formats a tape measurement: "300 mm" or "12.375 in". */
export function formatDistance(valueMm: number, unit: LengthUnit): string {
  return formatQuantity(valueMm, 'distance', unit);
}

/** Formats a half-width as "±0.02", without the unit label. Rounds up, so that it is never understated or zero. */
export function formatUncertainty(halfWidth: number, quantity: Quantity, unit: LengthUnit): string {
  const { scale, decimalCount } = getDisplayUnit(quantity, unit);
  const step = scale / 10 ** decimalCount;
  const stepCount = Math.max(1, Math.ceil((halfWidth - EPSILON_MM) / step));
  return `±${formatNumber(stepCount * step, quantity, unit)}`;
}

/** Formats a stored value as the initial text of an input, with no trailing zeros. */
export function formatInputText(value: number | null | undefined, quantity: Quantity, unit: LengthUnit): string {
  if (value === null || value === undefined) return '';
  const extraDecimalCount = quantity === 'distance' ? 0 : 1;
  return String(Number(formatNumber(value, quantity, unit, { extraDecimalCount })));
}

/** Formats a tolerance without the unit label, with one more decimal where rounding would change it. */
export function formatLimit(limit: number, quantity: Quantity, unit: LengthUnit): string {
  return formatNumber(limit, quantity, unit, { extraDecimalCount: 1 }).replace(/0$/, '');
}
