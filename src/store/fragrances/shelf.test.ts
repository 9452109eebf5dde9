import { openDevice } from '@test/device';
import { recordStatements } from '@test/fakes/sqlite';
import { sampleData } from '@test/sample-data';

import { getShelf, type ShelfView } from './shelf';

const VIEW: ShelfView = { by: 'format', perLine: 2, open: [], lines: 20 };

async function smallShelf() {
  const device = await openDevice();
  await device.add({ name: 'S1', format: 'sample', size: 200, house: 'Hermès' });
  for (const name of ['B1', 'B2', 'B3', 'B4', 'B5']) await device.add({ name, size: 5000 });
  await device.add({ name: 'H1', house: 'HERMES', size: null });
  await device.add({ name: 'Sold', format: 'decant', status: 'sold' });
  return async (view: Partial<ShelfView>) => {
    const { lines } = await device.store.read((db) => getShelf(db, { ...VIEW, ...view }));
    return lines.map((line) =>
      'group' in line
        ? [line.group.key, line.group.count, line.group.volume, line.group.open]
        : line.containers.map(({ name }) => name).join(' '),
    );
  };
}

test('by format it shows two lines of bottles, the newest first, and nothing that is gone', async () => {
  const read = await smallShelf();
  const samples = [['sample', 1, 200, null], 'S1'];
  expect(await read({})).toEqual([['bottle', 6, 25000, false], 'H1 B5', 'B4 B3', ...samples]);
  expect(await read({ open: ['bottle'] })).toEqual([
    ['bottle', 6, 25000, true],
    ...['H1 B5', 'B4 B3', 'B2 B1'],
    ...samples,
  ]);
});

test('by house, the spellings of one house stand together, bottles first', async () => {
  const read = await smallShelf();
  expect(await read({ by: 'house' })).toEqual([
    ['diptyque', 5, 25000, false],
    'B5 B4',
    ['hermes', 2, 200, null],
    'H1 S1',
  ]);
});

test('a large shelf is read as far as asked, in two statements, and holds each container once', async () => {
  const device = await openDevice();
  const data = sampleData({ fragrances: 400, wears: 0 });
  await device.load(data);
  const open = ['bottle', 'decant', 'sample'];
  const read = (lines: number) =>
    device.store.read((db) => getShelf(db, { ...VIEW, perLine: 8, open, lines }));
  const statements = recordStatements();

  expect(await read(5)).toMatchObject({ more: true, lines: { length: 5 } });
  expect(statements).toHaveLength(2);

  const { lines, more } = await read(500);
  const shown = lines.flatMap((line) => ('containers' in line ? line.containers : []));
  const owned = data.fragrances.filter(({ status }) => status === 'owned');
  expect(shown.map(({ id }) => id).sort()).toEqual(owned.map(({ id }) => id).sort());
  expect(more).toBe(false);
});
