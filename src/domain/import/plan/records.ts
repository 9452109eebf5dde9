import { newFragrance } from '@/domain/fragrances';
import { derivedId, idOf, idsAfter } from '@/domain/ids';
import { isLevel } from '@/domain/ledger/levels';
import { countReached, settleAll, settlementOf, type Settlement } from '@/domain/ledger/settle';
import type { Changes, Dataset, Fragrance, Instant, LedgerEntry } from '@/domain/model';
import { nextStamp, type CommandContext } from '@/domain/time/command-context';
import { writeWear } from '@/domain/wears/wears';
import { remembered } from '@/lib/memoize';
import { each, groupedBy, keyedBy, LEDGER_BATCH, mapped, type Work } from '@/lib/work';

import { importedLevel } from './changes';
import type { ImportPlan, PlannedFragrance } from './plan';

// Every id here is derived from what the file said, so that two devices that import one sheet hold
// the same records. An entry's id covers its amount, since one id must never have two.

type Records = Pick<Dataset, 'fragrances' | 'wears' | 'entries'>;
type Ledgers = ReadonlyMap<string, LedgerEntry[]>;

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

function* recordsOf(
  plan: ImportPlan,
  data: Dataset,
  ledgers: Ledgers,
  context: CommandContext,
): Work<Records> {
  const deletedAt = new Map(data.tombstones.map(({ id, deletedAt }) => [id, deletedAt]));
  const records: Records = { fragrances: [], wears: [], entries: [] };
  yield* each(plan.fragrances, (row) => {
    const { fragrance, entries } = added(row, deletedAt.get(row.id), context);
    records.fragrances.push(fragrance);
    records.entries.push(...entries);
  });
  yield* each(plan.changed, ({ after: { balance: _, ...fragrance }, entries }) => {
    records.fragrances.push(fragrance);
    records.entries.push(...entries);
  });

  const worn = yield* keyedBy([...data.fragrances, ...records.fragrances], idOf);
  const rateOf = (id: string): number => worn.get(id)!.sprayRate;
  const begun = yield* groupedBy(records.entries, ({ fragranceId }) => fragranceId);
  const levelsOf = remembered((id) =>
    [...(ledgers.get(id) ?? []), ...(begun.get(id) ?? [])].filter(isLevel),
  );
  yield* each(plan.wears, (planned) => {
    const { id, wornAt } = planned;
    const layers = planned.layers.map(({ fragrance, sprays }) => ({
      fragranceId: fragrance.id,
      sprays,
    }));
    // Stamped before it was worn, so that it loses a merge to any version that a person saved.
    const updatedAt = nextStamp(wornAt - 1, deletedAt.get(id));
    const doses = layers.flatMap(({ fragranceId: of, sprays }) => [of, sprays, rateOf(of)]);
    const newId = idsAfter(derivedId('imported layers', id, wornAt, updatedAt, ...doses));
    const writing = { ...context, now: wornAt, newId };
    const values = { ...planned, layers };
    const { wear, entries } = writeWear(values, null, rateOf, writing, { levelsOf });
    records.wears.push({ ...wear, updatedAt });
    records.entries.push(...entries);
  });
  return records;
}

function* withSettlements(
  plan: ImportPlan,
  data: Dataset,
  context: CommandContext,
): Work<{ records: Records; settlements: Settlement[] }> {
  const ledgers = yield* groupedBy(data.entries, ({ fragranceId }) => fragranceId);
  const records = yield* recordsOf(plan, data, ledgers, context);
  const addedTo = yield* groupedBy(records.entries, ({ fragranceId }) => fragranceId);
  const settlements = yield* mapped(
    [...addedTo],
    ([id, entries]) => {
      const before = ledgers.get(id) ?? [];
      return settlementOf([...before, ...entries], [before]);
    },
    LEDGER_BATCH,
  );
  return { records, settlements };
}

/** How many containers have a level that the imported wears lie behind, for the preview. */
export function* levelsReachedBy(
  plan: ImportPlan,
  data: Dataset,
  context: CommandContext,
): Work<number> {
  if (!plan.wears.length || !data.entries.some(isLevel)) return 0;
  return countReached((yield* withSettlements(plan, data, context)).settlements);
}

/** What to write. */
export function* changesOf(
  plan: ImportPlan,
  keepLevels: boolean,
  data: Dataset,
  context: CommandContext,
): Work<Changes> {
  const { records, settlements } = yield* withSettlements(plan, data, context);
  const settling = yield* settleAll(settlements, keepLevels, context);
  return { ...records, entries: [...records.entries, ...settling] };
}
