import type { AlignmentResult, Measurement } from '../../services/domain';

// STUB
export function CorrectionTools(_props: { measurement: Measurement; result: AlignmentResult }): null {
  return null;
}
