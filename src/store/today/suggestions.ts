import { sql } from 'drizzle-orm';

import type { Day } from '@/domain/model';
import { MOST_OFFERED, type Offer } from '@/domain/wears/offers';

import type { Db } from '../db/driver';
import { prepared } from '../db/reading/prepared';
import { fragrances } from '../db/schema';
import {
  balance,
  fragranceSummary,
  lastWornAt,
  tracked,
  wearable,
  type FragranceSummary,
} from '../ledger/summary';
import { RANKINGS } from './rankings';

export interface SuggestedLayer {
  /** The container that it draws on. */
  fragrance: FragranceSummary;
  sprays: number;
  /** The scent has another container of this format on the shelf. */
  hasDouble: boolean;
}

/** A scent or a combination, ready to log. */
export interface Suggestion {
  key: string;
  layers: SuggestedLayer[];
  /** From any container. */
  lastWornDay: Day | null;
  wearsInSeason: number | undefined;
}

/** A scent draws on the container that was last worn, or else on the one that holds least. */
const containersOf = prepared((db) =>
  db
    .select({ ...fragranceSummary, wearable })
    .from(fragrances)
    .where(sql`scentKey in (select value from json_each(${sql.placeholder('scents')}))`)
    .orderBy(
      sql`${lastWornAt} desc nulls last`,
      sql`case when ${tracked} then ${balance} end nulls last`,
      fragrances.id,
    ),
);

export async function listSuggestions(db: Db, offer: Offer, today: Day): Promise<Suggestion[]> {
  const ranked = (await RANKINGS[offer.kind](db, today, offer.tag)).slice(0, MOST_OFFERED);
  const scents = ranked.flatMap(({ layers }) => layers.map(({ scentKey }) => scentKey));
  const containers = await containersOf(db).all({ scents: JSON.stringify(scents) });
  const of = (scent: string): typeof containers =>
    containers.filter(({ scentKey }) => scentKey === scent);

  return ranked.map(({ layers, among, lastWornDay, wearsInSeason }) => ({
    key: JSON.stringify(layers.map(({ scentKey }) => scentKey)),
    lastWornDay: lastWornDay ?? of(layers[0]!.scentKey)[0]!.lastWornDay,
    wearsInSeason,
    layers: layers.map(({ scentKey, sprays }) => {
      const onShelf = of(scentKey).filter((container) => container.wearable);
      const fragrance = onShelf.find(({ id }) => among?.includes(id) ?? true)!;
      return {
        fragrance,
        sprays: sprays ?? fragrance.usualSprays,
        hasDouble: onShelf.some(
          (other) => other !== fragrance && other.format === fragrance.format,
        ),
      };
    }),
  }));
}
