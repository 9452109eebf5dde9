import type { Scope } from '@/domain/insights/period';
import { chainsOf } from '@/domain/ledger/ledger';
import type { Dataset, Fragrance, Wear } from '@/domain/model';
import { tintOf } from '@/domain/scents';
import { compareText, matchKey } from '@/domain/text/text';

const DAY = 86_400_000;
const FORMAT_ORDER = ['bottle', 'decant', 'sample'];

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);
const distinct = <Value>(values: Value[]) => [...new Set(values)];
const dayOf = (wear: Wear) =>
  new Date(wear.wornAt + wear.utcOffset * 60_000).toISOString().slice(0, 10);
const lastOf = (wears: Wear[]) => [...wears].sort((a, b) => b.wornAt - a.wornAt)[0];
const byName = (a: Fragrance, b: Fragrance) =>
  compareText(matchKey(a.house), matchKey(b.house)) ||
  compareText(matchKey(a.name), matchKey(b.name)) ||
  compareText(a.id, b.id);
const byAge = (a: Fragrance, b: Fragrance) => a.createdAt - b.createdAt || compareText(a.id, b.id);

/** The containers of each scent, the one that stands for them first. */
function scentsOf(fragrances: Fragrance[], together: boolean) {
  const keyOf = (fragrance: Fragrance) => {
    if (!together) return fragrance.id;
    const nameOf = ({ house, name }: Fragrance) => `${matchKey(house)}/${matchKey(name)}`;
    const namesakes = fragrances.filter((other) => nameOf(other) === nameOf(fragrance));
    const known = distinct(namesakes.flatMap((other) => other.concentration ?? []));
    return `${nameOf(fragrance)}/${fragrance.concentration ?? (known.length === 1 ? known : '')}`;
  };
  return [...Map.groupBy(fragrances, keyOf).values()].map((containers) =>
    containers.sort(
      (a, b) =>
        Number(b.status === 'owned') - Number(a.status === 'owned') ||
        FORMAT_ORDER.indexOf(a.format) - FORMAT_ORDER.indexOf(b.format) ||
        byAge(a, b),
    ),
  );
}

const wearing = (containers: Fragrance[], among: Wear[]) =>
  among.filter((wear) => wear.layers.some((l) => containers.some((f) => f.id === l.fragranceId)));

function averageOf(wears: Wear[]) {
  const ratings = wears.flatMap((wear) => wear.rating ?? []);
  return ratings.length ? sum(ratings) / ratings.length : null;
}

function totalsOf(data: Dataset, wears: Wear[], together: boolean) {
  const layers = wears.flatMap((wear) => wear.layers);
  const layerIds = new Set<string | null>(layers.map((layer) => layer.id));
  const deductions = chainsOf(data.entries).filter(
    ({ root, counts }) => root.kind === 'wear' && counts && layerIds.has(root.wearLayerId),
  );
  return {
    wears: wears.length,
    sprays: sum(layers.map((layer) => layer.sprays)),
    scents: scentsOf(data.fragrances, together).filter((all) => wearing(all, wears).length).length,
    used: sum(deductions.map(({ root }) => -root.delta)),
  };
}

