import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import type { ReactElement } from 'react';

import { useCountdown } from '../../hooks/useCountdown';
import { useBluetoothProblem } from '../../hooks/useDeviceScan';
import { bluetoothText } from '../../services/i18n/bluetooth';
import { flowText } from '../../services/i18n/flow';
import { useSessionExit } from '../flow/useSessionExit';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';
import { BluetoothProblemBanner, BluetoothRemedyButton } from './BluetoothProblemBanner';

interface ReconnectionBannerProps {
  deviceNames: readonly string[];
  /** End of automatic reconnection; null once it has passed. */
  deadlineMs: number | null;
  onReconnect: () => void;
}

function PausedBanner({
  deviceNames,
  deadlineMs,
}: {
  deviceNames: readonly string[];
  deadlineMs: number;
}): ReactElement {
  return (
    <Banner
      tone="warn"
      icon={BluetoothSearching}
      title={bluetoothText.formatPausedTitle(deviceNames)}
      message={bluetoothText.formatPausedMessage(useCountdown(deadlineMs))}
    />
  );
}

/** Inside a session: the pause while devices reconnect, and then the choice between reconnecting and abandoning. */
export function ReconnectionBanner({ deviceNames, deadlineMs, onReconnect }: ReconnectionBannerProps): ReactElement {
  const { abandonSession } = useSessionExit();
  const problem = useBluetoothProblem();
  if (deadlineMs !== null) {
    if (problem) return <BluetoothProblemBanner problem={problem} onRetry={onReconnect} />;
    return <PausedBanner deviceNames={deviceNames} deadlineMs={deadlineMs} />;
  }
  const lostText = { title: bluetoothText.formatLostTitle(deviceNames), message: bluetoothText.lostMessage };
  return (
    <Banner tone="fail" icon={BluetoothOff} {...(problem ? bluetoothText.problem[problem] : lostText)}>
      <Row isWrapping>
        <Button isFlexible variant="danger" label={flowText.abandon} onPress={abandonSession} />
        {problem ? (
          <BluetoothRemedyButton problem={problem} onRetry={onReconnect} />
        ) : (
          <Button isFlexible variant="primary" label={bluetoothText.reconnect} onPress={onReconnect} />
        )}
      </Row>
    </Banner>
  );
}
