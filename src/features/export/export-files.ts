import { textSummary } from '@/domain/export/summary';
import type { Formatter } from '@/domain/format';
import type { Day } from '@/domain/model';
import type { OutgoingFile } from '@/platform/file-types';
import {
  readExportedFragrances,
  readExportedWears,
  readSummaryFacts,
} from '@/store/queries/export';
import type { Store } from '@/store/store';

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
): Promise<OutgoingFile> {
  if (kind === 'summary') {
    const facts = await store.read((db) => readSummaryFacts(db, { today, together }));
    const text = textSummary(facts, format);
    return { name: `fragrance-summary-${today}.txt`, mimeType: 'text/plain', text };
  }
  // Loaded here, to keep the CSV library out of start-up.
  const { fragrancesCsv, wearsCsv } = await import('@/domain/export/csv');
  const text =
    kind === 'fragrances'
      ? fragrancesCsv(await store.read(readExportedFragrances))
      : wearsCsv(await store.read(readExportedWears));
  return { name: `${kind}-${today}.csv`, mimeType: 'text/csv', text };
}
