import { MOVABLE_SUPPORTS, replaceShims, STATIONARY_SUPPORTS } from '../alignment';
import {
  type CorrectionSetup,
  type LengthUnit,
  LIMIT_KEYS,
  MAX_DISTANCE_MM,
  type StationaryDistances,
  type Support,
  type SupportLimits,
} from '../domain';
import { limitsText } from '../i18n/corrections';
import { collectInitialTexts, createQuantityField, type FormField, type FormReader, type ToolForm } from './toolForm';

/** The largest shim stack, room or move that a form accepts. */
export const MAX_MOVE_MM = 100;

export interface LimitField extends FormField {
  support: Support;
  key: keyof SupportLimits;
}

/** The limits that the user changed. The others keep following the machine's moves. */
export type LimitChanges = { support: Support; key: keyof SupportLimits; valueMm: number | null }[];

export type StationaryDistanceFields = Record<keyof StationaryDistances, FormField>;

export function createStationaryDistanceFields(
  stored: StationaryDistances | null,
  unit: LengthUnit,
): StationaryDistanceFields {
  const createField = (key: keyof StationaryDistances): FormField =>
    createQuantityField(key, limitsText.stationaryDistance[key], {
      quantity: 'distance',
      unit,
      sign: 'positive',
      max: MAX_DISTANCE_MM,
      storedValue: stored?.[key],
    });
  return { couplingToFrontFeet: createField('couplingToFrontFeet'), frontToRearFeet: createField('frontToRearFeet') };
}

export function readStationaryDistances(
  { readNumber }: FormReader,
  fields: StationaryDistanceFields,
): StationaryDistances {
  return {
    couplingToFrontFeet: readNumber(fields.couplingToFrontFeet),
    frontToRearFeet: readNumber(fields.frontToRearFeet),
  };
}

function createLimitFields({ limits }: CorrectionSetup, supports: readonly Support[], unit: LengthUnit): LimitField[] {
  return supports.flatMap((support) =>
    LIMIT_KEYS.map((key) => {
      const rule = {
        quantity: 'length',
        unit,
        sign: 'nonNegative',
        max: MAX_MOVE_MM,
        storedValue: limits[support][key],
      } as const;
      return { ...createQuantityField(`${support}-${key}`, limitsText.limit[key], rule), support, key };
    }),
  );
}

function readLimitChanges({ texts, readOptionalNumber }: FormReader, fields: LimitField[]): LimitChanges {
  return fields
    .filter(({ name, initialText }) => texts[name] !== initialText)
    .map((field) => ({ support: field.support, key: field.key, valueMm: readOptionalNumber(field) }));
}

export function applyLimitChanges(setup: CorrectionSetup, changes: LimitChanges): CorrectionSetup {
  return changes.reduce((current, { support, key, valueMm }) => {
    if (key === 'shimsMm') return replaceShims(current, support, valueMm);
    return { ...current, limits: { ...current.limits, [support]: { ...current.limits[support], [key]: valueMm } } };
  }, setup);
}

export function createLimitsForm(
  setup: CorrectionSetup,
  unit: LengthUnit,
): ToolForm<LimitChanges> & { fields: LimitField[] } {
  const fields = createLimitFields(setup, MOVABLE_SUPPORTS, unit);
  return {
    fields,
    initialTexts: collectInitialTexts(fields),
    buildValue: (reader) => readLimitChanges(reader, fields),
  };
}

export interface StationaryInput {
  stationaryDistances: StationaryDistances;
  limitChanges: LimitChanges;
}

export function createStationaryForm(
  setup: CorrectionSetup,
  unit: LengthUnit,
): ToolForm<StationaryInput> & { distanceFields: StationaryDistanceFields; limitFields: LimitField[] } {
  const distanceFields = createStationaryDistanceFields(setup.stationaryDistances, unit);
  const limitFields = createLimitFields(setup, STATIONARY_SUPPORTS, unit);
  return {
    distanceFields,
    limitFields,
    initialTexts: collectInitialTexts([...Object.values(distanceFields), ...limitFields]),
    buildValue: (reader) => ({
      stationaryDistances: readStationaryDistances(reader, distanceFields),
      limitChanges: readLimitChanges(reader, limitFields),
    }),
  };
}

export function applyStationaryInput(
  setup: CorrectionSetup,
  { stationaryDistances, limitChanges }: StationaryInput,
): CorrectionSetup {
  return applyLimitChanges({ ...setup, stationaryDistances }, limitChanges);
}
