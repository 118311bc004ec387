import { memo, type ReactElement } from 'react';

import type { ReportSnapshot } from '../../services/domain';
import { formatTwoLineTitle, outcomeText } from '../../services/i18n/report';
import { createStageDiagrams } from '../../services/report/stageDiagrams';
import { describeReportVerdict } from '../../services/report/verdict';
import { Drawing } from '../diagram/Drawing';
import { Verdict } from '../results/Verdict';
import { Column, Row } from '../ui/Flex';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import { useLayout } from '../ui/useLayout';
import { StageComparison } from './StageComparison';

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
  const { outcome, session, lengthUnit } = snapshot;
  const { tone, label, basis } = describeReportVerdict(snapshot);
  return (
    <Column>
      <Verdict status={tone} title={formatTwoLineTitle(label)} message={basis} />
      {outcome && <StageComparison outcome={outcome} tolerance={session.tolerance} unit={lengthUnit} />}
      {outcome && isTwoPane && <StageDrawings snapshot={snapshot} />}
    </Column>
  );
});
