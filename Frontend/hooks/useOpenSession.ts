import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useCallback, useMemo } from 'react';
import { useStore } from 'zustand';

import type { Services } from '../services/createServices';
import { isSessionOpen } from '../services/domain';
import type { SessionEvent } from '../services/session/sessionReducer';
import type { ActiveSession } from '../services/session/sessionStore';
import { useServices } from './useServices';
import type { SessionBinding } from './useSession';

async function openSession(
  { sessionStore, storage, demo }: Services,
  sessionId: string,
): Promise<ActiveSession | null> {
  const active = await sessionStore.openSession(sessionId);
  if (!active || !isSessionOpen(active.session)) return active;
  // The DEMO ribbon must tell the truth about the values on screen, however the session was reached.
  await storage.flags.updateFlags({ isDemoMode: active.session.demo, hasSeenFirstRun: true });
  if (active.session.demo) await demo.loadMachine(sessionId, active.machine.demoScenario ?? 'basic');
  return active;
}

/** Makes `sessionId` the active session, and reads it again whenever its route regains focus. */
export function useOpenSession(sessionId: string): {
  query: UseQueryResult<ActiveSession | null>;
  binding: SessionBinding | null;
} {
  const services = useServices();
  const { sessionStore } = services;
  const query = useQuery({
    queryKey: ['openSession', sessionId],
    queryFn: () => openSession(services, sessionId),
    enabled: useIsFocused(),
    staleTime: 0,
    refetchOnWindowFocus: false,
  });
  const active = useStore(sessionStore.state, (state) => state.active);
  const dispatchEvent = useCallback(
    (event: SessionEvent) => sessionStore.dispatchEvent(sessionId, event),
    [sessionStore, sessionId],
  );
  const binding = useMemo(
    () => (active?.session.id === sessionId ? { ...active, dispatchEvent } : null),
    [active, sessionId, dispatchEvent],
  );
  return { query, binding };
}
