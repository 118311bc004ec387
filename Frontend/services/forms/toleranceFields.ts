import { z } from 'zod';

import { type LengthUnit, MAX_RPM, type Tolerance } from '../domain';
import { describeParseFailure, numberInputText } from '../i18n/numberInput';
import { parseInteger } from '../units';
import { createQuantitySchema } from './quantitySchema';

/** Far above any practical tolerance; they catch a missing decimal point, which would pass every machine. */
const MAX_TOLERANCE: Tolerance = { offsetMm: 1, angleMmPer100: 1 };

/** Blank text gives null. */
export const optionalRpmTextSchema = z.string().transform((text, context) => {
  if (text.trim() === '') return null;
  const result = parseInteger(text);
  if (!result.ok) context.addIssue(describeParseFailure(result));
  else if (result.value <= 0) context.addIssue(numberInputText.mustBePositive);
  else if (result.value > MAX_RPM) context.addIssue(numberInputText.formatTooLarge(`${MAX_RPM} rpm`));
  else return result.value;
  return z.NEVER;
});

/** Text that still shows a limit of `stored` returns that limit exactly. */
export function createToleranceTextsSchema(
  unit: LengthUnit,
  stored?: Tolerance | null,
): z.ZodObject<Record<keyof Tolerance, z.ZodType<number, string>>> {
  const getRule = (key: keyof Tolerance) =>
    ({ unit, sign: 'positive', max: MAX_TOLERANCE[key], storedValue: stored?.[key] }) as const;
  return z.object({
    offsetMm: createQuantitySchema({ quantity: 'length', ...getRule('offsetMm') }),
    angleMmPer100: createQuantitySchema({ quantity: 'angularity', ...getRule('angleMmPer100') }),
  });
}
