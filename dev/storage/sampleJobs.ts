import {
  type CorrectionLog,
  type CorrectionSetup,
  DEFAULT_CORRECTION_SETUP,
  type DialSetup,
  EMPTY_CORRECTION_LOG,
  limitUpdateSchema,
  type ManualEntry,
  type ShimChange,
  type TargetSpec,
} from '../../Frontend/services/domain';
import { createLaserEvent, JOB_START_MS, MISALIGNED_BEAMS, type TestJob } from '../testing/reportFixtures';
import { LIVE_JOB, METHOD_JOBS } from '../testing/reportJobs';

const POSE = { vOffsetMm: 0.125, vAngle: 0.05, hOffsetMm: -0.3, hAngle: -0.1 };
const THERMAL_SPEC = {
  expansionPpmPerK: 10.6,
  heightMm: 400,
  coldCelsius: 20,
  frontHotCelsius: 70,
  rearHotCelsius: 55,
};
const SUPPORT_LIMITS = { shimsMm: 1.5, leftRoomMm: 0.4, rightRoomMm: null };
const COVARIANCE = { first: 4e-6, second: 5e-6, cross: -1e-6 };
const SHIM_CHANGE: ShimChange = {
  support: 'rear',
  changeMm: -0.3,
  removedMm: [0.5],
  removedStackMm: 0,
  addedMm: [0.2],
  stackMm: [1, 0.2],
};

const FULL_CORRECTION_SETUP: CorrectionSetup = {
  target: { kind: 'temperature', movable: THERMAL_SPEC, stationary: { ...THERMAL_SPEC, frontHotCelsius: 120 } },
  couplingDiameterMm: 160,
  stationaryDistances: { couplingToFrontFeet: 250, frontToRearFeet: 350 },
  softFootLimitMm: 0.06,
  limits: {
    front: SUPPORT_LIMITS,
    rear: SUPPORT_LIMITS,
    stationaryFront: SUPPORT_LIMITS,
    stationaryRear: SUPPORT_LIMITS,
  },
  usesShimPacks: true,
  shimStacksMm: { front: [1, 0.5], rear: [1, 0.5] },
  softFootShimsMm: { rearLeft: [0.1, 0.05] },
};

export const FULL_CORRECTION_LOG: CorrectionLog = {
  completedPreChecks: ['cleanFeet', 'runout'],
  footLiftsMm: { frontLeft: 0.01, rearLeft: 0.16 },
  footGapsMm: { rearLeft: 0.15 },
  softFootFixes: [{ foot: 'rearLeft', gapMm: 0.15, addedMm: [0.1, 0.05] }],
  movedSupports: { vertical: ['front', 'rear'], horizontal: ['front', 'stationaryFront'] },
  statedLimits: FULL_CORRECTION_SETUP.limits,
  shimChanges: [SHIM_CHANGE],
  pendingShimChanges: [SHIM_CHANGE],
  originPose: POSE,
  trackedPose: { pose: POSE, basis: { vertical: 'live', horizontal: 'unobserved' } },
  prediction: { correctionCount: 1, goalPose: POSE, confirmedPlanes: ['vertical'] },
  limitUpdate: limitUpdateSchema.parse({
    setup: FULL_CORRECTION_SETUP,
    log: { ...EMPTY_CORRECTION_LOG, pendingShimChanges: [SHIM_CHANGE], originPose: POSE },
    updatedLimits: FULL_CORRECTION_SETUP.limits,
  }),
};

const DIAL_SETUP: DialSetup = {
  mounting: 'opposite',
  faceSide: 'far',
  resolutionMm: 0.01,
  sagMm: { first: 0.04, second: null },
  input: 'indicators',
};
const DIAL_READINGS = {
  first: { top: 0, right: 0.2, bottom: 0.1, left: -0.1 },
  second: { top: 0, right: -0.65, bottom: null, left: 0.25 },
};
const DIAL_TEXTS = { top: '0', right: '0,2', bottom: '', left: '-' };
const TYPED_TEXT = { text: '4.9', direction: 'positive' } as const;

export const SAMPLE_MANUAL_ENTRIES: ManualEntry[] = [
  {
    method: 'reverseDial',
    unit: 'mm',
    setup: DIAL_SETUP,
    texts: { first: DIAL_TEXTS, second: DIAL_TEXTS },
    captures: DIAL_READINGS,
  },
  {
    method: 'typed',
    unit: 'mil',
    values: { vOffsetMm: TYPED_TEXT, vAngle: TYPED_TEXT, hOffsetMm: TYPED_TEXT, hAngle: { text: '', direction: null } },
    angularityForm: 'gap',
    gapDiameterText: '6 1/4',
  },
];

export const SAMPLE_READING = {
  index: 1,
  takenAt: JOB_START_MS,
  angleDeg: 270,
  sMm: 0.85,
  mMm: -0.15,
  rotationDeg: 0,
  unitAngleDifferenceDeg: 0.2,
  backlashShiftMm: 0.0006,
  covariance: COVARIANCE,
};

function addTarget(job: TestJob, target: TargetSpec): TestJob {
  return { ...job, machine: { ...job.machine, correctionSetup: { ...DEFAULT_CORRECTION_SETUP, target } } };
}

/** With the default test job, one job for each measurement method, kind of target and as-left basis. */
export const SAMPLE_JOBS: TestJob[] = [
  addTarget(METHOD_JOBS.laserSweep, {
    kind: 'growth',
    growthMm: { front: 0.1, rear: 0.06, stationaryFront: 0.2, stationaryRear: 0.2 },
  }),
  METHOD_JOBS.reverseDial,
  METHOD_JOBS.rimFace,
  addTarget(METHOD_JOBS.typed, { kind: 'coupling', values: POSE }),
  {
    machine: {
      name: 'Hot oil pump',
      correctionSetup: FULL_CORRECTION_SETUP,
      toleranceOverride: { offsetMm: 0.04, angleMmPer100: 0.03 },
    },
    events: [...(LIVE_JOB.events ?? []), { type: 'correctionDataChanged', log: FULL_CORRECTION_LOG }],
  },
  {
    machine: { name: 'Demo pump', demo: true, demoScenario: 'softFoot' },
    events: [createLaserEvent(MISALIGNED_BEAMS), { type: 'correctionStarted' }],
  },
  { machine: { name: 'Unmeasured pump', rpm: null }, events: [] },
];
