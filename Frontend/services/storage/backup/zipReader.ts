/**
 * Random access to a zip through its central directory; offsets follow PKWARE's APPNOTE, section 4.3.
 * fflate's streaming `Unzip` is unsuitable: it verifies no checksum, and it ends a streamed entry at the first
 * bytes that resemble a header, which gigabytes of photos contain by chance.
 */
import { buf as computeCrc } from 'crc-32';
import { inflateSync, strFromU8 } from 'fflate';

import { createDataView } from '../../utils/bytes';
import type { FileSource } from '../backends';
import { assertIntact, BackupError } from './backupFormat';

export interface ZipEntry {
  /** With forward slashes. Only its ASCII characters are meaningful. */
  path: string;
  sizeBytes: number;
  compressedBytes: number;
  headerOffset: number;
  crc: number;
  method: number;
  isEncrypted: boolean;
}

const LOCAL_HEADER = { signature: 0x04034b50, length: 30 };
const CENTRAL_HEADER = { signature: 0x02014b50, length: 46 };
const END_RECORD = { signature: 0x06054b50, length: 22 };
const ZIP64_LOCATOR = { signature: 0x07064b50, length: 20 };
const ZIP64_END_RECORD_LENGTH = 56;
const ZIP64_EXTRA_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const MAX_COMMENT_LENGTH = 0xffff;
const MAX_DIRECTORY_BYTES = 64e6;
const METHODS = { stored: 0, deflated: 8 };

async function readRange(source: FileSource, offset: number, length: number): Promise<Uint8Array> {
  assertIntact(
    offset + length <= source.sizeBytes,
    `offset = ${offset} and length = ${length} pass the end of the file`,
  );
  return source.readBytes(offset, length);
}

function getUint64(view: DataView, offset: number): number {
  return view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;
}

async function locateDirectory(source: FileSource): Promise<{ offset: number; length: number }> {
  const tailLength = Math.min(source.sizeBytes, ZIP64_LOCATOR.length + END_RECORD.length + MAX_COMMENT_LENGTH);
  const tail = createDataView(await readRange(source, source.sizeBytes - tailLength, tailLength));
  let endOffset = tailLength - END_RECORD.length;
  while (endOffset >= 0 && tail.getUint32(endOffset, true) !== END_RECORD.signature) endOffset -= 1;
  if (endOffset < 0) {
    const isZip = createDataView(await readRange(source, 0, 4)).getUint32(0, true) === LOCAL_HEADER.signature;
    throw new BackupError(isZip ? 'damaged' : 'foreign', 'The file has no end of central directory record');
  }

  const locatorOffset = endOffset - ZIP64_LOCATOR.length;
  if (locatorOffset < 0 || tail.getUint32(locatorOffset, true) !== ZIP64_LOCATOR.signature) {
    return { length: tail.getUint32(endOffset + 12, true), offset: tail.getUint32(endOffset + 16, true) };
  }
  const record = createDataView(await readRange(source, getUint64(tail, locatorOffset + 8), ZIP64_END_RECORD_LENGTH));
  return { length: getUint64(record, 40), offset: getUint64(record, 48) };
}

/** Replaces the fields of `entry` that overflowed 32 bits with their values from the extra fields. */
function applyZip64Fields(entry: ZipEntry, extra: DataView): void {
  let offset = 0;
  while (offset + 4 <= extra.byteLength && extra.getUint16(offset, true) !== ZIP64_EXTRA_ID) {
    offset += 4 + extra.getUint16(offset + 2, true);
  }
  offset += 4;
  for (const key of ['sizeBytes', 'compressedBytes', 'headerOffset'] as const) {
    if (entry[key] !== ZIP64_PLACEHOLDER) continue;
    assertIntact(offset + 8 <= extra.byteLength, `path = ${entry.path} has no ZIP64 value for ${key}`);
    entry[key] = getUint64(extra, offset);
    offset += 8;
  }
}

export async function readZipDirectory(source: FileSource): Promise<ZipEntry[]> {
  const { offset, length } = await locateDirectory(source);
  if (length > MAX_DIRECTORY_BYTES) throw new BackupError('oversized', `The central directory has length = ${length}`);
  let remaining = await readRange(source, offset, length);
  const entries: ZipEntry[] = [];
  while (remaining.length > 0) {
    const header = createDataView(remaining);
    assertIntact(
      remaining.length >= CENTRAL_HEADER.length && header.getUint32(0, true) === CENTRAL_HEADER.signature,
      `The central directory header at index = ${entries.length} is invalid`,
    );
    const pathEnd = CENTRAL_HEADER.length + header.getUint16(28, true);
    const extraEnd = pathEnd + header.getUint16(30, true);
    const entry: ZipEntry = {
      path: strFromU8(remaining.subarray(CENTRAL_HEADER.length, pathEnd), true).replace(/\\/g, '/'),
      isEncrypted: (header.getUint16(8, true) & 1) === 1,
      method: header.getUint16(10, true),
      crc: header.getInt32(16, true),
      compressedBytes: header.getUint32(20, true),
      sizeBytes: header.getUint32(24, true),
      headerOffset: header.getUint32(42, true),
    };
    applyZip64Fields(entry, createDataView(remaining.subarray(pathEnd, extraEnd)));
    entries.push(entry);
    remaining = remaining.subarray(extraEnd + header.getUint16(32, true));
  }
  return entries;
}

function inflateEntry(entry: ZipEntry, compressed: Uint8Array): Uint8Array {
  try {
    // With `out`, an entry that understates its size cannot allocate more.
    return inflateSync(compressed, { out: new Uint8Array(entry.sizeBytes) });
  } catch (error) {
    throw new BackupError('damaged', `path = ${entry.path} does not inflate: ${String(error)}`);
  }
}

/** Returns the verified content of `entry`. The caller limits `entry.sizeBytes`. */
export async function readZipEntry(source: FileSource, entry: ZipEntry): Promise<Uint8Array> {
  const { path, method, isEncrypted, sizeBytes, compressedBytes, headerOffset } = entry;
  if (isEncrypted || (method !== METHODS.stored && method !== METHODS.deflated)) {
    throw new BackupError('unsupportedZip', `path = ${path} has method = ${method}, isEncrypted = ${isEncrypted}`);
  }
  assertIntact(compressedBytes <= 2 * sizeBytes + 1024, `path = ${path} has compressedBytes = ${compressedBytes}`);
  const header = createDataView(await readRange(source, headerOffset, LOCAL_HEADER.length));
  const dataOffset = headerOffset + LOCAL_HEADER.length + header.getUint16(26, true) + header.getUint16(28, true);
  const compressed = await readRange(source, dataOffset, compressedBytes);
  const bytes = method === METHODS.stored ? compressed : inflateEntry(entry, compressed);
  assertIntact(bytes.length === sizeBytes && computeCrc(bytes) === entry.crc, `path = ${path} fails its checksum`);
  return bytes;
}
