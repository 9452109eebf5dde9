import { revised } from '../fragrances';
import type { Fragrance } from '../model';
import { withTrait } from '../scents';
import { distinctLabels, matchKey } from '../text/text';
import type { CommandContext } from '../time/command-context';

const DETAILS = [
  'house',
  'concentration',
  'size',
  'status',
  'goneOn',
  'acquiredOn',
  'openedOn',
  'tags',
  'notes',
] as const;
const TRAITS = ['rating', 'color'] as const;

type Values = Partial<Pick<Fragrance, (typeof DETAILS)[number] | (typeof TRAITS)[number]>>;

/** The fields of one container that tidying changed. */
export interface Edit {
  id: string;
  before: Values;
  after: Values;
}

const same = (a: unknown, b: unknown): boolean => JSON.stringify(a) === JSON.stringify(b);

export function editsBetween(before: Fragrance[], after: Fragrance[]): Edit[] {
  const olds = new Map(before.map((old) => [old.id, old]));
  return after.flatMap((next) => {
    const old = olds.get(next.id) ?? next;
    const keys = [...DETAILS, ...TRAITS].filter((key) => !same(old[key], next[key]));
    const pick = (from: Fragrance): Values => Object.fromEntries(keys.map((k) => [k, from[k]]));
    return keys.length > 0 ? { id: next.id, before: pick(old), after: pick(next) } : [];
  });
}

function tagsReverted(tags: string[], before: string[], after: string[]): string[] {
  const added = after.filter((tag) => !before.includes(tag));
  const removed = before.filter((tag) => !after.includes(tag));
  // A renamed tag that has been taken off since stays off, under either name.
  const heirs = added.length > 0 ? added : after;
  const held = new Set(tags.map(matchKey));
  const back = heirs.some((tag) => held.has(matchKey(tag))) ? removed : [];
  return distinctLabels([...tags.filter((tag) => !added.includes(tag)), ...back]);
}

/** Takes an edit back by a new one. What was changed since stays, and an untouched record is itself. */
export function reverted(
  saved: Fragrance,
  { before, after }: Edit,
  context: CommandContext,
): Fragrance {
  const untouched = (key: keyof Values): boolean => key in after && same(saved[key], after[key]);
  const change: Values = Object.fromEntries(DETAILS.filter(untouched).map((k) => [k, before[k]]));
  if (after.tags && !change.tags) change.tags = tagsReverted(saved.tags, before.tags!, after.tags);
  if (after.notes && saved.notes.includes(after.notes)) {
    change.notes = saved.notes.replace(after.notes, () => before.notes!).trim();
  }
  if (change.status) change.goneOn = before.goneOn ?? null;
  else delete change.goneOn;
  const record = Object.keys(change).length > 0 ? revised(saved, change, context) : saved;
  return TRAITS.filter(untouched).reduce(
    (next, trait) => withTrait(next, trait, before[trait] ?? null, context.now),
    record,
  );
}
