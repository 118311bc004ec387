import type { ImageKind, PickFailure } from '../device/images';

export const mediaText = {
  takePhoto: 'Take photo',
  choose: { photo: 'Choose photo', logo: 'Choose logo' } satisfies Record<ImageKind, string>,
  remove: { photo: 'Remove photo', logo: 'Remove logo' } satisfies Record<ImageKind, string>,
  missing: 'This picture is no longer on the device.',
  openSettings: 'Open settings',
  failure: {
    cameraDenied: {
      title: 'Camera access is off',
      message: 'Allow it in the device’s settings, or choose a photo instead.',
    },
    cameraUnavailable: { title: 'The camera did not open', message: 'Try again, or choose a photo instead.' },
    unreadable: { title: 'That picture could not be read', message: 'Choose another, such as a JPEG or PNG.' },
  } satisfies Record<PickFailure, { title: string; message: string }>,
} as const;
