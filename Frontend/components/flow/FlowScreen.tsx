import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback } from 'react';
import { BackHandler, Platform } from 'react-native';

import { useKeepAwakeWhileFocused } from '../../hooks/useKeepAwakeWhileFocused';
import { useSession } from '../../hooks/useSession';
import { OPEN_SESSION_STATES, type OpenSessionState } from '../../services/domain';
import { flowText } from '../../services/i18n/flow';
import { canStepBack } from '../../services/session/sessionReducer';
import { Screen, type ScreenProps } from '../ui/Screen';
import { StepIndicator } from '../ui/StepIndicator';
import { useDialog } from '../ui/useDialog';
import { JobMenu } from './JobMenu';

interface FlowScreenProps extends Pick<
  ScreenProps,
  'actions' | 'aside' | 'isAsidePinned' | 'footer' | 'mode' | 'children'
> {
  step: OpenSessionState;
}

const STEP_LABELS = OPEN_SESSION_STATES.map((state) => flowText.step[state]);

/** The frame of a step of the alignment: step indicator, job menu, back to the previous step, keep-awake. */
export function FlowScreen({ step, actions, ...screenProps }: FlowScreenProps): ReactElement {
  const { session, machine, dispatchEvent } = useSession();
  const { showError } = useDialog();
  const hasPreviousStep = canStepBack(session);
  const stepBack = useCallback(() => dispatchEvent({ type: 'steppedBack' }), [dispatchEvent]);
  useKeepAwakeWhileFocused(step === 'measuring' || step === 'correcting');

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android' || !hasPreviousStep) return undefined;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        stepBack().catch(showError);
        return true;
      });
      return () => subscription.remove();
    }, [hasPreviousStep, stepBack, showError]),
  );

  return (
    <Screen
      title={flowText.step[step]}
      subtitle={machine.name}
      isDemoRecord={session.demo}
      onBack={hasPreviousStep ? stepBack : undefined}
      headerContent={<StepIndicator labels={STEP_LABELS} currentIndex={OPEN_SESSION_STATES.indexOf(step)} />}
      actions={
        <>
          {actions}
          <JobMenu />
        </>
      }
      {...screenProps}
    />
  );
}
