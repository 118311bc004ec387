import type { AlignmentKey, AlignmentValues, CouplingValues, Distances, InstrumentDistances } from '../domain';

/** Axial positions of the movable machine's foot pairs, in mm from the coupling centre. */
export interface FootPositions {
  frontMm: number;
  rearMm: number;
}

/** Position of the movable shaft in one axial plane. */
export interface ShaftPosition {
  verticalMm: number;
  horizontalMm: number;
}

/** The length in mm over which angularity is stated. */
export const ANGULARITY_BASE_MM = 100;

export function getFootPositions(distances: Omit<Distances, 'sToM'> | InstrumentDistances): FootPositions {
  const frontMm =
    'couplingToFrontFeet' in distances ? distances.couplingToFrontFeet : distances.couplingToM + distances.mToFrontFeet;
  return { frontMm, rearMm: frontMm + distances.frontToRearFeet };
}

/** Position of the movable shaft at `axialMm` from the coupling centre, positive toward its rear feet. */
export function computeShaftPosition(coupling: CouplingValues, axialMm: number): ShaftPosition {
  return {
    verticalMm: coupling.vOffsetMm + (coupling.vAngle / ANGULARITY_BASE_MM) * axialMm,
    horizontalMm: coupling.hOffsetMm + (coupling.hAngle / ANGULARITY_BASE_MM) * axialMm,
  };
}

/** Extends the movable shaft's line from the coupling to its feet. */
export function projectToFeet(coupling: CouplingValues, feet: FootPositions): AlignmentValues {
  const front = computeShaftPosition(coupling, feet.frontMm);
  const rear = computeShaftPosition(coupling, feet.rearMm);
  return {
    vOffsetMm: coupling.vOffsetMm,
    vAngle: coupling.vAngle,
    hOffsetMm: coupling.hOffsetMm,
    hAngle: coupling.hAngle,
    frontVMm: front.verticalMm,
    rearVMm: rear.verticalMm,
    frontHMm: front.horizontalMm,
    rearHMm: rear.horizontalMm,
  };
}

export interface ShaftPoint extends ShaftPosition {
  /** Distance from the coupling centre, positive toward the movable machine's rear feet. */
  axialMm: number;
}

/** Offset and angularity of the line through two points with different `axialMm`. */
export function computeShaftLine(first: ShaftPoint, second: ShaftPoint): CouplingValues {
  const spanMm = second.axialMm - first.axialMm;
  const verticalSlope = (second.verticalMm - first.verticalMm) / spanMm;
  const horizontalSlope = (second.horizontalMm - first.horizontalMm) / spanMm;
  return {
    vOffsetMm: second.verticalMm - verticalSlope * second.axialMm,
    vAngle: verticalSlope * ANGULARITY_BASE_MM,
    hOffsetMm: second.horizontalMm - horizontalSlope * second.axialMm,
    hAngle: horizontalSlope * ANGULARITY_BASE_MM,
  };
}

/** `s` is the movable shaft's position in the M plane, and `m` its position in the S plane. */
export function computeTwoPlaneValues(s: ShaftPosition, m: ShaftPosition, distances: Distances): AlignmentValues {
  if (!(distances.sToM > 0)) throw new RangeError(`distances.sToM = ${distances.sToM} is not positive`);
  const line = computeShaftLine(
    { ...m, axialMm: distances.couplingToM - distances.sToM },
    { ...s, axialMm: distances.couplingToM },
  );
  return projectToFeet(line, getFootPositions(distances));
}

export function buildAlignmentValues(getValue: (key: AlignmentKey) => number): AlignmentValues {
  return {
    vOffsetMm: getValue('vOffsetMm'),
    vAngle: getValue('vAngle'),
    hOffsetMm: getValue('hOffsetMm'),
    hAngle: getValue('hAngle'),
    frontVMm: getValue('frontVMm'),
    rearVMm: getValue('rearVMm'),
    frontHMm: getValue('frontHMm'),
    rearHMm: getValue('rearHMm'),
  };
}
