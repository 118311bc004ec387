import { useSyncExternalStore } from 'react';

import type { LengthUnit, Settings } from '../services/domain';
import type { Flags } from '../services/storage/repositories';
import { useServices } from './useServices';

export function useSettings(): Settings {
  const { storage } = useServices();
  return useSyncExternalStore(storage.subscribeToChanges, storage.settings.getSettings);
}

export function useLengthUnit(): LengthUnit {
  return useSettings().lengthUnit;
}

export function useFlags(): Flags {
  const { storage } = useServices();
  return useSyncExternalStore(storage.subscribeToChanges, storage.flags.getFlags);
}
