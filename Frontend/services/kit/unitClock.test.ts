import { randomLcg } from 'd3-random';

import { createUnitClock } from './unitClock';

describe('createUnitClock', () => {
  test('maps no sample before the first clock read', () => {
    expect(createUnitClock().mapSampleTime(100, 5000)).toBeNull();
  });

  test('dates a packet correctly although every packet has arrived 3 s late', () => {
    const unitClock = createUnitClock();
    unitClock.recordClockRead(100, 5000, 8000);
    expect(unitClock.mapSampleTime(3200, 11_100).earliestMs).toBeCloseTo(8100, -1);
  });

  test.each([-400e-6, 0, 400e-6])('bounds the true time for an hour, across the wrap, at a drift of %d', (drift) => {
    const drawRandom = randomLcg(1);
    const drawLatency = () => 3 + 30 * drawRandom();
    const getUnitTime = (timeMs) => (2 ** 32 - 60_000 + timeMs * (1 + drift)) >>> 0;
    const unitClock = createUnitClock();
    const errorsMs = { minEarliest: 0, maxEarliest: -Infinity, maxLatest: 0 };
    for (let timeMs = 0; timeMs < 3_600_000; timeMs += 50) {
      if (timeMs % 2000 === 0)
        unitClock.recordClockRead(getUnitTime(timeMs), timeMs - drawLatency(), timeMs + drawLatency());
      const { earliestMs, latestMs } = unitClock.mapSampleTime(getUnitTime(timeMs), timeMs + drawLatency());
      errorsMs.minEarliest = Math.min(errorsMs.minEarliest, earliestMs - timeMs);
      errorsMs.maxEarliest = Math.max(errorsMs.maxEarliest, earliestMs - timeMs);
      if (timeMs > 5000) errorsMs.maxLatest = Math.max(errorsMs.maxLatest, Math.abs(latestMs - timeMs));
    }
    expect(errorsMs.maxEarliest).toBeLessThanOrEqual(0);
    expect(errorsMs.minEarliest).toBeGreaterThan(-36);
    expect(errorsMs.maxLatest).toBeLessThan(10);
  });

  test.each([-3_600_000, 3_600_000])(
    'recovers at the next clock read after the system time changes by %d ms',
    (stepMs) => {
      const unitClock = createUnitClock();
      unitClock.recordClockRead(0, 10_000_000, 10_000_020);
      const timeMs = 10_002_000 + stepMs;
      unitClock.recordClockRead(2000, timeMs, timeMs + 20);
      expect(unitClock.mapSampleTime(2050, timeMs + 60).earliestMs).toBeCloseTo(timeMs + 50, 0);
    },
  );

  test('rejects a sample from the future without being affected by it', () => {
    const unitClock = createUnitClock();
    unitClock.recordClockRead(0, 5000, 5010);
    expect(unitClock.mapSampleTime(90_000, 5050)).toBeNull();
    expect(unitClock.mapSampleTime(100, 5105)).toEqual({ earliestMs: expect.closeTo(5100, 0), latestMs: 5105 });
  });
});
