import { createTestBluetooth } from '../../../dev/testing/testBluetooth';
import { CLOCK_ANGLES_DEG, evaluateManualSource, projectPose } from '../alignment';
import { ALIGNMENT_KEYS, CLOCK_POSITIONS, DIAL_ROLES } from '../domain';
import { mountSimulatedDials } from './demoDials';
import { changeDialSetup, restoreDialEntry, validateDialEntry } from './dialEntry';
import { captureIndicators, convertToOppositeMounting, invalidatesCaptures, listCaptures } from './indicatorCapture';
import { createIndicatorLive } from './indicatorLive';
import { createIndicatorMonitor } from './indicatorMonitor';

const SETTLING_TIME_MS = 2000;
const CONNECTION_TIME_MS = 15_000;

/** Two connected and assigned fake indicators, of which the second counts down. */
async function createRig(method = 'reverseDial', setupChanges = {}) {
  const { clock, controls, indicatorLink: link } = createTestBluetooth();
  const { indicators, simulator } = controls;
  const distances = { ...simulator.state.getState().machine.distances, instrument: method, faceDiameter: 200 };
  const blankEntry = restoreDialEntry({ measurements: [], manualEntry: null }, method, 'mm');
  const entry = changeDialSetup(blankEntry, {
    input: 'indicators',
    sagMm: { first: 0.06, second: 0.06 },
    ...setupChanges,
  });
  indicators.mountDials(method, Object.values(mountSimulatedDials(distances, entry.setup)));
  indicators.configure(1, { isReversed: true });

  link.scan.startScan();
  await clock.advanceTimeAsync(SETTLING_TIME_MS);
  link.scan.getState().devices.forEach((device) => link.connectIndicator(device));
  await clock.advanceTimeAsync(CONNECTION_TIME_MS);
  for (const [index, role] of Object.values(DIAL_ROLES[method]).entries()) {
    link.startAssignment(role);
    await clock.advanceTimeAsync(500);
    indicators.pressPlunger(index);
    await clock.advanceTimeAsync(3000);
  }

  const monitor = createIndicatorMonitor({ link, clock }, method);
  const rig = {
    clock,
    indicators,
    simulator,
    entry,
    disturbances: [],
    waitUntilSteady: () => clock.advanceTimeAsync(SETTLING_TIME_MS),
    async turnShaft(position) {
      simulator.turnShaftTo(CLOCK_ANGLES_DEG[position]);
      await rig.waitUntilSteady();
    },
    attemptCapture: (position) => captureIndicators(rig.entry, monitor.takeSnapshot(), position),
    async capturePositions(positions) {
      for (const position of positions) {
        await rig.turnShaft(position);
        rig.entry = rig.attemptCapture(position).entry;
      }
    },
    async completeMeasurement(positions = CLOCK_POSITIONS) {
      await rig.capturePositions(positions);
      const { source } = validateDialEntry(rig.entry);
      return { source, distances, ...evaluateManualSource(source, distances) };
    },
    async createLive() {
      const live = createIndicatorLive({ link, clock }, await rig.completeMeasurement());
      live.startMonitoring();
      return live;
    },
    async runOffline(index, action) {
      indicators.setFaults(index, { isAbsent: true });
      await rig.waitUntilSteady();
      action();
      indicators.setFaults(index, { isAbsent: false });
      await clock.advanceTimeAsync(CONNECTION_TIME_MS);
    },
  };
  monitor.startMonitoring((disturbance, snapshot) => {
    if (invalidatesCaptures(disturbance, rig.entry, snapshot)) rig.disturbances.push(disturbance);
  });
  return rig;
}

async function createLiveRig(position = 'top', ...rigArguments) {
  const rig = await createRig(...rigArguments);
  const live = await rig.createLive();
  await rig.turnShaft(position);
  live.startLiveValues(position);
  return { rig, live };
}

function expectTrueLine(live, simulator) {
  const { state, angleDeg, line } = live.source.getReading();
  expect(state).toBe('ready');
  const expected = projectPose(simulator.getTrueValues(), angleDeg);
  expect(Math.abs(line.offsetMm - expected.offsetMm)).toBeLessThan(0.003);
  expect(Math.abs(line.angularity - expected.angularity)).toBeLessThan(0.002);
}

