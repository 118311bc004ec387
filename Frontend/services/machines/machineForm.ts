import { z } from 'zod';

import {
  getMachineDistances,
  type Instrument,
  type InstrumentDistances,
  type LengthUnit,
  type Machine,
  MAX_NAME_LENGTH,
  MAX_QR_VALUE_LENGTH,
  mediaUriSchema,
} from '../domain';
import {
  type DistanceTexts,
  type DistanceValidation,
  formatDistanceTexts,
  validateDistances,
} from '../forms/distanceForm';
import { createLineSchema, notesTextSchema } from '../forms/textFields';
import { createToleranceTextsSchema, optionalRpmTextSchema } from '../forms/toleranceFields';
import { machineFormText } from '../i18n/machines';
import { formatInputText } from '../units';

const distanceTextsSchema: z.ZodType<DistanceTexts, DistanceTexts> = z.record(z.string(), z.string());
const toleranceTextsSchema = z.object({ isEnabled: z.boolean(), offsetMm: z.string(), angleMmPer100: z.string() });

/** The form's inputs as typed, valid or not. */
export const machineFormValuesSchema = z.object({
  name: z.string(),
  tag: z.string(),
  location: z.string(),
  rpm: z.string(),
  qrValue: z.string(),
  photoUri: mediaUriSchema.nullable(),
  notes: z.string(),
  distances: distanceTextsSchema,
  toleranceOverride: toleranceTextsSchema,
});
export type MachineFormValues = z.infer<typeof machineFormValuesSchema>;
export type MachineFormKey = keyof MachineFormValues;
export const MACHINE_FORM_KEYS = machineFormValuesSchema.keyof().options;

/** The validated inputs, in storage units. */
export interface MachineFields extends Pick<Machine, Exclude<MachineFormKey, 'distances'>> {
  distances: InstrumentDistances | null;
}

export interface MachineFormContext {
  /** The machine as it was when the form opened; null for a new one. */
  machine: Machine | null;
  isDemo: boolean;
  /** The form edits the distances of this instrument only. */
  instrument: Instrument;
  unit: LengthUnit;
}

export function formatMachineForm({ machine, instrument, unit }: MachineFormContext): MachineFormValues {
  const tolerance = machine?.toleranceOverride;
  return {
    name: machine?.name ?? '',
    tag: machine?.tag ?? '',
    location: machine?.location ?? '',
    rpm: String(machine?.rpm ?? ''),
    qrValue: machine?.qrValue ?? '',
    photoUri: machine?.photoUri ?? null,
    notes: machine?.notes ?? '',
    distances: formatDistanceTexts(machine && getMachineDistances(machine, instrument), unit),
    toleranceOverride: {
      isEnabled: Boolean(tolerance),
      offsetMm: formatInputText(tolerance?.offsetMm, 'length', unit),
      angleMmPer100: formatInputText(tolerance?.angleMmPer100, 'angularity', unit),
    },
  };
}

/** The fields in which `values` differ from `baseline`. Within a group of inputs, absent text equals empty text. */
export function listChangedKeys(values: MachineFormValues, baseline: MachineFormValues): MachineFormKey[] {
  const serializeField = (value: MachineFormValues[MachineFormKey]): string =>
    JSON.stringify(
      typeof value === 'object' && value !== null
        ? Object.entries(value)
            .filter(([, input]) => input !== '')
            .sort()
        : value,
    );
  return MACHINE_FORM_KEYS.filter((key) => serializeField(values[key]) !== serializeField(baseline[key]));
}

/** Applies the distance rules, unless every input is blank. */
export function validateOptionalDistances(
  texts: DistanceTexts,
  { machine, instrument, unit }: MachineFormContext,
): DistanceValidation {
  if (Object.values(texts).every((text) => text.trim() === '')) return { distances: null, values: {}, errors: {} };
  return validateDistances(texts, instrument, unit, machine && getMachineDistances(machine, instrument));
}

export function createMachineFormSchema(formContext: MachineFormContext): z.ZodType<MachineFields, MachineFormValues> {
  const { machine, unit } = formContext;
  return machineFormValuesSchema.extend({
    name: createLineSchema(MAX_NAME_LENGTH).min(1, machineFormText.nameRequired),
    tag: createLineSchema(MAX_NAME_LENGTH),
    location: createLineSchema(MAX_NAME_LENGTH),
    rpm: optionalRpmTextSchema,
    qrValue: createLineSchema(MAX_QR_VALUE_LENGTH).transform((text) => text || null),
    notes: notesTextSchema,
    distances: distanceTextsSchema.transform((texts, context) => {
      const { distances, errors } = validateOptionalDistances(texts, formContext);
      for (const message of Object.values(errors)) context.addIssue(message);
      return distances;
    }),
    toleranceOverride: toleranceTextsSchema
      .transform(({ isEnabled, ...texts }) => (isEnabled ? texts : null))
      .pipe(createToleranceTextsSchema(unit, machine?.toleranceOverride).nullable()),
  });
}
