import { sql } from 'drizzle-orm';

import type { Totals } from '@/domain/feedback';

import type { Db } from '../db/driver';

export async function getTotals(db: Db): Promise<Totals> {
  const [fragrances, wears] = await db.get<[number, number]>(
    sql`select (select count(*) from fragrances), (select count(*) from wears)`,
  );
  return { fragrances, wears };
}
