import type { ReactElement } from 'react';
import { useStore } from 'zustand';

import { useCorrectionPlan } from '../../hooks/useCorrectionPlan';
import { useIndicatorLive } from '../../hooks/useIndicators';
import { useLaserLiveSource } from '../../hooks/useLaserLiveSource';
import { useLiveCorrection } from '../../hooks/useLiveCorrection';
import { useSession } from '../../hooks/useSession';
import { isPlanBound, movesStationaryMachine } from '../../services/alignment';
import { computeFullScale } from '../../services/diagram/planeDiagram';
import type { Measurement, Plane } from '../../services/domain';
import { alignmentText } from '../../services/i18n/alignment';
import { correctText } from '../../services/i18n/correct';
import { flowText } from '../../services/i18n/flow';
import { resultsText } from '../../services/i18n/results';
import { shimText } from '../../services/i18n/shims';
import { gradeMeasurement } from '../../services/session/sessionResults';
import { CorrectionTools } from '../corrections/CorrectionTools';
import { PlanNotice } from '../corrections/PlanNotice';
import { ShimAdvice } from '../corrections/ShimAdvice';
import { DemoTrainer } from '../demo/DemoTrainer';
import { DialCorrectionPanel } from '../dials/DialCorrectionPanel';
import { FlowScreen } from '../flow/FlowScreen';
import { useSessionExit } from '../flow/useSessionExit';
import { GuideButton } from '../guide/GuideButton';
import { IndicatorLiveControls } from '../indicators/IndicatorLiveControls';
import { KitAlerts } from '../kit/KitAlerts';
import { HandsFreeSwitch } from '../measure/HandsFreeSwitch';
import { MeasurementNote } from '../measure/MeasurementNote';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { CheckboxRow } from '../ui/ListRow';
import { Divider, Panel, PanelList } from '../ui/Panel';
import { Text } from '../ui/Text';
import { useDialog } from '../ui/useDialog';
import { useLayout } from '../ui/useLayout';
import { LiveDiagram } from './LiveDiagram';
import { LiveCoupling, LiveGuidance, LiveMoves } from './LiveValues';
import { useShimConfirmation } from './useShimConfirmation';

const SHORT_DIAGRAM_HEIGHT = 135;
const DIAGRAM_HEIGHT = 200;
const TABLET_DIAGRAM_HEIGHT = 380;

export function CorrectScreen({ measurement }: { measurement: Measurement }): ReactElement {
  const { session, dispatchEvent } = useSession();
  const { finishSession } = useSessionExit();
  const { showError } = useDialog();
  const { isTwoPane, isShort, isTablet } = useLayout();
  const plane = session.correctionPlane;
  const plan = useCorrectionPlan(measurement);
  const indicators = useIndicatorLive(measurement, plane);
  const source = useLaserLiveSource(measurement) ?? indicators.source;
  const { view, saveProgress } = useLiveCorrection({ measurement, plan, source, onSaveError: showError });
  const isWithinTolerance = useStore(view, (state) => state.isWithinTolerance);
  const shims = useShimConfirmation(plan);

  const { supports, moves, shimChanges } = plan[plane];
  const isLaser = measurement.distances.instrument === 'laser';
  const isVertical = plane === 'vertical';
  const fullScaleMm = computeFullScale([gradeMeasurement(session, measurement)], session.tolerance, plan.request.feet);

  async function exitPlane(proceed: () => Promise<void>): Promise<void> {
    if (isVertical && !(await shims.confirmShimsFitted())) return;
    await saveProgress();
    await proceed();
  }
  const selectPlane = (nextPlane: Plane): Promise<void> =>
    exitPlane(() => dispatchEvent({ type: 'correctionPlaneSelected', plane: nextPlane }));

  const finishAction = { label: flowText.finish, onPress: () => exitPlane(finishSession) };

  const shimAdvice = shimChanges && shims.hasChanges && (
    <ShimAdvice changes={shimChanges} isMuted={shims.isFitted || isWithinTolerance}>
      <CheckboxRow
        title={shimText.fitted}
        subtitle={shimText.fittedHint}
        isChecked={shims.isFitted}
        onChange={shims.setFitted}
      />
    </ShimAdvice>
  );
  const isBound = isPlanBound(plan[plane]);
  const notice = <PlanNotice plan={plan} planes={[plane]} />;
  const maxDiagramHeight = isShort ? SHORT_DIAGRAM_HEIGHT : DIAGRAM_HEIGHT;
  const machineView = (
    <>
      <LiveDiagram
        store={view}
        request={plan.request}
        fullScaleMm={fullScaleMm}
        isTall={isTablet}
        maxHeight={isTablet ? TABLET_DIAGRAM_HEIGHT : maxDiagramHeight}
      />
      <Divider />
      <LiveCoupling store={view} tolerance={session.tolerance} />
    </>
  );

  return (
    <FlowScreen
      key={plane}
      step="correcting"
      actions={
        <GuideButton
          step={isVertical ? 'shim' : 'moveSideways'}
          moves={movesStationaryMachine(plan[plane]) ? undefined : { front: moves[0].move, rear: moves[1].move }}
        />
      }
      aside={isTwoPane && <Panel isFilling>{machineView}</Panel>}
      footer={
        <>
          <DemoTrainer task={plane} supports={supports} />
          <Row isWrapping>
            {!isVertical && <Button isFlexible {...finishAction} />}
            <Button
              isFlexible
              variant={isVertical ? 'secondary' : 'primary'}
              label={resultsText.remeasure}
              onPress={() => exitPlane(() => dispatchEvent({ type: 'measurementRequested' }))}
            />
            {isVertical && (
              <Button
                isFlexible
                variant="primary"
                label={correctText.nextPlane}
                onPress={() => selectPlane('horizontal')}
              />
            )}
          </Row>
        </>
      }
    >
      {isLaser && <KitAlerts />}
      {isBound && notice}
      <Column gap="sm">
        {indicators.live && <IndicatorLiveControls live={indicators.live} plane={plane} />}
        <LiveGuidance store={view} isReferenceLost={isLaser && session.isReferenceLost} />
        <Panel isCompact>
          <LiveMoves store={view} />
          {!isTwoPane && !shimAdvice && machineView}
        </Panel>
        {shimAdvice}
        {!isTwoPane && shimAdvice && <Panel isCompact>{machineView}</Panel>}
      </Column>
      {!isBound && notice}
      <DialCorrectionPanel measurement={measurement} plane={plane} goalPose={plan.goalPose} />
      <Text variant="caption" color="textMuted">
        {isVertical ? correctText.tightenReminder : `${alignmentText.viewpoint} ${correctText.tightenReminder}`}
      </Text>
      {!isVertical && <Button label={correctText.previousPlane} onPress={() => selectPlane('vertical')} />}
      <MeasurementNote measurement={measurement} />
      <PanelList>
        <HandsFreeSwitch />
      </PanelList>
      <CorrectionTools />
      {isVertical && <Button {...finishAction} />}
    </FlowScreen>
  );
}
