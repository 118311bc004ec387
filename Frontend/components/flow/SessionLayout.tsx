import { Stack } from 'expo-router';
import type { ReactElement } from 'react';

import { useOpenSession } from '../../hooks/useOpenSession';
import { SessionContext } from '../../hooks/useSession';
import { isSessionOpen } from '../../services/domain';
import { flowText } from '../../services/i18n/flow';
import { DemoMachineSync } from '../demo/DemoMachineSync';
import { RecordGate } from '../ui/RecordGate';
import { ClosedSessionScreen } from './ClosedSessionScreen';
import { ResumeCheck } from './ResumeCheck';

/** Loads a session and provides it to the routes below `/alignment/[sessionId]`. */
export function SessionLayout({ sessionId }: { sessionId: string }): ReactElement {
  const { query, binding } = useOpenSession(sessionId);
  return (
    <RecordGate title={flowText.title} query={query}>
      {() =>
        binding && (
          <SessionContext value={binding}>
            {isSessionOpen(binding.session) ? (
              <ResumeCheck key={sessionId}>
                {binding.session.demo && <DemoMachineSync />}
                <Stack screenOptions={{ headerShown: false }} />
              </ResumeCheck>
            ) : (
              <ClosedSessionScreen />
            )}
          </SessionContext>
        )
      }
    </RecordGate>
  );
}
