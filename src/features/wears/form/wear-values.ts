import type { Control } from 'react-hook-form';
import * as z from 'zod';

import { areSettled } from '@/components/date-question';
import { DEFAULT_SPRAYS } from '@/domain/amounts';
import { isDay, localTime } from '@/domain/time/days';
import { fields, numberFields, typedNumber } from '@/domain/fields';
import type { Day } from '@/domain/model';
import { wearDraft, type WearDraft } from '@/domain/wears/wears';
import type { FragranceSummary } from '@/store/ledger/summary';
import type { WearDetail } from '@/store/wears/queries';

/** A missed day starts at midday, which is the least wrong about a time that nobody noted. */
const MISSED_DAY_TIME = '12:00';

export const typedSprays = typedNumber(numberFields.sprays)
  .transform((sprays) => sprays ?? 0)
  .pipe(fields.sprays);

const slot = z
  .object({
    fragrance: z.custom<FragranceSummary | null>().refine(Boolean, 'Choose a fragrance.'),
    sprays: typedSprays,
    /** The dose is the person's own, so choosing a fragrance leaves it alone. */
    doseChosen: z.boolean(),
    /** Mark the fragrance as finished on saving. */
    finish: z.boolean(),
    /** And set its balance to zero. */
    settle: z.boolean(),
  })
  .transform(({ fragrance, sprays }) => ({ fragranceId: fragrance!.id, sprays }));

export const wearFormSchema = wearDraft
  .extend({ layers: z.array(slot).pipe(fields.layers), keptDays: z.array(z.string()) })
  .refine(({ when, keptDays }) => areSettled([when?.day ?? null], keptDays, 'past'), {
    path: ['keptDays'],
  })
  .transform(({ keptDays: _, ...draft }): WearDraft => draft);

export type Slot = z.input<typeof slot>;
export type WearValues = z.input<typeof wearFormSchema>;
export type WearControl = Control<WearValues, unknown, WearDraft>;

export const EMPTY_SLOT: Slot = {
  fragrance: null,
  sprays: String(DEFAULT_SPRAYS),
  doseChosen: false,
  finish: false,
  settle: false,
};

export function withFragrance(old: Slot, fragrance: FragranceSummary): Slot {
  const sprays = old.doseChosen ? old.sprays : String(fragrance.usualSprays);
  return { ...old, fragrance, sprays, finish: old.finish && old.fragrance?.id === fragrance.id };
}

export function finishingOf(slots: Slot[]): Pick<WearDraft, 'finished' | 'settled'> {
  const finished = slots.filter(({ finish }) => finish);
  const idsOf = (some: Slot[]): string[] => some.flatMap(({ fragrance }) => fragrance?.id ?? []);
  return { finished: idsOf(finished), settled: idsOf(finished.filter(({ settle }) => settle)) };
}

function slotsOf({ layers }: WearDetail): Slot[] {
  return layers.map(({ fragrance, sprays }) => ({
    fragrance,
    sprays: String(sprays),
    doseChosen: true,
    finish: false,
    settle: false,
  }));
}

export function savedWearValues(wear: WearDetail): WearValues {
  const { occasion, rating, longevityHours, notes } = wear;
  const keptDays = [localTime(wear.wornAt, wear.utcOffset).day];
  return { when: null, layers: slotsOf(wear), occasion, rating, longevityHours, notes, keptDays };
}

export interface Start {
  fragrance?: FragranceSummary;
  /** The wear to repeat. How it went that time is not carried over. */
  model?: WearDetail | null;
  /** From a link, so it may be anything. */
  day: string | undefined;
  today: Day;
}

export function newWearValues({ fragrance, model, day, today }: Start): WearValues {
  return {
    when: day && isDay(day) && day < today ? { day, time: MISSED_DAY_TIME } : null,
    layers: model
      ? slotsOf(model)
      : [fragrance ? withFragrance(EMPTY_SLOT, fragrance) : EMPTY_SLOT],
    occasion: model?.occasion ?? null,
    rating: null,
    longevityHours: null,
    notes: '',
    keptDays: [],
  };
}
