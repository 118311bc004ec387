import { Picker } from '@react-native-picker/picker';
import { act, fireEvent, screen } from 'expo-router/testing-library';

import { createTestServices, pressButton, renderApp } from '../../../dev/testing/testApp';

async function renderScreen(url) {
  const services = await createTestServices();
  renderApp(services, url);
  return services;
}

test('the native unit picker stores and shows the choice', async () => {
  const { storage } = await renderScreen('/settings');
  await act(async () => fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'mil'));
  expect(storage.settings.getSettings().lengthUnit).toBe('mil');
  expect(screen.UNSAFE_getByType(Picker).props.selectedValue).toBe('mil');
});

test('a cancelled backup is neither kept nor shared', async () => {
  const { storage, storageControls, shareRequests } = await renderScreen('/settings/backup');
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
  expect(shareRequests).toEqual([]);
  expect(await storageControls.listFiles('backups')).toEqual([]);
});
