import { memo, type ReactElement } from 'react';

import type { MoveDirection } from '../../services/alignment';
import { describeMoveAction } from '../../services/i18n/alignment';
import { MOVE_ICONS } from '../results/FootMoves';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { LiveNumber, Text } from '../ui/Text';

interface LiveMoveProps {
  testID: string;
  label: string;
  direction: MoveDirection;
  amount: string;
  /** The coupling is within tolerance, so the amount must not read as an instruction. */
  isOptional: boolean;
  /** The unit and the ±. */
  note: string;
  /** `ok`: no further move is needed. `textMuted`: the value no longer follows the machine. */
  color: 'text' | 'textMuted' | 'ok';
}

/** The remaining move of one foot pair, legible from two metres. */
export const LiveMove = memo(function LiveMoveView({
  testID,
  label,
  direction,
  amount,
  isOptional,
  note,
  color,
}: LiveMoveProps): ReactElement {
  const actionColor = color === 'text' && !isOptional ? 'accent' : 'textMuted';
  return (
    <Column accessible testID={testID} gap="none">
      <Text variant="label">{label}</Text>
      <Text testID={`${testID}-action`} variant="title" color={actionColor}>
        {describeMoveAction(direction, isOptional)}
      </Text>
      <Row gap="none">
        <Icon glyph={MOVE_ICONS[isOptional ? 'none' : direction]} color={actionColor} size={36} />
        <LiveNumber testID={`${testID}-amount`} color={color}>
          {amount}
        </LiveNumber>
      </Row>
      <Text variant="caption" color="textMuted">
        {note}
      </Text>
    </Column>
  );
});
