import { computeAngleDifference } from '../alignment';
import type { Reading, SweepSample } from '../domain';
import { BIN_MS } from './sampleBins';
import { MAX_REST_RANGE_DEG } from './stability';

/** A rest keeps this much of its start, and between one and two times this much of its end. */
const REST_SEGMENT_MS = 1500;
const MAX_SAMPLE_COUNT = 8000;

/** A range of shaft angles, clockwise from `startDeg` to `endDeg`. Neither is wrapped to 360°. */
export interface Sector {
  startDeg: number;
  endDeg: number;
}

/** The samples of a sweep, or of the turns between readings, in bounded memory. */
export interface SampleTrace {
  addSample: (sample: SweepSample) => void;
  /** Discards the samples. With `reading`, the trace continues from its values and its rotation. */
  restart: (reading?: Reading) => void;
  getSamples: () => SweepSample[];
  /** Rotation along the way turned; clockwise is positive. */
  getRotationDeg: () => number;
  /** The angles reached with both beams on their detectors. */
  getSweptSector: () => Sector | null;
}

interface TraceState {
  samples: SweepSample[];
  /** The last two segments of the present rest, once that outlasts its first segment. */
  restSegments: [SweepSample[], SweepSample[]];
  restStart: SweepSample | null;
  /** One in `stride` samples is stored. It doubles whenever `samples` is full. */
  stride: number;
  receivedCount: number;
  /** The shaft angle at zero rotation. */
  originDeg: number | null;
  rotationDeg: number;
  sector: Sector | null;
}

function repeatReading(reading: Reading): SweepSample[] {
  return Array.from({ length: REST_SEGMENT_MS / BIN_MS }, (_, index) => ({
    ...reading,
    timeMs: reading.takenAt - REST_SEGMENT_MS + index * BIN_MS,
  }));
}

function createTraceState(reading?: Reading): TraceState {
  const rotationDeg = reading?.rotationDeg ?? 0;
  return {
    samples: reading ? repeatReading(reading) : [],
    restSegments: [[], []],
    restStart: null,
    stride: 1,
    receivedCount: 0,
    originDeg: reading ? reading.angleDeg - rotationDeg : null,
    rotationDeg,
    sector: null,
  };
}

function trackRotation(state: TraceState, sample: SweepSample): void {
  state.originDeg ??= sample.angleDeg;
  state.rotationDeg += computeAngleDifference(state.originDeg + state.rotationDeg, sample.angleDeg);
  if (sample.isOutOfRange) return;
  const angleDeg = state.originDeg + state.rotationDeg;
  const { startDeg = angleDeg, endDeg = angleDeg } = state.sector ?? {};
  state.sector = { startDeg: Math.min(startDeg, angleDeg), endDeg: Math.max(endDeg, angleDeg) };
}

function storeSample(state: TraceState, sample: SweepSample): void {
  if (
    !state.restStart ||
    Math.abs(computeAngleDifference(state.restStart.angleDeg, sample.angleDeg)) > MAX_REST_RANGE_DEG
  ) {
    state.samples.push(...state.restSegments.flat());
    state.restSegments = [[], []];
    state.restStart = sample;
  }
  const [, lastSegment] = state.restSegments;
  const isWithinSegment = (start = sample): boolean => Math.abs(sample.timeMs - start.timeMs) < REST_SEGMENT_MS;
  if (isWithinSegment(state.restStart)) state.samples.push(sample);
  else if (isWithinSegment(lastSegment[0])) lastSegment.push(sample);
  else state.restSegments = [lastSegment, [sample]];

  if (state.samples.length < MAX_SAMPLE_COUNT) return;
  state.samples = state.samples.filter((_, index) => index % 2 === 0);
  state.stride *= 2;
}

export function createSampleTrace(initialReading?: Reading): SampleTrace {
  let state = createTraceState(initialReading);
  return {
    addSample(sample) {
      trackRotation(state, sample);
      state.receivedCount += 1;
      if (state.receivedCount % state.stride === 0) storeSample(state, sample);
    },
    restart(reading) {
      state = createTraceState(reading);
    },
    getSamples: () => [...state.samples, ...state.restSegments.flat()],
    getRotationDeg: () => state.rotationDeg,
    getSweptSector: () => state.sector,
  };
}
