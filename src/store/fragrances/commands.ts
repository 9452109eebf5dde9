import { and, eq, ne, sql, type SQL } from 'drizzle-orm';

import { checked, fields } from '@/domain/fields';
import {
  fragranceDraft,
  fragranceEdit,
  newFragrance,
  revised,
  type FragranceDetails,
  type FragranceDraft,
} from '@/domain/fragrances';
import { idOf } from '@/domain/ids';
import { sizeCorrection } from '@/domain/ledger/size';
import type { Day, Fragrance, SprayRate, Status } from '@/domain/model';
import { FRAGRANCE_GONE, RuleError } from '@/domain/rule-error';
import { matchKey } from '@/domain/text/text';
import type { CommandContext } from '@/domain/time/command-context';

import { applyChanges } from '../db/apply-changes';
import { isAmong } from '../db/bulk';
import type { Db } from '../db/driver';
import { fragranceRecord } from '../db/reading/records';
import { fragrances } from '../db/schema';
import type { Store } from '../db/store';
import { commit, settleToZero } from '../ledger/commit';
import { getContainer } from '../ledger/history';
import { tracked } from '../ledger/summary';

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

/** Those that meet the condition `settling` then get a level of zero. */
function update(
  store: Store,
  ids: string[],
  change: (saved: Fragrance) => Partial<Fragrance>,
  settling?: SQL,
): Promise<void> {
  return store.write(async (tx, context) => {
    const records = await readFragrances(tx, ids);
    if (records.length === 0) throw new RuleError(FRAGRANCE_GONE);
    const changed = records.map((saved) => revised(saved, change(saved), context));
    await applyChanges(tx, { fragrances: changed });
    if (!settling) return;
    const settled = await tx
      .select({ id: fragrances.id })
      .from(fragrances)
      .where(and(isAmong(fragrances.id, ids), settling));
    await settleToZero(tx, settled.map(idOf), context);
  });
}

/** The scent's other containers under the edited house and name, if either has changed. */
async function renamedAlong(
  tx: Db,
  saved: Fragrance,
  { house, name }: Fragrance,
  context: CommandContext,
): Promise<Fragrance[]> {
  if (house === saved.house && name === saved.name) return [];
  const scentKey = sql`(select scentKey from ${fragrances} where id = ${saved.id})`;
  const others = await tx
    .select(fragranceRecord)
    .from(fragrances)
    .where(and(eq(fragrances.scentKey, scentKey), ne(fragrances.id, saved.id)));
  return others.map((other) => revised(other, { house, name }, context));
}

/**
 * With `correctBalance`, a container that started full started with its new size. With
 * `renameOthers`, a new house or name is that of the whole scent. With `settle`, one that is
 * finished holds nothing.
 */
export function editFragrance(
  store: Store,
  id: string,
  details: FragranceDetails,
  correctBalance = false,
  renameOthers = false,
  settle = false,
): Promise<void> {
  return store.write(async (tx, context) => {
    const container = await getContainer(tx, id);
    const { fragrance: saved, head, statements } = container;
    const edited = revised(saved, checked(fragranceEdit, details), context);
    const resize = { from: saved.size, to: edited.size, correctBalance };
    const entries = sizeCorrection(head, statements, resize, context);
    const others = renameOthers ? await renamedAlong(tx, saved, edited, context) : [];
    const changes = { fragrances: [edited, ...others], entries };
    await commit(tx, { containers: [container], changes }, {}, context);
    if (settle && edited.status === 'finished') await settleToZero(tx, [id], context);
  });
}

/** For later wears only. */
export function changeSprayRate(store: Store, id: string, rate: SprayRate): Promise<void> {
  return update(store, [id], () => ({ sprayRate: checked(fields.sprayRate, rate) }));
}

/** Corrects the day on which a container was finished or left the shelf. Null if it isn't known. */
export function changeGoneDay(store: Store, id: string, day: Day | null): Promise<void> {
  return update(store, [id], ({ acquiredOn }) => {
    const goneOn = checked(fields.day.nullable(), day);
    if (goneOn && acquiredOn && goneOn < acquiredOn) {
      throw new RuleError('That day can’t be before the acquired date.');
    }
    return { goneOn };
  });
}

/** With `settle`, those that it finishes get a level of zero. An unknown amount stays unknown. */
export function changeStatus(
  store: Store,
  ids: string[],
  status: Status,
  settle = false,
): Promise<void> {
  return update(
    store,
    ids,
    () => ({ status }),
    settle && status === 'finished' ? tracked : undefined,
  );
}

/** `settle` also sets its balance to zero, as a level. */
export function markFinished(store: Store, id: string, settle: boolean): Promise<void> {
  return update(store, [id], () => ({ status: 'finished' }), settle ? sql`true` : undefined);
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
