import { sql } from 'drizzle-orm';

import { fragrancesCsv, wearsCsv } from '@/domain/export/csv';
import type { ExportedFragrance, ExportedWear } from '@/domain/export/records';
import { textSummary, type SummaryFacts } from '@/domain/export/summary';
import type { Formatter } from '@/domain/formatter';
import type { Overview, Rotation } from '@/domain/insights/figures';
import type { Period, Scope } from '@/domain/insights/period';
import type { Day } from '@/domain/model';
import { compareText } from '@/domain/text/text';
import { utf8 } from '@/lib/bytes';
import type { OnProgress } from '@/lib/progress';
import { paced } from '@/lib/work';
import type { OutgoingFile } from '@/platform/file-types';
import { now } from '@/platform/time/clock';

import { jsonObject, readRows } from '../db/bulk';
import type { Db } from '../db/driver';
import { fragranceRecord, wearRecord } from '../db/reading/records';
import { fragrances, wears } from '../db/schema';
import type { Store } from '../db/store';
import { readOverview } from '../insights/overview';
import { readRotation } from '../insights/rotation';
import { lastEntryAt } from '../ledger/history';
import { balance, initialLevel, tracked } from '../ledger/summary';

const exportedFragrance = jsonObject({
  ...fragranceRecord,
  balance: sql`case when ${tracked} then ${balance} end`,
  initialAmount: initialLevel,
  lastEntryAt,
  houseKey: fragrances.houseKey,
  nameKey: fragrances.nameKey,
});

const exportedWear = jsonObject({
  ...wearRecord,
  layers: sql`json((
    select json_group_array(json_object(
      'fragranceId', f.id, 'house', f.house, 'name', f.name, 'sprays', l.sprays) order by l.position)
    from wear_layers l join fragrances f on f.id = l.fragranceId where l.wearId = wears.id))`,
});

export interface KeyedFragrance extends ExportedFragrance {
  houseKey: string;
  nameKey: string;
}

/** By house and name. */
export async function readExportedFragrances(db: Db): Promise<KeyedFragrance[]> {
  const rows = await readRows<KeyedFragrance>(db, fragrances, exportedFragrance);
  return rows.sort(
    (a, b) =>
      compareText(a.houseKey, b.houseKey) ||
      compareText(a.nameKey, b.nameKey) ||
      a.createdAt - b.createdAt ||
      compareText(a.id, b.id),
  );
}

/** Oldest first. */
export async function readExportedWears(db: Db): Promise<ExportedWear[]> {
  const rows = await readRows<ExportedWear>(db, wears, exportedWear);
  return rows.sort((a, b) => a.wornAt - b.wornAt || compareText(a.id, b.id));
}

export async function readSummaryFacts(
  db: Db,
  scope: Omit<Scope, 'period'>,
): Promise<SummaryFacts> {
  const figures = async (period: Period): Promise<Overview & Rotation> => ({
    ...(await readOverview(db, { ...scope, period })),
    ...(await readRotation(db, { ...scope, period })),
  });
  return {
    fragrances: await readExportedFragrances(db),
    recent: await figures({ kind: 'days', count: 30 }),
    allTime: await figures({ kind: 'all' }),
  };
}

export type ExportKind = 'fragrances' | 'wears' | 'summary';

interface ExportOptions {
  today: Day;
  together: boolean;
  format: Formatter;
}

export async function buildExport(
  store: Store,
  kind: ExportKind,
  { today, together, format }: ExportOptions,
  onProgress?: OnProgress,
): Promise<OutgoingFile> {
  if (kind === 'summary') {
    const facts = await store.read((db) => readSummaryFacts(db, { today, together }));
    const bytes = utf8(await paced(textSummary(facts, format), onProgress));
    return { name: `fragrance-summary-${today}.txt`, mimeType: 'text/plain', bytes };
  }
  const writing =
    kind === 'fragrances'
      ? fragrancesCsv(await store.read(readExportedFragrances), now())
      : wearsCsv(await store.read(readExportedWears));
  return {
    name: `${kind}-${today}.csv`,
    mimeType: 'text/csv',
    bytes: await paced(writing, onProgress),
  };
}
