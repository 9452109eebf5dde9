import { mapped, type Work } from '@/lib/work';

import { shareOf } from '../cells/cell';
import { looksLikeDate } from '../cells/dates';
import { withoutBullet } from '../cells/names';
import type { Row } from '../row';
import { isWellKnownHouse } from '../vocabulary/house-names';

const SAMPLE_LINES = 100;
const TITLE =
  /^(#+ .*|.*:|(my|meine|ma|mi|la mia) .*(collection|list|perfumes|fragrances|sammlung|colección|collezione))$/i;
const DATE_THEN_NAME = [/^(.{3,30}?)(?::|\s[-–—])\s+(.+)$/, /^(\S{5,10})\s+(.+)$/];

function textOf({ cells }: Row): string {
  return cells[0] ?? '';
}

function dated(row: Row): string[] | undefined {
  const splits = DATE_THEN_NAME.map((pattern) =>
    pattern.exec(withoutBullet(textOf(row)))?.slice(1),
  );
  return splits.find((cells) => cells && /\D/.test(cells[0]!) && looksLikeDate(cells[0]!));
}

/** A house on a line of its own, with its fragrances beneath. Null if the list is not of that kind. */
function* grouped(rows: Row[]): Work<Row[] | null> {
  const isHouse = (row: Row): boolean => isWellKnownHouse(textOf(row));
  if (rows.slice(0, SAMPLE_LINES).filter(isHouse).length < 2) return null;
  let house = '';
  return yield* mapped(rows, (row, index): Row => {
    if (row.aside) {
      house = '';
      return { ...row, cells: [textOf(row), ''] };
    }
    const followsGap =
      row.number - (rows[index - 1]?.number ?? 0) > 1 && !isHouse(rows[index - 1] ?? row);
    const leadsGroup = followsGap && rows[index + 1]?.number === row.number + 1;
    if (!isHouse(row) && !leadsGroup && !TITLE.test(textOf(row))) {
      return { ...row, cells: [house, withoutBullet(textOf(row))] };
    }
    house = textOf(row).replace(/^#+ |:$/g, '');
    return { ...row, cells: [house, ''], aside: 'title' };
  });
}

/** Gives a list from a notes app the columns that it has in all but form. */
export function* shapeList(rows: Row[]): Work<Row[]> {
  const titled = yield* mapped(rows, (row): Row =>
    !row.aside && TITLE.test(textOf(row)) ? { ...row, aside: 'title' } : row,
  );
  if (shareOf(rows.slice(0, SAMPLE_LINES), dated) > 0.5) {
    return yield* mapped(titled, (row) => ({ ...row, cells: dated(row) ?? ['', textOf(row)] }));
  }
  return (yield* grouped(rows)) ?? titled;
}
