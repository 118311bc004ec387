import type { Instrument } from '../../services/domain';

// STUB
export function InstrumentChoice(_props: { onSelect?: (instrument: Instrument) => unknown }): null {
  return null;
}
