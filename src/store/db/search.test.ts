import { fragranceDraft, openDevice } from '@test/device';

import { listCollection } from '../fragrances/collection';
import { editFragrance } from '../fragrances/commands';
import { listWears } from '../wears/queries';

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
])('"%s" finds only %s', async (search, name) => {
  const rows = await device.store.read((db) => listCollection(db, { sort: 'house', search }, page));
  expect(rows.map((row) => row.name)).toEqual([name]);
});

test('wears are found by names and notes together, and by a new name after a rename', async () => {
  const { store, add, wear } = await openDevice();
  const [fig, cedar] = [await add(), await add({ house: 'Le Labo', name: 'Santal 33' })];
  const layered = await wear({ [fig]: 2, [cedar]: 1 }, { notes: 'Café terrace' });
  await wear({ [cedar]: 3 });
  const found = async (search) =>
    (await store.read((db) => listWears(db, { search }, page))).map(({ id }) => id);

  expect(await found('cafe santal philo')).toEqual([layered]);
  await editFragrance(store, fig, fragranceDraft({ name: 'Tam Dao' }));
  expect(await found('philo')).toEqual([]);
  expect(await found('dao')).toEqual([layered]);
});
