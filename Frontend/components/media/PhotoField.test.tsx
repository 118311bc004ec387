import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { ImageManipulator } from 'expo-image-manipulator';
import * as ImagePicker from 'expo-image-picker';
import { Platform } from 'react-native';

import { openTestStorage } from '../../../dev/testing/testStorage';
import { ServicesContext } from '../../hooks/useServices';
import { takeInterruptedHref } from '../../services/media/interruptedPick';
import { DialogProvider } from '../ui/DialogProvider';
import { PhotoField } from './PhotoField';

jest.mock('expo-image-picker', () => ({
  requestCameraPermissionsAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  launchImageLibraryAsync: jest.fn(),
  getPendingResultAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

const PICKER_RESULT = { canceled: false, assets: [{ uri: 'file:///cache/photo.heic', width: 0, height: 0 }] };
const WAIT_OPTIONS = { timeout: 20_000 };

const image = { width: 3024, height: 4032, release: jest.fn(), saveAsync: jest.fn(async () => ({ base64: 'AQID' })) };
const context = {
  crop: jest.fn(() => context),
  resize: jest.fn(() => context),
  renderAsync: async () => image,
  release: jest.fn(),
};

function renderField(storage, props = {}) {
  const onChange = jest.fn();
  render(
    <ServicesContext value={{ storage }}>
      <DialogProvider>
        <PhotoField label="Photo" mediaUri={null} onChange={onChange} returnHref="/machines/new" {...props} />
      </DialogProvider>
    </ServicesContext>,
  );
  return onChange;
}

async function pressButton(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await waitFor(() => expect(screen.getByRole('button', { name })).toBeEnabled(), WAIT_OPTIONS);
}

beforeEach(() => {
  jest.clearAllMocks();
  ImageManipulator.manipulate.mockReturnValue(context);
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  ImagePicker.launchImageLibraryAsync.mockResolvedValue(PICKER_RESULT);
});

test('with the camera denied, the field stays empty and the gallery still gives a 4:3 JPEG', async () => {
  ImagePicker.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  const { storage } = await openTestStorage();
  const onChange = renderField(storage);
  await pressButton('Take photo');
  expect(screen.getByText('Camera access is off')).toBeVisible();
  expect(ImagePicker.launchCameraAsync).not.toHaveBeenCalled();
  expect(onChange).not.toHaveBeenCalled();

  const clearCaches = jest.spyOn(storage.files, 'clearCaches');
  await pressButton('Choose photo');
  expect(clearCaches).toHaveBeenCalledWith('images');
  expect(ImagePicker.launchImageLibraryAsync).toHaveBeenCalledWith({
    mediaTypes: ['images'],
    allowsEditing: Platform.OS === 'android',
    aspect: [4, 3],
  });
  expect(context.crop).toHaveBeenCalledWith({ originX: 0, originY: 882, width: 3024, height: 2268 });
  expect(context.resize).toHaveBeenCalledWith({ width: 1600, height: 1200 });
  expect(image.saveAsync).toHaveBeenCalledWith(expect.objectContaining({ format: 'jpeg' }));
  expect([...(await storage.media.readBytes(onChange.mock.calls[0][0]))]).toEqual([1, 2, 3]);
  expect(await takeInterruptedHref(storage.drafts)).toBeNull();
});

test('a logo is an uncropped PNG', async () => {
  const onChange = renderField((await openTestStorage()).storage, { kind: 'logo' });
  await pressButton('Choose logo');
  expect(context.crop).not.toHaveBeenCalled();
  expect(context.resize).toHaveBeenCalledWith({ width: 450, height: 600 });
  expect(onChange).toHaveBeenCalledWith(expect.stringMatching(/\.png$/));
});

test('a photo taken while the system ended the app reaches the field after the restart', async () => {
  ImagePicker.launchCameraAsync.mockReturnValue(new Promise(() => undefined));
  ImagePicker.getPendingResultAsync.mockResolvedValue(PICKER_RESULT);
  const { storage, reopenStorage } = await openTestStorage();
  renderField(storage);
  fireEvent.press(screen.getByRole('button', { name: 'Take photo' }));
  await waitFor(() => expect(ImagePicker.launchCameraAsync).toHaveBeenCalled(), WAIT_OPTIONS);
  screen.unmount();

  const reopened = await reopenStorage();
  expect(await takeInterruptedHref(reopened.drafts)).toBe('/machines/new');
  expect(await takeInterruptedHref(reopened.drafts)).toBeNull();
  const onChange = renderField(reopened);
  await waitFor(() => expect(onChange).toHaveBeenCalledWith(expect.stringMatching(/\.jpg$/)), WAIT_OPTIONS);
  expect(ImagePicker.getPendingResultAsync).toHaveBeenCalledTimes(1);
});
