import { excerpt, optionsFor, quoted } from '../findings';
import { LONGEST_VALUE } from '../limits';
import { shareOf, type Row } from '../row';
import { columnName, columnTexts, type Table } from '../table/table';
import { isLayerWord, namesPartOfDay, readHeading } from '../vocabulary/headings';
import {
  canRepeat,
  ROLE_LABELS,
  ROLES_OF_KIND,
  type ColumnDoubt,
  type Layout,
  type Role,
  type SheetKind,
} from '../vocabulary/roles';
import { isFormulaError, isPlaceholder, isWellKnownHouse, isYes } from '../vocabulary/value-words';
import {
  extraRole,
  fitOfHeading,
  holdsNames,
  roleOfTicks,
  roleOfValues,
  type Column,
} from './column-fit';
import { ownExportOf } from './own-export';

/** One for each column. */
type Roles = Layout['roles'];

const CONTESTED: readonly Role[] = ['size', 'left', 'rating', 'acquired', 'day'];
const SAMPLE_CELLS = 100;
const LEAST_FIT = 0.3;
const LEAST_NAMES = 8;
const SIGNS: Record<SheetKind, readonly Role[]> = {
  fragrances: ['size', 'left', 'status', 'quantity', 'acquired', 'opened'],
  wears: ['sprays', 'time', 'occasion', 'longevity'],
};

function columnsOf({ headings, rows }: Table): Column[] {
  return headings.map((heading, column) => ({
    title: heading.slice(0, LONGEST_VALUE),
    heading: readHeading(heading),
    texts: columnTexts(rows, column, SAMPLE_CELLS)
      .map((text) => text.slice(0, LONGEST_VALUE))
      .filter((text) => !isPlaceholder(text) && !isFormulaError(text) && /[^\s\-–—]/.test(text)),
  }));
}

function variety({ texts }: Column): number {
  return new Set(texts).size;
}

/** "Name" beside "Fragrance" is no second layer, but "Fragrance 2" is. */
function isLayer({ title }: Column): boolean {
  return /\d/.test(title) || title.split(' ').some(isLayerWord) || namesPartOfDay(title);
}

function guessRoles(columns: Column[], kind: SheetKind): Roles {
  const roles: Roles = columns.map(() => null);
  const give = (column: number, role: Role): void => {
    const repeats =
      role === 'notes' || role === 'tags' || (kind === 'wears' && isLayer(columns[column]!));
    const free = !roles.includes(role) || (repeats && canRepeat(kind, role));
    if (free && ROLES_OF_KIND[kind].includes(role)) roles[column] ??= role;
  };

  const claims = columns.flatMap((column, index) => {
    const { whole, unit, roles } = column.heading;
    const standing = +whole + 2 * +(column.texts.length > 0) + 0.05 * +(unit === 'ml');
    return roles.map((role) => ({ index, role, standing, fit: fitOfHeading(column, role) }));
  });
  claims.sort((a, b) => b.fit + b.standing - a.fit - a.standing);
  for (const { index, role, fit } of claims) if (fit >= LEAST_FIT) give(index, role);

  // Beside a column of names, a bare "Evening" is as likely to say where the person went.
  const hasNames = roles.includes('name');
  columns.forEach((column, index) => {
    if (kind === 'fragrances') roles[index] ??= roleOfTicks(column) ?? null;
    const heading = column.title;
    const namesScent = namesPartOfDay(heading) && (!hasNames || heading.includes(' '));
    const holdsScents = namesScent && holdsNames(column) && !column.texts.some(isYes);
    if (kind === 'wears' && holdsScents) give(index, 'name');
  });

  const unheaded = !roles.includes('name');
  columns.forEach((column, index) => {
    const role = roles[index] ? undefined : roleOfValues(column, unheaded || !column.title);
    if (role) give(index, role === 'day' && kind === 'fragrances' ? 'acquired' : role);
  });
  if (roles.includes('name')) return roles;

  const wordy = columns.flatMap((column, index) =>
    !roles[index] && holdsNames(column) ? [index] : [],
  );
  // Of two such columns, the house is the one that repeats more.
  const pair = wordy.slice(0, 2).sort((a, b) => variety(columns[a]!) - variety(columns[b]!));
  if (pair.length > 1) give(pair[0]!, 'house');
  for (const index of wordy) if (!roles.includes('name')) give(index, 'name');
  return roles;
}

