import { DEFAULT_SETTINGS } from '../domain';
import { RECORD_TOPICS } from './database';
import { DEFAULT_FLAGS } from './flagRepository';
import { loadKysely } from './kysely';
import type { Storage } from './openStorage';

/** Deletes every row, file and flag. The rows go in one transaction; after a failure, a second call finishes. */
export async function clearAllData({ database, files, settings, flags }: Storage): Promise<void> {
  // These come first, because they free space for the transaction on a full disk.
  for (const directory of ['exports', 'backups', 'recovery'] as const) await files.deleteDirectory(directory);
  await files.clearCaches('all');

  await database.runTransaction(RECORD_TOPICS, async (builder) => {
    for (const table of ['machines', 'settings', 'drafts', 'media_references'] as const) {
      await builder.deleteFrom(table).execute();
    }
    await builder.updateTable('unreferenced_media').set({ process_id: null }).execute();
  });
  settings.publishSettings(DEFAULT_SETTINGS);

  await database.runExclusive(async (builder) => {
    const { sql } = loadKysely();
    await files.deleteDirectory('media');
    // Deleted text stays in free pages and in the write-ahead log until both are rewritten.
    await sql`vacuum`.execute(builder);
    await sql`pragma wal_checkpoint(truncate)`.execute(builder);
  });
  await flags.updateFlags(DEFAULT_FLAGS);
}
