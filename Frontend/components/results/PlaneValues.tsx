import type { ReactElement } from 'react';

import { useLengthUnit } from '../../hooks/useSettings';
import { getToleranceLimit } from '../../services/alignment';
import { type AlignmentResult, type Plane, PLANE_KEYS, type Tolerance } from '../../services/domain';
import { alignmentText, describeGap, describeSign, getCouplingQuantity } from '../../services/i18n/alignment';
import { resultsText } from '../../services/i18n/results';
import { formatLimit, formatNumber, formatUncertainty, getUnitLabel } from '../../services/units';
import { Column } from '../ui/Flex';
import { Grid } from '../ui/Grid';
import { Text } from '../ui/Text';
import { CouplingValue } from './CouplingValue';
import { TargetComparison } from './TargetComparison';

interface PlaneValuesProps {
  plane: Plane;
  result: AlignmentResult;
  tolerance: Tolerance;
  /** Adds the measured angularity as a gap at this diameter. */
  couplingDiameterMm?: number | null;
  /** Live values pass their limit during a move, so they are never labelled as too close to call. */
  isLive?: boolean;
  /** Replaces the word for the `inconclusive` status. */
  inconclusiveLabel?: string;
}

/** The offset and angularity of one plane, each with its direction in words, its status, its ± and its limit. */
export function PlaneValues({
  plane,
  result,
  tolerance,
  couplingDiameterMm,
  isLive,
  inconclusiveLabel = alignmentText.status.inconclusive,
}: PlaneValuesProps): ReactElement {
  const unit = useLengthUnit();
  const { deviation, uncertainty, grades, measured, target } = result;
  const { offset, angle } = PLANE_KEYS[plane];
  return (
    <Column gap="sm">
      <Grid>
        {[offset, angle].map((key) => {
          const quantity = getCouplingQuantity(key);
          const limit = getToleranceLimit(tolerance, key);
          const { status, straddlesLimit } = grades[key];
          const isUndecided = straddlesLimit && !isLive;
          const statusLabel = status === 'inconclusive' ? inconclusiveLabel : alignmentText.status[status];
          const notes = [
            uncertainty && formatUncertainty(uncertainty[key], quantity, unit),
            resultsText.formatLimit(formatLimit(limit, quantity, unit)),
          ];
          return (
            <CouplingValue
              key={key}
              testID={`${isLive ? 'live' : 'result'}-${key}`}
              label={alignmentText.couplingValue[key]}
              value={formatNumber(Math.abs(deviation[key]), quantity, unit, { limit })}
              unitLabel={getUnitLabel(quantity, unit)}
              signWords={describeSign(key, deviation[key], unit)}
              status={status}
              statusLabel={isUndecided ? alignmentText.tooCloseToCall : statusLabel}
              statusTone={isUndecided ? 'inconclusive' : status}
              note={notes.filter(Boolean).join(' · ')}
            />
          );
        })}
      </Grid>
      {target &&
        [offset, angle].map((key) => <TargetComparison key={key} valueKey={key} measured={measured} target={target} />)}
      {couplingDiameterMm ? (
        <Text variant="caption">{describeGap(angle, measured[angle], couplingDiameterMm, unit)}</Text>
      ) : null}
    </Column>
  );
}
