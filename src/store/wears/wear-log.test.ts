import { namedZone, openDevice } from '@test/device';
import { queryPlan, recordStatements } from '@test/fakes/sqlite';

import { listKnownOccasions, listLog, readMarks, type LogView } from './wear-log';

const TODAY = '2026-03-10';

async function logOf(days: string[]) {
  const device = await openDevice();
  const id = await device.add();
  for (const day of days) await device.wear({ [id]: 1 }, { when: { day, time: '08:00' } });

  async function lines(view: Partial<LogView> = {}) {
    const whole = { filter: {}, today: TODAY, jumpedTo: null, withGaps: true, ...view };
    const entries = await device.store.read((db) => listLog(db, whole, { limit: 100 }));
    return entries.flatMap(({ lead, day, opensDay }) => [
      ...lead.map((line) =>
        line.kind === 'month' ? line.day.slice(0, 7) : `${line.day} empty ×${line.days}`,
      ),
      opensDay ? day : 'same day',
    ]);
  }
  return { device, id, lines };
}

test('wears are grouped by day, with the empty days and months between them', async () => {
  const { lines } = await logOf([TODAY, '2026-03-08', '2026-03-08', '2026-03-02', '2026-02-27']);
  expect(await lines()).toEqual([
    TODAY,
    '2026-03-09 empty ×1',
    '2026-03-08',
    'same day',
    '2026-03-07 empty ×5',
    '2026-03-02',
    '2026-03-01 empty ×1',
    '2026-02',
    '2026-02-28 empty ×1',
    '2026-02-27',
  ]);
});

test('after a long pause, today and yesterday keep lines of their own', async () => {
  const { lines } = await logOf(['2025-03-10']);
  expect(await lines()).toEqual([
    `${TODAY} empty ×1`,
    '2026-03-09 empty ×1',
    '2026-03-08 empty ×363',
    '2025-03',
    '2025-03-10',
  ]);
});

test('a filtered log calls no day empty', async () => {
  const { lines } = await logOf(['2026-03-08', '2026-01-02']);
  expect(await lines({ withGaps: false })).toEqual(['2026-03-08', '2026-01', '2026-01-02']);
});

test('a wear from a day later than today comes first, and no future day is empty', async () => {
  const { device, id, lines } = await logOf(['2026-03-08']);
  device.clock.zone = namedZone('Pacific/Kiritimati');
  await device.wear({ [id]: 1 });
  expect(await lines({ today: '2026-03-09' })).toEqual([
    '2026-03-11',
    '2026-03-09 empty ×1',
    '2026-03-08',
  ]);
});

test('a jump seeks its day in the index, and keeps to the date filter', async () => {
  const { lines } = await logOf([TODAY, '2019-05-04', '2019-05-01']);
  const statements = recordStatements();
  expect((await lines({ jumpedTo: '2019-05-04' }))[0]).toBe('2019-05-04');
  expect(queryPlan(statements[0]!)[0]).toMatch(/SEARCH wears USING INDEX wears_by_day \(day</);
  expect(
    await lines({ jumpedTo: '2019-05-04', filter: { to: '2019-05-02' }, withGaps: false }),
  ).toEqual(['2019-05-01']);
});

test('marks count the wears that both the page and the filter hold', async () => {
  const { device } = await logOf(['2026-03-01', '2026-03-02', '2026-03-04', '2026-03-04', TODAY]);
  const marks = await device.store.read((db) =>
    readMarks(db, { from: '2026-03-03' }, '2026-03-02', '2026-03-08'),
  );
  expect(marks.days).toEqual({
    '2026-03-04': { wears: 2, scents: [expect.objectContaining({ name: 'Philosykos' })] },
  });
});

test('occasions that only old wears have come last, and each is listed once', async () => {
  const { device, id } = await logOf([]);
  for (const occasion of ['Opera', 'work', 'Opera', null])
    await device.wear({ [id]: 1 }, { occasion });
  expect(await device.store.read(listKnownOccasions)).toEqual([
    'Work',
    'Casual',
    'Evening',
    'Date',
    'Testing',
    'Opera',
  ]);
});
