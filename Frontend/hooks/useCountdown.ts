import { useCallback, useSyncExternalStore } from 'react';

import { useServices } from './useServices';

const UPDATE_PERIOD_MS = 250;

/** Whole seconds left until `deadlineMs`. */
export function useCountdown(deadlineMs: number): number {
  const { clock } = useServices();
  const subscribe = useCallback((onTick: () => void) => clock.scheduleInterval(onTick, UPDATE_PERIOD_MS), [clock]);
  return useSyncExternalStore(subscribe, () => Math.max(Math.ceil((deadlineMs - clock.getTimeMs()) / 1000), 0));
}
