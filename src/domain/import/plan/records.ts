import { fields } from '@/domain/fields';
import { newFragrance, revised } from '@/domain/fragrances';
import { derivedId, idOf, idsAfter } from '@/domain/ids';
import { headOf, LEVEL_REASONS, measuredLevel, type LedgerHead } from '@/domain/ledger/corrections';
import { isLevel } from '@/domain/ledger/levels';
import { countReached, settleAll, settlementOf, type Settlement } from '@/domain/ledger/settle';
import { capacityOf, startRestated } from '@/domain/ledger/size';
import type { Changes, Dataset, Fragrance, Instant, LedgerEntry, Wear } from '@/domain/model';
import { withInherited } from '@/domain/scents';
import { matchKey } from '@/domain/text/text';
import { nextStamp, type CommandContext } from '@/domain/time/command-context';
import { writeWear } from '@/domain/wears/wears';
import { remembered } from '@/lib/memoize';
import { each, groupedBy, keyedBy, LEDGER_BATCH, mapped, type Work } from '@/lib/work';

import { UNKNOWN_HOUSE } from '../cells/names';
import type { FragranceRow } from '../rows/fragrance-rows';
import type { ImportPlan } from './plan';

// Every id here is derived from what the file said, so that two devices that import one sheet hold
// the same records. An entry's id covers its amount, since one id must never have two.

interface Records {
  fragrances: Fragrance[];
  wears: Wear[];
  entries: LedgerEntry[];
}

type Ledgers = ReadonlyMap<string, LedgerEntry[]>;

/** The id of the first container that a sheet describes in this way. */
export function importedFragranceId({ draft }: FragranceRow): string {
  const { house, name, concentration, format, size } = draft;
  const kind = [matchKey(house), matchKey(name), concentration, format, size].join('\n');
  return derivedId('imported fragrance', kind);
}

/** A balance in the app's own CSV was true when it was exported, and any other amount is true now. */
function importedLevel(
  head: LedgerHead,
  { left, exported }: FragranceRow,
  context: CommandContext,
): LedgerEntry[] {
  if (left === null) return [];
  const level = measuredLevel(head, left, LEVEL_REASONS.imported, context);
  const at = exported?.at ?? null;
  const id = derivedId('imported level', head.fragranceId, left, level.delta, at);
  return [at === null ? { ...level, id } : { ...level, id, at, measuredAt: at }];
}

function added(
  row: FragranceRow,
  id: string,
  deletedAt: Instant | undefined,
  context: CommandContext,
): { fragrance: Fragrance; entries: LedgerEntry[] } {
  const { draft, exported } = row;
  const now = Math.min(exported?.createdAt ?? Infinity, context.now);
  // In an export a blank initial amount was unknown, where in a sheet it is a full container.
  const made = newFragrance(exported ? { ...draft, size: null } : draft, id, { ...context, now });
  // An export's initial entry is a copy, which gives way to the original in a merge.
  const copy = exported && { at: now + 1, measuredAt: null };
  const initialId = derivedId('imported initial', id, made.initial.level);
  const initial = { ...made.initial, ...copy, id: initialId };
  // So does its balance, if the file doesn't say when that was true.
  const undated = exported?.at === null && initial.level !== null;
  const levels = importedLevel(headOf(id, [initial]), row, context).map((level) =>
    undated ? { ...level, linkedEntryId: initial.id } : level,
  );
  // An export keeps its stamp, so that an old file can't win a later merge against newer edits.
  const updatedAt = nextStamp(Math.min(exported?.updatedAt ?? Infinity, context.now), deletedAt);
  const fragrance = { ...made.fragrance, size: draft.size, updatedAt };
  return { fragrance, entries: [initial, ...levels] };
}

/** With no amount given and none known, it was full before the wears that it has. */
function completingEntries(
  { id }: Fragrance,
  row: FragranceRow,
  ledger: readonly LedgerEntry[],
  context: CommandContext,
): LedgerEntry[] {
  const head = headOf(id, ledger);
  const { size, initialAmount } = row.draft;
  const isNew = (entry: LedgerEntry): boolean => !ledger.some((old) => old.id === entry.id);
  if (row.left !== null || capacityOf(size, ledger).tracked) {
    return importedLevel(head, row, context).filter(isNew);
  }
  const amount = initialAmount ?? size!;
  const start = startRestated(head, ledger, { amount, reason: 'Imported size' }, context);
  return [{ ...start, id: derivedId('imported start', id, amount, start.delta) }].filter(isNew);
}

