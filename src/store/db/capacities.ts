import { capacityOf } from '@/domain/ledger/size';
import type { Changes } from '@/domain/model';
import { groupedBy, paced } from '@/lib/work';

import { isAmong, upsertRows } from './bulk';
import type { Db } from './driver';
import { capacities, fragrances } from './schema';
import { readStatements } from './statements';

/** Works out the capacity of each container whose size or stated amounts may have changed. */
export async function refillCapacities(tx: Db, changes: Changes): Promise<void> {
  const touched = new Set(changes.fragrances?.map(({ id }) => id));
  for (const { fragranceId, wearLayerId } of changes.entries ?? []) {
    if (wearLayerId === null) touched.add(fragranceId);
  }
  if (touched.size === 0) return;
  const { id, size } = fragrances;
  const ids = [...touched];
  const [sizes, statements] = await Promise.all([
    tx.select({ id, size }).from(fragrances).where(isAmong(id, ids)),
    readStatements(tx, ids),
  ]);
  const ledgers = await paced(groupedBy(statements, ({ fragranceId }) => fragranceId));
  const rows = sizes.map((row) => ({
    fragranceId: row.id,
    ...capacityOf(row.size, ledgers.get(row.id) ?? []),
  }));
  await upsertRows(tx, capacities, rows);
}
