import { computeAngleDifference, computeBacklashShift } from '../alignment';
import type { Unsubscribe } from '../device/clock';
import type { SweepSample } from '../domain';
import { toBeamReading } from '../kit/beamReading';
import type { KitLink } from '../kit/KitLink';

export type BeamSample = Required<SweepSample>;

/** Delivers the link's samples as beam values, with the angle between the units. */
export function subscribeToBeamSamples(kitLink: KitLink, listener: (sample: BeamSample) => void): Unsubscribe {
  return kitLink.subscribeToSamples((sample) => {
    const { timeMs, stationary, movable } = sample;
    const { units } = kitLink.getState();
    const bracketHeightMm = Math.max(units.S?.model.bracketHeightMm ?? 0, units.M?.model.bracketHeightMm ?? 0);
    const unitAngleDifferenceDeg = computeAngleDifference(stationary.angleDeg, movable.angleDeg);
    const { angleDeg, sMm, mMm } = toBeamReading(sample);
    listener({
      angleDeg,
      sMm,
      mMm,
      timeMs,
      unitAngleDifferenceDeg,
      backlashShiftMm: computeBacklashShift(unitAngleDifferenceDeg, bracketHeightMm),
      isOutOfRange: stationary.isOutOfRange || movable.isOutOfRange,
    });
  });
}
