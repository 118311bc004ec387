import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { useLengthUnit } from '../../hooks/useSettings';
import { formatDialReading, getDialName } from '../../services/dials/dialFormatting';
import type { IndicatorMonitor } from '../../services/dials/indicatorMonitor';
import { DIAL_SLOTS, type DialMethod, type DialSlot } from '../../services/domain';
import { dialText } from '../../services/i18n/dials';
import { indicatorText } from '../../services/i18n/indicators';
import { getUnitLabel } from '../../services/units';
import { Column, Row } from '../ui/Flex';
import { LiveNumber, Text } from '../ui/Text';

interface IndicatorValuesProps {
  monitor: IndicatorMonitor;
  method: DialMethod;
}

const styles = StyleSheet.create({ value: { flexShrink: 0 } });

function IndicatorValue({ monitor, method, slot }: IndicatorValuesProps & { slot: DialSlot }): ReactElement {
  const unit = useLengthUnit();
  const reading = useStore(monitor.state, ({ readings }) => readings[slot]);
  const isLive = reading.status === 'live';
  return (
    <Row justify="space-between">
      <Text variant="strong" color="textMuted">
        {dialText.formatColumn(getDialName(method, slot), getUnitLabel('length', unit))}
      </Text>
      <LiveNumber style={styles.value} color={isLive ? 'text' : 'textMuted'} testID={`indicator-${slot}-value`}>
        {isLive ? (
          formatDialReading(reading.valueMm, unit, reading.resolutionMm ?? Infinity)
        ) : (
          <Text variant="valueSmall" color="textMuted">
            {indicatorText.noValue}
          </Text>
        )}
      </LiveNumber>
    </Row>
  );
}

/** One row for each indicator, so that a value that gains a digit does not move the controls below. */
export function IndicatorValues(props: IndicatorValuesProps): ReactElement {
  return (
    <Column gap="none">
      {DIAL_SLOTS.map((slot) => (
        <IndicatorValue key={slot} slot={slot} {...props} />
      ))}
    </Column>
  );
}
