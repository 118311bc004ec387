import { type LengthUnit, MAX_SHIM_SIZE_MM, MIN_SHIM_SIZE_MM } from '../domain';
import { type QuantityValidation, validateQuantity } from '../forms/quantitySchema';
import { describeShims, shimText } from '../i18n/shims';
import { formatLength } from '../units';

export interface ShimListRule {
  sizesMm: readonly number[];
  maxLength: number;
  allowsRepeats: boolean;
  unit: LengthUnit;
}

/** Parses the thickness of a shim that is to join `sizesMm`. */
export function validateShimSize(
  text: string,
  { sizesMm, maxLength, allowsRepeats, unit }: ShimListRule,
): QuantityValidation {
  const result = validateQuantity(text, { quantity: 'length', unit, sign: 'positive', max: MAX_SHIM_SIZE_MM });
  if (result.error !== undefined) return result;
  if (result.value < MIN_SHIM_SIZE_MM) return { error: shimText.formatTooThin(formatLength(MIN_SHIM_SIZE_MM, unit)) };
  const isRepeat = sizesMm.some((sizeMm) => describeShims([sizeMm], unit) === describeShims([result.value], unit));
  if (isRepeat && !allowsRepeats) return { error: shimText.duplicateSize };
  return sizesMm.length >= maxLength ? { error: shimText.formatTooMany(maxLength) } : result;
}
