import type { ContainerFormat, Status } from '@/domain/model';
import { RuleError } from '@/domain/rule-error';
import { remembered } from '@/lib/memoize';

import { looksLikeDate } from '../cells/dates';
import { readFormat, readStatus } from '../cells/kinds';
import { quoted } from '../problems';
import { filled } from '../row';
import { groupIn, isNo, isYes, saysMore, statusesOfWord } from '../vocabulary/value-words';
import type { RowReader, SheetReader } from './sheet-reader';

export interface ContainerKind {
  status: Status;
  /** What the row's own status and format cells say. */
  format?: ContainerFormat;
  /** What the heading above the row, or the sheet's name or title, says. */
  groupFormat?: ContainerFormat;
}

/** Reads status and format, which stand in a cell, as a tick under a heading, or above the row. */
export function kindReader(sheet: SheetReader): (row: RowReader) => ContainerKind {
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
    if (stated?.status === 'skip')
      throw new RuleError(`You skip the status ${quoted(stated.word)}.`);
    let format: ContainerFormat | undefined;
    wordsOf(row, 'format').forEach((word, nth) => {
      if (!word) return;
      const { value, doubt } = formatOf(word);
      format ??= value ?? undefined;
      const said =
        value && value !== format ? `is not used, since the row is a ${format} already.` : doubt;
      if (said) row.doubt('format', said, nth);
    });
    return {
      status: stated?.status ?? 'owned',
      format: format ?? own.find(({ format }) => format)?.format,
      groupFormat: above.find(({ format }) => format)?.format,
    };
  };
}
