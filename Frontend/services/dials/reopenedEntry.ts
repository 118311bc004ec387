import { ANGULARITY_BASE_MM } from '../alignment';
import {
  buildClockFace,
  buildDialPair,
  COUPLING_KEYS,
  type CouplingKey,
  DIAL_SLOTS,
  type DialEntry,
  type DialSetup,
  type DialSource,
  type DirectedText,
  type LengthUnit,
  listClockReadings,
  type ManualEntry,
  type MeasurementSource,
  type TypedEntry,
  type TypedSource,
} from '../domain';
import { getCouplingQuantity } from '../i18n/alignment';
import { getDisplayUnit, type Quantity } from '../units';
import { refileCaptures } from './indicatorCapture';

/** Removes floating-point error and nothing else. */
const EXACT_DECIMAL_COUNT = 9;
const MAX_TYPED_DECIMAL_COUNTS: Record<LengthUnit, number> = { mm: 3, mil: 2 };

interface TypedValue {
  value: number | null;
  quantity: Quantity;
}

function formatExactText({ value, quantity }: TypedValue, unit: LengthUnit): string {
  if (value === null) return '';
  return String(Number((value / getDisplayUnit(quantity, unit).scale).toFixed(EXACT_DECIMAL_COUNT)));
}

/** The unit in which `values` were evidently typed. Any decimal number of mil is a finite decimal in mm. */
function selectEntryUnit(values: readonly TypedValue[], preferredUnit: LengthUnit): LengthUnit {
  const hasShortTexts = (unit: LengthUnit): boolean =>
    values.every(
      (value) => (formatExactText(value, unit).split('.')[1] ?? '').length <= MAX_TYPED_DECIMAL_COUNTS[unit],
    );
  return ([preferredUnit, 'mil'] as const).find(hasShortTexts) ?? 'mm';
}

function reopenDialEntry({ method, setup, readings }: DialSource, preferredUnit: LengthUnit): DialEntry {
  const noReadings = buildDialPair(() => buildClockFace(() => null));
  const [typed, captures] = setup.input === 'keyboard' ? [readings, noReadings] : [noReadings, readings];
  const toLength = (value: number | null): TypedValue => ({ value, quantity: 'length' });
  const values = DIAL_SLOTS.flatMap((slot) => listClockReadings(typed[slot])).map(({ valueMm }) => toLength(valueMm));
  const unit = selectEntryUnit(values, preferredUnit);
  const texts = buildDialPair((slot) =>
    buildClockFace((position) => formatExactText(toLength(typed[slot][position]), unit)),
  );
  return { method, unit, setup, texts, captures };
}

function reopenTypedEntry({ values, gapDiameterMm = null }: TypedSource, preferredUnit: LengthUnit): TypedEntry {
  function getMagnitude(key: CouplingKey): TypedValue {
    const [value, quantity] = [Math.abs(values[key]), getCouplingQuantity(key)];
    if (gapDiameterMm === null || quantity === 'length') return { value, quantity };
    return { value: (value * gapDiameterMm) / ANGULARITY_BASE_MM, quantity: 'length' };
  }
  const unit = selectEntryUnit(COUPLING_KEYS.map(getMagnitude), preferredUnit);
  function getInput(key: CouplingKey): DirectedText {
    const text = formatExactText(getMagnitude(key), unit);
    if (values[key] === 0) return { text, direction: null };
    return { text, direction: values[key] > 0 ? 'positive' : 'negative' };
  }
  return {
    method: 'typed',
    unit,
    values: {
      vOffsetMm: getInput('vOffsetMm'),
      vAngle: getInput('vAngle'),
      hOffsetMm: getInput('hOffsetMm'),
      hAngle: getInput('hAngle'),
    },
    angularityForm: gapDiameterMm === null ? 'slope' : 'gap',
    gapDiameterText: formatExactText({ value: gapDiameterMm, quantity: 'distance' }, unit),
  };
}

/** The entry that validates to `source`; null for a laser measurement. */
export function reopenManualEntry(source: MeasurementSource, preferredUnit: LengthUnit): ManualEntry | null {
  if (source.method === 'laserReadings' || source.method === 'laserSweep') return null;
  return source.method === 'typed' ? reopenTypedEntry(source, preferredUnit) : reopenDialEntry(source, preferredUnit);
}

/** Changes the setup of a reopened entry. Its captures are kept, and refiled if `mounting` was stated wrongly. */
export function reviseDialSetup(entry: DialEntry, changes: Partial<DialSetup>): DialEntry {
  const setup = { ...entry.setup, ...changes };
  return {
    ...entry,
    setup,
    captures: setup.mounting === entry.setup.mounting ? entry.captures : refileCaptures(entry.captures),
  };
}
