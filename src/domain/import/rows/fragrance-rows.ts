import { TAG_SEPARATOR } from '@/domain/export/columns';
import { checked, fields } from '@/domain/fields';
import { fragranceDraft, type FragranceDraft } from '@/domain/fragrances';
import type { Amount, Dataset, Day, Instant } from '@/domain/model';
import { RuleError } from '@/domain/rule-error';
import { readSettings } from '@/domain/settings';
import { remembered } from '@/lib/memoize';
import { mapped, type Work } from '@/lib/work';

import { readQuantity } from '../cells/counts';
import { dateReader } from '../cells/dates';
import { formatAmongConcentrations, formatOfSize, readConcentration } from '../cells/kinds';
import { levelReader, type Level } from '../cells/levels';
import { UNKNOWN_HOUSE } from '../cells/names';
import { readSprayRate, sizeReader } from '../cells/volumes';
import { readId, readInstant } from '../columns/own-export';
import { checkRowCount } from '../limits';
import { quoted } from '../problems';
import { isNo, isYes } from '../vocabulary/value-words';
import { textChecks } from './checked-text';
import { kindReader } from './container-kind';
import { scentReader, type Scent } from './scent-reader';
import type { RowReader, SheetReader } from './sheet-reader';

/** One container. A row with a quantity of two gives two. */
export interface FragranceRow {
  row: number;
  draft: FragranceDraft;
  /** What was seen in the container, if the sheet says. */
  left: Amount | null;
  formatGuessed: boolean;
  /** What the app's own export says besides. */
  exported?: { id: string | null; createdAt: Instant | null; updatedAt: Instant | null };
}

