import { useEffect, useSyncExternalStore } from 'react';

import type { KitLink, KitState } from '../services/kit/KitLink';
import { syncLastKit } from '../services/kit/lastKit';
import { useServices } from './useServices';
import { useFlags } from './useSettings';

export function useKitState<State extends KitState>(
  link: Pick<KitLink, 'subscribeToState'> & { getState: () => State },
): State {
  return useSyncExternalStore(link.subscribeToState, link.getState);
}

/** Keeps the last kit connected outside Demo mode, and releases every Bluetooth device in it. */
export function useLastKit(): void {
  const { bluetooth, storage } = useServices();
  const { isDemoMode } = useFlags();
  useEffect(() => {
    const { kitLink, indicatorLink } = bluetooth;
    if (!isDemoMode) return syncLastKit(kitLink, storage.drafts);
    kitLink.disconnect();
    indicatorLink.getState().indicators.forEach(({ deviceId }) => indicatorLink.disconnectIndicator(deviceId));
    return undefined;
  }, [bluetooth, storage, isDemoMode]);
}
