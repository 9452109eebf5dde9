import { sql, type SQL } from 'drizzle-orm';

import { barStart, barUnit, fillBars } from '@/domain/insights/bars';
import { TOP_COUNT, type Overview, type WornScent } from '@/domain/insights/figures';
import { rangeBefore, rangeOf, type DayRange, type Scope } from '@/domain/insights/period';
import type { Day } from '@/domain/model';
import { addDays } from '@/domain/time/days';

import type { Db } from '../db/driver';
import { readJson } from '../db/reading/read-json';
import { readContainers, siblings, wearIn, type Bare } from './scope';
import { mostWorn, worn } from './worn';

const AFTER_ANY_DAY = '9999-99-99';

/**
 * A reversal names its deduction's layer, so one made by hand cancels out, and so does every entry
 * of a layer that is gone. Corrections and decants have no layer.
 */
function used(range: DayRange): SQL {
  if (!range.from) {
    return sql`(select 0 - total(delta) from ledger_entries where wearLayerId is not null)`;
  }
  return sql`(
    select 0 - total(e.delta) from wears w
    cross join wear_layers l on l.wearId = w.id
    cross join ledger_entries e on e.wearLayerId = l.id
    where ${wearIn(range)})`;
}

/** Counts a range of the index for each bar, which is quicker than sorting the wears into groups. */
function wearsByBar(scope: Scope, { from, to }: DayRange): SQL {
  const unit = barUnit(scope.period);
  const last = barStart(to ?? scope.today, unit);
  const first = from ?? sql`min(${last}, (select substr(min(day), 1, 8) || '01' from wears))`;
  const next = sql`date(start, ${`+1 ${unit}`})`;
  // Today's bar has no end, and the last of a year before stops at the same day.
  const end = sql`iif(start < ${last}, ${next}, ${to ? addDays(to, 1) : AFTER_ANY_DAY})`;
  return sql`json((
    with recursive bars(start) as (
      select ${first} union all select ${next} from bars where start < ${last})
    select json_group_object(start, (select count(*) from wears w where w.day >= start and w.day < ${end}))
    from bars where start is not null))`;
}

function totalsBefore(scope: Scope): SQL {
  const range = rangeBefore(scope);
  if (!range) return sql`null`;
  const scent = scope.together
    ? sql`(select scentKey from fragrances where id = l.fragranceId)`
    : sql`l.fragranceId`;
  return sql`iif((select min(day) from wears) <= ${range.to}, json((
    select json_object(
      'wears', total(l.position = 1),
      'sprays', total(l.sprays),
      'scents', count(distinct ${scent}),
      'used', ${used(range)},
      'byBar', ${wearsByBar(scope, range)})
    from wears w cross join wear_layers l on l.wearId = w.id where ${wearIn(range)})), null)`;
}

interface OverviewRow extends Omit<Overview, 'scope' | 'wears' | 'bars' | 'top'> {
  byBar: Record<Day, number>;
  top: Bare<WornScent>[];
}

export async function readOverview(db: Db, scope: Scope): Promise<Overview> {
  const range = rangeOf(scope);
  const { byBar, top, ...figures } = await readJson<OverviewRow>(
    db,
    sql`with ${siblings(scope)}, ${worn(scope)} select json_object(
      'firstDay', (select min(day) from wears),
      'sprays', total(sprays),
      'scents', count(*),
      'used', ${used(range)},
      'byBar', ${wearsByBar(scope, range)},
      'before', json(${totalsBefore(scope)}),
      'top', ${mostWorn(TOP_COUNT)}) from worn`,
  );
  const bars = fillBars(scope, byBar);
  const wears = bars.reduce((sum, bar) => sum + bar.wears, 0);
  return { scope, ...figures, bars, wears, top: top.map(await readContainers(db, top)) };
}
