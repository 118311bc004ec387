import type { Distances } from '../../services/domain';

// STUB
export function MeasureScreen(_props: { distances: Distances }): null {
  return null;
}
