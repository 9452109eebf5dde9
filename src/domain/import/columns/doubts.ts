import { shareOf } from '../cells/cell';
import { excerpt, quoted } from '../problems';
import { mapOf } from '../questions';
import { columnName, type Table } from '../table/table';
import { isWellKnownHouse } from '../vocabulary/house-names';
import { ROLE_LABELS, type ColumnDoubt, type Role } from '../vocabulary/roles';
import { fitOfHeading, type Column } from './column-fit';

const CONTESTED: readonly Role[] = ['size', 'left', 'rating', 'acquired', 'day'];

/** Asks which of `rivals` has the role of the first. The two then change places. */
function whichColumn(table: Table, roles: (Role | null)[], rivals: number[]): ColumnDoubt[] {
  const first = rivals[0]!;
  const role = roles[first]!;
  const row = table.rows.find(
    ({ aside, cells }) => !aside && new Set(rivals.map((at) => cells[at])).size > 1,
  );
  if (!row) return [];
  const reading = (at: number): string => `${ROLE_LABELS[role]}: ${excerpt(row.cells[at] || '–')}`;
  const doubt = {
    id: `column:${role}`,
    row: row.number,
    text: `Which column holds the ${ROLE_LABELS[role].toLowerCase()}?`,
    options: mapOf(rivals, (at) => [excerpt(columnName(table, at)), reading(at)] as const),
    roles: mapOf(rivals, (at) => ({ [first]: roles[at] ?? null, [at]: role })),
    assumed: String(first),
  };
  return [doubt];
}

/** Headings of which none is a known house could be anything, or be no headings. */
function listDoubts({ rows }: Table): ColumnDoubt[] {
  const heads = rows.filter(({ aside }) => aside === 'house').map(({ cells }) => cells[2]!);
  const row = rows.find(({ cells }) => cells[1] === heads[0]);
  if (!row || heads.some(isWellKnownHouse)) return [];
  const [head, name] = [excerpt(heads[0]!), excerpt(row.cells[2]!)];
  const doubt: ColumnDoubt = {
    id: 'listHeadings',
    row: row.number,
    text: `What are lines such as ${quoted(head)}?`,
    options: {
      house: ['Houses', `${name} by ${head}`],
      tag: ['Tags', `${name}, tagged ${head}`],
      name: ['Fragrances', `${head} and ${name}`],
    },
    roles: { house: {}, tag: { 1: 'tags' }, name: { 1: null } },
    assumed: 'house',
  };
  return [doubt];
}

/** Where the headings and the values leave two readings. */
export function columnDoubts(
  table: Table,
  columns: Column[],
  roles: (Role | null)[],
): ColumnDoubt[] {
  if (table.isList) return listDoubts(table);
  const contests = CONTESTED.filter((role) => roles.includes(role)).map((role) => {
    const { unit, whole } = columns[roles.indexOf(role)]!.heading;
    const rivals = columns.flatMap((column, index) => {
      const { heading, texts } = column;
      // "Size (oz)" beside "Size (ml)" says the same again.
      const sameUnit = (heading.unit ?? unit) === (unit ?? heading.unit);
      const isNamed = heading.roles.includes(role) && (heading.whole || !whole || role === 'size');
      const isFree = roles[index] === 'notes' && texts.length > 0;
      return sameUnit && isNamed && isFree && fitOfHeading(column, role) > 0.7 ? [index] : [];
    });
    return [roles.indexOf(role), ...rivals];
  });
  const pair = [roles.indexOf('house'), roles.indexOf('name')];
  const [house, name] = pair.map((at) => columns[at]);
  if (house && name) {
    const [asHouse, asName] = [house, name].map(({ texts }) => shareOf(texts, isWellKnownHouse));
    const unsaid =
      !asHouse && !house.heading.whole && new Set(house.texts).size === house.texts.length;
    if (asName! > asHouse! + 0.3 || unsaid) contests.push(pair);
  }
  const doubts = contests.flatMap((rivals) => whichColumn(table, roles, rivals));

  // With no size beside it, "Amount" above 2 and 5 could be either.
  const at = roles.indexOf('quantity');
  const row = table.rows.find(({ aside, cells }) => !aside && +cells[at]! > 1);
  if (!row || roles.includes('size') || !columns[at]!.heading.roles.includes('size')) return doubts;
  return doubts.concat({
    id: 'column:quantity',
    row: row.number,
    text: `What does ${quoted(columnName(table, at))} give?`,
    options: {
      quantity: ['How many', `${row.cells[at]} containers`],
      size: ['The size', `${row.cells[at]} ml`],
    },
    roles: { quantity: {}, size: { [at]: 'size' } },
    assumed: 'quantity',
  });
}
