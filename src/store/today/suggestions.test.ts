import type { Dataset, Fragrance, Wear } from '@/domain/model';
import { scentKeys } from '@/domain/scents';
import { localTime } from '@/domain/time/days';
import { OFFER_KINDS, type OfferKind } from '@/domain/wears/offers';
import { DAY, openDevice, type TestDevice } from '@test/device';
import { seededRandom } from '@test/random';
import { sampleData } from '@test/sample-data';

import { listSuggestions } from './suggestions';

const TODAY = '2026-03-10';
const on = (day: string) => ({ when: { day, time: '08:00' } });

const suggest = (device: TestDevice, kind: OfferKind, tag: string | null = null, today = TODAY) =>
  device.store.read((db) => listSuggestions(db, { kind, tag }, today));

async function chips(...args: Parameters<typeof suggest>) {
  return (await suggest(...args)).map(({ layers }) =>
    layers
      .map(({ fragrance, sprays }) => `${fragrance.name} ${fragrance.format} ${sprays}`)
      .join(' + '),
  );
}

function sortedBy<Item>(items: Item[], keys: (item: Item) => (string | number)[]) {
  return [...items].sort((a, b) => {
    const [left, right] = [keys(a), keys(b)];
    const at = left.findIndex((key, index) => key !== right[index]);
    return at < 0 ? 0 : left[at] < right[at] ? -1 : 1;
  });
}

function commonest<Item>(newestFirst: Item[], describe: (item: Item) => unknown = (item) => item) {
  const last = newestFirst.slice(0, 5);
  const times = (item: Item) => last.filter((other) => describe(other) === describe(item)).length;
  return sortedBy(last, (item) => [-times(item)])[0];
}

/** The guide's words, worked out from the records alone. A chip is its containers and doses. */
function oracle(data: Dataset, kind: OfferKind, tag: string, today: string) {
  const keys = scentKeys(data.fragrances);
  const scentOf = (id: string) => keys[data.fragrances.findIndex((each) => each.id === id)];
  const dayOf = (wear: Wear) => localTime(wear.wornAt, wear.utcOffset).day;
  const age = (wear?: Wear) => (wear ? (Date.parse(today) - Date.parse(dayOf(wear))) / DAY : 1e6);
  const wears = sortedBy(data.wears, (wear) => [-wear.wornAt]);
  const earlier = wears.filter((wear) => age(wear) > 0);
  const of = (scent: string, among = wears) =>
    among.filter(({ layers }) => layers.some((layer) => scentOf(layer.fragranceId) === scent));
  const dose = (scent: string, among = wears) =>
    commonest(
      of(scent, among).flatMap(({ layers }) =>
        layers.filter((layer) => scentOf(layer.fragranceId) === scent).map(({ sprays }) => sprays),
      ),
    ) ?? 3;
  const balance = ({ id }: Fragrance, entries = data.entries) =>
    entries.reduce((sum, entry) => sum + (entry.fragranceId === id ? entry.delta : 0), 0);
  const shelf = data.fragrances.filter(
    (each) => each.status === 'owned' && (each.size === null || balance(each) > 0),
  );
  const scents = [...new Set(shelf.map(({ id }) => scentOf(id)))].sort();
  const chip = (scent: string, sprays = dose(scent), among = shelf) => {
    const [container] = sortedBy(
      among.filter(({ id }) => scentOf(id) === scent),
      (each) => [
        -(wears.find(({ layers }) => layers.some((l) => l.fragranceId === each.id))?.wornAt ?? 0),
        each.size === null ? Infinity : balance(each),
        each.id,
      ],
    );
    return `${container.id} ${sprays}`;
  };
  const newest = sortedBy(scents, (scent) => [
    -Math.max(...data.fragrances.filter(({ id }) => scentOf(id) === scent).map((f) => f.createdAt)),
  ]);
  const alone = (ranked: string[]) => ranked.slice(0, 8).map((scent) => chip(scent));

  if (kind === 'untried') return alone(newest.filter((scent) => of(scent).length === 0));
  if (kind === 'neglected') {
    const waiting = scents.filter((scent) => of(scent).length > 0 && age(of(scent)[0]) >= 14);
    return alone(sortedBy(waiting, (scent) => [-age(of(scent)[0])]));
  }
  if (kind === 'inSeason') {
    const anniversaries = [1, 2, 3, 4].map((back) =>
      Date.parse(Number(today.slice(0, 4)) - back + today.slice(4)),
    );
    const season = wears.filter((wear) =>
      anniversaries.some((date) => Math.abs(date - Date.parse(dayOf(wear))) <= 21 * DAY),
    );
    const worn = scents.filter((scent) => of(scent, season).length > 0);
    return alone(sortedBy(worn, (scent) => [-of(scent, season).length, age(of(scent, season)[0])]));
  }
  if (kind === 'tag') {
    const tray = shelf.filter(({ tags }) => tags.includes(tag));
    const held = scents.filter((scent) => tray.some(({ id }) => scentOf(id) === scent));
    return sortedBy(held, (scent) => [-age(of(scent, earlier)[0])])
      .slice(0, 8)
      .map((scent) => chip(scent, dose(scent), tray));
  }
  if (kind === 'useUp') {
    const todays = wears.filter((wear) => age(wear) <= 0).flatMap(({ layers }) => layers);
    const atDawn = data.entries.filter((entry) => !todays.some((l) => l.id === entry.wearLayerId));
    const ranked = sortedBy(
      shelf.filter(({ size }) => size !== null),
      (each) => {
        const oneWear = Math.round((dose(scentOf(each.id), earlier) * each.sprayRate) / 10);
        return [Math.floor(balance(each, atDawn) / oneWear), balance(each, atDawn), each.id];
      },
    );
    return ranked
      .filter((each) => each === ranked.find(({ id }) => scentOf(id) === scentOf(each.id)))
      .slice(0, 8)
      .map(({ id }) => `${id} ${dose(scentOf(id))}`);
  }
  const lately = earlier
    .slice(0, 60)
    .map(({ layers }) =>
      layers.map(({ fragranceId, sprays }) => [scentOf(fragranceId), sprays] as const),
    )
    .filter((layers) => layers.every(([scent]) => scents.includes(scent)));
  const mix = (layers: (typeof lately)[0]) => String(layers.map(([scent]) => scent).sort());
  const recents = [...new Set(lately.map(mix))].map((each) => {
    const alike = lately.filter((layers) => mix(layers) === each);
    const layers = commonest(alike, (doses) => String(doses.map(String).sort()));
    return layers
      .map(([scent, sprays]) => chip(scent, layers.length > 1 ? sprays : undefined))
      .join();
  });
  const fresh = newest.filter((scent) => !lately.flat().some(([worn]) => worn === scent));
  return [...recents, ...alone(fresh)].slice(0, 8);
}

