import { randomLcg } from 'd3-random';

import { createTestKit } from '../../../dev/testing/testKit';
import { COLLINEAR_POSE } from '../domain';
import { toBeamReading } from '../kit/beamReading';
import { createSampleWindow } from './sampleWindow';

function openWindow(options = {}) {
  const testKit = createTestKit(options);
  const sampleWindow = createSampleWindow(testKit);
  const states = [];
  const unsubscribe = sampleWindow.subscribe(() => states.push(sampleWindow.getSnapshot().state));
  return { ...testKit, getSnapshot: sampleWindow.getSnapshot, states, unsubscribe };
}

const EXACT_READING = toBeamReading(createTestKit({ kit: { noiseMm: 0 } }).simulator.takeSample());

describe.each([
  { periodMs: 50, lossRate: 0 },
  { periodMs: 5, lossRate: 0 },
  { periodMs: 50, lossRate: 0.2 },
])('sample window with periodMs = $periodMs and lossRate = $lossRate', ({ periodMs, lossRate }) => {
  function openLossyWindow(kit = {}) {
    const drawUniform = randomLcg(7);
    return openWindow({ periodMs, kit, isPacketLost: () => drawUniform() < lossRate });
  }

  it('becomes stable once the displayed value has held for 1 s, and gives the mean across 0°', () => {
    const { clock, getSnapshot } = openLossyWindow();
    clock.advanceTime(1100);
    expect(getSnapshot()).toMatchObject({ state: 'settling', stableReading: null });
    clock.advanceTime(400);
    const { angleDeg, sMm, mMm } = getSnapshot().stableReading;
    expect(Math.min(angleDeg, 360 - angleDeg)).toBeLessThan(0.01);
    expect(Math.abs(sMm - EXACT_READING.sMm)).toBeLessThan(0.0015);
    expect(Math.abs(mMm - EXACT_READING.mMm)).toBeLessThan(0.0015);
  });

  it.each([0.1, 0.4])('follows repeated pushes of %d mm to and fro without lengthening the averaging', (stepMm) => {
    const { clock, simulator, getSnapshot } = openLossyWindow();
    for (let index = 0; index < 12; index += 1) {
      clock.advanceTime(1000);
      simulator.shiftBeam('M', index % 2 === 0 ? stepMm : -stepMm);
      clock.advanceTime(400);
      expect(getSnapshot().live.mMm).toBeCloseTo(EXACT_READING.mMm + (index % 2 === 0 ? stepMm : 0), 2);
    }
  });

  it.each([0.7, 1.3, 2.9])('averages out 0.03 mm of vibration at %d Hz within 10 s', (vibrationHz) => {
    const { clock, getSnapshot } = openLossyWindow({ vibrationPeakToPeakMm: 0.03, vibrationHz });
    clock.advanceTime(10_200);
    expect(getSnapshot().state).toBe('stable');
    expect(getSnapshot().windowMs).toBeGreaterThan(1250);
    expect(Math.abs(getSnapshot().stableReading.sMm - EXACT_READING.sMm)).toBeLessThan(0.002);
  });

  it('never accepts a value that drifts by 0.02 mm a second', () => {
    const { clock, simulator, states } = openLossyWindow();
    clock.scheduleInterval(() => simulator.shiftBeam('S', 0.001), 50);
    clock.advanceTime(12_000);
    expect(new Set(states)).toEqual(new Set(['settling', 'drifting']));
  });

  it('never accepts a turning shaft, although an aligned machine gives steady values', () => {
    const { clock, simulator, states } = openLossyWindow();
    simulator.applyChanges({ machine: { pose: COLLINEAR_POSE } });
    clock.scheduleInterval(() => simulator.turnShaftBy(0.03), 50);
    clock.advanceTime(5000);
    expect(states).not.toContain('stable');
  });
});

describe('sample window', () => {
  it('reports vibration that 10 s of averaging cannot remove', () => {
    const { clock, getSnapshot, states } = openWindow({ kit: { vibrationPeakToPeakMm: 0.5 } });
    clock.advanceTime(12_000);
    expect(states).toContain('averaging');
    expect(states).not.toContain('stable');
    expect(getSnapshot().state).toBe('vibrating');
  });

  it('does not take pushes on the machine for vibration', () => {
    const { clock, simulator, getSnapshot } = openWindow();
    clock.advanceTime(10_000);
    for (const shiftMm of [0.1, -0.05, 0.03]) {
      simulator.shiftBeam('M', shiftMm);
      clock.advanceTime(300);
    }
    expect(getSnapshot()).toMatchObject({ state: 'drifting', windowMs: 1250 });
    expect(getSnapshot().live.mMm).toBeCloseTo(EXACT_READING.mMm + 0.08, 2);
  });

  it('notifies that the values are stale 500 ms after the last sample, and refills after the gap', () => {
    let isSilent = false;
    const { clock, getSnapshot, states } = openWindow({ isPacketLost: () => isSilent });
    clock.advanceTime(2000);
    isSilent = true;
    clock.advanceTime(499);
    expect(states.at(-1)).toBe('stable');
    clock.advanceTime(1);
    expect(states.at(-1)).toBe('stale');
    expect(getSnapshot()).toMatchObject({ angleDeg: null, live: null, stableReading: null });
    isSilent = false;
    clock.advanceTime(1000);
    expect(getSnapshot().state).toBe('settling');
  });

  it('is stale on return from the background, before any timer has run', () => {
    const { clock, getSnapshot } = openWindow();
    clock.advanceTime(2000);
    clock.skipTime(60_000);
    expect(getSnapshot().state).toBe('stale');
    clock.advanceTime(100);
    expect(getSnapshot().state).toBe('settling');
  });

  it('gives no value while a beam is off its detector or a unit is reconnecting', () => {
    const { clock, simulator, getSnapshot, setPhase } = openWindow();
    clock.advanceTime(2000);
    simulator.shiftBeam('S', 20);
    clock.advanceTime(2000);
    expect(getSnapshot()).toMatchObject({ state: 'outOfRange', live: null });
    simulator.shiftBeam('S', -20);
    clock.advanceTime(1000);
    expect(getSnapshot().state).toBe('settling');
    setPhase('reconnecting');
    expect(getSnapshot().state).toBe('disconnected');
  });

  it('notifies on every packet at 20 Hz, at most 30 times a second at 200 Hz, and leaves no timer', () => {
    const [slow, fast] = [50, 5].map((periodMs) => openWindow({ periodMs }));
    slow.clock.advanceTime(1000);
    fast.clock.advanceTime(1000);
    expect(slow.states).toHaveLength(20);
    expect(fast.states.length).toBeLessThanOrEqual(30);
    fast.unsubscribe();
    expect(fast.clock.getTimerCount()).toBe(0);
  });
});
