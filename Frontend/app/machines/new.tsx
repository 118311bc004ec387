import { useRoute } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';

import { MachineFormScreen } from '../../components/machines/form/MachineFormScreen';
import { parseNewMachineParameters } from '../../services/machines/newMachineRoute';

export default function NewMachineRoute(): ReactElement {
  // useLocalSearchParams decodes a second time, which would change a qrValue that contains "%20".
  return <MachineFormScreen {...parseNewMachineParameters(useRoute().params)} />;
}
