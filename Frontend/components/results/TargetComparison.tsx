import type { ReactElement } from 'react';

import { useLengthUnit } from '../../hooks/useSettings';
import type { AlignmentValues, CouplingKey } from '../../services/domain';
import { alignmentText, describeCouplingValue, getCouplingQuantity } from '../../services/i18n/alignment';
import { Column, Row } from '../ui/Flex';
import { Text } from '../ui/Text';
import { createStyles } from '../ui/theme';
import { radii, spacing } from '../ui/tokens';

interface TargetComparisonProps {
  valueKey: CouplingKey;
  measured: AlignmentValues;
  target: AlignmentValues;
}

const useStyles = createStyles(({ colors }) => ({
  box: {
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.control,
    backgroundColor: colors.background,
  },
  row: { rowGap: 0, columnGap: spacing.xs },
  value: { flexGrow: 1 },
}));

/** The measured value and the cold target, whose difference is the graded deviation. */
export function TargetComparison({ valueKey, ...values }: TargetComparisonProps): ReactElement {
  const styles = useStyles();
  const unit = useLengthUnit();
  const name = getCouplingQuantity(valueKey) === 'length' ? alignmentText.offset : alignmentText.angularity;
  return (
    <Column gap="none" style={styles.box}>
      {(['measured', 'target'] as const).map((kind) => (
        <Row key={kind} testID={`${kind}-${valueKey}`} isWrapping justify="space-between" style={styles.row}>
          <Text variant="caption" color="textMuted">
            {`${alignmentText[kind]} ${name.toLowerCase()}`}
          </Text>
          <Text variant="caption" align="right" style={styles.value}>
            {describeCouplingValue(valueKey, values[kind][valueKey], unit)}
          </Text>
        </Row>
      ))}
    </Column>
  );
}
