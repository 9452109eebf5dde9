import { existsSync, readFileSync } from 'node:fs';

import { fragranceDraft, openDevice } from '@test/device';
import { failStatement, recordStatements } from '@test/fakes/sqlite';
import { databaseFile } from '@test/node-sqlite';

import { editFragrance } from '../fragrances/commands';
import { deleteFragrance } from '../fragrances/delete';
import { deleteWear, editWear } from '../wears/commands';

async function setUp() {
  const device = await openDevice({ name: 'traces.db' });
  const files = [databaseFile('traces.db'), `${databaseFile('traces.db')}-wal`];
  /** The marks, such as secret12x, that are anywhere in the database file or its log. */
  async function onDisk() {
    await device.store.read(async () => {});
    const text = files.filter(existsSync).map((file) => readFileSync(file, 'latin1'));
    return [
      ...new Set(
        text
          .join()
          .toLowerCase()
          .match(/secret\d+x/g),
      ),
    ].sort();
  }
  return { ...device, onDisk };
}

test('a note leaves no trace once it is deleted or rewritten, nor does its search text', async () => {
  const { store, add, wear, onDisk } = await setUp();
  const [worn, spare] = [await add({ notes: 'Secret1x' }), await add({ notes: 'Secret2x' })];
  const first = await wear({ [worn]: 2 }, { notes: 'Secret3x' });
  const second = await wear({ [worn]: 2 }, { notes: 'Secret4x' });
  await store.checkpoint();
  expect(await onDisk()).toEqual(['secret1x', 'secret2x', 'secret3x', 'secret4x']);

  await editWear(store, second, () => ({ notes: 'Nothing' }));
  expect(await onDisk()).toEqual(['secret1x', 'secret2x', 'secret3x']);
  await deleteWear(store, first);
  expect(await onDisk()).toEqual(['secret1x', 'secret2x']);
  await deleteFragrance(store, spare);
  expect(await onDisk()).toEqual(['secret1x']);
  await editFragrance(store, worn, fragranceDraft({ notes: '' }));
  expect(await onDisk()).toEqual([]);
});

test('the copies that a row left as it moved between pages go with the next scrub', async () => {
  const { store, add, wear, data, onDisk } = await setUp();
  const id = await add();
  const notes = (nth, words) => `Secret${nth}x ${'word '.repeat(words)}Secret${nth}x`;
  const wears = [];
  for (let nth = 0; nth < 150; nth++) {
    wears.push(await wear({ [id]: 1 }, { notes: notes(nth, (nth * 37) % 60) }));
  }
  const shuffled = wears.map((_, index) => (index * 67) % wears.length);
  for (const nth of shuffled) {
    await editWear(store, wears[nth], () => ({ notes: notes(nth, (nth * 53) % 350) }));
  }
  let lingered = 0;
  for (const nth of shuffled.reverse()) {
    if (nth % 2) await deleteWear(store, wears[nth]);
    else await editWear(store, wears[nth], () => ({ notes: '' }));
    if (!(await onDisk()).includes(`secret${nth}x`)) continue;
    lingered++;
    const before = await data();
    await store.scrub();
    expect(await onDisk()).not.toContain(`secret${nth}x`);
    expect(await data()).toEqual(before);
  }
  expect(lingered).toBeGreaterThan(0);
});

test('logging, a changed dose and typing on in a note wait for no clean-up', async () => {
  const { store, add, wear, onDisk } = await setUp();
  const id = await add();
  const statements = recordStatements();
  const logged = await wear({ [id]: 2 }, { notes: 'Fig' });
  await editWear(store, logged, () => ({ layers: [{ fragranceId: id, sprays: 3 }] }));
  await editWear(store, logged, () => ({ notes: 'Fig leaf' }));
  await onDisk();
  const cleanUps = () => statements.filter(({ sql }) => /checkpoint/.test(sql));
  expect(cleanUps()).toEqual([]);
  await editWear(store, logged, () => ({ notes: 'Leaf' }));
  await onDisk();
  expect(cleanUps()).toHaveLength(1);
});

test('a scrub that fails loses nothing, and is tried again until it has run once', async () => {
  const { store, add, wear, data } = await setUp();
  const id = await add();
  await wear({ [id]: 2 });
  await deleteWear(store, await wear({ [id]: 2 }, { notes: 'Fig' }));
  const before = await data();
  failStatement(1, { matching: /insert into wears|COMMIT/ });
  await expect(store.scrub()).rejects.toThrow('full');
  expect(await data()).toEqual(before);
  expect(await store.read((db) => db.get('pragma foreign_keys'))).toEqual([1]);

  const statements = recordStatements();
  await store.scrub();
  await store.scrub();
  expect(statements.filter(({ sql }) => sql.includes('insert into wears'))).toHaveLength(1);
});
