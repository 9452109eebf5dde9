import { and, sql, type SQL } from 'drizzle-orm';

import { rangeOf, type Scope } from '@/domain/insights/period';
import { DAY, dayAsUtc } from '@/domain/time/days';

// The pieces of SQL that the figures share. `w` is a wear, `l` a layer and `f` a fragrance.

export function wearInPeriod(scope: Scope): SQL {
  const { from, to } = rangeOf(scope);
  return (
    and(from ? sql`w.day >= ${from}` : undefined, to ? sql`w.day <= ${to}` : undefined) ?? sql`1`
  );
}

/** Layers are indexed by instant, and a local day is never more than a day off its instant. */
export function layerInPeriod(scope: Scope): SQL {
  const { from, to } = rangeOf(scope);
  return (
    and(
      from ? sql`l.wornAt >= ${dayAsUtc(from).getTime() - DAY} and l.day >= ${from}` : undefined,
      to ? sql`l.wornAt < ${dayAsUtc(to).getTime() + 2 * DAY} and l.day <= ${to}` : undefined,
    ) ?? sql`1`
  );
}

/**
 * The table `siblings(id, scentId)`: each container that is counted with others, and the one that
 * stands for them, an owned bottle if there is one. A scent is a house, name and concentration. A
 * container without a concentration joins its namesakes if they agree on one.
 */
export function siblings({ together }: Scope): SQL {
  if (!together) return sql`siblings(id, scentId) as (select null, null where 0)`;
  return sql`
    namesakes as (
      select f.*, coalesce(f.concentration,
        case when min(f.concentration) over name = max(f.concentration) over name
        then min(f.concentration) over name end) as strength
      from (select houseKey, nameKey from fragrances group by 1, 2 having count(*) > 1)
      cross join fragrances f using (houseKey, nameKey)
      window name as (partition by houseKey, nameKey)),
    siblings as materialized (
      select id, first_value(id) over (partition by houseKey, nameKey, strength
        order by status <> 'owned', format <> 'bottle', format <> 'decant', createdAt, id) as scentId
      from namesakes)`;
}

/** The fields of a Scent, for json_object. It needs `siblings`. */
export const scentFields = sql`
  'id', f.id, 'house', f.house, 'name', f.name, 'concentration', f.concentration,
  'format', f.format, 'containers', max(1, (select count(*) from siblings where scentId = f.id))`;
