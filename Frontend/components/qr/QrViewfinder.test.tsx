import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { CameraView, useCameraPermissions } from 'expo-camera';
import { useIsFocused } from 'expo-router';
import { AppState, Linking } from 'react-native';

import { DialogProvider } from '../ui/DialogProvider';
import { QrViewfinder } from './QrViewfinder';

jest.mock('expo-router', () => ({ useIsFocused: jest.fn() }));

function renderViewfinder({ permission = { granted: true }, isFocused = true } = {}) {
  const callbacks = { onScan: jest.fn(), refreshPermission: jest.fn() };
  useIsFocused.mockReturnValue(isFocused);
  useCameraPermissions.mockReturnValue([permission, jest.fn(), callbacks.refreshPermission]);
  render(<QrViewfinder onScan={callbacks.onScan} />, { wrapper: DialogProvider });
  return callbacks;
}

const getCameraProps = () => CameraView.mock.lastCall[0];

beforeEach(() => jest.clearAllMocks());

test('a scan reports the encoded text, not its display form', () => {
  const { onScan } = renderViewfinder();
  for (const result of [{ data: '555', raw: 'tel:555' }, { data: 'PMP-1\r\n' }, { data: ' ' }]) {
    getCameraProps().onBarcodeScanned(result);
  }
  expect(onScan.mock.calls).toEqual([['tel:555'], ['PMP-1']]);
});

test('the torch button controls the camera', () => {
  renderViewfinder();
  fireEvent.press(screen.getByRole('button', { name: 'Turn torch on' }));
  expect(getCameraProps().enableTorch).toBe(true);
  fireEvent.press(screen.getByRole('button', { name: 'Turn torch off' }));
  expect(getCameraProps().enableTorch).toBe(false);
});

test('the camera is not mounted on an unfocused screen', () => {
  renderViewfinder({ isFocused: false });
  expect(CameraView).not.toHaveBeenCalled();
});

test('a camera that fails to start can be retried', () => {
  renderViewfinder();
  act(() => getCameraProps().onMountError({ message: 'in use' }));
  expect(screen.getByText('The camera did not start')).toBeVisible();
  CameraView.mockClear();
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(CameraView).toHaveBeenCalled();
});

test('a permanent denial leads to the settings, and the permission is read again on return', () => {
  const { refreshPermission } = renderViewfinder({ permission: { granted: false, canAskAgain: false } });
  fireEvent.press(screen.getByRole('button', { name: 'Open settings' }));
  expect(Linking.openSettings).toHaveBeenCalled();
  const [, handleAppState] = AppState.addEventListener.mock.lastCall;
  handleAppState('active');
  expect(refreshPermission).toHaveBeenCalledTimes(1);
});
