import { type ReactElement, useState } from 'react';

import { type GuideStepId, SETUP_STEP_IDS } from '../../services/guide/guideSteps';
import { GuidePlayer } from './GuidePlayer';
import { StepPager } from './StepPager';

export function SetupGuide(): ReactElement {
  const [stepId, setStepId] = useState<GuideStepId>(SETUP_STEP_IDS[0]);
  return (
    <GuidePlayer stepId={stepId} header={<StepPager stepIds={SETUP_STEP_IDS} stepId={stepId} onChange={setStepId} />} />
  );
}
