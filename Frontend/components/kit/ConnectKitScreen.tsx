import { router, useIsFocused } from 'expo-router';
import GraduationCap from 'lucide-react-native/icons/graduation-cap';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { type ReactElement, useCallback, useEffect, useState } from 'react';
import { ActivityIndicator } from 'react-native';

import { useDeviceScan } from '../../hooks/useDeviceScan';
import { useKitState } from '../../hooks/useKitConnection';
import { useServices } from '../../hooks/useServices';
import { useFlags } from '../../hooks/useSettings';
import { createMachineDiagram } from '../../services/diagram/distanceDiagram';
import { kitText } from '../../services/i18n/kit';
import { findScanNotice, type ListedKit, type ListedUnit, listKits } from '../../services/kit/kitListing';
import { forgetKit } from '../../services/kit/lastKit';
import { Drawing } from '../diagram/Drawing';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';
import { navigateBack } from '../ui/navigation';
import { Panel, PanelList, Section } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { StateMessage } from '../ui/StateMessage';
import { Text } from '../ui/Text';
import { useTheme } from '../ui/theme';
import { useLayout } from '../ui/useLayout';
import { AdjustLaserRow } from './AdjustLaserRow';
import { BluetoothProblemBanner } from './BluetoothProblemBanner';
import { DeviceRow } from './DeviceRow';
import { KitAlternatives } from './KitAlternatives';

interface ConnectKitScreenProps {
  /** The session that needs the kit. */
  sessionId?: string;
  /** The session's screen is below this one in the stack. */
  isAboveSession: boolean;
}

function KitSection({ kit, onConnect }: { kit: ListedKit; onConnect: (unit: ListedUnit) => void }): ReactElement {
  const name = kitText.formatKitName(kit.kitNumber, kit.modelName);
  return (
    <Section title={name}>
      <PanelList role="group" aria-label={name}>
        {kit.units.map((unit) => (
          <DeviceRow
            key={unit.deviceId}
            title={kitText.unit[unit.role]}
            subtitle={kitText.unitPosition[unit.role]}
            rssiDbm={unit.rssiDbm}
            status={unit.status}
            onPress={() => onConnect(unit)}
          />
        ))}
      </PanelList>
    </Section>
  );
}

function KitConnection({ sessionId, isAboveSession }: ConnectKitScreenProps): ReactElement {
  const { bluetooth, storage } = useServices();
  const { kitLink } = bluetooth;
  const { colors } = useTheme();
  const { isTwoPane, isShort } = useLayout();
  const isFocused = useIsFocused();
  const state = useKitState(kitLink);
  const isConnected = state.phase === 'connected';
  const scan = useDeviceScan(kitLink.scan, isFocused && !isConnected);
  const [hasTappedUnit, setHasTappedUnit] = useState(false);

  const leaveScreen = useCallback(() => {
    if (sessionId && !isAboveSession) router.replace(`/alignment/${sessionId}`);
    else navigateBack();
  }, [sessionId, isAboveSession]);

  const isSkipped = isFocused && isConnected && Boolean(sessionId) && !hasTappedUnit;
  useEffect(() => {
    if (isSkipped) leaveScreen();
  }, [isSkipped, leaveScreen]);

  function connectUnit(unit: ListedUnit): void {
    setHasTappedUnit(true);
    kitLink.connectUnit(unit);
  }

  const notice = findScanNotice(scan, state);
  const isKitUnavailable = scan.problem !== null || notice === 'noUnits';
  return (
    <Screen
      title={kitText.title}
      aside={
        (isTwoPane || !(isShort || isKitUnavailable)) && (
          <Panel isFilling={isTwoPane}>
            <Drawing diagram={createMachineDiagram('laser')} maxHeight={isTwoPane ? undefined : 110} />
          </Panel>
        )
      }
      footer={<Button variant="primary" label={kitText.continue} isDisabled={!isConnected} onPress={leaveScreen} />}
    >
      {scan.problem ? (
        <BluetoothProblemBanner problem={scan.problem} onRetry={kitLink.scan.startScan} />
      ) : (
        <>
          {notice && <Banner tone={notice === 'severalKits' ? 'accent' : 'warn'} {...kitText.notice[notice]} />}
          {scan.phase === 'scanning' && (
            <Row gap="md">
              <ActivityIndicator color={colors.accent} aria-label={kitText.searching} />
              <Text>{kitText.instruction}</Text>
            </Row>
          )}
          {scan.phase === 'finished' && (
            <Button icon={RefreshCw} label={kitText.searchAgain} onPress={kitLink.scan.startScan} />
          )}
          {notice !== 'noUnits' &&
            listKits(scan.devices, state).map((kit) => <KitSection key={kit.key} kit={kit} onConnect={connectUnit} />)}
        </>
      )}
      {isConnected ? (
        <AdjustLaserRow />
      ) : (
        <KitAlternatives sessionId={sessionId} isKitUnavailable={isKitUnavailable} onContinue={leaveScreen} />
      )}
      {(state.units.S ?? state.units.M) && (
        <Button variant="plain" label={kitText.disconnect} onPress={() => forgetKit(kitLink, storage.drafts)} />
      )}
    </Screen>
  );
}

export function ConnectKitScreen(props: ConnectKitScreenProps): ReactElement {
  if (!useFlags().isDemoMode) return <KitConnection {...props} />;
  return (
    <Screen title={kitText.title}>
      <StateMessage icon={GraduationCap} title={kitText.demoActiveTitle} message={kitText.demoActiveMessage} />
    </Screen>
  );
}
