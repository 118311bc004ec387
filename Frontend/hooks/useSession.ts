import { createContext, use } from 'react';

import type { KitLink } from '../services/kit/KitLink';
import type { SessionEvent } from '../services/session/sessionReducer';
import type { ActiveSession } from '../services/session/sessionStore';
import { useServices } from './useServices';

export interface SessionBinding extends ActiveSession {
  /** Resolves once the change is saved and shown; rejects, changing nothing, when the save fails. */
  dispatchEvent: (event: SessionEvent) => Promise<void>;
}

export const SessionContext = createContext<SessionBinding | null>(null);

/** The session of the enclosing `/alignment/[sessionId]` route. */
export function useSession(): SessionBinding {
  const binding = use(SessionContext);
  if (!binding) throw new Error('useSession requires a SessionContext provider');
  return binding;
}

/** The simulator's link in a demo session, and the Bluetooth link otherwise. */
export function useSessionKitLink(): KitLink {
  const { bluetooth, demo } = useServices();
  return useSession().session.demo ? demo.kitLink : bluetooth.kitLink;
}
