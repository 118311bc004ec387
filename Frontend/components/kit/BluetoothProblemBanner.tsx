import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import type { ReactElement } from 'react';

import { useServices } from '../../hooks/useServices';
import type { BluetoothProblem } from '../../services/bluetooth/bluetoothStatus';
import type { SettingsPage } from '../../services/device/systemSettings';
import { bluetoothText } from '../../services/i18n/bluetooth';
import { commonText } from '../../services/i18n/common';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';

interface BluetoothProblemProps {
  problem: BluetoothProblem;
  onRetry: () => void;
}

const SETTINGS_PAGES: Partial<Record<BluetoothProblem, SettingsPage>> = {
  off: 'bluetooth',
  blocked: 'app',
  locationOff: 'location',
};

/** The button that leads out of `problem`, for a wrapping `Row`. */
export function BluetoothRemedyButton({ problem, onRetry }: BluetoothProblemProps): ReactElement {
  const { systemSettings } = useServices().bluetooth;
  const page = SETTINGS_PAGES[problem];
  if (!page) return <Button isFlexible label={commonText.retry} onPress={onRetry} />;
  return <Button isFlexible label={bluetoothText.openSettings} onPress={() => systemSettings.openPage(page)} />;
}

export function BluetoothProblemBanner({ problem, onRetry }: BluetoothProblemProps): ReactElement {
  return (
    <Banner tone="warn" icon={problem === 'locationOff' ? MapPinOff : BluetoothOff} {...bluetoothText.problem[problem]}>
      {problem !== 'unsupported' && (
        <Row>
          <BluetoothRemedyButton problem={problem} onRetry={onRetry} />
        </Row>
      )}
    </Banner>
  );
}
