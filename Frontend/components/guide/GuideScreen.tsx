import { Stack } from 'expo-router';
import List from 'lucide-react-native/icons/list-ordered';
import { type ReactElement, useState } from 'react';

import { GUIDE_STEP_IDS, type GuideStepId } from '../../services/guide/guideSteps';
import { guideText } from '../../services/i18n/guide';
import { Button } from '../ui/Button';
import { RadioRow } from '../ui/ListRow';
import { PanelList } from '../ui/Panel';
import { Screen } from '../ui/Screen';
import { Sheet } from '../ui/Sheet';
import { useLayout } from '../ui/useLayout';
import { GuidePlayer } from './GuidePlayer';
import { StepPager } from './StepPager';

export function GuideScreen(): ReactElement {
  const { isTwoPane } = useLayout();
  const [stepId, setStepId] = useState<GuideStepId>(GUIDE_STEP_IDS[0]);
  const [isListOpen, setIsListOpen] = useState(false);

  function selectStep(selectedId: GuideStepId): void {
    setStepId(selectedId);
    setIsListOpen(false);
  }

  const stepList = (
    <PanelList role="radiogroup" aria-label={guideText.allSteps}>
      {GUIDE_STEP_IDS.map((id, index) => (
        <RadioRow
          key={id}
          title={`${index + 1}. ${guideText.steps[id].title}`}
          isChecked={id === stepId}
          onPress={() => selectStep(id)}
        />
      ))}
    </PanelList>
  );

  return (
    <Screen
      title={guideText.title}
      aside={
        <GuidePlayer
          stepId={stepId}
          header={<StepPager stepIds={GUIDE_STEP_IDS} stepId={stepId} onChange={setStepId} />}
        />
      }
    >
      {/* The iOS back swipe covers the whole screen, and would compete with orbiting. */}
      <Stack.Screen options={{ gestureEnabled: false }} />
      {isTwoPane ? stepList : <Button icon={List} label={guideText.allSteps} onPress={() => setIsListOpen(true)} />}
      {isListOpen && (
        <Sheet title={guideText.allSteps} onClose={() => setIsListOpen(false)}>
          {stepList}
        </Sheet>
      )}
    </Screen>
  );
}
