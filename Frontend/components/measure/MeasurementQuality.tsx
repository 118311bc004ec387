import type { AlignmentResult, Measurement } from '../../services/domain';

// STUB
export function MeasurementQuality(_props: { measurement: Measurement; result: AlignmentResult }): null {
  return null;
}
