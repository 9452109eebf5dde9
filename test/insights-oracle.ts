import type { Scope } from '@/domain/insights/period';
import { chainsOf } from '@/domain/ledger/ledger';
import type { Dataset, Fragrance, Wear } from '@/domain/model';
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

/** Every figure of Insights, worked out the slow and obvious way, with lists in full. */
export function naiveInsights(data: Dataset, { period, today, together }: Scope) {
  const countedDay = (wear: Wear) => (dayOf(wear) > today ? today : dayOf(wear));
  const wears = data.wears.filter((wear) => {
    const day = countedDay(wear);
    if (period.kind === 'days') return (Date.parse(today) - Date.parse(day)) / DAY < period.count;
    return period.kind === 'all' || day.startsWith(String(period.year));
  });
  const layers = wears.flatMap((wear) => wear.layers);
  const wearing = (containers: Fragrance[], among: Wear[]) =>
    among.filter((wear) => wear.layers.some((l) => containers.some((f) => f.id === l.fragranceId)));

  const scents = scentsOf(data.fragrances, together)
    .sort((a, b) => byName(a[0]!, b[0]!))
    .map((containers) => {
      const { id, house, name, concentration, format, createdAt } = containers[0]!;
      const worn = wearing(containers, wears);
      const ratings = worn.flatMap((wear) => wear.rating ?? []);
      return {
        scent: { id, house, name, concentration, format, containers: containers.length },
        owned: containers.some((container) => container.status === 'owned'),
        createdAt,
        worn,
        last: lastOf(wearing(containers, data.wears)),
        averageRating: ratings.length ? sum(ratings) / ratings.length : null,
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
  const layerIds = new Set<string | null>(layers.map((layer) => layer.id));
  const deductions = chainsOf(data.entries).filter(
    ({ root, counts }) => root.kind === 'wear' && counts && layerIds.has(root.wearLayerId),
  );

  return {
    wears: wears.length,
    sprays: sum(layers.map((layer) => layer.sprays)),
    scents: worn.length,
    used: sum(deductions.map(({ root }) => -root.delta)),
    bars: [...Map.groupBy(wears, barOf)]
      .map(([start, group]) => ({ start, wears: group.length }))
      .sort((a, b) => compareText(a.start, b.start)),
    top: worn.slice(0, 5),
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
      .map((group) => ({ wears: group.length, scents: scentsIn(group[0]!).map((r) => r.scent) })),
    houses: [...Map.groupBy(data.fragrances, (fragrance) => matchKey(fragrance.house))]
      .sort(([a], [b]) => compareText(a, b))
      .map(([, all]) => ({ label: all.sort(byAge)[0]!.house, wears: wearing(all, wears).length }))
      .filter((house) => house.wears > 0)
      .sort((a, b) => b.wears - a.wears)
      .slice(0, 5),
    occasions: [...Map.groupBy(wears, (wear) => wear.occasion)]
      .flatMap(([label, group]) => (label ? [{ label, wears: group.length }] : []))
      .sort((a, b) => b.wears - a.wears || compareText(a.label, b.label)),
    withoutOccasion: wears.filter((wear) => wear.occasion === null).length,
  };
}