test.each([1, 2, 3, 4, 5, 6])('every offer agrees with the oracle, seed %i', async (seed) => {
  const { below, pick } = seededRandom(seed);
  const device = await openDevice({ now: Date.parse('2026-01-01T22:00Z') + below(365) * DAY });
  const today = localTime(device.clock.now, 0).day;
  const size = { fragrances: 24 + seed * 6, wears: [4, 30, 90, 500, 700, 1000][seed - 1] };
  const sample = sampleData({ ...size, seed, now: device.clock.now });
  // Two doses of one scent at one instant have no order.
  const scents = new Map(
    scentKeys(sample.fragrances).map((key, at) => [sample.fragrances[at].id, key]),
  );
  sample.wears = sample.wears.filter(
    ({ layers }) => new Set(layers.map((l) => scents.get(l.fragranceId))).size === layers.length,
  );
  await device.load(sample);

  for (let round = 0; round < 2; round++) {
    const data = await device.data();
    for (const kind of OFFER_KINDS) {
      const offered = await suggest(device, kind, 'Office', today);
      const found = offered.map(({ layers }) =>
        layers.map(({ fragrance, sprays }) => `${fragrance.id} ${sprays}`).join(),
      );
      expect({ kind, found }).toEqual({ kind, found: oracle(data, kind, 'office', today) });
      if (offered.length > 0) await device.wear({ [pick(offered).layers[0].fragrance.id]: 2 });
      Object.assign(data, await device.data());
    }
  }
});

test('a decant is not untried when its bottle was worn, and takes the scent’s dose', async () => {
  const device = await openDevice();
  const bottle = await device.add({ initialAmount: 50 });
  await device.add({ format: 'decant', size: 500 });
  await device.add({ name: 'Tam Dao' });
  await device.wear({ [bottle]: 5 });

  expect(await chips(device, 'untried')).toEqual(['Tam Dao bottle 3']);
  expect(await chips(device, 'neglected', null, '2026-03-23')).toEqual([]);
  // The bottle is empty now, so the scent draws on its decant.
  expect(await chips(device, 'neglected', null, '2026-03-24')).toEqual(['Philosykos decant 5']);
  expect((await chips(device, 'recent', null, '2026-03-11'))[0]).toBe('Philosykos decant 5');
});

test.each(OFFER_KINDS)('%s offers nothing that is empty or gone', async (kind) => {
  const device = await openDevice();
  await device.wear({ [await device.add({ size: 30, tags: ['trip'] })]: 3 }, on('2025-03-10'));
  const sold = await device.add({ name: 'Tam Dao', status: 'sold', tags: ['trip'] });
  await device.wear({ [sold]: 3 }, on('2025-03-10'));
  await device.add({ name: 'Do Son', initialAmount: 0, tags: ['trip'] });
  expect(await chips(device, kind, 'trip')).toEqual([]);
});

test.each(['recent', 'inSeason', 'useUp', 'tag'] as const)(
  'the order of %s holds through the day’s wears',
  async (kind) => {
    const device = await openDevice();
    for (const [name, day] of [
      ['A', '01'],
      ['B', '02'],
      ['C', '03'],
    ]) {
      const id = await device.add({ name, size: 1000, tags: ['trip'] });
      await device.wear({ [id]: 2 }, on(`2025-03-${day}`));
    }
    const order = async () =>
      (await suggest(device, kind, 'trip')).map(({ layers }) => layers[0].fragrance.id);
    const before = await order();
    expect(before).toHaveLength(3);

    await device.wear({ [before[1]]: 20 });

    expect(await order()).toEqual(before);
  },
);

test('a season reaches across New Year, and counts the wears of every container', async () => {
  const device = await openDevice();
  const [bottle, decant] = [await device.add(), await device.add({ format: 'decant' })];
  await device.wear({ [bottle]: 2 }, on('2024-12-12'));
  await device.wear({ [decant]: 2 }, on('2024-01-23'));
  await device.wear({ [bottle]: 2 }, on('2024-01-24'));
  await device.wear({ [bottle]: 2 }, on('2025-12-30'));
  expect(await suggest(device, 'inSeason', null, '2026-01-02')).toMatchObject([
    { wearsInSeason: 2 },
  ]);
});
