import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MachineFormScreen } from '../../../components/machines/form/MachineFormScreen';

export default function EditMachineRoute(): ReactElement {
  const { machineId } = useLocalSearchParams<{ machineId: string }>();
  return <MachineFormScreen machineId={machineId} />;
}
