import { z } from 'zod';

import { fields } from '../fields';
import { chainsOf, newEntry, reversalOf } from '../ledger/ledger';
import { placeOfNow, placeOfUse } from '../ledger/levels';
import type { Instant, LedgerEntry, SprayRate, Wear, WearLayer } from '../model';
import { RuleError } from '../rule-error';
import { nextStamp, type CommandContext } from '../time/command-context';
import { resolveWornAt, type LocalTime, type ZonedInstant } from '../time/days';
import { chainsOfLayer, partsOfDose, type DosePart } from './dose';

export const wearContent = z.object({
  layers: fields.layers,
  occasion: fields.occasion.nullable(),
  rating: fields.rating,
  longevityHours: fields.longevityHours,
  notes: fields.notes,
});

/** A null `when` is the moment of saving for a new wear, and no change for an edit. */
export const wearDraft = wearContent.extend({
  when: z.object({ day: fields.day, time: fields.time }).nullable(),
  /** The ids of worn fragrances to mark as finished with this save. */
  finished: z.array(z.string()).optional(),
  /** Those among them whose balance is then set to zero. */
  settled: z.array(z.string()).optional(),
});

export type WearContent = z.output<typeof wearContent>;
export type WearDraft = z.output<typeof wearDraft>;

export function timeOfWear(
  when: LocalTime | null,
  context: CommandContext,
  saved?: Wear,
): ZonedInstant {
  const { now, zone } = context;
  if (!when) {
    return { wornAt: saved?.wornAt ?? now, utcOffset: saved?.utcOffset ?? zone.offsetAt(now) };
  }
  const time = resolveWornAt(when, zone, saved);
  if (time.wornAt > now && time.wornAt !== saved?.wornAt) {
    throw new RuleError('A wear can’t be in the future.', 'when');
  }
  return time;
}

/** A stored wear, with at least the entries of its layers. */
export interface SavedWear {
  wear: Wear;
  entries: readonly LedgerEntry[];
}

/** The last entry of each of the wear's deductions that counts. */
function countingTips({ wear, entries }: SavedWear): LedgerEntry[] {
  const layerIds = new Set<string | null>(wear.layers.map((layer) => layer.id));
  return chainsOf(entries.filter((entry) => layerIds.has(entry.wearLayerId)))
    .filter((chain) => chain.counts)
    .map(({ tip }) => tip);
}

/** Dated with what they cancel, so that each pair folds into one line of the ledger. */
export function cancelledByEdit(saved: SavedWear): LedgerEntry[] {
  return countingTips(saved).map((tip) => reversalOf(tip, 'edit', tip.at));
}

export type PlacedPart = Omit<DosePart, 'old'> & Pick<LedgerEntry, 'at' | 'measuredAt'>;

export type WearValues = WearContent & ZonedInstant & { id: string };

interface WearOptions {
  /** A container's entries that have a level. */
  levelsOf?: (fragranceId: string) => readonly LedgerEntry[];
  /** The wear is logged for the present moment, or the sprays added to it are re-sprays. */
  usedNow?: boolean;
}

export function deductionsFor(
  { id: wearLayerId, fragranceId }: WearLayer,
  parts: PlacedPart[],
  { newId }: CommandContext,
): LedgerEntry[] {
  return parts.flatMap(({ sprays, delta, sprayRate, at, measuredAt, reversal }, nth) => {
    const cause = nth > 0 ? ('respray' as const) : null;
    const fields = { fragranceId, wearLayerId, delta, sprays, sprayRate, cause };
    const entry = newEntry({ id: newId(), kind: 'wear', ...fields, at, measuredAt });
    return reversal ? [entry, reversalOf(entry, 'hand', nextStamp(reversal.at, entry.at))] : entry;
  });
}

function wearOf(
  values: WearValues,
  layers: WearLayer[],
  saved: Wear | undefined,
  now: Instant,
): Wear {
  const { id, wornAt, utcOffset, occasion, rating, longevityHours, notes } = values;
  const stamps = {
    createdAt: saved?.createdAt ?? now,
    updatedAt: nextStamp(now, saved?.updatedAt),
  };
  return { id, wornAt, utcOffset, layers, occasion, rating, longevityHours, notes, ...stamps };
}

/** The wear with new details, or null if the edit changes what was used, or when. */
export function withDetails(values: WearValues, saved: Wear, now: Instant): Wear | null {
  const sprayed = ({ wornAt, layers }: Pick<WearValues, 'wornAt' | 'layers'>): string =>
    [wornAt, ...layers.flatMap(({ fragranceId, sprays }) => [fragranceId, sprays])].join();
  return sprayed(values) === sprayed(saved) ? wearOf(values, saved.layers, saved, now) : null;
}

/**
 * Makes new layers and deductions and cancels the old ones. Merge relies on that: a deduction
 * counts only while its own layer is in the winning version of the wear.
 */
export function writeWear(
  values: WearValues,
  saved: SavedWear | null,
  rateOf: (fragranceId: string) => SprayRate,
  context: CommandContext,
  { levelsOf = () => [], usedNow = false }: WearOptions = {},
): { wear: Wear; entries: LedgerEntry[] } {
  const { now } = context;
  const layers = values.layers.map(({ fragranceId, sprays }) => ({
    id: context.newId(),
    fragranceId,
    sprays,
  }));
  const cancelled = saved ? cancelledByEdit(saved) : [];
  const moved = values.wornAt !== saved?.wear.wornAt;

  const written = layers.flatMap((layer) => {
    const { fragranceId, sprays } = layer;
    const old = saved?.wear.layers.find((other) => other.fragranceId === fragranceId);
    const dose = old && { sprays: old.sprays, chains: chainsOfLayer(old.id, saved!.entries) };
    const parts = partsOfDose(sprays, rateOf(fragranceId), dose, usedNow);
    const placeOf = ({ old }: DosePart, nth: number): Pick<LedgerEntry, 'at' | 'measuredAt'> => {
      if (old && (nth > 0 || !moved)) return { at: old.at, measuredAt: old.measuredAt };
      const time = nth > 0 ? now : values.wornAt;
      const at = usedNow
        ? placeOfNow(levelsOf(fragranceId), nextStamp(time, parts[nth - 1]?.old?.at))
        : placeOfUse(levelsOf(fragranceId), time);
      return { at, measuredAt: at === time ? null : time };
    };
    const placed = parts.map((part, nth) => ({ ...part, ...placeOf(part, nth) }));
    return deductionsFor(layer, placed, context);
  });
  return { wear: wearOf(values, layers, saved?.wear, now), entries: [...cancelled, ...written] };
}

/** The reversals that give a deleted wear's liquid back. */
export function cancelWear(saved: SavedWear, now: Instant): LedgerEntry[] {
  return countingTips(saved).map((tip) => reversalOf(tip, 'delete', nextStamp(now, tip.at)));
}

/** A deleted wear as it was, amounts and hand reversals included, stamped above its tombstone. */
export function restoreWear(
  saved: SavedWear,
  deletedAt: Instant,
  rateOf: (fragranceId: string) => SprayRate,
  context: CommandContext,
): { wear: Wear; entries: LedgerEntry[] } {
  const buried = { ...saved, wear: { ...saved.wear, updatedAt: deletedAt } };
  const { wear, entries } = writeWear(saved.wear, buried, rateOf, context);
  // Deleting has cancelled the old deductions already.
  return { wear, entries: entries.filter((entry) => entry.cause !== 'edit') };
}
