import { fromByteArray, toByteArray } from 'base64-js';

import {
  type AlignmentSession,
  DEFAULT_SETTINGS,
  type Machine,
  type Report,
  type Settings,
} from '../../Frontend/services/domain';
import { createSession } from '../../Frontend/services/session/createSession';
import type { Storage } from '../../Frontend/services/storage/openStorage';
import type { MachineSummary } from '../../Frontend/services/storage/repositories';
import { createTestReport, JOB_START_MS } from '../testing/reportFixtures';
import { LONGEST_NOTES, SPECIAL_TEXT } from '../testing/reportJobs';
import type { StorageControls } from './instrumentBackends';
import { FULL_CORRECTION_LOG, SAMPLE_JOBS, SAMPLE_MANUAL_ENTRIES, SAMPLE_READING } from './sampleJobs';

const ONE_PIXEL_PNG =
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAYAAAAfFcSJAAAADUlEQVR42mNk+M9QDwADhgGAWjR9awAAAABJRU5ErkJggg==';
const WHOLE_LIST = { offset: 0, limit: Number.MAX_SAFE_INTEGER };

/** Stores records that use every part of the stored formats. Returns the machine that has special text and a photo. */
export async function storeSampleLibrary(storage: Storage): Promise<{ machine: Machine; report: Report }> {
  const addImage = (): Promise<string> => storage.media.add(toByteArray(ONE_PIXEL_PNG), 'png');
  const settings: Settings = {
    lengthUnit: 'mil',
    tolerances: [
      { id: 'slow', rpmMax: 1500, offsetMm: 0.09, angleMmPer100: 0.08 },
      { id: 'fast', rpmMax: null, offsetMm: 0.06, angleMmPer100: 0.05 },
    ],
    defaultNotes: SPECIAL_TEXT,
    company: { name: SPECIAL_TEXT, logoUri: await addImage() },
    technicianLabel: SPECIAL_TEXT,
    theme: 'dark',
    instrument: 'laser',
    isHandsFree: true,
    shimSets: { ...DEFAULT_SETTINGS.shimSets, mm: [0.05, 0.1, 0.5] },
  };
  await storage.settings.updateSettings(settings);

  const signedJob = createTestReport({
    settings,
    machine: {
      name: SPECIAL_TEXT,
      tag: 'P-101',
      location: 'Łódź',
      qrValue: 'PMP-0042',
      notes: LONGEST_NOTES,
      photoUri: await addImage(),
    },
    content: {
      notes: LONGEST_NOTES,
      pictureUri: await addImage(),
      signatureSvg: 'M10 80L90 20L160 90',
      signedAt: JOB_START_MS,
    },
  });
  for (const { machine, report } of [signedJob, ...SAMPLE_JOBS.map(createTestReport)]) {
    await storage.sessions.save(report.snapshot.session, { machine, report });
    const { instrument } = report.snapshot.session;
    const manualEntry = SAMPLE_MANUAL_ENTRIES.find((entry) => entry.method === instrument);
    const session = createSession(crypto.randomUUID(), machine, { ...settings, instrument }, JOB_START_MS);
    if (manualEntry) await storage.sessions.save({ ...session, state: 'measuring', manualEntry });
  }
  await storage.sessions.save({
    ...signedJob.report.snapshot.session,
    id: crypto.randomUUID(),
    state: 'abandoned',
    readings: [SAMPLE_READING],
    distanceEntry: { unit: 'mil', texts: { sToM: '12 3/8' } },
    correctionLog: FULL_CORRECTION_LOG,
  });
  return signedJob;
}

interface LibraryContent {
  settings: Settings;
  machines: { summary: MachineSummary; machine: Machine | null; reports: Report[]; sessions: AlignmentSession[] }[];
  /** Base64 content by file name. */
  media: Record<string, string>;
}

/** Reads every record through the repositories, and every media file. */
export async function readLibrary({
  storage,
  controls,
}: {
  storage: Storage;
  controls: StorageControls;
}): Promise<LibraryContent> {
  const content: LibraryContent = { settings: storage.settings.getSettings(), machines: [], media: {} };
  for (const summary of await storage.machines.list(
    { searchText: '', kind: 'all', isOutOfToleranceOnly: false },
    WHOLE_LIST,
  )) {
    content.machines.push({
      summary,
      machine: await storage.machines.findById(summary.id),
      reports: await storage.reports.listByMachine(summary.id, WHOLE_LIST),
      sessions: await storage.sessions.listUnfinished(summary.id),
    });
  }
  for (const fileName of await controls.listFiles('media')) {
    content.media[fileName] = fromByteArray(await storage.files.readFile('media', fileName));
  }
  return content;
}
