import { buf as computeCrc } from 'crc-32';
import { deflateSync, Zip, type ZipInputFile } from 'fflate';

import type { FileSink } from '../backends';
import { assertWithinLimit } from './backupFormat';

export interface ZipWriter {
  /** `level` 0 wraps the bytes in deflate blocks, since some unzip tools refuse a streamed entry that is stored. */
  writeEntry: (path: string, bytes: Uint8Array, level: 0 | 1) => Promise<void>;
  writeCentralDirectory: () => Promise<void>;
}

/** Streams a zip within `BACKUP_LIMITS`. Of a written entry it keeps only the header. */
export function createZipWriter(appendBytes: FileSink['appendBytes']): ZipWriter {
  const pendingChunks: Uint8Array[] = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    pendingChunks.push(chunk);
  });
  let entryCount = 0;
  let totalBytes = 0;

  async function flushChunks(): Promise<void> {
    for (const chunk of pendingChunks.splice(0)) await appendBytes(chunk);
  }

  return {
    async writeEntry(path, bytes, level) {
      assertWithinLimit('entryBytes', bytes.length);
      assertWithinLimit('entryCount', (entryCount += 1));
      assertWithinLimit('totalBytes', (totalBytes += bytes.length));
      // Zip would retain the buffers of each ZipDeflate until the archive ends.
      const entry: ZipInputFile = { filename: path, size: bytes.length, crc: computeCrc(bytes), compression: 8 };
      zip.add(entry);
      entry.ondata?.(null, deflateSync(bytes, { level }), true);
      await flushChunks();
    },
    async writeCentralDirectory() {
      zip.end();
      await flushChunks();
    },
  };
}
