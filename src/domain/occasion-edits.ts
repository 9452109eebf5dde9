import { checked, fields } from './fields';
import { occasionId } from './ids';
import type { Changes, Instant, Occasion, Tombstone } from './model';
import { RuleError } from './rule-error';
import { nextStamp } from './time/command-context';

export interface OccasionList {
  /** In their order. */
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

function labelled(list: OccasionList, typed: string, sort: number, renamedId?: string): Occasion {
  const label = checked(fields.occasion, typed);
  const id = occasionId(label);
  const existing = list.occasions.find((occasion) => occasion.id === id);
  if (existing && id !== renamedId) {
    throw new RuleError(`“${existing.label}” is already in the list.`);
  }
  const buried = list.tombstones.find((tombstone) => tombstone.id === id);
  return {
    id,
    label,
    sort,
    updatedAt: nextStamp(list.now, existing?.updatedAt ?? buried?.deletedAt),
  };
}

export function planAdding(list: OccasionList, label: string): Changes {
  return { occasions: [labelled(list, label, (list.occasions.at(-1)?.sort ?? -1) + 1)] };
}

export function planRemoving(list: OccasionList, id: string): Changes {
  const deletedAt = nextStamp(list.now, find(list, id).updatedAt);
  return { tombstones: [{ id, kind: 'occasion', deletedAt }] };
}

/** The id follows from the label, so anything but a change of case is a removal and an addition. */
export function planRenaming(list: OccasionList, id: string, label: string): Changes {
  const renamed = labelled(list, label, find(list, id).sort, id);
  return { occasions: [renamed], ...(renamed.id !== id && planRemoving(list, id)) };
}

/** Numbers the whole list again, since a merge can leave two occasions with one number. */
export function planMoving(list: OccasionList, id: string, by: 1 | -1): Changes {
  const moved = find(list, id);
  const order = list.occasions.filter((occasion) => occasion !== moved);
  order.splice(Math.max(0, list.occasions.indexOf(moved) + by), 0, moved);
  return {
    occasions: order.flatMap((occasion, sort) =>
      occasion.sort === sort
        ? []
        : { ...occasion, sort, updatedAt: nextStamp(list.now, occasion.updatedAt) },
    ),
  };
}
