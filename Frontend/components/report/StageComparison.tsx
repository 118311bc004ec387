import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import {
  COUPLING_KEYS,
  type CouplingKey,
  type LengthUnit,
  type SessionOutcome,
  type Tolerance,
} from '../../services/domain';
import { alignmentText } from '../../services/i18n/alignment';
import { formatTwoLineTitle, outcomeText } from '../../services/i18n/report';
import { resultsText } from '../../services/i18n/results';
import { describeStageValue, describeToleranceLimit, getStageTone, listStages } from '../../services/report/verdict';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { PanelList } from '../ui/Panel';
import { STATUS_ICONS } from '../ui/StatusBadge';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';

interface ComparisonProps {
  outcome: SessionOutcome;
  tolerance: Tolerance;
  unit: LengthUnit;
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm - 2 },
  line: { rowGap: 0 },
});

function ComparisonRow({
  valueKey,
  outcome,
  tolerance,
  unit,
}: ComparisonProps & { valueKey: CouplingKey }): ReactElement {
  return (
    <Column testID={`report-${valueKey}`} gap="none" style={styles.row}>
      <Row isWrapping justify="space-between" style={styles.line}>
        <Text variant="caption" color="textMuted">
          {alignmentText.couplingValue[valueKey]}
        </Text>
        <Text variant="caption" color="textMuted">
          {resultsText.formatLimit(describeToleranceLimit(valueKey, tolerance, unit))}
        </Text>
      </Row>
      <Row align="flex-start">
        {listStages(outcome).map((stage) => {
          const { magnitude, direction, tone, label } = describeStageValue(stage, valueKey, tolerance, unit);
          const description = [stage.title, magnitude, direction, label].join(', ');
          return (
            <Row
              key={stage.title}
              accessible
              role="group"
              aria-label={description}
              isFlexible
              isWrapping
              gap="xs"
              style={styles.line}
            >
              <Icon glyph={STATUS_ICONS[tone]} color={tone} size={16} />
              <Text variant="strong" color={tone}>
                {magnitude}
              </Text>
              <Text variant="caption">{direction}</Text>
            </Row>
          );
        })}
      </Row>
    </Column>
  );
}

/** The four coupling values as found and as left. `header` is the first row of the panel. */
export function StageComparison({ header, ...props }: ComparisonProps & { header?: ReactNode }): ReactElement {
  const stages = listStages(props.outcome);
  return (
    <PanelList>
      {header}
      {stages.some(({ result }) => result.target) && (
        <Text variant="label" style={styles.row}>
          {outcomeText.deviationTitle}
        </Text>
      )}
      <Row align="stretch" style={styles.row}>
        {stages.map((stage) => (
          <Column key={stage.title} isFlexible gap="none" justify="space-between">
            <Text variant="label">{formatTwoLineTitle(stage.title)}</Text>
            <Text variant="label" color={getStageTone(stage.result.status, stage)}>
              {alignmentText.status[stage.result.status]}
            </Text>
          </Column>
        ))}
      </Row>
      {COUPLING_KEYS.map((key) => (
        <ComparisonRow key={key} valueKey={key} {...props} />
      ))}
    </PanelList>
  );
}
