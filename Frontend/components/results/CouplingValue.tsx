import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { AlignmentStatus } from '../../services/domain';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { STATUS_ICONS } from '../ui/StatusBadge';
import { Text } from '../ui/Text';
import { useLayout } from '../ui/useLayout';

interface CouplingValueProps {
  testID: string;
  label: string;
  value: string;
  unitLabel: string;
  signWords: string;
  status: AlignmentStatus;
  statusLabel: string;
  /** The colour and icon of `statusLabel`. */
  statusTone: AlignmentStatus;
  /** The ± and the limit. */
  note: string;
}

const styles = StyleSheet.create({ figures: { rowGap: 0 } });

/** One graded deviation at the coupling. Its props are strings, so that a live one renders only when they change. */
export const CouplingValue = memo(function CouplingValueView({
  testID,
  label,
  value,
  unitLabel,
  signWords,
  status,
  statusLabel,
  statusTone,
  note,
}: CouplingValueProps): ReactElement {
  const { isTablet } = useLayout();
  return (
    <Column accessible testID={testID} gap="none">
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
      <Row isWrapping gap="xs" align="baseline" style={styles.figures}>
        <Text testID={`${testID}-value`} variant={isTablet ? 'live' : 'valueSmall'} color={status}>
          {value}
        </Text>
        <Text variant="caption" color="textMuted">
          {unitLabel}
        </Text>
      </Row>
      <Text variant={isTablet ? 'heading' : 'label'}>{signWords}</Text>
      <Row gap="xs">
        <Icon glyph={STATUS_ICONS[statusTone]} color={statusTone} size={16} />
        <Text variant="label" color={statusTone}>
          {statusLabel}
        </Text>
      </Row>
      <Text variant="caption" color="textMuted">
        {note}
      </Text>
    </Column>
  );
});
