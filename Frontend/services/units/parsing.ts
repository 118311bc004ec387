import { type LengthUnit, MM_PER_INCH, MM_PER_MIL } from '../domain';
import { getDisplayUnit, type Quantity } from './conversion';
import { formatInputText } from './formatting';

export type ParseFailure =
  | { reason: 'empty' | 'invalid' | 'metricFraction' | 'notInteger' }
  | { reason: 'ambiguous'; groupedValue: number; decimalValue: number };

export type ParseResult = { ok: true; value: number } | ({ ok: false } & ParseFailure);

const INVALID: ParseResult = { ok: false, reason: 'invalid' };

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
const FRACTION_PATTERN = /^(?:(\d+)(?: | ?- ?))?(\d+) ?\/ ?(\d+)$/;
/** Groups of three digits with one repeated separator, and optional decimals after a different one. */
const GROUPED_PATTERN = /^([1-9]\d{0,2}([ .,'’])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d*))?$/;

const LENGTH_SUFFIXES = [
  { pattern: / ?mm$/, scale: 1, isMetric: true },
  { pattern: / ?cm$/, scale: 10, isMetric: true },
  { pattern: / ?m$/, scale: 1000, isMetric: true },
  { pattern: / ?(mils?|thou)$/, scale: MM_PER_MIL, isMetric: false },
  { pattern: / ?(in\.?|inch|inches|["”“]|′′|'')$/, scale: MM_PER_INCH, isMetric: false },
];
const ANGULARITY_SUFFIXES = [
  { pattern: / ?mm ?\/ ?100( ?mm)?$/, scale: 1, isMetric: true },
  { pattern: / ?(mm ?\/ ?m|mrad)$/, scale: 0.1, isMetric: true },
  { pattern: / ?(mils?|thou) ?\/ ?(in|inch|")$/, scale: 0.1, isMetric: false },
];

function normalizeNumberText(text: string): string {
  return (
    text
      // NFKC expands "⅜" to "3⁄8", which would join a preceding digit.
      .replace(/[¼-¾⅐-⅞]|[⁰¹²³⁴-⁹]+/g, ' $&')
      .normalize('NFKC')
      .replace(/[\u0660-\u0669\u06f0-\u06f9]/g, (digit) => String(digit.charCodeAt(0) % 16))
      .replace(/\u066b/g, '.')
      .replace(/⁄/g, '/')
      .replace(/[−–—]/g, '-')
      .replace(/\s+/g, ' ')
      .trim()
      .toLowerCase()
  );
}

function parseMagnitude(text: string): number {
  if (DECIMAL_PATTERN.test(text)) return Number(text.replace(',', '.'));
  const [, groups, , decimals = ''] = GROUPED_PATTERN.exec(text) ?? [];
  if (groups) return Number(`${groups.replace(/\D/g, '')}.${decimals}`);
  const [, whole = '0', numerator, denominator] = FRACTION_PATTERN.exec(text) ?? [];
  // An improper fraction such as "123/8" is most likely "12 3/8" without its space.
  return Number(numerator) < Number(denominator) ? Number(whole) + Number(numerator) / Number(denominator) : NaN;
}

/** Parses a signed number with a decimal comma or point, digit grouping or a fraction. */
export function parseDecimal(text: string): ParseResult {
  const normalized = normalizeNumberText(text);
  const magnitudeText = normalized.replace(/^[+-] ?/, '');
  if (magnitudeText === '') return { ok: false, reason: 'empty' };
  const magnitude = parseMagnitude(magnitudeText);
  if (!Number.isFinite(magnitude)) return INVALID;
  return { ok: true, value: normalized.startsWith('-') && magnitude > 0 ? -magnitude : magnitude };
}

/** Parses a whole number such as a speed, in which "1,480" and "1.480" can only be digit grouping. */
export function parseInteger(text: string): ParseResult {
  const normalized = normalizeNumberText(text).replace(/ ?rpm$/, '');
  const result = parseDecimal(normalized.replace(/^([1-9]\d{0,2})[.,](\d{3})$/, '$1$2'));
  return result.ok && !Number.isInteger(result.value) ? { ok: false, reason: 'notInteger' } : result;
}

/**
 * Parses typed text into storage units. A typed unit suffix overrides `unit`. Text that is still the
 * display form of `storedValue` returns `storedValue` itself, so that opening a form changes no value.
 */
export function parseQuantity(
  text: string,
  quantity: Quantity,
  unit: LengthUnit,
  storedValue?: number | null,
): ParseResult {
  if (typeof storedValue === 'number' && text === formatInputText(storedValue, quantity, unit)) {
    return { ok: true, value: storedValue };
  }
  const normalized = normalizeNumberText(text);
  const suffixes = quantity === 'angularity' ? ANGULARITY_SUFFIXES : LENGTH_SUFFIXES;
  const suffix = suffixes.find(({ pattern }) => pattern.test(normalized));
  const numberText = suffix ? normalized.replace(suffix.pattern, '') : normalized;
  const scale = suffix?.scale ?? getDisplayUnit(quantity, unit).scale;

  const result = parseDecimal(numberText);
  if (!result.ok) return result;
  if (numberText.includes('/') && (suffix?.isMetric ?? unit === 'mm')) return { ok: false, reason: 'metricFraction' };
  // Only in mm can a valid distance have four digits, so only there can "1,200" be digit grouping.
  if (quantity === 'distance' && scale === 1) {
    const grouped = parseInteger(numberText.replace(/^\+ ?/, ''));
    if (grouped.ok && grouped.value !== result.value) {
      return { ok: false, reason: 'ambiguous', groupedValue: grouped.value, decimalValue: result.value };
    }
  }
  return { ok: true, value: result.value * scale };
}
