import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { MachineDetailScreen } from '../../../components/machines/detail/MachineDetailScreen';

export default function MachineRoute(): ReactElement {
  const { machineId } = useLocalSearchParams<{ machineId: string }>();
  return <MachineDetailScreen machineId={machineId} />;
}
