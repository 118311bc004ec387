import { memo, type ReactElement } from 'react';

import type { AlignmentStatus } from '../../services/domain';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { STATUS_ICONS } from '../ui/StatusBadge';
import { Text } from '../ui/Text';

interface LiveCouplingValueProps {
  testID: string;
  label: string;
  value: string;
  signWords: string;
  status: AlignmentStatus;
  statusLabel: string;
  /** The ± and the limit. */
  note: string;
}

export const LiveCouplingValue = memo(function LiveCouplingValueView({
  testID,
  label,
  value,
  signWords,
  status,
  statusLabel,
  note,
}: LiveCouplingValueProps): ReactElement {
  return (
    <Column accessible testID={testID} gap="none">
      <Text variant="caption" color="textMuted">
        {`${label}: ${signWords.toLowerCase()}`}
      </Text>
      <Text testID={`${testID}-value`} variant="strong" color={status}>
        {value}
      </Text>
      <Row gap="xs">
        <Icon glyph={STATUS_ICONS[status]} color={status} size={16} />
        <Text variant="label" color={status}>
          {statusLabel}
        </Text>
      </Row>
      <Text variant="caption" color="textMuted">
        {note}
      </Text>
    </Column>
  );
});
