import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';

import { useLengthUnit } from '../../hooks/useSettings';
import type { MoveDirection, SupportMove } from '../../services/alignment';
import type { Plane } from '../../services/domain';
import { alignmentText, describeMoveAction, getSupportLabel } from '../../services/i18n/alignment';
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

export function FootMoves({ plane, moves, isOptional = false }: FootMovesProps): ReactElement {
  const unit = useLengthUnit();
  const color = isOptional ? 'ok' : 'accent';
  const supports = moves.map(({ support }) => support);
  return (
    <Grid>
      {moves.map(({ support, move }) => (
        <Column key={support} accessible testID={`move-${plane}-${support}`} gap="none">
          <Text variant="label" color="textMuted">
            {getSupportLabel(support, supports)}
          </Text>
          <Row gap="xs">
            <Icon glyph={MOVE_ICONS[isOptional ? 'none' : move.direction]} color={color} size={18} />
            <Text variant="strong" color={color}>
              {describeMoveAction(move.direction, isOptional)}
            </Text>
          </Row>
          {move.direction !== 'none' &&
            (isOptional ? (
              <Text
                variant="caption"
                color="textMuted"
              >{`${formatLength(move.amountMm, unit)} ${alignmentText.optionalMove[move.direction]}`}</Text>
            ) : (
              <Text variant="valueSmall">{formatLength(move.amountMm, unit)}</Text>
            ))}
        </Column>
      ))}
    </Grid>
  );
}
