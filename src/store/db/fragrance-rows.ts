import { sql } from 'drizzle-orm';

import type { Fragrance } from '@/domain/model';
import { namesakeKey, scentKeys, shareTraits } from '@/domain/scents';
import { searchableName } from '@/domain/text/name-search';
import { fold, matchKey } from '@/domain/text/text';

import { isAmong, jsonObject } from './bulk';
import type { Db } from './driver';
import { readJson } from './reading/read-json';
import { fragranceRecord } from './reading/records';
import { fragrances } from './schema';

export type KeyedFragrance = Fragrance & { scentKey: string };

export function fragranceRow(fragrance: KeyedFragrance): typeof fragrances.$inferSelect {
  const nameSearch = searchableName(`${fragrance.house} ${fragrance.name}`);
  return {
    ...fragrance,
    houseKey: matchKey(fragrance.house),
    nameKey: matchKey(fragrance.name),
    tagKeys: fragrance.tags.map(matchKey),
    nameSearch,
    search: `${nameSearch} ${fold([...fragrance.tags, fragrance.notes].join(' '))}`,
  };
}

/** The stored containers that have a name which these have, or had until now. */
function readNamesakes(tx: Db, saved: Fragrance[], ids: string[]): Promise<KeyedFragrance[]> {
  const names = JSON.stringify(saved.map(({ house, name }) => [matchKey(house), matchKey(name)]));
  const row = jsonObject({ ...fragranceRecord, scentKey: fragrances.scentKey });
  return readJson(
    tx,
    sql`select json_group_array(${row}) from (
      select value->>0 as houseKey, value->>1 as nameKey from jsonb_each(${names})
      union select houseKey, nameKey from fragrances where ${isAmong(fragrances.id, ids)})
    cross join fragrances using (houseKey, nameKey)`,
  );
}

/**
 * What to write so that `saved` is stored and `deletedIds` can go: those, and each namesake whose
 * scent, rating or color changes with them.
 */
export async function withNamesakes(
  tx: Db,
  saved: Fragrance[],
  deletedIds: string[],
): Promise<{ rows: KeyedFragrance[]; stored: ReadonlyMap<string, Fragrance> }> {
  const ids = new Set([...saved.map(({ id }) => id), ...deletedIds]);
  const namesakes = await readNamesakes(tx, saved, [...ids]);
  const stored = new Map(namesakes.map((row) => [row.id, row]));
  const isJoining = (container: Fragrance): boolean => {
    const old = stored.get(container.id);
    return (
      old?.concentration !== container.concentration || namesakeKey(old) !== namesakeKey(container)
    );
  };
  const all = shareTraits([...saved, ...namesakes.filter(({ id }) => !ids.has(id))], isJoining);
  const keys = scentKeys(all);
  const rows = all.flatMap((container, index) => {
    const old = stored.get(container.id);
    const scentKey = keys[index]!;
    return container === old && scentKey === old.scentKey ? [] : { ...container, scentKey };
  });
  return { rows, stored };
}