/** Every figure of Insights, worked out the slow and obvious way, with lists in full. */
export function naiveInsights(data: Dataset, { period, today, together }: Scope) {
  const counted = (day: string) => (day > today ? today : day);
  const countedDay = (wear: Wear) => counted(dayOf(wear));
  const ago = (day: string) => (Date.parse(today) - Date.parse(day)) / DAY;
  const inPeriod = (day: string) => {
    if (period.kind === 'days') return ago(day) < period.count;
    return period.kind === 'all' || counted(day).startsWith(String(period.year));
  };
  const over = period.kind === 'year' && !today.startsWith(String(period.year));
  const inPeriodBefore = (day: string) => {
    if (period.kind === 'all') return false;
    if (period.kind === 'days') return ago(day) >= period.count && ago(day) < 2 * period.count;
    return day.startsWith(String(period.year - 1)) && (over || day.slice(5) <= today.slice(5));
  };
  const wears = data.wears.filter((wear) => inPeriod(dayOf(wear)));
  const wearsBefore = data.wears.filter((wear) => inPeriodBefore(dayOf(wear)));
  const loggedBefore = data.wears.map(dayOf).some((day) => {
    if (period.kind === 'days') return ago(day) >= period.count;
    return period.kind === 'year' && (inPeriodBefore(day) || day < String(period.year - 1));
  });
  const wasThere = (container: Fragrance) => {
    const added = new Date(container.createdAt).toISOString();
    const days = [container.acquiredOn ?? added, ...wearing([container], data.wears).map(dayOf)];
    return !over || days.some((day) => Number(day.slice(0, 4)) <= period.year);
  };

  const scents = scentsOf(data.fragrances, together)
    .sort((a, b) => byName(a[0]!, b[0]!))
    .map((containers) => {
      const { id, house, name, concentration, format, createdAt } = containers[0]!;
      const worn = wearing(containers, wears);
      return {
        scent: { id, house, name, concentration, format, containers: containers.length },
        owned: containers.some((container) => container.status === 'owned' && wasThere(container)),
        createdAt,
        worn,
        last: lastOf(wearing(containers, data.wears)),
        averageRating: averageOf(worn),
      };
    });
  const worn = scents
    .filter((row) => row.worn.length > 0)
    .map(({ scent, worn, averageRating }) => ({ ...scent, wears: worn.length, averageRating }))
    .sort((a, b) => b.wears - a.wears);
  const owned = scents.filter((row) => row.owned);

  const scentsIn = (wear: Wear) => scents.filter((row) => row.worn.includes(wear));
  const layered = wears.filter((wear) => scentsIn(wear).length > 1);
  const combinations = Map.groupBy(layered, (wear) => `${scentsIn(wear).map((r) => r.scent.id)}`);

  const barOf = (wear: Wear) =>
    period.kind === 'days' ? countedDay(wear) : `${countedDay(wear).slice(0, 7)}-01`;
  const barsOf = (among: Wear[]) =>
    Object.fromEntries([...Map.groupBy(among, barOf)].map(([start, all]) => [start, all.length]));

  const firstTries = scentsOf(data.fragrances, true).flatMap((containers) => {
    const all = wearing(containers, data.wears).sort((a, b) => a.wornAt - b.wornAt);
    if (!all[0] || !inPeriod(dayOf(all[0]))) return [];
    const [id] = containers
      .filter((f) => wearing([f], [all[0]!]).length)
      .map((f) => f.id)
      .sort();
    const verdict = containers[0]!.rating ?? averageOf(all);
    return { id: id!, at: all[0].wornAt, triedOn: dayOf(all[0]), verdict };
  });

  const firstDrawn = `${Number(today.slice(0, 4)) - 1}${today.slice(4, 8)}99`;
  const drawn = wears.filter(
    (wear) => dayOf(wear) <= today && (period.kind !== 'all' || dayOf(wear) > firstDrawn),
  );
  const colors = [...Map.groupBy(drawn, dayOf)].map(([day, all]) => {
    const [first] = all.sort((a, b) => a.wornAt - b.wornAt)[0]!.layers;
    return [day, tintOf(data.fragrances.find(({ id }) => id === first!.fragranceId)!)];
  });

  return {
    ...totalsOf(data, wears, together),
    byBar: barsOf(wears),
    before: loggedBefore
      ? { ...totalsOf(data, wearsBefore, together), byBar: barsOf(wearsBefore) }
      : null,
    colors: Object.fromEntries(colors),
    top: worn,
    firstTries: firstTries
      .sort((a, b) => compareText(b.triedOn, a.triedOn) || b.at - a.at || compareText(a.id, b.id))
      .map(({ at, ...tried }) => tried),
    finished: data.fragrances
      .filter(
        ({ status, goneOn }) =>
          status === 'finished' && (goneOn ? inPeriod(goneOn) : period.kind === 'all'),
      )
      .sort((a, b) => compareText(b.goneOn ?? '', a.goneOn ?? '') || byName(a, b))
      .map((f) => ({ id: f.id, goneOn: f.goneOn, wears: wearing([f], data.wears).length })),
    favorites: worn
      .filter((row) => row.wears >= 2 && (row.averageRating ?? 0) >= 4)
      .sort((a, b) => b.averageRating! - a.averageRating!),
    owned: owned.length,
    ownedWorn: owned.filter((row) => row.worn.length > 0).length,
    unworn: owned
      .filter((row) => row.worn.length === 0)
      .sort((a, b) => (a.last?.wornAt ?? 0) - (b.last?.wornAt ?? 0) || a.createdAt - b.createdAt)
      .map(({ scent, last }) => ({ ...scent, lastWornDay: last ? dayOf(last) : null })),
    combinations: [...combinations.values()]
      .sort((a, b) => b.length - a.length || lastOf(b)!.wornAt - lastOf(a)!.wornAt)
      .map((group) => ({
        wears: group.length,
        averageRating: averageOf(group),
        scents: scentsIn(group[0]!).map((r) => r.scent),
      })),
    houses: [...Map.groupBy(data.fragrances, (fragrance) => matchKey(fragrance.house))]
      .sort(([a], [b]) => compareText(a, b))
      .map(([, all]) => ({ label: all.sort(byAge)[0]!.house, wears: wearing(all, wears).length }))
      .filter((house) => house.wears > 0)
      .sort((a, b) => b.wears - a.wears),
    occasions: [...Map.groupBy(wears, (wear) => wear.occasion)]
      .flatMap(([label, group]) => (label ? [{ label, wears: group.length }] : []))
      .sort((a, b) => b.wears - a.wears || compareText(a.label, b.label)),
    withoutOccasion: wears.filter((wear) => wear.occasion === null).length,
  };
}
