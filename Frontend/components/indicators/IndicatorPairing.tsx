import BluetoothSearching from 'lucide-react-native/icons/bluetooth-searching';
import Pointer from 'lucide-react-native/icons/pointer';
import { type ReactElement, useEffect } from 'react';

import { useDeviceScan } from '../../hooks/useDeviceScan';
import { useIndicatorLinkState } from '../../hooks/useIndicators';
import { useServices } from '../../hooks/useServices';
import { getDialNoun } from '../../services/dials/dialFormatting';
import { describeDialContact } from '../../services/dials/dialSetup';
import { DIAL_ROLES, DIAL_SLOTS, type DialSlot, type DialSource } from '../../services/domain';
import { dialText } from '../../services/i18n/dials';
import { indicatorText } from '../../services/i18n/indicators';
import { BluetoothProblemBanner } from '../kit/BluetoothProblemBanner';
import { DeviceRow } from '../kit/DeviceRow';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { PanelList, Section } from '../ui/Panel';
import { Text } from '../ui/Text';

interface IndicatorPairingProps extends Pick<DialSource, 'method' | 'setup'> {
  /** The next dial to assign. */
  slot: DialSlot;
}

function PlungerPrompt({ method, setup, slot }: IndicatorPairingProps): ReactElement {
  const { indicatorLink } = useServices().bluetooth;
  const role = DIAL_ROLES[method][slot];
  useEffect(() => {
    indicatorLink.startAssignment(role);
    return indicatorLink.cancelAssignment;
  }, [indicatorLink, role]);
  return (
    <Banner
      icon={Pointer}
      title={indicatorText.formatPressPlunger(getDialNoun(method, slot))}
      message={indicatorText.formatAssignHint(describeDialContact(method, slot, setup))}
    />
  );
}

/** Finds and connects two indicators, then has the user press each plunger. */
export function IndicatorPairing(props: IndicatorPairingProps): ReactElement {
  const { indicatorLink } = useServices().bluetooth;
  const { indicators } = useIndicatorLinkState();
  const { phase, devices, problem } = useDeviceScan(indicatorLink.scan);
  const isConnected = indicators.filter((indicator) => indicator.phase === 'connected').length >= DIAL_SLOTS.length;
  // A connected indicator no longer advertises, so a new scan does not list it.
  const listedDevices = [
    ...indicators
      .filter(({ deviceId }) => !devices.some((device) => device.deviceId === deviceId))
      .map(({ deviceId, label }) => ({ deviceId, label, rssiDbm: null })),
    ...devices,
  ];
  if (problem) return <BluetoothProblemBanner problem={problem} onRetry={indicatorLink.scan.startScan} />;

  return (
    <>
      {isConnected && <PlungerPrompt {...props} />}
      <Section title={indicatorText.connectTitle} hint={isConnected ? undefined : indicatorText.connectHint}>
        {listedDevices.length > 0 && (
          <PanelList>
            {listedDevices.map((device) => {
              const status = indicators.find(({ deviceId }) => deviceId === device.deviceId);
              return (
                <DeviceRow
                  key={device.deviceId}
                  title={status?.slot ? `${device.label} · ${dialText.dial[status.slot]}` : device.label}
                  rssiDbm={device.rssiDbm}
                  status={status}
                  onPress={() =>
                    status?.phase === 'connected'
                      ? indicatorLink.disconnectIndicator(device.deviceId)
                      : indicatorLink.connectIndicator(device)
                  }
                />
              );
            })}
          </PanelList>
        )}
        {!isConnected && phase === 'scanning' && <Text color="textMuted">{indicatorText.searching}</Text>}
        {!isConnected && phase === 'finished' && (
          <>
            {listedDevices.length < DIAL_SLOTS.length && (
              <Banner
                icon={BluetoothSearching}
                title={listedDevices.length === 0 ? indicatorText.noneFoundTitle : indicatorText.oneFoundTitle}
                message={indicatorText.noneFoundMessage}
              />
            )}
            <Button label={indicatorText.searchAgain} onPress={indicatorLink.scan.startScan} />
          </>
        )}
      </Section>
    </>
  );
}
