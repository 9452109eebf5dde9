import { differingFields, editedFields, type CheckedField } from '@/domain/export/cell-check';
import { fields } from '@/domain/fields';
import { fragranceEdit, revised } from '@/domain/fragrances';
import { derivedId } from '@/domain/ids';
import { headOf, LEVEL_REASONS, measuredLevel } from '@/domain/ledger/corrections';
import { balanceOf } from '@/domain/ledger/ledger';
import { placeOfUse, reckon } from '@/domain/ledger/levels';
import { capacityOf, sizeCorrection, startRestated } from '@/domain/ledger/size';
import type { Amount, Fragrance, LedgerEntry } from '@/domain/model';
import { withInherited, withTrait } from '@/domain/scents';
import type { CommandContext } from '@/domain/time/command-context';

import { UNKNOWN_HOUSE } from '../cells/names';
import type { FragranceRow } from '../rows/fragrance-rows';

type Ledger = readonly LedgerEntry[];

/** What a row does to a record that is here. A balance is null while it is not tracked. */
export interface Change {
  row: FragranceRow;
  before: Fragrance & { balance: Amount | null };
  after: Change['before'];
  entries: LedgerEntry[];
}

/** A balance in the app's own CSV was true when it was exported, and any other amount is true now. */
export function importedLevel(
  ledger: Ledger,
  { left, exported }: FragranceRow,
  context: CommandContext,
): LedgerEntry[] {
  if (left === null) return [];
  const { fragranceId } = ledger[0]!;
  const level = measuredLevel(headOf(fragranceId, ledger), left, LEVEL_REASONS.imported, context);
  const measuredAt = exported?.at ?? null;
  const at = measuredAt && placeOfUse(ledger, measuredAt);
  const id = derivedId('imported level', fragranceId, left, level.delta, at, ledger.length);
  return [at === null ? { ...level, id } : { ...level, id, at, measuredAt }];
}

/** Fills what a record without a size lacks, and keeps what it has. */
function completion(record: Fragrance, { draft }: FragranceRow): Partial<Fragrance> {
  const hasDates = record.acquiredOn !== null || record.openedOn !== null;
  const notes = record.notes.includes(draft.notes) ? '' : `\n${draft.notes}`;
  return {
    ...withInherited(draft, record),
    house: (record.house === UNKNOWN_HOUSE ? draft : record).house,
    size: draft.size,
    format: record.format === 'bottle' ? draft.format : record.format,
    status: record.status === 'owned' ? draft.status : record.status,
    concentration: record.concentration ?? draft.concentration,
    acquiredOn: (hasDates ? record : draft).acquiredOn,
    openedOn: (hasDates ? record : draft).openedOn,
    tags: fields.tags.parse([...record.tags, ...draft.tags]),
    notes: fields.notes.catch(record.notes).parse(record.notes + notes),
    // A sheet tells of the past, so a container that it calls gone did not go today.
    goneOn: record.goneOn ?? draft.goneOn ?? null,
  };
}

/** With no amount known, a container that gets its size was full before the wears that it has. */
function resized(
  { id, size: from }: Fragrance,
  to: Amount | null,
  amount: Amount | null,
  ledger: Ledger,
  context: CommandContext,
): LedgerEntry[] {
  const head = headOf(id, ledger);
  const entries =
    to === null || capacityOf(to, ledger).tracked
      ? sizeCorrection(head, ledger, { from, to, correctBalance: true }, context)
      : [startRestated(head, ledger, { amount: amount ?? to, reason: 'Imported size' }, context)];
  return entries.map((entry) => ({
    ...entry,
    id: derivedId('imported start', id, entry.level, entry.delta, ledger.length),
  }));
}

/** Null if the row changes nothing. `note` hears of what it says in vain. */
export function changeOf(
  record: Fragrance,
  row: FragranceRow,
  ledger: Ledger,
  { exportedFields, note }: { exportedFields: CheckedField[]; note(message: string): void },
  context: CommandContext,
): Change | null {
  const { draft, left, exported } = row;
  const values = { ...draft, balance: left };
  const own = exported?.id === record.id ? exported : null;
  const known = own && editedFields(values, own.check);
  if (own ? known?.length === 0 : record.size !== null || draft.size === null) return null;
  const shown = (size: Amount | null, entries: Ledger, balance: Amount): Amount | null =>
    capacityOf(size, entries).tracked ? balance : null;
  const before = { ...record, balance: shown(record.size, ledger, balanceOf(ledger)) };
  let [details, leveled]: [Partial<Fragrance>, boolean] = [{}, left !== null];

  if (own) {
    const differing = differingFields(values, { ...before, initialAmount: draft.initialAmount });
    // Without its check, a row is known to be the newer only where the record's stamp is its own.
    const unstamped = ['balance', 'rating', 'color'];
    const edited = (
      known ??
      differing.filter(
        (key) =>
          own.updatedAt === Math.max(record.updatedAt, record.createdAt) &&
          !unstamped.includes(key),
      )
    ).filter((key) => exportedFields.includes(key));
    if (!known && differing.some((key) => exportedFields.includes(key) && !edited.includes(key))) {
      note('The file has no Check for it, so what may be newer in the app stays.');
    }
    if (edited.includes('initialAmount')) note('An initial amount stays. Edit the balance.');
    leveled &&= edited.includes('balance');
    for (const key of edited.filter((key) => differing.includes(key))) {
      if (key === 'rating' || key === 'color') {
        details = withTrait({ ...record, ...details }, key, draft[key] ?? null, context.now);
      } else if (key !== 'balance') details = { ...details, [key]: draft[key] };
    }
  } else details = completion(record, row);

  let next = revised(record, details, context);
  const sized = next.size !== record.size && !(leveled && record.size === null);
  const entries = sized ? resized(record, next.size, draft.initialAmount, ledger, context) : [];
  const held = (more: Ledger = []): Amount => reckon([...ledger, ...entries, ...more]).balance;
  const level =
    leveled && next.size !== null ? importedLevel([...ledger, ...entries], row, context) : [];
  if (before.balance === null || held(level) !== held()) entries.push(...level);
  else if (level.length && held() !== left)
    note('Yours has a level that is no older, which stays.');
  if (record.status === 'finished' && next.status === 'finished') {
    if (balanceOf(ledger) <= 0 && held() > 0) next = { ...next, status: 'owned', goneOn: null };
  }
  const after = { ...next, balance: shown(next.size, [...ledger, ...entries], held()) };
  if (!differingFields(before, after).length) return null;
  const refusal = fragranceEdit.safeParse(next).error?.issues[0]?.message;
  if (refusal) note(`It is not changed. ${refusal}`);
  return refusal ? null : { row, before, after, entries };
}
