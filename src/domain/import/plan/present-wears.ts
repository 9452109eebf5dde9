import { derivedId } from '@/domain/ids';
import type { Dataset, Fragrance, Wear } from '@/domain/model';
import { scentKeys } from '@/domain/scents';
import { matchKey } from '@/domain/text/text';
import { localTime } from '@/domain/time/days';
import { remembered } from '@/lib/memoize';
import { groupedBy, mapped, type Work } from '@/lib/work';

import type { WornName } from '../rows/wear-matching';
import type { WearRow } from '../rows/wear-rows';
import { pairOff } from './pair-off';

export interface MatchedWear {
  row: WearRow;
  /** One for each layer. */
  names: WornName[];
  /** Its day and names as the file has them, and how many such rows came before. */
  signature: string;
}

export function withSignatures(wears: Omit<MatchedWear, 'signature'>[]): Work<MatchedWear[]> {
  const seen = new Map<string, number>();
  return mapped(wears, ({ row, names }) => {
    const content = [row.day, ...names.map(({ key }) => key)].join('\n');
    seen.set(content, (seen.get(content) ?? 0) + 1);
    return { row, names, signature: `${content}\n${seen.get(content)}` };
  });
}

function importedWearId(signature: string): string {
  return derivedId('imported wear', signature);
}

function isMapped({ target, containers }: WornName): boolean {
  return typeof target !== 'string' && !containers.includes(target);
}

/**
 * Derived from the row, so that two devices that import it hold one wear. One whose name was mapped
 * by hand can't be found by that name again, and is looked up by this id whatever its time.
 */
export function fixedIdOf({ row, names, signature }: MatchedWear): string {
  if (row.id) return row.id;
  if (!row.timed || names.some(isMapped)) return importedWearId(signature);
  return importedWearId(`${signature}\n${localTime(row.wornAt, row.utcOffset).time}`);
}

function sameTime({ row }: MatchedWear, wear: Wear): boolean {
  return !row.timed || Math.floor(row.wornAt / 60_000) === Math.floor(wear.wornAt / 60_000);
}

function sameDetails({ row }: MatchedWear, wear: Wear): boolean {
  const sameDoses = row.layers.every(
    ({ sprays }, nth) => (sprays ?? wear.layers[nth]?.sprays) === wear.layers[nth]?.sprays,
  );
  return (
    sameDoses &&
    row.notes === wear.notes &&
    matchKey(row.occasion ?? '') === matchKey(wear.occasion ?? '') &&
    row.rating === wear.rating
  );
}

/** The rows that the log already has: by id, or as the same scents on the same day. */
export function* presentWears(wears: MatchedWear[], data: Dataset): Work<Set<MatchedWear>> {
  const dayOf = ({ wornAt, utcOffset }: Wear): string => localTime(wornAt, utcOffset).day;
  const loggedOn = yield* groupedBy(data.wears, dayOf);
  const byId = yield* pairOff(wears, data.wears, {
    keyOfItem({ row, names, signature }) {
      const perhapsMapped = loggedOn.has(row.day) && names.some((name) => !name.containers.length);
      return row.id ?? (perhapsMapped ? importedWearId(signature) : '');
    },
    keyOfExisting: ({ id }) => id,
    tests: [() => true],
  });

  // A bottle and its decant are one scent here, since the sheet seldom says which was worn.
  const fragrances = new Map<string, Fragrance>(
    data.fragrances.map((record) => [record.id, record]),
  );
  const nameOf = remembered((id) => matchKey(fragrances.get(id)!.name));
  const keyOf = (day: string, ids: string[]): string => [day, ...ids.map(nameOf).sort()].join(' ');
  const scents = new Map(
    scentKeys(data.fragrances).map((key, index) => [data.fragrances[index]!.id, key]),
  );
  // A name without a house or a concentration may mean any scent that it matches.
  const isOf = ({ names }: MatchedWear, { layers }: Wear): boolean =>
    names.every(({ target, containers }) =>
      [target as Fragrance, ...containers].some(({ id }) =>
        layers.some(({ fragranceId }) => scents.get(fragranceId) === scents.get(id)),
      ),
    );
  const couldBe = (item: MatchedWear, wear: Wear): boolean =>
    sameTime(item, wear) && isOf(item, wear);
  const claimed = new Set(byId.values());
  const byContent = yield* pairOff(
    wears.filter(
      (wear) => !byId.has(wear) && wear.names.every(({ target }) => typeof target !== 'string'),
    ),
    [...new Set(wears.map(({ row }) => row.day))]
      .flatMap((day) => loggedOn.get(day) ?? [])
      .filter((wear) => !claimed.has(wear)),
    {
      keyOfItem: ({ row, names }) =>
        keyOf(
          row.day,
          names.map(({ target }) => (target as Fragrance).id),
        ),
      keyOfExisting: (wear) =>
        keyOf(
          dayOf(wear),
          wear.layers.map((layer) => layer.fragranceId),
        ),
      tests: [(item, wear) => couldBe(item, wear) && sameDetails(item, wear), couldBe],
    },
  );
  return new Set([...byId.keys(), ...byContent.keys()]);
}
