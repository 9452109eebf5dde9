import type { Period } from '@/domain/insights/period';
import { FORMATS, LIQUID_COLORS } from '@/domain/model';
import { localTimeIn } from '@/domain/time/days';
import { DAY, HOUR, namedZone, openDevice, type TestDevice } from '@test/device';
import { queryPlan, recordStatements } from '@test/fakes/sqlite';
import { naiveInsights } from '@test/insights-oracle';
import { seededRandom } from '@test/random';

import { decant } from '../fragrances/decant';
import { addCorrection, reverseEntry } from '../ledger/commands';
import { deleteWear, editWear } from '../wears/commands';
import { listHouses, readBreakdown } from './breakdown';
import { listFinished, listFirstTries, readMilestones } from './milestones';
import { readOverview } from './overview';
import { readRecap } from './recap';
import { listCombinations, listUnworn, readRotation } from './rotation';
import { listFavorites, listMostWorn } from './worn';

const WEEK: Period = { kind: 'days', count: 7 };
const PERIODS: Period[] = [
  WEEK,
  { kind: 'days', count: 30 },
  { kind: 'days', count: 90 },
  { kind: 'year', year: 2026 },
  { kind: 'year', year: 2025 },
  { kind: 'all' },
];
const ZONES = [
  'UTC',
  'Asia/Tokyo',
  'America/Los_Angeles',
  'Europe/Berlin',
  'Asia/Kathmandu',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

function readAll({ store, clock }: TestDevice, period = WEEK, together = false) {
  const scope = { period, together, today: localTimeIn(clock.zone, clock.now).day };
  return store.read(async (db) => {
    const overview = await readOverview(db, scope);
    const milestones = await readMilestones(db, scope);
    const rotation = await readRotation(db, scope);
    const breakdown = await readBreakdown(db, scope);
    const counts = { ...milestones.counts, ...rotation.counts, ...breakdown.counts };
    return { ...overview, ...milestones, ...rotation, ...breakdown, counts };
  });
}

/** Each list's query in full, and how many of its rows Insights itself shows. */
const LISTS = {
  top: [listMostWorn, 5],
  firstTries: [listFirstTries, 3],
  finished: [listFinished, 3],
  combinations: [listCombinations, 5],
  favorites: [listFavorites, 5],
  unworn: [listUnworn, 5],
  houses: [listHouses, 5],
};

const withoutZeros = (entries) => Object.fromEntries(entries.filter(([, wears]) => wears > 0));

/** Two years of travel with few names, so that ties, namesakes and repeated layers are common. */
async function randomLog(seed: number, end: number) {
  const { pick, below, chance } = seededRandom(seed);
  const device = await openDevice({ seed, now: end - 800 * DAY });
  const ids: string[] = [];
  while (ids.length < 36) {
    const house = pick([
      'Hermès',
      'HERMES',
      'Le Labo',
      'Dior',
      'Creed',
      'Byredo',
      'Aesop',
      'Nishane',
    ]);
    const concentration = pick(['edp', 'edp', 'edt', null] as const);
    const status = pick(['owned', 'owned', 'owned', 'owned', 'sold', 'finished'] as const);
    const details = { house, concentration, status, name: pick(['Rose', 'rosé', 'Oud']) };
    ids.push(await device.add({ ...details, format: pick(FORMATS), sprayRate: pick([75, 145]) }));
  }
  // Some came later, some say when, and some have a rating, a color or a last day.
  const someDay = () =>
    new Date(end - (2 + below(1 + below(500))) * DAY).toISOString().slice(0, 10);
  const data = await device.data();
  const fragrances = data.fragrances.map((fragrance) => ({
    ...fragrance,
    createdAt: chance(0.3) ? end - below(90) * DAY : fragrance.createdAt,
    acquiredOn: chance(0.5) ? someDay() : null,
    goneOn: fragrance.status !== 'owned' && chance(0.8) ? someDay() : null,
    ...(chance(0.2) && {
      rating: pick([2.5, 4]),
      ratedAt: end,
      color: pick(LIQUID_COLORS),
      coloredAt: end,
    }),
  }));
  await device.load({ ...data, fragrances });
  for (let left = 160; left > 0; left--) {
    // Closer together towards the end, where the short periods are.
    device.clock.now = end - (left ** 3 * 0.004 + left) * HOUR - below(9) * 60_000;
    device.clock.zone = namedZone(pick(ZONES));
    const layers = Array.from({ length: 1 + below(3) }, () => [
      ids[below(1 + below(30))],
      1 + below(6),
    ]);
    const id = await device.wear(Object.fromEntries(layers), {
      rating: pick([null, 3, 4, 5, 5]),
      occasion: pick([null, 'Work', 'Date', 'Evening']),
    });
    if (chance(0.15)) {
      const { wears, entries } = await device.data();
      const layer = wears.find((wear) => wear.id === id)!.layers[0]!;
      await reverseEntry(device.store, entries.find((e) => e.wearLayerId === layer.id)!.id);
    }
    if (chance(0.2)) await editWear(device.store, id, () => ({ rating: 4 }));
    if (chance(0.1)) await deleteWear(device.store, id);
  }
  return device;
}

describe('against a naive oracle', () => {
  // Two days after the American clock change, and as the year turns somewhere.
  const ends = ['2026-03-10T07:30:00Z', '2026-01-01T03:00:00Z'];

  it.each(ZONES.flatMap((zone) => ends.map((end) => [zone, end])))('%s, %s', async (zone, end) => {
    const device = await randomLog(ZONES.indexOf(zone) * 2 + ends.indexOf(end), Date.parse(end));
    device.clock.zone = namedZone(zone);
    const data = await device.data();
    const thisYear = Number(localTimeIn(device.clock.zone, device.clock.now).day.slice(0, 4));
    for (const period of PERIODS.filter((each) => each.kind !== 'year' || each.year <= thisYear)) {
      for (const together of [false, true]) {
        const figures = await readAll(device, period, together);
        const { scope, bars, before, counts, scents } = figures;
        const { byBar, colors, ...expected } = naiveInsights(data, scope);
        for (const [name, [list, shown]] of Object.entries(LISTS)) {
          const rows = await device.store.read((db) => list(db, scope, { limit: 999 }));
          expect({ [name]: rows }).toMatchObject({ [name]: expected[name] });
          expect({ ...counts, top: scents }[name]).toBe(rows.length);
          expected[name] = expected[name].slice(0, shown);
        }
        expect(figures).toMatchObject(expected);
        expect(withoutZeros(bars.map((bar) => [bar.start, bar.wears]))).toEqual(byBar);
        expect(before && withoutZeros(Object.entries(before.byBar))).toEqual(
          expected.before && expected.before.byBar,
        );
        expect((await device.store.read((db) => readRecap(db, scope))).colors).toEqual(colors);
      }
    }
  });
});

it('counts a wear from tomorrow in today’s bar after a flight west', async () => {
  const device = await openDevice({ now: Date.parse('2026-03-09T23:00:00Z') });
  device.clock.zone = namedZone('Asia/Tokyo');
  await device.wear({ [await device.add()]: 2 });
  device.clock.zone = namedZone('America/Los_Angeles');
  const { bars } = await readAll(device);
  expect(bars).toHaveLength(7);
  expect(bars.at(-1)).toEqual({ start: '2026-03-09', wears: 1 });
});

it('takes in the seventh day from its first minute, and not the eighth', async () => {
  const device = await openDevice();
  device.clock.zone = namedZone('America/Los_Angeles');
  const id = await device.add();
  await device.wear({ [id]: 1 }, { when: { day: '2026-03-04', time: '00:00' } });
  await device.wear({ [id]: 2 }, { when: { day: '2026-03-03', time: '23:59' } });
  expect(await readAll(device)).toMatchObject({ wears: 1, sprays: 1, used: 10 });
});

it('leaves hand reversals, corrections and decants out of the ml used', async () => {
  const device = await openDevice();
  const id = await device.add();
  await device.wear({ [id]: 4 });
  await device.wear({ [id]: 3 });
  const { entries } = await device.data();
  await reverseEntry(device.store, entries.find((entry) => entry.delta === -30)!.id);
  await addCorrection(device.store, device.newId(), { fragranceId: id, change: -500, reason: '' });
  const into = { type: 'givenAway' } as const;
  await decant(device.store, device.newId(), { sourceId: id, amount: 1000, into });
  for (const period of [WEEK, { kind: 'all' } as const]) {
    expect(await readAll(device, period)).toMatchObject({ wears: 2, sprays: 7, used: 40 });
  }
});

it('counts a bottle over its own decant as one wear of the scent, and no combination', async () => {
  const device = await openDevice();
  const sample = await device.add({ format: 'sample', concentration: null });
  const [bottle, small] = [await device.add(), await device.add({ format: 'decant' })];
  await device.wear({ [bottle]: 1, [small]: 1 });
  expect(await readAll(device)).toMatchObject({ scents: 2, unworn: [{ id: sample }] });
  expect(await readAll(device, WEEK, true)).toMatchObject({
    top: [{ id: bottle, wears: 1, containers: 3 }],
    houses: [{ label: 'Diptyque', wears: 1 }],
    combinations: [],
    unworn: [],
  });
});

it('compares an unfinished year with the same days of the last, on a leap day too', async () => {
  const device = await openDevice({ now: Date.parse('2028-02-29T12:00:00Z') });
  const id = await device.add();
  for (const day of ['2026-12-31', '2027-01-01', '2027-02-28', '2027-03-01', '2028-02-29'])
    await device.wear({ [id]: 1 }, { when: { day, time: '08:00' } });
  expect(await readAll(device, { kind: 'year', year: 2028 })).toMatchObject({
    wears: 1,
    before: { wears: 2, byBar: { '2027-01-01': 1, '2027-02-01': 1 } },
  });
  expect((await readAll(device, { kind: 'year', year: 2026 })).before).toBeNull();
});

it('leaves out of a past year what was acquired after it', async () => {
  const device = await openDevice();
  const old = await device.add({ name: 'Old', acquiredOn: '2025-12-31' });
  await device.add({ name: 'New', acquiredOn: '2026-01-01' });
  await device.add({ name: 'Undated' });
  const imported = await device.add({ name: 'Imported' });
  await device.wear({ [imported]: 1 }, { when: { day: '2025-06-01', time: '08:00' } });
  expect(await readAll(device, { kind: 'year', year: 2025 })).toMatchObject({
    owned: 2,
    ownedWorn: 1,
    unworn: [{ id: old }],
  });
});

it('takes no decant of a worn bottle for a first try', async () => {
  const device = await openDevice();
  await device.wear({ [await device.add()]: 1 }, { when: { day: '2025-06-01', time: '08:00' } });
  await device.wear({ [await device.add({ format: 'decant' })]: 1 });
  const moth = await device.add({ name: 'Moth', format: 'sample' });
  await device.wear({ [moth]: 1 }, { rating: 4 });
  expect((await readAll(device)).firstTries).toMatchObject([{ id: moth, verdict: 4 }]);
});

it('takes the spellings of an occasion as one', async () => {
  const device = await openDevice();
  const id = await device.add();
  for (const occasion of ['SOIRÉE', 'Soirée', 'Soirée'])
    await device.wear({ [id]: 1 }, { occasion });
  expect((await readAll(device)).occasions).toEqual([{ label: 'Soirée', wears: 3 }]);
});

describe('query plans', () => {
  async function plans(period: Period, together: boolean) {
    const device = await openDevice();
    const statements = recordStatements();
    await readAll(device, period, together);
    return statements.map(queryPlan);
  }

  it.each([false, true])('read no history outside the period (together: %s)', async (together) => {
    const steps = await plans(WEEK, together);
    expect(steps).toHaveLength(4);
    expect(
      steps.flat().filter((step) => /^SCAN (w|l|e|wears|ledger_entries)\b/.test(step)),
    ).toEqual([]);
  });

  it('read the first screen of all time from indexes alone', async () => {
    const [overview] = await plans({ kind: 'all' }, false);
    const history = overview!.filter((step) =>
      /^(SCAN|SEARCH) (w|l|wears|ledger_entries)\b/.test(step),
    );
    expect(history.length).toBeGreaterThan(0);
    for (const step of history) expect(step).toContain('COVERING INDEX');
  });
});
