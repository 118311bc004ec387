import { ALIGNMENT_KEYS, type AlignmentValues } from '../../Frontend/services/domain';

export function computeLargestError(actual: AlignmentValues, expected: AlignmentValues): number {
  return Math.max(...ALIGNMENT_KEYS.map((key) => Math.abs(actual[key] - expected[key])));
}
