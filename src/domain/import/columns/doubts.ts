import { shareOf } from '../cells/cell';
import { excerpt, quoted } from '../problems';
import { mapOf } from '../questions';
import type { Row } from '../row';
import { columnName, type Table } from '../table/table';
import { isWellKnownHouse } from '../vocabulary/house-names';
import { ROLE_LABELS, type ColumnDoubt, type Role } from '../vocabulary/roles';
import { fitOfHeading, type Column } from './column-fit';

const CONTESTED: readonly Role[] = ['size', 'left', 'rating', 'acquired', 'day'];

/** Asks which of `rivals` has the role, assuming the first. It changes places with the holder. */
function whichColumn(
  table: Table,
  roles: (Role | null)[],
  role: Role,
  rivals: number[],
): ColumnDoubt[] {
  const first = roles.indexOf(role);
  const differs = ({ cells }: Row): boolean => rivals.some((at) => cells[at] !== cells[first]);
  const row = table.rows.find((row) => !row.aside && differs(row));
  if (!row) return [];
  const reading = (at: number): string => `${ROLE_LABELS[role]}: ${excerpt(row.cells[at] || '–')}`;
  const doubt = {
    id: `column:${role}`,
    row: row.number,
    text: `Which column holds the ${ROLE_LABELS[role].toLowerCase()}?`,
    options: mapOf(rivals, (at) => [excerpt(columnName(table, at)), reading(at)] as const),
    roles: mapOf(rivals, (at) => ({ [first]: roles[at] ?? null, [at]: role })),
    assumed: String(rivals[0]),
  };
  return [doubt];
}

/** Where the headings and the values leave two readings. */
export function columnDoubts(
  table: Table,
  columns: Column[],
  roles: (Role | null)[],
): ColumnDoubt[] {
  if (table.isList) return [];
  const doubts = CONTESTED.filter((role) => roles.includes(role)).flatMap((role) => {
    const { unit, whole } = columns[roles.indexOf(role)]!.heading;
    const rivals = columns.flatMap((column, index) => {
      const { heading, texts } = column;
      // "Size (oz)" beside "Size (ml)" says the same again.
      const sameUnit = (heading.unit ?? unit) === (unit ?? heading.unit);
      const isNamed = heading.roles.includes(role) && (heading.whole || !whole || role === 'size');
      const isFree = roles[index] === 'notes' && texts.length > 0;
      return sameUnit && isNamed && isFree && fitOfHeading(column, role) > 0.7 ? [index] : [];
    });
    return whichColumn(table, roles, role, [roles.indexOf(role), ...rivals]);
  });
  const pair = [roles.indexOf('house'), roles.indexOf('name')];
  const [house, name] = pair.map((at) => columns[at]);
  if (house && name) {
    const [asHouse, asName] = [house, name].map(({ texts }) => shareOf(texts, isWellKnownHouse));
    const unsaid =
      !asHouse && !house.heading.whole && new Set(house.texts).size === house.texts.length;
    if (asName! > asHouse! + 0.3)
      doubts.push(...whichColumn(table, roles, 'house', pair.reverse()));
    else if (unsaid) doubts.push(...whichColumn(table, roles, 'house', pair));
  }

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
