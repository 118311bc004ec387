import { createCorrectionJob } from '../../../dev/testing/correctionJob';
import { createOffsetEvent, JOB_DISTANCES } from '../../../dev/testing/reportFixtures';
import { describeResult } from './resultAdvice';
import { gradeMeasurement } from './sessionResults';

test.each([
  ['a clear pass', [createOffsetEvent(0)], 'ok', /^The feet need no further move\.$/, 'finish', undefined],
  ['a close call', [createOffsetEvent(0.069)], 'ok', /too close to its limit to call\.$/, 'finish', undefined],
  [
    'runs that disagree',
    [createOffsetEvent(0.3), { type: 'measurementRequested' }, createOffsetEvent(0)],
    'inconclusive',
    /runs differ.*Measure again/,
    'measure',
    'moveDeclared',
  ],
  [
    'a pass that precedes a correction',
    [createOffsetEvent(0), { type: 'correctionStarted' }, { type: 'steppedBack' }],
    'inconclusive',
    /Re-measure if/,
    'measure',
    'correctionCancelled',
  ],
])('Results describes %s', (_name, events, status, messagePattern, primaryAction, statementType) => {
  const job = createCorrectionJob({ machine: { distances: JOB_DISTANCES } });
  events.forEach(job.dispatchEvent);
  const [session, measurement] = [job.getSession(), job.getMeasurement()];
  const advice = describeResult(session, measurement, gradeMeasurement(session, measurement));
  expect(advice).toMatchObject({ status, message: expect.stringMatching(messagePattern) });
  expect([advice.actionNames[0], advice.statement?.event.type]).toEqual([primaryAction, statementType]);
});
