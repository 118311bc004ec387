import { screen } from 'expo-router/testing-library';

import { createTestServices, pressButton, renderApp, typeText } from '../../../dev/testing/testApp';
import { createMachine } from '../../services/domain';

const DISTANCES = { instrument: 'reverseDial', sToM: 300, couplingToM: 150, mToFrontFeet: 200, frontToRearFeet: 400 };

test('readings typed on a number pad survive a failed save and give the moves', async () => {
  const services = await createTestServices();
  const { storage, sessionStore, storageControls: controls, generateId } = services;
  const machine = createMachine({ id: generateId(), name: 'Feed pump', demo: false, createdAt: 0 });
  await storage.machines.save(machine);
  await storage.settings.updateSettings({ instrument: 'reverseDial' });
  const session = await sessionStore.startSession(machine.id);
  await sessionStore.dispatchEvent(session.id, { type: 'lockoutConfirmed' });
  await sessionStore.dispatchEvent(session.id, { type: 'distancesConfirmed', distances: DISTANCES });
  renderApp(services, `/alignment/${session.id}`);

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
});
