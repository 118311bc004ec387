import { z } from 'zod';

import { EPSILON_MM, type LengthUnit } from '../domain';
import { describeParseFailure, numberInputText } from '../i18n/numberInput';
import { formatInputText, getUnitLabel, parseQuantity, type Quantity } from '../units';

export interface QuantityRule {
  quantity: Quantity;
  unit: LengthUnit;
  sign: 'positive' | 'nonNegative' | 'any';
  /** Largest magnitude, in storage units. */
  max: number;
  /** The value that the input started with; unchanged text returns it exactly. */
  storedValue?: number | null;
}

export type QuantityValidation = { value: number; error?: undefined } | { value?: undefined; error: string };

/** Parses `text` into storage units, or returns the message to show beside the input. */
export function validateQuantity(text: string, rule: QuantityRule): QuantityValidation {
  const { quantity, unit, sign, max } = rule;
  const result = parseQuantity(text, quantity, unit, rule.storedValue);
  if (!result.ok) return { error: describeParseFailure(result) };
  if (sign === 'positive' && result.value <= 0) return { error: numberInputText.mustBePositive };
  if (sign === 'nonNegative' && result.value < 0) return { error: numberInputText.mustNotBeNegative };
  if (Math.abs(result.value) <= max) return { value: result.value };

  // The message states `max` rounded to the display unit; that stated number must itself be accepted.
  const limitText = formatInputText(max, quantity, unit);
  const statedLimit = parseQuantity(`${limitText} ${getUnitLabel(quantity, unit)}`, quantity, unit);
  if (statedLimit.ok && Math.abs(result.value) <= statedLimit.value + EPSILON_MM) {
    return { value: Math.sign(result.value) * max };
  }
  const limit = `${limitText} ${getUnitLabel(quantity, unit)}`;
  return { error: sign === 'any' ? numberInputText.formatOutOfRange(limit) : numberInputText.formatTooLarge(limit) };
}

export function createQuantitySchema(rule: QuantityRule): z.ZodType<number, string> {
  return z.string().transform((text, context) => {
    const { value, error } = validateQuantity(text, rule);
    if (error === undefined) return value;
    context.addIssue({ code: 'custom', message: error });
    return z.NEVER;
  });
}
