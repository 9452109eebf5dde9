import type { Asked } from '../findings';

/** What a sheet holds, one to a row. */
export type SheetKind = 'fragrances' | 'wears';

const SHARED = {
  house: 'House',
  name: 'Name',
  concentration: 'Concentration',
  format: 'Format',
  rating: 'Rating',
  notes: 'Notes',
};
const OF_FRAGRANCES = {
  tags: 'Tags',
  size: 'Size',
  left: 'Amount left',
  status: 'Status',
  quantity: 'Quantity',
  acquired: 'Acquired date',
  opened: 'Opened date',
  initial: 'Initial amount',
  sprayRate: 'Per spray',
};
const OF_WEARS = {
  day: 'Date worn',
  time: 'Time',
  sprays: 'Sprays',
  occasion: 'Occasion',
  longevity: 'Longevity',
};
export const ROLE_LABELS = {
  ...SHARED,
  ...OF_FRAGRANCES,
  ...OF_WEARS,
  color: 'Color',
  goneOn: 'Gone on',
  id: 'Id',
  fragranceId: 'Fragrance id',
  exactTime: 'Exact time',
  createdAt: 'Date added',
  updatedAt: 'Date changed',
  exportedAt: 'Date exported',
  check: 'Check',
};

/** What a column holds. */
export type Role = keyof typeof ROLE_LABELS;

/** The roles that a person can give a column. The others are for the app's own exports. */
export const ROLES_OF_KIND: Record<SheetKind, readonly Role[]> = {
  fragrances: Object.keys({ ...SHARED, ...OF_FRAGRANCES }) as Role[],
  wears: Object.keys({ ...SHARED, ...OF_WEARS }) as Role[],
};

/** A wear's layers can stand side by side, and so can columns of ticks such as "Sold". */
const REPEATING: Record<SheetKind, readonly Role[]> = {
  fragrances: ['format', 'status', 'tags', 'notes'],
  wears: ['house', 'name', 'sprays', 'notes'],
};

export function canRepeat(kind: SheetKind, role: Role): boolean {
  return REPEATING[kind].includes(role);
}

/** A question about columns, with the roles that each answer gives them. */
export interface ColumnDoubt extends Asked {
  roles: Record<string, Record<number, Role | null>>;
}

export interface Layout {
  kind: SheetKind;
  /** One for each column. Null leaves the column out. */
  roles: (Role | null)[];
  /** Where each column goes that no field is for: the tags, the notes, or null for the others. */
  extras: (Role | null)[];
  doubts: ColumnDoubt[];
  /** One of the app's own exports, whose text is taken exactly as it stands. */
  ownExport: boolean;
}

/** A role that only one column can have is taken from the column that had it, which is kept as a note. */
export function withRole(layout: Layout, column: number, role: Role | null): Layout {
  const exclusive = role !== null && !canRepeat(layout.kind, role);
  const roles = layout.roles.map((old) => (exclusive && old === role ? 'notes' : old));
  roles[column] = role;
  const doubts = layout.doubts.filter((doubt) =>
    Object.values(doubt.roles).every(
      (given) => !(column in given) && doubt.id !== `column:${role}`,
    ),
  );
  return { ...layout, roles, doubts };
}

/** Keeps or leaves out all the extras, but for those that the person has given a field. */
export function withExtras(layout: Layout, keep: boolean): Layout {
  const roles = layout.roles.map((role, column) => {
    const extra = layout.extras[column];
    if (!extra || (role && role !== 'notes' && role !== 'tags')) return role;
    return keep ? (role ?? extra) : null;
  });
  return { ...layout, roles };
}

/** What must be chosen before the rows can be read, or null. */
export function layoutGap({ kind, roles }: Layout): string | null {
  if (!roles.includes('name')) return 'Choose the column that holds the fragrance’s name.';
  if (kind === 'wears' && !roles.includes('day')) return 'Choose the column that holds the date.';
  return null;
}
