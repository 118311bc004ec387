import Move from 'lucide-react-native/icons/move';
import { type ReactNode, useState } from 'react';

import { useSession } from '../../hooks/useSession';
import { flowText } from '../../services/i18n/flow';
import { dependsOnMounting } from '../../services/session/sessionResults';
import { Button } from '../ui/Button';
import { Screen } from '../ui/Screen';
import { StateMessage } from '../ui/StateMessage';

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
