import { createCorrectionJob } from '../../../dev/testing/correctionJob';
import { JOB_DISTANCES } from '../../../dev/testing/reportFixtures';
import { needsChangeCause } from './distanceChange';

const POSE = { vOffsetMm: 0.125, vAngle: 0.05, hOffsetMm: 0, hAngle: 0 };
const DISTANCES = { instrument: 'laser', ...JOB_DISTANCES };
const READING = { index: 1, takenAt: 0, angleDeg: 0, sMm: 0, mMm: 0 };

function createJob() {
  const job = createCorrectionJob({ machine: { pose: POSE, distances: JOB_DISTANCES } });
  function changeDistances(changes, cause) {
    job.dispatchEvent({ type: 'steppedBack' });
    job.dispatchEvent({ type: 'distancesReopened' });
    job.dispatchEvent({ type: 'distancesConfirmed', distances: { ...job.getSession().distances, ...changes }, cause });
    return job.getSession();
  }
  return { ...job, changeDistances };
}

test('a typo recalculates the feet and returns to Results', () => {
  const job = createJob();
  job.takeMeasurement();
  expect(job.changeDistances({ frontToRearFeet: 600 }, 'typo')).toMatchObject({
    state: 'results',
    measurements: [{ distances: { frontToRearFeet: 600 }, values: { rearVMm: expect.closeTo(0.6, 2) } }],
  });
});

test.each([
  [undefined, 'distances', [READING]],
  ['typo', 'measuring', [READING]],
  ['remount', 'measuring', []],
])('with a partial set, the cause %s leads to %s', (cause, state, readings) => {
  const job = createJob();
  job.dispatchEvent({ type: 'readingCaptured', reading: READING });
  expect(job.changeDistances({ sToM: 250 }, cause)).toMatchObject({ state, readings });
});

describe('after a remount that has no readings yet', () => {
  function createRemountedJob() {
    const job = createJob();
    job.takeMeasurement();
    job.changeDistances({ sToM: 2500 }, 'remount');
    return job;
  }

  test('a typo in the new distances leaves the earlier measurement alone', () => {
    const job = createRemountedJob();
    const { measurements } = job.getSession();
    expect(needsChangeCause(job.getSession(), { ...DISTANCES, sToM: 250 })).toBe(false);
    expect(job.changeDistances({ sToM: 250 })).toMatchObject({
      state: 'measuring',
      distances: { sToM: 250 },
      measurements,
    });
  });

  test('the earlier distances can be entered again', () => {
    expect(createRemountedJob().changeDistances(DISTANCES)).toMatchObject({ state: 'results', distances: DISTANCES });
  });

  test('a typo in the foot spacing is also fixed in the earlier measurement', () => {
    const [measurement] = createRemountedJob().changeDistances({ frontToRearFeet: 600 }).measurements;
    expect(measurement).toMatchObject({ distances: { sToM: 300 }, values: { rearVMm: expect.closeTo(0.6, 2) } });
  });
});
