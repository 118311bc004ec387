import type { AlignmentValues, CorrectionSetup } from '../../domain';
import { type FootPositions, projectToFeet } from '../geometry';

/** Cold target of the movable shaft; null when the shafts are to be collinear. */
export function computeTargetValues(setup: CorrectionSetup, feet: FootPositions): AlignmentValues | null {
  return setup.target && projectToFeet(setup.target.values, feet);
}
