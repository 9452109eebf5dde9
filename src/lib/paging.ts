/** The rows of a long list that have been read: always the first ones, and more as it is scrolled. */
export interface Page {
  limit: number;
}

/** Enough for a tablet's first screen. */
export const FIRST_PAGE: Page = { limit: 20 };

/** At least doubles, so that all the readings on the way down cost no more than the last. */
export function longerPage({ limit }: Page): Page {
  return { limit: limit + Math.max(limit, 120) };
}

export interface Paging {
  /** Changes when the rows are those of another search, filter or order. */
  view?: string;
  /** Undefined once the last row has been read. */
  readMore: (() => void) | undefined;
}
