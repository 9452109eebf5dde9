import { FRAGRANCE_COLUMNS, WEAR_COLUMNS } from '@/domain/export/columns';
import type { Instant } from '@/domain/model';
import { parseInstant } from '@/domain/time/instants';

import type { Layout, Role } from '../vocabulary/roles';

const LEAST_HEADINGS = 13;
type Key = keyof typeof FRAGRANCE_COLUMNS | keyof typeof WEAR_COLUMNS;

/** By a column's key without its layer's number. The other columns are named as their roles are. */
const ROLES: Record<string, Role> = {
  acquiredOn: 'acquired',
  openedOn: 'opened',
  balance: 'left',
  initialAmount: 'initial',
  layer: 'name',
  layerId: 'fragranceId',
  longevityHours: 'longevity',
  wornAt: 'exactTime',
} satisfies Record<Exclude<Key, Role | `layer${string}`> | 'layer' | 'layerId', Role>;

/** Null unless these are the headings of one of the app's own CSV files. */
export function ownExportOf(headings: string[]): Pick<Layout, 'kind' | 'roles'> | null {
  for (const kind of ['fragrances', 'wears'] as const) {
    const columns = Object.entries(kind === 'wears' ? WEAR_COLUMNS : FRAGRANCE_COLUMNS);
    const keys = new Map(columns.map(([key, name]) => [name as string, key.replace(/\d/, '')]));
    const roles = headings.map(
      (name) => ROLES[keys.get(name)!] ?? (keys.get(name) as Role) ?? null,
    );
    // Some may have been deleted in a spreadsheet, or added to the export since.
    if (roles.filter(Boolean).length >= Math.min(LEAST_HEADINGS, keys.size - 3))
      return { kind, roles };
  }
  return null;
}

export function readId(text: string): string | null {
  return /^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/i.test(text) ? text.toLowerCase() : null;
}

type Stamp = 'createdAt' | 'updatedAt' | 'at';
export type Exported = { id: string | null; check: string } & Record<Stamp, Instant | null>;

export function exportedOf(text: (role: Role) => string): Exported {
  // Null for a cell that a spreadsheet has since written in a format of its own.
  const stamp = (role: Role): Instant | null => parseInstant(text(role))?.instant ?? null;
  const [createdAt, updatedAt, at] = [stamp('createdAt'), stamp('updatedAt'), stamp('exportedAt')];
  return { id: readId(text('id')), check: text('check'), createdAt, updatedAt, at };
}
