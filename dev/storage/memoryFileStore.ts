import { Buffer } from 'node:buffer';

import type { FileDirectory, FileSource, FileStore } from '../../Frontend/services/storage/backends';

export interface MemoryFileStore extends FileStore {
  listFiles: (directory: FileDirectory) => Promise<string[]>;
  /** Reads the file that `getFileUri` named. */
  readUri: (uri: string) => Promise<Uint8Array>;
}

const URI_PREFIX = 'file:///memory/';

export function createMemorySource(bytes: Uint8Array): FileSource {
  return {
    sizeBytes: bytes.length,
    readBytes: async (offset, length) => new Uint8Array(bytes.subarray(offset, offset + length)),
    close: () => Promise.resolve(),
  };
}

/** Stands in for expo-file-system under Node, and rejects where it throws. */
export function createMemoryFileStore(): MemoryFileStore {
  const directories = new Map<string, Map<string, Uint8Array[]>>();

  function getDirectory(directory: string): Map<string, Uint8Array[]> {
    const chunksByName = directories.get(directory);
    if (!chunksByName) throw new Error(`directory = ${directory} does not exist`);
    return chunksByName;
  }

  async function readFile(directory: string, fileName: string): Promise<Uint8Array> {
    const chunks = getDirectory(directory).get(fileName);
    if (!chunks) throw new Error(`fileName = ${fileName} does not exist in ${directory}`);
    return new Uint8Array(Buffer.concat(chunks));
  }

  function readUri(uri: string): Promise<Uint8Array> {
    const [directory = '', encodedName = ''] = uri.slice(URI_PREFIX.length).split('/');
    return readFile(directory, decodeURIComponent(encodedName));
  }

  return {
    createDirectory: async (directory) =>
      void directories.set(directory, directories.get(directory) ?? new Map<string, Uint8Array[]>()),
    deleteDirectory: async (directory) => void directories.delete(directory),
    hasFile: async (directory, fileName) => directories.get(directory)?.has(fileName) ?? false,
    async openSink(directory, fileName) {
      const chunks: Uint8Array[] = [];
      getDirectory(directory).set(fileName, chunks);
      return { appendBytes: async (bytes) => void chunks.push(new Uint8Array(bytes)), close: () => Promise.resolve() };
    },
    readFile,
    async deleteFile(directory, fileName) {
      await readFile(directory, fileName);
      getDirectory(directory).delete(fileName);
    },
    getFileUri: async (directory, fileName) => `${URI_PREFIX}${directory}/${encodeURIComponent(fileName)}`,
    clearCaches: () => Promise.resolve(),
    listFiles: async (directory) => [...(directories.get(directory)?.keys() ?? [])].sort(),
    readUri,
    openPickedFile: async (uri) => createMemorySource(await readUri(uri)),
  };
}
