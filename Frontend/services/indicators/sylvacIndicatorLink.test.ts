import { createStore } from 'zustand/vanilla';

import { createTestBluetooth } from '../../../dev/testing/testBluetooth';
import { traceDial } from '../simulator/dialTracing';
import { disconnectIndicatorsOnSessionEnd } from './indicatorRelease';

const ROLES = ['stationaryDial', 'movableDial'];

async function connectIndicators(prepareFakes = () => undefined) {
  const { clock, controls, indicatorLink: link } = createTestBluetooth();
  const { indicators } = controls;
  prepareFakes(indicators);
  link.scan.startScan();
  await clock.advanceTimeAsync(200);
  link.scan.getState().devices.forEach(link.connectIndicator);
  link.scan.stopScan();
  await clock.advanceTimeAsync(2000);

  async function assignIndicator(index, role) {
    link.startAssignment(role);
    indicators.pressPlunger(index);
    await clock.advanceTimeAsync(2500);
  }
  return { clock, controls, indicators, link, assignIndicator };
}

async function assignIndicators(prepareFakes) {
  const context = await connectIndicators(prepareFakes);
  await context.assignIndicator(1, ROLES[1]);
  await context.assignIndicator(0, ROLES[0]);
  return context;
}

describe('the Sylvac indicator link', () => {
  test('finds only indicators, and tells two of the same name apart', async () => {
    const { link } = await connectIndicators((indicators) => indicators.setFaults(1, { batteryPct: 7 }));
    expect(link.getState().indicators).toMatchObject([
      { label: 'SY289', phase: 'connected', batteryPct: 80, slot: null },
      { label: 'SY289 (2)', phase: 'connected', batteryPct: 7, slot: null },
    ]);
    expect(link.getReading('movableDial')).toEqual({ status: 'unassigned' });
  });

  test.each([{}, { isReversed: true }, { displayUnit: 'inch' }])(
    'follows the plunger travel with %j',
    async (settings) => {
      const { clock, controls, link } = await assignIndicators((indicators) => indicators.configure(1, settings));
      const listZeros = () =>
        ROLES.map((role) => link.getReading(role).valueMm - traceDial(controls.simulator.state.getState(), { role }));
      const zerosMm = listZeros();
      controls.setAngle(180);
      await clock.advanceTimeAsync(500);
      expect(listZeros()).toEqual(zerosMm.map((zeroMm) => expect.closeTo(zeroMm, 2)));
      expect(link.getState().indicators.map(({ slot }) => slot)).toEqual(ROLES);
    },
  );

  test('gives a slot to one indicator, and an indicator one slot', async () => {
    const { link, assignIndicator } = await assignIndicators();
    await assignIndicator(0, 'movableDial');
    expect(link.getState().indicators.map(({ slot }) => slot)).toEqual(['movableDial', null]);
    link.clearAssignments();
    expect(link.getReading('movableDial').status).toBe('unassigned');
  });

  test('stays live while the value does not change', async () => {
    const { clock, link } = await assignIndicators();
    const reading = link.getReading('movableDial');
    const readings = new Set([reading]);
    link.subscribeToReadings(() => readings.add(link.getReading('movableDial')));
    await clock.advanceTimeAsync(70_000);
    expect([...readings]).toEqual([expect.objectContaining({ status: 'live' })]);
  });

  test.each([{ isStalled: true }, { callbackDelayMs: 1200 }, { lossRatio: 1 }])(
    'with %j tells its listeners within 1 s that the value is not live, until the fault is over',
    async (faults) => {
      const { clock, controls, indicators, link } = await assignIndicators();
      const statuses = [];
      link.subscribeToReadings(() => statuses.push(link.getReading('movableDial').status));
      [0, 1].forEach((index) => indicators.setFaults(index, faults));
      await clock.advanceTimeAsync(1001);
      expect(statuses.splice(0).at(-1)).toMatch(/stale|disconnected/);
      await clock.advanceTimeAsync(20_000);
      expect(statuses).not.toContain('live');

      controls.clearFaults();
      await clock.advanceTimeAsync(6000);
      expect(statuses.at(-1)).toBe('live');
    },
  );

  test.each([
    [{ mode: 'minimum' }, 'minimumMode'],
    [{ mode: 'maximum' }, 'maximumMode'],
    [{ mode: 'tir' }, 'tirMode'],
    [{ isInvalid: true }, 'invalidValue'],
  ])('refuses %j, whether it was set while connected or not', async (settings, status) => {
    const { clock, controls, indicators, link } = await assignIndicators();
    indicators.setFaults(1, { isAbsent: true });
    [0, 1].forEach((index) => indicators.configure(index, settings));
    const statuses = new Set();
    link.subscribeToReadings(() => statuses.add(link.getReading('movableDial').status));
    controls.clearFaults();
    await clock.advanceTimeAsync(2000);
    expect(ROLES.map(link.getReading)).toEqual([{ status }, { status }]);
    expect(statuses).not.toContain('live');

    indicators.configure(1, { mode: 'normal', isInvalid: false });
    await clock.advanceTimeAsync(500);
    expect(link.getReading('movableDial').status).toBe('live');
  });

  test('after a drop keeps the slot and direction, and reads the move that it missed, in inches too', async () => {
    const { clock, controls, indicators, link } = await assignIndicators((fakes) =>
      fakes.configure(1, { isReversed: true, displayUnit: 'inch' }),
    );
    const topValueMm = link.getReading('movableDial').valueMm;
    controls.setAngle(180);
    await clock.advanceTimeAsync(500);
    indicators.setFaults(1, { isAbsent: true });
    expect(ROLES.map((role) => link.getReading(role).status)).toEqual(['live', 'disconnected']);
    controls.setAngle(0);
    await clock.advanceTimeAsync(31_000);
    expect(link.getState().indicators[1].phase).toBe('lost');

    controls.clearFaults();
    link.reconnect();
    await clock.advanceTimeAsync(2000);
    expect(link.getReading('movableDial').valueMm).toBeCloseTo(topValueMm, 3);
  });

  test('reports a button press with its slot, unless it arrives late', async () => {
    const { clock, indicators, link } = await assignIndicators();
    const pressedSlots = [];
    link.subscribeToButton((slot) => pressedSlots.push(slot));
    indicators.setFaults(0, { callbackDelayMs: 1500 });
    [0, 1].forEach(indicators.pressButton);
    await clock.advanceTimeAsync(2000);
    expect(pressedSlots).toEqual(['movableDial']);
  });

  test('disconnects when the session ends, leaving no timer or subscription', async () => {
    const { clock, controls, link } = await assignIndicators();
    const sessionState = createStore(() => ({ active: null }));
    const setSession = (id, state) => sessionState.setState({ active: { session: { id, state } } });
    disconnectIndicatorsOnSessionEnd(link, sessionState);
    setSession('current', 'measuring');
    setSession('earlier', 'done');
    setSession('current', 'results');
    expect(link.getState().indicators).toHaveLength(2);

    setSession('current', 'done');
    await clock.advanceTimeAsync(0);
    expect(clock.getTimerCount()).toBe(0);
    expect(controls.getActivity()).toMatchObject({ openResourceCount: 0, violations: [] });
  });
});
