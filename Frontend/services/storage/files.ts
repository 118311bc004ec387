import type { FileDirectory, FileSink, FileStore } from './backends';

export async function deleteFileIfPresent(files: FileStore, directory: FileDirectory, fileName: string): Promise<void> {
  if (await files.hasFile(directory, fileName)) await files.deleteFile(directory, fileName);
}

/** Writes a file in parts and returns its URI. When `writeContent` or a write fails, the partial file is deleted. */
export async function streamFile(
  files: FileStore,
  directory: FileDirectory,
  fileName: string,
  writeContent: (appendBytes: FileSink['appendBytes']) => Promise<void>,
): Promise<string> {
  await files.createDirectory(directory);
  const sink = await files.openSink(directory, fileName);
  try {
    await writeContent(sink.appendBytes);
    await sink.close();
  } catch (error) {
    await Promise.allSettled([sink.close()]);
    await deleteFileIfPresent(files, directory, fileName);
    throw error;
  }
  return files.getFileUri(directory, fileName);
}

export function writeFile(
  files: FileStore,
  directory: FileDirectory,
  fileName: string,
  bytes: Uint8Array,
): Promise<string> {
  return streamFile(files, directory, fileName, (appendBytes) => appendBytes(bytes));
}
