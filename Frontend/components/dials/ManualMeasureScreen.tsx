import type { ReactElement } from 'react';

import { useLengthUnit } from '../../hooks/useSettings';
import type { InstrumentDistances } from '../../services/domain';
import { DialMeasureScreen } from './DialMeasureScreen';
import { TypedResultsScreen } from './TypedResultsScreen';

/** The Measure step of every instrument but the laser kit. */
export function ManualMeasureScreen({
  distances,
}: {
  distances: Exclude<InstrumentDistances, { instrument: 'laser' }>;
}): ReactElement {
  // A change of unit restores the entry again, so that one without typed text follows the setting.
  const unit = useLengthUnit();
  if (distances.instrument === 'typed') return <TypedResultsScreen key={unit} distances={distances} />;
  return <DialMeasureScreen key={unit} distances={distances} />;
}