/** Fills what the record lacks and keeps what it has. */
function completed(record: Fragrance, { draft }: FragranceRow, context: CommandContext): Fragrance {
  const hasDates = record.acquiredOn !== null || record.openedOn !== null;
  const notes = record.notes.includes(draft.notes)
    ? record.notes
    : `${record.notes}\n${draft.notes}`;
  const details = {
    ...withInherited(draft, record),
    house: (record.house === UNKNOWN_HOUSE ? draft : record).house,
    size: draft.size,
    format: record.format === 'bottle' ? draft.format : record.format,
    status: record.status === 'owned' ? draft.status : record.status,
    concentration: record.concentration ?? draft.concentration,
    acquiredOn: (hasDates ? record : draft).acquiredOn,
    openedOn: (hasDates ? record : draft).openedOn,
    tags: fields.tags.parse([...record.tags, ...draft.tags]),
    notes: fields.notes.catch(record.notes).parse(notes),
    // A sheet tells of the past, so a container that it calls gone did not go today.
    goneOn: record.goneOn ?? draft.goneOn ?? null,
  };
  return revised(record, details, context);
}

function* recordsOf(
  plan: ImportPlan,
  data: Dataset,
  ledgers: Ledgers,
  context: CommandContext,
): Work<Records> {
  const deletedAt = new Map(data.tombstones.map(({ id, deletedAt }) => [id, deletedAt]));
  const taken = new Set<string>();
  yield* each([...data.fragrances, ...data.wears], ({ id }) => taken.add(id));
  /** How many records have wanted each id, so that equal rows don't each start from the first. */
  const wanted = new Map<string, number>();
  function freeId(first: string): string {
    let [id, nth] = [first, wanted.get(first) ?? 1];
    while (taken.has(id)) id = derivedId(first, ++nth);
    wanted.set(first, nth);
    taken.add(id);
    return id;
  }
  const records: Records = { fragrances: [], wears: [], entries: [] };
  const idOfRow = new Map<FragranceRow, string>();

  yield* each(plan.fragrances, (row) => {
    const id = freeId(row.exported?.id ?? importedFragranceId(row));
    const { fragrance, entries } = added(row, id, deletedAt.get(id), context);
    idOfRow.set(row, id);
    records.fragrances.push(fragrance);
    records.entries.push(...entries);
  });

  yield* each(plan.completed, ({ record, row }) => {
    records.fragrances.push(completed(record, row, context));
    records.entries.push(...completingEntries(record, row, ledgers.get(record.id)!, context));
  });

  const worn = yield* keyedBy([...data.fragrances, ...records.fragrances], idOf);
  const rateOf = (id: string): number => worn.get(id)!.sprayRate;
  const begun = yield* groupedBy(records.entries, ({ fragranceId }) => fragranceId);
  const levelsOf = remembered((id) =>
    [...(ledgers.get(id) ?? []), ...(begun.get(id) ?? [])].filter(isLevel),
  );
  yield* each(plan.wears, (planned) => {
    const { wornAt } = planned;
    const id = freeId(planned.id);
    const layers = planned.layers.map(({ fragrance, sprays }) => ({
      fragranceId: 'draft' in fragrance ? idOfRow.get(fragrance)! : fragrance.id,
      sprays,
    }));
    // Stamped before it was worn, so that it loses a merge to any version that a person saved.
    const updatedAt = nextStamp(wornAt - 1, deletedAt.get(id));
    const doses = layers.flatMap(({ fragranceId: of, sprays }) => [of, sprays, rateOf(of)]);
    const newId = idsAfter(derivedId('imported layers', id, wornAt, updatedAt, ...doses));
    const writing = { ...context, now: wornAt, newId };
    const values = { ...planned, id, layers };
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
