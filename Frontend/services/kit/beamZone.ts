import type { KitSample, UnitModel, UnitRole, UnitSample } from './KitLink';

export type BeamZone = 'inRange' | 'nearEdge' | 'outOfRange';

/** Share of the detector's half range from which a beam is near the edge. */
export const EDGE_RATIO = 0.8;
/** Keeps noise from switching the warning on and off. */
const HYSTERESIS_RATIO = 0.02;

/** The sample of the detector in the unit with `role`. */
export function getUnitSample(sample: KitSample, role: UnitRole): UnitSample {
  return role === 'S' ? sample.stationary : sample.movable;
}

export function classifyBeam(
  { detectorMm, isOutOfRange }: UnitSample,
  model: UnitModel,
  previousZone?: BeamZone,
): BeamZone {
  if (isOutOfRange) return 'outOfRange';
  const limitRatio = previousZone === 'nearEdge' ? EDGE_RATIO - HYSTERESIS_RATIO : EDGE_RATIO;
  return Math.abs(detectorMm) >= limitRatio * model.detectorHalfRangeMm ? 'nearEdge' : 'inRange';
}
