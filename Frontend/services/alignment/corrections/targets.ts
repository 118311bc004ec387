import type { AlignmentValues, CorrectionSetup, Support, TargetSpec, ThermalSpec } from '../../domain';
import { ANGULARITY_BASE_MM, type FootPositions, projectToFeet } from '../geometry';
import { addLines, computeMoveEffect, MOVABLE_SUPPORTS, STATIONARY_SUPPORTS } from './supports';

/** Linear expansion coefficients in 10⁻⁶/K. */
export const EXPANSION_PPM_PER_K = {
  castIron: 10.6,
  mildSteel: 11.3,
  copper: 16.6,
  bronze: 18.2,
  aluminium: 22.7,
} as const;
export type Material = keyof typeof EXPANSION_PPM_PER_K;
export const MATERIALS = Object.keys(EXPANSION_PPM_PER_K) as Material[];

export function findMaterial(expansionPpmPerK: number): Material | undefined {
  return MATERIALS.find((material) => EXPANSION_PPM_PER_K[material] === expansionPpmPerK);
}

function computeThermalGrowth({ expansionPpmPerK, heightMm, coldCelsius }: ThermalSpec, hotCelsius: number): number {
  return expansionPpmPerK * 1e-6 * heightMm * (hotCelsius - coldCelsius);
}

/** The rise in mm of each foot pair between cold and operating temperature. */
export function computeSupportGrowth(target: Exclude<TargetSpec, { kind: 'coupling' }>): Record<Support, number> {
  if (target.kind === 'growth') return target.growthMm;
  const { movable, stationary } = target;
  return {
    front: computeThermalGrowth(movable, movable.frontHotCelsius),
    rear: computeThermalGrowth(movable, movable.rearHotCelsius),
    stationaryFront: computeThermalGrowth(stationary, stationary.frontHotCelsius),
    stationaryRear: computeThermalGrowth(stationary, stationary.rearHotCelsius),
  };
}

/** Only a stationary machine that grows unevenly tilts, which makes its foot distances matter. */
export function needsStationaryDistances(target: TargetSpec | null): boolean {
  if (!target || target.kind === 'coupling') return false;
  const growthMm = computeSupportGrowth(target);
  return Math.abs(growthMm.stationaryFront - growthMm.stationaryRear) > 0;
}

/** Cold target of the movable shaft; null when the shafts are to be collinear. */
export function computeTargetValues(
  { target, stationaryDistances }: Pick<CorrectionSetup, 'target' | 'stationaryDistances'>,
  feet: FootPositions,
): AlignmentValues | null {
  if (!target) return null;
  if (target.kind === 'coupling') return projectToFeet(target.values, feet);

  const layout = { feet, stationaryDistances };
  const growthMm = computeSupportGrowth(target);
  const stationaryEffect = needsStationaryDistances(target)
    ? computeMoveEffect(layout, STATIONARY_SUPPORTS, [growthMm.stationaryFront, growthMm.stationaryRear])
    : { offsetMm: -growthMm.stationaryFront, angularity: 0 };
  const effect = addLines(
    computeMoveEffect(layout, MOVABLE_SUPPORTS, [growthMm.front, growthMm.rear]),
    stationaryEffect,
  );
  return projectToFeet({ vOffsetMm: -effect.offsetMm, vAngle: -effect.angularity, hOffsetMm: 0, hAngle: 0 }, feet);
}

/** Difference between the widest and narrowest gap of a coupling; positive at the bottom, or at 9 o'clock. */
export function convertAngularityToGap(angularity: number, couplingDiameterMm: number): number {
  return (angularity * couplingDiameterMm) / ANGULARITY_BASE_MM;
}
