import { intersectPlane, translatePoint } from '../utils/vector';
import { getAxisPoint, getRadialDirection, type ShaftFrame } from './shaftFrame';

export const BRACKET_HEIGHT_MM = 100;

export interface MountedUnit {
  frame: ShaftFrame;
  axialMm: number;
  angleDeg: number;
  /** Radial position of the laser's aperture relative to the centre of the detector. */
  beamOffsetMm: number;
  /** Radial rise of the beam for each mm along the shaft's axis. */
  beamSlope: number;
}

/**
 * Intersects the fan of `emitter`, a plane tangential to its bracket's circle, with the radial detector
 * of `receiver`. Returns the distance from the detector's centre, positive away from the shaft.
 */
export function traceBeam(emitter: MountedUnit, receiver: MountedUnit): number {
  const emitterRadial = getRadialDirection(emitter.frame, emitter.angleDeg);
  const aperture = translatePoint(
    getAxisPoint(emitter.frame, emitter.axialMm),
    emitterRadial,
    BRACKET_HEIGHT_MM + emitter.beamOffsetMm,
  );
  const fanNormal = translatePoint(emitterRadial, emitter.frame.axis, -emitter.beamSlope);
  const detector = {
    origin: getAxisPoint(receiver.frame, receiver.axialMm),
    direction: getRadialDirection(receiver.frame, receiver.angleDeg),
  };
  return intersectPlane(detector, aperture, fanNormal) - BRACKET_HEIGHT_MM;
}
