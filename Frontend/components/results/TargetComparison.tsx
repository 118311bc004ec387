import type { ReactElement } from 'react';

import { useLengthUnit } from '../../hooks/useSettings';
import { type AlignmentValues, type Plane, PLANE_KEYS } from '../../services/domain';
import { alignmentText, describeSign, getCouplingQuantity } from '../../services/i18n/alignment';
import { resultsText } from '../../services/i18n/results';
import { formatNumber } from '../../services/units';
import { Column } from '../ui/Flex';
import { Grid } from '../ui/Grid';
import { Text } from '../ui/Text';

interface TargetComparisonProps {
  plane: Plane;
  measured: AlignmentValues;
  target: AlignmentValues;
}

/** The measured values and cold targets whose difference is graded above them. */
export function TargetComparison({ plane, ...values }: TargetComparisonProps): ReactElement {
  const unit = useLengthUnit();
  const keys = [PLANE_KEYS[plane].offset, PLANE_KEYS[plane].angle];
  return (
    <Grid>
      {(['measured', 'target'] as const).flatMap((kind) =>
        keys.map((key) => {
          const quantity = getCouplingQuantity(key);
          const value = values[kind][key];
          return (
            <Column key={`${kind}-${key}`} accessible testID={`${kind}-${key}`} gap="none">
              <Text variant="caption" color="textMuted">
                {resultsText.formatValueLabel(
                  alignmentText[kind],
                  quantity === 'length' ? alignmentText.offset : alignmentText.angularity,
                )}
              </Text>
              <Text>{`${formatNumber(Math.abs(value), quantity, unit)} ${describeSign(key, value, unit).toLowerCase()}`}</Text>
            </Column>
          );
        }),
      )}
    </Grid>
  );
}
