import LockKeyhole from 'lucide-react-native/icons/lock-keyhole';
import { type ReactElement, useState } from 'react';

import { useSession } from '../../hooks/useSession';
import { type GuideStepId, SETUP_STEP_IDS } from '../../services/guide/guideSteps';
import { flowText } from '../../services/i18n/flow';
import { LockoutReminder } from '../corrections/LockoutReminder';
import { PreparationTools } from '../corrections/PreparationTools';
import { ScenarioBriefing } from '../corrections/ScenarioBriefing';
import { InstrumentSetup } from '../dials/InstrumentSetup';
import { SessionInstrumentRow } from '../dials/SessionInstrumentRow';
import { SetupGuide } from '../guide/SetupGuide';
import { AdjustLaserRow } from '../kit/AdjustLaserRow';
import { Button } from '../ui/Button';
import { useLayout } from '../ui/useLayout';
import { FlowScreen } from './FlowScreen';

export function SetupScreen(): ReactElement {
  const { session, dispatchEvent } = useSession();
  const { isTwoPane } = useLayout();
  // Held here, because rotating a tablet remounts the guide in the other pane.
  const [guideStepId, setGuideStepId] = useState<GuideStepId>(SETUP_STEP_IDS[0]);
  return (
    <FlowScreen
      step="setup"
      aside={
        <>
          {!isTwoPane && <ScenarioBriefing />}
          {/* The laser guide opens with the lock-out. */}
          {session.instrument !== 'laser' && <LockoutReminder />}
          {session.instrument === 'laser' ? (
            <SetupGuide stepId={guideStepId} onChange={setGuideStepId} />
          ) : (
            <InstrumentSetup instrument={session.instrument} />
          )}
        </>
      }
      footer={
        <Button
          variant="primary"
          icon={LockKeyhole}
          label={flowText.lockoutConfirm}
          onPress={() => dispatchEvent({ type: 'lockoutConfirmed' })}
        />
      }
    >
      {isTwoPane && <ScenarioBriefing />}
      <SessionInstrumentRow />
      {!session.demo && session.instrument === 'laser' && <AdjustLaserRow />}
      <PreparationTools />
    </FlowScreen>
  );
}
