import type { Distances, LaserSource } from '../../domain';
import { evaluateBeamFit, type LaserEstimate } from './beamFit';
import { fitReadings } from './readingsFit';

/** The values and their ± that a laser measurement gives for `distances`. */
export function evaluateLaserSource(source: LaserSource, distances: Distances): LaserEstimate {
  return evaluateBeamFit(source.method === 'laserSweep' ? source : fitReadings(source.readings), distances);
}

/** The angle between the units at which `source` was measured. */
export function getReferenceAngleDifference(source: LaserSource): number {
  return (source.method === 'laserSweep' ? source : source.readings[0])?.unitAngleDifferenceDeg ?? 0;
}
