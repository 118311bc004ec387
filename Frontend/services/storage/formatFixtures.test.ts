import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { readLibrary } from '../../../dev/storage/sampleLibrary';
import { restoreBackupBytes } from '../../../dev/testing/testBackups';
import { openTestStorage } from '../../../dev/testing/testStorage';
import { BACKUP_FORMAT_VERSION } from './backup/backupFormat';
import { MIGRATIONS } from './migrations';

const FIXTURE_DIRECTORY = path.resolve(__dirname, '../../../dev/fixtures/formats');

function readFixture(versionName, fileName) {
  return readFileSync(path.join(FIXTURE_DIRECTORY, versionName, fileName));
}

function readSchema({ controls }) {
  return controls.getConnection().executeQuery('SELECT name, sql FROM sqlite_schema ORDER BY name', []);
}

test('the current format versions have fixtures', () => {
  expect(readdirSync(FIXTURE_DIRECTORY)).toContain(`database-${MIGRATIONS.length}-backup-${BACKUP_FORMAT_VERSION}`);
});

describe.each(readdirSync(FIXTURE_DIRECTORY))('%s', (versionName) => {
  const { media, ...expectedRecords } = JSON.parse(readFixture(versionName, 'expected.json').toString());

  test('the database opens whole, with the schema of a new one', async () => {
    const device = await openTestStorage({ databaseBytes: readFixture(versionName, 'collinear.db') });
    expect(await readLibrary(device)).toMatchObject(expectedRecords);
    expect(await readSchema(device)).toEqual(await readSchema(await openTestStorage()));
  });

  test('the backup restores whole', async () => {
    const device = await openTestStorage();
    await restoreBackupBytes(device.storage, readFixture(versionName, 'backup.zip'));
    expect(await readLibrary(device)).toMatchObject({ ...expectedRecords, media });
  });
});
