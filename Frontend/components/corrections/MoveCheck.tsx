import type { AlignmentResult, Measurement } from '../../services/domain';

// STUB
export function MoveCheck(_props: { measurement: Measurement; result: AlignmentResult }): null {
  return null;
}
