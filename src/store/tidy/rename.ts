import { sql } from 'drizzle-orm';

import { checked, fields } from '@/domain/fields';
import { revised } from '@/domain/fragrances';
import { idOf } from '@/domain/ids';
import type { Fragrance } from '@/domain/model';
import { orRefusal, RuleError } from '@/domain/rule-error';
import { scentKeys, shareTraits } from '@/domain/scents';
import { distinctLabels, matchKey } from '@/domain/text/text';
import { editsBetween } from '@/domain/tidy/edits';
import { readOffer } from '@/domain/wears/offers';

import { applyChanges } from '../db/apply-changes';
import { isAmong, jsonObject } from '../db/bulk';
import type { Db } from '../db/driver';
import { noteEffects } from '../db/effects';
import { readJson } from '../db/reading/read-json';
import { fragranceRecord } from '../db/reading/records';
import { fragrances } from '../db/schema';
import type { Store } from '../db/store';
import { hasTags } from '../fragrances/collection';
import { readFragrances } from '../fragrances/commands';
import { getDeviceState, putDeviceState } from '../settings/device-state';
import { OFFER_KEY } from '../today/today';
import { keepStep } from './last-step';

export type LabelKind = 'house' | 'tag';

export interface Rename {
  kind: LabelKind;
  from: string;
  to: string;
}

interface RenamePlan {
  /** The typed name, or the spelling of the house or tag that it joins. */
  to: string;
  /** How many containers have that one already. */
  residents: number;
  /** The containers that have either name. */
  before: Fragrance[];
  after: Fragrance[];
}

function typedLabel({ kind, to }: Rename): string {
  if (kind === 'house') return checked(fields.house, to);
  const [tag, ...more] = checked(fields.tags, [to]);
  if (!tag) throw new RuleError('Enter the tag.');
  if (more.length > 0) throw new RuleError('A tag can’t hold a semicolon.');
  return tag;
}

async function planRename(db: Db, rename: Rename): Promise<RenamePlan> {
  const { kind, from } = rename;
  const typed = typedLabel(rename);
  const [fromKey, toKey] = [matchKey(from), matchKey(typed)];
  const having =
    kind === 'house' ? isAmong(fragrances.houseKey, [fromKey, toKey]) : hasTags([from, typed]);
  const before = await readJson<Fragrance[]>(
    db,
    sql`select json_group_array(${jsonObject(fragranceRecord)}) from fragrances where ${having}`,
  );
  const labels = before.flatMap(({ house, tags }) => (kind === 'house' ? house : tags));
  if (!labels.some((label) => matchKey(label) === fromKey)) {
    throw new RuleError(`No fragrance has this ${kind} any more.`);
  }
  const joined = fromKey === toKey ? [] : labels.filter((label) => matchKey(label) === toKey);
  const to = joined[0] ?? typed;
  const renamed = (label: string): string => (matchKey(label) === fromKey ? to : label);
  const after = before.map((old) => {
    if (kind === 'house') return renamed(old.house) === old.house ? old : { ...old, house: to };
    const changes = old.tags.some((tag) => renamed(tag) !== tag);
    return changes ? { ...old, tags: distinctLabels(old.tags.map(renamed)) } : old;
  });
  return { to, residents: joined.length, before, after };
}

export interface RenamePreview extends Pick<RenamePlan, 'to' | 'residents'> {
  /** How many containers change. */
  count: number;
  /** The scents that both houses have, with the rating and color that each will have. */
  joining: (Pick<Fragrance, 'id' | 'name' | 'rating' | 'color'> & { lostRating: number | null })[];
}

function joiningScents({ before, after }: RenamePlan): RenamePreview['joining'] {
  const moving = new Set(after.filter((next, index) => next !== before[index]));
  const shared = shareTraits(after, (container) => moving.has(container));
  const keys = scentKeys(after);
  const waiting = new Set(keys.filter((_, index) => !moving.has(after[index]!)));
  return after.flatMap((old, index) => {
    if (!moving.has(old) || !waiting.delete(keys[index]!)) return [];
    const { id, name, rating, color } = shared[index]!;
    return { id, name, rating, color, lostRating: old.rating === rating ? null : old.rating };
  });
}

/** A refusal's words where the name can't be used. */
export async function previewRename(db: Db, rename: Rename): Promise<RenamePreview | string> {
  const plan = await orRefusal(planRename(db, rename));
  if (typeof plan === 'string') return plan;
  const { to, residents, before, after } = plan;
  const count = after.filter((next, index) => next !== before[index]).length;
  const joining = rename.kind === 'house' && residents > 0 ? joiningScents(plan) : [];
  return { to, residents, count, joining };
}

/** Whether Today had `from` pinned. */
export async function repin(tx: Db, from: string, to: string): Promise<boolean> {
  const offer = readOffer(await getDeviceState(tx, OFFER_KEY));
  if (offer.tag === null || matchKey(offer.tag) !== matchKey(from)) return false;
  await putDeviceState(tx, OFFER_KEY, { ...offer, tag: to });
  return true;
}

/** Renames a house or a tag on every container. To the name of another, that merges the two. */
export function renameLabel(store: Store, rename: Rename): Promise<void> {
  return store.write(async (tx, context) => {
    const { kind, from } = rename;
    const { to, residents, before, after } = await planRename(tx, rename);
    const changed = after.filter((next, index) => next !== before[index]);
    if (changed.length === 0) return;
    await applyChanges(tx, { fragrances: changed.map((next) => revised(next, {}, context)) });

    const merged = residents > 0;
    const summary = merged ? `Merged “${from}” into “${to}”.` : `Renamed “${from}” to “${to}”.`;
    if (kind === 'house') {
      // Read again, since scents that joined now share a rating and a color.
      const edits = editsBetween(before, await readFragrances(tx, before.map(idOf)));
      return keepStep(tx, { summary, edits });
    }
    noteEffects(tx, { retagged: { from, to } });
    const tag = { from, to, merged, pinned: await repin(tx, from, to) };
    await keepStep(tx, { summary, edits: editsBetween(before, after), tag });
  });
}
