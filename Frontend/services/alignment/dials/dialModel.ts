import {
  type AlignmentEstimate,
  type AlignmentValues,
  buildClockFace,
  buildDialPair,
  type ClockFace,
  type ClockPosition,
  type CouplingValues,
  type DialDistances,
  type DialPair,
  type DialSlot,
  type DialSource,
  type InstrumentDistances,
  type ManualSource,
  type PairCovariance,
} from '../../domain';
import { getPlaneLine } from '../corrections';
import { evaluateSinusoid, propagateUncertainty } from '../fit';
import { getFootPositions, projectToFeet, type ShaftPosition } from '../geometry';
import type { ShaftProjection } from '../live';
import { CLOCK_ANGLES_DEG, getDialPosition } from './clockPositions';
import { addSag, fitDial } from './dialFit';
import { convertAmplitudesToValues, convertPoseToAmplitudes } from './dialGeometry';

/** Two mounted dials, with the zeros and the sag that they had during a measurement. */
export interface DialModel {
  estimateAlignment: () => AlignmentEstimate;
  /** Both dials' values with the machine at `pose` and the first dial at `shaftPosition`. */
  predictValues: (pose: CouplingValues, shaftPosition: ClockPosition) => DialPair<number>;
  /** The readings at `pose` by each dial's own position, after zeroing both with the first dial at the top. */
  predictZeroedReadings: (pose: CouplingValues) => DialPair<ClockFace<number>>;
  /** The inverse of `predictValues`, for the one plane that `shaftPosition` lies in. */
  projectValues: (values: DialPair<number>, shaftPosition: ClockPosition) => ShaftProjection;
}

const NO_AMPLITUDE: ShaftPosition = { verticalMm: 0, horizontalMm: 0 };

export function createDialModel({ setup, readings }: DialSource, distances: DialDistances): DialModel {
  const { mounting, faceSide } = setup;
  const getSag = (slot: DialSlot): number => setup.sagMm[slot] ?? 0;
  const fits = buildDialPair((slot) => fitDial(readings[slot], getSag(slot), setup.resolutionMm));

  function computeValues(first: ShaftPosition, second: ShaftPosition): AlignmentValues {
    return convertAmplitudesToValues({ first, second }, distances, faceSide);
  }

  function predictValue(slot: DialSlot, amplitude: ShaftPosition, shaftPosition: ClockPosition): number {
    const sinusoid = addSag({ ...fits[slot].sinusoid, ...amplitude }, getSag(slot));
    return evaluateSinusoid(sinusoid, CLOCK_ANGLES_DEG[getDialPosition(shaftPosition, slot, mounting)]);
  }

  function predictValues(pose: CouplingValues, shaftPosition: ClockPosition): DialPair<number> {
    const amplitudes = convertPoseToAmplitudes(pose, distances, faceSide);
    return buildDialPair((slot) => predictValue(slot, amplitudes[slot], shaftPosition));
  }

  function getCovariance(key: keyof ShaftPosition): PairCovariance {
    return { first: fits.first.variance[key], second: fits.second.variance[key], cross: 0 };
  }

  return {
    estimateAlignment: () => ({
      values: computeValues(fits.first.sinusoid, fits.second.sinusoid),
      uncertainty: propagateUncertainty(
        { vertical: getCovariance('verticalMm'), horizontal: getCovariance('horizontalMm') },
        computeValues,
      ),
    }),
    predictValues,
    predictZeroedReadings: (pose) =>
      buildDialPair((slot) =>
        buildClockFace(
          // `getDialPosition` is its own inverse, so it also maps a dial's position to the shaft's.
          (position) =>
            predictValues(pose, getDialPosition(position, slot, mounting))[slot] - predictValues(pose, 'top')[slot],
        ),
      ),
    projectValues(values, shaftPosition) {
      const { first, second } = buildDialPair((slot) => {
        const sign = getDialPosition(shaftPosition, slot, mounting) === shaftPosition ? 1 : -1;
        return { ...NO_AMPLITUDE, verticalMm: sign * (values[slot] - predictValue(slot, NO_AMPLITUDE, shaftPosition)) };
      });
      return {
        angleDeg: CLOCK_ANGLES_DEG[shaftPosition],
        line: getPlaneLine(computeValues(first, second), 'vertical'),
      };
    },
  };
}

/** The values and their ± that dial readings or typed results give for `distances`. */
export function evaluateManualSource(source: ManualSource, distances: InstrumentDistances): AlignmentEstimate {
  if (source.method === 'typed') {
    return { values: projectToFeet(source.values, getFootPositions(distances)), uncertainty: null };
  }
  if (distances.instrument !== source.method) {
    throw new RangeError(
      `source.method = ${source.method} does not match distances.instrument = ${distances.instrument}`,
    );
  }
  return createDialModel(source, distances).estimateAlignment();
}
