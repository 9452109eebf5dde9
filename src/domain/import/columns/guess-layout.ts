import { LONGEST_VALUE } from '../limits';
import { mapOf } from '../questions';
import { columnTexts, type Table } from '../table/table';
import { isLayerWord } from '../vocabulary/heading-words';
import { namesPartOfDay, readHeading } from '../vocabulary/headings';
import {
  canRepeat,
  ROLES_OF_KIND,
  type Layout,
  type Role,
  type SheetKind,
} from '../vocabulary/roles';
import { isFormulaError, isPlaceholder, isYes } from '../vocabulary/value-words';
import {
  extraRole,
  fitOfHeading,
  holdsNames,
  roleOfTicks,
  roleOfValues,
  type Column,
} from './column-fit';
import { columnDoubts } from './doubts';
import { ownExportRoles } from './own-export';

const KINDS = ['fragrances', 'wears'] as const;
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

function guessRoles(columns: Column[], kind: SheetKind): (Role | null)[] {
  const roles: (Role | null)[] = columns.map(() => null);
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
function guessKind(guesses: Record<SheetKind, (Role | null)[]>, columns: Column[]): SheetKind {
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

/** Goes by the headings and the values. `chosenKind` is the person's word on what the rows are. */
export function guessLayout(table: Table, chosenKind?: SheetKind): Layout {
  const columns = columnsOf(table);
  const own = mapOf(KINDS, (kind) => ownExportRoles(table.headings, kind));
  const guesses = mapOf(KINDS, (kind) => own[kind] ?? guessRoles(columns, kind));
  const kind = chosenKind ?? KINDS.find((kind) => own[kind]) ?? guessKind(guesses, columns);
  const extras = columns.map((column, index) => {
    const isExtra = !guesses[kind][index] && columnTexts(table.rows, index, 1).length > 0;
    const role = isExtra ? extraRole(column) : null;
    return role && kind === 'wears' ? 'notes' : role;
  });
  const roles = guesses[kind].map((role, index) => role ?? extras[index] ?? null);
  const doubts = own[kind] ? [] : columnDoubts(table, columns, roles);
  return { kind, roles, extras, doubts, ownExport: !!own[kind] };
}
