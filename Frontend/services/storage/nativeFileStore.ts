import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileDirectory, FileStore } from './backends';

/** Subdirectories of the cache in which Expo modules leave their output. */
const MODULE_CACHE_NAMES = ['DocumentPicker', 'ImageManipulator', 'ImagePicker', 'Print'];

function getDirectory(directory: FileDirectory): Directory {
  return new Directory(directory === 'exports' ? Paths.cache : Paths.document, directory);
}

function getFile(directory: FileDirectory, fileName: string): File {
  return new File(getDirectory(directory), fileName);
}

function deleteDirectoryIfPresent(directory: Directory): void {
  if (directory.exists) directory.delete();
}

export function createNativeFileStore(): FileStore {
  return {
    createDirectory: async (directory) => getDirectory(directory).create({ idempotent: true, intermediates: true }),
    deleteDirectory: async (directory) => deleteDirectoryIfPresent(getDirectory(directory)),
    hasFile: async (directory, fileName) => getFile(directory, fileName).exists,
    async openSink(directory, fileName) {
      const file = getFile(directory, fileName);
      file.create({ overwrite: true });
      const handle = file.open(FileMode.WriteOnly);
      return { appendBytes: async (bytes) => handle.writeBytes(bytes), close: async () => handle.close() };
    },
    readFile: async (directory, fileName) => getFile(directory, fileName).bytes(),
    deleteFile: async (directory, fileName) => getFile(directory, fileName).delete(),
    getFileUri: async (directory, fileName) => getFile(directory, fileName).uri,
    async clearCaches() {
      for (const name of MODULE_CACHE_NAMES) deleteDirectoryIfPresent(new Directory(Paths.cache, name));
    },
  };
}
