import { CHECKED_FIELDS } from '@/domain/export/cell-check';
import { FRAGRANCE_COLUMNS } from '@/domain/export/columns';
import { fullName } from '@/domain/labels';
import type { Dataset, Fragrance } from '@/domain/model';
import { matchKey } from '@/domain/text/text';
import type { CommandContext } from '@/domain/time/command-context';
import { remembered } from '@/lib/memoize';
import { filtered, groupedBy, mapped, type Work } from '@/lib/work';

import { FORMAT_RULE } from '../cells/kinds';
import { readName, UNKNOWN_HOUSE } from '../cells/names';
import { counted, fileNote } from '../problems';
import type { ImportDraft } from '../rows/draft';
import { readFragranceRows, type FragranceRow } from '../rows/fragrance-rows';
import { respeller } from '../rows/likely-names';
import type { SheetReader } from '../rows/sheet-reader';
import { changeOf, type Change } from './changes';
import type { Comparison, Facts } from './pair-off';
import type { ImportPlan } from './plan';
import { markOf, memoryOf, recognise, type Claim, type Memory } from './recognise';

type Item = FragranceRow & Claim;
type Identity = Pick<Fragrance, 'house' | 'name' | 'concentration' | 'format' | 'size' | 'status'>;

function identityOf(of: Identity & Pick<Fragrance, 'acquiredOn'>, key: typeof matchKey): Facts {
  const { concentration, format, size, status, acquiredOn } = of;
  return [key(of.house), key(of.name), [concentration, format, size, status, acquiredOn].join()];
}

export function withClaim(row: FragranceRow, key = matchKey): Item {
  const said = `imported fragrance ${identityOf(row.draft, key).join('\n')}`;
  return { ...row, said, id: row.exported?.id ?? null };
}

function comparisons(
  key: typeof matchKey,
  idOf: (item: Item) => string,
  { settled }: Memory,
): Comparison<Item, Fragrance>[] {
  const named = remembered(readName);
  const scentOf = ({ house, name, concentration }: Identity): Facts => [
    key(named(name).name),
    key(house) === key(UNKNOWN_HOUSE) ? null : key(house),
    concentration ?? named(name).concentration ?? null,
  ];
  // A row of a plain list says less than its record, and a record made for a wear less than its row.
  const known: Comparison<Item, Fragrance> = [
    ({ draft, formatGuessed, sizeGuessed }) => [
      ...scentOf(draft),
      sizeGuessed ? null : draft.size,
      formatGuessed ? null : draft.format,
      draft.status,
    ],
    (record) => [...scentOf(record), record.size, record.format, record.status],
  ];
  const completing: Comparison<Item, Fragrance> = [
    ({ draft }) => [...scentOf(draft), +(draft.size !== null), draft.format, draft.status],
    (record) => [
      ...scentOf(record),
      record.size === null ? 1 : -1,
      record.format === 'bottle' ? null : record.format,
      record.status === 'owned' ? null : record.status,
    ],
  ];
  return [
    // A row that was copied in a spreadsheet has the id of another.
    [({ id, draft }) => [id ?? '', draft.name], ({ id, name }) => [id, name]],
    [({ id }) => [id ?? ''], ({ id }) => [id]],
    // A bottle that was sold since its import goes to a row that says so, if there is one.
    [(item) => [idOf(item), item.draft.status], ({ id, status }) => [id, status]],
    [({ draft }) => identityOf(draft, key), (record) => identityOf(record, key)],
    [(item) => [idOf(item)], ({ id }) => [id]],
    known,
    completing,
    // The record that an earlier import found for this row may have been finished or resized since.
    [({ draft, said }) => [...scentOf(draft), +settled(said)], (record) => [...scentOf(record), 1]],
  ];
}

export function* planFragrances(
  sheet: SheetReader,
  draft: ImportDraft,
  data: Dataset,
  context: CommandContext,
): Work<Partial<ImportPlan>> {
  const [key, memory] = [remembered(matchKey), memoryOf(data, draft)];
  const items = yield* mapped(yield* readFragranceRows(sheet, data), (row) => withClaim(row, key));
  yield 0.7;
  const respell = respeller(sheet.ownExport ? [] : data.fragrances, sheet.ask);
  const found = yield* recognise(
    items,
    data.fragrances,
    (idOf) => comparisons(key, idOf, memory),
    memory,
    (unknown) =>
      mapped(unknown, (item) => {
        const meant = data.fragrances.length > 0 && respell(item.draft, item.row);
        return meant ? { ...item, draft: { ...item.draft, ...meant } } : item;
      }),
  );

  const ledgers = yield* groupedBy(
    found.present.length ? data.entries : [],
    (entry) => entry.fragranceId,
  );
  const exportedFields = CHECKED_FIELDS.filter(
    (field) => draft.layout.roles[draft.table.headings.indexOf(FRAGRANCE_COLUMNS[field])],
  );
  const changed: Change[] = [];
  const present = yield* filtered(found.present, ([item, record]) => {
    const note = (message: string): unknown =>
      sheet.problems.push({ row: item.row, outcome: 'note', message });
    const change =
      record && changeOf(record, item, ledgers.get(record.id)!, { exportedFields, note }, context);
    return !change || memory.settled(...changeParts(change)) || !changed.push(change);
  });

  const guessed = found.added.filter(({ formatGuessed }) => formatGuessed).map(({ row }) => row);
  const rule = `The format of ${counted(guessed.length, 'fragrance')} is guessed: ${FORMAT_RULE}.`;
  if (guessed.length) sheet.problems.push(fileNote(rule, guessed));
  return {
    fragrances: found.added,
    changed,
    marks: yield* mapped(found.alike, ({ said }) => markOf(said)),
    present: present.map(([{ row, draft }, record]) => ({
      row,
      label: fullName(draft),
      typed: draft,
      containers: record ? [record] : [],
    })),
  };
}

/** What is remembered of a change that the person mended or left out. */
export function changeParts({ before, row }: Change): string[] {
  return [before.id, JSON.stringify([row.draft, row.left, row.exported])];
}
