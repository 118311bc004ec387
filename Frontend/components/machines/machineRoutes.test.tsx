import { CameraView } from 'expo-camera';
import { act, screen } from 'expo-router/testing-library';

import { loadSampleData } from '../../../dev/sampleData/loadSampleData';
import { createTestServices, pressButton, renderApp, typeText } from '../../../dev/testing/testApp';

/** A hand-held camera reports the same code several times in a row. */
function scanCode(data) {
  const { onBarcodeScanned } = CameraView.mock.lastCall[0];
  return act(async () => [{ data }, { data }, { data }].forEach(onBarcodeScanned));
}

test('scanning, creating and deleting machines work on the native stack', async () => {
  const services = await createTestServices();
  const { machines } = services.storage;
  await loadSampleData(services);
  renderApp(services);

  const qrValue = 'https://example.com/a%20b?tag=Öl+1&load=100%';
  await pressButton('New alignment');
  await pressButton('Scan QR');
  await scanCode('x'.repeat(501));
  expect(screen.getByText('This code is too long')).toBeOnTheScreen();
  await pressButton('OK');
  await scanCode(qrValue);
  await pressButton('Cancel');
  await scanCode(qrValue);
  expect(screen.queryByText('No machine has this code')).toBeNull();
  services.clock.skipTime(3000);
  await scanCode(qrValue);
  await pressButton('Create machine with this code');
  await typeText('Name', 'New fan');
  await pressButton('Save');
  expect(screen).toHavePathname('/connect');
  expect(await machines.findByQrValue(qrValue)).toMatchObject({ name: 'New fan' });
  await pressButton('Back');
  expect(screen).toHavePathname('/');

  await pressButton('Scan QR');
  await scanCode('PMP-0101');
  expect(await screen.findByText('This machine keeps drifting')).toBeOnTheScreen();
  await pressButton('Edit');
  await pressButton('Delete machine');
  expect(screen.getByText('Its 5 reports will be deleted too. This cannot be undone.')).toBeOnTheScreen();
  await pressButton('Delete');
  expect(screen).toHavePathname('/machines');
  expect(await machines.findByQrValue('PMP-0101')).toBeNull();
  await pressButton('Back');
  expect(screen).toHavePathname('/');
});
