import { render, screen } from 'expo-router/testing-library';
import * as SplashScreen from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';
import { AppRegistry } from 'react-native';
import { BleManager } from 'react-native-ble-plx';

import { createTestBackends } from '../dev/testing/testStorage';

jest.mock('./routeContext', () => ({
  routeContext: jest.requireActual('expo-router/testing-library').getMockContext('./Frontend/app'),
}));
jest.mock('@expo/metro-runtime', () => ({}));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('react-native-ble-plx', () => ({ ...jest.requireActual('react-native-ble-plx'), BleManager: jest.fn() }));

async function openTestDatabase() {
  const { executeScript, executeQuery } = await createTestBackends().backends.openConnection();
  return {
    execAsync: executeScript,
    prepareAsync: async (text) => ({
      executeAsync: async (parameters) => ({ getAllAsync: () => executeQuery(text, parameters) }),
    }),
  };
}

test('the production entry reaches Home without Bluetooth, and a second mount reuses its database', async () => {
  openDatabaseAsync.mockResolvedValue(await openTestDatabase());
  const registerComponent = jest.spyOn(AppRegistry, 'registerComponent');
  const logError = jest.spyOn(console, 'error');
  jest.useFakeTimers();
  jest.requireActual('./index');
  const [, getRootComponent] = registerComponent.mock.calls.find(([appKey]) => appKey === 'main');
  const App = getRootComponent();

  for (const mountCount of [1, 2]) {
    render(<App />);
    expect(await screen.findByRole('button', { name: 'New alignment' })).toBeOnTheScreen();
    expect(SplashScreen.hide).toHaveBeenCalledTimes(mountCount);
    screen.unmount();
  }
  expect(openDatabaseAsync).toHaveBeenCalledTimes(1);
  expect(BleManager).not.toHaveBeenCalled();
  expect(logError).not.toHaveBeenCalled();
});
