import { checked, fields } from './fields';
import { occasionId } from './ids';
import type { Changes, Instant, Occasion, Tombstone } from './model';
import { RuleError } from './rule-error';
import { compareText, matchKey } from './text/text';
import { nextStamp, tombstoneOf } from './time/command-context';

/** Stamp 0 lets any edit or deletion on any device win a merge against them. */
export function defaultOccasions(): Occasion[] {
  return ['Work', 'Casual', 'Evening', 'Date', 'Testing'].map((label, sort) => ({
    id: occasionId(label),
    label,
    sort,
    sortedAt: null,
    updatedAt: 0,
  }));
}

export function sortStamp({ sortedAt, updatedAt }: Occasion): Instant {
  return sortedAt ?? updatedAt;
}

/** In their order. Two devices can each add a spelling of one label, and only one is listed. */
export function listed(occasions: readonly Occasion[]): Occasion[] {
  const byId = [...occasions].sort((a, b) => compareText(a.id, b.id));
  return [...new Map(byId.map((occasion) => [matchKey(occasion.label), occasion])).values()].sort(
    (a, b) => a.sort - b.sort || compareText(a.label, b.label),
  );
}

/** The labels to choose from. A wear's own stays among them, in its own spelling, listed or not. */
export function offeredWith(occasions: readonly Occasion[], own: string | null): string[] {
  const labels = occasions.map(({ label }) => label);
  if (!own) return labels;
  const respelled = labels.map((label) => (matchKey(label) === matchKey(own) ? own : label));
  return [...new Set([...respelled, own])];
}

export interface OccasionList {
  /** In every spelling that is stored. */
  occasions: Occasion[];
  /** Of the occasions that were removed. */
  tombstones: Tombstone[];
  now: Instant;
}

function find({ occasions }: OccasionList, id: string): Occasion {
  const occasion = occasions.find((candidate) => candidate.id === id);
  if (!occasion) throw new RuleError('This occasion has been removed.');
  return occasion;
}

function spellingsOf({ occasions }: OccasionList, label: string): Occasion[] {
  return occasions.filter((occasion) => matchKey(occasion.label) === matchKey(label));
}

function labelled(list: OccasionList, typed: string, sort: number, renamed?: Occasion): Occasion {
  const label = checked(fields.occasion, typed);
  const id = occasionId(label);
  const spellings = spellingsOf(list, label);
  const [taken] = listed(spellings);
  if (taken && !(renamed && spellings.includes(renamed))) {
    throw new RuleError(`“${taken.label}” is already in the list.`);
  }
  const existing = spellings.find((occasion) => occasion.id === id);
  const buried = list.tombstones.find((tombstone) => tombstone.id === id);
  return {
    id,
    label,
    sort,
    sortedAt: existing?.sort === sort ? sortStamp(existing) : null,
    updatedAt: nextStamp(list.now, existing?.updatedAt ?? buried?.deletedAt),
  };
}

export function planAdding(list: OccasionList, label: string): Changes {
  return { occasions: [labelled(list, label, (listed(list.occasions).at(-1)?.sort ?? -1) + 1)] };
}

export function planRemoving(list: OccasionList, id: string): { tombstones: Tombstone[] } {
  const spellings = spellingsOf(list, find(list, id).label);
  return { tombstones: spellings.map((occasion) => tombstoneOf('occasion', occasion, list.now)) };
}

/** The id follows from the label, so anything but a change of case is a removal and an addition. */
export function planRenaming(list: OccasionList, id: string, label: string): Changes {
  const old = find(list, id);
  const renamed = labelled(list, label, old.sort, old);
  const { tombstones } = planRemoving(list, id);
  return { occasions: [renamed], tombstones: tombstones.filter(({ id }) => id !== renamed.id) };
}

/** Numbers the whole list again, since a merge can leave two occasions with one number. */
export function planMoving(list: OccasionList, id: string, by: 1 | -1): Changes {
  const moved = find(list, id);
  const shown = listed(list.occasions);
  const order = shown.filter((occasion) => occasion !== moved);
  order.splice(Math.max(0, shown.indexOf(moved) + by), 0, moved);
  return {
    occasions: order.flatMap((occasion, sort) =>
      occasion.sort === sort
        ? []
        : { ...occasion, sort, sortedAt: nextStamp(list.now, sortStamp(occasion)) },
    ),
  };
}
