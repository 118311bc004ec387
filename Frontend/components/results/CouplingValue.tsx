import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useLengthUnit } from '../../hooks/useSettings';
import { getToleranceLimit } from '../../services/alignment';
import type { AlignmentResult, CouplingKey, Tolerance } from '../../services/domain';
import { alignmentText, describeSign, getCouplingQuantity } from '../../services/i18n/alignment';
import { resultsText } from '../../services/i18n/results';
import { formatLimit, formatNumber, formatUncertainty, getUnitLabel } from '../../services/units';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { STATUS_ICONS } from '../ui/StatusBadge';
import { Text } from '../ui/Text';

interface CouplingValueProps {
  valueKey: CouplingKey;
  result: AlignmentResult;
  tolerance: Tolerance;
}

const styles = StyleSheet.create({ compactRow: { rowGap: 0 } });

/** One graded deviation at the coupling, with its direction in words, its ± and its limit. */
export function CouplingValue({ valueKey, result, tolerance }: CouplingValueProps): ReactElement {
  const unit = useLengthUnit();
  const quantity = getCouplingQuantity(valueKey);
  const deviation = result.deviation[valueKey];
  const limit = getToleranceLimit(tolerance, valueKey);
  const { status, straddlesLimit } = result.grades[valueKey];
  const name = quantity === 'length' ? alignmentText.offset : alignmentText.angularity;
  const notes = [
    result.uncertainty && formatUncertainty(result.uncertainty[valueKey], quantity, unit),
    resultsText.formatLimit(formatLimit(limit, quantity, unit)),
  ];
  return (
    <Column accessible testID={`result-${valueKey}`} gap="none">
      <Text variant="label" color="textMuted">
        {result.target ? resultsText.formatDeviationLabel(name) : name}
      </Text>
      <Row isWrapping gap="xs" align="baseline" style={styles.compactRow}>
        <Text testID={`result-${valueKey}-value`} variant="value" color={status}>
          {formatNumber(Math.abs(deviation), quantity, unit, { limit })}
        </Text>
        <Text variant="caption" color="textMuted">
          {getUnitLabel(quantity, unit)}
        </Text>
      </Row>
      <Text variant="strong">{describeSign(valueKey, deviation, unit)}</Text>
      <Text variant="caption" color="textMuted">
        {notes.filter(Boolean).join(' · ')}
      </Text>
      <Row gap="xs">
        <Icon
          glyph={STATUS_ICONS[straddlesLimit ? 'inconclusive' : status]}
          color={straddlesLimit ? 'inconclusive' : status}
          size={16}
        />
        <Text variant="label" color={straddlesLimit ? 'inconclusive' : status}>
          {straddlesLimit ? alignmentText.tooCloseToCall : alignmentText.status[status]}
        </Text>
      </Row>
    </Column>
  );
}
