import { fields } from '@/domain/fields';
import { newFragrance } from '@/domain/fragrances';
import { idOf } from '@/domain/ids';
import { headOf, measuredLevel } from '@/domain/ledger/corrections';
import type { History } from '@/domain/ledger/ledger';
import {
  answerDrift,
  findDrift,
  measurementOf,
  type Drift,
  type Measurement,
} from '@/domain/ledger/measurement';
import type { Changes, Dataset, Fragrance, LedgerEntry, Wear } from '@/domain/model';
import { nextStamp, type CommandContext } from '@/domain/time/command-context';
import { byLayer } from '@/domain/wears/by-layer';
import { writeWear } from '@/domain/wears/wears';
import { each, groupedBy, keyedBy, LEDGER_BATCH, mapped, type Work } from '@/lib/work';

import { UNKNOWN_HOUSE } from '../cells/names';
import type { FragranceRow } from '../rows/fragrance-rows';
import type { ImportPlan } from './plan';

const LEVEL_REASON = 'Imported amount left';

export type NamedDrift = Drift & { name: string };

interface Records {
  fragrances: Fragrance[];
  wears: Wear[];
  entries: LedgerEntry[];
}

/** A used container was seen when it was added, so wears from before then are already out of it. */
function partUsedLevel(
  { size }: Fragrance,
  entries: readonly LedgerEntry[],
): Measurement | undefined {
  const initial = entries.find(({ kind }) => kind === 'initial');
  if (!initial || initial.level === null || size === null || initial.level >= size)
    return undefined;
  return { ...initial, level: initial.level, measuredAt: initial.at };
}

/** Fills what the record lacks and keeps what it has. */
function completed(record: Fragrance, { draft }: FragranceRow, now: number): Fragrance {
  const hasDates = record.acquiredOn !== null || record.openedOn !== null;
  const notes = record.notes.includes(draft.notes)
    ? record.notes
    : `${record.notes}\n${draft.notes}`;
  return {
    ...record,
    house: (record.house === UNKNOWN_HOUSE ? draft : record).house,
    size: draft.size,
    format: record.format === 'bottle' ? draft.format : record.format,
    status: record.status === 'owned' ? draft.status : record.status,
    concentration: record.concentration ?? draft.concentration,
    acquiredOn: (hasDates ? record : draft).acquiredOn,
    openedOn: (hasDates ? record : draft).openedOn,
    tags: fields.tags.parse([...record.tags, ...draft.tags]),
    notes: fields.notes.catch(record.notes).parse(notes),
    updatedAt: nextStamp(now, record.updatedAt),
  };
}

