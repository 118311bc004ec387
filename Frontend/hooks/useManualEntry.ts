import { useState } from 'react';

import type { ManualEntry } from '../services/domain';
import { useSession } from './useSession';

export interface EntryBinding<Entry> {
  entry: Entry;
  changeEntry: (entry: Entry) => void;
  /** The last change is on screen, but could not be stored. */
  hasSaveFailed: boolean;
}

/** Holds the entry in progress, and saves it with the session on every change. */
export function useManualEntry<Entry extends ManualEntry>(restoreEntry: () => Entry): EntryBinding<Entry> {
  const { dispatchEvent } = useSession();
  const [entry, setEntry] = useState(restoreEntry);
  const [hasSaveFailed, setHasSaveFailed] = useState(false);

  function changeEntry(manualEntry: Entry): void {
    setEntry(manualEntry);
    dispatchEvent({ type: 'manualEntryChanged', manualEntry }).then(
      () => setHasSaveFailed(false),
      () => setHasSaveFailed(true),
    );
  }

  return { entry, changeEntry, hasSaveFailed };
}
