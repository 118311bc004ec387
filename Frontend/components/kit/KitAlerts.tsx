import { router } from 'expo-router';
import BatteryWarning from 'lucide-react-native/icons/battery-warning';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import type { ReactElement } from 'react';

import { useKitState } from '../../hooks/useKitConnection';
import { useSession, useSessionKitLink } from '../../hooks/useSession';
import { kitText } from '../../services/i18n/kit';
import { listBatteryLevels } from '../../services/kit/batteryLevels';
import { UNIT_ROLES } from '../../services/kit/KitLink';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { BeamAlerts, type UnsavedReadingsProps } from './BeamAlerts';
import { ReconnectionBanner } from './ReconnectionBanner';

/** Inside a session: whatever keeps the kit from measuring, and a low battery. Renders nothing when all is well. */
export function KitAlerts(props: UnsavedReadingsProps): ReactElement {
  const { session } = useSession();
  const link = useSessionKitLink();
  const state = useKitState(link);
  const { phase, units, reconnectDeadlineMs } = state;
  const silentRoles = UNIT_ROLES.filter((role) => units[role]?.phase !== 'connected');
  const lowLevels = listBatteryLevels(state).filter(({ isLow }) => isLow);
  const openConnectScreen = (): void => router.navigate(`/connect?sessionId=${session.id}&origin=session`);
  return (
    <>
      {(phase === 'disconnected' || phase === 'connecting') && (
        <Banner
          icon={Bluetooth}
          title={phase === 'connecting' ? kitText.connectingTitle : kitText.notConnectedTitle}
          message={kitText.notConnectedMessage}
        >
          <Button label={kitText.title} onPress={openConnectScreen} />
        </Banner>
      )}
      {(phase === 'reconnecting' || phase === 'lost') && (
        <ReconnectionBanner
          deviceNames={silentRoles.map((role) => kitText.unit[role])}
          deadlineMs={reconnectDeadlineMs}
          onReconnect={link.reconnect}
        />
      )}
      <BeamAlerts link={link} isConnected={phase === 'connected'} {...props} />
      {lowLevels.length > 0 && (
        <Banner
          tone="warn"
          icon={BatteryWarning}
          message={kitText.formatLowBatteryWarning(lowLevels.map(kitText.formatUnitBattery))}
        />
      )}
    </>
  );
}
