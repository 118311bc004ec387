import { ANGULARITY_BASE_MM } from '../alignment';
import {
  type AlignmentSession,
  COUPLING_KEYS,
  type CouplingKey,
  couplingValuesSchema,
  type LengthUnit,
  MAX_DISTANCE_MM,
  type TypedEntry,
  type TypedSource,
} from '../domain';
import { validateQuantity } from '../forms/quantitySchema';
import { getCouplingQuantity } from '../i18n/alignment';
import { formatInputText, type Quantity } from '../units';
import { isBlankText, validateDirectedText } from './readingInput';

const MAX_OFFSET_MM = 25.4;
const MAX_ANGULARITY = 5;

/** The session's entry in progress, in the unit in which it was typed, or a new one in `unit`. */
export function restoreTypedEntry(session: AlignmentSession, unit: LengthUnit): TypedEntry {
  const entry = session.manualEntry;
  if (entry?.method === 'typed') {
    const texts = [entry.gapDiameterText, ...COUPLING_KEYS.map((key) => entry.values[key].text)];
    return texts.every(isBlankText) ? { ...entry, unit } : entry;
  }
  const source = session.measurements.at(-1)?.source;
  const gapDiameterMm = source?.method === 'typed' ? source.gapDiameterMm : null;
  const blank = { text: '', direction: null };
  return {
    method: 'typed',
    unit,
    values: { vOffsetMm: blank, vAngle: blank, hOffsetMm: blank, hAngle: blank },
    angularityForm: gapDiameterMm ? 'gap' : 'slope',
    gapDiameterText: formatInputText(gapDiameterMm, 'distance', unit),
  };
}

/** The quantity in which `key` is typed: a gap is a length. */
export function getTypedQuantity({ angularityForm }: TypedEntry, key: CouplingKey): Quantity {
  return angularityForm === 'gap' ? 'length' : getCouplingQuantity(key);
}

export interface TypedEntryValidation {
  errors: Partial<Record<CouplingKey | 'gapDiameter', string>>;
  gapDiameterMm: number | null;
  /** Null while any input has an error. */
  source: TypedSource | null;
}

export function validateTypedEntry(entry: TypedEntry): TypedEntryValidation {
  const { unit } = entry;
  const diameter =
    entry.angularityForm === 'gap'
      ? validateQuantity(entry.gapDiameterText, { quantity: 'distance', unit, sign: 'positive', max: MAX_DISTANCE_MM })
      : null;
  const gapDiameterMm = diameter?.value ?? null;
  const errors: TypedEntryValidation['errors'] = { gapDiameter: diameter?.error };
  const values: Partial<Record<CouplingKey, number>> = {};
  for (const key of COUPLING_KEYS) {
    const quantity = getTypedQuantity(entry, key);
    const max = quantity === 'length' ? MAX_OFFSET_MM : MAX_ANGULARITY;
    const { value, error } = validateDirectedText(entry.values[key], quantity, unit, max);
    const isGap = gapDiameterMm !== null && quantity !== getCouplingQuantity(key);
    errors[key] = error;
    values[key] = value && (isGap ? (value / gapDiameterMm) * ANGULARITY_BASE_MM : value);
  }
  const isValid = Object.values(errors).every((error) => error === undefined);
  return {
    errors,
    gapDiameterMm,
    source: isValid ? { method: 'typed', values: couplingValuesSchema.parse(values), gapDiameterMm } : null,
  };
}
