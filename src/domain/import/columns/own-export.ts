import { FRAGRANCE_COLUMNS, WEAR_COLUMNS } from '@/domain/export/columns';
import type { Instant } from '@/domain/model';
import { parseInstant } from '@/domain/time/instants';

import type { Role, SheetKind } from '../vocabulary/roles';

const COLUMNS = { fragrances: FRAGRANCE_COLUMNS, wears: WEAR_COLUMNS };
const LEAST_HEADINGS = 13;
type Key = keyof typeof FRAGRANCE_COLUMNS | keyof typeof WEAR_COLUMNS;

/** The other columns are named as their roles are. */
const ROLES: Record<string, Role> = {
  acquiredOn: 'acquired',
  openedOn: 'opened',
  balance: 'left',
  initialAmount: 'initial',
  layer1: 'name',
  layer2: 'name',
  layer3: 'name',
  longevityHours: 'longevity',
  wornAt: 'exactTime',
  layer1Id: 'fragranceId',
  layer2Id: 'fragranceId',
  layer3Id: 'fragranceId',
} satisfies Record<Exclude<Key, Role>, Role>;

/** Null unless these are the headings of the app's own CSV file of that kind. */
export function ownExportRoles(headings: string[], kind: SheetKind): (Role | null)[] | null {
  const keys = new Map(Object.entries(COLUMNS[kind]).map(([key, name]) => [name as string, key]));
  const found = headings.map((heading) => keys.get(heading));
  // Some may have been deleted in a spreadsheet, or added to the export since.
  if (found.filter(Boolean).length < Math.min(LEAST_HEADINGS, keys.size - 3)) return null;
  return found.map((key) => (key ? (ROLES[key] ?? (key as Role)) : null));
}

export function readId(text: string): string | null {
  return /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i.test(text) ? text.toLowerCase() : null;
}

/** Null for a cell that a spreadsheet has since written in a format of its own. */
export function readInstant(text: string): Instant | null {
  return parseInstant(text)?.instant ?? null;
}
