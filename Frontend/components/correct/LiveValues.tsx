import Clock3 from 'lucide-react-native/icons/clock-3';
import Clock6 from 'lucide-react-native/icons/clock-6';
import Clock9 from 'lucide-react-native/icons/clock-9';
import Clock12 from 'lucide-react-native/icons/clock-12';
import Info from 'lucide-react-native/icons/info';
import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useLengthUnit } from '../../hooks/useSettings';
import { isStationarySupport, mapPair } from '../../services/alignment';
import type { LiveCorrection } from '../../services/corrections/liveCorrection';
import { FOOT_PAIRS, PLANE_KEYS, type Tolerance } from '../../services/domain';
import { alignmentText, getSupportLabel } from '../../services/i18n/alignment';
import { correctText, describeGuidance } from '../../services/i18n/correct';
import { resultsText } from '../../services/i18n/results';
import { formatNumber, formatUncertainty, getUnitLabel } from '../../services/units';
import { PlaneValues } from '../results/PlaneValues';
import { Verdict } from '../results/Verdict';
import { Column, Row } from '../ui/Flex';
import { Grid } from '../ui/Grid';
import type { IconGlyph } from '../ui/Icon';
import { Badge } from '../ui/StatusBadge';
import { Text } from '../ui/Text';
import { LiveMove } from './LiveMove';

interface LiveProps {
  store: LiveCorrection['view'];
}

const MemoizedVerdict = memo(Verdict);

const CLOCK_ICONS: Record<number, IconGlyph> = { 0: Clock12, 90: Clock3, 180: Clock6, 270: Clock9 };

export function LiveGuidance({ store, isReferenceLost }: LiveProps & { isReferenceLost: boolean }): ReactElement {
  const view = useStore(store);
  const { positionDeg, ...texts } = describeGuidance(view, isReferenceLost);
  if (view.mode === 'live') return <MemoizedVerdict status={view.status} {...texts} />;
  return (
    <MemoizedVerdict
      status="inconclusive"
      icon={positionDeg === undefined ? Info : CLOCK_ICONS[positionDeg]}
      {...texts}
    />
  );
}

export function LiveMoves({ store }: LiveProps): ReactElement {
  const unit = useLengthUnit();
  const { plane, mode, moves, status, result, isWithinTolerance } = useStore(store);
  const supports = moves.map(({ support }) => support);
  // The measurement's ± at the feet applies only when the motor's own feet move.
  const uncertainty = supports.some(isStationarySupport) ? null : result.uncertainty;
  const pendingColor = mode === 'held' ? 'textMuted' : 'text';
  return (
    <Column gap="xs">
      <Row isWrapping justify="space-between">
        <Text variant="strong" headingLevel={2}>
          {alignmentText.plane[plane]}
        </Text>
        <Row testID="live-mode">
          <Badge label={correctText.mode[mode]} tone={mode === 'live' ? 'accent' : 'inconclusive'} />
        </Row>
      </Row>
      <Grid>
        {mapPair(moves, ({ support, move }, index) => {
          const halfWidth = uncertainty?.[PLANE_KEYS[plane][FOOT_PAIRS[index]]];
          const notes = [
            getUnitLabel('length', unit),
            isWithinTolerance && alignmentText.optionalMove[move.direction],
            halfWidth !== undefined && formatUncertainty(halfWidth, 'length', unit),
          ];
          return (
            <LiveMove
              key={support}
              testID={`live-move-${support}`}
              label={getSupportLabel(support, supports)}
              direction={move.direction}
              amount={formatNumber(move.amountMm, 'length', unit)}
              isOptional={isWithinTolerance}
              note={notes.filter(Boolean).join(' ')}
              color={status === 'ok' ? 'ok' : pendingColor}
            />
          );
        })}
      </Grid>
    </Column>
  );
}

export function LiveCoupling({ store, tolerance }: LiveProps & { tolerance: Tolerance }): ReactElement {
  const { plane, mode, result } = useStore(store);
  return (
    <>
      {result.target && <Text variant="label">{resultsText.deviationTitle}</Text>}
      <PlaneValues
        isLive
        plane={plane}
        result={result}
        tolerance={tolerance}
        inconclusiveLabel={mode === 'live' ? undefined : correctText.withinLimit}
      />
    </>
  );
}
