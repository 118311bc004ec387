import { randomUUID } from 'node:crypto';

import fc from 'fast-check';

import { seedLibrary } from '../../../dev/storage/seedLibrary';
import { openTestStorage } from '../../../dev/testing/testStorage';
import { createMachine } from '../domain';
import { getSearchText } from './textKeys';

async function listNames(storage, filter, page = { offset: 0, limit: 50 }) {
  const summaries = await storage.machines.list(
    { searchText: '', kind: 'all', isOutOfToleranceOnly: false, ...filter },
    page,
  );
  return summaries.map(({ name }) => name);
}

async function openLibrary(machineFields) {
  const { storage } = await openTestStorage();
  for (const fields of machineFields) {
    await storage.machines.save(createMachine({ id: randomUUID(), demo: false, createdAt: 0, ...fields }));
  }
  return storage;
}

describe('search', () => {
  let storage;
  beforeAll(async () => {
    storage = await openLibrary([
      { name: 'Ölpumpe', location: 'Gießerei' },
      { name: 'Kjøler', tag: 'Łódź-7' },
      { name: '100% fan', qrValue: 'https://plant.example/Assets/0042' },
      { name: 'a_b <i>"x"</i>' },
      { name: '冷却水泵 ポンプ' },
      { name: 'Mixer ⚙️🔧', location: 'O’Neill İzmir' },
    ]);
  });

  test.each([
    ['ÖLP', 'Ölpumpe'],
    ['o\u0308lp', 'Ölpumpe'],
    ['GIESSEREI  umpe ', 'Ölpumpe'],
    ['kjoler', 'Kjøler'],
    ['lodz–7', 'Kjøler'],
    ['%', '100% fan'],
    ['example/assets/0042', '100% fan'],
    ['００４２', '100% fan'],
    ['_', 'a_b <i>"x"</i>'],
    ['<i>“x”', 'a_b <i>"x"</i>'],
    ['水', '冷却水泵 ポンプ'],
    ['ﾎﾟﾝﾌﾟ', '冷却水泵 ポンプ'],
    ['🔧', 'Mixer ⚙️🔧'],
    ['⚙🔧', 'Mixer ⚙️🔧'],
    ["o'neill izmir", 'Mixer ⚙️🔧'],
  ])('%s finds %s', async (searchText, expectedName) => {
    expect(await listNames(storage, { searchText })).toEqual([expectedName]);
  });

  test.each(['q', 'o%e', "' OR 1=1 --", 'pumpe kjoler', 'pumpegies', 'example/assets/0043', '\\'])(
    '%s finds nothing',
    async (searchText) => {
      expect(await listNames(storage, { searchText })).toEqual([]);
    },
  );

  test('a pasted page of text finds nothing, without an error', async () => {
    const searchText = Array.from({ length: 2000 }, (_, index) => index).join(' ');
    expect(await listNames(storage, { searchText })).toEqual([]);
  });
});

test('names sort without case or accents, and numbers by value', async () => {
  const storage = await openLibrary(['Zulu', 'pump 10', 'Pump 2', 'Éclair'].map((name) => ({ name })));
  expect(await listNames(storage, {})).toEqual(['Éclair', 'Pump 2', 'pump 10', 'Zulu']);
});

test('search follows a renamed machine, and the demo filter', async () => {
  const id = randomUUID();
  const storage = await openLibrary([
    { id, name: 'Old pump' },
    { id, name: 'New pump' },
    { name: 'Demo pump', demo: true },
  ]);
  expect(await listNames(storage, { searchText: 'old' })).toEqual([]);
  expect(await listNames(storage, { searchText: 'pump', kind: 'real' })).toEqual(['New pump']);
  expect(await listNames(storage, { kind: 'demo' })).toEqual(['Demo pump']);
});

test('every page of a large library equals a filter over all of its machines', async () => {
  const { storage } = await openTestStorage();
  const machines = await seedLibrary({ storage, generateId: randomUUID }, { machineCount: 700, reportCount: 700 });
  const searchTexts = machines.map(getSearchText);
  const fragment = fc
    .tuple(fc.constantFrom(...searchTexts), fc.nat(40), fc.integer({ min: 1, max: 12 }))
    .map(([text, start, length]) => text.slice(start, start + length));
  const collator = new Intl.Collator('en', { numeric: true });

  await fc.assert(
    fc.asyncProperty(
      fc.array(fragment, { maxLength: 2 }),
      fc.boolean(),
      fc.constantFrom(0, 0, 20),
      async (fragments, isOutOfToleranceOnly, offset) => {
        const searchText = fragments.join(' ');
        const expectedNames = machines
          .filter(
            (_, index) =>
              searchText.split(' ').every((word) => searchTexts[index].includes(word)) &&
              (!isOutOfToleranceOnly || index % 9 === 0),
          )
          .map(({ name }) => name)
          .sort(collator.compare);
        expect(await listNames(storage, { searchText, isOutOfToleranceOnly }, { offset, limit: 20 })).toEqual(
          expectedNames.slice(offset, offset + 20),
        );
      },
    ),
    { seed: 4, numRuns: 200 },
  );
});
