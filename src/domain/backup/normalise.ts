import { each, type Work } from '@/lib/work';

import { reversalOf } from '../ledger/ledger';
import {
  CORRECTION_CAUSES,
  REVERSAL_CAUSES,
  type Dataset,
  type EntryCause,
  type EntryKind,
  type LedgerEntry,
  type WearLayer,
} from '../model';
import { byLayer } from '../wears/dose';
import { ownLayerId } from './version-1';

type Layers = ReadonlyMap<string | null, WearLayer>;

const CAUSES: Record<EntryKind, readonly EntryCause[]> = {
  initial: [],
  wear: ['respray'],
  correction: CORRECTION_CAUSES,
  reversal: REVERSAL_CAUSES,
};

function causeAmong<Cause extends EntryCause>(
  causes: readonly Cause[],
  { cause }: LedgerEntry,
): Cause | null {
  return causes.find((known) => known === cause) ?? null;
}

/** Clears the fields that don't belong to the entry's kind, and fills in those that follow. */
function normaliseRoot(entry: LedgerEntry, layers: Layers): void {
  const { kind, delta, level } = entry;
  if (kind === 'wear') {
    entry.sprays ??= layers.get(entry.wearLayerId)?.sprays ?? null;
    entry.wearLayerId ??= ownLayerId(entry);
    entry.level = null;
  } else {
    entry.wearLayerId = entry.sprays = entry.sprayRate = null;
  }
  if (kind === 'initial') entry.level = level !== null || delta > 0 ? delta : null;
  entry.cause = causeAmong(CAUSES[kind], entry);
  if (kind !== 'correction') entry.linkedEntryId = null;
  else if (level !== null) entry.measuredAt ??= entry.at;
}

/**
 * Makes the entries of a consistent file, in place, as the app would have written them. Any program
 * may write a file, and merge depends on derived reversal ids above all.
 */
export function* normaliseEntries({ entries, wears }: Dataset): Work {
  const layers: Layers = yield* byLayer(wears, (layer) => layer);
  /** By the id that their target has in the file. */
  const reversals = new Map<string, { entry: LedgerEntry; index: number }>();
  yield* each(entries, (entry, index) => {
    if (entry.reversesEntryId) reversals.set(entry.reversesEntryId, { entry, index });
  });

  yield* each(entries, (root) => {
    if (root.kind === 'reversal') return;
    const layerGone = root.kind === 'wear' && !layers.has(root.wearLayerId);
    normaliseRoot(root, layers);
    let target = root;
    for (let next = reversals.get(root.id); next; next = reversals.get(next.entry.id)) {
      const { entry, index } = next;
      const likely = layerGone && !reversals.has(entry.id) ? 'delete' : 'hand';
      target = reversalOf(target, causeAmong(REVERSAL_CAUSES, entry) ?? likely, entry.at);
      target.reason = entry.reason ?? target.reason;
      entries[index] = target;
    }
  });
}
