import { useEffect, useSyncExternalStore } from 'react';

import { disconnectIndicators, disconnectIndicatorsOnSessionEnd } from '../services/indicators/indicatorRelease';
import type { KitLink, KitState } from '../services/kit/KitLink';
import { syncLastKit } from '../services/kit/lastKit';
import { useServices } from './useServices';
import { useFlags } from './useSettings';

export function useKitState<State extends KitState>(
  link: Pick<KitLink, 'subscribeToState'> & { getState: () => State },
): State {
  return useSyncExternalStore(link.subscribeToState, link.getState);
}

/** Keeps the last kit connected, and disconnects the indicators after a session and every device in Demo mode. */
export function useDeviceConnections(): void {
  const { bluetooth, storage, sessionStore } = useServices();
  const { isDemoMode } = useFlags();
  useEffect(
    () => disconnectIndicatorsOnSessionEnd(bluetooth.indicatorLink, sessionStore.state),
    [bluetooth, sessionStore],
  );
  useEffect(() => {
    const { kitLink, indicatorLink } = bluetooth;
    if (!isDemoMode) return syncLastKit(kitLink, storage.drafts);
    kitLink.disconnect();
    disconnectIndicators(indicatorLink);
    return undefined;
  }, [bluetooth, storage, isDemoMode]);
}
