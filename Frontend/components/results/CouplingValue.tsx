import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLengthUnit } from '../../hooks/useSettings';
import { getToleranceLimit } from '../../services/alignment';
import type { AlignmentResult, CouplingKey, Tolerance } from '../../services/domain';
import { alignmentText, describeGap, describeSign, getCouplingQuantity } from '../../services/i18n/alignment';
import { resultsText } from '../../services/i18n/results';
import { formatLimit, formatNumber, formatUncertainty, getUnitLabel } from '../../services/units';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { STATUS_ICONS } from '../ui/StatusBadge';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';
import { TargetComparison } from './TargetComparison';

interface CouplingValueProps {
  valueKey: CouplingKey;
  result: AlignmentResult;
  tolerance: Tolerance;
  /** Adds the measured gap at this diameter to an angularity. */
  couplingDiameterMm?: number | null;
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm },
  compactRow: { rowGap: 0 },
  description: { maxWidth: '100%' },
  figures: { flexGrow: 1, maxWidth: '100%' },
});

/** One graded deviation at the coupling, with its direction in words, its ± and its limit. */
export function CouplingValue({ valueKey, result, tolerance, couplingDiameterMm }: CouplingValueProps): ReactElement {
  const unit = useLengthUnit();
  const quantity = getCouplingQuantity(valueKey);
  const deviation = result.deviation[valueKey];
  const limit = getToleranceLimit(tolerance, valueKey);
  const { status, straddlesLimit } = result.grades[valueKey];
  const notes = [
    result.uncertainty && formatUncertainty(result.uncertainty[valueKey], quantity, unit),
    resultsText.formatLimit(formatLimit(limit, quantity, unit)),
  ];
  const statusTone = straddlesLimit ? 'inconclusive' : status;
  return (
    <Column accessible testID={`result-${valueKey}`} gap="xs" style={styles.container}>
      <Row isWrapping justify="space-between" style={styles.compactRow}>
        <Column gap="none" style={styles.description}>
          <Text variant="caption" color="textMuted">
            {alignmentText.couplingValue[valueKey]}
          </Text>
          <Text variant="strong">{describeSign(valueKey, deviation, unit)}</Text>
          <Row gap="xs">
            <Icon glyph={STATUS_ICONS[statusTone]} color={statusTone} size={16} />
            <Text variant="label" color={statusTone}>
              {straddlesLimit ? alignmentText.tooCloseToCall : alignmentText.status[status]}
            </Text>
          </Row>
        </Column>
        <Column gap="none" align="flex-end" style={styles.figures}>
          <Row isWrapping gap="xs" align="baseline" justify="flex-end" style={styles.compactRow}>
            <Text testID={`result-${valueKey}-value`} variant="value" color={status}>
              {formatNumber(Math.abs(deviation), quantity, unit, { limit })}
            </Text>
            <Text variant="caption" color="textMuted">
              {getUnitLabel(quantity, unit)}
            </Text>
          </Row>
          <Text variant="caption" color="textMuted">
            {notes.filter(Boolean).join(' · ')}
          </Text>
        </Column>
      </Row>
      {result.target && <TargetComparison valueKey={valueKey} measured={result.measured} target={result.target} />}
      {(valueKey === 'vAngle' || valueKey === 'hAngle') && couplingDiameterMm ? (
        <Text variant="caption">{describeGap(valueKey, result.measured[valueKey], couplingDiameterMm, unit)}</Text>
      ) : null}
    </Column>
  );
}
