import { sql, type SQL } from 'drizzle-orm';

import type { WearLayer } from '@/domain/model';

import { fragrances, wears } from '../schema';

// Selections that give the domain's records, without the derived columns.

export const fragranceRecord = {
  id: fragrances.id,
  house: fragrances.house,
  name: fragrances.name,
  concentration: fragrances.concentration,
  format: fragrances.format,
  size: fragrances.size,
  status: fragrances.status,
  acquiredOn: fragrances.acquiredOn,
  openedOn: fragrances.openedOn,
  goneOn: fragrances.goneOn,
  rating: fragrances.rating,
  ratedAt: fragrances.ratedAt,
  color: fragrances.color,
  coloredAt: fragrances.coloredAt,
  tags: fragrances.tags,
  notes: fragrances.notes,
  sprayRate: fragrances.sprayRate,
  createdAt: fragrances.createdAt,
  updatedAt: fragrances.updatedAt,
};

/** Marks a selected expression as JSON text to parse. */
export function parsed<Value>(expression: SQL): SQL<Value> {
  return expression.mapWith((json: string) => JSON.parse(json) as Value);
}

export const wearRecord = {
  id: wears.id,
  wornAt: wears.wornAt,
  utcOffset: wears.utcOffset,
  layers: parsed<WearLayer[]>(sql`json((
    select json_group_array(
      json_object('id', l.id, 'fragranceId', l.fragranceId, 'sprays', l.sprays) order by l.position)
    from wear_layers l where l.wearId = wears.id))`),
  occasion: wears.occasion,
  rating: wears.rating,
  longevityHours: wears.longevityHours,
  notes: wears.notes,
  createdAt: wears.createdAt,
  updatedAt: wears.updatedAt,
};
