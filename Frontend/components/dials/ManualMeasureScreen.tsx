import type { InstrumentDistances } from '../../services/domain';

// STUB
export function ManualMeasureScreen(_props: {
  distances: Exclude<InstrumentDistances, { instrument: 'laser' }>;
}): null {
  return null;
}