function tagReader(sheet: SheetReader): (row: RowReader) => string[] {
  const columns = sheet.columnsOf('tags');
  function tagsIn(text: string, nth: number): string[] {
    if (sheet.ownExport) return text.split(TAG_SEPARATOR);
    // A column of ticks under "Winter" is that tag.
    if (!text || isNo(text)) return [];
    return isYes(text) ? [sheet.columnName(columns[nth]!)] : text.split(/[;,|\n]|(?:^|\s)#/);
  }
  const read = remembered((cells) => checked(fields.tags, cells.split('\0').flatMap(tagsIn)));
  return (row) => read(columns.map((_, nth) => row.text('tags', nth)).join('\0'));
}

function amountAt(level: Level, size: Amount | null): Amount | null {
  if ('amount' in level) return level.amount;
  return size === null ? null : Math.round(size * level.share);
}

function amountOf(
  row: RowReader,
  role: 'left' | 'initial',
  level: Level | null,
  size: Amount | null,
): Amount | null {
  const amount = level && amountAt(level, size);
  if (level && amount === null) row.doubt(role, 'can’t be turned into ml without a size.');
  return amount;
}

export function* readFragranceRows(
  sheet: SheetReader,
  sheetName: string,
  data: Dataset,
): Work<FragranceRow[]> {
  const { ask, ownExport } = sheet;
  const { defaultMlPerSpray } = readSettings(data.settings);
  const readScent = scentReader(sheet, data.fragrances);
  yield;
  const readSize = remembered(sizeReader(sheet.texts('size'), sheet.heading('size').unit, ask));
  const [sizeColumn = -1] = sheet.columnsOf('size');
  function* levelsOf(role: 'left' | 'initial'): Work<ReturnType<typeof levelReader>> {
    const [column = -1] = sheet.columnsOf(role);
    const filled = sheet.rows.filter((row) => !row.aside && row.cells[column]);
    const cells = yield* mapped(filled, ({ cells }) => ({
      text: cells[column]!,
      size: readSize(cells[sizeColumn] ?? '').value?.size ?? null,
    }));
    const readLevel = levelReader({ heading: sheet.heading(role), cells }, ask);
    yield;
    return remembered(readLevel);
  }
  const check = textChecks();
  const read = {
    concentration: remembered(readConcentration),
    typeFormat: remembered(formatAmongConcentrations),
    kind: kindReader(sheet, sheetName),
    tags: tagReader(sheet),
    quantity: remembered(readQuantity),
    left: yield* levelsOf('left'),
    initial: yield* levelsOf('initial'),
    date: remembered(
      yield* dateReader([...sheet.texts('acquired'), ...sheet.texts('opened')], sheet.today, ask),
    ),
  };

  function scentOf(row: RowReader): Scent {
    const [house, name] = [row.text('house'), row.text('name')];
    if (!name) throw new RuleError('It has no name.');
    const scent = ownExport ? { house, name, typedName: name } : readScent(house, name);
    if (!scent.house) row.report(`It has no house, so it goes under ${quoted(UNKNOWN_HOUSE)}.`);
    return scent;
  }

  function pastDay(row: RowReader, role: 'acquired' | 'opened'): Day | null {
    const day = row.read(role, read.date)?.day ?? null;
    if (ownExport || !day || day <= sheet.today) return day;
    row.doubt(role, 'is in the future, so it is not set.');
    return null;
  }

  function readRow(row: RowReader): FragranceRow[] {
    const { status, ...kind } = read.kind(row);
    const scent = scentOf(row);
    const concentration =
      row.read('concentration', read.concentration) ?? scent.concentration ?? null;
    const sizeInName = scent.sizeText ? readSize(scent.sizeText).value : null;
    const sized = row.read('size', readSize) ?? sizeInName;
    const size = sized?.size ?? null;
    const format =
      kind.format ??
      sized?.format ??
      read.typeFormat(row.text('concentration')) ??
      scent.format ??
      kind.groupFormat;
    const levelInName =
      scent.leftText && !row.text('left') ? read.left(scent.leftText).value : null;
    const leftInName = levelInName && amountAt(levelInName, size);
    // Where the name and a column disagree, neither is thrown away.
    const nameAgrees =
      (scent.concentration ?? concentration) === concentration &&
      (scent.format ?? format) === format &&
      (!scent.sizeText || (size !== null && sizeInName?.size === size)) &&
      (!scent.leftText || leftInName !== null);

    const left =
      amountOf(row, 'left', row.read('left', read.left), size) ?? sized?.left ?? leftInName;
    if (!ownExport && left !== null && left > (size ?? Infinity))
      row.report('More is left than its size.');
    if (!ownExport && left !== null && left < 0) row.report('The amount left is below zero.');
    const initialAmount = amountOf(row, 'initial', row.read('initial', read.initial), size);
    const acquiredOn = pastDay(row, 'acquired');
    let openedOn = pastDay(row, 'opened');
    if (acquiredOn && openedOn && openedOn < acquiredOn) {
      row.doubt('opened', 'is before the acquired date, so it is not set.');
      openedOn = null;
    }
    const quantity = row.read('quantity', read.quantity) ?? sized?.quantity ?? 1;
    const draft = {
      house: check.house(scent.house || UNKNOWN_HOUSE),
      name: check.name(nameAgrees ? scent.name : scent.typedName),
      concentration,
      format: format ?? formatOfSize(size),
      size,
      status,
      acquiredOn,
      openedOn,
      tags: read.tags(row),
      sprayRate: row.read('sprayRate', readSprayRate) ?? defaultMlPerSpray,
      initialAmount,
      notes: check.notes(row.notes()),
    };
    // In an export the size may have been edited since the initial amount was held against it.
    if (initialAmount !== null)
      checked(fragranceDraft, ownExport ? { ...draft, size: null } : draft);
    const exported = ownExport
      ? {
          id: readId(row.text('id')),
          createdAt: readInstant(row.text('createdAt')),
          updatedAt: readInstant(row.text('updatedAt')),
        }
      : undefined;
    return Array.from({ length: quantity }, () => ({
      row: row.number,
      draft,
      left,
      formatGuessed: !format,
      exported,
    }));
  }

  const containers = yield* sheet.readRows(readRow);
  checkRowCount(containers.length);
  return containers;
}
