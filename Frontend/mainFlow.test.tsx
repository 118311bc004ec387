import { randomUUID } from 'node:crypto';

import * as Crypto from 'expo-crypto';
import * as KeepAwake from 'expo-keep-awake';
import { act, fireEvent, renderRouter, screen, waitFor } from 'expo-router/testing-library';

import { createFakeBluetooth } from '../dev/bluetooth/fakeBluetooth';
import { createManualClock } from '../dev/testing/manualClock';
import { createTestBackends } from '../dev/testing/testStorage';
import { ServicesProvider } from './components/shell/ServicesProvider';
import { createServices } from './services/createServices';

jest.mock('expo-crypto', () => ({ randomUUID: jest.fn() }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));

async function pressButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

test('a demo job runs from Home to a shared PDF on the real routes', async () => {
  Crypto.randomUUID.mockImplementation(randomUUID);
  const clock = createManualClock();
  const pdfRenderer = { renderPdf: jest.fn(async () => Uint8Array.of(37, 80, 68, 70)) };
  const shareTarget = { shareFile: jest.fn(async () => {}) };
  const services = await createServices({
    clock,
    bluetooth: createFakeBluetooth(clock).services,
    storageBackends: createTestBackends().backends,
    pdfRenderer,
    shareTarget,
  });
  const { simulator } = services.demo;
  renderRouter('./Frontend/app', {
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });

  async function takeReadings() {
    for (const [index, angleDeg] of [0, 90, 180].entries()) {
      await screen.findByRole('button', { name: `Take reading ${index + 1}` });
      await act(async () => {
        simulator.turnShaftTo(angleDeg);
        clock.advanceTime(2000);
      });
      await pressButton(`Take reading ${index + 1}`);
    }
  }

  await pressButton('Try Demo mode');
  await pressButton('Basic alignment');
  await pressButton('Machine is locked out');
  expect(KeepAwake.activateKeepAwakeAsync).not.toHaveBeenCalled();
  await pressButton('Next');
  await takeReadings();
  expect(await screen.findByTestId('verdict')).toHaveTextContent('Out of tolerance');

  await pressButton('Correct');
  const { frontVMm, rearVMm, frontHMm, rearHMm } = simulator.getTrueValues();
  await act(async () => {
    simulator.changeShims('front', -frontVMm);
    simulator.changeShims('rear', -rearVMm);
    simulator.moveSideways('front', -frontHMm);
    simulator.moveSideways('rear', -rearHMm);
  });
  await pressButton('Next: horizontal');
  await pressButton('Re-measure');
  await takeReadings();
  expect(await screen.findByTestId('verdict')).toHaveTextContent('In tolerance');
  expect(KeepAwake.activateKeepAwakeAsync).toHaveBeenCalled();
  expect(KeepAwake.deactivateKeepAwake.mock.calls).toEqual(KeepAwake.activateKeepAwakeAsync.mock.calls);

  await pressButton('Finish');
  await pressButton('Create report');
  await pressButton('Share PDF');
  await waitFor(() =>
    expect(shareTarget.shareFile).toHaveBeenCalledWith(expect.objectContaining({ mimeType: 'application/pdf' })),
  );
  expect(pdfRenderer.renderPdf).toHaveBeenCalledWith(expect.stringMatching(/As found[^]*As left/));
}, 240_000);
