import assert from 'node:assert/strict';

import fc from 'fast-check';

import { connectTestKit } from '../../../dev/testing/testBluetooth';
import { toRadians } from '../alignment';
import { subscribeToBeamSamples } from '../capture/beamSample';
import { runCaptureTask } from '../capture/captureTasks';
import { createSampleTrace } from '../capture/sampleTrace';
import { createSampleWindow } from '../capture/sampleWindow';
import { createLaserLiveSource } from '../corrections/laserLiveSource';
import { createMachine, DEFAULT_SETTINGS } from '../domain';
import { createSession } from '../session/createSession';
import { reduceSession } from '../session/sessionReducer';
import { toBeamReading } from './beamReading';

const MAX_AGE_MS = 500;
const MOVING_MEAN_MS = 250;
const TOLERANCE_MM = 0.002;

const setUnitFaults = (faults) => (job, role) => job.controls.setFaults(role, faults);
const setPhoneState = (state) => (job) => job.controls.setPhoneState(state);

/** Faults under which nothing may be captured or shown as live. */
const BLOCKING_FAULTS = {
  'a drop': setUnitFaults({ isAbsent: true }),
  'a silent stall': setUnitFaults({ isStalled: true }),
  'failed connects': (job, role) => {
    job.controls.setFaults(role, { isAbsent: true });
    job.controls.setFaults(role, { isAbsent: false, failedConnectCount: 1000 });
  },
  'callbacks 0.7 s late': setUnitFaults({ callbackDelayMs: 700 }),
  'callbacks of both units 0.7 s late': (job) =>
    ['S', 'M'].forEach((role) => job.controls.setFaults(role, { callbackDelayMs: 700 })),
  'the loss of all packets': setUnitFaults({ lossRatio: 1 }),
  'only malformed packets': setUnitFaults({ malformedRatio: 1 }),
  'a beam out of range': setUnitFaults({ isOutOfRange: true }),
  'the radio off': setPhoneState({ radio: 'off' }),
  'a denied permission': setPhoneState({ permission: 'denied' }),
  'a drop and a suspension past the deadline': (job, role) => {
    job.controls.setFaults(role, { isAbsent: true });
    job.clock.skipTime(45_000);
    job.controls.resumeApp();
  },
};

const TOLERATED_FAULTS = {
  'callbacks 0.2 s late': setUnitFaults({ callbackDelayMs: 200 }),
  'some lost packets': setUnitFaults({ lossRatio: 0.2 }),
  'duplicated packets': setUnitFaults({ duplicateRatio: 0.5 }),
  'some malformed packets': setUnitFaults({ malformedRatio: 0.2 }),
  'a low battery': setUnitFaults({ batteryPct: 4 }),
};

const FAULTS = { ...BLOCKING_FAULTS, ...TOLERATED_FAULTS };

/** A laser job on the production capture and live-correction code. Its methods assert that no value is stale. */
async function startJob(seed) {
  const { clock, controls, kitLink } = await connectTestKit(seed);
  const { simulator } = controls;
  simulator.applyChanges({ kit: { noiseMm: 0, angleNoiseDeg: 0 } });
  const { distances } = simulator.state.getState().machine;
  const machine = createMachine({ id: 'machine', name: 'Pump', demo: false, createdAt: 0, distances });
  const sampleWindow = createSampleWindow({ kitLink, clock });
  const trace = createSampleTrace();
  const trueStates = [];
  let session = { ...createSession('session', machine, DEFAULT_SETTINGS, 0), state: 'measuring' };
  let lastSampleTimeMs = 0;

  function recordTrueState() {
    if (trueStates.length > 0) trueStates.at(-1).endMs = clock.getTimeMs();
    const beams = toBeamReading(simulator.takeSample());
    const { vOffsetMm, hOffsetMm } = simulator.getTrueValues();
    const offsetMm = vOffsetMm * Math.cos(toRadians(beams.angleDeg)) + hOffsetMm * Math.sin(toRadians(beams.angleDeg));
    trueStates.push({ ...beams, offsetMm, endMs: Infinity });
  }

  /** Asserts that `value` lies within the true values of `key` since `sinceMs`. */
  function assertRecentValue(key, value, sinceMs) {
    const values = trueStates.filter(({ endMs }) => endMs >= sinceMs).map((state) => state[key]);
    const isRecent = value >= Math.min(...values) - TOLERANCE_MM && value <= Math.max(...values) + TOLERANCE_MM;
    if (!isRecent) assert.fail(`${key} = ${value} is outside the recent true values ${values}`);
  }

  recordTrueState();
  const subscriptions = [
    sampleWindow.subscribe(() => undefined),
    subscribeToBeamSamples(kitLink, (sample) => {
      assert(
        clock.getTimeMs() - sample.timeMs < MAX_AGE_MS && sample.timeMs > lastSampleTimeMs,
        'sample.timeMs is old',
      );
      lastSampleTimeMs = sample.timeMs;
      trace.addSample(sample);
    }),
  ];

  return {
    clock,
    controls,
    asFoundValues: simulator.getTrueValues(),
    getSession: () => session,
    /** Turns the shaft while measuring, and adds a shim while correcting. */
    moveMachine() {
      if (session.state === 'measuring') simulator.turnShaftBy(47);
      else simulator.changeShims('front', 0.2);
      recordTrueState();
    },
    /** Takes a reading, or reads the live value. Returns whether the app allowed it. */
    consumeValue() {
      const timeMs = clock.getTimeMs();
      if (session.state === 'correcting') {
        const reading = createLaserLiveSource(sampleWindow, session.measurements[0]).getReading();
        if (reading.state === 'ready')
          assertRecentValue('offsetMm', reading.line.offsetMm, timeMs - MAX_AGE_MS - MOVING_MEAN_MS);
        return reading.state === 'ready';
      }
      const snapshot = sampleWindow.getSnapshot();
      const outcome = runCaptureTask(
        { task: 'reading', readings: session.readings, trace, distances },
        snapshot,
        timeMs,
      );
      if (!outcome) return false;
      assert.equal(outcome.kind, 'accepted');
      ['angleDeg', 'sMm', 'mMm'].forEach((key) =>
        assertRecentValue(key, snapshot.stableReading[key], timeMs - MAX_AGE_MS),
      );
      session = reduceSession(reduceSession(session, outcome.event, timeMs), { type: 'correctionStarted' }, timeMs);
      return true;
    },
    /** Ends all faults, and answers the prompts as a user who has not touched the units. */
    async recoverKit() {
      controls.clearFaults();
      controls.resumeApp();
      const deadlineMs = clock.getTimeMs() + 15_000;
      do {
        assert(clock.getTimeMs() < deadlineMs, `The kit did not recover: phase = ${kitLink.getState().phase}`);
        if (kitLink.getState().phase === 'lost') kitLink.reconnect();
        if (kitLink.aim.isAimUnconfirmed()) kitLink.aim.confirmAim();
        await clock.advanceTimeAsync(700);
      } while (sampleWindow.getSnapshot().state !== 'stable');
    },
    async closeJob() {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      kitLink.disconnect();
      await clock.advanceTimeAsync(0);
      const { openResourceCount, violations } = controls.getActivity();
      expect([clock.getTimerCount(), openResourceCount, violations]).toEqual([0, 0, []]);
    },
  };
}

