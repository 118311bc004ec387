import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useLengthUnit } from '../../hooks/useSettings';
import { formatDialReading, getDialName } from '../../services/dials/dialFormatting';
import type { IndicatorMonitor } from '../../services/dials/indicatorMonitor';
import { DIAL_SLOTS, type DialMethod, type DialSlot } from '../../services/domain';
import { dialText } from '../../services/i18n/dials';
import { indicatorText } from '../../services/i18n/indicators';
import { getUnitLabel } from '../../services/units';
import { Column } from '../ui/Flex';
import { Grid } from '../ui/Grid';
import { Text } from '../ui/Text';

interface IndicatorValuesProps {
  monitor: IndicatorMonitor;
  method: DialMethod;
}

function IndicatorValue({ monitor, method, slot }: IndicatorValuesProps & { slot: DialSlot }): ReactElement {
  const unit = useLengthUnit();
  const reading = useStore(monitor.state, ({ readings }) => readings[slot]);
  const isLive = reading.status === 'live';
  return (
    <Column gap="none" align="center">
      <Text variant="label" color="textMuted">
        {dialText.formatColumn(getDialName(method, slot), getUnitLabel('length', unit))}
      </Text>
      <Text variant="value" color={isLive ? 'text' : 'textMuted'} testID={`indicator-${slot}-value`}>
        {isLive ? formatDialReading(reading.valueMm, unit, reading.resolutionMm ?? Infinity) : indicatorText.noValue}
      </Text>
    </Column>
  );
}

export function IndicatorValues(props: IndicatorValuesProps): ReactElement {
  return (
    <Grid>
      {DIAL_SLOTS.map((slot) => (
        <IndicatorValue key={slot} slot={slot} {...props} />
      ))}
    </Grid>
  );
}
