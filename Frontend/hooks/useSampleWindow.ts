import { useEffect, useMemo, useSyncExternalStore } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { createSampleWindow, type SampleWindow, type WindowSnapshot } from '../services/capture/sampleWindow';
import { useServices } from './useServices';
import { useSessionKitLink } from './useSession';

/** A window on the session's kit that collects samples while the caller is mounted. It never re-renders the caller. */
export function useSampleWindow(): SampleWindow {
  const { clock } = useServices();
  const kitLink = useSessionKitLink();
  const sampleWindow = useMemo(() => createSampleWindow({ kitLink, clock }), [kitLink, clock]);
  useEffect(() => sampleWindow.subscribe(() => undefined), [sampleWindow]);
  return sampleWindow;
}

/** Re-renders when the result of `selectValue` changes. That is a primitive, or a flat object of primitives. */
export function useWindowValue<Value>(
  sampleWindow: SampleWindow,
  selectValue: (snapshot: WindowSnapshot) => Value,
): Value {
  const selectStableValue = useShallow(selectValue);
  return useSyncExternalStore(sampleWindow.subscribe, () => selectStableValue(sampleWindow.getSnapshot()));
}
