import { FRAGRANCE_COLUMNS } from '@/domain/export/columns';
import { checked, fields } from '@/domain/fields';
import { fragranceDraft, type FragranceDraft } from '@/domain/fragrances';
import {
  LIQUID_COLORS,
  type Amount,
  type ContainerFormat,
  type Day,
  type Status,
} from '@/domain/model';
import { RuleError } from '@/domain/rule-error';
import { readSettings } from '@/domain/settings';
import { remembered } from '@/lib/memoize';
import { mapped, type Work } from '@/lib/work';

import { readQuantity } from '../cells/counts';
import { looksLikeDate } from '../cells/date-spellings';
import { dateReader } from '../cells/dates';
import {
  formatAmongConcentrations,
  formatOfSize,
  readConcentration,
  readFormat,
  readStatus,
  tagsIn,
} from '../cells/kinds';
import { namesIn, UNKNOWN_HOUSE } from '../cells/names';
import { levelReader, readSprayRate, sizeReader, type Level } from '../cells/volumes';
import { exportedOf, type Exported } from '../columns/own-export';
import { quoted } from '../findings';
import { checkRowCount } from '../limits';
import { filled, unreadable, type Cell, type CellReader } from '../row';
import {
  groupIn,
  isNo,
  isPlaceholder,
  isYes,
  saysMore,
  statusesOfWord,
} from '../vocabulary/value-words';
import { scentReader, speller, type Scent } from './scent-reader';
import { starsReader, type RowReader, type SheetReader } from './sheet-reader';

/** One container. A row with a quantity of two gives two. */
export interface FragranceRow {
  row: number;
  draft: FragranceDraft;
  /** What was seen in the container, if the sheet says. */
  left: Amount | null;
  formatGuessed: boolean;
  /** The row gave no size, so the amount left stands for it. */
  sizeGuessed?: boolean;
  /** The person has said that its status is the new one of a container that is here. */
  hasGone?: boolean;
  /** What the app's own export says besides. */
  exported?: Exported;
}

/** `format` is what the row's own cells say, and `groupFormat` what stands above it. */
type ContainerKind = { status: Status; format?: ContainerFormat; groupFormat?: ContainerFormat };

/** Reads status and format, which stand in a cell, as a tick under a heading, or above the row. */
function kindReader(sheet: SheetReader): (row: RowReader) => ContainerKind {
  const statusOf = remembered((word) => readStatus(word, sheet.ask));
  const [formatOf, tickOf] = [remembered(readFormat), remembered(groupIn)];
  const sheetGroup = sheet.titles.map(groupIn).find(Boolean);

  /** A tick or a date under "Sold" is that word. A "no" there says nothing, but under "Owned" it does. */
  function wordsOf(row: RowReader, role: 'status' | 'format'): string[] {
    return sheet.columnsOf(role).map((column, nth) => {
      const [heading, text] = [tickOf(sheet.columnName(column)), row.text(role, nth)];
      const isDate = heading && looksLikeDate(text);
      if (isDate || (role === 'status' && saysMore(text))) {
        row.doubt(role, `was read as ${isDate ? heading : 'owned'}.`, nth);
      }
      if (!heading || statusesOfWord(heading).includes('owned')) return text;
      return isDate || isYes(text) ? heading : isNo(text) ? '' : text;
    });
  }

  return (row) => {
    const own = filled(wordsOf(row, 'status')).map(statusOf);
    const above = filled([row.group ?? '', sheetGroup ?? '']).map(statusOf);
    const stated =
      own.find(({ status }) => status && status !== 'owned') ??
      [...own, ...above].find(({ status }) => status);
    const { status = 'owned', word = '' } = stated ?? {};
    if (status === 'skip') throw new RuleError(`You skip the status ${quoted(word)}.`);
    let format: ContainerFormat | undefined;
    wordsOf(row, 'format').forEach((word, nth) => {
      if (!word) return;
      const { value, doubt } = formatOf(word);
      format ??= value ?? undefined;
      const said =
        value && value !== format ? `is not used, since the row is a ${format} already.` : doubt;
      if (said) row.doubt('format', said, nth);
    });
    format ??= own.find((one) => one.format)?.format;
    return { status, format, groupFormat: above.find((one) => one.format)?.format };
  };
}

