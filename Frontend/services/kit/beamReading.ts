import { computeAngleDifference, normalizeAngle } from '../alignment';
import type { BeamReading } from '../domain';
import type { KitSample } from './KitLink';

/** The only conversion from detector values to beams: each unit's beam lands on the other unit's detector. */
export function toBeamReading({ stationary, movable }: Pick<KitSample, 'stationary' | 'movable'>): BeamReading {
  return {
    angleDeg: normalizeAngle(stationary.angleDeg + computeAngleDifference(stationary.angleDeg, movable.angleDeg) / 2),
    sMm: -movable.detectorMm,
    mMm: stationary.detectorMm,
  };
}
