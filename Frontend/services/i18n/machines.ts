import type { Machine } from '../domain';
import { formatCount } from './counts';

export const machinesText = {
  libraryTitle: 'Machine library',
  pickerTitle: 'Choose machine',
  detailTitle: 'Machine',
  create: 'Create machine',
  scan: 'Scan QR',
  search: 'Search machines',
  clearSearch: 'Clear search',
  outOfToleranceFilter: 'Out of tolerance',
  hideDemoFilter: 'Hide demo',
  demoMachines: 'Demo machines',
  neverAligned: 'Not aligned yet',
  empty: {
    noMachines: {
      title: 'No machines yet',
      message: 'Create one to start. It keeps its distances, photo and reports for the next job.',
    },
    noSearchMatch: { title: 'No machine matches', message: 'Try part of its name, tag, location or QR value.' },
    noFilterMatch: { title: 'No machine matches', message: 'Turn off a filter to see more machines.' },
  },
  startAlignment: 'Start alignment',
  edit: 'Edit',
  view: 'Show',
  details: 'Details',
  remembered: 'Remembered for corrections',
  noDistances: 'None yet. The first job saves them here.',
  formatDistancesTitle: (instrument: string): string => `Distances: ${instrument.toLowerCase()}`,
  formatRpm: (rpm: number): string => `${rpm} rpm`,
  formatPhotoLabel: (name: string): string => `Photo of ${name}`,
} as const;

export const machineFormText = {
  newTitle: 'New machine',
  editTitle: 'Edit machine',
  field: {
    name: 'Name',
    tag: 'Tag or asset ID',
    location: 'Location',
    rpm: 'Speed',
    qrValue: 'QR value',
    photoUri: 'Photo',
    notes: 'Notes',
    distances: 'Distances',
    toleranceOverride: 'Tolerance',
  },
  rpmUnit: 'rpm',
  rpmHint: 'The speed sets the tolerance.',
  nameHint: 'Everything else is optional.',
  nameRequired: 'Name required',
  scanQrValue: 'Scan QR value',
  ownTolerance: 'Own tolerance',
  ownToleranceHint: 'Replaces the table in Settings for this machine.',
  offsetLimit: 'Offset limit',
  angularityLimit: 'Angularity limit',
  restoredTitle: 'Unsaved changes restored',
  discardRestored: 'Discard changes',
  draftFailed: 'Your changes would be lost if Collinear closed now. Free some storage, then save.',
  delete: 'Delete machine',
  formatDistancesHint: (instrument: string): string => `${instrument}. You can also enter them on the job.`,
  formatTableTolerance: (offset: string, angularity: string): string => `The table gives ${offset} and ${angularity}.`,
  formatTooLong: (maxLength: number): string => `Too long. Use ${maxLength} characters or fewer.`,
  formatDuplicateQrValue: (name: string): string => `Already used by “${name}”`,
  formatInvalidFields: (labels: readonly string[]): string => `Not saved. Check: ${labels.join(', ')}`,
  formatDeleteTitle: (name: string): string => `Delete “${name}”?`,
  formatDeleteMessage(reportCount: number, unfinishedCount: number): string {
    const losses = [
      reportCount > 0 && formatCount(reportCount, 'report'),
      unfinishedCount > 0 && formatCount(unfinishedCount, 'unfinished job'),
    ].filter(Boolean);
    const summary = losses.length > 0 ? `Its ${losses.join(' and ')} will be deleted too.` : 'It has no reports.';
    return `${summary} This cannot be undone.`;
  },
} as const;

/** "P-101 · Boiler house"; empty when the machine has neither. */
export function describeMachineIdentity({ tag, location }: Pick<Machine, 'tag' | 'location'>): string {
  return [tag, location].filter(Boolean).join(' · ');
}
