import { idOf } from '@/domain/ids';
import { fullName, STATUS_LABELS } from '@/domain/labels';
import type { Fragrance } from '@/domain/model';
import { matchKey } from '@/domain/text/text';
import { remembered } from '@/lib/memoize';
import { filtered, mapped, type Work } from '@/lib/work';

import { FORMAT_RULE } from '../cells/kinds';
import { readName, UNKNOWN_HOUSE } from '../cells/names';
import { counted, quoted } from '../findings';
import { readFragranceRows, type FragranceRow } from '../rows/fragrance-rows';
import { NAME_QUESTION, respeller } from '../rows/likely-names';
import type { SheetReader } from '../rows/sheet-reader';
import { changeOf, ledgersOf, type Change } from './changes';
import { cellHashes, lastRowMark, lastRows } from './last-row';
import type { ImportPlan } from './plan';
import {
  markOf,
  numbering,
  pairOff,
  recognise,
  type Claim,
  type Comparison,
  type Facts,
} from './recognise';

/** `ownedId` is its id from an earlier file, in which the rows that have gone since said Owned. */
type Item = FragranceRow & Claim & { ownedId?: string };
type Identity = Pick<Fragrance, 'house' | 'name' | 'concentration' | 'format' | 'size' | 'status'>;

const GOES_BACK = 'An earlier file said just this, so yours stays as it is.';

function identityOf(of: Identity & Pick<Fragrance, 'acquiredOn'>, key: typeof matchKey): Facts {
  const { concentration, format, size, status, acquiredOn } = of;
  return [key(of.house), key(of.name), [concentration, format, size, status, acquiredOn].join()];
}

export function withClaim(row: FragranceRow, key = matchKey): Item {
  const said = `imported fragrance ${identityOf(row.draft, key).join('\n')}`;
  return { ...row, said, id: row.exported?.id ?? null };
}

/** Marks that a row was taken in with these cells. Until they change, it changes nothing again. */
export function cellsMark({ firstId, draft, left, exported }: Item, about = ''): string {
  const own = [draft.rating, draft.openedOn, draft.tags.join().toLowerCase(), draft.notes];
  return markOf(firstId!, about, JSON.stringify([left, exported ? [draft, exported] : own]));
}

function itemsOf(rows: FragranceRow[], records: Fragrance[], key: typeof matchKey): Work<Item[]> {
  const gone = records.length ? rows.filter(({ draft }) => draft.status !== 'owned') : [];
  const names = new Set(gone.map(({ draft }) => key(draft.name)));
  const [held, nextId] = [new Set(records.map(idOf)), numbering()];
  return mapped(rows, (row) => {
    const [item, { draft }] = [withClaim(row, key), row];
    if (!names.has(key(draft.name))) return item;
    // One that was imported as gone never had such an id.
    if (draft.status !== 'owned' && held.has(nextId(item))) return item;
    const owned = withClaim({ ...row, draft: { ...draft, status: 'owned' } }, key);
    return { ...item, ownedId: nextId(owned) };
  });
}

