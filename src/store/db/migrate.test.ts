import path from 'node:path';
import { DatabaseSync } from 'node:sqlite';

import { occasionId } from '@/domain/ids';
import { openDevice } from '@test/device';
import { failStatement, seedDatabase } from '@test/fakes/sqlite';
import { balances } from '@test/invariants';
import { databaseFile } from '@test/node-sqlite';

import { removeOccasion, renameOccasion } from '../settings/commands';
import { listOccasions } from '../settings/queries';
import { listWears } from '../wears/queries';
import { listKnownOccasions } from '../wears/wear-log';
import { fragrances } from './schema';

const NAME = 'released.db';

function inFile<Result>(work: (file: DatabaseSync) => Result) {
  const file = new DatabaseSync(databaseFile(NAME));
  try {
    return work(file);
  } finally {
    file.close();
  }
}

// As the first release stored them: under keys that took two labels for one, and one for two.
beforeEach(() => {
  seedDatabase(NAME, path.join(__dirname, '../../../test/fixtures/database-v1.db'));
  inFile((file) =>
    file.exec(`
      update fragrances set house = 'X', houseKey = 'x', concentration = null, nameKey = 'a',
        name = iif(rowid = 1, 'A+', 'A-'), tags = '["1.5"]', tagKeys = '["15"]';
      update wears set occasion = iif(rowid % 2, 'Soirée', 'SOIRÉE'), notes = 'Fig', notesSearch = '';
      insert into occasions values ('${occasionId('Soirée')}', 'Soirée', 20, 5),
        ('${occasionId('Soiree')}', 'Soiree', 21, 5);`),
  );
});

test('an upgrade derives every key again, and changes no balance', async () => {
  const before = inFile((file) =>
    file.prepare('select fragranceId, sum(delta) as sum from ledger_entries group by 1').all(),
  );
  const { store, data } = await openDevice({ name: NAME });
  const upgraded = await data();
  expect(balances(upgraded)).toEqual(
    Object.fromEntries(before.map(({ fragranceId, sum }) => [fragranceId, sum])),
  );
  for (const fragrance of upgraded.fragrances) {
    expect(fragrance).toMatchObject({ rating: null, color: null, goneOn: null });
  }

  const rows = await store.read((db) => db.select().from(fragrances).all());
  expect(new Set(rows.map(({ scentKey }) => scentKey)).size).toBe(2);
  expect(rows[0]).toMatchObject({ nameKey: 'a+', tagKeys: ['1.5'] });
  const filter = { search: 'fig', occasions: ['soirée'] };
  const found = await store.read((db) => listWears(db, filter, { limit: 50 }));
  expect(found.length).toBeGreaterThan(1);
  expect(found).toHaveLength(upgraded.wears.length);
});

test('two spellings of an occasion are listed, renamed and removed as one', async () => {
  const { store } = await openDevice({ name: NAME });
  const evenings = async () =>
    (await store.read(listOccasions)).filter(({ label }) => /^soir/i.test(label));
  expect(await evenings()).toHaveLength(1);
  expect(
    (await store.read(listKnownOccasions)).filter((label) => /^soir/i.test(label)),
  ).toHaveLength(1);
  await renameOccasion(store, (await evenings())[0].id, 'SOIRÈE');
  expect(await evenings()).toMatchObject([{ label: 'SOIRÈE' }]);
  await removeOccasion(store, (await evenings())[0].id);
  expect(await evenings()).toEqual([]);
});

test('an upgrade that fails leaves the released database, and works the next time', async () => {
  failStatement(1, { matching: /insert into "wears"/ });
  await expect(openDevice({ name: NAME })).rejects.toThrow();
  inFile((file) => {
    expect(file.prepare('pragma user_version').get()!.user_version).toBe(1);
    expect(file.prepare('select * from fragrances').get()).not.toHaveProperty('rating');
  });
  expect((await (await openDevice({ name: NAME })).data()).wears).not.toEqual([]);
});
