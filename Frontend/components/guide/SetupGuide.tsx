import type { ReactElement } from 'react';

import { type GuideStepId, SETUP_STEP_IDS } from '../../services/guide/guideSteps';
import { GuidePlayer } from './GuidePlayer';
import { StepPager } from './StepPager';

interface SetupGuideProps {
  stepId: GuideStepId;
  onChange: (stepId: GuideStepId) => void;
}

export function SetupGuide({ stepId, onChange }: SetupGuideProps): ReactElement {
  return (
    <GuidePlayer stepId={stepId} header={<StepPager stepIds={SETUP_STEP_IDS} stepId={stepId} onChange={onChange} />} />
  );
}
