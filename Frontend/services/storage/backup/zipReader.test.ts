import { strFromU8 } from 'fflate';

import { createMemorySource } from '../../../../dev/storage/memoryFileStore';
import { readZipDirectory, readZipEntry } from './zipReader';

/** Written by Python's zipfile with `ZIP64_LIMIT = 10`, so that sizes and offsets are in ZIP64 fields. */
const ZIP64_ARCHIVE = [
  'UEsDBC0AAAAAADm/J15uJBbw//////////8BABQAYQEAEAALAAAAAAAAAAsAAAAAAAAAZmlyc3QgZW50cnlQSwMELQAAAAAAOb8nXjPrv+D/',
  '/////////wEAFABiAQAQAAwAAAAAAAAADAAAAAAAAABzZWNvbmQgZW50cnlQSwECLQMtAAAAAAA5vydebiQW8P//////////AQAUAAAAAAAA',
  'AAAAgAEAAAAAYQEAEAALAAAAAAAAAAsAAAAAAAAAUEsBAi0DLQAAAAAAOb8nXjPrv+D//////////wEAHAAAAAAAAAAAAIAB/////2IBABgA',
  'DAAAAAAAAAAMAAAAAAAAAD4AAAAAAAAAUEsGBiwAAAAAAAAALQAtAAAAAAAAAAAAAgAAAAAAAAACAAAAAAAAAI4AAAAAAAAAfQAAAAAAAABQ',
  'SwYHAAAAAAsBAAAAAAAAAQAAAFBLBQYAAAAAAgACAI4AAAB9AAAAAAA=',
].join('');

test('ZIP64 sizes and offsets, which a backup above 4 GB has, are read', async () => {
  const source = createMemorySource(Buffer.from(ZIP64_ARCHIVE, 'base64'));
  const contents = await Promise.all((await readZipDirectory(source)).map((entry) => readZipEntry(source, entry)));
  expect(contents.map((bytes) => strFromU8(bytes))).toEqual(['first entry', 'second entry']);
});
