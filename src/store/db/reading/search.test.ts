import { fold } from '@/domain/text/text';
import { fragranceDraft, openDevice } from '@test/device';
import { seededRandom } from '@test/random';
import { sampleData } from '@test/sample-data';

import { countCollection, listCollection, listMatchingIds } from '@/store/fragrances/collection';
import { editFragrance } from '@/store/fragrances/commands';
import { listWears } from '@/store/wears/queries';
import { listLog } from '@/store/wears/wear-log';

const page = { limit: 50 };

let device;
beforeAll(async () => {
  device = await openDevice();
  for (const [house, name, more] of [
    ['Hermès', "Terre d'Hermès"],
    ['Hermès', 'Un Jardin'],
    ['Shaping Room', '100% Love'],
    ['Test', 'a_b', { tags: ['Hiver'], notes: 'Œillet, Straße and Łódź' }],
    ['Новая Заря', 'Красная Москва'],
    ['الحرمين', 'عُود أبيض'],
    ['观夏', '昆仑煮雪'],
    ['Jean-Paul Gaultier', 'Le Male'],
    ['Chanel', 'N°5'],
    ['Skandinavisk', 'Øy'],
    ['Chanel', 'No. 19'],
    ['Dolce & Gabbana', 'Light Blue'],
    ['Viktor&Rolf', 'Spicebomb'],
    ['Le Labo', 'Rose 31'],
    ['Versace', 'Eros Energy'],
    ['Tauer', 'L’Air du Désert Marocain'],
  ]) {
    await device.add({ house, name, ...more });
  }
});

test.each([
  ['hermes terre', "Terre d'Hermès"],
  ['TERRE  HERMÈS', "Terre d'Hermès"],
  ['d’Hermès', "Terre d'Hermès"],
  ['%', '100% Love'],
  ['_', 'a_b'],
  ['hiver oeillet strasse lodz', 'a_b'],
  ['МОСКВА', 'Красная Москва'],
  ['عود ابيض', 'عُود أبيض'],
  ['煮雪', '昆仑煮雪'],
  ['jean paul', 'Le Male'],
  ['jeanpaul', 'Le Male'],
  ['No. 5', 'N°5'],
  ['oy', 'Øy'],
  ['dolce and gabbana', 'Light Blue'],
  ['dolcegabbana', 'Light Blue'],
  ['d&g light', 'Light Blue'],
  ['viktor an', 'Spicebomb'],
  ['viktor & rolf', 'Spicebomb'],
  ['lelabo', 'Rose 31'],
  ['rose', 'Rose 31'],
  ['no19', 'No. 19'],
  ['n°19', 'No. 19'],
  ['n19', 'No. 19'],
  ['n5', 'N°5'],
  ['chanel nº5', 'N°5'],
])('"%s" finds only %s', async (search, name) => {
  const rows = await device.store.read((db) => listCollection(db, { sort: 'house', search }, page));
  expect(rows.map((row) => row.name)).toEqual([name]);
  expect(rows[0].near).toBeUndefined();
});

test.each([
  ['maroccain', ['L’Air du Désert Marocain']],
  ['marocca', ['L’Air du Désert Marocain']],
  ['tauer dessert', ['L’Air du Désert Marocain']],
  ['lelabbo', ['Rose 31']],
  ['hremes', ["Terre d'Hermès", 'Un Jardin']],
  ['моськва', ['Красная Москва']],
  ['rose13', []],
  ['marrroccain', []],
  ['chanel maroccain', []],
  ['oeilet', []],
])('"%s" matches nothing, and is one slip from %j', async (search, names) => {
  const view = { sort: 'house', search };
  const [rows, counts, ids] = await device.store.read((db) =>
    Promise.all([
      listCollection(db, view, page),
      countCollection(db, view),
      listMatchingIds(db, view),
    ]),
  );
  expect(rows).toMatchObject(names.map((name) => ({ name, near: true })));
  expect([counts.matching, ids.length]).toEqual([names.length, names.length]);
});

test('a match that a filter hides brings no near ones', async () => {
  const { store, add } = await openDevice();
  await add({ name: 'Lyric', status: 'sold' });
  await add({ name: 'Lyrik' });
  const view = { sort: 'house', search: 'lyric', statuses: ['owned'] };
  expect(await store.read((db) => listCollection(db, view, page))).toEqual([]);
});

test('any one slip in a name finds it, if that finds nothing else', async () => {
  const { below, pick } = seededRandom(5);
  const { store, load } = await openDevice();
  const data = sampleData({ fragrances: 60, wears: 0 });
  await load(data);
  const find = (search) =>
    store.read((db) => listCollection(db, { sort: 'house', search }, { limit: 99 }));
  let forgiven = 0;
  for (const { id, name } of data.fragrances) {
    for (const word of fold(name).match(/(?<=^| )[a-z]{5,}/g) ?? []) {
      const at = below(word.length - 1);
      const [before, a, b, after] = [word.slice(0, at), word[at], word[at + 1], word.slice(at + 2)];
      const rows = await find(before + pick([b, `q${b}`, `q${a}${b}`, b + a]) + after);
      if (rows[0] && !rows[0].near) continue;
      expect(rows.map((row) => row.id)).toContain(id);
      forgiven++;
    }
  }
  expect(forgiven).toBeGreaterThan(40);
});

test('a pasted page is searched like any other text', async () => {
  const search = Array.from({ length: 3000 }, (_, n) => `wo*rd[${n}?`).join(' ');
  expect(
    await device.store.read((db) => listCollection(db, { sort: 'house', search }, page)),
  ).toEqual([]);
});

test('wears are found by names and notes together, and by a new name after a rename', async () => {
  const { store, add, wear } = await openDevice();
  const [fig, cedar] = [await add(), await add({ house: 'Le Labo', name: 'Santal 33' })];
  const layered = await wear({ [fig]: 2, [cedar]: 1 }, { notes: 'Café terrace' });
  await wear({ [cedar]: 3 });
  const found = async (search) =>
    (await store.read((db) => listWears(db, { search }, page))).map(({ id }) => id);

  expect(await found('cafe santal philo')).toEqual([layered]);
  expect(await found('lelabo cafe')).toEqual([layered]);
  const slipped = {
    filter: { search: 'filosykos' },
    today: '2026-03-10',
    jumpedTo: null,
    withGaps: false,
  };
  expect(await store.read((db) => listLog(db, slipped, page))).toEqual([]);
  slipped.filter.search = 'philosikos cafe';
  expect(await store.read((db) => listLog(db, slipped, page))).toMatchObject([
    { id: layered, near: true },
  ]);
  await editFragrance(store, fig, fragranceDraft({ name: 'Tam Dao' }));
  expect(await found('philo')).toEqual([]);
  expect(await found('dao')).toEqual([layered]);
});
