export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  /** In a table, one for each column. */
  cells: string[];
  /** How many cells a line of text had, with the empty ones at its end. */
  width?: number;
  /** Why the row seems to be no record. */
  aside?: 'title' | 'headings' | 'totals' | 'group' | 'house' | 'remark';
  /** The status or format of the heading above it, such as "Samples" or "Sold". */
  group?: string;
  /** It had more cells than there are columns. The last cell holds the rest. */
  overflows?: boolean;
}

export interface Sheet {
  name: string;
  /** Only those with content, each up to its last filled cell. */
  rows: Row[];
}

/**
 * By row number: the cells as the person mended them, or null for a row to leave out. After the
 * table's columns come the fields that it has none for, each at its place in `ROLES_OF_KIND`.
 */
export type Mends = Readonly<Record<number, string[] | null>>;

/** By a worn name's key: 'create', 'skip', or the id of the fragrance that it is mapped to. */
export type Targets = Readonly<Record<string, string>>;

export function filled(cells: readonly (string | false | undefined)[]): string[] {
  return cells.filter(Boolean) as string[];
}

/** What a cell means. */
export interface Cell<Value> {
  value: Value | null;
  /** Set where the value doesn't say all that was typed. It goes on from the quoted text. */
  doubt?: string | false;
}

export type CellReader<Value> = (text: string) => Cell<Value>;

export function unreadable(doubt: string): Cell<never> {
  return { value: null, doubt };
}

export function shareOf<Item>(items: readonly Item[], test: (item: Item) => unknown): number {
  return items.length ? items.filter(test).length / items.length : 0;
}
