import { createTestBluetooth } from '../../../dev/testing/testBluetooth';
import { findBluetoothProblem } from './bluetoothStatus';

async function startKitScan(phoneState = {}) {
  const bluetooth = createTestBluetooth();
  const { scan } = bluetooth.kitLink;
  bluetooth.controls.setPhoneState(phoneState);
  scan.startScan();
  await bluetooth.clock.advanceTimeAsync(200);
  const getProblem = () => findBluetoothProblem(bluetooth.radio.getAvailability(), scan.getState().phase);
  return { ...bluetooth, scan, getProblem };
}

describe('scanning', () => {
  test('ends after 20 s, keeps its list, and publishes signal changes once a second', async () => {
    const { clock, controls, scan } = await startKitScan();
    const listener = jest.fn();
    scan.subscribeToState(listener);
    await clock.advanceTimeAsync(19_700);
    expect(scan.getState().phase).toBe('scanning');
    await clock.advanceTimeAsync(100);
    expect(scan.getState()).toMatchObject({ phase: 'finished', devices: [{ role: 'S' }, { role: 'M' }] });
    expect(listener.mock.calls.length).toBeLessThanOrEqual(20);
    expect(controls.getActivity().openResourceCount + clock.getTimerCount()).toBe(0);
  });

  test('starts at most four times in 30 s, and gives a deferred scan its whole duration', async () => {
    const { clock, controls, scan } = await startKitScan();
    for (let index = 0; index < 10; index += 1) {
      scan.startScan();
      await clock.advanceTimeAsync(1000);
    }
    expect(controls.getActivity()).toMatchObject({ scanStartCount: 4, violations: [] });
    await clock.advanceTimeAsync(39_000);
    expect(scan.getState()).toMatchObject({ phase: 'scanning', devices: [{ role: 'S' }, { role: 'M' }] });
  });

  test('pauses 500 ms before a connection, and continues for a unit that is switched on later', async () => {
    const { clock, controls, kitLink } = createTestBluetooth();
    controls.setFaults('M', { isAbsent: true });
    kitLink.scan.startScan();
    await clock.advanceTimeAsync(200);
    kitLink.connectUnit(kitLink.scan.getState().devices[0]);
    await clock.advanceTimeAsync(499);
    expect(controls.getActivity().connectCount).toBe(0);
    controls.clearFaults();
    await clock.advanceTimeAsync(2000);
    expect(kitLink.scan.getState().devices).toHaveLength(2);
    expect(controls.getActivity()).toMatchObject({ connectCount: 1, violations: [] });
  });

  test('is not paused by attempts to connect an absent kit', async () => {
    const { clock, controls, indicatorLink } = createTestBluetooth();
    ['S', 'M'].forEach((role) => controls.setFaults(role, { isAbsent: true }));
    controls.connectKit();
    await clock.advanceTimeAsync(1000);
    indicatorLink.scan.startScan();
    await clock.advanceTimeAsync(1500);
    expect(indicatorLink.scan.getState().devices).toHaveLength(2);
  });

  test('for indicators ends the scan for kits, whose later stop has no effect', async () => {
    const { clock, controls, indicatorLink, scan } = await startKitScan();
    indicatorLink.scan.startScan();
    scan.stopScan();
    await clock.advanceTimeAsync(200);
    expect([scan.getState().phase, indicatorLink.scan.getState().phase]).toEqual(['idle', 'scanning']);
    expect(controls.getActivity()).toMatchObject({ openResourceCount: 1, violations: [] });
  });

  test.each([
    [{ radio: 'off' }, 'off'],
    [{ radio: 'pending' }, null],
    [{ radio: 'unauthorized' }, 'blocked'],
    [{ radio: 'unsupported' }, 'unsupported'],
    [{ permission: 'denied' }, 'denied'],
    [{ permission: 'blocked' }, 'blocked'],
    [{ isLocationOff: true }, 'locationOff'],
  ])('with %j has the problem %s, and continues on return from the system settings', async (phoneState, problem) => {
    const { clock, controls, scan, getProblem } = await startKitScan(phoneState);
    controls.resumeApp();
    await clock.advanceTimeAsync(60_000);
    expect(getProblem()).toBe(problem);

    controls.clearFaults();
    controls.resumeApp();
    await clock.advanceTimeAsync(200);
    expect(getProblem()).toBeNull();
    expect(scan.getState().devices).toHaveLength(2);
  });
});
