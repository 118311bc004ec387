import { z } from 'zod';

import { instrumentSchema, lengthUnitSchema } from '../domain';
import type { DraftKey, DraftRepository } from '../storage/repositories';
import { getUnitLabel, parseDecimal, type Quantity } from '../units';
import {
  formatMachineForm,
  listChangedKeys,
  type MachineFormContext,
  type MachineFormValues,
  machineFormValuesSchema,
} from './machineForm';

const machineDraftSchema = z.object({
  /** Only the edited fields, so that restoring cannot revert what a job has saved since. */
  changes: machineFormValuesSchema.partial(),
  instrument: instrumentSchema,
  unit: lengthUnitSchema,
});

export function getMachineDraftKey({ machine, isDemo }: MachineFormContext): DraftKey {
  return { kind: isDemo ? 'demoMachineForm' : 'machineForm', ownerId: machine?.id ?? null };
}

/** Stores the edits in `values`, or removes the draft when there are none. */
export function writeMachineDraft(
  drafts: DraftRepository,
  values: MachineFormValues,
  context: MachineFormContext,
): Promise<void> {
  const key = getMachineDraftKey(context);
  const changedKeys = listChangedKeys(values, formatMachineForm(context));
  if (changedKeys.length === 0) return drafts.remove(key);
  const changes = Object.fromEntries(changedKeys.map((field) => [field, values[field]]));
  const { instrument, unit } = context;
  return drafts.write(key, { changes, instrument, unit }, values.photoUri ? [values.photoUri] : []);
}

/** Returns the stored edits. Numbers typed in another unit get that unit as a suffix, which keeps their value. */
export async function readMachineDraft(
  drafts: DraftRepository,
  context: MachineFormContext,
): Promise<Partial<MachineFormValues>> {
  const draft = await drafts.read(getMachineDraftKey(context), machineDraftSchema);
  if (!draft) return {};
  const appendUnit = (text: string, quantity: Quantity): string =>
    draft.unit !== context.unit && parseDecimal(text).ok ? `${text} ${getUnitLabel(quantity, draft.unit)}` : text;

  const { distances, toleranceOverride, ...textChanges } = draft.changes;
  const changes: Partial<MachineFormValues> = textChanges;
  if (distances && draft.instrument === context.instrument) {
    const entries = Object.entries(distances).map(([field, text]) => [field, appendUnit(text, 'distance')] as const);
    changes.distances = Object.fromEntries(entries);
  }
  if (toleranceOverride) {
    changes.toleranceOverride = {
      isEnabled: toleranceOverride.isEnabled,
      offsetMm: appendUnit(toleranceOverride.offsetMm, 'length'),
      angleMmPer100: appendUnit(toleranceOverride.angleMmPer100, 'angularity'),
    };
  }
  return changes;
}
