import { DEFAULT_RPM, type LengthUnit, type Settings } from '../domain';

const CONFIRMATION_WORD = 'DELETE';

export const settingsText = {
  title: 'Settings',
  measuring: 'Measuring',
  units: 'Units',
  unitChoice: { mm: 'Millimetres (mm)', mil: 'Mils and inches (mil)' } satisfies Record<LengthUnit, string>,
  tolerancesHint: 'Limits by shaft speed',
  shims: 'Shim sets',
  shimsHint: 'The sizes in your shim case',
  appearance: 'Appearance',
  theme: 'Theme',
  themeChoice: { system: 'System', light: 'Light', dark: 'Dark' } satisfies Record<Settings['theme'], string>,
  reports: 'Reports',
  reportDetailsHint: 'Company name, logo and default notes',
  historyHint: 'All reports as a CSV spreadsheet',
  data: 'Your data',
  backupHint: 'This device holds the only copy',
  restoreHint: 'Add a backup to this device',
  about: 'About',
  version: 'Version',
} as const;

export const reportDetailsText = {
  title: 'Report details',
  hint: 'These go on new reports. Saved reports do not change.',
  companyName: 'Company name',
  logo: 'Company logo',
  defaultNotes: 'Default notes',
} as const;

export const toleranceTableText = {
  title: 'Tolerances',
  note: 'The standard values are for short flexible couplings. For other kinds, use the maker’s limits.',
  hint: `A machine with no speed uses the limits for ${DEFAULT_RPM} rpm. Saved reports do not change.`,
  speed: 'Speed up to',
  speedUnit: 'rpm',
  higherSpeeds: 'Faster',
  allSpeeds: 'Any speed',
  addRow: 'Add a speed',
  reset: 'Reset to standard',
  formatRowLabel: (rowNumber: number): string => `Row ${rowNumber}`,
  formatCellLabel: (label: string, unitLabel: string): string => `${label} (${unitLabel})`,
  formatCellError: (label: string, message: string): string => `${label}: ${message}`,
  formatRemoveRow: (rowNumber: number): string => `Remove row ${rowNumber}`,
  duplicateSpeed: 'Another row has this speed',
  looserTitle: 'A faster speed has a looser limit',
  looserMessage: 'Limits normally get tighter as speed rises. Check the table for a typing mistake.',
  saveAnyway: 'Save anyway',
} as const;

export const clearDataText = {
  title: 'Clear all data',
  message:
    'This deletes every machine, report, photo, job and setting on this device. Only a backup can bring them back.',
  confirmationWord: CONFIRMATION_WORD,
  confirmationLabel: `Type ${CONFIRMATION_WORD} to confirm`,
  action: 'Delete everything',
  failure: 'Not everything could be deleted. Free some storage space, then try again.',
} as const;

export const privacyText = {
  title: 'Privacy',
  sections: [
    {
      title: 'Nothing is collected',
      body: 'Collinear has no account, server, advertising or analytics, and makes no internet connection. Your machines, reports, photos and signatures are stored on this device.',
    },
    {
      title: 'What you share',
      body: 'A report, label, spreadsheet or backup goes only to the app that you pick in the share sheet. Collinear does not encrypt these files.',
    },
    {
      title: 'Device backups',
      body: 'On an iPhone or iPad, an iCloud or computer backup includes Collinear’s data. On Android, Collinear is left out of Google’s cloud backup, but a direct transfer to a new device may copy its data.',
    },
    {
      title: 'Camera and photos',
      body: 'The camera is used only to scan QR codes and take the photos you ask for. Photos are stored without their location. The microphone is never used.',
    },
    {
      title: 'Bluetooth',
      body: 'Instruments exchange readings and status with Collinear, never your records. Collinear cannot verify that the link to a laser kit is encrypted. Sylvac indicators in their default SIMPLE profile send readings unencrypted; their PAIR profile encrypts them.',
    },
    {
      title: 'Location',
      body: 'Android 11 and earlier ask for location permission before any Bluetooth search. Collinear never reads your location.',
    },
  ],
} as const;

export const storageFailureText = {
  locked: {
    title: 'Collinear is open in another tab',
    message: 'Only one tab can use your data at a time. Close the other tab, then try again.',
  },
  newer: {
    title: 'Update Collinear to open your data',
    message: 'Your data was saved by a newer version of the app. It is unchanged, and will open after the update.',
  },
  unreadable: {
    title: 'Your data could not be opened',
    message: 'Nothing has been deleted. Free some storage space or restart the device, then try again.',
  },
  shareCopy: 'Share a copy of the data file',
  startEmpty: 'Start with an empty library',
  startEmptyTitle: 'Start with an empty library?',
  startEmptyMessage:
    'Your machines and reports will no longer appear in Collinear, so share a copy of the data file first. Afterwards you can restore a backup in Settings.',
  startEmptyConfirm: 'Start empty',
} as const;
