import type { Plane, SessionOutcome } from '../domain';

type AsLeftBasis = SessionOutcome['asLeftBasis'];

/** The wording of a job's outcome, on the screen and in the PDF. */
export const outcomeText = {
  noMeasurement: 'No measurement',
  noMeasurementBasis: 'The job ended before a measurement was completed, so this report states no result.',
  notRemeasured: 'Not re-measured',
  formatNotRemeasured: (label: string): string => `${label}, not re-measured`,
  basis: {
    remeasured: 'Re-measured after the last correction.',
    live: 'Taken from live values during the correction. Tightening the bolts can move the motor.',
    unchanged: 'No correction was made: the machine was left as found.',
    unverified: 'A correction was started after the last measurement, so the final alignment is unknown.',
  } satisfies Record<AsLeftBasis, string>,
  inconclusiveCaution: 'The measurement is too uncertain to pass.',
  closeCallCaution: 'At least one value is too close to its limit to call.',
  repeatCaution: 'The last two runs differ by more than half the tolerance.',
  softFootCaution: 'A soft foot was found and not fixed.',
  formatPlaneCaution: (plane: Plane): string => `The ${plane} values are from before the correction.`,
  dialCaution: {
    validityFailed: 'The dial readings failed the validity check.',
    sagMissing: 'No bracket sag was entered, so the vertical values may be wrong.',
  },
  lastMeasured: 'Before the last correction',
  high: 'High',
  low: 'Low',
  diagramNote:
    'Deviations are exaggerated, on one scale in all four views. The thick line is the motor’s centreline; the band is the tolerance.',
  deviationTitle: 'Deviation from the cold target',
} as const;

/** Starts the qualifier of `title` on its own line; a narrow screen would otherwise wrap it at its hyphen. */
export function formatTwoLineTitle(title: string): string {
  return title.replace(', ', ',\n');
}

export const reportText = {
  title: 'Report',
  sharePdf: 'Share PDF',
  saved: 'Report saved',
  field: { notes: 'Notes', technicianLabel: 'Technician' },
  notesPlaceholder: 'What you found, what you did, what to watch',
  picture: 'Photo',
  formatCharacterCount: (count: number, maxCount: number): string => `${count} of ${maxCount} characters`,
  formatTooLong: (count: number, maxCount: number): string =>
    `Too long by ${count - maxCount}. The limit is ${maxCount} characters.`,
  signature: 'Signature',
  addSignature: 'Add signature',
  signAgain: 'Sign again',
  remove: 'Remove',
  removeSignature: 'Remove signature',
  formatSigned: (dateTime: string): string => `Signed ${dateTime}`,
  signingResult: 'You are signing for',
  signHere: 'Sign here',
  signaturePad: 'Signature pad',
  clearSignature: 'Clear',
  useSignature: 'Use signature',
  edit: 'Edit report',
  editTitle: 'Edit this signed report?',
  editMessage: 'Editing removes the signature. You can sign again when you have finished.',
  editConfirm: 'Remove signature and edit',
  saveChanges: 'Save changes',
  jobTitle: 'Job',
  footTitle: 'Foot corrections as found',
  leaveTitle: 'Save this report?',
  leaveMessage: 'Your changes are not in the report yet.',
  leaveSignedMessage: 'If you discard your changes, the report keeps its earlier signature.',
  draftFailed: 'Your changes could not be stored. Free some space, then tap Save.',
  deleteReport: 'Delete report',
  deleteTitle: 'Delete this report?',
  deleteMessage: 'Its measurements, notes, photo and signature are deleted for good. The machine stays.',
} as const;
