import { stockState } from '@/domain/amounts';
import { matchKey } from '@/domain/text/text';
import { longerPage } from '@/lib/paging';
import { openDevice } from '@test/device';
import { queryPlan, recordStatements } from '@test/fakes/sqlite';
import { balances } from '@test/invariants';
import { sampleData } from '@test/sample-data';

import { listLedger } from '../ledger/lines';
import { listWears } from '../wears/queries';
import { countCollection, listCollection } from './collection';

const data = sampleData({ fragrances: 90, wears: 400, seed: 3, now: Date.parse('2026-03-10') });
const favourite = data.fragrances[0].id;
const firstPage = { limit: 17 };
const ids = (records) => records.map(({ id }) => id);
const wearsOf = (id) => data.wears.filter((wear) => wear.layers.some((l) => l.fragranceId === id));

let device;
beforeAll(async () => {
  device = await openDevice();
  await device.load(data);
});

async function allPages(query, filter) {
  for (let page = firstPage; ; page = longerPage(page)) {
    const rows = await device.store.read((db) => query(db, filter, page));
    if (rows.length < page.limit) return rows;
  }
}

const lastWorn = (id) => wearsOf(id).at(-1)?.wornAt ?? 0;

test.each([
  ['house', (row) => `${matchKey(row.house)} ${matchKey(row.name)}`],
  ['recent', (row) => -data.fragrances.find(({ id }) => id === row.id).createdAt],
  ['name', (row) => `${matchKey(row.name)} ${matchKey(row.house)}`],
  ['rating', (row) => -(data.fragrances.find(({ id }) => id === row.id).rating ?? 0)],
  ['mostWorn', (row) => -wearsOf(row.id).length],
  ['lowest', (row) => (row.status === 'owned' ? 0 : 1e13) + (row.tracked ? row.balance : 1e9)],
  ['unworn', (row) => (row.status === 'owned' ? 0 : 1e13) + lastWorn(row.id)],
  ['lastWorn', (row) => (row.status === 'owned' ? 0 : 1e13) - lastWorn(row.id)],
])('pages sorted by %s hold each fragrance once, in order, with its balance', async (sort, key) => {
  const rows = await allPages(listCollection, { sort });
  expect(rows).toHaveLength(data.fragrances.length);
  expect(Object.fromEntries(rows.map((row) => [row.id, row.balance]))).toEqual(balances(data));
  expect(rows.map(key)).toEqual(rows.map(key).sort((a, b) => (a < b ? -1 : a > b ? 1 : 0)));
});

test.each([
  [{ tags: ['WINTER', 'fig'] }, (f) => f.tags.includes('winter') || f.tags.includes('fig')],
  [
    { tags: ['WINTER', 'winter', 'fig'], allTags: true },
    (f) => f.tags.includes('winter') && f.tags.includes('fig'),
  ],
  [{ minRating: 4.5 }, (f) => f.rating >= 4.5],
  [{}, () => true],
  [{ statuses: ['sold'] }, (f) => f.status === 'sold'],
  [
    { formats: ['decant', 'sample'], concentrations: ['edt'] },
    (f) => f.format !== 'bottle' && f.concentration === 'edt',
  ],
  [{ neverWorn: true }, (f) => wearsOf(f.id).length === 0],
  [{ runningLow: true }, (f) => f.status === 'owned' && /low|empty|negative/.test(stockState(f))],
])('the collection filter %j', async (filter, matches) => {
  const everything = await allPages(listCollection, { sort: 'house' });
  const expected = everything.filter((row) =>
    matches({ ...data.fragrances.find(({ id }) => id === row.id), ...row }),
  );
  expect(expected.length).toBeGreaterThan(0);
  expect(await allPages(listCollection, { sort: 'house', ...filter })).toEqual(expected);
  const counts = await device.store.read((db) => countCollection(db, filter));
  const owned = expected.filter(({ status }) => status === 'owned');
  const ownedAs = (format) => owned.filter((row) => row.format === format).length;
  expect(counts).toMatchObject({
    all: 90,
    matching: expected.length,
    owned: { bottle: ownedAs('bottle'), decant: ownedAs('decant'), sample: ownedAs('sample') },
    volume: owned.reduce((sum, row) => sum + (row.tracked ? Math.max(0, row.balance) : 0), 0),
  });
});

