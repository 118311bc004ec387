import type { FileDirectory, SqlConnection, StorageBackends } from '../../Frontend/services/storage/backends';

/** `allocate` needs free space; `delete` does not. */
export type WriteKind = 'allocate' | 'delete';

export interface StorageControls {
  /** While true, every write that needs free space rejects. */
  setDiskFull: (isFull: boolean) => void;
  /** Calls `interceptor` before each write to the database, a file or a flag. The write fails if it throws. */
  interceptWrites: (interceptor: ((kind: WriteKind) => void) | null) => void;
  /** The open connection, without the storage queue and without faults. */
  getConnection: () => SqlConnection;
  /** The row count of every table, by name. */
  countRows: () => Promise<Record<string, number>>;
  listFiles: (directory: FileDirectory) => Promise<string[]>;
}

const WRITE_STATEMENT = /^\s*(insert|update|delete|vacuum)\b|\bCOMMIT\b/i;

export function throwDiskFull(kind: WriteKind): void {
  if (kind === 'allocate') throw new Error('database or disk is full');
}

/** Wraps `backends` with fault injection and inspection. */
export function instrumentBackends(
  backends: StorageBackends,
  listFiles: StorageControls['listFiles'],
): { backends: StorageBackends; controls: StorageControls } {
  const { files, keyValues } = backends;
  let interceptor: ((kind: WriteKind) => void) | null = null;
  let currentConnection: SqlConnection | null = null;

  function guardWrite<Arguments extends unknown[], Result>(
    kind: WriteKind,
    write: (...writeArguments: Arguments) => Promise<Result>,
  ): typeof write {
    return async (...writeArguments) => {
      interceptor?.(kind);
      return write(...writeArguments);
    };
  }

  async function guardStatement<Result>(text: string, execute: () => Promise<Result>): Promise<Result> {
    if (WRITE_STATEMENT.test(text)) interceptor?.('allocate');
    return execute();
  }

  function getConnection(): SqlConnection {
    if (!currentConnection) throw new Error('openConnection has not been called');
    return currentConnection;
  }

  return {
    backends: {
      ...backends,
      async openConnection() {
        const connection = await backends.openConnection();
        currentConnection = connection;
        return {
          executeScript: (script) => guardStatement(script, () => connection.executeScript(script)),
          executeQuery: (text, parameters) => guardStatement(text, () => connection.executeQuery(text, parameters)),
          close: connection.close,
        };
      },
      files: {
        ...files,
        openSink: guardWrite('allocate', async (directory, fileName) => {
          const sink = await files.openSink(directory, fileName);
          return { appendBytes: guardWrite('allocate', sink.appendBytes), close: sink.close };
        }),
        deleteFile: guardWrite('delete', files.deleteFile),
        deleteDirectory: guardWrite('delete', files.deleteDirectory),
      },
      keyValues: {
        getItem: (key) => keyValues.getItem(key),
        setItem: guardWrite('allocate', (key, value) => keyValues.setItem(key, value)),
      },
    },
    controls: {
      setDiskFull: (isFull) => void (interceptor = isFull ? throwDiskFull : null),
      interceptWrites: (nextInterceptor) => void (interceptor = nextInterceptor),
      getConnection,
      listFiles,
      async countRows() {
        const { executeQuery } = getConnection();
        const rowCounts: Record<string, number> = {};
        for (const { name } of await executeQuery<{ name: string }>(
          "SELECT name FROM sqlite_schema WHERE type = 'table'",
          [],
        )) {
          const [row] = await executeQuery<{ row_count: number }>(`SELECT count(*) AS row_count FROM ${name}`, []);
          rowCounts[name] = row?.row_count ?? 0;
        }
        return rowCounts;
      },
    },
  };
}
