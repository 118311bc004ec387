import { DEFAULT_SETTINGS, type Settings, settingsSchema } from '../domain';
import type { Database } from './database';
import { type QueryBuilder, upsertRows } from './kysely';
import { listSettingsMedia, replaceMediaReferences } from './mediaReferences';
import type { SettingsRepository } from './repositories';
import { parseRecord } from './tables';

const SETTINGS_ID = 'settings';

export async function readSettings(builder: QueryBuilder): Promise<Settings> {
  const row = await builder.selectFrom('settings').select('record').executeTakeFirst();
  return row ? parseRecord(settingsSchema, row) : DEFAULT_SETTINGS;
}

export async function writeSettings(builder: QueryBuilder, settings: Settings): Promise<void> {
  const record = JSON.stringify(settingsSchema.parse(settings));
  await upsertRows(builder, 'settings', [{ id: SETTINGS_ID, record }]);
  await replaceMediaReferences(builder, [{ id: SETTINGS_ID, mediaUris: listSettingsMedia(settings) }]);
}

export interface SettingsCache extends SettingsRepository {
  /** Publishes settings that the caller has committed. */
  publishSettings: (settings: Settings) => void;
}

export async function loadSettingsRepository(database: Database): Promise<SettingsCache> {
  let currentSettings = await database.runExclusive(readSettings);

  function publishSettings(settings: Settings): void {
    currentSettings = settings;
    database.publishChanges(['settings']);
  }

  return {
    getSettings: () => currentSettings,
    publishSettings,
    async updateSettings(changes) {
      await database.runTransaction([], async (builder) =>
        writeSettings(builder, { ...(await readSettings(builder)), ...changes }),
      );
      publishSettings({ ...currentSettings, ...changes });
    },
  };
}
