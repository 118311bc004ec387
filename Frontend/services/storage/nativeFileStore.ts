import { Directory, File, FileMode, Paths } from 'expo-file-system';

import type { FileDirectory, FileSource, FileStore } from './backends';

const PICKER_CACHE_NAME = 'DocumentPicker';
const IMAGE_CACHE_NAMES = ['ImageManipulator', 'ImagePicker'];
/** Subdirectories of the cache in which Expo modules leave their output. */
const MODULE_CACHE_NAMES = { images: IMAGE_CACHE_NAMES, all: [...IMAGE_CACHE_NAMES, PICKER_CACHE_NAME, 'Print'] };

function getDirectory(directory: FileDirectory): Directory {
  return new Directory(directory === 'media' || directory === 'recovery' ? Paths.document : Paths.cache, directory);
}

export function getFile(directory: FileDirectory, fileName: string): File {
  return new File(getDirectory(directory), fileName);
}

function deleteDirectoryIfPresent(directory: Directory): void {
  if (directory.exists) directory.delete();
}

/** Android hands over a `content:` URI, which may not be seekable. */
async function copyToCache(file: File): Promise<File> {
  const directory = new Directory(Paths.cache, PICKER_CACHE_NAME);
  directory.create({ idempotent: true });
  const copy = new File(directory, 'picked');
  await file.copy(copy, { overwrite: true });
  return copy;
}

async function openPickedFile(uri: string): Promise<FileSource> {
  const file = uri.startsWith('content:') ? await copyToCache(new File(uri)) : new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  return {
    sizeBytes: file.size,
    async readBytes(offset, length) {
      handle.offset = offset;
      return handle.readBytes(length);
    },
    async close() {
      handle.close();
      deleteDirectoryIfPresent(new Directory(Paths.cache, PICKER_CACHE_NAME));
    },
  };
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
    openPickedFile,
    async clearCaches(scope) {
      for (const name of MODULE_CACHE_NAMES[scope]) deleteDirectoryIfPresent(new Directory(Paths.cache, name));
    },
  };
}
