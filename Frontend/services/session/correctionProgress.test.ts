import { createCorrectionJob } from '../../../dev/testing/correctionJob';
import { replaceShims } from '../alignment';
import { alignmentSessionSchema, DEFAULT_CORRECTION_SETUP, PLANES } from '../domain';
import { getPresentCorrectionData } from './correctionProgress';
import { computeSessionOutcome } from './sessionResults';

const POSE = { vOffsetMm: 0.125, vAngle: 0.05, hOffsetMm: 0.2, hAngle: 0 };
const STACKED_SETUP = { ...replaceShims(DEFAULT_CORRECTION_SETUP, 'front', [2, 0.5]), usesShimPacks: true };

function correctMachine(setup) {
  const job = createCorrectionJob({ machine: { pose: POSE }, setup });
  job.takeMeasurement();
  job.dispatchEvent({ type: 'correctionStarted' });
  const plan = job.getPlan();
  PLANES.forEach((plane) => job.applyWordedMoves(plan[plane].moves));
  return { job, plan };
}

test('a second pass may use only what the first one left', () => {
  const limits = { ...DEFAULT_CORRECTION_SETUP.limits, front: { shimsMm: 0.35, leftRoomMm: 0.25, rightRoomMm: 1 } };
  const { job } = correctMachine({ limits });
  job.takeMeasurement();
  const expectedLimits = {
    shimsMm: expect.closeTo(0.05),
    leftRoomMm: expect.closeTo(0.05),
    rightRoomMm: expect.closeTo(1.2),
  };
  expect(job.getSession().correctionSetup.limits.front).toEqual(expectedLimits);
  expect(job.getSession().correctionLog.statedLimits).toEqual(limits);
  job.takeMeasurement();
  job.dispatchEvent({ type: 'finished' });
  expect(job.getSession().correctionSetup.limits.front).toEqual(expectedLimits);
});

describe.each([
  ['a re-measure', (job) => job.takeMeasurement()],
  ['Finish', (job) => job.dispatchEvent({ type: 'finished' })],
])('at %s', (_name, endCorrection) => {
  test('confirmed shims become the stack', () => {
    const { job, plan } = correctMachine(STACKED_SETUP);
    job.dispatchEvent({ type: 'correctionDataChanged', log: { pendingShimChanges: plan.vertical.shimChanges } });
    endCorrection(job);
    const session = alignmentSessionSchema.parse(job.getSession());
    expect(session.correctionSetup.shimStacksMm).toEqual({ front: [2, 0.2] });
    expect(session.correctionLog).toMatchObject({ shimChanges: plan.vertical.shimChanges, pendingShimChanges: [] });
  });

  test('shims that were only advised leave the stack unknown', () => {
    const { job } = correctMachine(STACKED_SETUP);
    endCorrection(job);
    expect(job.getSession().correctionSetup.shimStacksMm).toEqual({});
    expect(job.getSession().correctionLog.shimChanges).toEqual([]);
  });
});

test('a side move leaves a known stack as it is', () => {
  const job = createCorrectionJob({ machine: { pose: POSE }, setup: STACKED_SETUP, noiseMm: 0.002 });
  job.takeMeasurement();
  job.dispatchEvent({ type: 'correctionStarted' });
  job.applyWordedMoves(job.getPlan().horizontal.moves);
  job.takeMeasurement();
  expect(job.getSession().correctionSetup.shimStacksMm).toEqual({ front: [2, 0.5] });
});

test('a rejected re-measure and its replacement count the moves once', () => {
  const { job } = correctMachine(replaceShims(DEFAULT_CORRECTION_SETUP, 'front', 1));
  job.takeMeasurement();
  job.dispatchEvent({ type: 'extraReadingRequested' });
  job.dispatchEvent({ type: 'measurementRejected' });
  job.takeMeasurement();
  expect(job.getSession().correctionSetup.limits.front.shimsMm).toBeCloseTo(0.7);
});

describe('stating that the machine was not moved', () => {
  const CANCEL = { type: 'correctionCancelled' };

  test('restores the measured result and keeps the known stack', () => {
    const job = createCorrectionJob({ machine: { pose: POSE }, setup: STACKED_SETUP });
    job.takeMeasurement();
    [{ type: 'correctionStarted' }, CANCEL, { type: 'finished' }].forEach(job.dispatchEvent);
    expect(computeSessionOutcome(job.getSession()).asLeftBasis).toBe('unchanged');
    expect(job.getSession().correctionSetup.shimStacksMm).toEqual({ front: [2, 0.5] });
  });

  test.each([
    ['confirmed shims', (plan) => ({ pendingShimChanges: plan.vertical.shimChanges })],
    [
      'a live move',
      (plan) => ({ trackedPose: { pose: plan.goalPose, basis: { vertical: 'live', horizontal: 'live' } } }),
    ],
    ['a recorded move', (plan) => ({ originPose: plan.goalPose })],
  ])('is refused after %s', (_name, createLog) => {
    const { job, plan } = correctMachine(STACKED_SETUP);
    job.dispatchEvent({ type: 'correctionDataChanged', log: createLog(plan) });
    job.dispatchEvent(CANCEL);
    expect(job.getSession().correctionCount).toBe(1);
  });
});

test('a typo fixed during a correction does not advise the recorded moves again', () => {
  const { job, plan } = correctMachine(STACKED_SETUP);
  const trackedPose = { pose: plan.goalPose, basis: { vertical: 'live', horizontal: 'live' } };
  job.dispatchEvent({ type: 'correctionDataChanged', log: { trackedPose } });
  job.dispatchEvent({ type: 'correctionDataChanged', ...getPresentCorrectionData(job.getSession()) });
  const distances = { ...job.getSession().distances, frontToRearFeet: 410 };
  [
    { type: 'steppedBack' },
    { type: 'distancesReopened' },
    { type: 'distancesConfirmed', distances, cause: 'typo' },
  ].forEach(job.dispatchEvent);
  expect(job.getMeasurement().distances).toEqual(distances);
  expect(job.getPlan()).toMatchObject({ vertical: { isAligned: true }, horizontal: { isAligned: true } });
  expect(job.getSession().correctionLog.trackedPose.basis).toEqual({
    vertical: 'unobserved',
    horizontal: 'unobserved',
  });
});
