import type { Measurement } from '../../services/domain';

// STUB
export function CorrectScreen(_props: { measurement: Measurement }): null {
  return null;
}
