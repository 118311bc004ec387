import { memo, type ReactElement } from 'react';
import { useStore } from 'zustand';

import { useLengthUnit } from '../../hooks/useSettings';
import { getToleranceLimit, isStationarySupport, mapPair, type PlanRequest } from '../../services/alignment';
import type { LiveCorrection } from '../../services/corrections/liveCorrection';
import { FOOT_PAIRS, PLANE_KEYS, type Tolerance } from '../../services/domain';
import { alignmentText, describeSign, getCouplingQuantity, getSupportLabel } from '../../services/i18n/alignment';
import { correctText, describeGuidance } from '../../services/i18n/correct';
import { resultsText } from '../../services/i18n/results';
import { formatLimit, formatNumber, formatQuantity, formatUncertainty, getUnitLabel } from '../../services/units';
import { PlaneDiagram } from '../diagram/PlaneDiagram';
import { TargetComparison } from '../results/TargetComparison';
import { Verdict } from '../results/Verdict';
import { Column, Row } from '../ui/Flex';
import { Grid } from '../ui/Grid';
import { Badge } from '../ui/StatusBadge';
import { Text } from '../ui/Text';
import { LiveCouplingValue } from './LiveCouplingValue';
import { LiveMove } from './LiveMove';

interface LiveProps {
  store: LiveCorrection['view'];
}

const MemoizedVerdict = memo(Verdict);

export function LiveGuidance({ store, isReferenceLost }: LiveProps & { isReferenceLost: boolean }): ReactElement {
  const view = useStore(store);
  return (
    <MemoizedVerdict
      status={view.mode === 'live' ? view.status : 'inconclusive'}
      {...describeGuidance(view, isReferenceLost)}
    />
  );
}

export function LiveMoves({ store }: LiveProps): ReactElement {
  const unit = useLengthUnit();
  const { plane, mode, moves, status, result } = useStore(store);
  const supports = moves.map(({ support }) => support);
  // The measurement's ± at the feet applies only when the motor's own feet move.
  const uncertainty = supports.some(isStationarySupport) ? null : result.uncertainty;
  const pendingColor = mode === 'held' ? 'textMuted' : 'text';
  return (
    <Column gap="xs">
      <Row isWrapping justify="space-between">
        <Text variant="strong" headingLevel={2}>
          {correctText.planeTitle[plane]}
        </Text>
        <Row testID="live-mode">
          <Badge label={correctText.mode[mode]} tone={mode === 'live' ? 'accent' : 'inconclusive'} />
        </Row>
      </Row>
      <Grid>
        {mapPair(moves, ({ support, move }, index) => {
          const halfWidth = uncertainty?.[PLANE_KEYS[plane][FOOT_PAIRS[index]]];
          const unitLabel = getUnitLabel('length', unit);
          return (
            <LiveMove
              key={support}
              testID={`live-move-${support}`}
              label={getSupportLabel(support, supports)}
              direction={move.direction}
              amount={formatNumber(move.amountMm, 'length', unit)}
              note={
                halfWidth === undefined ? unitLabel : `${unitLabel} ${formatUncertainty(halfWidth, 'length', unit)}`
              }
              color={status === 'ok' ? 'ok' : pendingColor}
            />
          );
        })}
      </Grid>
    </Column>
  );
}

interface LiveDiagramProps extends LiveProps {
  request: PlanRequest;
  fullScaleMm: number;
  maxHeight?: number;
}

export function LiveDiagram({ store, request, fullScaleMm, maxHeight }: LiveDiagramProps): ReactElement {
  const { plane, mode, result, moves, isWithinTolerance } = useStore(store);
  return (
    <PlaneDiagram
      plane={plane}
      result={result}
      tolerance={request.tolerance}
      feet={request.feet}
      // Moves without a direction draw no arrow, and keep the diagram's height.
      moves={
        isWithinTolerance ? moves.map(({ support }) => ({ support, move: { direction: 'none', amountMm: 0 } })) : moves
      }
      fullScaleMm={fullScaleMm}
      isNeutral={mode !== 'live'}
      isCompact
      maxHeight={maxHeight}
    />
  );
}

export function LiveCoupling({ store, tolerance }: LiveProps & { tolerance: Tolerance }): ReactElement {
  const unit = useLengthUnit();
  const { plane, result } = useStore(store);
  const { deviation, uncertainty, grades, measured, target } = result;
  const keys = [PLANE_KEYS[plane].offset, PLANE_KEYS[plane].angle];
  return (
    <Grid>
      {keys.map((key) => {
        const quantity = getCouplingQuantity(key);
        const limit = getToleranceLimit(tolerance, key);
        const name = quantity === 'length' ? alignmentText.offset : alignmentText.angularity;
        const notes = [
          uncertainty && formatUncertainty(uncertainty[key], quantity, unit),
          resultsText.formatLimit(formatLimit(limit, quantity, unit)),
        ];
        return (
          <Column key={key} gap="xs">
            <LiveCouplingValue
              testID={`live-${key}`}
              label={target ? correctText.formatDeviation(name) : name}
              value={formatQuantity(Math.abs(deviation[key]), quantity, unit, { limit })}
              signWords={describeSign(key, deviation[key], unit)}
              status={grades[key].status}
              note={notes.filter(Boolean).join(' · ')}
            />
            {target && <TargetComparison valueKey={key} measured={measured} target={target} />}
          </Column>
        );
      })}
    </Grid>
  );
}
