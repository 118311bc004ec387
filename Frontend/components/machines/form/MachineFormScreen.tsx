import { useQuery } from '@tanstack/react-query';
import { type ReactElement, useId } from 'react';

import { useServices } from '../../../hooks/useServices';
import { useSettings } from '../../../hooks/useSettings';
import { machineFormText } from '../../../services/i18n/machines';
import { readMachineDraft } from '../../../services/machines/machineDraft';
import type { NewMachineOptions } from '../../../services/machines/newMachineRoute';
import { RecordGate } from '../../ui/RecordGate';
import { MachineForm } from './MachineForm';

interface MachineFormScreenProps extends Partial<NewMachineOptions> {
  /** Omitted for a new machine. */
  machineId?: string;
}

/** Loads the machine and its draft once; later writes to storage do not disturb the open form. */
export function MachineFormScreen({
  machineId,
  qrValue,
  startsAlignment = false,
}: MachineFormScreenProps): ReactElement {
  const { storage } = useServices();
  const { instrument, lengthUnit: unit } = useSettings();
  const query = useQuery({
    queryKey: ['machineForm', useId(), machineId, qrValue, instrument, unit],
    queryFn: async () => {
      const machine = machineId === undefined ? null : await storage.machines.findById(machineId);
      if (machineId !== undefined && !machine) return null;
      const context = { machine, isDemo: machine?.demo ?? storage.flags.getFlags().isDemoMode, instrument, unit };
      const restoredValues = await readMachineDraft(storage.drafts, context);
      return { context, restoredValues, prefilledValues: qrValue ? { qrValue } : {} };
    },
  });
  const title = machineId === undefined ? machineFormText.newTitle : machineFormText.editTitle;
  return (
    <RecordGate title={title} query={query}>
      {(seed) => <MachineForm title={title} seed={seed} startsAlignment={startsAlignment} />}
    </RecordGate>
  );
}