test.each([
  [{}, () => true],
  [{ occasions: ['Work'], minRating: 4 }, (wear) => wear.occasion === 'Work' && wear.rating >= 4],
  [{ fragranceId: favourite }, (wear) => wearsOf(favourite).includes(wear)],
  [
    { from: '2026-01-01', to: '2026-01-31' },
    (wear) => new Date(wear.wornAt).toISOString().startsWith('2026-01'),
  ],
])('the wear filter %j, newest first', async (filter, matches) => {
  expect(ids(await allPages(listWears, filter))).toEqual(ids(data.wears.filter(matches)).reverse());
});

test('the ledger’s running balance goes from the current balance to the initial amount', async () => {
  const rows = await allPages(listLedger, favourite);
  expect(rows).toHaveLength(data.entries.filter((e) => e.fragranceId === favourite).length);
  expect(rows[0].balanceAfter).toBe(balances(data)[favourite]);
  expect(rows.at(-1)).toMatchObject({ kind: 'initial', balanceAfter: rows.at(-1).delta });
});

test('a ledger page of any length is the start of the whole ledger', async () => {
  const read = (page) => device.store.read((db) => listLedger(db, favourite, page));
  const whole = await read({ limit: 10_000 });
  expect(whole.some((row) => row.superseded)).toBe(true);
  for (let limit = 1; limit <= whole.length + 1; limit++) {
    expect(await read({ limit })).toEqual(whole.slice(0, limit));
  }
});

test('fragrances added at one instant are listed from the last to the first', async () => {
  const together = await openDevice();
  const fragrances = data.fragrances.slice(0, 17).map((one) => ({ ...one, createdAt: 0 }));
  await together.load({ fragrances });
  const rows = await together.store.read((db) => listCollection(db, { sort: 'recent' }, firstPage));
  expect(ids(rows)).toEqual(ids(fragrances).reverse());
});

describe('cost', () => {
  async function plansOf(action) {
    const statements = recordStatements();
    await action();
    const queries = statements.filter(({ sql }) => !/^(begin|commit)/i.test(sql));
    return { count: queries.length, lines: queries.flatMap(queryPlan) };
  }
  const read = (query, filter) => () => device.store.read((db) => query(db, filter, firstPage));

  test('a collection page is one statement that sums balances from an index', async () => {
    const { count, lines } = await plansOf(read(listCollection, { sort: 'house', search: 'ro' }));
    expect(count).toBe(1);
    expect(lines).toContain('SEARCH e USING COVERING INDEX entries_by_fragrance (fragranceId=?)');
    expect(lines.filter((line) => /^SCAN [el]\b/.test(line))).toEqual([]);
  });

  test('a page of wears is one statement that needs no sorting', async () => {
    const { count, lines } = await plansOf(read(listWears, { search: 'rose', minRating: 3 }));
    expect(count).toBe(1);
    expect(lines[0]).toBe('SCAN wears USING INDEX wears_by_day');
    expect(lines).not.toContain('USE TEMP B-TREE FOR ORDER BY');
  });

  test('logging a wear scans no table and reads no history', async () => {
    const { count, lines } = await plansOf(() => device.wear({ [favourite]: 2 }));
    expect(count).toBeLessThanOrEqual(10);
    expect(lines.filter((line) => /^SCAN (?!chain|\w+ VIRTUAL)/.test(line))).toEqual([]);
    // Its balance comes from the index alone.
    expect(lines.filter((line) => line.includes('USING INDEX entries_by_fragrance'))).toEqual([]);
  });
});
