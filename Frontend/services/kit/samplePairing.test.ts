import { connectTestKit } from '../../../dev/testing/testBluetooth';
import { computeAlignment, computeAngleDifference, createSweepSource, evaluateLaserSource } from '../alignment';
import { subscribeToBeamSamples } from '../capture/beamSample';
import { toBeamReading } from './beamReading';
import { createSamplePairer } from './samplePairing';

const PERIOD_MS = 50;

/** Each sample's `detectorMm` is its time, which identifies it in a pair. */
function createPairing({ speedDegPerMs = 0 } = {}) {
  const pairs = [];
  const addTimedSample = createSamplePairer((pair) => pairs.push(pair));
  const createSample = (timeMs) => ({
    angleDeg: (355 + speedDegPerMs * timeMs) % 360,
    detectorMm: timeMs,
    isOutOfRange: false,
  });
  return {
    pairs,
    listPairedTimes: () => pairs.map(({ stationary, movable }) => [stationary.detectorMm, movable.detectorMm]),
    addSample(role, timeMs, { intervalMs = PERIOD_MS, wasOutOfRange = false } = {}) {
      addTimedSample(role, {
        time: { earliestMs: timeMs - 5, latestMs: timeMs },
        sample: createSample(timeMs),
        previous: { ...createSample(timeMs - intervalMs), isOutOfRange: wasOutOfRange },
        intervalMs,
        periodMs: PERIOD_MS,
      });
    },
  };
}

describe('createSamplePairer', () => {
  test('at rest, emits the measured values as soon as both have arrived, dated by the older', () => {
    const { addSample, pairs, listPairedTimes } = createPairing();
    addSample('M', 100);
    addSample('S', 120);
    expect(listPairedTimes()).toEqual([[120, 100]]);
    expect(pairs[0].timeMs).toBe(95);
  });

  test('pairs bursts by sample time', () => {
    const { addSample, listPairedTimes } = createPairing();
    [100, 150, 200].forEach((timeMs) => addSample('S', timeMs));
    [60, 110, 160, 210].forEach((timeMs) => addSample('M', timeMs));
    expect(listPairedTimes().flat()).toEqual([100, 110, 150, 160, 200, 210]);
  });

  test('does not fall a period behind after a lost packet', () => {
    const { addSample, listPairedTimes } = createPairing();
    addSample('M', 101);
    addSample('S', 150, { intervalMs: 100 });
    addSample('M', 151);
    expect(listPairedTimes()).toEqual([[150, 151]]);
  });

  test('while turning, interpolates the later unit to the time of the earlier, across 0°', () => {
    const { addSample, pairs } = createPairing({ speedDegPerMs: 0.045 });
    addSample('S', 100);
    addSample('M', 125);
    expect(pairs[0].movable).toEqual({ angleDeg: expect.closeTo(359.5), detectorMm: 100, isOutOfRange: false });
  });

  test('never interpolates a valid value from an invalid one, or across a long gap', () => {
    const { addSample, pairs } = createPairing({ speedDegPerMs: 0.045 });
    addSample('S', 100);
    addSample('M', 125, { wasOutOfRange: true });
    addSample('S', 400);
    addSample('M', 425, { intervalMs: 300 });
    expect(pairs.map(({ movable }) => movable.isOutOfRange)).toEqual([true]);
  });

  test('discards the samples of a unit whose partner is silent', () => {
    const { addSample, pairs } = createPairing();
    for (let timeMs = 0; timeMs <= 1000; timeMs += PERIOD_MS) addSample('S', timeMs);
    addSample('M', 400);
    expect(pairs).toEqual([]);
  });
});

describe.each([20, 200])('units that sample half a period apart at %d Hz', (rateHz) => {
  async function connectStaggeredKit() {
    const bluetooth = await connectTestKit();
    bluetooth.controls.setPacketRate(rateHz, { isStaggered: true });
    bluetooth.controls.simulator.applyChanges({ kit: { noiseMm: 0, angleNoiseDeg: 0 } });
    await bluetooth.clock.advanceTimeAsync(200);
    const samples = [];
    bluetooth.kitLink.subscribeToSamples((sample) =>
      samples.push({ ...sample, emittedAtMs: bluetooth.clock.getTimeMs() }),
    );
    return { ...bluetooth, samples };
  }

  test('deliver every sample within one period, also across the wrap of clock and sequence number', async () => {
    const { clock, samples } = await connectStaggeredKit();
    await clock.advanceTimeAsync(12_000);
    expect(samples.length).toBeGreaterThanOrEqual(0.99 * 12 * rateHz);
    expect(Math.max(...samples.map(({ timeMs, emittedAtMs }) => emittedAtMs - timeMs))).toBeLessThanOrEqual(
      1000 / rateHz + 1,
    );
  });

  test('give an accepted, accurate sweep despite noise, lost packets and one late unit', async () => {
    const { clock, controls, kitLink } = await connectStaggeredKit();
    const { simulator } = controls;
    simulator.applyChanges({ kit: { noiseMm: 0.002, angleNoiseDeg: 0.01 } });
    controls.setFaults('S', { lossRatio: 0.1 });
    controls.setFaults('M', { callbackDelayMs: 150 });
    const beamSamples = [];
    subscribeToBeamSamples(kitLink, (sample) => beamSamples.push(sample));
    const startMs = clock.getTimeMs();
    clock.scheduleInterval(
      () => simulator.turnShaftTo(90 * (1 - Math.cos((Math.PI * (clock.getTimeMs() - startMs)) / 8000))),
      2.5,
    );
    await clock.advanceTimeAsync(8000);

    const source = createSweepSource(beamSamples);
    const { values } = evaluateLaserSource(source, simulator.state.getState().machine.distances);
    expect(source.warnings).toEqual([]);
    for (const [key, trueValue] of Object.entries(simulator.getTrueValues())) {
      expect(Math.abs(values[key] - trueValue)).toBeLessThan(0.005);
    }
  });

  test('give the true alignment from a turn at 90°/s', async () => {
    const { clock, controls, samples } = await connectStaggeredKit();
    const { simulator } = controls;
    clock.scheduleInterval(() => simulator.turnShaftBy(0.045), 0.5);
    await clock.advanceTimeAsync(2000);

    const turningSamples = samples.slice(2);
    const values = computeAlignment(turningSamples.map(toBeamReading), simulator.state.getState().machine.distances);
    for (const [key, trueValue] of Object.entries(simulator.getTrueValues())) {
      expect(Math.abs(values[key] - trueValue)).toBeLessThan(0.003);
    }
    // Without interpolation the units would appear 2.25° apart at 20 Hz. The clocks' 1 ms resolution is 0.09° each.
    const differencesDeg = turningSamples.map(({ stationary, movable }) =>
      Math.abs(computeAngleDifference(stationary.angleDeg, movable.angleDeg)),
    );
    expect(Math.max(...differencesDeg)).toBeLessThan(0.2);
  });
});
