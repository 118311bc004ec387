/** Writes the sample library as a database, a backup and the expected content, for the current format versions. */
import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { BACKUP_FORMAT_VERSION } from '../../Frontend/services/storage/backup/backupFormat';
import { MIGRATIONS } from '../../Frontend/services/storage/migrations';
import { createBackupBytes } from '../testing/testBackups';
import { openTestStorage } from '../testing/testStorage';
import { readLibrary, storeSampleLibrary } from './sampleLibrary';

async function writeFormatFixtures(): Promise<void> {
  const outputDirectory = path.resolve(
    __dirname,
    `../fixtures/formats/database-${MIGRATIONS.length}-backup-${BACKUP_FORMAT_VERSION}`,
  );
  const device = await openTestStorage();
  await storeSampleLibrary(device.storage);

  await mkdir(outputDirectory, { recursive: true });
  await writeFile(path.join(outputDirectory, 'backup.zip'), await createBackupBytes(device.storage));
  await writeFile(path.join(outputDirectory, 'expected.json'), `${JSON.stringify(await readLibrary(device))}\n`);
  await writeFile(path.join(outputDirectory, 'collinear.db'), device.exportDatabase() ?? '');
  console.log(`Wrote ${outputDirectory}`);
}

void writeFormatFixtures();
