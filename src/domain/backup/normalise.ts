import { newEntry, reversalOf } from '../ledger';
import { CORRECTION_CAUSES, REVERSAL_CAUSES } from '../model';
import type { Dataset, EntryCause, LedgerEntry, WearLayer } from '../model';
import { counter, inBatches, type OnProgress } from '../progress';
import { ownLayerId } from './version-1';

type Layers = ReadonlyMap<string | null, WearLayer>;

function causeAmong<Cause extends EntryCause>(
  causes: readonly Cause[],
  { cause }: LedgerEntry,
): Cause | null {
  return causes.find((known) => known === cause) ?? null;
}

/** Keeps the fields that belong to the entry's kind, and fills in those that can be worked out. */
function normalRoot(entry: LedgerEntry, layers: Layers): LedgerEntry {
  const { id, fragranceId, kind, delta, at, reason, level } = entry;
  const root = newEntry({ id, fragranceId, kind, delta, at, reason });
  if (kind === 'wear') {
    root.wearLayerId = entry.wearLayerId ?? ownLayerId(entry);
    root.sprays = entry.sprays ?? layers.get(entry.wearLayerId)?.sprays ?? null;
    root.sprayRate = entry.sprayRate;
  } else if (kind === 'initial') {
    root.level = level !== null || delta > 0 ? delta : null;
  } else {
    root.cause = causeAmong(CORRECTION_CAUSES, entry);
    root.level = level;
    root.measuredAt = level === null ? null : (entry.measuredAt ?? at);
    root.linkedEntryId = entry.linkedEntryId;
  }
  return root;
}

/**
 * The entries of a consistent file as the app would have written them, in the file's order. Any
 * program may write a file, and merge depends on derived reversal ids above all.
 */
export async function normalEntries(
  { entries, wears }: Dataset,
  onProgress: OnProgress,
): Promise<LedgerEntry[]> {
  const layers: Layers = new Map(wears.flatMap((wear) => wear.layers).map((l) => [l.id, l]));
  const reversals = new Map<string, LedgerEntry>();
  for (const entry of entries)
    if (entry.reversesEntryId) reversals.set(entry.reversesEntryId, entry);
  const normal = new Map<LedgerEntry, LedgerEntry>();

  function addChain(root: LedgerEntry): void {
    if (root.kind === 'reversal') return;
    let target = normalRoot(root, layers);
    normal.set(root, target);
    const layerGone = root.kind === 'wear' && !layers.has(root.wearLayerId);
    for (let next = reversals.get(root.id); next; next = reversals.get(next.id)) {
      const likely = layerGone && !reversals.has(next.id) ? 'delete' : 'hand';
      target = reversalOf(target, causeAmong(REVERSAL_CAUSES, next) ?? likely, next.at);
      target.reason = next.reason ?? target.reason;
      normal.set(next, target);
    }
  }

  await inBatches(entries, (batch) => batch.forEach(addChain), counter(onProgress, entries.length));
  return entries.map((entry) => normal.get(entry)!);
}
