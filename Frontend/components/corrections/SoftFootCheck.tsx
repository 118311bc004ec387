import { type ReactElement, useState } from 'react';

import { useKeepAwakeWhileFocused } from '../../hooks/useKeepAwakeWhileFocused';
import { useSampleWindow, useWindowValue } from '../../hooks/useSampleWindow';
import { useSession } from '../../hooks/useSession';
import { useLengthUnit } from '../../hooks/useSettings';
import type { SampleWindow } from '../../services/capture/sampleWindow';
import { computeFootLift, findLiftBlocker, listFeetToCheck } from '../../services/corrections/softFootCheck';
import { type BeamReading, type Distances, FEET, type Foot } from '../../services/domain';
import { softFootText } from '../../services/i18n/softFoot';
import { formatNumber, getUnitLabel } from '../../services/units';
import { DemoTrainer } from '../demo/DemoTrainer';
import { KitAlerts } from '../kit/KitAlerts';
import { Button } from '../ui/Button';
import { Column, Row } from '../ui/Flex';
import { navigateBack } from '../ui/navigation';
import { LiveNumber, Text } from '../ui/Text';
import { useLayout } from '../ui/useLayout';
import { FeetDiagram } from './FeetDiagram';
import { ToolScreen } from './ToolScreen';

type Step = { footIndex: number } & ({ phase: 'start' | 'tighten' } | { phase: 'loosen'; tightReading: BeamReading });

interface LiveLiftProps {
  sampleWindow: SampleWindow;
  tightReading: BeamReading;
  distances: Distances;
  foot: Foot;
}

function LiveLift({ sampleWindow, tightReading, distances, foot }: LiveLiftProps): ReactElement {
  const unit = useLengthUnit();
  const liftText = useWindowValue(sampleWindow, (snapshot) =>
    snapshot.live && findLiftBlocker(snapshot, tightReading) !== 'shaftTurned'
      ? formatNumber(
          computeFootLift(tightReading, snapshot.stableReading ?? snapshot.live, distances, foot),
          'length',
          unit,
        )
      : '–',
  );
  return (
    <Row accessible isWrapping align="baseline">
      <LiveNumber testID="live-lift">{liftText}</LiveNumber>
      <Text color="textMuted">{softFootText.formatLiftUnit(getUnitLabel('length', unit))}</Text>
    </Row>
  );
}

/** Guides the user through loosening, reading and tightening each foot. */
export function SoftFootCheck({ distances }: { distances: Distances }): ReactElement {
  const { session, dispatchEvent } = useSession();
  const { isTwoPane } = useLayout();
  const { footLiftsMm } = session.correctionLog;
  const limitMm = session.correctionSetup.softFootLimitMm;
  const [feet] = useState(() => listFeetToCheck(footLiftsMm, limitMm));
  const [step, setStep] = useState<Step>({ phase: 'start', footIndex: 0 });
  const foot = feet[step.footIndex] ?? FEET[0];
  const tightReading = step.phase === 'loosen' ? step.tightReading : null;
  const isLastStep = step.phase === 'tighten' && step.footIndex === feet.length - 1;
  const sampleWindow = useSampleWindow();
  const blocker = useWindowValue(sampleWindow, (snapshot) =>
    isLastStep ? null : findLiftBlocker(snapshot, tightReading),
  );
  useKeepAwakeWhileFocused(true);

  async function completeStep(): Promise<void> {
    if (isLastStep) return navigateBack();
    const snapshot = sampleWindow.getSnapshot();
    const { stableReading } = snapshot;
    if (!stableReading || findLiftBlocker(snapshot, tightReading)) return;
    if (!tightReading) {
      return setStep({
        phase: 'loosen',
        footIndex: step.footIndex + (step.phase === 'tighten' ? 1 : 0),
        tightReading: stableReading,
      });
    }
    const liftMm = computeFootLift(tightReading, stableReading, distances, foot);
    await dispatchEvent({ type: 'correctionDataChanged', log: { footLiftsMm: { ...footLiftsMm, [foot]: liftMm } } });
    setStep({ phase: 'tighten', footIndex: step.footIndex });
  }

  const restartFoot = (): void => setStep({ phase: 'start', footIndex: step.footIndex });
  const text = softFootText.step[step.phase];
  const diagram = (
    <FeetDiagram valuesMm={footLiftsMm} limitMm={limitMm} activeFoot={step.phase === 'start' ? undefined : foot} />
  );
  return (
    <ToolScreen
      // Remounting the frame renews its guard, so that a double tap cannot complete two steps.
      key={`${step.phase}-${foot}`}
      title={softFootText.kitCheckTitle}
      aside={isTwoPane && diagram}
      footer={
        <>
          <DemoTrainer task="softFoot" foot={foot} />
          <Text aria-live="polite" variant="label" color={blocker ? 'text' : 'textMuted'} align="center">
            {blocker ? softFootText.blocker[blocker] : softFootText.formatFootProgress(step.footIndex + 1, feet.length)}
          </Text>
          {blocker === 'shaftTurned' ? (
            <Button variant="primary" label={softFootText.restartFoot} onPress={restartFoot} />
          ) : (
            <Button variant="primary" label={text.action} isDisabled={blocker !== null} onPress={completeStep} />
          )}
        </>
      }
    >
      <KitAlerts onDiscardUnsavedReadings={tightReading ? restartFoot : undefined} />
      <Column gap="none">
        <Text testID="soft-foot-instruction" variant="title" headingLevel={2}>
          {text.formatTitle(softFootText.foot[foot])}
        </Text>
        <Text color="textMuted">{text.hint}</Text>
        {tightReading && (
          <LiveLift sampleWindow={sampleWindow} tightReading={tightReading} distances={distances} foot={foot} />
        )}
      </Column>
      {!isTwoPane && diagram}
    </ToolScreen>
  );
}
