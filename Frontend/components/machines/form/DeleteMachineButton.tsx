import { useNavigation } from 'expo-router';
import { CommonActions } from 'expo-router/react-navigation';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';

import { useServices } from '../../../hooks/useServices';
import type { Machine } from '../../../services/domain';
import { commonText } from '../../../services/i18n/common';
import { machineFormText } from '../../../services/i18n/machines';
import { hasMeasuredData } from '../../../services/session/sessionResults';
import { Button } from '../../ui/Button';
import { useDialog } from '../../ui/useDialog';

interface DeleteMachineButtonProps {
  machine: Machine;
  /** Called before the library is opened. */
  onDeleted: () => void;
}

/** Every other screen on the stack may refer to the deleted machine. */
const REMAINING_ROUTE_NAMES = ['index', 'machines/index'];

export function DeleteMachineButton({ machine, onDeleted }: DeleteMachineButtonProps): ReactElement {
  const { storage } = useServices();
  const { askConfirmation } = useDialog();
  const navigation = useNavigation();

  async function deleteMachine(): Promise<void> {
    const reportCount = await storage.reports.countByMachine(machine.id);
    const unfinishedCount = (await storage.sessions.listUnfinished(machine.id)).filter(hasMeasuredData).length;
    const isConfirmed = await askConfirmation({
      title: machineFormText.formatDeleteTitle(machine.name),
      message: machineFormText.formatDeleteMessage(reportCount, unfinishedCount),
      confirmLabel: commonText.delete,
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await storage.machines.remove(machine.id);
    onDeleted();
    navigation.dispatch((state) => {
      const routes = REMAINING_ROUTE_NAMES.map((name) => ({
        name,
        key: state.routes.find((route) => route.name === name)?.key,
      }));
      return CommonActions.reset({ routes, index: routes.length - 1 });
    });
  }

  return <Button variant="danger" icon={Trash} label={machineFormText.delete} onPress={deleteMachine} />;
}
