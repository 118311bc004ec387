import type { FileDirectory, FileSource, FileStore } from '../../Frontend/services/storage/backends';

async function getDirectoryHandle(directory: FileDirectory, create = false): Promise<FileSystemDirectoryHandle> {
  return (await navigator.storage.getDirectory()).getDirectoryHandle(directory, { create });
}

async function getFile(directory: FileDirectory, fileName: string): Promise<File> {
  return (await (await getDirectoryHandle(directory)).getFileHandle(fileName)).getFile();
}

function ignoreNotFound(error: unknown): undefined {
  if (error instanceof DOMException && error.name === 'NotFoundError') return undefined;
  throw error;
}

function createBlobSource(blob: Blob): FileSource {
  return {
    sizeBytes: blob.size,
    readBytes: async (offset, length) => new Uint8Array(await blob.slice(offset, offset + length).arrayBuffer()),
    close: () => Promise.resolve(),
  };
}

export async function listBrowserFiles(directory: FileDirectory): Promise<string[]> {
  const handle = await getDirectoryHandle(directory).catch(ignoreNotFound);
  return handle ? (await Array.fromAsync(handle.keys())).sort() : [];
}

/** Stands in for expo-file-system with the origin private file system, which survives a reload. */
export function createBrowserFileStore(): FileStore {
  const objectUrlsByPath = new Map<string, string>();
  return {
    createDirectory: async (directory) => void (await getDirectoryHandle(directory, true)),
    deleteDirectory: async (directory) =>
      (await navigator.storage.getDirectory()).removeEntry(directory, { recursive: true }).catch(ignoreNotFound),
    hasFile: async (directory, fileName) => (await getFile(directory, fileName).catch(ignoreNotFound)) !== undefined,
    async openSink(directory, fileName) {
      objectUrlsByPath.delete(`${directory}/${fileName}`);
      const handle = await (await getDirectoryHandle(directory)).getFileHandle(fileName, { create: true });
      const stream = await handle.createWritable();
      return { appendBytes: (bytes) => stream.write(bytes as Uint8Array<ArrayBuffer>), close: () => stream.close() };
    },
    readFile: async (directory, fileName) => new Uint8Array(await (await getFile(directory, fileName)).arrayBuffer()),
    deleteFile: async (directory, fileName) => (await getDirectoryHandle(directory)).removeEntry(fileName),
    async getFileUri(directory, fileName) {
      const path = `${directory}/${fileName}`;
      const objectUrl = objectUrlsByPath.get(path) ?? URL.createObjectURL(await getFile(directory, fileName));
      objectUrlsByPath.set(path, objectUrl);
      return objectUrl;
    },
    openPickedFile: async (uri) => createBlobSource(await (await fetch(uri)).blob()),
    // The web builds of the pickers keep their results in memory.
    clearCaches: () => Promise.resolve(),
  };
}
