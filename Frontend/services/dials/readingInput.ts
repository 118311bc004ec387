import { type DirectedText, type LengthUnit, MM_PER_INCH } from '../domain';
import { type QuantityValidation, validateQuantity } from '../forms/quantitySchema';
import { dialText, typedText } from '../i18n/dials';
import { formatInputText, parseDecimal, type Quantity } from '../units';

/** No instrument reads in steps below this many mil. */
const MIN_READING_MIL = 0.05;

/** Whether `text` holds no digits yet: it is empty, or only the sign from the sign control. */
export function isBlankText(text: string): boolean {
  const parsed = parseDecimal(text);
  return !parsed.ok && parsed.reason === 'empty';
}

/** Parses a signed reading. In mil, "0.012" is refused: it is how inch dials are read aloud, and means 12 mil. */
export function validateReading(text: string, quantity: Quantity, unit: LengthUnit, max: number): QuantityValidation {
  const parsed = parseDecimal(text);
  if (unit === 'mil' && parsed.ok && parsed.value !== 0 && Math.abs(parsed.value) < 1) {
    if (Math.abs(parsed.value) < MIN_READING_MIL || /[.,]\d{3}/.test(text)) {
      const mils = formatInputText(parsed.value * MM_PER_INCH, 'length', unit);
      return { error: dialText.formatLooksLikeInches(text.trim(), mils) };
    }
  }
  return validateQuantity(text, { quantity, unit, sign: 'any', max });
}

/** Gives a typed magnitude the sign of its direction in words. Zero needs no direction. */
export function validateDirectedText(
  { text, direction }: DirectedText,
  quantity: Quantity,
  unit: LengthUnit,
  max: number,
): QuantityValidation {
  const { value, error } = validateReading(text, quantity, unit, max);
  if (error !== undefined) return { error };
  if (value < 0) return { error: typedText.omitSign };
  if (value === 0) return { value };
  if (direction === null) return { error: typedText.chooseDirection };
  return { value: direction === 'positive' ? value : -value };
}
