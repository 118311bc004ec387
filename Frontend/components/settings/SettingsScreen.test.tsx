import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';

import { createFakeBluetooth } from '../../../dev/bluetooth/fakeBluetooth';
import { createManualClock } from '../../../dev/testing/manualClock';
import { createTestBackends } from '../../../dev/testing/testStorage';
import { createServices } from '../../services/createServices';
import { ServicesProvider } from '../shell/ServicesProvider';
import { BackupScreen } from './BackupScreen';
import { SettingsScreen } from './SettingsScreen';

jest.mock('expo-crypto', () => ({ randomUUID: () => 'process' }));
jest.mock('../../hooks/useKeepAwakeWhileFocused');

async function renderScreen(component) {
  const { backends, files } = createTestBackends();
  const clock = createManualClock();
  const bluetooth = createFakeBluetooth(clock).services;
  const services = await createServices({
    clock,
    bluetooth,
    storageBackends: backends,
    shareTarget: { shareFile: jest.fn() },
  });
  renderRouter(
    { index: component },
    { wrapper: ({ children }) => <ServicesProvider services={services}>{children}</ServicesProvider> },
  );
  return { ...services, files };
}

async function pressButton(name) {
  const button = await screen.findByRole('button', { name, disabled: false });
  await act(async () => fireEvent.press(button));
}

test('the native unit picker stores and shows the choice', async () => {
  const { storage } = await renderScreen(SettingsScreen);
  await act(async () => fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'mil'));
  expect(storage.settings.getSettings().lengthUnit).toBe('mil');
  expect(screen.UNSAFE_getByType(Picker).props.selectedValue).toBe('mil');
});

test('a cancelled backup is neither kept nor shared', async () => {
  const { storage, files, shareTarget } = await renderScreen(BackupScreen);
  let releaseQueue;
  storage.database.runExclusive(() => new Promise((resolve) => (releaseQueue = resolve)));
  await pressButton('Create backup');
  await pressButton('Cancel');
  await act(async () => {
    releaseQueue();
    await storage.database.runExclusive(async () => undefined);
  });

  expect(screen.queryByRole('progressbar')).toBeNull();
  expect(screen.queryByText('That did not work')).toBeNull();
  expect(shareTarget.shareFile).not.toHaveBeenCalled();
  expect(await files.listFiles('backups')).toEqual([]);
});
