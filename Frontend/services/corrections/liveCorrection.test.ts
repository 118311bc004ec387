import fc from 'fast-check';

import {
  createCorrectionJob,
  createUniformArbitrary,
  randomMachineArbitrary,
} from '../../../dev/testing/correctionJob';
import { DEFAULT_CORRECTION_SETUP, PLANE_KEYS } from '../domain';
import { computeSessionOutcome } from '../session/sessionResults';
import { createLaserLiveSource } from './laserLiveSource';
import { createLiveCorrection } from './liveCorrection';
import { startMoveAnnouncer } from './moveAnnouncer';
import { createProgressRecorder } from './progressRecorder';

/** Opens a correction as the screen does. A second call on the same job stands for a restart of the app. */
function openCorrection(job) {
  job.dispatchEvent({ type: 'correctionStarted' });
  const measurement = job.getMeasurement();
  const inputs = { plan: job.getPlan(), plane: 'vertical', uncertainty: measurement.uncertainty };
  const correction = createLiveCorrection({
    inputs,
    savedPose: job.getSession().correctionLog.trackedPose,
    measuresAngle: true,
  });
  const recorder = createProgressRecorder({
    ...correction,
    dispatchEvent: async (event) => job.dispatchEvent(event),
    correctionCount: 1,
    clock: job.clock,
  });
  let stopTracking;
  function getSettledView() {
    job.clock.advanceTime(350);
    return correction.view.getState();
  }
  return {
    ...correction,
    recorder,
    getSettledView,
    showPlane(plane, angleDeg, source = createLaserLiveSource(job.sampleWindow, measurement)) {
      stopTracking?.();
      stopTracking = correction.startTracking(source, { ...inputs, plane });
      job.simulator.turnShaftTo(angleDeg);
      return getSettledView();
    },
    applyDisplayedMoves() {
      job.applyWordedMoves(correction.view.getState().moves);
      return getSettledView();
    },
  };
}

function startCorrection(options = {}, anglesDeg = [200, 260, 320]) {
  const job = createCorrectionJob(options);
  job.takeMeasurement(anglesDeg);
  return { job, correction: openCorrection(job) };
}

function computeWorstError(job, values, plane) {
  return Math.max(
    ...Object.values(PLANE_KEYS[plane]).map((key) => Math.abs(values[key] - job.simulator.getTrueValues()[key])),
  );
}

test('live values follow the true pose within 0.01 mm, also when shimming shifts the machine sideways', () => {
  fc.assert(
    fc.property(
      randomMachineArbitrary,
      createUniformArbitrary(-0.15, 0.15),
      createUniformArbitrary(0, 360),
      fc.tuple(fc.constantFrom(0, 180), fc.constantFrom(90, 270), createUniformArbitrary(-2, 2)),
      (machine, shimSideShiftRatio, startDeg, [verticalDeg, horizontalDeg, errorDeg]) => {
        const { job, correction } = startCorrection({ machine: { ...machine, shimSideShiftRatio } }, [
          startDeg,
          startDeg - 45,
          startDeg - 90,
        ]);
        for (const [plane, angleDeg] of [
          ['vertical', verticalDeg],
          ['horizontal', horizontalDeg + errorDeg],
        ]) {
          const initialView = correction.showPlane(plane, angleDeg);
          expect(initialView.mode).toBe('live');
          expect(computeWorstError(job, initialView.result.measured, plane)).toBeLessThan(0.01);
          const finalView = correction.applyDisplayedMoves();
          expect(finalView.isWithinTolerance).toBe(true);
          expect(computeWorstError(job, finalView.result.measured, plane)).toBeLessThan(0.01);
        }
        expect(job.isTrulyAligned()).toBe(true);
        expect(computeWorstError(job, correction.getProgress().reportableValues, 'vertical')).toBeLessThan(0.01);
      },
    ),
    { seed: 11, numRuns: 150 },
  );
});

test.each([
  [2, 'live'],
  [182, 'live'],
  [2.2, 'estimate'],
  [315, 'estimate'],
  [46, 'computed'],
  [90, 'computed'],
])('at %p°, the vertical is %s', (angleDeg, mode) => {
  expect(startCorrection({}, [120, 180, 240]).correction.showPlane('vertical', angleDeg).mode).toBe(mode);
});

test('estimates align a machine in both planes, yet are never green and never reported', () => {
  const { job, correction } = startCorrection();
  for (const [plane, angleDeg] of [
    ['vertical', 30],
    ['horizontal', 60],
  ]) {
    correction.showPlane(plane, angleDeg);
    expect(correction.applyDisplayedMoves()).toMatchObject({
      mode: 'estimate',
      status: 'inconclusive',
      isWithinTolerance: true,
    });
    expect(correction.getProgress().reportableValues).toBeNull();
  }
  expect(job.isTrulyAligned()).toBe(true);
  expect(correction.showPlane('horizontal', 90).status).toBe('ok');
  expect(correction.getProgress().reportableValues).toBeNull();
});

test('shims fitted by the computed moves do not leak into a horizontal estimate', () => {
  const { job, correction } = startCorrection({}, [120, 180, 240]);
  const computedView = correction.showPlane('vertical', 55);
  expect(correction.applyDisplayedMoves().moves).toEqual(computedView.moves);
  expect(computeWorstError(job, correction.showPlane('horizontal', 55).result.measured, 'horizontal')).toBeLessThan(
    0.01,
  );
});

