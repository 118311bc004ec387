import { memo, type ReactElement } from 'react';

import type { MoveDirection } from '../../services/alignment';
import { alignmentText } from '../../services/i18n/alignment';
import { correctText } from '../../services/i18n/correct';
import { MOVE_ICONS } from '../results/FootMoves';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Text } from '../ui/Text';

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
        {isOptional && direction !== 'none' ? correctText.closeEnough : alignmentText.moveAction[direction]}
      </Text>
      <Row gap="none">
        <Icon glyph={MOVE_ICONS[isOptional ? 'none' : direction]} color={actionColor} size={36} />
        <Text testID={`${testID}-amount`} variant="live" color={color}>
          {amount}
        </Text>
      </Row>
      <Text variant="caption" color="textMuted">
        {note}
      </Text>
    </Column>
  );
});