function tagReader(sheet: SheetReader): (row: RowReader) => string[] {
  const spelled = speller(sheet.data.fragrances.flatMap(({ tags }) => tags));
  const readers = sheet.columnsOf('tags').map((column) => {
    const heading = sheet.columnName(column).replace(/\?$/, '');
    const isExact = sheet.ownExport && heading === FRAGRANCE_COLUMNS.tags;
    return (text: string): Cell<string[]> => {
      // A column of ticks under "Winter" is that tag.
      const typed = isYes(text) ? [heading] : isNo(text) || isPlaceholder(text) ? [] : tagsIn(text);
      const { data } = fields.tags.safeParse(isExact ? [text] : typed.map(spelled));
      return data ? { value: data } : unreadable('is too long for a tag.');
    };
  });
  return (row) => [...new Set(readers.flatMap((read, nth) => row.read('tags', read, nth) ?? []))];
}

function amountAt(level: Level | null, size: Amount | null): Amount | null {
  if (level?.share === undefined) return level?.amount ?? null;
  return size === null ? null : Math.round(size * level.share);
}

export function* readFragranceRows(sheet: SheetReader): Work<FragranceRow[]> {
  const { ask, ownExport } = sheet;
  const { defaultMlPerSpray } = readSettings(sheet.data.settings);
  const readScent = scentReader(sheet);
  yield;
  const titleUnit = /^(?!.*\bml\b).*\b(oz|ounces)\b/i.test(sheet.titles.join(' ')) ? 'oz' : null;
  const readSize = sizeReader(sheet.texts('size'), sheet.heading('size').unit ?? titleUnit, ask);
  const sizeOf = remembered(readSize);
  const [sizeColumn = -1] = sheet.columnsOf('size');
  function* levelsOf(role: 'left' | 'initial'): Work<CellReader<Level>> {
    const [column = -1] = sheet.columnsOf(role);
    const filled = sheet.rows.filter((row) => !row.aside && row.cells[column]);
    const cells = yield* mapped(filled, ({ number, cells }) => ({
      row: number,
      text: cells[column]!,
      size: sizeOf(cells[sizeColumn] ?? '').value,
    }));
    return levelReader(sheet.heading(role), cells, ask);
  }
  const dates = [...sheet.texts('acquired'), ...sheet.texts('opened')];
  const read = {
    house: remembered((text) => checked(fields.house, text)),
    name: remembered((text) => checked(fields.name, text)),
    typeFormat: remembered(formatAmongConcentrations),
    kind: kindReader(sheet),
    tags: tagReader(sheet),
    rating: starsReader(sheet, 0.5),
    left: yield* levelsOf('left'),
    initial: yield* levelsOf('initial'),
    date: yield* dateReader(dates, sheet.today, ask),
  };

  /** A line of a list can name several: "Dior: Sauvage, Dune". */
  function scentsOf(row: RowReader): Scent[] {
    const [house, name] = [row.text('house'), row.text('name')];
    if (!name) throw new RuleError('It has no name.');
    const whole = ownExport ? { house, name, typedName: name } : readScent(house, name);
    const [first, ...rest] = sheet.draft.table.isList ? namesIn(whole.typedName) : [];
    const others = rest.map((text) => readScent(house, text));
    if (!rest.length || !(house || rest.length > 1 || others[0]!.house)) return [whole];
    const meaning = ask({
      id: 'commas',
      text: `Do commas part fragrances, as in ${quoted(name)}?`,
      options: { several: ['Yes', `${rest.length + 1} fragrances`], one: ['No', 'One fragrance'] },
      assumed: 'several',
    });
    if (meaning === 'one') return [whole];
    const shared = others.some((scent) => scent.house) ? house : (whole.house ?? '');
    return [readScent(whole.house ?? '', first!), ...rest.map((text) => readScent(shared, text))];
  }

  function pastDay(row: RowReader, role: 'acquired' | 'opened' | 'goneOn'): Day | null {
    const day = row.read(role, read.date)?.day ?? null;
    if (ownExport || !day || day <= sheet.today) return day;
    row.doubt(role, 'is in the future, so it is not set.');
    return null;
  }

  function containersOf(row: RowReader, scent: Scent): FragranceRow[] {
    const { status, ...kind } = read.kind(row);
    if (!scent.house) row.report(`It has no house, so it goes under ${quoted(UNKNOWN_HOUSE)}.`);
    const concentration =
      row.read('concentration', readConcentration) ?? scent.concentration ?? null;
    const sizeInName = scent.sizeText ? sizeOf(scent.sizeText).value : null;
    const sized = row.read('size', readSize) ?? sizeInName;
    const level = row.read('left', read.left);
    const levelInName =
      scent.leftText && !row.text('left') ? read.left(scent.leftText).value : null;
    const size = sized?.size ?? (level ?? levelInName)?.size ?? null;
    const leftInName = size === null ? levelInName?.amount || null : amountAt(levelInName, size);
    const format =
      kind.format ??
      sized?.format ??
      read.typeFormat(row.text('concentration')) ??
      scent.format ??
      kind.groupFormat;
    const quantity = row.read('quantity', readQuantity) ?? sized?.quantity ?? scent.quantity ?? 1;
    // Where the name and a column disagree, neither is thrown away.
    const nameAgrees =
      (scent.concentration ?? concentration) === concentration &&
      (scent.format ?? format) === format &&
      (scent.quantity ?? sizeInName?.quantity ?? quantity) === quantity &&
      (!scent.sizeText || (size !== null && sizeInName?.size === size)) &&
      (!sizeInName?.left || (sized === sizeInName && !level)) &&
      (!scent.leftText || leftInName !== null);
    // The 33 of "Santal 33/50ml" and the 5 of "Chanel 5 x 50ml" could be part of the name.
    const figure = sizeInName?.left || sizeInName?.quantity || scent.quantity || scent.leftText;
    if (nameAgrees && figure) {
      const [typed, name] = [quoted(scent.typedName), quoted(scent.name)];
      row.report(`${typed} is read as ${name} with a count or an amount left.`);
    }

    function inMl(role: 'left' | 'initial', typed: Level | null): Amount | null {
      const amount = amountAt(typed, size);
      if (typed && amount === null) row.doubt(role, 'can’t be turned into ml without a size.');
      return amount;
    }
    let left = inMl('left', level) ?? sized?.left ?? leftInName;
    // A balance is shown only against a size.
    const sizeGuessed = !ownExport && size === null && left !== null && left > 0;
    if (!ownExport) {
      if (size !== null) left ??= status === 'finished' ? 0 : null;
      if (sizeGuessed) row.report('It gives no size, so the amount left is taken for it.');
      else if (size === null && left !== null) row.doubt('left', 'is not tracked without a size.');
      else if ((left ?? 0) > (size ?? 0)) row.report('More is left than its size.');
      else if ((left ?? 0) < 0) row.report('The amount left is below zero.');
      if (size === null && !sizeGuessed) left = null;
    }
    const initialAmount = inMl('initial', row.read('initial', read.initial));
    const acquiredOn = pastDay(row, 'acquired');
    let openedOn = pastDay(row, 'opened');
    if (acquiredOn && openedOn && openedOn < acquiredOn) {
      row.doubt('opened', 'is before the acquired date, so it is not set.');
      openedOn = null;
    }
    const draft = {
      house: read.house(scent.house || UNKNOWN_HOUSE),
      name: read.name(nameAgrees ? scent.name : scent.typedName),
      concentration,
      format: format ?? formatOfSize(size),
      size: sizeGuessed ? left : size,
      status,
      rating: row.read('rating', read.rating),
      color: LIQUID_COLORS.find((color) => color === row.text('color').toLowerCase()) ?? null,
      goneOn: pastDay(row, 'goneOn'),
      acquiredOn,
      openedOn,
      tags: read.tags(row),
      sprayRate: row.read('sprayRate', readSprayRate) ?? defaultMlPerSpray,
      initialAmount,
      notes: row.notes(),
    };
    // In an export the size may have been edited since the initial amount was held against it.
    const held = ownExport ? { ...draft, size: null } : draft;
    if (initialAmount !== null) checked(fragranceDraft, held);
    const exported = ownExport ? exportedOf(row.text) : undefined;
    const one = { row: row.number, draft, left, formatGuessed: !format, sizeGuessed, exported };
    return Array<FragranceRow>(quantity).fill(one);
  }

  const containers = yield* sheet.readRows((row) =>
    scentsOf(row).flatMap((scent) => containersOf(row, scent)),
  );
  checkRowCount(containers.length);
  return containers;
}
