import { negate } from '../amounts';
import { reversalId } from '../ids';
import type { Amount, EntryCause, Instant, LedgerEntry, ReversalCause } from '../model';

type EntryCore = Pick<LedgerEntry, 'id' | 'fragranceId' | 'kind' | 'delta' | 'at'>;

export function newEntry(entry: EntryCore & Partial<LedgerEntry>): LedgerEntry {
  return {
    reason: null,
    cause: null,
    wearLayerId: null,
    reversesEntryId: null,
    sprays: null,
    sprayRate: null,
    level: null,
    measuredAt: null,
    linkedEntryId: null,
    ...entry,
  };
}

export function balanceOf(entries: readonly LedgerEntry[]): Amount {
  return entries.reduce((sum, entry) => sum + entry.delta, 0);
}

/** An entry, its reversal, the reversal of that, and so on. */
export interface Chain {
  root: LedgerEntry;
  tip: LedgerEntry;
  /** True while the chain holds an even number of reversals. */
  counts: boolean;
}

export function chainsOf(entries: readonly LedgerEntry[]): Chain[] {
  const reversalOf = new Map<string, LedgerEntry>();
  for (const entry of entries) {
    if (entry.reversesEntryId) reversalOf.set(entry.reversesEntryId, entry);
  }
  return entries
    .filter((entry) => entry.kind !== 'reversal')
    .map((root) => {
      const chain = { root, tip: root, counts: true };
      for (let next = reversalOf.get(root.id); next; next = reversalOf.get(next.id)) {
        chain.tip = next;
        chain.counts = !chain.counts;
      }
      return chain;
    });
}

/** The entries that count, reversals aside. */
export function countingOf(entries: readonly LedgerEntry[]): LedgerEntry[] {
  return chainsOf(entries)
    .filter(({ counts }) => counts)
    .map(({ root }) => root);
}

const REVERSAL_REASONS: Record<ReversalCause, string> = {
  hand: 'Reversed by hand',
  edit: 'Wear edited',
  delete: 'Wear deleted',
  merge: 'Wear changed on another device',
  withLevel: 'Reversed with its measured level',
};

export function reversalOf(target: LedgerEntry, cause: ReversalCause, at: Instant): LedgerEntry {
  return newEntry({
    id: reversalId(target.id),
    fragranceId: target.fragranceId,
    kind: 'reversal',
    delta: negate(target.delta),
    at,
    reason: REVERSAL_REASONS[cause],
    cause,
    wearLayerId: target.wearLayerId,
    reversesEntryId: target.id,
  });
}

export interface ReversalFacts extends Pick<LedgerEntry, 'kind' | 'cause'> {
  reversed: boolean;
  /** The entry belongs to a wear layer that has been edited away or deleted. */
  layerGone: boolean;
}

/** The causes of entries that the app writes to go with a level. */
export const FOLLOWS_LEVEL: EntryCause[] = ['levelFix', 'levelAccepted', 'upgrade'];

/** Why an entry can't be reversed by hand, or null if it can. */
export function reversalRefusal(entry: ReversalFacts): string | null {
  if (entry.kind === 'initial') return 'The initial amount can’t be reversed. Add a correction.';
  if (entry.reversed) return 'This entry has already been reversed.';
  if (entry.layerGone) return 'This entry belongs to a wear that was edited or deleted.';
  if (entry.cause && FOLLOWS_LEVEL.includes(entry.cause)) {
    return 'This entry follows a measured level. Reverse that Set balance instead.';
  }
  return null;
}