function expectAnomaly(live, expected) {
  expect(live.state.getState().anomaly).toMatchObject(expected);
  expect(live.source.getReading().state).toBe('unavailable');
}

const SETUPS = [
  ['reverseDial', {}],
  ['reverseDial', { mounting: 'opposite' }],
  ['rimFace', { mounting: 'opposite', faceSide: 'far', sagMm: { first: 0.06, second: -0.02 } }],
];

describe('capture from indicators', () => {
  it('measures the true values when indicators 180° apart are declared after the captures', async () => {
    const rig = await createRig('reverseDial', { mounting: 'opposite' });
    rig.entry = changeDialSetup(rig.entry, { mounting: 'together' });
    const { source, distances } = await rig.completeMeasurement(['top', 'right', 'bottom']);
    const { values } = evaluateManualSource(convertToOppositeMounting(source), distances);
    for (const key of ALIGNMENT_KEYS) expect(values[key]).toBeCloseTo(rig.simulator.getTrueValues()[key], 2);
  });

  it.each(SETUPS)('measures the true values by %s with %j from three positions', async (method, setup) => {
    const rig = await createRig(method, setup);
    const { values } = await rig.completeMeasurement(['left', 'top', 'right']);
    for (const key of ALIGNMENT_KEYS) expect(values[key]).toBeCloseTo(rig.simulator.getTrueValues()[key], 2);
  });

  it.each([
    [{ mode: 'minimum' }, 'The M dial is in minimum mode'],
    [{ mode: 'maximum' }, 'The M dial is in maximum mode'],
    [{ mode: 'tir' }, 'The M dial is in TIR mode'],
    [{ isInvalid: true }, 'The M dial has no valid value'],
  ])('refuses an indicator with %j', async (settings, expectedRefusal) => {
    const rig = await createRig();
    rig.indicators.configure(1, settings);
    await rig.waitUntilSteady();
    expect(rig.attemptCapture('top').refusal).toContain(expectedRefusal);
  });

  it('takes the resolution from the setup until both indicators report theirs', async () => {
    const rig = await createRig();
    rig.indicators.configure(0, { displayUnit: 'inch' });
    await rig.capturePositions(['top']);
    expect(rig.entry.setup.resolutionMm).toBe(0.01);
    rig.indicators.configure(1, { displayUnit: 'inch' });
    await rig.capturePositions(['right']);
    expect(rig.entry.setup.resolutionMm).toBeLessThan(0.002);
  });

  it('refuses a value that has frozen on a silent link', async () => {
    const rig = await createRig();
    await rig.waitUntilSteady();
    rig.indicators.setFaults(0, { isStalled: true });
    await rig.clock.advanceTimeAsync(1100);
    expect(rig.attemptCapture('top').refusal).toContain('The S dial is not connected');
  });

  it('refuses values while the shaft turns', async () => {
    const rig = await createRig();
    rig.simulator.sweepShaftBy(90, 4000);
    await rig.clock.advanceTimeAsync(2500);
    expect(rig.attemptCapture('right').refusal).toContain('still changing');
  });

  it('notices that the shaft was not turned', async () => {
    const rig = await createRig();
    await rig.capturePositions(['top']);
    expect(rig.attemptCapture('right').duplicatePosition).toBe('top');
    expect(rig.attemptCapture('top').duplicatePosition).toBeUndefined();
  });

  it('reports zeroing between captures, but not before the first one or a return to that zero', async () => {
    const rig = await createRig();
    rig.indicators.setZero(1);
    await rig.capturePositions(['top', 'right', 'top', 'bottom']);
    expect(rig.disturbances).toEqual([]);
    rig.indicators.setZero(1);
    await rig.waitUntilSteady();
    expect(rig.disturbances).toEqual([{ kind: 'zeroed', slot: 'second' }]);
  });

  it('continues after a drop-out that changed nothing', async () => {
    const rig = await createRig();
    await rig.capturePositions(['top']);
    await rig.runOffline(1, () => expect(rig.attemptCapture('right').refusal).toContain('The M dial is not connected'));
    await rig.capturePositions(['right']);
    expect(listCaptures(rig.entry)).toHaveLength(2);
    expect(rig.disturbances).toEqual([]);
  });

  it('discards the captures when the mounting changes, and keeps them when the sag does', async () => {
    const rig = await createRig();
    await rig.capturePositions(['top']);
    expect(listCaptures(changeDialSetup(rig.entry, { sagMm: { first: 0, second: 0 } }))).toHaveLength(1);
    expect(changeDialSetup(rig.entry, { mounting: 'opposite' }).captures.first.top).toBeNull();
  });
});

