import { randomLcg, randomNormal } from 'd3-random';
import { z } from 'zod';

import { normalizeAngle } from '../alignment';
import type { KitSample, UnitSample } from '../kit/KitLink';
import { clampNumber } from '../utils/numbers';
import { type MountedUnit, traceBeam } from './laserTracing';
import { computeTruePose, type MachineModel } from './machineModel';
import { createMovableFrame, STATIONARY_FRAME } from './shaftFrame';
import type { ShaftModel } from './shaftModel';

const beamSchema = z.object({ beamOffsetMm: z.number(), beamSlope: z.number() });

export const kitModelSchema = z.object({
  /** The beam that each unit emits. */
  beams: z.object({ S: beamSchema, M: beamSchema }),
  /** Angle of the M unit's bracket on its shaft, relative to the S unit's. */
  mountingErrorDeg: z.number(),
  detectorHalfRangeMm: z.number(),
  /** Standard deviation of each detector's white noise. */
  noiseMm: z.number(),
  angleNoiseDeg: z.number(),
  /** Standard deviation of an AR(1) process on each beam. */
  turbulenceMm: z.number(),
  vibrationPeakToPeakMm: z.number(),
  /** Frequency as the detectors see it; sampling aliases a machine's running speed to a low frequency. */
  vibrationHz: z.number(),
});
export type KitModel = z.infer<typeof kitModelSchema>;

export const DEFAULT_KIT_MODEL: KitModel = {
  beams: { S: { beamOffsetMm: 0.6, beamSlope: 0.0001 }, M: { beamOffsetMm: -0.4, beamSlope: -0.00005 } },
  mountingErrorDeg: 0,
  detectorHalfRangeMm: 15,
  noiseMm: 0.002,
  angleNoiseDeg: 0.01,
  turbulenceMm: 0,
  vibrationPeakToPeakMm: 0,
  vibrationHz: 1.3,
};

const TURBULENCE_CORRELATION = 0.8;

export interface SimulatorState {
  machine: MachineModel;
  shaft: ShaftModel;
  kit: KitModel;
}

function mountUnits({ machine, shaft, kit }: SimulatorState): { stationary: MountedUnit; movable: MountedUnit } {
  const { sToM, couplingToM } = machine.distances;
  return {
    stationary: { ...kit.beams.S, frame: STATIONARY_FRAME, axialMm: couplingToM - sToM, angleDeg: shaft.angleDeg },
    movable: {
      ...kit.beams.M,
      frame: createMovableFrame(computeTruePose(machine)),
      axialMm: couplingToM,
      angleDeg: shaft.angleDeg + shaft.movableLeadDeg + kit.mountingErrorDeg,
    },
  };
}

/** Returns a function that traces both beams and adds seeded noise. */
export function createKitSampler(seed: number): (state: SimulatorState, timeMs: number) => KitSample {
  const drawNormal = randomNormal.source(randomLcg(seed))();
  const turbulence = { stationary: drawNormal(), movable: drawNormal() };

  return (state, timeMs) => {
    const { kit } = state;
    const units = mountUnits(state);
    const vibrationMm =
      (kit.vibrationPeakToPeakMm / 2) * Math.sin(2 * Math.PI * (((timeMs / 1000) * kit.vibrationHz) % 1));

    function sampleUnit(receiver: keyof typeof units, emitter: keyof typeof units, shakeMm: number): UnitSample {
      turbulence[receiver] =
        TURBULENCE_CORRELATION * turbulence[receiver] + Math.sqrt(1 - TURBULENCE_CORRELATION ** 2) * drawNormal();
      const noiseMm = kit.noiseMm * drawNormal() + kit.turbulenceMm * turbulence[receiver] + shakeMm;
      const detectorMm = traceBeam(units[emitter], units[receiver]) + noiseMm;
      return {
        angleDeg: normalizeAngle(units[receiver].angleDeg + kit.angleNoiseDeg * drawNormal()),
        detectorMm: clampNumber(detectorMm, -kit.detectorHalfRangeMm, kit.detectorHalfRangeMm),
        isOutOfRange: Math.abs(detectorMm) > kit.detectorHalfRangeMm,
      };
    }

    return {
      timeMs,
      stationary: sampleUnit('stationary', 'movable', vibrationMm),
      movable: sampleUnit('movable', 'stationary', -vibrationMm),
    };
  };
}
