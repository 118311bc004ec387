import { evaluateManualSource } from '../../Frontend/services/alignment';
import {
  DEFAULT_CORRECTION_SETUP,
  type DialSetup,
  type InstrumentDistances,
  type ManualSource,
} from '../../Frontend/services/domain';
import {
  ALIGNED_BEAMS,
  computeBeamValues,
  CORRECTION_EVENTS,
  createLaserEvent,
  createSweepEvent,
  JOB_DISTANCES,
  JOB_START_MS,
  MISALIGNED_BEAMS,
  type TestJob,
} from './reportFixtures';

const DIAL_SETUP: DialSetup = {
  mounting: 'together',
  faceSide: 'near',
  resolutionMm: 0.01,
  sagMm: { first: 0.06, second: null },
  input: 'keyboard',
};

const DIAL_READINGS = {
  first: { top: 0, right: 0.21, bottom: 0.34, left: 0.13 },
  second: { top: 0, right: -0.27, bottom: -0.46, left: null },
};

function createManualJob(source: ManualSource, distances: InstrumentDistances): TestJob {
  return {
    machine: { otherDistances: [distances] },
    settings: { instrument: distances.instrument },
    events: [{ type: 'measurementCompleted', source, estimate: evaluateManualSource(source, distances) }],
  };
}

export const METHOD_JOBS = {
  laserReadings: {},
  laserSweep: { events: [createSweepEvent(MISALIGNED_BEAMS)] },
  reverseDial: createManualJob(
    { method: 'reverseDial', setup: DIAL_SETUP, readings: DIAL_READINGS },
    { instrument: 'reverseDial', ...JOB_DISTANCES },
  ),
  rimFace: createManualJob(
    { method: 'rimFace', setup: DIAL_SETUP, readings: DIAL_READINGS },
    { instrument: 'rimFace', faceDiameter: 180, couplingToM: 40, mToFrontFeet: 200, frontToRearFeet: 400 },
  ),
  typed: createManualJob(
    { method: 'typed', values: { vOffsetMm: -0.22, vAngle: 0.03, hOffsetMm: 0.04, hAngle: -0.09 } },
    { instrument: 'typed', couplingToFrontFeet: 350, frontToRearFeet: 400 },
  ),
} satisfies Record<string, TestJob>;

/** Ends in tolerance by its live values, without a re-measure. */
export const LIVE_JOB: TestJob = {
  events: [
    createLaserEvent(MISALIGNED_BEAMS),
    { type: 'correctionStarted' },
    { type: 'liveValuesRecorded', values: computeBeamValues(ALIGNED_BEAMS) },
  ],
};

export const SPECIAL_TEXT = `<b>"A" & 'B'</b> 50%_ Öl é 冷却泵 🔧`;

/** 2,000 characters, with markup, several scripts and a string too long for one line. */
export const LONGEST_NOTES = `${[SPECIAL_TEXT, '</pre><script>alert(1)</script><!--', 'W'.repeat(300), '']
  .join('\n')
  .padEnd(1990, 'Checked the base and renewed the shims. ')} Last word`;

const THERMAL_SPEC = { expansionPpmPerK: 10.6, heightMm: 280, coldCelsius: 20 };

/** Uses every optional tool, a repeat, two corrections and both laser methods. */
export const FULL_JOB: TestJob = {
  machine: {
    name: 'Boiler feed pump 2',
    tag: 'P-204B',
    location: 'Boiler house, level 1',
    correctionSetup: {
      ...DEFAULT_CORRECTION_SETUP,
      couplingDiameterMm: 160,
      target: {
        kind: 'temperature',
        stationary: { ...THERMAL_SPEC, frontHotCelsius: 110, rearHotCelsius: 110 },
        movable: { ...THERMAL_SPEC, frontHotCelsius: 45, rearHotCelsius: 45 },
      },
    },
  },
  settings: { company: { name: 'Example Rotating Services', logoUri: null } },
  events: [
    createLaserEvent([0.21, -0.44, 0.05, -0.15]),
    { type: 'measurementRequested' },
    createLaserEvent(MISALIGNED_BEAMS, [270, 315, 0, 45, 90]),
    ...CORRECTION_EVENTS,
    createLaserEvent([0.2, -0.16, 0.17, -0.08]),
    ...CORRECTION_EVENTS,
    createSweepEvent([0.2, 0.025, 0.17, -0.005], { warnings: ['outliers', 'reversal'] }),
    {
      type: 'correctionDataChanged',
      setup: { shimStacksMm: { front: [1, 0.5, 0.2], rear: [1, 0.4] }, softFootShimsMm: { rearLeft: [0.1, 0.05] } },
      log: {
        completedPreChecks: ['cleanFeet', 'runout', 'pipeStrain'],
        footLiftsMm: { frontLeft: 0.01, frontRight: 0.02, rearLeft: 0.02, rearRight: 0.01 },
        softFootFixes: [{ foot: 'rearLeft', gapMm: 0.16, addedMm: [0.1, 0.05] }],
        statedLimits: { ...DEFAULT_CORRECTION_SETUP.limits, rear: { shimsMm: 1.7, leftRoomMm: 0.8, rightRoomMm: 1.2 } },
        shimChanges: [
          { support: 'rear', changeMm: -0.3, removedMm: [0.7], removedStackMm: 0, addedMm: [0.4], stackMm: [1, 0.4] },
        ],
      },
    },
  ],
  content: {
    notes: 'Rusty shims under the rear feet were renewed.\nCheck the alignment again after 500 hours.',
    technicianLabel: 'Day shift fitter',
    signatureSvg: 'M60 160Q130 10 150 90Q160 190 220 110Q260 60 280 130Q300 170 540 90',
    signedAt: JOB_START_MS + 2 * 60 * 60_000,
  },
};
