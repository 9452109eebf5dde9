import { differingFields, editedFields, type CheckedField } from '@/domain/export/cell-check';
import { FRAGRANCE_COLUMNS } from '@/domain/export/columns';
import { fields } from '@/domain/fields';
import { fragranceEdit, revised } from '@/domain/fragrances';
import { derivedId } from '@/domain/ids';
import { headOf, LEVEL_REASONS, measuredLevel } from '@/domain/ledger/corrections';
import { balanceOf } from '@/domain/ledger/ledger';
import { basisOf, isLevel, placeOfUse, reckon } from '@/domain/ledger/levels';
import { capacityOf, sizeCorrection, startRestated } from '@/domain/ledger/size';
import type { Amount, Fragrance, LedgerEntry } from '@/domain/model';
import { withInherited, withTrait } from '@/domain/scents';
import type { CommandContext } from '@/domain/time/command-context';
import { groupedBy, type Work } from '@/lib/work';

import { UNKNOWN_HOUSE } from '../cells/names';
import { filled } from '../row';
import type { FragranceRow } from '../rows/fragrance-rows';
import type { SheetReader } from '../rows/sheet-reader';

type Ledger = readonly LedgerEntry[];
/** Hears of what a row says in vain. */
type Note = (message: string) => void;

/** What a row does to a record that is here. A balance is null while it is not tracked. */
export interface Change {
  row: FragranceRow;
  before: Fragrance & { balance: Amount | null };
  after: Change['before'];
  entries: LedgerEntry[];
  /** What is remembered of it, if the person mends it or leaves it out. */
  mark?: string;
}

/** The details that a row sets, and whether its amount left counts. */
type Edit = Partial<Fragrance> & { leveled: boolean };

/** A rating that came from a sheet is stamped before any that a person set. */
const FIRST_STAMP_BY_HAND = 1_000_000;
const DATES = ['acquiredOn', 'openedOn'] as const;
const UNSTAMPED = ['balance', 'rating', 'color'];

export function ledgersOf(entries: Ledger): Work<Map<string, LedgerEntry[]>> {
  return groupedBy(entries, ({ fragranceId }) => fragranceId);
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
  // Wears are left to the level fix, so that devices that know different ones write the same level.
  const delta = left - basisOf(ledger)!.amount;
  const nth = ledger.filter((entry) => entry.kind === 'initial' || entry.level !== null).length;
  const id = derivedId('imported level', fragranceId, left, delta, at, nth);
  return [{ ...level, id, delta, ...(at !== null && { at, measuredAt }) }];
}

/** The edited cells of a person's own sheet add to a record, and replace only what a sheet gave it. */
function sheetEdit(
  record: Fragrance,
  row: FragranceRow,
  edited: boolean[] | null,
  ledger: Ledger,
  note: Note,
): Edit {
  const { draft, left } = row;
  const [newAmount, newNotes, newTags, newRating] = edited ?? [true, true, true, true];
  const completes = record.size === null && draft.size !== null;
  const basis = basisOf(ledger)!.entry;
  // A sheet that has more left than the app has counted down to is likely the older.
  const isAhead = ledger.some(isLevel) || (left ?? 0) > balanceOf(ledger);
  // An imported level can also be the app's own count, from its CSV.
  const isSheetsLevel = edited !== null && basis.reason === LEVEL_REASONS.imported;
  // Its amount may be a share of a size that has been corrected since.
  const isOwnSize = !completes && !row.sizeGuessed && draft.size !== record.size;
  const isOwnLevel = isOwnSize || (!completes && isAhead && !isSheetsLevel);
  const isNewLevel = left !== null && (completes || (newAmount! && left !== basis.level));
  const isNewRating = newRating && !!draft.rating && draft.rating !== record.rating;
  const isOwnRating = (record.ratedAt ?? 0) > FIRST_STAMP_BY_HAND;
  const acquiredOn = record.acquiredOn ?? draft.acquiredOn;
  const openedOn = record.openedOn ?? draft.openedOn;
  const dates = acquiredOn && openedOn && openedOn < acquiredOn ? {} : { acquiredOn, openedOn };
  const lines = draft.notes.split('\n').filter((line) => newNotes && !record.notes.includes(line));
  const notes = fields.notes.safeParse([record.notes, ...lines].join('\n')).data;
  const traits = withInherited({ color: draft.color }, record);
  const kept = filled([
    isNewLevel && isOwnSize && 'size',
    isNewLevel && isOwnLevel && 'amount left',
    isNewRating && isOwnRating && 'rating',
    DATES.some((day) => draft[day] && draft[day] !== (dates[day] ?? record[day])) && 'dates',
    notes === undefined && 'notes, as they are full',
  ]);
  if (kept.length) note(`Yours keeps its own ${kept.join(' and ')}.`);
  return {
    ...(isNewRating && !isOwnRating ? withTrait(traits, 'rating', draft.rating!, 0) : traits),
    ...dates,
    ...(completes && {
      house: (record.house === UNKNOWN_HOUSE ? draft : record).house,
      size: draft.size,
      format: record.format === 'bottle' ? draft.format : record.format,
      concentration: record.concentration ?? draft.concentration,
    }),
    status: (row.hasGone || (completes && record.status === 'owned') ? draft : record).status,
    tags: newTags ? fields.tags.parse([...record.tags, ...draft.tags]) : record.tags,
    notes: notes ?? record.notes,
    // A sheet tells of the past, so a container that it calls gone did not go today.
    goneOn: record.goneOn ?? draft.goneOn ?? null,
    leveled: isNewLevel && !isOwnLevel,
  };
}

