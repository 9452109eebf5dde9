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
import type { ImportPlan } from './plan';
import { markOf, pairOff, recognise, type Claim, type Comparison, type Facts } from './recognise';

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

/** Marks that a row was taken in with these cells. Until they change, it changes nothing again. */
export function cellsMark({ said, draft, left, exported }: Item, about = ''): string {
  const own = [draft.rating, draft.openedOn, draft.tags.join().toLowerCase(), draft.notes];
  return markOf(said, about, JSON.stringify([left, exported ? [draft, exported] : own]));
}

export function* planFragrances(sheet: SheetReader): Work<Partial<ImportPlan>> {
  const { data, ask } = sheet;
  const [key, named] = [remembered(matchKey), remembered(readName)];
  const items = yield* mapped(yield* readFragranceRows(sheet), (row) => withClaim(row, key));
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
  const comparisons: Comparison<Item, Fragrance>[] = [
    // A row that was copied in a spreadsheet has the id of another.
    [({ id, draft }) => [id ?? '', draft.name], ({ id, name }) => [id, name]],
    [({ id }) => [id ?? ''], ({ id }) => [id]],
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
    const others = yield* pairOff(gone, free, [[ofRow, ofRecord]]);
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
    // A row that is known can still be new to a record that lacks its size or status.
    const isNewTo = item.hasGone || (record.size === null && item.draft.size !== null);
    const mark = cellsMark(item, isNewTo ? record.id : '');
    if (sheet.marks.has(mark)) return true;
    if (!item.exported) marks.push(isNewTo ? cellsMark(item) : mark);
    const change = changeOf(record, item, ledgers.get(record.id)!, sheet);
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
