import { idOf } from '@/domain/ids';
import { chainsOf, reversalOf } from '@/domain/ledger/ledger';
import { isLevel } from '@/domain/ledger/levels';
import type { Dataset, Instant, LedgerEntry, Occasion, Tombstone, Wear } from '@/domain/model';
import { sortStamp } from '@/domain/occasions';
import { shareTraits, withLatestTraits } from '@/domain/scents';
import { compareText } from '@/domain/text/text';
import { each, filtered, flatMapped, groupedBy, keyedBy, mapped, type Work } from '@/lib/work';

import { byLayer } from '../../wears/dose';
import { canonicalJson, sameContent } from '../json';

/** Positive if the first of two versions of a record wins. */
type Preference<Item> = (a: Item, b: Item) => number;

/** Where two versions are equal it returns the object from `mine`, so `===` finds what changed. */
function* union<Item>(
  mine: readonly Item[],
  theirs: readonly Item[],
  keyOf: (item: Item) => string,
  prefer: Preference<Item>,
): Work<Item[]> {
  const merged = yield* keyedBy(mine, keyOf);
  yield* each(theirs, (item) => {
    const rival = merged.get(keyOf(item));
    if (rival && sameContent(item, rival)) return;
    const lead = rival
      ? prefer(item, rival) || compareText(canonicalJson(item), canonicalJson(rival))
      : 1;
    if (lead > 0) merged.set(keyOf(item), item);
  });
  return [...merged.values()];
}

const laterStamp: Preference<{ updatedAt: Instant }> = (a, b) => a.updatedAt - b.updatedAt;

/** Two devices give one reversal or imported entry the same id, each with its own cause and time. */
const truerEntry: Preference<LedgerEntry> = (a, b) =>
  Number(b.kind === 'initial') - Number(a.kind === 'initial') ||
  Number(a.cause === 'hand') - Number(b.cause === 'hand') ||
  Number(b.cause === 'merge') - Number(a.cause === 'merge') ||
  b.at - a.at ||
  compareText(b.reason ?? '', a.reason ?? '');

/** Gives back the liquid of each deduction that still counts though its layer is gone. */
export function* cancelOrphans(entries: LedgerEntry[], wears: Wear[]): Work<LedgerEntry[]> {
  const layers = yield* byLayer(wears, () => true);
  return chainsOf(yield* filtered(entries, ({ wearLayerId }) => !layers.has(wearLayerId ?? '')))
    .filter(({ root, counts }) => counts && root.kind === 'wear')
    .map(({ root, tip }) => reversalOf(tip, 'merge', root.at));
}

/**
 * A layer can survive though the other side cancelled its deduction. This makes that count again,
 * unless the last thing that a person did to it was to reverse it.
 */
function* mendSurvivors(entries: LedgerEntry[], wears: Wear[]): Work<LedgerEntry[]> {
  const layers = yield* byLayer(wears, () => true);
  const reversals = yield* filtered(
    entries,
    ({ kind, wearLayerId }) => kind === 'reversal' && layers.has(wearLayerId ?? ''),
  );
  const touched = new Set(reversals.map(({ wearLayerId }) => wearLayerId));
  const reversalsById = yield* keyedBy(reversals, idOf);
  /** Whether an odd number of reversals has come since the last one made by hand. */
  const overturned = (tip: LedgerEntry | undefined): boolean =>
    !!tip && tip.cause !== 'hand' && !overturned(reversalsById.get(tip.reversesEntryId!));
  return chainsOf(yield* filtered(entries, ({ wearLayerId }) => touched.has(wearLayerId)))
    .filter(({ tip }) => overturned(reversalsById.get(tip.id)))
    .map(({ root, tip }) => reversalOf(tip, 'merge', root.at));
}

/**
 * A fragrance imported on two devices has one id, but may have two initial entries. The later one
 * stays a level if it was one, and otherwise counts for nothing.
 */
