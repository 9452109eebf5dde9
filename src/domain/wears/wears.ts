import { z } from 'zod';

import { deduction } from '../amounts';
import { fields } from '../fields';
import { chainsOf, newEntry, reversalOf, type Chain } from '../ledger/ledger';
import type { Instant, LedgerEntry, SprayRate, Wear, WearLayer } from '../model';
import { RuleError } from '../rule-error';
import { nextStamp, type CommandContext } from '../time/command-context';
import { resolveWornAt, type LocalTime, type ZonedInstant } from '../time/days';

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

function layerChains({ wear, entries }: SavedWear): Chain[] {
  const layerIds = new Set<string | null>(wear.layers.map((layer) => layer.id));
  return chainsOf(entries.filter((entry) => layerIds.has(entry.wearLayerId)));
}

function deductionsFor(
  layer: WearLayer,
  at: Instant,
  old: { chain: Chain; sprays: number } | undefined,
  currentRate: SprayRate,
  context: CommandContext,
): LedgerEntry[] {
  const unchanged = old?.sprays === layer.sprays ? old.chain : undefined;
  // A change of rate is for later wears, so an edited dose stays at the rate it was sprayed at.
  const knownRate = old?.chain.root.sprayRate ?? null;
  const sprayRate = knownRate ?? currentRate;
  const entry = newEntry({
    id: context.newId(),
    fragranceId: layer.fragranceId,
    kind: 'wear',
    delta: unchanged?.root.delta ?? deduction(layer.sprays, sprayRate),
    at,
    wearLayerId: layer.id,
    sprays: layer.sprays,
    sprayRate: unchanged ? knownRate : sprayRate,
  });
  if (!unchanged || unchanged.counts) return [entry];
  return [entry, reversalOf(entry, 'hand', nextStamp(unchanged.tip.at, at))];
}

/**
 * Every save makes new layers and deductions and cancels the old ones. Merge relies on that: a
 * deduction counts only while its own layer is in the winning version of the wear.
 */
export function writeWear(
  values: WearContent & ZonedInstant & { id: string },
  saved: SavedWear | null,
  rateOf: (fragranceId: string) => SprayRate,
  context: CommandContext,
): { wear: Wear; entries: LedgerEntry[] } {
  const oldChains = saved ? layerChains(saved) : [];
  const layers = values.layers.map(({ fragranceId, sprays }) => ({
    id: context.newId(),
    fragranceId,
    sprays,
  }));
  // Dated with what they cancel, so that the pair folds into one line of the ledger.
  const cancelled = oldChains
    .filter((chain) => chain.counts)
    .map(({ tip }) => reversalOf(tip, 'edit', tip.at));
  const written = layers.flatMap((layer) => {
    const oldLayer = saved?.wear.layers.find((old) => old.fragranceId === layer.fragranceId);
    const chain = oldChains.find(({ root }) => root.wearLayerId === oldLayer?.id);
    const old = oldLayer && chain && { chain, sprays: oldLayer.sprays };
    return deductionsFor(layer, values.wornAt, old, rateOf(layer.fragranceId), context);
  });
  const { id, wornAt, utcOffset, occasion, rating, longevityHours, notes } = values;
  const createdAt = saved?.wear.createdAt ?? context.now;
  const updatedAt = nextStamp(context.now, saved?.wear.updatedAt);
  return {
    wear: {
      id,
      wornAt,
      utcOffset,
      layers,
      occasion,
      rating,
      longevityHours,
      notes,
      createdAt,
      updatedAt,
    },
    entries: [...cancelled, ...written],
  };
}

/** The reversals that give a deleted wear's liquid back. */
export function cancelWear(saved: SavedWear, now: Instant): LedgerEntry[] {
  return layerChains(saved)
    .filter((chain) => chain.counts)
    .map(({ tip }) => reversalOf(tip, 'delete', nextStamp(now, tip.at)));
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

export function layerTimesOf(wears: readonly Wear[]): Map<string, Instant> {
  const times = new Map<string, Instant>();
  for (const { layers, wornAt } of wears) {
    for (const layer of layers) times.set(layer.id, wornAt);
  }
  return times;
}
