import type { ReactElement } from 'react';

import { useSettings } from '../../hooks/useSettings';
import { InstrumentRow } from './InstrumentRow';

/** The instrument with which new jobs start, as one row of a `PanelList`. */
export function DefaultInstrumentRow(): ReactElement {
  return <InstrumentRow value={useSettings().instrument} />;
}
