import type { SqlConnection } from './backends';
import { NewerDatabaseError } from './errors';

function getLastResultUpdate(row: 'new' | 'old'): string {
  const selectResults = (table: string): string => `
        SELECT id, started_at, status, basis, aligned_at FROM ${table}
        WHERE machine_id = ${row}.machine_id AND status IS NOT NULL`;
  return `
    UPDATE machines SET (last_status, last_basis, last_aligned_at) = (
      SELECT status, basis, aligned_at FROM (${selectResults('reports')} UNION ALL ${selectResults('sessions')})
      ORDER BY started_at DESC, id DESC LIMIT 1
    ) WHERE id = ${row}.machine_id;`;
}

const INITIAL_SCHEMA = `
  CREATE TABLE machines (
    id TEXT PRIMARY KEY NOT NULL,
    qr_value TEXT UNIQUE,
    lowercase_qr_value TEXT,
    demo INTEGER NOT NULL,
    sort_key TEXT NOT NULL,
    search_text TEXT NOT NULL,
    last_status TEXT,
    last_basis TEXT,
    last_aligned_at REAL,
    record TEXT NOT NULL
  );
  CREATE INDEX machines_by_name ON machines (sort_key, id, demo, last_status, search_text);
  CREATE INDEX machines_by_lowercase_qr_value ON machines (lowercase_qr_value);

  CREATE TABLE sessions (
    id TEXT PRIMARY KEY NOT NULL,
    machine_id TEXT NOT NULL REFERENCES machines (id) ON DELETE CASCADE,
    demo INTEGER NOT NULL,
    is_open INTEGER NOT NULL,
    last_activity_at REAL NOT NULL,
    started_at REAL NOT NULL,
    status TEXT,
    basis TEXT,
    aligned_at REAL,
    record TEXT NOT NULL
  );
  CREATE INDEX sessions_by_machine ON sessions (machine_id);
  CREATE INDEX sessions_by_state ON sessions (is_open, demo);

  CREATE TABLE reports (
    id TEXT PRIMARY KEY NOT NULL,
    machine_id TEXT NOT NULL REFERENCES machines (id) ON DELETE CASCADE,
    session_id TEXT NOT NULL,
    started_at REAL NOT NULL,
    status TEXT,
    basis TEXT,
    aligned_at REAL,
    record TEXT NOT NULL
  );
  CREATE INDEX reports_by_machine ON reports (machine_id, started_at, id);
  CREATE INDEX reports_by_session ON reports (session_id);

  CREATE TABLE settings (id TEXT PRIMARY KEY, record TEXT NOT NULL) WITHOUT ROWID;

  CREATE TABLE drafts (id TEXT PRIMARY KEY NOT NULL, owner_id TEXT, record TEXT NOT NULL);
  CREATE INDEX drafts_by_owner ON drafts (owner_id);

  CREATE TABLE media_references (owner_id TEXT, media_uri TEXT, PRIMARY KEY (owner_id, media_uri)) WITHOUT ROWID;
  CREATE INDEX media_references_by_uri ON media_references (media_uri);
  CREATE TABLE unreferenced_media (media_uri TEXT PRIMARY KEY, process_id TEXT) WITHOUT ROWID;

  CREATE TRIGGER media_reference_inserted AFTER INSERT ON media_references BEGIN
    DELETE FROM unreferenced_media WHERE media_uri = new.media_uri;
  END;
  CREATE TRIGGER media_reference_deleted AFTER DELETE ON media_references
  WHEN NOT EXISTS (SELECT 1 FROM media_references WHERE media_uri = old.media_uri) BEGIN
    INSERT INTO unreferenced_media (media_uri) VALUES (old.media_uri);
  END;

  CREATE TRIGGER machine_deleted AFTER DELETE ON machines BEGIN
    DELETE FROM drafts WHERE owner_id = old.id;
    DELETE FROM media_references WHERE owner_id = old.id;
  END;
  CREATE TRIGGER session_inserted AFTER INSERT ON sessions WHEN new.status IS NOT NULL
  BEGIN ${getLastResultUpdate('new')} END;
  CREATE TRIGGER session_updated AFTER UPDATE ON sessions WHEN coalesce(new.status, old.status) IS NOT NULL
  BEGIN ${getLastResultUpdate('new')} END;
  CREATE TRIGGER session_deleted AFTER DELETE ON sessions BEGIN
    DELETE FROM drafts WHERE owner_id = old.id;
  END;
  CREATE TRIGGER draft_deleted AFTER DELETE ON drafts BEGIN
    DELETE FROM media_references WHERE owner_id = old.id;
  END;
  CREATE TRIGGER report_inserted AFTER INSERT ON reports BEGIN ${getLastResultUpdate('new')} END;
  CREATE TRIGGER report_updated AFTER UPDATE ON reports BEGIN ${getLastResultUpdate('new')} END;
  CREATE TRIGGER report_deleted AFTER DELETE ON reports BEGIN
    DELETE FROM drafts WHERE owner_id IN (old.id, old.session_id);
    DELETE FROM media_references WHERE owner_id = old.id;
    ${getLastResultUpdate('old')}
  END;
`;

/** The script at index N upgrades `user_version` N to N + 1. A released script never changes. */
export const MIGRATIONS: readonly string[] = [INITIAL_SCHEMA];

/** Applies the pending `migrations` in one transaction, which closing the connection rolls back after a failure. */
export async function migrateDatabase(connection: SqlConnection, migrations = MIGRATIONS): Promise<void> {
  const [row] = await connection.executeQuery<{ user_version: number }>('PRAGMA user_version', []);
  const storedVersion = row?.user_version ?? 0;
  if (storedVersion > migrations.length) throw new NewerDatabaseError(storedVersion, migrations.length);
  if (storedVersion === migrations.length) return;
  await connection.executeScript(
    `BEGIN IMMEDIATE; ${migrations.slice(storedVersion).join('\n')} PRAGMA user_version = ${migrations.length}; COMMIT;`,
  );
}
