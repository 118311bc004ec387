import { router } from 'expo-router';

import { useServices } from '../../hooks/useServices';
import { type AlignmentSession, isSessionOpen, type Machine } from '../../services/domain';
import { commonText } from '../../services/i18n/common';
import { flowText } from '../../services/i18n/flow';
import { hasMeasuredData } from '../../services/session/sessionResults';
import { useDialog } from '../ui/useDialog';

type MachineReference = Pick<Machine, 'id' | 'demo'>;

const MODE_CHANGE_REQUESTS = {
  demo: {
    title: flowText.demoMachineTitle,
    message: flowText.demoMachineMessage,
    confirmLabel: flowText.demoMachineConfirm,
  },
  real: {
    title: flowText.realMachineTitle,
    message: flowText.realMachineMessage,
    confirmLabel: flowText.realMachineConfirm,
  },
};

/**
 * Returns a function that starts or resumes a machine's session and opens it, by way of Connect kit if the
 * session needs the kit. `replace` removes the calling screen, such as the picker, from the stack.
 */
export function useStartAlignment(transition: 'replace' | 'push'): (machine: MachineReference) => Promise<void> {
  const { storage, sessionStore, bluetooth } = useServices();
  const { askChoice, askConfirmation } = useDialog();

  async function resolveSession(machineId: string): Promise<AlignmentSession | null> {
    const unfinished = (await storage.sessions.listUnfinished(machineId)).filter(isSessionOpen).find(hasMeasuredData);
    if (!unfinished) return sessionStore.startSession(machineId);
    const choice = await askChoice({
      title: flowText.unfinishedTitle,
      message: flowText.unfinishedMessage,
      choices: [
        { label: flowText.resume, value: 'resume', variant: 'primary' },
        { label: flowText.startNew, value: 'restart' },
        { label: commonText.cancel, value: null, variant: 'plain' },
      ],
    });
    if (choice === null) return null;
    return choice === 'resume' ? unfinished : sessionStore.startSession(machineId);
  }

  return async function startAlignment(machine) {
    const changesMode = machine.demo !== storage.flags.getFlags().isDemoMode;
    if (changesMode && !(await askConfirmation(MODE_CHANGE_REQUESTS[machine.demo ? 'demo' : 'real']))) return;
    const session = await resolveSession(machine.id);
    if (!session) return;
    await storage.flags.updateFlags({ isDemoMode: session.demo });
    const needsKit =
      !session.demo && session.instrument === 'laser' && bluetooth.kitLink.getState().phase !== 'connected';
    router[transition](needsKit ? `/connect?sessionId=${session.id}` : `/alignment/${session.id}`);
  };
}
