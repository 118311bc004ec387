import type { FileDirectory, FileSink, FileStore } from './backends';

export async function deleteFileIfPresent(files: FileStore, directory: FileDirectory, fileName: string): Promise<void> {
  if (await files.hasFile(directory, fileName)) await files.deleteFile(directory, fileName);
}

/** Writes a file in parts. When `writeContent` or a write fails, the partial file is deleted. */
export async function streamFile<Result>(
  files: FileStore,
  directory: FileDirectory,
  fileName: string,
  writeContent: (appendBytes: FileSink['appendBytes']) => Promise<Result>,
): Promise<Result> {
  await files.createDirectory(directory);
  const sink = await files.openSink(directory, fileName);
  try {
    const result = await writeContent(sink.appendBytes);
    await sink.close();
    return result;
  } catch (error) {
    await Promise.allSettled([sink.close()]);
    await deleteFileIfPresent(files, directory, fileName);
    throw error;
  }
}

export function writeFile(
  files: FileStore,
  directory: FileDirectory,
  fileName: string,
  bytes: Uint8Array,
): Promise<void> {
  return streamFile(files, directory, fileName, (appendBytes) => appendBytes(bytes));
}
