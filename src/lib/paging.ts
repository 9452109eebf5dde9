/**
 * The rows of a list that are held. They grow with the scroll up to a limit and then slide along, so
 * neither memory nor the reading after a change grows with the list.
 */
export interface Page {
  offset: number;
  limit: number;
}

/** Enough for a tablet's first screen. */
export const FIRST_PAGE: Page = { offset: 0, limit: 20 };
const STEP = 120;
const MOST_ROWS = FIRST_PAGE.limit + 3 * STEP;

export function isFull({ limit }: Page): boolean {
  return limit >= MOST_ROWS;
}

export function laterPage(page: Page): Page {
  const { offset, limit } = page;
  return isFull(page) ? { offset: offset + STEP, limit } : { offset, limit: limit + STEP };
}

export function earlierPage({ offset, limit }: Page): Page {
  return { offset: Math.max(0, offset - STEP), limit };
}

/** How a list moves its page. A move that leads nowhere is undefined. */
export interface Paging {
  /** Changes when the rows are those of another search, filter or order. */
  view?: string;
  /** Rows come and go above the screen. */
  slides: boolean;
  readLater: (() => void) | undefined;
  readEarlier: (() => void) | undefined;
  readTop: (() => void) | undefined;
}
