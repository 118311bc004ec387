import { Mutex } from 'async-mutex';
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

function getMachineDraftKey({ machine, isDemo }: MachineFormContext): DraftKey {
  return { kind: isDemo ? 'demoMachineForm' : 'machineForm', ownerId: machine?.id ?? null };
}

function writeMachineDraft(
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

export interface MachineDraftWriter {
  /** Stores the edits in `values`, or removes the draft when there are none. */
  writeDraft: (values: MachineFormValues) => Promise<void>;
  flushDraft: () => Promise<void>;
}

/** Keystrokes made during a write cost one further write in total. `onResult` receives the outcome of each write. */
export function createMachineDraftWriter(
  drafts: DraftRepository,
  context: MachineFormContext,
  onResult: (hasFailed: boolean) => void,
): MachineDraftWriter {
  const mutex = new Mutex();
  let pendingValues: MachineFormValues | null = null;

  async function writePendingValues(): Promise<void> {
    const values = pendingValues;
    pendingValues = null;
    if (!values) return;
    await writeMachineDraft(drafts, values, context).then(
      () => onResult(false),
      () => onResult(true),
    );
  }

  return {
    writeDraft(values) {
      pendingValues = values;
      return mutex.runExclusive(writePendingValues);
    },
    flushDraft: () => mutex.runExclusive(writePendingValues),
  };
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