describe('live values from indicators', () => {
  describe.each(SETUPS)('by %s with %j', (method, setup) => {
    it.each(CLOCK_POSITIONS)('follow the machine with the shaft at the %s', async (position) => {
      const { rig, live } = await createLiveRig(position, method, setup);
      expectTrueLine(live, rig.simulator);
      rig.simulator.changeShims('front', 0.3);
      rig.simulator.moveSideways('rear', -0.5);
      await rig.waitUntilSteady();
      expectTrueLine(live, rig.simulator);
    });
  });

  it('never show the value of an indicator that is zeroed meanwhile', async () => {
    const { rig, live } = await createLiveRig();
    const expectedReading = live.source.getReading();
    const readings = [];
    live.source.subscribe(() => readings.push(live.source.getReading()));
    rig.indicators.setZero(0);
    await rig.waitUntilSteady();
    for (const reading of readings.filter(({ state }) => state === 'ready')) expect(reading).toEqual(expectedReading);
    expectAnomaly(live, { kind: 'zeroed', slot: 'first' });
  });

  it('remember a zeroing from before the shaft was turned', async () => {
    const rig = await createRig();
    const live = await rig.createLive();
    rig.indicators.setZero(1);
    await rig.waitUntilSteady();
    await rig.turnShaft('top');
    live.startLiveValues('top');
    expectAnomaly(live, { kind: 'zeroed', slot: 'second' });
  });

  it('stop when one bracket shifts', async () => {
    const { rig, live } = await createLiveRig();
    rig.indicators.mountDials('reverseDial', [{ droopSlope: 0.001 }]);
    await rig.waitUntilSteady();
    expectAnomaly(live, { kind: 'shifted', slot: 'first' });
  });

  it('wait until the shaft is at the stated position', async () => {
    const rig = await createRig();
    const live = await rig.createLive();
    live.startLiveValues('right');
    expectAnomaly(live, { kind: 'turned', matchedPosition: 'left' });
    await rig.turnShaft('right');
    expectTrueLine(live, rig.simulator);
  });

  it('stop when the shaft is turned to the other plane after shimming', async () => {
    const { rig, live } = await createLiveRig();
    rig.simulator.changeShims('rear', 0.6);
    await rig.waitUntilSteady();
    await rig.turnShaft('right');
    expectAnomaly(live, { kind: 'turned', matchedPosition: 'right' });
  });

  it('show the sideways shift from shimming, once the user confirms that only the machine moved', async () => {
    const { rig, live } = await createLiveRig();
    rig.simulator.applyChanges({ machine: { shimSideShiftRatio: 0.3 } });
    rig.simulator.changeShims('front', 0.5);
    live.stopLiveValues();
    await rig.turnShaft('right');
    live.startLiveValues('right');
    expectAnomaly(live, { kind: 'changed' });
    live.dismissAnomaly();
    await rig.waitUntilSteady();
    expectTrueLine(live, rig.simulator);
  });

  it('pause during a drop-out, and resume unless the value changed meanwhile', async () => {
    const { rig, live } = await createLiveRig();
    await rig.runOffline(1, () => expect(live.source.getReading()).toEqual({ state: 'unavailable', reason: 'stale' }));
    expectTrueLine(live, rig.simulator);
    await rig.runOffline(1, () => rig.simulator.changeShims('front', 0.3));
    expectAnomaly(live, { kind: 'changedOffline', slot: 'second' });
  });
});
