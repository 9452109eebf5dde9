export interface Row {
  /** As a spreadsheet numbers it. */
  number: number;
  /** One for each column. */
  cells: string[];
  /** Why the row seems to be no record. */
  aside?: 'title' | 'headings' | 'totals' | 'group';
  /** The status or format of the heading above it, such as "Samples" or "Sold". */
  group?: string;
  /** It had more cells than there are columns. The last cell holds the rest. */
  overflows?: boolean;
}

/** By row number: the cells as the person mended them, or null for a row to leave out. */
export type Mends = Readonly<Record<number, string[] | null>>;
