import Bluetooth from 'lucide-react-native/icons/bluetooth';
import { type ReactElement, useState } from 'react';
import { useStore } from 'zustand';

import { useUnassignedSlot } from '../../hooks/useIndicators';
import { useSession } from '../../hooks/useSession';
import { useLengthUnit } from '../../hooks/useSettings';
import { getDialNoun } from '../../services/dials/dialFormatting';
import { type IndicatorLive, PLANE_POSITIONS, type ReferenceAnomaly } from '../../services/dials/indicatorLive';
import type { ClockPosition, DialMethod, LengthUnit, Plane } from '../../services/domain';
import { dialText } from '../../services/i18n/dials';
import { indicatorText } from '../../services/i18n/indicators';
import { formatLength } from '../../services/units';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { IndicatorAlerts } from './IndicatorAlerts';
import { IndicatorPairing } from './IndicatorPairing';

interface IndicatorLiveControlsProps {
  live: IndicatorLive;
  plane: Plane;
}

function describeAnomaly(
  anomaly: ReferenceAnomaly,
  position: ClockPosition,
  method: DialMethod,
  unit: LengthUnit,
): string {
  if (anomaly.kind === 'turned') return indicatorText.formatSameReadings(dialText.position[anomaly.matchedPosition]);
  const dial = getDialNoun(method, anomaly.slot);
  if (anomaly.kind !== 'changed') return indicatorText.disturbance[anomaly.kind](dial);
  return indicatorText.formatChanged(dial, formatLength(anomaly.changeMm, unit), dialText.position[position]);
}

function PositionControls({ live, plane }: IndicatorLiveControlsProps): ReactElement {
  const { dispatchEvent } = useSession();
  const unit = useLengthUnit();
  const { position, anomaly } = useStore(live.state);
  const hasValues = useStore(live.monitor.state, ({ values }) => values !== null);
  const { method } = live.measurement.source;
  const firstDial = getDialNoun(method, 'first');
  const stopButton = (
    <Button
      variant="plain"
      label={indicatorText.stop}
      accessibilityLabel={indicatorText.stopLive}
      onPress={live.stopLiveValues}
    />
  );

  if (!position) {
    return (
      <Column gap="sm">
        <Text variant="caption">{indicatorText.formatLiveHint(firstDial)}</Text>
        <Row isWrapping>
          {PLANE_POSITIONS[plane].map((candidate) => (
            <Button
              key={candidate}
              isFlexible
              label={indicatorText.formatStartLive(dialText.hour[candidate])}
              isDisabled={!hasValues}
              onPress={() => live.startLiveValues(candidate)}
            />
          ))}
        </Row>
      </Column>
    );
  }
  if (!anomaly) {
    return (
      <Row justify="space-between">
        <Text variant="label">{indicatorText.formatLiveAt(dialText.position[position])}</Text>
        {stopButton}
      </Row>
    );
  }
  const isTurned = anomaly.kind === 'turned';
  const formatMessage = isTurned ? indicatorText.formatTurnTo : indicatorText.formatLiveCondition;
  const message = formatMessage(firstDial, dialText.position[position]);
  return (
    <Banner tone="warn" title={describeAnomaly(anomaly, position, method, unit)} message={message}>
      <Row isWrapping>
        {!isTurned && (
          <Button
            isFlexible
            label={indicatorText.remeasure}
            onPress={() => dispatchEvent({ type: 'measurementRequested' })}
          />
        )}
        <Button
          isFlexible
          label={indicatorText.onlyMachineMoved}
          isDisabled={!hasValues}
          onPress={live.dismissAnomaly}
        />
        {stopButton}
      </Row>
    </Banner>
  );
}

/** Starts and stops live values. An indicator reports no angle, so the user states the clock position. */
export function IndicatorLiveControls({ live, plane }: IndicatorLiveControlsProps): ReactElement {
  const { method, setup } = live.measurement.source;
  const slot = useUnassignedSlot(method);
  const [isPairing, setIsPairing] = useState(false);
  if (slot) {
    return (
      <>
        <Button icon={Bluetooth} label={indicatorText.reconnectForLive} onPress={() => setIsPairing(true)} />
        {isPairing && (
          <Sheet title={dialText.input.indicators} onClose={() => setIsPairing(false)}>
            <IndicatorPairing method={method} setup={setup} slot={slot} />
          </Sheet>
        )}
      </>
    );
  }
  return (
    <>
      <IndicatorAlerts monitor={live.monitor} method={method} />
      <PositionControls live={live} plane={plane} />
    </>
  );
}
