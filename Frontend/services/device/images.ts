import { toByteArray } from 'base64-js';
import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';
import {
  getPendingResultAsync,
  type ImagePickerOptions,
  type ImagePickerResult,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { Platform } from 'react-native';

import { computePhotoCrop, limitImageSize, PHOTO_ASPECT } from '../media/imageGeometry';

/** A `photo` is cropped to 4:3. A `logo` keeps its shape and transparency. */
export type ImageKind = 'photo' | 'logo';
export type ImageSource = 'camera' | 'gallery';
export type PickFailure = 'cameraDenied' | 'cameraUnavailable' | 'unreadable';

export type PickOutcome =
  | { status: 'picked'; bytes: Uint8Array; extension: 'jpg' | 'png' }
  | { status: 'cancelled' }
  | { status: 'failed'; failure: PickFailure };

const ENCODINGS = {
  photo: { format: SaveFormat.JPEG, extension: 'jpg', compress: 0.8, maxSidePx: 1600 },
  logo: { format: SaveFormat.PNG, extension: 'png', compress: 1, maxSidePx: 600 },
} as const;

/** Encodes from the decoded bitmap, so the output has no EXIF data, whatever the format at `uri`. */
async function encodeImage(uri: string, kind: ImageKind): Promise<Uint8Array> {
  const { format, compress, maxSidePx } = ENCODINGS[kind];
  const context = ImageManipulator.manipulate(uri);
  const nativeObjects: { release: () => void }[] = [context];
  try {
    // The picker's own width and height can be zero, or precede the EXIF rotation.
    const original = await context.renderAsync();
    nativeObjects.push(original);
    const crop = kind === 'photo' ? computePhotoCrop(original) : null;
    if (crop) context.crop(crop);
    const output = await context.resize(limitImageSize(crop ?? original, maxSidePx)).renderAsync();
    nativeObjects.push(output);
    const { base64 } = await output.saveAsync({ format, compress, base64: true });
    if (!base64) throw new Error('saveAsync returned no base64 data');
    return toByteArray(base64);
  } finally {
    for (const nativeObject of nativeObjects) nativeObject.release();
  }
}

async function convertPickerResult({ assets }: ImagePickerResult, kind: ImageKind): Promise<PickOutcome> {
  const asset = assets?.[0];
  if (!asset) return { status: 'cancelled' };
  try {
    return { status: 'picked', bytes: await encodeImage(asset.uri, kind), extension: ENCODINGS[kind].extension };
  } catch {
    return { status: 'failed', failure: 'unreadable' };
  }
}

function classifyLaunchError(error: unknown, source: ImageSource): PickFailure {
  if (source === 'gallery') return 'unreadable';
  // Android 9 and lower also ask for storage access inside launchCameraAsync.
  const isDenied = error instanceof Error && 'code' in error && error.code === 'ERR_USER_REJECTED_PERMISSIONS';
  return isDenied ? 'cameraDenied' : 'cameraUnavailable';
}

export async function pickImage(source: ImageSource, kind: ImageKind): Promise<PickOutcome> {
  // On iOS, launchCameraAsync rejects instead of prompting. The gallery needs no permission.
  if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
    return { status: 'failed', failure: 'cameraDenied' };
  }
  const options: ImagePickerOptions = {
    mediaTypes: ['images'],
    // The iOS editor ignores `aspect` and always crops square.
    allowsEditing: kind === 'photo' && Platform.OS === 'android',
    aspect: [PHOTO_ASPECT.width, PHOTO_ASPECT.height],
  };
  const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
  return launchPicker(options).then(
    (result) => convertPickerResult(result, kind),
    (error: unknown) => ({ status: 'failed', failure: classifyLaunchError(error, source) }),
  );
}

/** The result that Android holds after it destroyed the activity while the picker was open. */
export async function recoverPendingImage(kind: ImageKind): Promise<PickOutcome> {
  const result = await getPendingResultAsync();
  if (!result) return { status: 'cancelled' };
  return 'code' in result ? { status: 'failed', failure: 'unreadable' } : convertPickerResult(result, kind);
}
