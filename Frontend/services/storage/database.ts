import { Mutex } from 'async-mutex';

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
  /** Commits `operation`, deletes the media that it released, and publishes `topics`. */
  runTransaction: <Result>(topics: readonly StorageTopic[], operation: Operation<Result>) => Promise<Result>;
  publishChanges: (topics: readonly StorageTopic[]) => void;
  subscribeToChanges: Repositories['subscribeToChanges'];
}

export const RECORD_TOPICS = ['machines', 'sessions', 'reports'] as const;

export function createDatabase(connection: SqlConnection, files: FileStore, processId: string): Database {
  const builder = createQueryBuilder(connection);
  const mutex = new Mutex();
  const listeners = new Set<(topic: StorageTopic) => void>();

  function publishChanges(topics: readonly StorageTopic[]): void {
    for (const topic of topics) listeners.forEach((listener) => listener(topic));
  }

  return {
    processId,
    runExclusive: (operation) => mutex.runExclusive(() => operation(builder)),
    runTransaction: (topics, operation) =>
      mutex.runExclusive(async () => {
        const result = await builder.transaction().execute(operation);
        // The commit stands when collection fails: the files stay listed for the next transaction.
        await Promise.allSettled([collectMedia(builder, files, processId)]);
        publishChanges(topics);
        return result;
      }),
    publishChanges,
    subscribeToChanges(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
