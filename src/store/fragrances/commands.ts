import { eq } from 'drizzle-orm';

import { checked, fields } from '@/domain/fields';
import {
  fragranceDraft,
  fragranceEdit,
  newFragrance,
  revised,
  type FragranceDetails,
  type FragranceDraft,
} from '@/domain/fragrances';
import { sizeCorrection } from '@/domain/ledger/corrections';
import type { Amount, Fragrance, LedgerEntry, SprayRate, Status } from '@/domain/model';
import { FRAGRANCE_GONE, RuleError } from '@/domain/rule-error';
import { matchKey } from '@/domain/text/text';
import { nextStamp, type CommandContext } from '@/domain/time/command-context';

import { applyChanges } from '../db/apply-changes';
import { isAmong } from '../db/bulk';
import type { Db } from '../db/driver';
import { fragranceRecord } from '../db/records';
import { fragrances, wearLayers } from '../db/schema';
import type { Store } from '../db/store';
import { getFullStart } from '../ledger/full-start';
import { getLedgerHead } from '../ledger/history';

export async function readFragrances(db: Db, ids: string[]): Promise<Fragrance[]> {
  return db.select(fragranceRecord).from(fragrances).where(isAmong(fragrances.id, ids));
}

/** The caller chooses the id, so that a second tap on Save finds it taken and writes nothing. */
export function addFragrance(store: Store, id: string, draft: FragranceDraft): Promise<void> {
  return store.write(async (tx, context) => {
    if ((await readFragrances(tx, [id])).length > 0) return;
    const { fragrance, initial } = newFragrance(checked(fragranceDraft, draft), id, context);
    await applyChanges(tx, { fragrances: [fragrance], entries: [initial] });
  });
}

function update(
  store: Store,
  ids: string[],
  change: (saved: Fragrance) => Partial<Fragrance>,
): Promise<void> {
  return store.write(async (tx, context) => {
    const records = await readFragrances(tx, ids);
    if (records.length === 0) throw new RuleError(FRAGRANCE_GONE);
    const changed = records.map((saved) => revised(saved, change(saved), context));
    await applyChanges(tx, { fragrances: changed });
  });
}

async function resizeEntries(
  tx: Db,
  { id, size: from }: Fragrance,
  to: Amount | null,
  correctBalance: boolean,
  context: CommandContext,
): Promise<LedgerEntry[]> {
  if (from === null || to === null || from === to) return [];
  const start = await getFullStart(tx, id, from);
  const head = await getLedgerHead(tx, id);
  return start && head ? sizeCorrection(head, start, { from, to, correctBalance }, context) : [];
}

/** `correctBalance` moves the balance of a container that started full along with its size. */
export function editFragrance(
  store: Store,
  id: string,
  details: FragranceDetails,
  correctBalance = false,
): Promise<void> {
  return store.write(async (tx, context) => {
    const [saved] = await readFragrances(tx, [id]);
    if (!saved) throw new RuleError(FRAGRANCE_GONE);
    const edited = revised(saved, checked(fragranceEdit, details), context);
    const entries = await resizeEntries(tx, saved, edited.size, correctBalance, context);
    await applyChanges(tx, { fragrances: [edited], entries });
  });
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