async function completeMeasurement(job) {
  for (let turnCount = 0; job.getSession().state === 'measuring'; turnCount += 1) {
    assert(turnCount < 8, `No measurement after turnCount = ${turnCount}`);
    job.moveMachine();
    await job.recoverKit();
    job.consumeValue();
  }
  for (const [key, value] of Object.entries(job.getSession().measurements[0].values)) {
    assert(Math.abs(value - job.asFoundValues[key]) < TOLERANCE_MM, `${key} = ${value} is not the true value`);
  }
}

async function finishJob(job) {
  await completeMeasurement(job);
  job.moveMachine();
  await job.recoverKit();
  expect(job.consumeValue()).toBe(true);
  await job.closeJob();
}

/** Moves the machine as the fault begins, and returns whether a value was usable in the 5 s from `MAX_AGE_MS` on. */
async function runFaultScenario(job, faultName, role) {
  FAULTS[faultName](job, role);
  job.moveMachine();
  await job.clock.advanceTimeAsync(MAX_AGE_MS);
  const outcomes = [];
  for (let index = 0; index < 100; index += 1) {
    outcomes.push(job.consumeValue());
    await job.clock.advanceTimeAsync(50);
  }
  return outcomes.includes(true);
}

describe.each(Object.keys(FAULTS))('with %s', (faultName) => {
  test.each(['S', 'M'])(
    'on the %s unit, Measure keeps its reading, captures nothing stale and continues',
    async (role) => {
      const job = await startJob();
      await job.recoverKit();
      expect(job.consumeValue()).toBe(true);
      const [firstReading] = job.getSession().readings;
      job.moveMachine();
      await job.recoverKit();

      expect(await runFaultScenario(job, faultName, role)).toBe(faultName in TOLERATED_FAULTS);
      await finishJob(job);
      expect(job.getSession().measurements[0].source.readings[0]).toEqual(firstReading);
    },
  );

  test.each(['S', 'M'])('on the %s unit, Correct shows nothing stale as live and continues', async (role) => {
    const job = await startJob();
    await completeMeasurement(job);
    expect(await runFaultScenario(job, faultName, role)).toBe(faultName in TOLERATED_FAULTS);
    await finishJob(job);
  });
});

test('1,000 random fault sequences lose no reading, use no stale value and leak nothing', async () => {
  const stepArbitrary = fc.record({
    clearsFaults: fc.boolean(),
    faultName: fc.option(fc.constantFrom(...Object.keys(FAULTS))),
    role: fc.constantFrom('S', 'M'),
    movesMachine: fc.boolean(),
    durationMs: fc.constantFrom(0, 30, 260, 520, 1400, 1400, 3300),
  });
  const stepsArbitrary = fc.array(stepArbitrary, { minLength: 2, maxLength: 7 });
  let consumedValueCount = 0;

  async function runSequence(seed, startsInCorrect, steps) {
    const job = await startJob(seed);
    await (startsInCorrect ? completeMeasurement(job) : job.recoverKit());
    let readings = [];
    for (const { clearsFaults, faultName, role, movesMachine, durationMs } of steps) {
      if (clearsFaults) job.controls.clearFaults();
      if (faultName) FAULTS[faultName](job, role);
      if (movesMachine) job.moveMachine();
      await job.clock.advanceTimeAsync(durationMs);
      if (job.consumeValue()) consumedValueCount += 1;
      if (job.getSession().readings.length > readings.length) ({ readings } = job.getSession());
    }
    await finishJob(job);
    expect(job.getSession().measurements[0].source.readings.slice(0, readings.length)).toEqual(readings);
  }

  await fc.assert(fc.asyncProperty(fc.nat(), fc.boolean(), stepsArbitrary, runSequence), { seed: 1, numRuns: 1000 });
  expect(consumedValueCount).toBeGreaterThan(500);
}, 300_000);
