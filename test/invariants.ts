import assert from 'node:assert/strict';

import type { Dataset, LedgerEntry } from '@/domain/model';

// The ledger's invariants, written without the domain's own helpers.

function chainFrom(root: LedgerEntry, entries: LedgerEntry[]): LedgerEntry[] {
  const next = entries.find((entry) => entry.reversesEntryId === root.id);
  return next ? [root, ...chainFrom(next, entries)] : [root];
}

const total = (entries: LedgerEntry[]) => entries.reduce((sum, entry) => sum + entry.delta, 0);

export function balances({ fragrances, entries }: Dataset): Record<string, number> {
  return Object.fromEntries(
    fragrances.map(({ id }) => [id, total(entries.filter((entry) => entry.fragranceId === id))]),
  );
}

/** The invariants that hold of any one data set. */
export function expectConsistent(data: Dataset) {
  const { fragrances, entries, wears, occasions } = data;
  const fragranceIds = new Set(fragrances.map(({ id }) => id));
  const layers = new Map(wears.flatMap((wear) => wear.layers).map((layer) => [layer.id, layer]));

  for (const wear of wears) {
    const worn = new Set(wear.layers.map((layer) => layer.fragranceId));
    assert(worn.size >= 1 && worn.size <= 3, 'a wear has 1–3 layers');
    assert.equal(worn.size, wear.layers.length, 'a wear’s fragrances are distinct');
    for (const id of worn) assert(fragranceIds.has(id), 'a layer’s fragrance exists');
  }
  for (const layer of layers.values()) {
    const deductions = entries.filter(
      (e) => e.kind === 'wear' && !e.cause && e.wearLayerId === layer.id,
    );
    assert.equal(deductions.length, 1, 'a layer has one deduction');
    assert.equal(deductions[0]!.fragranceId, layer.fragranceId, 'it is of the layer’s fragrance');
  }
  for (const entry of entries) {
    assert(fragranceIds.has(entry.fragranceId), 'an entry’s fragrance exists');
    if (entry.kind === 'wear' && !layers.has(entry.wearLayerId!)) {
      assert.equal(total(chainFrom(entry, entries)), 0, 'a missing layer’s chain sums to 0');
    }
    if (entry.kind !== 'reversal') continue;
    const target = entries.find(({ id }) => id === entry.reversesEntryId);
    assert(target && target.kind !== 'initial', 'a reversal’s target exists and is not initial');
    assert.equal(entry.delta + target.delta, 0, 'a reversal has the opposite amount');
    const rivals = entries.filter(({ reversesEntryId }) => reversesEntryId === target.id);
    assert.equal(rivals.length, 1, 'an entry has one reversal at most');
  }
  for (const { id } of fragrances) {
    const own = entries.filter((entry) => entry.fragranceId === id);
    assert.equal(own.filter(({ kind }) => kind === 'initial').length, 1, 'one initial entry');
    const counting = own.filter(
      (entry) =>
        entry.kind !== 'reversal' &&
        chainFrom(entry, own).length % 2 === 1 &&
        (entry.kind !== 'wear' || layers.has(entry.wearLayerId!)),
    );
    assert.equal(total(own), total(counting), 'the balance is the sum of what counts');
  }
  const labels = new Set(occasions.map(({ label }) => label.toLowerCase()));
  assert.equal(labels.size, occasions.length, 'occasion labels are unique');
}

/** While a fragrance exists, none of its entries disappears or changes amount. */
export function expectEntriesKept(before: Dataset, after: Dataset) {
  const deltas = new Map(after.entries.map(({ id, delta }) => [id, delta]));
  for (const entry of before.entries) {
    if (!after.fragrances.some(({ id }) => id === entry.fragranceId)) continue;
    assert.equal(deltas.get(entry.id), entry.delta, 'an entry keeps its amount');
  }
}
