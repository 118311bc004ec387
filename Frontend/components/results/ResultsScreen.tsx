import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';

import { useCorrectionPlan } from '../../hooks/useCorrectionPlan';
import { useSession } from '../../hooks/useSession';
import { useLengthUnit } from '../../hooks/useSettings';
import { assessMeasurement } from '../../services/capture/measurementAssessment';
import { reopenManualEntry } from '../../services/dials/reopenedEntry';
import { listDistances, type Measurement, PLANES } from '../../services/domain';
import { alignmentText, describeToleranceSource } from '../../services/i18n/alignment';
import { flowText } from '../../services/i18n/flow';
import { resultsText } from '../../services/i18n/results';
import { hasRecordedMove } from '../../services/session/correctionProgress';
import { describeResult } from '../../services/session/resultAdvice';
import { acceptsEvent } from '../../services/session/sessionReducer';
import { gradeMeasurement } from '../../services/session/sessionResults';
import { formatNumber, getUnitLabel } from '../../services/units';
import { CorrectionTools } from '../corrections/CorrectionTools';
import { MoveCheck } from '../corrections/MoveCheck';
import { PlanNotice } from '../corrections/PlanNotice';
import { ScenarioBriefing } from '../corrections/ScenarioBriefing';
import { EditEntryRow } from '../dials/EditEntryRow';
import { FlowScreen } from '../flow/FlowScreen';
import { useSessionExit } from '../flow/useSessionExit';
import { MeasurementQuality } from '../measure/MeasurementQuality';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { ListRow } from '../ui/ListRow';
import { PanelList } from '../ui/Panel';
import { Text } from '../ui/Text';
import { useLayout } from '../ui/useLayout';
import { CouplingSummary } from './CouplingSummary';
import { PlaneMoves } from './PlaneMoves';
import { Verdict } from './Verdict';

export function ResultsScreen({ measurement }: { measurement: Measurement }): ReactElement {
  const { session, dispatchEvent } = useSession();
  const { finishSession } = useSessionExit();
  const unit = useLengthUnit();
  const { isTwoPane } = useLayout();
  const result = gradeMeasurement(session, measurement);
  const plan = useCorrectionPlan(measurement);
  const { actionNames, statement, ...verdict } = describeResult(session, measurement, result);
  const assessment = assessMeasurement(session, measurement);
  const manualEntry = reopenManualEntry(measurement.source, unit);
  const distanceTexts = listDistances(measurement.distances).map(({ valueMm }) =>
    formatNumber(valueMm, 'distance', unit),
  );

  const [primaryName, secondaryName, tertiaryName] = actionNames;
  const actions = {
    measure: {
      label: resultsText.remeasure,
      onPress: () => dispatchEvent({ type: 'measurementRequested' }),
    },
    correct: { label: resultsText.correct, onPress: () => dispatchEvent({ type: 'correctionStarted' }) },
    finish: { label: flowText.finish, onPress: finishSession },
  };

  // A quality warning must be read before the moves.
  const hasQualityWarning = assessment.verdict !== 'good' || Boolean(assessment.runDifferences?.length);
  const quality = <MeasurementQuality measurement={measurement} />;
  const summary = (
    <>
      <Verdict {...verdict} />
      {statement && <Button label={statement.label} onPress={() => dispatchEvent(statement.event)} />}
      <ScenarioBriefing isReminder />
      <MoveCheck measurement={measurement} result={result} />
      <CouplingSummary result={result} />
      {hasQualityWarning && quality}
    </>
  );
  // Moves that were already made must not be offered a second time.
  const moves = !hasRecordedMove(session, measurement) && (
    <>
      <PlanNotice plan={plan} />
      {PLANES.map((plane) => (
        <PlaneMoves key={plane} plane={plane} moves={plan[plane].moves} measurement={measurement} result={result} />
      ))}
    </>
  );

  return (
    <FlowScreen
      step="results"
      aside={isTwoPane && moves}
      footer={
        <Row isWrapping>
          <Button isFlexible {...actions[secondaryName]} />
          <Button isFlexible variant="primary" {...actions[primaryName]} />
        </Row>
      }
    >
      <Column gap="sm">
        {summary}
        {!isTwoPane && moves}
      </Column>
      {!hasQualityWarning && quality}
      <CorrectionTools />
      <PanelList>
        {manualEntry && acceptsEvent(session, { type: 'manualEntryReopened', manualEntry }) && (
          <EditEntryRow manualEntry={manualEntry} />
        )}
        <ListRow
          icon={Ruler}
          title={resultsText.distances}
          subtitle={`${distanceTexts.join(' / ')} ${getUnitLabel('distance', unit)}`}
          onPress={() => dispatchEvent({ type: 'distancesReopened' })}
        />
      </PanelList>
      <Text variant="caption" color="textMuted">
        {`${describeToleranceSource(session.tolerance, session.rpm)} ${alignmentText.viewpoint}`}
      </Text>
      <Button {...actions[tertiaryName]} />
    </FlowScreen>
  );
}
