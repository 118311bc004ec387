import Ruler from 'lucide-react-native/icons/ruler';
import type { ReactElement } from 'react';

import { useSession } from '../../hooks/useSession';
import { useLengthUnit } from '../../hooks/useSettings';
import { type AlignmentStatus, listDistances, type Measurement, PLANES } from '../../services/domain';
import { alignmentText, describeToleranceSource } from '../../services/i18n/alignment';
import { flowText } from '../../services/i18n/flow';
import { resultsText } from '../../services/i18n/results';
import { gradeMeasurement, hasUnmeasuredCorrection } from '../../services/session/sessionResults';
import { formatNumber, getUnitLabel } from '../../services/units';
import { CorrectionTools } from '../corrections/CorrectionTools';
import { MoveCheck } from '../corrections/MoveCheck';
import { FlowScreen } from '../flow/FlowScreen';
import { useSessionExit } from '../flow/useSessionExit';
import { MeasurementQuality } from '../measure/MeasurementQuality';
import { Banner } from '../ui/Banner';
import { Button } from '../ui/Button';
import { Row } from '../ui/Flex';
import { ListRow } from '../ui/ListRow';
import { PanelList } from '../ui/Panel';
import { Text } from '../ui/Text';
import { CouplingSummary } from './CouplingSummary';
import { PlaneMoves } from './PlaneMoves';
import { Verdict } from './Verdict';

const ACTION_NAMES = ['measure', 'correct', 'finish'] as const;

const PRIMARY_ACTIONS: Record<AlignmentStatus, (typeof ACTION_NAMES)[number]> = {
  ok: 'finish',
  warn: 'correct',
  fail: 'correct',
  inconclusive: 'measure',
};

export function ResultsScreen({ measurement }: { measurement: Measurement }): ReactElement {
  const { session, dispatchEvent } = useSession();
  const { finishSession } = useSessionExit();
  const unit = useLengthUnit();
  const result = gradeMeasurement(session, measurement);
  const isOutdated = hasUnmeasuredCorrection(session);
  const distanceTexts = listDistances(measurement.distances).map(({ valueMm }) =>
    formatNumber(valueMm, 'distance', unit),
  );

  const primaryName = PRIMARY_ACTIONS[result.status];
  const actions = {
    measure: {
      label: isOutdated ? resultsText.remeasure : resultsText.repeat,
      onPress: () => dispatchEvent({ type: 'measurementRequested' }),
    },
    correct: { label: resultsText.correct, onPress: () => dispatchEvent({ type: 'correctionStarted' }) },
    finish: { label: flowText.finish, onPress: finishSession },
  };

  return (
    <FlowScreen
      step="results"
      aside={
        <>
          {isOutdated && <Banner title={resultsText.outdatedTitle} message={resultsText.outdatedMessage} />}
          <Verdict status={result.status} message={resultsText.advice[result.status]} />
          <MoveCheck measurement={measurement} result={result} />
          <CouplingSummary result={result} />
          <MeasurementQuality measurement={measurement} result={result} />
        </>
      }
      footer={
        <>
          <Row isWrapping>
            {ACTION_NAMES.filter((name) => name !== primaryName).map((name) => (
              <Button key={name} isFlexible {...actions[name]} />
            ))}
          </Row>
          <Button variant="primary" {...actions[primaryName]} />
        </>
      }
    >
      {PLANES.map((plane) => (
        <PlaneMoves key={plane} plane={plane} measurement={measurement} result={result} />
      ))}
      <CorrectionTools measurement={measurement} result={result} />
      <PanelList>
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
    </FlowScreen>
  );
}
