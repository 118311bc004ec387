import { storeSampleLibrary } from '../../../dev/storage/sampleLibrary';
import { createTestBackends, openTestStorage } from '../../../dev/testing/testStorage';
import { NewerDatabaseError } from './errors';
import { migrateDatabase, MIGRATIONS } from './migrations';
import { openStorage } from './openStorage';

async function createDatabaseFile(script = '') {
  const { storage, controls, exportDatabase } = await openTestStorage();
  await storeSampleLibrary(storage);
  await controls.getConnection().executeScript(script);
  return exportDatabase();
}

test.each([
  ['is newer', () => createDatabaseFile(`PRAGMA user_version = ${MIGRATIONS.length + 1}`), NewerDatabaseError],
  ['has a damaged header', async () => (await createDatabaseFile()).fill(7, 0, 100), 'not a database'],
  ['is truncated', async () => (await createDatabaseFile()).slice(0, 8192), 'malformed'],
  ['has invalid settings', () => createDatabaseFile(`UPDATE settings SET record = '{}'`), 'lengthUnit'],
])(
  'a database that %s is refused, left unchanged, and kept when it is set aside',
  async (_, createFile, expectedError) => {
    const bytes = await createFile();
    const { backends, files, controls } = createTestBackends(bytes);
    const dependencies = { backends, generateId: () => 'process' };
    const onWrite = jest.fn();
    controls.interceptWrites(onWrite);
    await expect(openStorage(dependencies)).rejects.toThrow(expectedError);
    expect(onWrite).not.toHaveBeenCalled();

    await backends.quarantineDatabase('1-');
    await openStorage(dependencies);
    expect(await controls.countRows()).toMatchObject({ machines: 0 });
    expect(Buffer.compare(await files.readFile('recovery', '1-collinear.db'), bytes)).toBe(0);
  },
);

test('pending migrations apply in order, or not at all', async () => {
  const { backends } = createTestBackends();
  const migrations = ['CREATE TABLE steps (number);', 'INSERT INTO steps VALUES (1);', 'INSERT INTO steps VALUES (2);'];
  await migrateDatabase(await backends.openConnection(), migrations.slice(0, 1));
  await expect(migrateDatabase(await backends.openConnection(), [...migrations, 'DROP TABLE absent;'])).rejects.toThrow(
    'absent',
  );

  const connection = await backends.openConnection();
  await migrateDatabase(connection, migrations);
  await migrateDatabase(connection, migrations);
  expect(await connection.executeQuery('SELECT number FROM steps', [])).toEqual([{ number: 1 }, { number: 2 }]);
});