export function* planFragrances(sheet: SheetReader): Work<Partial<ImportPlan>> {
  const { data, ask } = sheet;
  const [key, named] = [remembered(matchKey), remembered(readName)];
  const items = yield* itemsOf(yield* readFragranceRows(sheet), data.fragrances, key);
  const lastRowOf = lastRows(data.tombstones);
  yield 0.7;

  const scentOf = ({ house, name, concentration }: Identity): Facts => [
    key(named(name).name),
    key(house) === key(UNKNOWN_HOUSE) ? null : key(house),
    concentration ?? named(name).concentration ?? null,
  ];
  // A row of a plain list says less than its record, and a record made for a wear less than its row.
  const ofRow = ({ draft, formatGuessed, sizeGuessed }: Item): Facts => [
    ...scentOf(draft),
    sizeGuessed ? null : draft.size,
    formatGuessed ? null : draft.format,
  ];
  const ofRecord = (record: Fragrance): Facts => [...scentOf(record), record.size, record.format];
  const cellsOfRow = (item: Item): Facts => [...identityOf(item.draft, key), ...cellHashes(item)];
  const cellsOfRecord = (one: Fragrance): Facts => [...identityOf(one, key), ...lastRowOf(one.id)];
  const comparisons: Comparison<Item, Fragrance>[] = [
    // A row that was copied in a spreadsheet has the id of another.
    [({ id, draft }) => [id ?? '', draft.name], ({ id, name }) => [id, name]],
    [({ id }) => [id ?? ''], ({ id }) => [id]],
    // Of like containers, one whose row is as it was stays with that row, wherever it stands now.
    [(item) => [item.firstId!, ...cellsOfRow(item)], (one) => [one.id, ...cellsOfRecord(one)]],
    [cellsOfRow, cellsOfRecord],
    [({ ownedId = '', draft }) => [ownedId, draft.status], ({ id, status }) => [id, status]],
    // A bottle that was sold since its import goes to a row that says so, if there is one.
    [({ firstId, draft }) => [firstId!, draft.status], ({ id, status }) => [id, status]],
    [({ draft }) => identityOf(draft, key), (record) => identityOf(record, key)],
    [({ firstId }) => [firstId!], ({ id }) => [id]],
    [(item) => [...ofRow(item), item.draft.status], (one) => [...ofRecord(one), one.status]],
    // A record without a size is completed from its row.
    [
      ({ draft }) => [...scentOf(draft), +(draft.size !== null), draft.format, draft.status],
      (record) => [
        ...scentOf(record),
        record.size === null ? 1 : -1,
        record.format === 'bottle' ? null : record.format,
        record.status === 'owned' ? null : record.status,
      ],
    ],
  ];

  /** A new row may be a misspelt one, or be of a container here that has gone since. */
  function* asMeant(unknown: Item[], free: Fragrance[]): Work<Item[]> {
    if (sheet.ownExport || !data.fragrances.length) return unknown;
    const respell = respeller(data.fragrances, ask);
    const meant = yield* mapped(unknown, (item) => {
      const spelling = respell(item.draft, item.row);
      return spelling ? { ...item, draft: { ...item.draft, ...spelling } } : item;
    });
    const gone = meant.filter(({ draft }) => draft.status !== 'owned');
    const others = yield* pairOff(gone, free, [
      [({ ownedId = '' }) => [ownedId], ({ id }) => [id]],
      [ofRow, ofRecord],
    ]);
    return meant.map((item) => {
      const record = others.get(item);
      if (!record || record.status === item.draft.status) return item;
      const [was, is] = [STATUS_LABELS[record.status], STATUS_LABELS[item.draft.status]];
      const meaning = ask({
        id: `${NAME_QUESTION}gone`,
        row: item.row,
        text: `Rows such as ${quoted(fullName(record))} say ${is}, and yours is ${was}. Is it yours?`,
        options: { same: ['Yes', `Yours becomes ${is}`], other: ['No', 'Another container'] },
        assumed: 'other',
      });
      return meaning === 'same' ? { ...item, id: record.id, hasGone: true } : item;
    });
  }
  const found = yield* recognise(sheet, items, data.fragrances, comparisons, asMeant);

  const ledgers = yield* ledgersOf(found.present.length ? data.entries : []);
  const [changed, marks]: [Change[], string[]] = [[], found.links];
  const present = yield* filtered(found.present, ([item, record]) => {
    if (!record) return true;
    const last = lastRowOf(record.id);
    const edited = cellHashes(item).map((hash, nth) => hash !== last[nth]);
    // A row that is known can still be new to a record that lacks its size or status.
    const isNewTo = item.hasGone || (record.size === null && item.draft.size !== null && edited[0]);
    const mark = cellsMark(item, isNewTo ? record.id : '');
    if (sheet.marks.has(mark)) {
      // It may be an older file, or a decant that was refilled.
      const goesBack = !item.exported && last.length > 0 && edited.includes(true);
      if (goesBack) sheet.tell(item.row, 'note', GOES_BACK);
      return true;
    }
    if (!item.exported) marks.push(isNewTo ? cellsMark(item) : mark, lastRowMark(item, record.id));
    const ledger = ledgers.get(record.id)!;
    const change = changeOf(record, item, last.length ? edited : null, ledger, sheet);
    return !change || !changed.push({ ...change, mark });
  });

  const guessed = found.added.filter(({ formatGuessed }) => formatGuessed).map(({ row }) => row);
  const rule = `The format of ${counted(guessed.length, 'fragrance')} is guessed: ${FORMAT_RULE}.`;
  if (guessed.length) sheet.note(rule, guessed);
  return {
    fragrances: found.added,
    changed,
    marks,
    present: present.map(([{ row, draft }, record]) => ({
      row,
      label: fullName(draft),
      typed: draft,
      containers: record ? [record] : [],
    })),
  };
}
