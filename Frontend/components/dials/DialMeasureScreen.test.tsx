import { randomUUID } from 'node:crypto';

import * as Crypto from 'expo-crypto';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { createTestBluetooth } from '../../../dev/testing/testBluetooth';
import { createTestBackends } from '../../../dev/testing/testStorage';
import { createServices } from '../../services/createServices';
import { createMachine } from '../../services/domain';
import { ServicesProvider } from '../shell/ServicesProvider';

jest.mock('expo-crypto', () => ({ randomUUID: jest.fn() }));

const DISTANCES = { instrument: 'reverseDial', sToM: 300, couplingToM: 150, mToFrontFeet: 200, frontToRearFeet: 400 };

async function pressButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

async function typeText(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => fireEvent.changeText(input, text));
}

test('readings typed on a number pad survive a failed save and give the moves', async () => {
  Crypto.randomUUID.mockImplementation(randomUUID);
  const bluetooth = createTestBluetooth();
  const { backends, controls } = createTestBackends();
  const services = await createServices({ clock: bluetooth.clock, bluetooth, storageBackends: backends });
  const { storage, sessionStore } = services;
  const machine = createMachine({ id: randomUUID(), name: 'Feed pump', demo: false, createdAt: 0 });
  await storage.machines.save(machine);
  await storage.settings.updateSettings({ instrument: 'reverseDial' });
  const session = await sessionStore.startSession(machine.id);
  await sessionStore.dispatchEvent(session.id, { type: 'lockoutConfirmed' });
  await sessionStore.dispatchEvent(session.id, { type: 'distancesConfirmed', distances: DISTANCES });
  renderRouter('./Frontend/app', {
    initialUrl: `/alignment/${session.id}`,
    wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider>,
  });

  await typeText('S dial, 12 o’clock', '0');
  controls.setDiskFull(true);
  await typeText('S dial, 3 o’clock', '0,05');
  expect(await screen.findByText(/Your last change is not saved/)).toBeOnTheScreen();
  controls.setDiskFull(false);
  await typeText('S dial, 6 o’clock', '0,1');
  expect(screen.queryByText(/Your last change is not saved/)).toBeNull();
  expect((await storage.sessions.findById(session.id)).manualEntry.texts.first.right).toBe('0,05');

  await typeText('M dial, 12 o’clock', '0');
  for (const [label, text] of [
    ['M dial, 3 o’clock', '0,2'],
    ['M dial, 6 o’clock', '0,4'],
  ]) {
    await typeText(label, text);
    await pressButton(`Change sign of ${label}`);
  }
  await pressButton('Calculate');
  await pressButton('Enter sag');
  await typeText('S dial sag', '0');
  await typeText('M dial sag', '0');
  await pressButton('Done');
  await pressButton('Calculate');
  expect(await screen.findByTestId('move-vertical-rear')).toHaveTextContent(/Remove shims\s*0\.50/);
}, 240_000);
