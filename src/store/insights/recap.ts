import { sql } from 'drizzle-orm';

import type { Scope } from '@/domain/insights/period';
import { drawnDays, type Recap } from '@/domain/insights/recap';
import type { Day, LiquidColor } from '@/domain/model';
import { tintOf } from '@/domain/scents';

import type { Db } from '../db/driver';
import { readJson } from '../db/reading/read-json';
import { readMilestones } from './milestones';
import { readOverview } from './overview';
import { wearIn } from './scope';

async function readColors(db: Db, scope: Scope): Promise<Record<Day, LiquidColor>> {
  const scents = await readJson<Record<Day, Parameters<typeof tintOf>[0]>>(
    db,
    sql`select json_group_object(d.day, json_object('house', house, 'name', name, 'color', color))
    from (select distinct w.day from wears w where ${wearIn(drawnDays(scope))}) d
    cross join wear_layers l on l.position = 1
      and l.wearId = (select id from wears where day = d.day order by wornAt, id limit 1)
    cross join fragrances f on f.id = l.fragranceId`,
  );
  return Object.fromEntries(Object.entries(scents).map(([day, scent]) => [day, tintOf(scent)]));
}

export async function readRecap(db: Db, scope: Scope): Promise<Recap> {
  const [{ wears, scents, top }, { counts }, colors] = await Promise.all([
    readOverview(db, scope),
    readMilestones(db, scope),
    readColors(db, scope),
  ]);
  return { scope, wears, scents, top, counts, colors };
}
