import {
  ALIGNED_BEAMS,
  computeBeamValues,
  createLaserEvent,
  createOffsetEvent,
  createTestReport,
  JOB_DISTANCES,
  MISALIGNED_BEAMS,
} from '../../../dev/testing/reportFixtures';
import { LIVE_JOB } from '../../../dev/testing/reportJobs';
import { evaluateManualSource } from '../alignment';
import { describeReportVerdict } from '../report/verdict';

const REPEAT = { type: 'measurementRequested' };

function createDialJob({ sideMm = 0, sagMm = 0 }) {
  const distances = { instrument: 'reverseDial', ...JOB_DISTANCES };
  const source = {
    method: 'reverseDial',
    setup: {
      mounting: 'together',
      faceSide: 'near',
      resolutionMm: 0.01,
      sagMm: { first: sagMm, second: sagMm },
      input: 'keyboard',
    },
    readings: {
      first: { top: 0, right: sideMm, bottom: 0, left: sideMm },
      second: { top: 0, right: 0, bottom: 0, left: 0 },
    },
  };
  return {
    machine: { otherDistances: [distances] },
    settings: { instrument: 'reverseDial' },
    events: [{ type: 'measurementCompleted', source, estimate: evaluateManualSource(source, distances) }],
  };
}

test.each([
  ['runs that agree', { events: [createOffsetEvent(0.03), REPEAT, createOffsetEvent(0)] }, 'ok', /as found\.$/],
  [
    'runs that disagree',
    { events: [createOffsetEvent(0.2), REPEAT, createOffsetEvent(0)] },
    'inconclusive',
    /runs differ/,
  ],
  [
    'a third run that confirms the second',
    { events: [0.2, 0, 0.01].flatMap((offsetMm) => [REPEAT, createOffsetEvent(offsetMm)]) },
    'ok',
    /as found\.$/,
  ],
  [
    'a declared move',
    { events: [createOffsetEvent(0.2), REPEAT, createOffsetEvent(0), { type: 'moveDeclared' }] },
    'ok',
    /correction\.$/,
  ],
  [
    'a failing run that disagrees',
    { events: [createOffsetEvent(0), REPEAT, createLaserEvent(MISALIGNED_BEAMS)] },
    'fail',
    /runs differ/,
  ],
  [
    'a soft foot that was not fixed',
    { events: [createOffsetEvent(0), { type: 'correctionDataChanged', log: { footLiftsMm: { rearLeft: 0.2 } } }] },
    'ok',
    /soft foot/,
  ],
  ['valid dial readings', createDialJob({}), 'ok', /as found\.$/],
  ['dial readings that break the validity rule', createDialJob({ sideMm: 0.08 }), 'inconclusive', /validity check/],
  ['dial readings without a sag', createDialJob({ sagMm: null }), 'ok', /No bracket sag/],
])('the as-left status after %s', (_name, job, status, basisPattern) => {
  const { snapshot } = createTestReport(job).report;
  expect(snapshot.outcome.asLeft.status).toBe(status);
  expect(describeReportVerdict(snapshot)).toMatchObject({ tone: status, basis: expect.stringMatching(basisPattern) });
});

test('live as-left values name the plane that was never live', () => {
  const pose = computeBeamValues(ALIGNED_BEAMS);
  const trackedPose = { pose, basis: { vertical: 'live', horizontal: 'measured' } };
  const events = [...LIVE_JOB.events, { type: 'correctionDataChanged', log: { trackedPose } }];
  expect(describeReportVerdict(createTestReport({ events }).report.snapshot).basis).toContain(
    'The horizontal values are from before the correction.',
  );
});
