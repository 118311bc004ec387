import {
  computeTwoPlaneValues,
  createReadingsSource,
  evaluateLaserSource,
  toRadians,
} from '../../Frontend/services/alignment';
import {
  type AlignmentValues,
  type BeamFit,
  createMachine,
  DEFAULT_SETTINGS,
  type LaserSweepSource,
  type Machine,
  type Report,
  type Settings,
  type Sinusoid,
} from '../../Frontend/services/domain';
import { createReport } from '../../Frontend/services/report/createReport';
import { createSession } from '../../Frontend/services/session/createSession';
import { reduceSession, type SessionEvent } from '../../Frontend/services/session/sessionReducer';

export const JOB_START_MS = Date.UTC(2026, 2, 12, 9, 0);
const EVENT_INTERVAL_MS = 5 * 60_000;
const NOISE_COVARIANCE = { first: 0.002 ** 2, second: 0.002 ** 2, cross: 0 };
export const JOB_DISTANCES = { sToM: 300, couplingToM: 150, mToFrontFeet: 200, frontToRearFeet: 400 };

/** Vertical and horizontal components in mm of the S beam, then of the M beam. */
type BeamComponents = readonly [number, number, number, number];

/** Motor 0.125 mm high and 0.30 mm left; remove 0.30 mm at the front feet and 0.50 mm at the rear. */
export const MISALIGNED_BEAMS: BeamComponents = [0.2, -0.45, 0.05, -0.15];
/** Motor 0.02 mm low and 0.01 mm right. */
export const ALIGNED_BEAMS: BeamComponents = [-0.005, 0.025, -0.035, -0.005];

function createBeamFit([sVerticalMm, sHorizontalMm, mVerticalMm, mHorizontalMm]: BeamComponents): BeamFit {
  return {
    s: { constantMm: 0.4, verticalMm: sVerticalMm, horizontalMm: sHorizontalMm },
    m: { constantMm: -0.3, verticalMm: mVerticalMm, horizontalMm: mHorizontalMm },
  };
}

export function computeBeamValues(beams: BeamComponents): AlignmentValues {
  const fit = createBeamFit(beams);
  return computeTwoPlaneValues(fit.s, fit.m, JOB_DISTANCES);
}

export function createLaserEvent(beams: BeamComponents, anglesDeg: readonly number[] = [270, 0, 90]): SessionEvent {
  const fit = createBeamFit(beams);
  const readings = anglesDeg.map((angleDeg, index) => {
    const readBeam = ({ constantMm, verticalMm, horizontalMm }: Sinusoid): number =>
      constantMm + verticalMm * Math.cos(toRadians(angleDeg)) + horizontalMm * Math.sin(toRadians(angleDeg));
    return { index: index + 1, takenAt: JOB_START_MS, angleDeg, sMm: readBeam(fit.s), mMm: readBeam(fit.m) };
  });
  const source = createReadingsSource(readings.map((reading) => ({ ...reading, covariance: NOISE_COVARIANCE })));
  return { type: 'measurementCompleted', source, estimate: evaluateLaserSource(source, JOB_DISTANCES) };
}

/** A measurement with a vertical offset of `offsetMm` and no other misalignment. */
export function createOffsetEvent(offsetMm: number): SessionEvent {
  return createLaserEvent([offsetMm, 0, offsetMm, 0]);
}

export function createSweepEvent(beams: BeamComponents, fields: Partial<LaserSweepSource> = {}): SessionEvent {
  const source: LaserSweepSource = {
    method: 'laserSweep',
    sampleCount: 184,
    arcDeg: 126.4,
    unitAngleDifferenceDeg: 0,
    fit: createBeamFit(beams),
    covariance: { vertical: NOISE_COVARIANCE, horizontal: NOISE_COVARIANCE },
    degreesOfFreedom: 60,
    warnings: [],
    ...fields,
  };
  return { type: 'measurementCompleted', source, estimate: evaluateLaserSource(source, JOB_DISTANCES) };
}

export const CORRECTION_EVENTS: readonly SessionEvent[] = [
  { type: 'correctionStarted' },
  { type: 'measurementRequested' },
];

export interface TestJob {
  machine?: Partial<Machine>;
  settings?: Partial<Settings>;
  /** What happens between Distances and Finish. The default measures, corrects and re-measures in tolerance. */
  events?: readonly SessionEvent[];
  content?: Partial<Report>;
}

/** Runs a job through the session reducer, and returns its machine and report. */
export function createTestReport(job: TestJob = {}): { machine: Machine; report: Report } {
  const settings = { ...DEFAULT_SETTINGS, ...job.settings };
  const machine = createMachine({
    id: crypto.randomUUID(),
    name: 'Feed pump 2',
    rpm: 2950,
    distances: JOB_DISTANCES,
    demo: false,
    createdAt: JOB_START_MS,
    ...job.machine,
  });
  const started = createSession(crypto.randomUUID(), machine, settings, JOB_START_MS);
  if (!started.distances) throw new Error(`machine has no distances for instrument = ${settings.instrument}`);
  const events: SessionEvent[] = [
    { type: 'lockoutConfirmed' },
    { type: 'distancesConfirmed', distances: started.distances },
    ...(job.events ?? [createLaserEvent(MISALIGNED_BEAMS), ...CORRECTION_EVENTS, createLaserEvent(ALIGNED_BEAMS)]),
    { type: 'finished' },
  ];
  const session = events.reduce(
    (current, event, index) => reduceSession(current, event, JOB_START_MS + index * EVENT_INTERVAL_MS),
    started,
  );
  return { machine, report: { ...createReport(crypto.randomUUID(), session, machine, settings), ...job.content } };
}
