import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useMemo, useRef, useState } from 'react';
import { useForm, type UseFormReturn, useWatch } from 'react-hook-form';

import { createMachine, type Machine } from '../services/domain';
import { machineFormText } from '../services/i18n/machines';
import { applyMachineFields } from '../services/machines/applyMachineFields';
import { createMachineDraftWriter } from '../services/machines/machineDraft';
import {
  createMachineFormSchema,
  formatMachineForm,
  listChangedKeys,
  type MachineFields,
  type MachineFormContext,
  type MachineFormValues,
} from '../services/machines/machineForm';
import { DuplicateQrValueError } from '../services/storage/errors';
import { useServices } from './useServices';

export type MachineFormApi = UseFormReturn<MachineFormValues, unknown, MachineFields>;

export interface MachineFormSeed {
  context: MachineFormContext;
  /** Edits restored from a draft. */
  restoredValues: Partial<MachineFormValues>;
  /** Values that the user did not type, such as a scanned code. They alone do not count as unsaved changes. */
  prefilledValues: Partial<MachineFormValues>;
}

interface MachineFormBinding {
  form: MachineFormApi;
  hasChanges: boolean;
  hasDraftFailed: boolean;
  /** Validates and saves. Resolves to null when a field has an error, which the field then shows. */
  saveMachine: () => Promise<Machine | null>;
  resetForm: () => Promise<void>;
  removeDraft: () => Promise<void>;
  flushDraft: () => Promise<void>;
}

/** The state of the machine form. Every edit is also written to a draft, which survives the end of the app. */
export function useMachineForm({ context, restoredValues, prefilledValues }: MachineFormSeed): MachineFormBinding {
  const { storage, clock, generateId } = useServices();
  const { drafts, machines } = storage;
  // A constant id makes a repeated Save update the new machine instead of adding another.
  const [newMachineId] = useState(generateId);
  const [hasDraftFailed, setHasDraftFailed] = useState(false);
  const isSavedRef = useRef(false);
  const { writeDraft, flushDraft } = useMemo(
    () => createMachineDraftWriter(drafts, context, setHasDraftFailed),
    [drafts, context],
  );
  const resolver = useMemo(() => zodResolver(createMachineFormSchema(context)), [context]);

  const storedValues = useMemo(() => formatMachineForm(context), [context]);
  const initialValues = useMemo(() => ({ ...storedValues, ...prefilledValues }), [storedValues, prefilledValues]);
  const form: MachineFormApi = useForm({
    resolver,
    defaultValues: { ...storedValues, ...restoredValues, ...prefilledValues },
  });
  const hasChanges = useWatch({
    control: form.control,
    compute: (values) => listChangedKeys(values, initialValues).length > 0,
  });

  const { subscribe } = form;
  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          if (isSavedRef.current) return;
          const isEdited = listChangedKeys(values, initialValues).length > 0;
          void writeDraft(isEdited ? values : storedValues);
        },
      }),
    [subscribe, writeDraft, storedValues, initialValues],
  );

  const removeDraft = (): Promise<void> => writeDraft(storedValues);

  async function storeFields(fields: MachineFields): Promise<Machine | null> {
    const updatedAt = clock.getTimeMs();
    const current = context.machine
      ? await machines.findById(context.machine.id)
      : createMachine({ id: newMachineId, name: fields.name, demo: context.isDemo, createdAt: updatedAt });
    if (!current) throw new Error(`No machine has id = ${context.machine?.id}`);
    const changedKeys = listChangedKeys(form.getValues(), storedValues);
    if (changedKeys.length === 0) return current;
    const machine = { ...applyMachineFields(current, fields, changedKeys, context.instrument), updatedAt };
    try {
      await machines.save(machine);
    } catch (error) {
      if (!(error instanceof DuplicateQrValueError)) throw error;
      const message = machineFormText.formatDuplicateQrValue(error.machineName);
      form.setError('qrValue', { message }, { shouldFocus: true });
      return null;
    }
    isSavedRef.current = true;
    await removeDraft();
    return machine;
  }

  return {
    form,
    hasChanges,
    hasDraftFailed,
    async saveMachine() {
      let machine: Machine | null = null;
      await form.handleSubmit(async (fields) => {
        machine = await storeFields(fields);
      })();
      return machine;
    },
    resetForm() {
      form.reset(initialValues);
      return removeDraft();
    },
    removeDraft,
    flushDraft,
  };
}