function* recordsOf(
  plan: ImportPlan,
  data: Dataset,
  entriesOf: Map<string, LedgerEntry[]>,
  context: CommandContext,
): Work<Records> {
  const deletedAt = new Map(data.tombstones.map(({ id, deletedAt }) => [id, deletedAt]));
  const taken = new Set<string>();
  yield* each([...data.fragrances, ...data.wears], ({ id }) => taken.add(id));
  const idFor = (wanted: string | null | undefined): string =>
    wanted && !taken.has(wanted) && taken.add(wanted) ? wanted : context.newId();
  const records: Records = { fragrances: [], wears: [], entries: [] };
  const added = new Map<FragranceRow, Fragrance>();

  yield* each(plan.fragrances, (row) => {
    const { draft, left, exported } = row;
    const id = idFor(exported?.id);
    const now = Math.min(exported?.createdAt ?? Infinity, context.now);
    // In an export a blank initial amount was unknown, where in a sheet it is a full container.
    const { fragrance, initial } = newFragrance(exported ? { ...draft, size: null } : draft, id, {
      ...context,
      now,
    });
    // An export keeps its stamp, so that an old file can't win a later merge against newer edits.
    const updatedAt = nextStamp(
      Math.min(exported?.updatedAt ?? Infinity, context.now),
      deletedAt.get(id),
    );
    added.set(row, { ...fragrance, size: draft.size, updatedAt });
    records.entries.push(initial);
    if (left !== null)
      records.entries.push(measuredLevel(headOf(id, [initial]), left, LEVEL_REASON, context));
  });
  records.fragrances = [...added.values()];

  yield* each(plan.completed, ({ record, row }) => {
    records.fragrances.push(completed(record, row, context.now));
    const entries = entriesOf.get(record.id) ?? [];
    const head = headOf(record.id, entries);
    const hasLevel =
      measurementOf(entries) ||
      entries.some(({ kind, level }) => kind === 'initial' && level !== null);
    // With no amount given, it was full before the wears that it has.
    const level =
      row.left ?? (hasLevel ? null : (row.draft.initialAmount ?? row.draft.size!) + head.balance);
    if (level !== null) records.entries.push(measuredLevel(head, level, LEVEL_REASON, context));
  });

  const worn = yield* keyedBy([...data.fragrances, ...records.fragrances], idOf);
  yield* each(plan.wears, (planned) => {
    const id = idFor(planned.id);
    const layers = planned.layers.map(({ fragrance, sprays }) => ({
      fragranceId: ('draft' in fragrance ? added.get(fragrance)! : fragrance).id,
      sprays,
    }));
    const { wear, entries } = writeWear(
      { ...planned, id, layers },
      null,
      (of) => worn.get(of)!.sprayRate,
      context,
    );
    const stamp = planned.id ? planned.wornAt : wear.updatedAt;
    records.wears.push({ ...wear, updatedAt: nextStamp(stamp, deletedAt.get(id)) });
    records.entries.push(...entries);
  });
  return records;
}

function* withDrifts(
  plan: ImportPlan,
  data: Dataset,
  context: CommandContext,
): Work<{ records: Records; drifts: { drift: NamedDrift; after: History }[] }> {
  const entriesOf = yield* groupedBy(data.entries, ({ fragranceId }) => fragranceId);
  const records = yield* recordsOf(plan, data, entriesOf, context);
  if (!records.wears.length) return { records, drifts: [] };
  const addedTo = yield* groupedBy(records.entries, ({ fragranceId }) => fragranceId);
  const layerTimes = yield* byLayer([...data.wears, ...records.wears], (_, { wornAt }) => wornAt);
  const drifts = yield* mapped(
    data.fragrances,
    (fragrance) => {
      const added = addedTo.get(fragrance.id);
      if (!added) return [];
      const entries = entriesOf.get(fragrance.id) ?? [];
      const after = { entries: [...entries, ...added], layerTimes };
      const fallback = partUsedLevel(fragrance, entries);
      const drift = findDrift({ entries, layerTimes }, after, { now: context.now, fallback });
      return drift ? [{ drift: { ...drift, name: fragrance.name }, after }] : [];
    },
    LEDGER_BATCH,
  );
  return { records, drifts: drifts.flat() };
}

/** The measured levels that the imported wears would move, for the preview. */
export function* driftsOf(
  plan: ImportPlan,
  data: Dataset,
  context: CommandContext,
): Work<NamedDrift[]> {
  if (!plan.wears.length || !data.fragrances.length) return [];
  let count = 0;
  const trial = { ...context, newId: (): string => String(count++) };
  return (yield* withDrifts(plan, data, trial)).drifts.map(({ drift }) => drift);
}

/** What to write. A measured level is kept unless its fragrance is among `changedLevels`. */
export function* changesOf(
  plan: ImportPlan,
  changedLevels: ReadonlySet<string>,
  data: Dataset,
  context: CommandContext,
): Work<Changes> {
  const { records, drifts } = yield* withDrifts(plan, data, context);
  const answers = yield* mapped(
    drifts,
    ({ drift, after }) =>
      answerDrift(drift, changedLevels.has(drift.fragranceId) ? 'change' : 'keep', after),
    LEDGER_BATCH,
  );
  return { ...records, entries: [...records.entries, ...answers] };
}