test('a finished vertical is held through a slow turn with pauses, and across a restart', async () => {
  const { job, correction } = startCorrection({ machine: { shimSideShiftRatio: 0.5 } });
  correction.showPlane('vertical', 0);
  correction.applyDisplayedMoves();
  for (const angleDeg of [10, 30, 44, 70])
    expect(correction.showPlane('vertical', angleDeg)).toMatchObject({ mode: 'held', status: 'inconclusive' });
  await correction.recorder.saveProgress();

  const resumed = openCorrection(job);
  expect(computeWorstError(job, resumed.showPlane('horizontal', 88).result.measured, 'horizontal')).toBeLessThan(0.002);
  expect(computeWorstError(job, resumed.getProgress().reportableValues, 'vertical')).toBeLessThan(0.002);
});

test('shims changed between the clock positions withdraw the held vertical from the report', () => {
  const { job, correction } = startCorrection();
  correction.showPlane('vertical', 0);
  correction.applyDisplayedMoves();
  correction.showPlane('vertical', 30);
  expect(correction.getProgress().reportableValues).not.toBeNull();
  job.simulator.changeShims('front', 0.3);
  correction.getSettledView();
  correction.showPlane('horizontal', 90);
  correction.applyDisplayedMoves();
  expect(correction.getProgress().reportableValues).toBeNull();
});

test.each([
  ['stale', (job) => job.setPhase('reconnecting')],
  ['outOfRange', (job) => job.simulator.shiftBeam('S', 40)],
  ['backlash', (job) => job.simulator.applyChanges({ kit: { mountingErrorDeg: 1.5 } })],
])('a %s reading is neither live nor green', (reason, causeFault) => {
  const { job, correction } = startCorrection();
  correction.showPlane('vertical', 0);
  expect(correction.applyDisplayedMoves().status).toBe('ok');
  causeFault(job);
  expect(correction.getSettledView()).toMatchObject({ mode: 'held', status: 'inconclusive', reading: { reason } });
});

test('a plane that is pushed by its held values is not reported as live', () => {
  const { correction } = startCorrection();
  correction.showPlane('vertical', 90);
  correction.showPlane('vertical', 0);
  correction.applyDisplayedMoves();
  expect(correction.showPlane('horizontal', 0).mode).toBe('held');
  correction.applyDisplayedMoves();
  expect(correction.getProgress().reportableValues).toBeNull();
});

test('noise never lifts a live move above its limit, while a move the wrong way does lengthen it', () => {
  const limits = { ...DEFAULT_CORRECTION_SETUP.limits, rear: { shimsMm: null, leftRoomMm: 0.4, rightRoomMm: null } };
  const { job, correction } = startCorrection({ noiseMm: 0.002, setup: { limits } });
  correction.showPlane('horizontal', 90);
  const amountsMm = Array.from({ length: 50 }, () => correction.getSettledView().moves[1].move.amountMm);
  expect(Math.max(...amountsMm)).toBe(0.4);
  job.simulator.moveSideways('rear', 0.3);
  expect(correction.getSettledView().moves[1].move).toEqual({ direction: 'left', amountMm: expect.closeTo(0.7, 1) });
});

test('losing the reference part-way withdraws the live values', () => {
  const { correction } = startCorrection();
  correction.showPlane('vertical', 0);
  expect(correction.showPlane('vertical', 0, null).mode).toBe('held');
  expect(correction.getProgress().reportableValues).toBeNull();
});

test('the recorder saves steady live values, and nothing while the machine rests', async () => {
  const { job, correction } = startCorrection({ noiseMm: 0.001 });
  correction.recorder.startRecording(() => undefined);
  for (const [plane, angleDeg] of [
    ['vertical', 0],
    ['horizontal', 90],
  ]) {
    correction.showPlane(plane, angleDeg);
    correction.applyDisplayedMoves();
  }
  await job.clock.advanceTimeAsync(1000);
  const session = job.getSession();
  expect(computeSessionOutcome(session)).toMatchObject({ asLeftBasis: 'live', asLeft: { status: 'ok' } });
  await job.clock.advanceTimeAsync(5000);
  expect(job.getSession()).toBe(session);
});

test('the announcer speaks each change once, and does not call an estimate in tolerance', () => {
  const { job, correction } = startCorrection(
    { noiseMm: 0.0005, machine: { pose: { vOffsetMm: 0.125, vAngle: 0.05, hOffsetMm: -0.2, hAngle: 0 } } },
    [180, 270, 0],
  );
  const spokenTexts = [];
  correction.showPlane('vertical', 0);
  startMoveAnnouncer({
    getView: correction.view.getState,
    speakText: (text) => spokenTexts.push(text),
    clock: job.clock,
    unit: 'mm',
  });
  for (const act of [
    () => undefined,
    () => job.simulator.changeShims('rear', -0.5),
    () => correction.applyDisplayedMoves(),
    () => correction.showPlane('horizontal', 70),
    () => correction.applyDisplayedMoves(),
  ]) {
    act();
    job.clock.advanceTime(15_000);
  }
  expect(spokenTexts).toEqual([
    'Front feet, remove 0.30 millimetres. Rear feet, remove 0.50 millimetres.',
    'Front feet, remove 0.30 millimetres. Rear feet, no change.',
    'In tolerance. Stop.',
    'Estimate. Front feet, right 0.20 millimetres. Rear feet, right 0.20 millimetres.',
    'Stop, and re-measure to check.',
  ]);
});
