import { createCorrectionJob } from '../../../dev/testing/correctionJob';
import { classifySoftFoot } from '../alignment';
import { FEET } from '../domain';
import { computeSessionOutcome } from '../session/sessionResults';
import { DEFAULT_MACHINE_MODEL } from '../simulator/machineModel';
import { computeFootLift, findLiftBlocker, listFeetToCheck } from './softFootCheck';
import { listSoftFootFixEvents } from './softFootForm';

const toFootValues = (valuesMm) => Object.fromEntries(valuesMm.map((valueMm, index) => [FEET[index], valueMm]));

function takeSnapshot(job) {
  job.waitUntilSettled();
  return job.sampleWindow.getSnapshot();
}

test.each(
  FEET.flatMap((foot) => [
    [foot, 0],
    [foot, 180],
  ]),
)('the lift of the %s foot is found at %p°', (softFoot, angleDeg) => {
  const distances = { sToM: 300, couplingToM: 60, mToFrontFeet: 200, frontToRearFeet: 400 };
  const feet = { ...DEFAULT_MACHINE_MODEL.feet, [softFoot]: { gapMm: 0.2, isLoose: false } };
  const job = createCorrectionJob({ machine: { distances, feet } });
  job.simulator.turnShaftTo(angleDeg);
  for (const foot of FEET) {
    const tightReading = takeSnapshot(job).stableReading;
    job.simulator.setFootLoose(foot, true);
    expect(computeFootLift(tightReading, takeSnapshot(job).stableReading, distances, foot)).toBeCloseTo(
      foot === softFoot ? 0.2 : 0,
      2,
    );
    job.simulator.setFootLoose(foot, false);
  }
});

test('a lift is read only at 12 or 6 o’clock, with the shaft where it was', () => {
  const job = createCorrectionJob();
  const tightSnapshot = takeSnapshot(job);
  expect(findLiftBlocker(tightSnapshot, null)).toBeNull();
  job.simulator.turnShaftTo(1);
  expect(findLiftBlocker(takeSnapshot(job), tightSnapshot.stableReading)).toBe('shaftTurned');
  job.simulator.turnShaftTo(90);
  expect(findLiftBlocker(takeSnapshot(job), null)).toBe('wrongPosition');
});

test.each([
  [[0, 0.05, 0.02], null],
  [[0, 0.05, 0.02, 0], 'none'],
  [[0, 0.06, 0, 0], 'single'],
  [[0.1, 0, 0, 0.1], 'diagonal'],
  [[0, 0.1, 0.1, 0], 'diagonal'],
  [[0, 0, 0.1, 0.1], 'sameEnd'],
  [[0, 0.1, 0, 0.1], 'sameSide'],
  [[0.1, 0.1, 0.1, 0], 'widespread'],
])('the feet %p have the pattern %p', (valuesMm, pattern) => {
  expect(classifySoftFoot(toFootValues(valuesMm), 0.05)).toBe(pattern);
});

test('a further check covers the soft and unchecked feet, or else all four', () => {
  expect(listFeetToCheck(toFootValues([0, 0.2, 0]), 0.05)).toEqual(['frontRight', 'rearRight']);
  expect(listFeetToCheck(toFootValues([0, 0, 0, 0]), 0.05)).toEqual(FEET);
});

test('a shim fitted after a measurement makes that measurement out of date', () => {
  const job = createCorrectionJob();
  job.takeMeasurement();
  listSoftFootFixEvents(job.getSession(), { gapsMm: { rearLeft: 0.2 }, limitMm: 0.05 }, 'rearLeft', [0.2]).forEach(
    job.dispatchEvent,
  );
  expect(job.getSession()).toMatchObject({
    state: 'measuring',
    correctionSetup: { softFootShimsMm: { rearLeft: [0.2] } },
  });
  expect(computeSessionOutcome(job.getSession()).asLeftBasis).toBe('unverified');
});

test('live values from before a shim are not held after it', () => {
  const job = createCorrectionJob();
  job.takeMeasurement();
  job.dispatchEvent({ type: 'correctionStarted' });
  const trackedPose = { pose: job.getPlan().goalPose, basis: { vertical: 'live', horizontal: 'live' } };
  job.dispatchEvent({ type: 'correctionDataChanged', log: { trackedPose } });
  listSoftFootFixEvents(job.getSession(), { gapsMm: { rearLeft: 0.2 }, limitMm: 0.05 }, 'rearLeft', [0.2]).forEach(
    job.dispatchEvent,
  );
  expect(job.getSession().correctionLog.trackedPose.basis).toEqual({
    vertical: 'unobserved',
    horizontal: 'unobserved',
  });
});
