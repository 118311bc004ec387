import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { COUPLING_KEYS, type CouplingKey, type ReportSnapshot } from '../../services/domain';
import { alignmentText } from '../../services/i18n/alignment';
import { outcomeText } from '../../services/i18n/report';
import { resultsText } from '../../services/i18n/results';
import { createStageDiagrams } from '../../services/report/stageDiagrams';
import {
  describeStageValue,
  describeToleranceLimit,
  describeVerdict,
  getStageTone,
  listStages,
  type ReportStage,
} from '../../services/report/verdict';
import { Drawing } from '../diagram/Drawing';
import { Verdict } from '../results/Verdict';
import { Column, Row } from '../ui/Flex';
import { Icon } from '../ui/Icon';
import { Panel, PanelList } from '../ui/Panel';
import { STATUS_ICONS } from '../ui/StatusBadge';
import { Text } from '../ui/Text';
import { spacing } from '../ui/tokens';
import { useLayout } from '../ui/useLayout';

interface ComparisonProps {
  stages: readonly ReportStage[];
  snapshot: ReportSnapshot;
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: spacing.md, paddingVertical: spacing.sm - 2 },
  line: { rowGap: 0 },
});

function ComparisonRow({ valueKey, stages, snapshot }: ComparisonProps & { valueKey: CouplingKey }): ReactElement {
  const { session, lengthUnit } = snapshot;
  return (
    <Column testID={`report-${valueKey}`} gap="none" style={styles.row}>
      <Row isWrapping justify="space-between" style={styles.line}>
        <Text variant="caption" color="textMuted">
          {alignmentText.couplingValue[valueKey]}
        </Text>
        <Text variant="caption" color="textMuted">
          {resultsText.formatLimit(describeToleranceLimit(valueKey, session.tolerance, lengthUnit))}
        </Text>
      </Row>
      <Row align="flex-start">
        {stages.map((stage) => {
          const { magnitude, direction, tone, label } = describeStageValue(
            stage,
            valueKey,
            session.tolerance,
            lengthUnit,
          );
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

function Comparison({ stages, snapshot }: ComparisonProps): ReactElement {
  return (
    <PanelList>
      {stages.some(({ result }) => result.target) && (
        <Text variant="label" style={styles.row}>
          {outcomeText.deviationTitle}
        </Text>
      )}
      <Row align="flex-start" style={styles.row}>
        {stages.map((stage) => (
          <Column key={stage.title} isFlexible gap="none">
            <Text variant="strong">{stage.title}</Text>
            <Text variant="label" color={getStageTone(stage.result.status, stage)}>
              {alignmentText.status[stage.result.status]}
            </Text>
          </Column>
        ))}
      </Row>
      {COUPLING_KEYS.map((key) => (
        <ComparisonRow key={key} valueKey={key} stages={stages} snapshot={snapshot} />
      ))}
    </PanelList>
  );
}

function StageDrawings({ snapshot }: { snapshot: ReportSnapshot }): ReactElement {
  return (
    <Panel>
      <Row gap="lg" align="flex-end">
        {createStageDiagrams(snapshot).map(({ title, diagrams }) => (
          <Column key={title} isFlexible>
            <Text variant="strong">{title}</Text>
            {diagrams.map((diagram) => (
              <Drawing key={diagram.label} diagram={diagram} />
            ))}
          </Column>
        ))}
      </Row>
      <Text variant="caption" color="textMuted">
        {outcomeText.diagramNote}
      </Text>
    </Panel>
  );
}

/** The verdict and the values as found and as left, in the unit that the report was made in. */
export const ReportSummary = memo(function ReportSummary({ snapshot }: { snapshot: ReportSnapshot }): ReactElement {
  const { isTwoPane } = useLayout();
  const { outcome } = snapshot;
  const { tone, label, basis } = describeVerdict(outcome);
  return (
    <Column>
      <Verdict status={tone} title={label} message={basis} />
      {outcome && <Comparison stages={listStages(outcome)} snapshot={snapshot} />}
      {outcome && isTwoPane && <StageDrawings snapshot={snapshot} />}
    </Column>
  );
});
