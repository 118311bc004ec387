import type { CouplingKey } from '../domain';
import { BACKUP_LIMITS, type BackupFailureReason, type RecordKind } from '../storage/backup/backupFormat';
import type { MergeConflict } from '../storage/backup/mergePlan';
import { alignmentText, describeSign } from './alignment';
import { formatInteger } from './counts';
import { formatDate } from './dates';

const LIMITS = `A backup holds up to ${formatInteger(BACKUP_LIMITS.recordCount)} machines, reports and jobs, ${formatInteger(BACKUP_LIMITS.entryCount)} files of up to ${BACKUP_LIMITS.entryBytes / 1e6} MB each, and ${BACKUP_LIMITS.totalBytes / 1e9} GB in all.`;

export const backupText = {
  title: 'Back up',
  heading: 'This device holds the only copy',
  message:
    'A backup is one zip file with your machines, reports, photos, unfinished jobs and settings. Keep it somewhere other than this device.',
  note: `The file is not encrypted: anyone who has it can read it. ${LIMITS}`,
  action: 'Create backup',
  progress: 'Creating the backup',
  fileName: 'Collinear backup',
  tooLargeTitle: 'The library is too large for one backup',
  tooLargeMessage: `${LIMITS} Delete machines or reports that you no longer need, then try again.`,
  omittedTitle: 'The backup is incomplete',
  formatOmitted: (count: number): string =>
    `Damaged records on this device were left out: ${formatInteger(count)}. Keep your earlier backups too.`,
  keepOpen: 'Keep Collinear open.',
} as const;

export const restoreText = {
  title: 'Restore',
  heading: 'Add a backup to this device',
  message:
    'Collinear checks the file and shows what it would add before anything changes. Nothing on this device is deleted.',
  note: LIMITS,
  chooseFile: 'Choose backup file',
  chooseOtherFile: 'Choose another file',
  checking: 'Checking the backup',
  restoring: 'Restoring',
  action: 'Restore backup',
  formatBackupDate: (dateTime: string): string => `Backup of ${dateTime}`,
  toAdd: {
    machines: 'Machines to add',
    reports: 'Reports to add',
    sessions: 'Unfinished jobs to add',
  } satisfies Record<RecordKind, string>,
  added: { machines: 'Machines added', reports: 'Reports added', sessions: 'Unfinished jobs added' } satisfies Record<
    RecordKind,
    string
  >,
  unchanged: 'Already on this device',
  nothingToAdd: 'This backup has nothing to add to this device.',
  useSettings: 'Use the backup’s settings',
  useSettingsHint: 'They differ from this device’s. This replaces units, tolerances, shims and report details.',
  restored: 'Backup restored',
  formatConflicts: (count: number): string => `Conflicts (${formatInteger(count)})`,
  showMore: 'Show more',
  refusedTitle: 'This file cannot be restored',
  formatRefusal: (reason: string): string => `${reason} Nothing on this device was changed.`,
  refusal: {
    foreign:
      'It is not a Collinear backup. Choose a file made with Back up. If it is inside another zip, unpack that first.',
    damaged: 'It is incomplete or damaged. Copy or download it again, or choose another backup.',
    newerVersion: 'It comes from a newer version of Collinear. Update the app, then try again.',
    oversized: `It is too large. ${LIMITS}`,
    unsafePath: 'It names a file outside the backup, so it has been altered. Choose the original backup.',
    unsupportedZip:
      'It has a password, or a kind of compression that Collinear cannot read. Choose the original backup, or zip it again with the standard settings.',
    multipleBackups: 'It holds more than one backup. Zip each backup’s folder separately.',
  } satisfies Record<BackupFailureReason, string>,
} as const;

export function describeConflict(conflict: MergeConflict): string {
  switch (conflict.kind) {
    case 'machineDiffers':
      return 'Its details differ in the backup. This device’s are kept.';
    case 'reportDiffers':
      return `The report of ${formatDate(conflict.startedAt)} differs in the backup. This device’s is kept.`;
    case 'sessionDiffers':
      return `The unfinished job of ${formatDate(conflict.startedAt)} differs in the backup. This device’s is kept.`;
    case 'sessionFinished':
      return `The job of ${formatDate(conflict.startedAt)} is unfinished here and has a report in the backup. Both are kept.`;
    case 'qrValueTaken':
      return `Its QR value “${conflict.qrValue}” belongs to ${conflict.ownerName} here, so it is added without one.`;
  }
}

export const historyExportText = {
  title: 'Export history',
  heading: 'Every report in one spreadsheet',
  message: 'A CSV file with one row for each report: machine, date, as-found and as-left values, tolerance and notes.',
  note: 'Values are in the units chosen in Settings. The file has no photos or signatures, and cannot be restored.',
  action: 'Export CSV',
  progress: 'Exporting the history',
  fileName: 'Collinear history',
} as const;

export const csvText = {
  date: 'Job started',
  machine: 'Machine',
  tag: 'Tag',
  location: 'Location',
  qrValue: 'QR value',
  demo: 'Demo',
  speed: 'Speed (rpm)',
  method: 'Method',
  asLeftBasis: 'As left basis',
  technician: 'Technician',
  signed: 'Signed',
  notes: 'Notes',
  machineId: 'Machine ID',
  reportId: 'Report ID',
  formatBoolean: (value: boolean): string => (value ? 'Yes' : 'No'),
  formatOffsetTolerance: (unitLabel: string): string => `Offset tolerance (${unitLabel})`,
  formatAngularityTolerance: (unitLabel: string): string => `Angularity tolerance (${unitLabel})`,
  /** "As found vertical offset (mm, + is motor high)". */
  formatValueTitle: (stageTitle: string, key: CouplingKey, unitLabel: string): string =>
    `${stageTitle} ${alignmentText.couplingValue[key].toLowerCase()} (${unitLabel}, + is ${describeSign(key, 1, 'mm').toLowerCase()})`,
} as const;
