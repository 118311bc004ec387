import { createCaptureDriver } from '../../../dev/testing/captureDriver';
import { createTestKit } from '../../../dev/testing/testKit';
import { measurementSourceSchema } from '../domain';
import { createSampleTrace } from './sampleTrace';

const SLIP_REFUSAL = { kind: 'refused', refusal: 'bracketSlip', event: { type: 'instrumentMoved' } };

function startCapture(options = {}) {
  const testKit = createTestKit(options);
  const driver = createCaptureDriver(testKit);
  function captureAfterRotation(rotationDeg, task) {
    driver.turnShaft(rotationDeg);
    return driver.captureWhenReady(task);
  }
  return { testKit, ...testKit, ...driver, captureAfterRotation };
}

function expectTrueResult({ event }, simulator) {
  expect(event.type).toBe('measurementCompleted');
  expect(measurementSourceSchema.parse(event.source)).toEqual(event.source);
  expect(Math.abs(event.estimate.values.rearVMm - simulator.getTrueValues().rearVMm)).toBeLessThan(0.01);
  expect(Math.abs(event.estimate.values.rearHMm - simulator.getTrueValues().rearHMm)).toBeLessThan(0.01);
}

describe.each([50, 5])('capture with periodMs = %d', (periodMs) => {
  it('completes a measurement with the third reading', () => {
    const { simulator, captureAfterRotation } = startCapture({ periodMs });
    const outcomes = [30, -90, -90].map((rotationDeg) => captureAfterRotation(rotationDeg));
    expect(outcomes[2].event.source.readings.map(({ rotationDeg }) => rotationDeg)).toEqual([0, -90, -180]);
    expectTrueResult(outcomes[2], simulator);
  });

  it('refuses readings between which a beam drifted while the shaft rested', () => {
    const { clock, simulator, captureAfterRotation } = startCapture({ periodMs });
    captureAfterRotation(0);
    const stopDrift = clock.scheduleInterval(() => simulator.shiftBeam('M', 0.001), 500);
    clock.advanceTime(20_000);
    stopDrift();
    expect(captureAfterRotation(20)).toEqual(SLIP_REFUSAL);
  });

  it('completes a sweep only at rest and after 40°', () => {
    const { simulator, turnShaft, findBlocker, captureAfterRotation } = startCapture({ periodMs });
    expect(captureAfterRotation(100, 'sweepStart')).toEqual({ kind: 'sweepStarted' });
    turnShaft(30);
    turnShaft(0);
    expect(findBlocker('sweepEnd')).toEqual({ reason: 'sweepArc', arcDeg: expect.closeTo(30, 0) });
    turnShaft(120);
    expect(findBlocker('sweepEnd')).toEqual({ reason: 'turning' });
    expectTrueResult(captureAfterRotation(0, 'sweepEnd'), simulator);
  });

  it('refuses a sweep whose bracket slips as the shaft stops', () => {
    const { simulator, turnShaft, captureWhenReady } = startCapture({ periodMs });
    captureWhenReady('sweepStart');
    turnShaft(90);
    simulator.shiftBeam('S', 0.05);
    expect(captureWhenReady('sweepEnd')).toEqual(SLIP_REFUSAL);
  });
});

