import {
  DISTANCE_KEYS,
  type DistanceEntry,
  type DistanceKey,
  type Instrument,
  type InstrumentDistances,
  instrumentDistancesSchema,
  type LengthUnit,
  listDistances,
  MAX_DISTANCE_MM,
} from '../domain';
import { getDistanceLabel } from '../i18n/alignment';
import { distancesText } from '../i18n/distances';
import { formatInputText, getUnitLabel } from '../units';
import { validateQuantity } from './quantitySchema';

export type DistanceTexts = Partial<Record<DistanceKey, string>>;

export interface DistanceValidation {
  /** Null while any input has an error. */
  distances: InstrumentDistances | null;
  /** The inputs that are valid on their own, in mm. */
  values: Partial<Record<DistanceKey, number>>;
  errors: Partial<Record<DistanceKey, string>>;
}

export function formatDistanceTexts(distances: InstrumentDistances | null, unit: LengthUnit): DistanceTexts {
  const entries = distances ? listDistances(distances) : [];
  return Object.fromEntries(entries.map(({ key, valueMm }) => [key, formatInputText(valueMm, 'distance', unit)]));
}

/** If the unit setting changed since `entry` was typed, appends the unit that each bare number was typed in. */
export function restoreDistanceTexts(entry: DistanceEntry, unit: LengthUnit): DistanceTexts {
  if (entry.unit === unit) return entry.texts;
  const suffix = getUnitLabel('distance', entry.unit);
  return Object.fromEntries(
    Object.entries(entry.texts).map(([key, text]) => [key, /^\s*$|[a-z"”″]/i.test(text) ? text : `${text} ${suffix}`]),
  );
}

/** Applies the distance rules. Text that still shows a value of `stored` returns that value exactly. */
export function validateDistances(
  texts: DistanceTexts,
  instrument: Instrument,
  unit: LengthUnit,
  stored: InstrumentDistances | null,
): DistanceValidation {
  const storedEntries = stored ? listDistances(stored) : [];
  const values: DistanceValidation['values'] = {};
  const errors: DistanceValidation['errors'] = {};
  for (const key of DISTANCE_KEYS[instrument]) {
    const storedValue = storedEntries.find((entry) => entry.key === key)?.valueMm;
    const rule = { quantity: 'distance', unit, sign: 'positive', max: MAX_DISTANCE_MM, storedValue } as const;
    const { value, error } = validateQuantity(texts[key] ?? '', rule);
    if (error === undefined) values[key] = value;
    else errors[key] = error;
  }
  if (values.sToM !== undefined && values.couplingToM !== undefined && values.couplingToM >= values.sToM) {
    errors.couplingToM = distancesText.formatCouplingOutside(getDistanceLabel('sToM', instrument));
  }
  const isValid = Object.keys(errors).length === 0;
  return { distances: isValid ? instrumentDistancesSchema.parse({ instrument, ...values }) : null, values, errors };
}
