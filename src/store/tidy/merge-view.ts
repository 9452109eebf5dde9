import { and, eq, sql } from 'drizzle-orm';

import { couldBeOneContainer } from '@/domain/tidy/duplicate';

import type { Db } from '../db/driver';
import { ledgerEntries } from '../db/schema';
import { getFragrance, listOtherContainers, type FragranceDetail } from '../fragrances/detail';
import { previewTransfer, type Merge, type TransferPreview } from './transfer';

export interface MergeView {
  duplicate: FragranceDetail | null;
  kept: FragranceDetail | null;
  /** The duplicate has a level or a correction. */
  hasAmounts: boolean;
  preview: TransferPreview | string | undefined;
}

/** Without `toId`, the one that stays is a container of the scent that looks the same, if any does. */
export async function getMergeView(
  db: Db,
  { fromId, toId, withAmounts }: Omit<Merge, 'toId'> & { toId: string | null },
): Promise<MergeView> {
  const [duplicate, others, amounts] = await Promise.all([
    getFragrance(db, fromId),
    toId ? [] : listOtherContainers(db, fromId),
    db.$count(
      ledgerEntries,
      and(
        eq(ledgerEntries.fragranceId, fromId),
        sql`(kind = 'correction' or (kind = 'initial' and measuredAt is not null))`,
      ),
    ),
  ]);
  const alike = others.find(
    (other) => other.scentKey === duplicate?.scentKey && couldBeOneContainer(other, duplicate),
  );
  const kept = await getFragrance(db, toId ?? alike?.id ?? '');
  const merge = duplicate && kept && { fromId, toId: kept.id, withAmounts };
  const preview = merge ? await previewTransfer(db, merge) : undefined;
  return { duplicate, kept, hasAmounts: amounts > 0, preview };
}
