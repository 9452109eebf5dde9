import { FRAGRANCE_COLUMNS, WEAR_COLUMNS } from '@/domain/export/columns';
import type { Instant } from '@/domain/model';

import type { Layout, Role, SheetKind } from '../vocabulary/roles';

const FRAGRANCE_ROLES: Record<keyof typeof FRAGRANCE_COLUMNS, Role | null> = {
  house: 'house',
  name: 'name',
  concentration: 'concentration',
  format: 'format',
  size: 'size',
  status: 'status',
  acquiredOn: 'acquired',
  openedOn: 'opened',
  tags: 'tags',
  notes: 'notes',
  sprayRate: 'sprayRate',
  createdAt: 'createdAt',
  updatedAt: 'updatedAt',
  balance: 'left',
  id: 'id',
  initialAmount: 'initial',
  rating: null,
  color: null,
  goneOn: null,
};

const WEAR_ROLES: Record<keyof typeof WEAR_COLUMNS, Role> = {
  day: 'day',
  time: 'time',
  layer1: 'name',
  layer2: 'name',
  layer3: 'name',
  occasion: 'occasion',
  rating: 'rating',
  longevityHours: 'longevity',
  notes: 'notes',
  wornAt: 'exactTime',
  id: 'id',
  layer1Id: 'fragranceId',
  layer2Id: 'fragranceId',
  layer3Id: 'fragranceId',
};

function layoutOf<Key extends string>(
  headings: readonly string[],
  kind: SheetKind,
  columns: Record<Key, string>,
  roles: Record<Key, Role | null>,
): Layout | null {
  const keys = Object.keys(columns) as Key[];
  const found = headings.map((heading) => keys.find((key) => columns[key] === heading));
  // A column or two may have been deleted in a spreadsheet since.
  if (keys.filter((key) => roles[key] && !found.includes(key)).length > 3) return null;
  return { kind, roles: found.map((key) => (key ? roles[key] : null)), ownExport: true };
}

/** Null unless these are the headings of one of the app's two CSV files. */
export function ownExportLayout(headings: readonly string[]): Layout | null {
  return (
    layoutOf(headings, 'fragrances', FRAGRANCE_COLUMNS, FRAGRANCE_ROLES) ??
    layoutOf(headings, 'wears', WEAR_COLUMNS, WEAR_ROLES)
  );
}

export function readId(text: string): string | null {
  return /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i.test(text) ? text.toLowerCase() : null;
}

/** Null for a cell that a spreadsheet has since written in a format of its own. */
export function readInstant(text: string): Instant | null {
  const instant = /^\d{4}-\d\d-\d\dT[\d:.]+(Z|[+-]\d\d:\d\d)$/.test(text) ? Date.parse(text) : NaN;
  return Number.isNaN(instant) ? null : instant;
}
