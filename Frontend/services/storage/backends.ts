export const DATABASE_FILE_NAME = 'collinear.db';

export type SqlValue = string | number | null;

export interface SqlConnection {
  /** Runs statements that have no parameters. */
  executeScript: (script: string) => Promise<void>;
  /** Runs one statement. Its text must come from a bounded set, because it stays prepared. */
  executeQuery: <Row>(statement: string, parameters: readonly SqlValue[]) => Promise<Row[]>;
  close: () => Promise<void>;
}

/** `media` and `recovery` are permanent; the system may empty the others. */
export type FileDirectory = 'media' | 'recovery' | 'exports' | 'backups';

export interface FileSink {
  appendBytes: (bytes: Uint8Array) => Promise<void>;
  close: () => Promise<void>;
}

export interface FileSource {
  sizeBytes: number;
  /** Returns fewer than `length` bytes only at the end of the file. */
  readBytes: (offset: number, length: number) => Promise<Uint8Array>;
  close: () => Promise<void>;
}

export interface FileStore {
  /** Succeeds when the directory exists. */
  createDirectory: (directory: FileDirectory) => Promise<void>;
  /** Succeeds when the directory is missing. */
  deleteDirectory: (directory: FileDirectory) => Promise<void>;
  hasFile: (directory: FileDirectory, fileName: string) => Promise<boolean>;
  /** Creates or truncates a file. Rejects when the directory is missing. */
  openSink: (directory: FileDirectory, fileName: string) => Promise<FileSink>;
  /** Rejects when the file is missing. */
  readFile: (directory: FileDirectory, fileName: string) => Promise<Uint8Array>;
  /** Rejects when the file is missing. */
  deleteFile: (directory: FileDirectory, fileName: string) => Promise<void>;
  /** The absolute URI of an existing file, valid until the process ends. */
  getFileUri: (directory: FileDirectory, fileName: string) => Promise<string>;
  /** Opens a result of the document picker. Closing the source deletes any cached copy. */
  openPickedFile: (uri: string) => Promise<FileSource>;
  /** Deletes the copies of user data that Expo modules cache: of picked images, or also of picked files and PDFs. */
  clearCaches: (scope: 'images' | 'all') => Promise<void>;
}

/** The subset of AsyncStorage that the flags use. */
export interface KeyValueStore {
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
}

/** The platform facilities under the storage layer. */
export interface StorageBackends {
  openConnection: () => Promise<SqlConnection>;
  /** The URI of the closed database's file, for the share sheet. */
  getDatabaseUri: () => Promise<string>;
  /** Moves the closed database's files into `recovery`, with `prefix` before their names. */
  quarantineDatabase: (prefix: string) => Promise<void>;
  files: FileStore;
  keyValues: KeyValueStore;
}
