import { each, filtered, flatMapped, keyedBy, type Work } from '@/lib/work';

import { MAX_LAYERS } from '../fields';
import { idOf } from '../ids';
import { fullName } from '../labels';
import type { Dataset, Fragrance, LedgerEntry, Wear, WearLayer } from '../model';
import { localTime } from '../time/days';
import { InconsistentData } from './format';

function fragranceFault(fragrance: Fragrance, fault: string): InconsistentData {
  return new InconsistentData(`Fragrance ${fullName(fragrance)} (${fragrance.id})`, fault);
}

function wearFault({ id, wornAt, utcOffset }: Wear, fault: string): InconsistentData {
  return new InconsistentData(`Wear of ${localTime(wornAt, utcOffset).day} (${id})`, fault);
}

function entryFault({ id }: LedgerEntry, fault: string): InconsistentData {
  return new InconsistentData(`Ledger entry ${id}`, fault);
}

function* byId<Item extends { id: string }>(
  kind: string,
  records: Item[],
): Work<Map<string, Item>> {
  const found = new Map<string, Item>();
  yield* each(records, (record, index) => {
    if (found.set(record.id, record).size === index) {
      throw new InconsistentData(`${kind} ${record.id}`, 'It occurs twice.');
    }
  });
  return found;
}

function* checkReversals(entries: LedgerEntry[]): Work {
  const entriesById = yield* byId('Ledger entry', entries);
  const reversed = new Set<LedgerEntry>();
  const reversals = yield* filtered(entries, ({ kind }) => kind === 'reversal');
  yield* each(reversals, (reversal) => {
    const target = entriesById.get(reversal.reversesEntryId ?? '');
    if (!target) throw entryFault(reversal, 'The entry that it reverses is missing.');
    if (target.kind === 'initial') throw entryFault(reversal, 'It reverses an initial amount.');
    if (reversal.delta + target.delta !== 0 || reversal.fragranceId !== target.fragranceId) {
      throw entryFault(reversal, 'It is not the opposite of the entry that it reverses.');
    }
    if (reversed.has(target)) throw entryFault(target, 'It is reversed twice.');
    reversed.add(target);
  });

  // Whatever no walk back from a tip reaches is part of a ring.
  const unreached = new Set(reversals);
  yield* each(reversals, (reversal) => {
    let entry = reversed.has(reversal) ? undefined : reversal;
    while (entry && unreached.delete(entry)) entry = entriesById.get(entry.reversesEntryId!);
  });
  for (const entry of unreached) throw entryFault(entry, 'Its reversals form a ring.');
}

/** Every entry has its fragrance, every fragrance one initial amount, every reversal its target. */
export function* checkLedger({ fragrances, entries }: Dataset): Work {
  const fragrancesById = yield* byId('Fragrance', fragrances);
  const started = new Set<Fragrance>();
  yield* each(entries, (entry) => {
    const fragrance = fragrancesById.get(entry.fragranceId);
    if (!fragrance) throw entryFault(entry, 'Its fragrance is missing.');
    if (entry.kind === 'wear' && entry.delta > 0)
      throw entryFault(entry, 'A wear can’t add liquid.');
    if (entry.kind !== 'initial') return;
    if (entry.delta < 0) throw fragranceFault(fragrance, 'Its initial amount is below zero.');
    if (started.has(fragrance)) throw fragranceFault(fragrance, 'It has two initial amounts.');
    started.add(fragrance);
  });
  const unstarted = fragrances.find((fragrance) => !started.has(fragrance));
  if (unstarted) throw fragranceFault(unstarted, 'It has no initial amount.');
  yield* checkReversals(entries);
}

/** Every wear has one to three distinct fragrances, and every layer one deduction, re-sprays aside. */
function* checkWears({ fragrances, entries, wears }: Dataset): Work {
  const fragranceIds = yield* keyedBy(fragrances, idOf);
  yield* byId('Wear', wears);
  const layersById = yield* byId('Wear layer', yield* flatMapped(wears, ({ layers }) => layers));
  const deducted = new Set<WearLayer>();
  yield* each(entries, (entry) => {
    const layer = entry.kind === 'wear' && layersById.get(entry.wearLayerId ?? '');
    if (!layer) return;
    if (layer.fragranceId !== entry.fragranceId) {
      if (!fragranceIds.has(layer.fragranceId)) return;
      throw entryFault(entry, 'Its layer is of another fragrance.');
    }
    if (entry.cause === 'respray') return;
    if (deducted.has(layer)) throw entryFault(entry, 'Its layer already has a deduction.');
    deducted.add(layer);
  });

  yield* each(wears, (wear) => {
    const { layers } = wear;
    if (layers.length === 0) throw wearFault(wear, 'It has no layers.');
    if (layers.length > MAX_LAYERS) throw wearFault(wear, 'It has more than three layers.');
    for (const layer of layers) {
      const { fragranceId } = layer;
      if (!fragranceIds.has(fragranceId)) throw wearFault(wear, 'A layer’s fragrance is missing.');
      if (layers.some((other) => other !== layer && other.fragranceId === fragranceId)) {
        throw wearFault(wear, 'It has the same fragrance twice.');
      }
      if (!deducted.has(layer)) throw wearFault(wear, 'A layer has no deduction in the ledger.');
    }
  });
}

function* checkTombstones({ fragrances, wears, occasions, tombstones }: Dataset): Work {
  const deleted = yield* byId('Deletion', tombstones);
  const recordsByKind = { fragrance: fragrances, wear: wears, occasion: occasions };
  for (const [kind, records] of Object.entries(recordsByKind)) {
    yield* each<{ id: string }>(records, ({ id }) => {
      if (deleted.get(id)?.kind !== kind) return;
      throw new InconsistentData(`Deletion ${id}`, `That ${kind} still exists.`);
    });
  }
}

/** Throws `InconsistentData`. A deduction without a layer passes, since reading cancels it. */
export function* checkIntegrity(dataset: Dataset): Work {
  yield* checkLedger(dataset);
  yield* checkWears(dataset);
  yield* checkTombstones(dataset);
}
