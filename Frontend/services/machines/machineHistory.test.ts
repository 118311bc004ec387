import { randomUUID } from 'node:crypto';

import { CORRECTION_EVENTS, JOB_DISTANCES } from '../../../dev/testing/reportFixtures';
import { buildAlignmentValues, getFootPositions, projectToFeet } from '../alignment';
import { COLLINEAR_POSE, createMachine, DEFAULT_SETTINGS } from '../domain';
import { describeDrift, describeMovement, describeValueChange } from '../i18n/history';
import { createReport } from '../report/createReport';
import { createSession } from '../session/createSession';
import { reduceSession } from '../session/sessionReducer';
import { buildMachineHistory, computeTrend, MS_PER_DAY } from './machineHistory';
import { createTrendDiagram } from './trendDiagram';

/** Both limits are 0.07. */
const MACHINE = createMachine({
  id: randomUUID(),
  name: 'Pump',
  rpm: 2950,
  distances: JOB_DISTANCES,
  demo: false,
  createdAt: 0,
});

function createMeasurement(pose, halfWidth = 0) {
  const coupling = { ...COLLINEAR_POSE, ...pose };
  const estimate = {
    values: projectToFeet(coupling, getFootPositions(JOB_DISTANCES)),
    uncertainty: buildAlignmentValues(() => halfWidth),
  };
  return { type: 'measurementCompleted', source: { method: 'typed', values: coupling }, estimate };
}

function createCorrectedJob(pose) {
  return [createMeasurement(pose), ...CORRECTION_EVENTS, createMeasurement({})];
}

function runSession(day, events) {
  const started = createSession(randomUUID(), MACHINE, DEFAULT_SETTINGS, day * MS_PER_DAY);
  return [{ type: 'lockoutConfirmed' }, { type: 'distancesConfirmed', distances: started.distances }, ...events].reduce(
    (session, event) => reduceSession(session, event, day * MS_PER_DAY),
    started,
  );
}

function finishSession(session, timeMs = session.lastActivityAt) {
  return createReport(randomUUID(), reduceSession(session, { type: 'finished' }, timeMs), MACHINE, DEFAULT_SETTINGS);
}

/** `jobs` are oldest first, 90 days apart. */
function buildHistory(...jobs) {
  return buildMachineHistory(jobs.map((events, index) => finishSession(runSession(90 * index, events))).reverse(), []);
}

describe('movement between two jobs', () => {
  test.each([
    [{ vOffsetMm: -0.2 }, 'Motor moved down 0.23 mm'],
    [{ vOffsetMm: 0.2 }, 'Motor moved up 0.17 mm'],
    [{ hOffsetMm: 0.2 }, 'Motor moved right 0.20 mm'],
    [{ vAngle: -0.1 }, 'Rear tilted down 0.10 mm/100 mm'],
    [{ hAngle: -0.1 }, 'Rear swung left 0.10 mm/100 mm'],
  ])('left 0.03 mm high and found at %j reads "%s"', (pose, expected) => {
    const earlierJob = [
      createMeasurement({ vOffsetMm: 0.5 }),
      ...CORRECTION_EVENTS,
      createMeasurement({ vOffsetMm: 0.03 }),
    ];
    const [{ movement }] = buildHistory(earlierJob, createCorrectedJob(pose));
    expect(describeMovement(movement)).toBe('Drifted out of tolerance in 90 days');
    expect(movement.changes.map((change) => describeValueChange(change, 'mm'))).toEqual([expected]);
  });

  const targetEvent = {
    type: 'correctionDataChanged',
    setup: { target: { kind: 'coupling', values: { ...COLLINEAR_POSE, vOffsetMm: 0.3 } } },
  };
  test.each([
    [
      'a change under half the tolerance',
      [createMeasurement({ vOffsetMm: 0.05 })],
      [createMeasurement({ vOffsetMm: 0.08 })],
    ],
    ['a change within the uncertainty', [createMeasurement({})], [createMeasurement({ vOffsetMm: 0.1 }, 0.12)]],
    ['a new cold target', [createMeasurement({})], [targetEvent, createMeasurement({})]],
    [
      'a machine that was left out of tolerance',
      [createMeasurement({ vAngle: 0.3 })],
      [createMeasurement({ vAngle: 0.3 })],
    ],
  ])('%s is not drift', (_, earlierJob, laterJob) => {
    expect(describeMovement(buildHistory(earlierJob, laterJob)[0].movement)).toBe('No clear movement in 90 days');
  });

  test('a correction without a final measurement gives no comparison', () => {
    const history = buildHistory(
      [createMeasurement({}), { type: 'correctionStarted' }],
      [createMeasurement({ vOffsetMm: 0.3 })],
    );
    expect(history[0].movement).toBeNull();
  });

  test('a report without a measurement is skipped', () => {
    const history = buildHistory([createMeasurement({})], [], [createMeasurement({ vOffsetMm: 0.3 })]);
    expect(history.map(({ movement }) => movement?.dayCount)).toEqual([180, undefined, undefined]);
  });
});

