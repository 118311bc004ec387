import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '../../domain';
import type { FileSource } from '../backends';
import { RECORD_TOPICS } from '../database';
import { writeFile } from '../files';
import type { QueryBuilder } from '../kysely';
import {
  listMachineMedia,
  listReportMedia,
  listSettingsMedia,
  markMediaForCollection,
  selectUnreferencedMedia,
} from '../mediaReferences';
import type { Storage } from '../openStorage';
import { createProgressCounter, type ProgressCounter, type ProgressListener } from '../progress';
import { writeMachines, writeReports, writeSessions } from '../recordWriters';
import { writeSettings } from '../settingsRepository';
import { type BackupArchive, openBackupArchive } from './backupArchive';
import { assertIntact, assertWithinLimit, type RecordKind, type RecordsByKind } from './backupFormat';
import { createMergePlanner, type MergeSummary } from './mergePlan';

export interface RestorePreview extends MergeSummary {
  archive: BackupArchive;
  hasDifferentSettings: boolean;
  /** The device has default settings and no real machine, so the backup's settings override no choice. */
  isDeviceUnused: boolean;
}

interface RestoreOptions {
  replacesSettings: boolean;
  onProgress?: ProgressListener;
}

function createArchiveProgress({ manifest, mediaUris }: BackupArchive, onProgress?: ProgressListener): ProgressCounter {
  const { machines, reports, sessions } = manifest.partCounts;
  return createProgressCounter(machines + reports + sessions + mediaUris.size, onProgress);
}

async function visitParts<Kind extends RecordKind>(
  archive: BackupArchive,
  kind: Kind,
  advanceProgress: ProgressCounter,
  visitPart: (records: RecordsByKind[Kind][]) => Promise<unknown>,
): Promise<void> {
  for (let partNumber = 1; partNumber <= archive.manifest.partCounts[kind]; partNumber += 1) {
    await visitPart(await archive.readPart(kind, partNumber));
    await advanceProgress(1);
  }
}

function areSettingsEqual(first: Settings, second: Settings): boolean {
  return JSON.stringify(settingsSchema.parse(first)) === JSON.stringify(settingsSchema.parse(second));
}

/** Checks every checksum, record and reference, and plans the merge. */
async function validateArchive(
  builder: QueryBuilder,
  archive: BackupArchive,
  advanceProgress: ProgressCounter,
): Promise<MergeSummary> {
  const planner = createMergePlanner(builder);
  const missingMediaUris = new Set(archive.manifest.missingMediaUris);
  const machineIds = new Set<string>();
  const recordIds = new Set<string>();

  function checkMedia(mediaUris: readonly string[]): void {
    for (const mediaUri of mediaUris) {
      assertIntact(
        archive.mediaUris.has(mediaUri) || missingMediaUris.has(mediaUri),
        `mediaUri = ${mediaUri} is missing`,
      );
    }
  }

  function checkRecord(id: string, machineId: string, mediaUris: readonly string[]): void {
    assertIntact(!recordIds.has(id), `id = ${id} occurs twice`);
    assertIntact(machineIds.has(machineId), `id = ${id} refers to the missing machineId = ${machineId}`);
    assertWithinLimit('recordCount', recordIds.add(id).size);
    checkMedia(mediaUris);
  }

  checkMedia(listSettingsMedia(archive.settings));
  await visitParts(archive, 'machines', advanceProgress, (machines) => {
    for (const machine of machines) {
      machineIds.add(machine.id);
      checkRecord(machine.id, machine.id, listMachineMedia(machine));
    }
    return planner.planMachines(machines);
  });
  await visitParts(archive, 'reports', advanceProgress, (reports) => {
    for (const report of reports) checkRecord(report.id, report.machineId, listReportMedia(report));
    return planner.planReports(reports);
  });
  await visitParts(archive, 'sessions', advanceProgress, (sessions) => {
    for (const session of sessions) checkRecord(session.id, session.machineId, []);
    return planner.planSessions(sessions);
  });
  for (const mediaUri of archive.mediaUris) {
    await archive.readMedia(mediaUri);
    await advanceProgress(1);
  }
  return planner.summary;
}

/** Validates a whole backup and tells what restoring it would do. Writes nothing; refuses with `BackupError`. */
export async function previewRestore(
  storage: Storage,
  source: FileSource,
  onProgress?: ProgressListener,
): Promise<RestorePreview> {
  const archive = await openBackupArchive(source);
  return storage.database.runExclusive(async (builder) => {
    const settings = storage.settings.getSettings();
    const realMachine = await builder
      .selectFrom('machines')
      .select('id')
      .where('demo', '=', 0)
      .limit(1)
      .executeTakeFirst();
    return {
      ...(await validateArchive(builder, archive, createArchiveProgress(archive, onProgress))),
      archive,
      hasDifferentSettings: !areSettingsEqual(settings, archive.settings),
      isDeviceUnused: !realMachine && areSettingsEqual(settings, DEFAULT_SETTINGS),
    };
  });
}

/** Adds the previewed backup's records that the device lacks, in one transaction. No record is changed or deleted. */
export async function restoreBackup(
  { storage, generateId }: { storage: Storage; generateId: () => string },
  { archive }: RestorePreview,
  { replacesSettings, onProgress }: RestoreOptions,
): Promise<MergeSummary> {
  const advanceProgress = createArchiveProgress(archive, onProgress);

  async function extractMedia(builder: QueryBuilder, mediaUris: readonly string[]): Promise<void> {
    for (const mediaUri of await selectUnreferencedMedia(builder, mediaUris)) {
      if (!archive.mediaUris.has(mediaUri)) continue;
      await writeFile(storage.files, 'media', mediaUri, await archive.readMedia(mediaUri));
      await advanceProgress(1);
    }
  }

  async function mergeRecords(builder: QueryBuilder): Promise<MergeSummary> {
    const planner = createMergePlanner(builder);
    await visitParts(archive, 'machines', advanceProgress, async (part) => {
      const machines = await planner.planMachines(part);
      await extractMedia(builder, machines.flatMap(listMachineMedia));
      await writeMachines(builder, machines);
    });
    await visitParts(archive, 'reports', advanceProgress, async (part) => {
      const { reports, displacedSessions } = await planner.planReports(part);
      await writeSessions(
        builder,
        displacedSessions.map((session) => ({ ...session, id: generateId() })),
      );
      await extractMedia(builder, reports.flatMap(listReportMedia));
      await writeReports(builder, reports);
    });
    await visitParts(archive, 'sessions', advanceProgress, async (part) =>
      writeSessions(builder, await planner.planSessions(part)),
    );
    if (replacesSettings) {
      await extractMedia(builder, listSettingsMedia(archive.settings));
      await writeSettings(builder, archive.settings);
    }
    return planner.summary;
  }

  // Marking the files first lets a rollback, or the next process, delete the ones that were extracted.
  const summary = await storage.database.runTransaction(RECORD_TOPICS, mergeRecords, (builder) =>
    markMediaForCollection(builder, [...archive.mediaUris]),
  );
  if (replacesSettings) storage.settings.publishSettings(archive.settings);
  return summary;
}
