import { Mutex } from 'async-mutex';

import type { KeyValueStore } from './backends';
import type { FlagRepository, Flags } from './repositories';

export const DEFAULT_FLAGS: Flags = { hasSeenFirstRun: false, isDemoMode: false };

const FLAG_NAMES = Object.keys(DEFAULT_FLAGS) as (keyof Flags)[];

/** Its value is the comma-separated names of the flags that are set. */
const STORAGE_KEY = 'collinear.flags';

function serializeFlags(flags: Flags): string {
  return FLAG_NAMES.filter((name) => flags[name]).join(',');
}

export async function readFlags(keyValues: KeyValueStore): Promise<Flags> {
  const setNames = (await keyValues.getItem(STORAGE_KEY))?.split(',') ?? [];
  return FLAG_NAMES.reduce((flags, name) => ({ ...flags, [name]: setNames.includes(name) }), DEFAULT_FLAGS);
}

export function createFlagRepository(
  keyValues: KeyValueStore,
  storedFlags: Flags,
  onChange: () => void,
): FlagRepository {
  const mutex = new Mutex();
  let currentFlags = storedFlags;
  return {
    getFlags: () => currentFlags,
    updateFlags: (changes) =>
      mutex.runExclusive(async () => {
        const flags = { ...currentFlags, ...changes };
        if (serializeFlags(flags) === serializeFlags(currentFlags)) return;
        await keyValues.setItem(STORAGE_KEY, serializeFlags(flags));
        currentFlags = flags;
        onChange();
      }),
  };
}
