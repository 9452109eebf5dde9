import type { ContainerFormat, Status } from '@/domain/model';
import { RuleError } from '@/domain/rule-error';
import { searchTerms } from '@/domain/text/text';
import { remembered } from '@/lib/memoize';

import { readFormat, statusReader, type StatusCell } from '../cells/kinds';
import { quoted } from '../problems';
import {
  formatsOfWord,
  groupOf,
  isNo,
  isYes,
  saysMore,
  statusesOfWord,
} from '../vocabulary/value-words';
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
  const read = { status: remembered(statusReader(sheet.ask)), format: remembered(readFormat) };
  // "Sample order, May" gives samples, and "Bottles and samples" says nothing.
  const formats = new Set(searchTerms(sheet.titles.join(' ')).flatMap(formatsOfWord));
  const sheetGroup =
    sheet.titles.map(groupOf).find(Boolean) ??
    ([...formats].join() === 'sample' ? 'sample' : undefined);
  const headingsOf = (role: 'status' | 'format'): (string | undefined)[] =>
    sheet.columnsOf(role).map((column) => groupOf(sheet.columnName(column)));
  const headings = { status: headingsOf('status'), format: headingsOf('format') };

  /** A tick under "Sold" is that word. A "no" there says nothing, but under "Owned" it does. */
  function wordsOf(row: RowReader, role: 'status' | 'format'): string[] {
    return headings[role].map((heading, nth) => {
      const text = row.text(role, nth);
      if (!heading || statusesOfWord(heading).includes('owned')) return text;
      return isYes(text) ? heading : isNo(text) ? '' : text;
    });
  }

  function formatOf(row: RowReader): ContainerFormat | undefined {
    let format: ContainerFormat | undefined;
    wordsOf(row, 'format').forEach((word, nth) => {
      if (!word) return;
      const { value, doubt } = read.format(word);
      if (format && value && value !== format) {
        row.doubt('format', `is not used, since the row is a ${format} already.`, nth);
      } else if (doubt) row.doubt('format', doubt, nth);
      format ??= value ?? undefined;
    });
    return format;
  }

  function readAll(words: (string | undefined)[]): (StatusCell & { word: string })[] {
    return words.flatMap((word) => (word ? [{ word, ...read.status(word).value }] : []));
  }

  return (row) => {
    const own = readAll(wordsOf(row, 'status'));
    if (own.length && saysMore(row.text('status'))) row.doubt('status', 'was read as owned.');
    const above = readAll([row.group, sheetGroup]);
    const stated =
      own.find(({ status }) => status && status !== 'owned') ??
      [...own, ...above].find(({ status }) => status);
    if (stated?.status === 'skip')
      throw new RuleError(`You skip the status ${quoted(stated.word)}.`);
    return {
      status: stated?.status ?? 'owned',
      format: formatOf(row) ?? own.find(({ format }) => format)?.format,
      groupFormat: above.find(({ format }) => format)?.format,
    };
  };
}
