import { connectTestKit, createTestBluetooth } from '../../../dev/testing/testBluetooth';

describe('connecting', () => {
  test('makes no use of Bluetooth until a kit is asked for', async () => {
    const { clock, controls, kitLink, radio } = createTestBluetooth();
    kitLink.subscribeToSamples(() => undefined);
    controls.resumeApp();
    kitLink.disconnect();
    await clock.advanceTimeAsync(60_000);
    expect(radio.getAvailability()).toBe('inactive');
    expect(controls.getActivity()).toMatchObject({ permissionCallCount: 0, scanStartCount: 0, connectCount: 0 });
  });

  test('reports a unit as connected only after its first valid packet', async () => {
    const { clock, controls, kitLink } = createTestBluetooth();
    controls.setFaults('M', { malformedRatio: 1, batteryPct: 42 });
    controls.connectKit();
    await clock.advanceTimeAsync(2000);
    expect(kitLink.getState()).toMatchObject({
      phase: 'connecting',
      units: { S: { phase: 'connected' }, M: { phase: 'connecting', batteryPct: 42 } },
    });
    controls.clearFaults();
    await clock.advanceTimeAsync(100);
    expect(kitLink.getState().phase).toBe('connected');
  });

  test.each([
    [{ failedConnectCount: 3 }, { phase: 'connected', failure: null }, 4],
    [{ failedConnectCount: 4 }, { phase: 'disconnected', failure: 'connectionFailed' }, 4],
    [{ refusesPairing: true }, { phase: 'disconnected', failure: 'pairingRefused' }, 1],
  ])('with %j ends in %j after %d attempts', async (faults, expectedStatus, attemptCount) => {
    const { clock, controls, kitLink } = createTestBluetooth();
    controls.setFaults('M', faults);
    controls.connectKit();
    await clock.advanceTimeAsync(10_000);
    expect(kitLink.getState().units.M).toMatchObject(expectedStatus);
    expect(controls.getActivity()).toMatchObject({ connectCount: 1 + attemptCount, violations: [] });
  });

  test('ignores a repeated request for a unit that is connecting or connected', async () => {
    const { clock, controls } = createTestBluetooth();
    for (let index = 0; index < 20; index += 1) {
      controls.connectKit();
      await clock.advanceTimeAsync(20);
    }
    expect(controls.getActivity().connectCount).toBe(2);
  });

  test('publishes no state change while nothing changes', async () => {
    const { clock, kitLink } = await connectTestKit();
    const state = kitLink.getState();
    await clock.advanceTimeAsync(10_000);
    expect(kitLink.getState()).toBe(state);
  });
});

describe('reconnecting', () => {
  test('gives up 30 s after a drop, and starts again on request', async () => {
    const { clock, controls, kitLink } = await connectTestKit();
    controls.setFaults('M', { isAbsent: true });
    const reconnectDeadlineMs = clock.getTimeMs() + 30_000;
    await clock.advanceTimeAsync(29_900);
    expect(kitLink.getState()).toMatchObject({ phase: 'reconnecting', reconnectDeadlineMs });
    await clock.advanceTimeAsync(350);
    expect(kitLink.getState()).toMatchObject({ phase: 'lost', units: { S: { phase: 'connected' } } });

    controls.clearFaults();
    await clock.advanceTimeAsync(10_000);
    expect(kitLink.getState().phase).toBe('lost');
    kitLink.reconnect();
    await clock.advanceTimeAsync(500);
    expect(kitLink.getState().phase).toBe('connected');
    expect(controls.getActivity()).toMatchObject({ scanStartCount: 0, violations: [] });
  });

  test('does not let an absent unit keep the other from reconnecting', async () => {
    const { clock, controls, kitLink } = await connectTestKit();
    controls.setFaults('S', { isAbsent: true });
    controls.setFaults('M', { isAbsent: true });
    await clock.advanceTimeAsync(11_000);
    controls.setFaults('M', { isAbsent: false });
    await clock.advanceTimeAsync(5500);
    expect(kitLink.getState().units).toMatchObject({ S: { phase: 'reconnecting' }, M: { phase: 'connected' } });
  });

  test.each([
    [2000, 2],
    [4000, 3],
  ])('notices a silent stall of %d ms, and has connected %d times after it', async (durationMs, connectCount) => {
    const { clock, controls, kitLink } = await connectTestKit();
    controls.setFaults('S', { isStalled: true });
    await clock.advanceTimeAsync(durationMs);
    expect(kitLink.getState().phase).toBe('reconnecting');
    controls.clearFaults();
    await clock.advanceTimeAsync(200);
    expect(kitLink.getState().phase).toBe('connected');
    expect(controls.getActivity().connectCount).toBe(connectCount);
  });

  test('keeps the connection over a suspension, and drops the packets buffered meanwhile', async () => {
    const { clock, controls, kitLink } = await connectTestKit();
    const state = kitLink.getState();
    const agesMs = [];
    kitLink.subscribeToSamples(({ timeMs }) => agesMs.push(clock.getTimeMs() - timeMs));
    clock.skipTime(120_000);
    controls.resumeApp();
    await clock.advanceTimeAsync(1000);
    expect(kitLink.getState()).toBe(state);
    expect(Math.max(...agesMs)).toBeLessThan(500);
    expect(agesMs.length).toBeLessThanOrEqual(30);
    expect(agesMs.at(-1)).toBeLessThan(5);
  });

  test.each([
    [true, 'lost'],
    [false, 'connected'],
  ])('after a suspension past the deadline with isAbsent = %s, tries once more and is %s', async (isAbsent, phase) => {
    const { clock, controls, kitLink } = await connectTestKit();
    controls.setFaults('M', { isAbsent: true });
    await clock.advanceTimeAsync(2000);
    clock.skipTime(60_000);
    controls.resumeApp();
    expect(kitLink.getState().phase).toBe('lost');
    controls.setFaults('M', { isAbsent });
    await clock.advanceTimeAsync(20_000);
    expect(kitLink.getState().phase).toBe(phase);
    expect(controls.getActivity().connectCount).toBe(4);
  });

  test('makes no attempt while the radio is off, and reconnects when it returns, also after the deadline', async () => {
    const { clock, controls, kitLink } = await connectTestKit();
    controls.setPhoneState({ radio: 'off' });
    await clock.advanceTimeAsync(40_000);
    expect(kitLink.getState().phase).toBe('lost');
    expect(controls.getActivity().connectCount).toBe(2);
    controls.setPhoneState({ radio: 'on' });
    await clock.advanceTimeAsync(500);
    expect(kitLink.getState().phase).toBe('connected');
  });
});