/** The cells of the app's own export that were edited. */
function exportEdit(
  before: Change['before'],
  row: FragranceRow,
  sheet: SheetReader,
  note: Note,
): Edit {
  const { table, layout } = sheet.draft;
  const values = { ...row.draft, balance: row.left };
  const isInFile = (key: CheckedField): unknown =>
    layout.roles[table.headings.indexOf(FRAGRANCE_COLUMNS[key])];
  const { initialAmount } = values;
  const differing = differingFields(values, { ...before, initialAmount }).filter(isInFile);
  // Without its check, a row is known to be the newer only where the record's stamp is its own.
  const isNewer = row.exported!.updatedAt === Math.max(before.updatedAt, before.createdAt);
  const known = editedFields(values, row.exported!.check)?.filter(isInFile);
  const edited = known ?? differing.filter((key) => isNewer && !UNSTAMPED.includes(key));
  if (!known && edited.length < differing.length) {
    note('The file has no Check for it, so what may be newer in the app stays.');
  }
  if (edited.includes('initialAmount')) note('An initial amount stays. Edit the balance.');
  let edit: Edit = { leveled: row.left !== null && edited.includes('balance') };
  for (const key of edited.filter((key) => differing.includes(key))) {
    if (key === 'rating' || key === 'color') {
      const traits = withInherited({}, { ...before, ...edit });
      edit = { ...edit, ...withTrait(traits, key, values[key] ?? null, sheet.context.now) };
    } else if (key !== 'balance') edit = { ...edit, [key]: values[key] };
  }
  return edit;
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

/**
 * Null if the row changes nothing. `edited` says which of its `cellHashes` are new to the record, and
 * is null if the record has taken in no row yet.
 */
export function changeOf(
  record: Fragrance,
  row: FragranceRow,
  edited: boolean[] | null,
  ledger: Ledger,
  sheet: SheetReader,
): Change | null {
  const { draft, left, exported } = row;
  const { context } = sheet;
  const note: Note = (message) => sheet.tell(row.row, 'note', message);
  const isOwn = exported?.id === record.id;
  // An export's row that is unedited, or that is of another record, has nothing newer to say.
  if (isOwn && editedFields({ ...draft, balance: left }, exported.check)?.length === 0) return null;
  if (exported && !isOwn && (record.size !== null || draft.size === null)) return null;
  const shown = (size: Amount | null, entries: Ledger, balance: Amount): Amount | null =>
    capacityOf(size, entries).tracked ? balance : null;
  const before = { ...record, balance: shown(record.size, ledger, balanceOf(ledger)) };
  const { leveled, ...details } = isOwn
    ? exportEdit(before, row, sheet, note)
    : sheetEdit(record, row, edited, ledger, note);

  let next = revised(record, details, context);
  const sized = next.size !== record.size && !(leveled && record.size === null);
  const entries = sized ? resized(record, next.size, draft.initialAmount, ledger, context) : [];
  const held = (more: Ledger = []): Amount => reckon([...ledger, ...entries, ...more]).balance;
  const level =
    leveled && next.size !== null ? importedLevel([...ledger, ...entries], row, context) : [];
  if (before.balance === null || held(level) !== held()) entries.push(...level);
  else if (level.length && held() !== left)
    note('Yours has a level that is no older, which stays.');
  const isRefilled = balanceOf(ledger) <= 0 && held() > 0 && (isOwn || draft.status === 'owned');
  if (isRefilled && record.status === 'finished' && next.status === 'finished') {
    next = { ...next, status: 'owned', goneOn: null };
  }
  const after = { ...next, balance: shown(next.size, [...ledger, ...entries], held()) };
  const differing = differingFields(before, after);
  if (!differing.length) return null;
  // A new stamp would beat another device's edit of the details.
  if (differing.every((key) => UNSTAMPED.includes(key))) after.updatedAt = record.updatedAt;
  const refusal = fragranceEdit.safeParse(next).error?.issues[0]?.message;
  if (refusal) note(`It is not changed. ${refusal}`);
  return refusal ? null : { row, before, after, entries };
}
