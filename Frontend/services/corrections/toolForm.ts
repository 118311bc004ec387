import { type QuantityRule, type QuantityValidation, validateQuantity } from '../forms/quantitySchema';
import { toolsText } from '../i18n/corrections';
import { describeParseFailure } from '../i18n/numberInput';
import { formatInputText, parseDecimal, type Quantity } from '../units';
import { formatLinearNumber, formatLinearValue, type LinearUnit } from './temperature';

export type FormTexts = Record<string, string>;

/** One numeric input: everything that both its control and its validation need. */
export interface FormField {
  name: string;
  label: string;
  initialText: string;
  unit: { quantity: Quantity } | { unitLabel: string };
  isSigned: boolean;
  validateText: (text: string) => QuantityValidation;
}

/** Reads fields in storage units. An invalid field gives NaN, and makes the whole form invalid. */
export interface FormReader {
  texts: FormTexts;
  readNumber: (field: FormField) => number;
  /** Blank text gives null. */
  readOptionalNumber: (field: FormField) => number | null;
}

/** Only the fields that `buildValue` reads are validated, so a hidden field can never block a form. */
export interface ToolForm<Value> {
  initialTexts: FormTexts;
  buildValue: (reader: FormReader) => Value;
}

export function collectInitialTexts(fields: readonly FormField[]): FormTexts {
  return Object.fromEntries(fields.map(({ name, initialText }) => [name, initialText]));
}

export function parseForm<Value>(
  { buildValue }: Pick<ToolForm<Value>, 'buildValue'>,
  texts: FormTexts,
): { value: Value | null; errors: Record<string, string> } {
  const errors: Record<string, string> = {};
  function readNumber({ name, validateText }: FormField): number {
    const { value, error } = validateText(texts[name] ?? '');
    if (error !== undefined) errors[name] = error;
    return value ?? NaN;
  }
  const readOptionalNumber = (field: FormField): number | null =>
    texts[field.name]?.trim() ? readNumber(field) : null;
  const value = buildValue({ texts, readNumber, readOptionalNumber });
  return { value: Object.keys(errors).length === 0 ? value : null, errors };
}

export function createQuantityField(name: string, label: string, rule: QuantityRule): FormField {
  return {
    name,
    label,
    initialText: formatInputText(rule.storedValue, rule.quantity, rule.unit),
    unit: { quantity: rule.quantity },
    isSigned: rule.sign === 'any',
    validateText: (text) => validateQuantity(text, rule),
  };
}

interface LinearRule {
  unit: LinearUnit;
  /** In storage units, as are `max` and `storedValue`. */
  min: number;
  max: number;
  storedValue?: number;
}

export function createLinearField(name: string, label: string, { unit, min, max, storedValue }: LinearRule): FormField {
  const initialText = storedValue === undefined ? '' : formatLinearNumber(storedValue, unit);
  function validateText(text: string): QuantityValidation {
    if (storedValue !== undefined && text === initialText) return { value: storedValue };
    const result = parseDecimal(text.replace(unit.suffixPattern, ''));
    if (!result.ok)
      return {
        error: result.reason === 'invalid' ? toolsText.formatNotANumber(unit.label) : describeParseFailure(result),
      };
    if (result.value < Number(formatLinearNumber(min, unit)) || result.value > Number(formatLinearNumber(max, unit))) {
      return { error: toolsText.formatRange(formatLinearNumber(min, unit), formatLinearValue(max, unit)) };
    }
    return { value: (result.value - unit.offset) / unit.factor };
  }
  return { name, label, initialText, unit: { unitLabel: unit.label }, isSigned: min < 0, validateText };
}
