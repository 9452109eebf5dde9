import { hashKey } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { earlierPage, FIRST_PAGE, isFull, laterPage, type Page, type Paging } from '@/lib/paging';

import { useAnswer, type Query } from './use-live-query';

/** Gives an unchanged row its old identity wherever it has moved to, so that it isn't redrawn. */
function rowKeeper<Row>(): (rows: Row[]) => Row[] {
  let known = new Map<string, Row>();
  return (rows) => {
    const contents = rows.map((row) => JSON.stringify(row));
    known = new Map(contents.map((content, at) => [content, known.get(content) ?? rows[at]!]));
    return contents.map((content) => known.get(content)!);
  };
}

export interface PagedRows<Row> {
  /** Undefined until the first page has been read. */
  rows: Row[] | undefined;
  /** The rows belong to the previous filter. */
  outdated: boolean;
  paging: Paging;
}

/** A live query for the part of a long list that is around the screen. A new filter starts at the top. */
export function usePagedQuery<Filter, Row>(
  query: Query<[Filter, Page], Row[]>,
  filter: Filter,
): PagedRows<Row> {
  const view = hashKey([filter]);
  const [moved, move] = useState<{ view: string; page: Page }>();
  if (moved && moved.view !== view) move(undefined);
  const answer = useAnswer(query, [filter, moved?.view === view ? moved.page : FIRST_PAGE]);

  const [keepRows] = useState(rowKeeper<Row>);
  const rows = useMemo(() => answer && keepRows(answer.result), [answer, keepRows]);
  const shownView = answer && hashKey([answer.args[0]]);
  const paging = useMemo((): Paging => {
    const page = answer?.args[1] ?? FIRST_PAGE;
    // Asked for by rows that are about to be replaced, a move is dropped at the next render.
    const moveTo = (next: Page): void => move({ view: shownView!, page: next });
    const atEnd = !answer || answer.result.length < page.limit;
    return {
      view: shownView,
      slides: isFull(page),
      readLater: atEnd ? undefined : () => moveTo(laterPage(page)),
      readEarlier: page.offset > 0 ? () => moveTo(earlierPage(page)) : undefined,
      readTop: page.offset > 0 ? () => move(undefined) : undefined,
    };
  }, [answer, shownView]);

  return { rows, outdated: answer !== undefined && shownView !== view, paging };
}
