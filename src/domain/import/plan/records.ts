import { newFragrance } from '@/domain/fragrances';
import { derivedId, idOf, idsAfter } from '@/domain/ids';
import { isLevel } from '@/domain/ledger/levels';
import { countReached, settleAll, settlementOf, type Settlement } from '@/domain/ledger/settle';
import type { Changes, Dataset, Fragrance, Instant, LedgerEntry, Tombstone } from '@/domain/model';
import { nextStamp, type CommandContext } from '@/domain/time/command-context';
import { writeWear } from '@/domain/wears/wears';
import { remembered } from '@/lib/memoize';
import { flatMapped, keyedBy, LEDGER_BATCH, mapped, type Work } from '@/lib/work';

import { importedLevel, ledgersOf } from './changes';
import { lastRowMark } from './last-row';
import type { ImportPlan, PlannedFragrance } from './plan';
import { cellsMark } from './plan-fragrances';

// Every id here is derived from what the file said, so that two devices that import one sheet hold
// the same records. An entry's id covers its amount, since one id must never have two.

function added(
  row: PlannedFragrance,
  deletedAt: Instant | undefined,
  context: CommandContext,
): { fragrance: Fragrance; entries: LedgerEntry[] } {
  const { id, draft, exported } = row;
  const now = Math.min(exported?.createdAt ?? Infinity, context.now);
  // In an export a blank initial amount was unknown, where in a sheet it is a full container.
  const made = newFragrance(exported ? { ...draft, size: null } : draft, id, { ...context, now });
  // An export's initial entry is a copy, which gives way to the original in a merge.
  const copy = exported && { at: now + 1, measuredAt: null };
  const initialId = derivedId('imported initial', id, made.initial.level);
  const initial = { ...made.initial, ...copy, id: initialId };
  // So does its balance, if the file doesn't say when that was true.
  const undated = exported?.at === null && initial.level !== null;
  const levels = importedLevel([initial], row, context).map((level) =>
    undated ? { ...level, linkedEntryId: initial.id } : level,
  );
  // No file may win a merge against an edit: an export keeps its stamp, and any other row gets one
  // from 1970, which still puts two imports in order.
  const stamp = Math.min(exported?.updatedAt ?? Math.floor(context.now / 1000), context.now);
  const updatedAt = nextStamp(stamp, deletedAt);
  const fragrance = { ...made.fragrance, size: draft.size, updatedAt };
  return { fragrance, entries: [initial, ...levels] };
}

/** The records to write, and what they do to each ledger. */
function* recordsOf(
  plan: ImportPlan,
  data: Dataset,
  context: CommandContext,
): Work<Pick<Dataset, 'fragrances' | 'wears' | 'entries'> & { settlements: Settlement[] }> {
  const deletedAt = new Map(data.tombstones.map(({ id, deletedAt }) => [id, deletedAt]));
  const made = [
    ...(yield* mapped(plan.fragrances, (row) => added(row, deletedAt.get(row.id), context))),
    ...plan.changed.map(({ after: { balance: _, ...fragrance }, entries }) => ({
      fragrance,
      entries,
    })),
  ];
  const fragrances = made.map(({ fragrance }) => fragrance);
  const entries = yield* flatMapped(made, ({ entries }) => entries);

  const worn = yield* keyedBy([...data.fragrances, ...fragrances], idOf);
  const rateOf = (id: string): number => worn.get(id)!.sprayRate;
  const [ledgers, begun] = [yield* ledgersOf(data.entries), yield* ledgersOf(entries)];
  const levelsOf = remembered((id) =>
    [...(ledgers.get(id) ?? []), ...(begun.get(id) ?? [])].filter(isLevel),
  );
  const wears = yield* mapped(plan.wears, (planned) => {
    const { id, wornAt, layers } = planned;
    // Stamped before it was worn, so that it loses a merge to any version that a person saved.
    const updatedAt = nextStamp(wornAt - 1, deletedAt.get(id));
    const doses = layers.flatMap(({ fragranceId: of, sprays }) => [of, sprays, rateOf(of)]);
    const newId = idsAfter(derivedId('imported layers', id, wornAt, updatedAt, ...doses));
    const writing = { ...context, now: wornAt, newId };
    const written = writeWear(planned, null, rateOf, writing, { levelsOf });
    entries.push(...written.entries);
    return { ...written.wear, updatedAt };
  });
  const settle = ([id, added]: [string, LedgerEntry[]]): Settlement => {
    const before = ledgers.get(id) ?? [];
    return settlementOf([...before, ...added], [before]);
  };
  const settlements = yield* mapped([...(yield* ledgersOf(entries))], settle, LEDGER_BATCH);
  return { fragrances, wears, entries, settlements };
}

/** How many containers have a level that the imported wears lie behind, for the preview. */
export function* levelsReachedBy(
  plan: ImportPlan,
  data: Dataset,
  context: CommandContext,
): Work<number> {
  if (!plan.wears.length || !data.entries.some(isLevel)) return 0;
  return countReached((yield* recordsOf(plan, data, context)).settlements);
}

export function tombstonesOf(marks: string[], now: Instant): Tombstone[] {
  return [...new Set(marks)].map((id) => ({ id, kind: 'row', deletedAt: now }));
}

/** What to write. */
export function* changesOf(
  plan: ImportPlan,
  keepLevels: boolean,
  data: Dataset,
  context: CommandContext,
): Work<Changes> {
  const { settlements, entries, ...records } = yield* recordsOf(plan, data, context);
  const settling = yield* settleAll(settlements, keepLevels, context);
  const typed = plan.wears.length ? [] : plan.fragrances.filter(({ exported }) => !exported);
  const marks = yield* flatMapped(typed, (row) => [cellsMark(row), lastRowMark(row, row.id)]);
  const tombstones = tombstonesOf([...plan.marks, ...marks], context.now);
  return { ...records, entries: [...entries, ...settling], tombstones };
}