describe('unfinished jobs', () => {
  const abandoned = runSession(10, [createMeasurement({ vOffsetMm: 0.3 }), { type: 'abandoned' }]);
  const laterReport = finishSession(runSession(20, createCorrectedJob({ vOffsetMm: 0.3 })));
  const listDays = (history) => history.map(({ timeMs }) => timeMs / MS_PER_DAY);

  test('open jobs and abandoned jobs with a measurement are listed in order', () => {
    const sessions = [runSession(40, []), runSession(30, [{ type: 'abandoned' }]), abandoned];
    expect(listDays(buildMachineHistory([laterReport], sessions))).toEqual([40, 20, 10]);
    expect(listDays(buildMachineHistory([laterReport], sessions, true))).toEqual([40, 20]);
  });

  test('a late report keeps the position of its job, and is listed once', () => {
    const lateReport = finishSession(abandoned, 50 * MS_PER_DAY);
    expect(listDays(buildMachineHistory([laterReport, lateReport], [abandoned]))).toEqual([20, 10]);
  });
});

describe('trend', () => {
  const STEADY_JOB = [createMeasurement({})];
  const LOW_JOB = createCorrectedJob({ vOffsetMm: -0.2 });
  const HIGH_JOB = createCorrectedJob({ vOffsetMm: 0.3 });

  test('repeated drift is reported with its common direction, even if another value was once worse', () => {
    const trend = computeTrend(buildHistory(createCorrectedJob({ hAngle: 0.9 }), LOW_JOB, STEADY_JOB, LOW_JOB));
    expect(trend.key).toBe('vOffsetMm');
    expect(describeDrift(trend.drift)).toContain('2 of the last 3 times. Each time the motor moved down');
  });

  test('drift in opposite directions names none', () => {
    const { drift } = computeTrend(buildHistory(STEADY_JOB, LOW_JOB, HIGH_JOB));
    expect(drift).toEqual({ count: 2, comparisonCount: 2, commonChange: null });
  });

  test('one drift, or drift that has stopped, gives no warning', () => {
    expect(computeTrend(buildHistory(LOW_JOB))).toBeNull();
    expect(computeTrend(buildHistory(LOW_JOB, LOW_JOB)).drift).toBeNull();
    expect(computeTrend(buildHistory(LOW_JOB, LOW_JOB, LOW_JOB, STEADY_JOB, STEADY_JOB)).drift).toBeNull();
  });

  test('the chart runs from old to new, with a high motor above a low one', () => {
    const { entries, key } = computeTrend(buildHistory(LOW_JOB, HIGH_JOB));
    const { shapes } = createTrendDiagram(entries, key, 'mil');
    const [low, high, lowWords, highWords] = ['7.9', '11.8', 'Motor low', 'Motor high'].map((text) =>
      shapes.find((shape) => shape.text === text),
    );
    expect(low.x).toBeLessThan(high.x);
    expect(high.y).toBeLessThan(low.y);
    expect(highWords.y).toBeLessThan(lowWords.y);
  });
});
