import Move from 'lucide-react-native/icons/move';
import { type ReactNode, useState } from 'react';

import { useSession } from '../../hooks/useSession';
import type { AlignmentSession } from '../../services/domain';
import { flowText } from '../../services/i18n/flow';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { StateMessage } from '../ui/StateMessage';

/** Whether the session would combine earlier readings with new ones from the same mounting. */
function dependsOnMounting(session: AlignmentSession): boolean {
  if (session.instrument === 'typed') return false;
  const hasLiveReference =
    session.instrument === 'laser' && session.measurements.length > 0 && !session.isReferenceLost;
  return session.readings.length > 0 || session.manualEntry !== null || hasLiveReference;
}

/** On resuming a session that depends on the mounting, asks whether it changed before showing `children`. */
export function ResumeCheck({ children }: { children: ReactNode }): ReactNode {
  const { session, machine, dispatchEvent } = useSession();
  const [isAnswered, setIsAnswered] = useState(() => !dependsOnMounting(session));
  if (isAnswered) return children;

  async function restartMeasurement(): Promise<void> {
    await dispatchEvent({ type: 'instrumentMoved' });
    await dispatchEvent({ type: 'measurementRequested' });
    setIsAnswered(true);
  }

  return (
    <Screen
      title={flowText.resume}
      subtitle={machine.name}
      footer={
        <>
          <Button label={flowText.movedConfirm} onPress={restartMeasurement} />
          <Button variant="primary" label={flowText.movedCancel} onPress={() => setIsAnswered(true)} />
        </>
      }
    >
      <StateMessage
        icon={Move}
        title={session.instrument === 'laser' ? flowText.unitsMovedTitle : flowText.dialsMovedTitle}
        message={flowText.movedMessage}
      />
    </Screen>
  );
}
