import { Mutex } from 'async-mutex';

import { createEmitter } from '../utils/emitter';
import type { FileStore, SqlConnection } from './backends';
import { createQueryBuilder, type QueryBuilder } from './kysely';
import { collectMedia } from './mediaReferences';
import type { Repositories, StorageTopic } from './repositories';

type Operation<Result> = (builder: QueryBuilder) => Promise<Result>;

/** The one queue through which every statement passes. An operation must not call `Database` again. */
export interface Database {
  /** Identifies this run of the app in `unreferenced_media`. */
  processId: string;
  /** Runs reads, or a write that is a single statement, without a transaction. */
  runExclusive: <Result>(operation: Operation<Result>) => Promise<Result>;
  /**
   * Commits `operation`, deletes the media that it released, and publishes `topics`.
   * `prepare` runs directly before the transaction, so a rollback keeps its writes.
   */
  runTransaction: <Result>(
    topics: readonly StorageTopic[],
    operation: Operation<Result>,
    prepare?: Operation<void>,
  ) => Promise<Result>;
  /** Deletes a record with its dependants, and the exported files, which may be copies of it. */
  removeRecord: (table: 'machines' | 'reports', id: string) => Promise<void>;
  publishChanges: (topics: readonly StorageTopic[]) => void;
  subscribeToChanges: Repositories['subscribeToChanges'];
}

export const RECORD_TOPICS = ['machines', 'sessions', 'reports'] as const;

export function createDatabase(connection: SqlConnection, files: FileStore, processId: string): Database {
  const builder = createQueryBuilder(connection);
  const mutex = new Mutex();
  const changes = createEmitter<StorageTopic>();

  function publishChanges(topics: readonly StorageTopic[]): void {
    for (const topic of topics) changes.emit(topic);
  }

  const database: Database = {
    processId,
    runExclusive: (operation) => mutex.runExclusive(() => operation(builder)),
    async runTransaction(topics, operation, prepare) {
      const result = await mutex.runExclusive(async () => {
        try {
          await prepare?.(builder);
          return await builder.transaction().execute(operation);
        } finally {
          // A commit stands when collection fails: the files stay listed for the next transaction.
          await Promise.allSettled([collectMedia(builder, files, processId)]);
        }
      });
      publishChanges(topics);
      return result;
    },
    async removeRecord(table, id) {
      await files.deleteDirectory('exports');
      await database.runTransaction(RECORD_TOPICS, (transaction) =>
        transaction.deleteFrom(table).where('id', '=', id).execute(),
      );
    },
    publishChanges,
    subscribeToChanges: changes.subscribe,
  };
  return database;
}
