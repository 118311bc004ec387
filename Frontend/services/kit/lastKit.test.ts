import { createTestBluetooth } from '../../../dev/testing/testBluetooth';
import { openTestStorage } from '../../../dev/testing/testStorage';
import { forgetKit, syncLastKit } from './lastKit';

async function startApp(drafts, prepareFakes = () => undefined) {
  const bluetooth = createTestBluetooth();
  prepareFakes(bluetooth.controls);
  syncLastKit(bluetooth.kitLink, drafts);
  await new Promise(setImmediate);
  await bluetooth.clock.advanceTimeAsync(1000);
  return bluetooth;
}

async function storeKit() {
  const { drafts } = (await openTestStorage()).storage;
  await startApp(drafts, (controls) => controls.connectKit());
  return drafts;
}

describe('syncLastKit', () => {
  test('reconnects the last kit without a scan', async () => {
    const { kitLink, controls } = await startApp(await storeKit());
    expect(kitLink.getState()).toMatchObject({ phase: 'connected', units: { S: { kitNumber: 1042 } } });
    expect(controls.getActivity().scanStartCount).toBe(0);
  });

  test('stops trying an absent kit, and connects it once a scan finds it', async () => {
    const { kitLink, controls, clock } = await startApp(await storeKit(), (fakes) =>
      ['S', 'M'].forEach((role) => fakes.setFaults(role, { isAbsent: true })),
    );
    await clock.advanceTimeAsync(45_000);
    expect(kitLink.getState().phase).toBe('disconnected');
    expect(clock.getTimerCount()).toBe(0);

    kitLink.scan.startScan();
    controls.clearFaults();
    await clock.advanceTimeAsync(5000);
    expect(kitLink.getState().phase).toBe('connected');
    expect(controls.getActivity().violations).toEqual([]);
  });

  test('makes no use of Bluetooth after the kit was forgotten', async () => {
    const drafts = await storeKit();
    const { kitLink } = await startApp(drafts);
    await forgetKit(kitLink, drafts);
    expect(kitLink.getState().units).toEqual({ S: null, M: null });
    expect((await startApp(drafts)).controls.getActivity().permissionCallCount).toBe(0);
  });
});