function* withOneInitial(entries: LedgerEntry[]): Work<LedgerEntry[]> {
  const firsts = new Map<string, LedgerEntry>();
  yield* each(entries, (entry) => {
    if (entry.kind !== 'initial') return;
    const first = firsts.get(entry.fragranceId);
    if (!first || (entry.at - first.at || compareText(entry.id, first.id)) < 0) {
      firsts.set(entry.fragranceId, entry);
    }
  });
  const reason = 'Also added on another device';
  return yield* mapped(entries, (entry) => {
    if (entry.kind !== 'initial' || firsts.get(entry.fragranceId) === entry) return entry;
    const demoted = { ...entry, kind: 'correction', reason } as const;
    return isLevel(entry) ? demoted : { ...demoted, cause: 'levelFix' as const, level: null };
  });
}

function withLatestPlace(occasion: Occasion, all: Occasion[]): Occasion {
  const [moved] = all
    .filter(({ id }) => id === occasion.id)
    .sort((a, b) => sortStamp(b) - sortStamp(a) || a.sort - b.sort);
  const { sort } = moved!;
  const sortedAt = sortStamp(moved!);
  return sort === occasion.sort && sortedAt === sortStamp(occasion)
    ? occasion
    : { ...occasion, sort, sortedAt };
}

/** Two data sets as one. The order doesn't matter, and neither does the clock. */
export function* mergeDatasets(mine: Dataset, theirs: Dataset): Work<Dataset> {
  const later: Preference<Tombstone> = (a, b) => a.deletedAt - b.deletedAt;
  const allTombstones = yield* union(mine.tombstones, theirs.tombstones, idOf, later);
  const tombstones = yield* keyedBy(allTombstones, idOf);

  /** A record and its tombstone never both stay. */
  function survivors<Item extends { id: string; updatedAt: Instant }>(
    kind: Tombstone['kind'],
    records: Item[],
    inUse?: ReadonlySet<string>,
  ): Work<Item[]> {
    return flatMapped(records, (record) => {
      const stone = tombstones.get(record.id);
      if (stone?.kind !== kind) return record;
      const outlived = record.updatedAt > stone.deletedAt;
      if (!outlived && !inUse?.has(record.id)) return [];
      tombstones.delete(record.id);
      return outlived ? record : { ...record, updatedAt: stone.deletedAt + 1 };
    });
  }

  const wears = yield* survivors('wear', yield* union(mine.wears, theirs.wears, idOf, laterStamp));
  const worn = new Set<string>();
  yield* each(wears, ({ layers }) => layers.forEach(({ fragranceId }) => worn.add(fragranceId)));
  const allFragrances = yield* union(mine.fragrances, theirs.fragrances, idOf, laterStamp);
  const versions = yield* groupedBy([...mine.fragrances, ...theirs.fragrances], idOf);
  const fragrances = shareTraits(
    yield* mapped(yield* survivors('fragrance', allFragrances, worn), (fragrance) =>
      withLatestTraits(fragrance, versions.get(fragrance.id)!),
    ),
  );
  const fragranceIds = yield* keyedBy(fragrances, idOf);
  const allEntries = yield* union(mine.entries, theirs.entries, idOf, truerEntry);
  const entries = yield* withOneInitial(
    yield* filtered(allEntries, ({ fragranceId }) => fragranceIds.has(fragranceId)),
  );
  const allOccasions = yield* union(mine.occasions, theirs.occasions, idOf, laterStamp);
  const occasions = (yield* survivors('occasion', allOccasions)).map((occasion) =>
    withLatestPlace(occasion, [...mine.occasions, ...theirs.occasions]),
  );

  return {
    fragrances,
    entries: entries.concat(
      yield* cancelOrphans(entries, wears),
      yield* mendSurvivors(entries, wears),
    ),
    wears,
    occasions,
    settings: yield* union(mine.settings, theirs.settings, ({ key }) => key, laterStamp),
    tombstones: [...tombstones.values()],
  };
}
