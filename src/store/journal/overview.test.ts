import { daysLeft } from '@/domain/forecast';
import { DAY, openDevice } from '@test/device';
import { queryPlan, recordStatements } from '@test/fakes/sqlite';
import { seededRandom } from '@test/random';
import { sampleData } from '@test/sample-data';

import { listLog, readMarks } from '../wears/wear-log';
import { getOverview } from './overview';
import { listPartners } from './partners';

const NOW = Date.parse('2026-03-10T12:00:00Z');
const dayOf = (instant) => new Date(instant).toISOString().slice(0, 10);
const TODAY = dayOf(NOW);

/** Few names among many containers, so that most scents have several and some share a name. */
async function collection(seed) {
  const { pick } = seededRandom(seed);
  const data = sampleData({ fragrances: 16, wears: 220, seed, now: NOW });
  data.fragrances = data.fragrances.map((container) => ({
    ...container,
    house: pick(['Prada', 'Caron']),
    name: pick(['Iris', 'Tabac', 'Vert']),
    concentration: pick(['edp', 'edp', 'edt']),
  }));
  const device = await openDevice({ now: NOW });
  await device.load(data);
  const scentOf = (id) => {
    const { house, name, concentration } = data.fragrances.find((saved) => saved.id === id);
    return [house, name, concentration].join();
  };
  const scentsIn = (wear) => [...new Set(wear.layers.map((layer) => scentOf(layer.fragranceId)))];
  const newestFirst = [...data.wears].sort((a, b) => b.wornAt - a.wornAt);
  const wearsOf = (id) => newestFirst.filter((wear) => scentsIn(wear).includes(scentOf(id)));
  const read = (query, ...args) => device.store.read((db) => query(db, ...args));
  const logged = async (filter) => {
    const view = { filter, today: TODAY, jumpedTo: null, withGaps: false };
    return ids(await read(listLog, view, { limit: 1000 }));
  };
  return { data, read, logged, scentOf, scentsIn, wearsOf, newestFirst };
}

const ids = (records) => records.map((record) => record.id);

describe.each([1, 2, 3, 4])('collection %i agrees with plain counting', (seed) => {
  test('the journal, and the log that See all opens', async () => {
    const { data, read, logged, wearsOf } = await collection(seed);
    for (const { id } of data.fragrances) {
      const { usage, latestWears } = await read(getOverview, id, TODAY);
      expect(usage.scentWears).toBe(wearsOf(id).length);
      expect(ids(latestWears)).toEqual(ids(wearsOf(id).slice(0, 3)));
      expect(await logged({ scentOf: id })).toEqual(ids(wearsOf(id)));
    }
  });

  test('Layered with', async () => {
    const { data, read, scentOf, scentsIn, wearsOf } = await collection(seed);
    for (const { id } of data.fragrances) {
      const others = new Set(wearsOf(id).flatMap(scentsIn));
      others.delete(scentOf(id));
      const partners = await read(listPartners, id, { limit: 100 });
      expect(partners.map((partner) => scentOf(partner.id)).sort()).toEqual([...others].sort());
      for (const partner of partners) {
        const shared = wearsOf(id).filter((wear) => scentsIn(wear).includes(scentOf(partner.id)));
        const stars = shared.flatMap((wear) => wear.rating ?? []);
        const average = stars.length ? stars.reduce((a, b) => a + b) / stars.length : null;
        expect(partner).toMatchObject({
          wears: shared.length,
          averageRating: average,
          of: others.size,
        });
      }
      const counts = partners.map((partner) => partner.wears);
      expect(counts).toEqual([...counts].sort((a, b) => b - a));
      expect((await read(getOverview, id, TODAY)).partners).toEqual(partners.slice(0, 3));
    }
  });

  test('the forecast, by pouring out a day’s use at a time', async () => {
    const { data, read } = await collection(seed);
    let forecasts = 0;
    for (const today of [TODAY, dayOf(NOW + 60 * DAY)]) {
      const window = Array.from({ length: 90 }, (_, back) => dayOf(Date.parse(today) - back * DAY));
      for (const { id, sprayRate } of data.fragrances) {
        const doses = data.wears.flatMap(({ wornAt, layers }) =>
          layers.filter((l) => l.fragranceId === id).map((l) => ({ ...l, day: dayOf(wornAt) })),
        );
        const recent = doses.filter(({ day }) => window.includes(day));
        const own = data.entries.filter((entry) => entry.fragranceId === id);
        const balance = own.reduce((sum, entry) => sum + entry.delta, 0);
        let expected = null;
        if (recent.length >= 3 && balance > 0) {
          const days = Math.max(7, window.filter((day) => day >= doses[0].day).length);
          const used = recent.reduce((sum, { sprays }) => sum + sprays * sprayRate, 0);
          // In thousandths of a ml times `days`, to stay in whole numbers.
          for (let left = balance * 10 * days; left > 0; left -= used) expected++;
          forecasts++;
        }
        const { fragrance, usage } = await read(getOverview, id, today);
        expect(daysLeft(fragrance, usage, today)).toBe(expected);
      }
    }
    expect(forecasts).toBeGreaterThan(10);
  });

  test('the wears of a combination, by container and by scent', async () => {
    const { logged, scentsIn, newestFirst } = await collection(seed);
    const containersIn = (wear) => wear.layers.map((layer) => layer.fragranceId);
    for (const wear of newestFirst.filter(({ layers }) => layers.length > 1).slice(0, 15)) {
      const alike = (parts) =>
        ids(newestFirst.filter((other) => `${parts(other).sort()}` === `${parts(wear).sort()}`));
      const combination = containersIn(wear);
      expect(await logged({ combination })).toEqual(alike(containersIn));
      expect(await logged({ combination, byScent: true })).toEqual(alike(scentsIn));
    }
  });

  test('the calendar’s counts, and its scents in the order worn', async () => {
    const { data, read, scentsIn } = await collection(seed);
    const { days } = await read(readMarks, {}, '2026-02-01', '2026-02-28');
    for (let date = 1; date <= 28; date++) {
      const day = dayOf(Date.UTC(2026, 1, date));
      const worn = data.wears.filter((wear) => dayOf(wear.wornAt) === day);
      const names = [...new Set(worn.flatMap(scentsIn))].map((scent) => scent.split(',')[1]);
      expect(days[day]?.wears ?? 0).toBe(worn.length);
      expect(days[day]?.scents.map((scent) => scent.name) ?? []).toEqual(names);
    }
  });
});

test('opening a detail reads no table from end to end', async () => {
  const { data, read } = await collection(1);
  const statements = recordStatements();
  await read(getOverview, data.fragrances[0].id, TODAY);
  expect(statements.length).toBeLessThanOrEqual(6);
  const scans = statements.flatMap(queryPlan).filter((step) => /^SCAN/.test(step));
  expect(
    scans.filter(
      (step) => !/VIRTUAL TABLE|^SCAN (\(subquery|partners|chain|recent|CONSTANT)/.test(step),
    ),
  ).toEqual([]);
});