describe('capture', () => {
  it('needs the units within 1° of each other for reading 1', () => {
    const { simulator, turnShaft, findBlocker } = startCapture({ kit: { mountingErrorDeg: -1.2 } });
    turnShaft(0);
    expect(findBlocker()).toEqual({ reason: 'unitsApart', differenceDeg: 1.2 });
    simulator.applyChanges({ kit: { mountingErrorDeg: -1 } });
    turnShaft(0);
    expect(findBlocker()).toBeNull();
  });

  it('blocks a later reading until the backlash is as it was at reading 1', () => {
    const { simulator, turnShaft, findBlocker, captureAfterRotation } = startCapture({ shaft: { backlashDeg: 4 } });
    captureAfterRotation(0);
    turnShaft(92);
    turnShaft(0);
    expect(findBlocker()).toMatchObject({ reason: 'backlash', differenceDeg: 2 });
    captureAfterRotation(-2);
    turnShaft(92);
    expectTrueResult(captureAfterRotation(-2), simulator);
  });

  it('accepts readings when a bracket only flexes while the shaft is being turned', () => {
    const { simulator, turnShaft, captureWhenReady } = startCapture();
    const outcomes = [0, 90, 90].map((rotationDeg) => {
      simulator.shiftBeam('S', 0.06);
      turnShaft(rotationDeg);
      simulator.shiftBeam('S', -0.06);
      return captureWhenReady();
    });
    expectTrueResult(outcomes[2], simulator);
  });

  it.each([
    [0, 'accepted'],
    [0.1, 'refused'],
  ])('after a beam shifts by %d mm while a unit is dropped, reading 2 is %s', (shiftMm, expected) => {
    let isSilent = false;
    const { clock, simulator, captureAfterRotation } = startCapture({ isPacketLost: () => isSilent });
    captureAfterRotation(0);
    isSilent = true;
    simulator.shiftBeam('S', shiftMm);
    clock.advanceTime(30_000);
    isSilent = false;
    expect(captureAfterRotation(20).kind).toBe(expected);
  });

  it('widens the interval to cover a step that is too small to refuse', () => {
    const { simulator, captureAfterRotation } = startCapture();
    captureAfterRotation(-20);
    captureAfterRotation(20);
    simulator.shiftBeam('S', 0.012);
    const { values, uncertainty } = captureAfterRotation(20).event.estimate;
    const errorMm = Math.abs(values.rearVMm - simulator.getTrueValues().rearVMm);
    expect(errorMm).toBeGreaterThan(0.2);
    expect(uncertainty.rearVMm).toBeGreaterThan(errorMm);
  });

  it('refuses to continue stored readings after a beam has shifted', () => {
    const { testKit, simulator, readings, captureAfterRotation } = startCapture();
    captureAfterRotation(0);
    simulator.shiftBeam('M', 0.05);
    const resumed = createCaptureDriver(testKit, readings);
    resumed.turnShaft(45);
    expect(resumed.captureWhenReady()).toEqual(SLIP_REFUSAL);
  });

  it('narrows the interval with an added reading', () => {
    const { testKit, captureAfterRotation } = startCapture();
    const { event } = [-20, 20, 20].map((rotationDeg) => captureAfterRotation(rotationDeg))[2];
    const extension = createCaptureDriver(testKit, event.source.readings);
    extension.turnShaft(160);
    const extended = extension.captureWhenReady().event;
    expect(extended.source.readings).toHaveLength(4);
    expect(extended.estimate.uncertainty.rearVMm).toBeLessThan(event.estimate.uncertainty.rearVMm / 10);
  });

  it('rejects a measurement that an added reading contradicts', () => {
    const { testKit, simulator, captureAfterRotation } = startCapture();
    const { event } = [0, 90, 90].map((rotationDeg) => captureAfterRotation(rotationDeg))[2];
    simulator.turnShaftBy(90);
    simulator.shiftBeam('S', 0.1);
    expect(createCaptureDriver(testKit, event.source.readings).captureWhenReady()).toEqual({
      kind: 'refused',
      refusal: 'readingsDisagree',
      event: { type: 'measurementRejected' },
    });
  });

  it('asks for a wider spread when a sweep has values at its ends only', () => {
    const { simulator, turnShaft, captureWhenReady } = startCapture({ kit: { angleNoiseDeg: 0 } });
    captureWhenReady('sweepStart');
    turnShaft(0);
    simulator.turnShaftBy(90);
    expect(captureWhenReady('sweepEnd')).toMatchObject({ kind: 'refused', refusal: 'narrowSpread' });
  });
});

describe('sample trace', () => {
  it.each([
    ['rests', 0, 90],
    ['turns', 1, 8000],
  ])('stays bounded while the shaft %s for an hour', (_, stepDeg, maxSampleCount) => {
    const trace = createSampleTrace();
    for (let index = 0; index <= 72_000; index += 1) {
      trace.addSample({ timeMs: index * 50, angleDeg: (index * stepDeg) % 360, sMm: 0, mMm: 0 });
    }
    expect(trace.getSamples().length).toBeLessThanOrEqual(maxSampleCount);
    expect(trace.getRotationDeg()).toBe(72_000 * stepDeg);
  });
});
