import type { ReactNode } from 'react';

import type { DialEntry, DialSource } from '../../services/domain';

export interface DialEntryProps {
  entry: DialEntry;
  onChange: (entry: DialEntry) => void;
}

/** What the screens for typed and for captured readings share. */
export interface DialScreenProps extends DialEntryProps {
  /** The choice of input and the dial setup. */
  aside: ReactNode;
  onSubmit: (source: DialSource) => Promise<void>;
}
