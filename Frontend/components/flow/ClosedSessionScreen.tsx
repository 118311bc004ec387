import { router } from 'expo-router';
import CircleOff from 'lucide-react-native/icons/circle-off';
import FileCheck from 'lucide-react-native/icons/file-check';
import type { ReactElement } from 'react';

import { useServices } from '../../hooks/useServices';
import { useSession } from '../../hooks/useSession';
import { flowText } from '../../services/i18n/flow';
import { Button } from '../ui/Button';
import { navigateHome } from '../ui/navigation';
import { Screen } from '../ui/Screen';
import { StateMessage } from '../ui/StateMessage';

export function ClosedSessionScreen(): ReactElement {
  const { sessionStore } = useServices();
  const { session, machine } = useSession();
  const isDone = session.state === 'done';

  async function openRecord(): Promise<void> {
    if (isDone) router.replace(`/reports/${(await sessionStore.finishSession(session.id)).id}`);
    else router.replace(`/machines/${machine.id}`);
  }

  return (
    <Screen
      title={flowText.title}
      subtitle={machine.name}
      isDemoRecord={session.demo}
      onBack={navigateHome}
      footer={
        <Button variant="primary" label={isDone ? flowText.openReport : flowText.openMachine} onPress={openRecord} />
      }
    >
      {isDone ? (
        <StateMessage icon={FileCheck} title={flowText.doneTitle} message={flowText.doneMessage} />
      ) : (
        <StateMessage icon={CircleOff} title={flowText.abandonedTitle} message={flowText.abandonedMessage} />
      )}
    </Screen>
  );
}
