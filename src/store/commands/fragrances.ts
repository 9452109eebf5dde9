import { eq } from 'drizzle-orm';

import { checked, fields } from '@/domain/fields';
import {
  fragranceDraft,
  fragranceEdit,
  newFragrance,
  type FragranceDetails,
  type FragranceDraft,
} from '@/domain/fragrances';
import type { Fragrance, SprayRate, Status } from '@/domain/model';
import { nextStamp } from '@/domain/moment';
import { RuleError } from '@/domain/rule-error';
import { matchKey } from '@/domain/text';

import { applyChanges } from '../apply-changes';
import { isAmong } from '../bulk';
import type { Db } from '../driver';
import { fragranceRecord } from '../records';
import { fragrances, wearLayers } from '../schema';
import type { Store } from '../store';

export const FRAGRANCE_GONE = 'This fragrance has been deleted.';

export async function readFragrances(db: Db, ids: string[]): Promise<Fragrance[]> {
  return db.select(fragranceRecord).from(fragrances).where(isAmong(fragrances.id, ids));
}

/** The caller chooses the id, so that a second tap on Save finds it taken and writes nothing. */
export function addFragrance(store: Store, id: string, draft: FragranceDraft): Promise<void> {
  return store.write(async (tx, moment) => {
    if ((await readFragrances(tx, [id])).length > 0) return;
    const { fragrance, initial } = newFragrance(checked(fragranceDraft, draft), id, moment);
    await applyChanges(tx, { fragrances: [fragrance], entries: [initial] });
  });
}

function update(
  store: Store,
  ids: string[],
  change: (saved: Fragrance) => Partial<Fragrance>,
): Promise<void> {
  return store.write(async (tx, { now }) => {
    const records = await readFragrances(tx, ids);
    if (records.length === 0) throw new RuleError(FRAGRANCE_GONE);
    const changed = records.map((saved) => ({
      ...saved,
      ...change(saved),
      updatedAt: nextStamp(now, saved.updatedAt),
    }));
    await applyChanges(tx, { fragrances: changed });
  });
}

export function editFragrance(store: Store, id: string, details: FragranceDetails): Promise<void> {
  return update(store, [id], () => checked(fragranceEdit, details));
}

/** For later wears only. */
export function changeSprayRate(store: Store, id: string, rate: SprayRate): Promise<void> {
  return update(store, [id], () => ({ sprayRate: checked(fields.sprayRate, rate) }));
}

export function changeStatus(store: Store, ids: string[], status: Status): Promise<void> {
  return update(store, ids, () => ({ status }));
}

export function changeTags(
  store: Store,
  ids: string[],
  { add, remove }: { add: string[]; remove: string[] },
): Promise<void> {
  const removed = new Set(remove.map(matchKey));
  return update(store, ids, ({ tags }) => ({
    tags: checked(fields.tags, [...tags.filter((tag) => !removed.has(matchKey(tag))), ...add]),
  }));
}

export function deleteFragrance(store: Store, id: string): Promise<void> {
  return store.write(async (tx, { now }) => {
    const [saved] = await readFragrances(tx, [id]);
    if (!saved) return;
    const worn = await tx.$count(wearLayers, eq(wearLayers.fragranceId, id));
    if (worn > 0) throw new RuleError('This fragrance is in a wear, so it can’t be deleted.');
    const deletedAt = nextStamp(now, saved.updatedAt);
    await applyChanges(tx, { tombstones: [{ id, kind: 'fragrance', deletedAt }] });
  });
}
