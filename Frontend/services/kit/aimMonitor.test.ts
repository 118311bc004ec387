import { connectTestKit } from '../../../dev/testing/testBluetooth';

async function connectMonitoredKit() {
  const { clock, controls, kitLink } = await connectTestKit();
  const { simulator } = controls;
  await clock.advanceTimeAsync(1000);
  const usableSamples = [];
  kitLink.subscribeToSamples((sample) => {
    if (!sample.stationary.isOutOfRange && !sample.movable.isOutOfRange) usableSamples.push(sample);
  });

  /** Runs `changeMachine` while `faults` hold on the M unit. */
  async function interruptKit(faults, durationMs, changeMachine = () => undefined) {
    controls.setFaults('M', faults);
    await clock.advanceTimeAsync(durationMs);
    changeMachine();
    controls.clearFaults();
    await clock.advanceTimeAsync(1500);
  }
  return { clock, simulator, aim: kitLink.aim, usableSamples, interruptKit };
}

const BLOCKED = { isOutOfRange: true };
const DROPPED = { isAbsent: true };

describe('the aim of the lasers', () => {
  test.each([BLOCKED, DROPPED])('holds when the beams return to their positions after %j', async (faults) => {
    const { aim, usableSamples, interruptKit, simulator } = await connectMonitoredKit();
    await interruptKit(faults, 10_000, () => simulator.applyChanges({ kit: { vibrationPeakToPeakMm: 0.06 } }));
    expect(aim.isAimUnconfirmed()).toBe(false);
    expect(usableSamples.length).toBeGreaterThan(20);
  });

  test('holds when an arm crosses the beam while it turns the shaft', async () => {
    const { aim, usableSamples, interruptKit, simulator } = await connectMonitoredKit();
    await interruptKit(BLOCKED, 600, () => simulator.turnShaftBy(40));
    expect(aim.isAimUnconfirmed()).toBe(false);
    expect(usableSamples.length).toBeGreaterThan(20);
  });

  test('holds while the machine is turned, shimmed and pushed', async () => {
    const { aim, clock, simulator, usableSamples } = await connectMonitoredKit();
    for (const changeMachine of [
      () => simulator.changeShims('rear', 2),
      () => simulator.changeShims('front', 0.67),
      () => simulator.sweepShaftBy(90, 900),
      () => simulator.moveSideways('rear', -2),
    ]) {
      changeMachine();
      await clock.advanceTimeAsync(1000);
    }
    expect(aim.isAimUnconfirmed()).toBe(false);
    expect(usableSamples).toHaveLength(80);
  });

  test.each([
    ['a blocked beam returns 0.05 mm away', BLOCKED, 600, (simulator) => simulator.shiftBeam('S', 0.05)],
    ['a unit returns with its beam 0.05 mm away', DROPPED, 5000, (simulator) => simulator.shiftBeam('M', 0.05)],
    ['the shaft was turned during a long interruption', BLOCKED, 5000, (simulator) => simulator.turnShaftBy(40)],
    ['one beam moves alone, without an interruption', {}, 0, (simulator) => simulator.shiftBeam('M', 0.8)],
  ])(
    'is unconfirmed, and no sample is usable until it is confirmed, when %s',
    async (_title, faults, durationMs, change) => {
      const { aim, clock, usableSamples, interruptKit, simulator } = await connectMonitoredKit();
      await interruptKit(faults, durationMs, () => change(simulator));
      expect(aim.isAimUnconfirmed()).toBe(true);
      expect(usableSamples).toEqual([]);

      aim.confirmAim();
      await clock.advanceTimeAsync(1000);
      expect(aim.isAimUnconfirmed()).toBe(false);
      expect(usableSamples).toHaveLength(20);
    },
  );

  test.each([
    [0, false],
    [40, true],
  ])(
    'after a turn of %d° while the app was suspended has isAimUnconfirmed = %s',
    async (rotationDeg, isUnconfirmed) => {
      const { aim, clock, simulator } = await connectMonitoredKit();
      clock.skipTime(60_000);
      simulator.turnShaftBy(rotationDeg);
      await clock.advanceTimeAsync(1000);
      expect(aim.isAimUnconfirmed()).toBe(isUnconfirmed);
    },
  );

  test.each([
    [0, false],
    [0.1, true],
  ])('after an adjustment by %d mm has isAimUnconfirmed = %s', async (shiftMm, isUnconfirmed) => {
    const { aim, clock, usableSamples, simulator } = await connectMonitoredKit();
    const rawSamples = [];
    aim.subscribeToRawSamples((sample) => rawSamples.push(sample));
    const endAdjustment = aim.startAdjustment();
    simulator.shiftBeam('S', shiftMm);
    await clock.advanceTimeAsync(3000);
    expect(usableSamples).toEqual([]);
    expect(rawSamples.filter(({ movable }) => !movable.isOutOfRange)).toHaveLength(60);

    endAdjustment();
    await clock.advanceTimeAsync(1000);
    expect(aim.isAimUnconfirmed()).toBe(isUnconfirmed);
  });
});
