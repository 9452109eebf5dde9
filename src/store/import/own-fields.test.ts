import { fragrancesCsv } from '@/domain/export/csv';
import { atOnce } from '@test/at-once';
import { mergeInto } from '@test/backups';
import { DAY, openDevice } from '@test/device';
import { draftFrom } from '@test/imports';

import { readExportedFragrances } from '../backup/export';
import { changeStatus } from '../fragrances/commands';
import { colorScent, rateScent } from '../fragrances/scent-commands';
import { importSheet } from './commands';

test('our CSV carries rating, color and last day, and loses to a later backup', async () => {
  const old = await openDevice();
  const [bottle, sample] = [await old.add(), await old.add({ format: 'sample', size: 200 })];
  await rateScent(old.store, bottle, 3.5);
  await colorScent(old.store, bottle, 'marine');
  await changeStatus(old.store, [sample], 'swapped');
  const csv = atOnce(fragrancesCsv(await old.store.read(readExportedFragrances), old.clock.now));
  await rateScent(old.store, bottle, 2);

  const fresh = await openDevice({ seed: 2, now: old.clock.now + 9 * DAY });
  await importSheet(fresh.store, await draftFrom(csv));
  expect((await fresh.data()).fragrances).toMatchObject([
    { rating: 3.5, color: 'marine', goneOn: null },
    { rating: 3.5, color: 'marine', goneOn: '2026-03-10' },
  ]);
  await mergeInto(fresh, await old.data());
  expect((await fresh.data()).fragrances).toMatchObject([{ rating: 2 }, { rating: 2 }]);
});

test('a sheet that completes a record gives a rating only where there is none', async () => {
  const { store, add, data } = await openDevice();
  await add({ house: 'Dior', name: 'Dune', size: null });
  await rateScent(store, await add({ house: 'Dior', name: 'Jules', size: null }), 2);
  const sheet =
    'House,Name,Size,Status,My rating\nDior,Dune,50 ml,Sold,4.5\nDior,Jules,50 ml,Owned,5';
  await importSheet(store, await draftFrom(sheet));
  expect((await data()).fragrances).toMatchObject([
    { rating: 4.5, status: 'sold', goneOn: null },
    { rating: 2, size: 5000 },
  ]);
});

test('names that differ in a sign, a point or a mark stay apart', async () => {
  const { store, add, data } = await openDevice();
  for (const name of ['A+', 'バラ', 'No 1.5']) await add({ house: 'Oto', name });
  await importSheet(store, await draftFrom('House,Name\nOto,A*\nOto,パラ\nOto,No 15\nOTO,a+'));
  expect((await data()).fragrances.map(({ name }) => name).slice(3)).toEqual([
    'A*',
    'パラ',
    'No 15',
  ]);
});

test('a wear of one house’s scent is not taken for that of its namesake', async () => {
  const { store, add, wear, data } = await openDevice();
  await wear({ [await add({ house: 'Guerlain', name: 'Vetiver' })]: 3 });
  await add({ house: 'Creed', name: 'Vetiver' });
  const log = 'Date,House,Fragrance,Sprays\n2026-03-10,Creed,Vetiver,3';
  await importSheet(store, await draftFrom(log));
  expect((await data()).wears).toHaveLength(2);
});
