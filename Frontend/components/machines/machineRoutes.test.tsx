import { randomUUID } from 'node:crypto';

import { CameraView } from 'expo-camera';
import * as Crypto from 'expo-crypto';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { createFakeBluetooth } from '../../../dev/bluetooth/fakeBluetooth';
import { loadSampleData } from '../../../dev/sampleData/loadSampleData';
import { createManualClock } from '../../../dev/testing/manualClock';
import { createTestBackends } from '../../../dev/testing/testStorage';
import { createServices } from '../../services/createServices';
import { ServicesProvider } from '../shell/ServicesProvider';

jest.mock('expo-crypto', () => ({ randomUUID: jest.fn() }));
jest.mock('expo-camera', () => ({ CameraView: jest.fn(() => null), useCameraPermissions: () => [{ granted: true }] }));

async function pressButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

/** A hand-held camera reports the same code several times in a row. */
function scanCode(data) {
  const { onBarcodeScanned } = CameraView.mock.lastCall[0];
  return act(async () => [{ data }, { data }, { data }].forEach(onBarcodeScanned));
}

test('scanning, creating and deleting machines work on the native stack', async () => {
  Crypto.randomUUID.mockImplementation(randomUUID);
  const clock = createManualClock();
  const bluetooth = createFakeBluetooth(clock).services;
  const services = await createServices({ clock, bluetooth, storageBackends: createTestBackends().backends });
  const { machines } = services.storage;
  await loadSampleData(services);
  renderRouter('./Frontend/app', { wrapper: (props) => <ServicesProvider services={services} {...props} /> });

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
  clock.skipTime(3000);
  await scanCode(qrValue);
  await pressButton('Create machine with this code');
  const nameField = await screen.findByLabelText('Name');
  await act(async () => fireEvent.changeText(nameField, 'New fan'));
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
}, 240_000);
