import { z } from 'zod';

import { fields } from './fields';
import { newEntry } from './ledger/ledger';
import type { Amount, Day, Fragrance, LedgerEntry } from './model';
import { withInherited } from './scents';
import { nextStamp, type CommandContext } from './time/command-context';
import { localTimeIn } from './time/days';

/** What the edit form can change. */
export const fragranceDetails = z.object({
  house: fields.house,
  name: fields.name,
  concentration: fields.concentration,
  format: fields.format,
  size: fields.size,
  status: fields.status,
  acquiredOn: fields.day.nullable(),
  openedOn: fields.day.nullable(),
  tags: fields.tags,
  notes: fields.notes,
});

interface RelatedFields {
  size: Amount | null;
  initialAmount?: Amount | null;
  acquiredOn: Day | null;
  openedOn: Day | null;
}

/** The rules that span two fields, for `superRefine`. */
export function checkRelatedFields(values: RelatedFields, context: z.RefinementCtx): void {
  const { size, initialAmount, acquiredOn, openedOn } = values;
  if (acquiredOn && openedOn && openedOn < acquiredOn) {
    const message = 'The opened date can’t be before the acquired date.';
    context.addIssue({ code: 'custom', path: ['openedOn'], message });
  }
  if (overfillMessage(initialAmount ?? 0, size)) {
    const message = 'The initial amount can be three times the size at most.';
    context.addIssue({ code: 'custom', path: ['initialAmount'], message });
  }
}

/** Why a container can't hold this much, or null. The limit is that of the initial amount. */
export function overfillMessage(level: Amount, size: Amount | null): string | null {
  if (size === null || level <= 3 * size) return null;
  return 'A container can hold three times its size at most. If it is bigger, edit its size first.';
}

export const fragranceEdit = fragranceDetails.superRefine(checkRelatedFields);

/** A null initial amount means a full container. */
export const fragranceDraft = fragranceDetails
  .extend({
    initialAmount: fields.amount.nullable(),
    sprayRate: fields.sprayRate,
    rating: fields.ownRating.optional(),
    color: fields.color.optional(),
    goneOn: fields.day.nullish(),
  })
  .superRefine(checkRelatedFields);

export type FragranceDetails = z.output<typeof fragranceDetails>;
export type FragranceDraft = z.output<typeof fragranceDraft>;

export function newFragrance(
  { initialAmount, rating, color, goneOn = null, ...details }: FragranceDraft,
  id: string,
  { now, newId }: CommandContext,
): { fragrance: Fragrance; initial: LedgerEntry } {
  const level = initialAmount ?? details.size;
  // One that came part-used was seen to hold that much, which makes the amount a level.
  const measuredAt = level !== null && level < (details.size ?? Infinity) ? now : null;
  const amount = { delta: level ?? 0, level, measuredAt };
  return {
    fragrance: {
      ...details,
      id,
      ...withInherited({ rating, color }),
      goneOn: details.status === 'owned' ? null : goneOn,
      createdAt: now,
      updatedAt: now,
    },
    initial: newEntry({ id: newId(), fragranceId: id, kind: 'initial', at: now, ...amount }),
  };
}

/**
 * Every edit of a container goes through here. One that stops being owned is gone as of today,
 * unless `change` names the day, and one that is owned again has no such day.
 */
export function revised(
  saved: Fragrance,
  change: Partial<Fragrance>,
  { now, zone }: Pick<CommandContext, 'now' | 'zone'>,
): Fragrance {
  const next = { ...saved, ...change, updatedAt: nextStamp(now, saved.updatedAt) };
  if (next.status === 'owned') return { ...next, goneOn: null };
  if (saved.status !== 'owned' || change.goneOn !== undefined) return next;
  return { ...next, goneOn: localTimeIn(zone, now).day };
}