/** A collection can have a date and a wear log a size, so the signs of each are counted. */
function guessKind(guesses: Record<SheetKind, Roles>, columns: Column[]): SheetKind {
  const dayColumn = guesses.wears.indexOf('day');
  if (dayColumn < 0) return 'fragrances';
  const dayRoles = columns[dayColumn]!.heading.roles;
  if (dayRoles.includes('acquired') && !dayRoles.includes('day')) return 'fragrances';
  const signs = (kind: SheetKind): number =>
    guesses[kind].filter((role, at) => at !== dayColumn && SIGNS[kind].includes(role!)).length;
  if (guesses.wears.includes('sprays')) return 'wears';
  // A log comes back to its favourites, where a collection names each once.
  const names = columns[guesses.fragrances.indexOf('name')];
  const neverRepeats = names && variety(names) >= Math.max(LEAST_NAMES, 0.9 * names.texts.length);
  const hasPrice = columns.some(({ title }) =>
    /(price|paid|preis|prix|precio|prezzo)\W*$/i.test(title),
  );
  const collectionSigns = (signs('fragrances') + +hasPrice) * (neverRepeats ? 3 : 1);
  return signs('wears') >= collectionSigns ? 'wears' : 'fragrances';
}

/** Asks which of `rivals` has the role, assuming the first. It changes places with the holder. */
function whichColumn(table: Table, roles: Roles, role: Role, rivals: number[]): ColumnDoubt[] {
  const first = roles.indexOf(role);
  const differs = ({ cells }: Row): boolean => rivals.some((at) => cells[at] !== cells[first]);
  const row = table.rows.find((row) => !row.aside && differs(row));
  if (!row) return [];
  const reading = (at: number): string => `${ROLE_LABELS[role]}: ${excerpt(row.cells[at] || '–')}`;
  const doubt = {
    id: `column:${role}`,
    row: row.number,
    text: `Which column holds the ${ROLE_LABELS[role].toLowerCase()}?`,
    options: optionsFor(rivals, (at) => [excerpt(columnName(table, at)), reading(at)]),
    roles: Object.fromEntries(rivals.map((at) => [at, { [first]: roles[at] ?? null, [at]: role }])),
    assumed: String(rivals[0]),
  };
  return [doubt];
}

/** Where the headings and the values leave two readings. */
function columnDoubts(table: Table, columns: Column[], roles: Roles): ColumnDoubt[] {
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
    const unsaid = !asHouse && !house.heading.whole && variety(house) === house.texts.length;
    const isSwapped = asName! > asHouse! + 0.3;
    if (isSwapped) pair.reverse();
    if (isSwapped || unsaid) doubts.push(...whichColumn(table, roles, 'house', pair));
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

/** Goes by the headings and the values. `chosenKind` is the person's word on what the rows are. */
export function guessLayout(table: Table, chosenKind?: SheetKind): Layout {
  const columns = columnsOf(table);
  const own = ownExportOf(table.headings);
  const guesses = {
    fragrances: guessRoles(columns, 'fragrances'),
    wears: guessRoles(columns, 'wears'),
  };
  if (own) guesses[own.kind] = own.roles;
  const kind = chosenKind ?? own?.kind ?? guessKind(guesses, columns);
  const extras = columns.map((column, index) => {
    const isExtra = !guesses[kind][index] && columnTexts(table.rows, index, 1).length > 0;
    const role = isExtra ? extraRole(column) : null;
    return role && kind === 'wears' ? 'notes' : role;
  });
  const roles = guesses[kind].map((role, index) => role ?? extras[index] ?? null);
  const ownExport = own?.kind === kind;
  const doubts = ownExport || table.isList ? [] : columnDoubts(table, columns, roles);
  return { kind, roles, extras, doubts, ownExport };
}
