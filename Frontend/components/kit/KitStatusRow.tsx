import { router } from 'expo-router';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothConnected from 'lucide-react-native/icons/bluetooth-connected';
import type { ReactElement } from 'react';

import { useBluetoothProblem } from '../../hooks/useDeviceScan';
import { useKitState } from '../../hooks/useKitConnection';
import { useServices } from '../../hooks/useServices';
import { bluetoothText } from '../../services/i18n/bluetooth';
import { kitText } from '../../services/i18n/kit';
import { listBatteryLevels } from '../../services/kit/batteryLevels';
import { Icon } from '../ui/Icon';
import { ListRow } from '../ui/ListRow';

/** The kit's connection and both batteries, as a row of a `PanelList`. */
export function KitStatusRow(): ReactElement {
  const state = useKitState(useServices().bluetooth.kitLink);
  const problem = useBluetoothProblem();
  const batteryLevels = listBatteryLevels(state);
  const hasLowBattery = batteryLevels.some(({ isLow }) => isLow);
  const details = [
    problem ? bluetoothText.problem[problem].title : bluetoothText.phase[state.phase],
    ...batteryLevels.map(kitText.formatUnitBattery),
    ...(hasLowBattery ? [kitText.batteryLow] : []),
  ];
  return (
    <ListRow
      icon={state.phase === 'connected' ? BluetoothConnected : Bluetooth}
      title={kitText.statusTitle}
      subtitle={details.join(' · ')}
      trailing={hasLowBattery && <Icon glyph={BatteryWarning} color="warn" />}
      onPress={() => router.navigate('/connect')}
    />
  );
}
