import { fragrancesCsv, wearsCsv } from '@/domain/export/csv';
import { textSummary } from '@/domain/export/summary';
import type { Formatter } from '@/domain/formatter';
import type { Day } from '@/domain/model';
import { utf8 } from '@/lib/bytes';
import type { OnProgress } from '@/lib/progress';
import { paced } from '@/lib/work';
import { now } from '@/platform/time/clock';
import type { OutgoingFile } from '@/platform/file-types';

import { readExportedFragrances, readExportedWears, readSummaryFacts } from './export';
import type { Store } from '../db/store';

export type ExportKind = 'fragrances' | 'wears' | 'summary';

export interface ExportOptions {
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
