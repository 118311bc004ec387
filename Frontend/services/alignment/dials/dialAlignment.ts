import {
  type AlignmentValues,
  buildClockFace,
  type ClockPosition,
  type DialSetup,
  type Distances,
  type Sinusoid,
} from '../../domain';
import { fitDial } from './dialFit';
import { convertAmplitudesToValues } from './dialGeometry';

/**
 * Any three or all four readings of one dial, by that dial's own position and from any zero. Pushed in is
 * positive. `sagMm` is how much the bracket's sag lowers the bottom reading.
 */
export type DialReadings = Partial<Record<`${ClockPosition}Mm` | 'sagMm', number | null>>;

export interface ReverseDialReadings {
  stationaryDial: DialReadings;
  movableDial: DialReadings;
}

export interface RimFaceReadings {
  rimDial: DialReadings;
  faceDial: DialReadings;
  faceDiameterMm: number;
  /** Defaults to `near`, the hub face nearer the stationary machine. */
  faceSide?: DialSetup['faceSide'];
}

function fitDialReadings(dial: DialReadings): Sinusoid {
  return fitDial(
    buildClockFace((position) => dial[`${position}Mm`] ?? null),
    dial.sagMm ?? 0,
    0,
  ).sinusoid;
}

/** The eight unrounded values. Throws `SingularFitError` when a dial has fewer than three readings. */
export function computeReverseDialAlignment(dials: ReverseDialReadings, distances: Distances): AlignmentValues {
  const amplitudes = { first: fitDialReadings(dials.stationaryDial), second: fitDialReadings(dials.movableDial) };
  return convertAmplitudesToValues(amplitudes, { ...distances, instrument: 'reverseDial' }, 'near');
}

/** The eight unrounded values. Throws `SingularFitError` when a dial has fewer than three readings. */
export function computeRimFaceAlignment(dials: RimFaceReadings, distances: Omit<Distances, 'sToM'>): AlignmentValues {
  const { faceDiameterMm, faceSide = 'near' } = dials;
  if (!(faceDiameterMm > 0)) throw new RangeError(`faceDiameterMm = ${faceDiameterMm} is not positive`);
  const amplitudes = { first: fitDialReadings(dials.rimDial), second: fitDialReadings(dials.faceDial) };
  return convertAmplitudesToValues(
    amplitudes,
    { ...distances, instrument: 'rimFace', faceDiameter: faceDiameterMm },
    faceSide,
  );
}
