import type { Measurement } from '../../services/domain';

// STUB
export function ResultsScreen(_props: { measurement: Measurement }): null {
  return null;
}
