import type { Instrument } from '../../services/domain';

// STUB
export function InstrumentSetup(_props: { instrument: Exclude<Instrument, 'laser'> }): null {
  return null;
}
