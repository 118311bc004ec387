import type { AlignmentValues, CouplingValues, DialDistances, DialPair, DialSetup } from '../../domain';
import {
  ANGULARITY_BASE_MM,
  computeShaftLine,
  computeShaftPosition,
  computeTwoPlaneValues,
  getFootPositions,
  projectToFeet,
  type ShaftPosition,
} from '../geometry';

/** The coefficients of `cos θ` and `sin θ` in each dial's reading, without sag. */
export type DialAmplitudes = DialPair<ShaftPosition>;

function scalePosition({ verticalMm, horizontalMm }: ShaftPosition, factor: number): ShaftPosition {
  return { verticalMm: verticalMm * factor, horizontalMm: horizontalMm * factor };
}

/** The face dial's amplitude for a slope of 1. A rising shaft tips the top of its hub toward the stationary machine. */
function getFaceGainMm(faceDiameterMm: number, faceSide: DialSetup['faceSide']): number {
  return (faceSide === 'near' ? faceDiameterMm : -faceDiameterMm) / 2;
}

export function convertAmplitudesToValues(
  { first, second }: DialAmplitudes,
  distances: DialDistances,
  faceSide: DialSetup['faceSide'],
): AlignmentValues {
  // The S dial rides on the movable shaft, so a high movable shaft lifts it off the stationary hub.
  if (distances.instrument === 'reverseDial') return computeTwoPlaneValues(second, scalePosition(first, -1), distances);
  const line = computeShaftLine(
    { ...first, axialMm: distances.couplingToM },
    {
      verticalMm: first.verticalMm + second.verticalMm,
      horizontalMm: first.horizontalMm + second.horizontalMm,
      axialMm: distances.couplingToM + getFaceGainMm(distances.faceDiameter, faceSide),
    },
  );
  return projectToFeet(line, getFootPositions(distances));
}

export function convertPoseToAmplitudes(
  pose: CouplingValues,
  distances: DialDistances,
  faceSide: DialSetup['faceSide'],
): DialAmplitudes {
  const movableHub = computeShaftPosition(pose, distances.couplingToM);
  if (distances.instrument === 'reverseDial') {
    const stationaryHub = computeShaftPosition(pose, distances.couplingToM - distances.sToM);
    return { first: scalePosition(stationaryHub, -1), second: movableHub };
  }
  const faceFactor = getFaceGainMm(distances.faceDiameter, faceSide) / ANGULARITY_BASE_MM;
  return {
    first: movableHub,
    second: scalePosition({ verticalMm: pose.vAngle, horizontalMm: pose.hAngle }, faceFactor),
  };
}
