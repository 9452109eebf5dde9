/** What a sheet holds, one to a row. */
export type SheetKind = 'fragrances' | 'wears';

export const ROLE_LABELS = {
  house: 'House',
  name: 'Name',
  concentration: 'Concentration',
  format: 'Format',
  size: 'Size',
  left: 'Amount left',
  initial: 'Initial amount',
  sprayRate: 'Per spray',
  quantity: 'Quantity',
  status: 'Status',
  acquired: 'Acquired date',
  opened: 'Opened date',
  day: 'Date worn',
  time: 'Time',
  sprays: 'Sprays',
  occasion: 'Occasion',
  rating: 'Rating',
  longevity: 'Longevity',
  tags: 'Tags',
  notes: 'Notes',
  id: 'Id',
  fragranceId: 'Fragrance id',
  exactTime: 'Exact time',
  createdAt: 'Date added',
  updatedAt: 'Date changed',
} as const;

/** What a column holds. */
export type Role = keyof typeof ROLE_LABELS;

/** The roles that a person can give a column. The others are for the app's own exports. */
export const ROLES_OF_KIND: Record<SheetKind, readonly Role[]> = {
  fragrances: [
    'house',
    'name',
    'concentration',
    'format',
    'size',
    'left',
    'status',
    'quantity',
    'acquired',
    'opened',
    'initial',
    'sprayRate',
    'tags',
    'notes',
  ],
  wears: [
    'day',
    'time',
    'house',
    'name',
    'sprays',
    'occasion',
    'rating',
    'longevity',
    'concentration',
    'format',
    'notes',
  ],
};

/** A wear's layers can stand side by side, and so can columns of ticks such as "Sold". */
const REPEATING: Record<SheetKind, readonly Role[]> = {
  fragrances: ['format', 'status', 'tags', 'notes'],
  wears: ['house', 'name', 'sprays', 'notes'],
};

export function canRepeat(kind: SheetKind, role: Role): boolean {
  return REPEATING[kind].includes(role);
}

export interface Layout {
  kind: SheetKind;
  /** One for each column. Null leaves the column out. */
  roles: (Role | null)[];
  /** One of the app's own exports, whose text is taken exactly as it stands. */
  ownExport: boolean;
}

/** A role that only one column can have is taken from the column that had it. */
export function withRole(layout: Layout, column: number, role: Role | null): Layout {
  const exclusive = role !== null && !canRepeat(layout.kind, role);
  const roles = layout.roles.map((old) => (exclusive && old === role ? null : old));
  roles[column] = role;
  return { ...layout, roles };
}

/** What must be chosen before the rows can be read, or null. */
export function layoutGap({ kind, roles }: Layout): string | null {
  if (!roles.includes('name')) return 'Choose the column that holds the fragrance’s name.';
  if (kind === 'wears' && !roles.includes('day')) return 'Choose the column that holds the date.';
  return null;
}
