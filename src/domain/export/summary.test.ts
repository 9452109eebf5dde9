import { readSummaryFacts } from '@/store/backup/export';
import { atOnce } from '@test/at-once';
import { openDevice, type TestDevice } from '@test/device';

import { createFormatter } from '../formatter';
import { textSummary } from './summary';

async function summaryOf({ store }: TestDevice) {
  const facts = await store.read((db) =>
    readSummaryFacts(db, { today: '2026-03-10', together: false }),
  );
  return atOnce(
    textSummary(facts, createFormatter({ locale: 'en-GB', uses24HourClock: null }, 'ml')),
  );
}

it('tells of the shelf and of what was worn', async () => {
  const device = await openDevice();
  const fig = await device.add();
  const santal = await device.add({
    house: 'Le Labo',
    name: 'Santal 33',
    format: 'sample',
    size: null,
  });
  await device.add({ house: 'Guerlain', name: 'Shalimar', concentration: null, status: 'sold' });
  const when = { day: '2025-06-01', time: '08:00' };
  await device.wear({ [fig]: 4, [santal]: 2 }, { when, rating: 5 });
  await device.wear({ [fig]: 3 }, { when, rating: 4 });

  expect(await summaryOf(device)).toBe(`Fragrance Wear Log
==================
10 March 2026

2 fragrances owned: 1 bottle, 1 sample.
99.30 ml left, and 1 with no tracked amount.

Last 30 days
------------
No wears logged.

All time
--------
2 wears of 2 scents: 9 sprays, 0.90 ml.
2 of 2 owned were worn.

Most worn
  1. Diptyque – Philosykos (EDP, Bottle): 2 wears
  2. Le Labo – Santal 33 (EDP, Sample): 1 wear

Favorites
  Diptyque – Philosykos (EDP, Bottle): 4.5 stars

Combinations
  Philosykos + Santal 33: 1 wear

Owned (2)
---------
• Diptyque – Philosykos (EDP, Bottle): 99.30 ml of 100 ml
• Le Labo – Santal 33 (EDP, Sample)

Sold (1)
--------
• Guerlain – Shalimar (Bottle)
`);
});

it('says so when there is nothing yet', async () => {
  expect(await summaryOf(await openDevice())).toContain('No fragrances owned.');
});
