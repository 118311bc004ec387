import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { useLengthUnit } from '../../hooks/useSettings';
import type { MoveDirection, SupportMove } from '../../services/alignment';
import type { Plane } from '../../services/domain';
import { alignmentText, getSupportLabel } from '../../services/i18n/alignment';
import { formatLength } from '../../services/units';
import { Column, Row } from '../ui/Flex';
import { Grid } from '../ui/Grid';
import { Icon, type IconGlyph } from '../ui/Icon';
import { Text } from '../ui/Text';

export const MOVE_ICONS: Record<MoveDirection, IconGlyph> = {
  up: ArrowUp,
  down: ArrowDown,
  left: ArrowLeft,
  right: ArrowRight,
  none: Check,
};

interface FootMovesProps {
  plane: Plane;
  moves: readonly SupportMove[];
  /** The plane is in tolerance, so the moves are shown for information only. */
  isOptional?: boolean;
}

export function FootMoves({ plane, moves, isOptional }: FootMovesProps): ReactElement {
  const unit = useLengthUnit();
  const color = isOptional ? 'textMuted' : 'text';
  const supports = moves.map(({ support }) => support);
  return (
    <Grid>
      {moves.map(({ support, move }) => (
        <Column key={support} accessible testID={`move-${plane}-${support}`} gap="none">
          <Text variant="label" color="textMuted">
            {getSupportLabel(support, supports)}
          </Text>
          <Row gap="xs">
            <Icon glyph={MOVE_ICONS[move.direction]} color={isOptional ? color : 'accent'} size={18} />
            <Text variant={isOptional ? 'body' : 'strong'} color={color}>
              {alignmentText.moveAction[move.direction]}
            </Text>
          </Row>
          {move.direction !== 'none' && (
            <Text variant={isOptional ? 'body' : 'title'} color={color}>
              {formatLength(move.amountMm, unit)}
            </Text>
          )}
        </Column>
      ))}
    </Grid>
  );
}
