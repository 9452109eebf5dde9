import { hashKey } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { FIRST_PAGE, longerPage, type Page, type Paging } from '@/lib/paging';

import { useAnswer, type Query } from './use-live-query';

/** A list that has been scrolled further takes too long to read again for a tap to wait. */
const MOST_ROWS_AWAITED = longerPage(FIRST_PAGE).limit;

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

/** A live query for as much of a long list as has been scrolled to. A new filter starts at the top. */
export function usePagedQuery<Filter, Row>(
  query: Query<[Filter, Page], Row[]>,
  filter: Filter,
): PagedRows<Row> {
  const view = hashKey([filter]);
  const [grown, grow] = useState<{ view: string; page: Page }>();
  if (grown && grown.view !== view) grow(undefined);
  const page = grown?.view === view ? grown.page : FIRST_PAGE;
  const answer = useAnswer(query, [filter, page], { trailing: page.limit > MOST_ROWS_AWAITED });

  const [keepRows] = useState(rowKeeper<Row>);
  const rows = useMemo(() => answer && keepRows(answer.result), [answer, keepRows]);
  const shownView = answer && hashKey([answer.args[0]]);
  const atEnd = !answer || answer.result.length < answer.args[1].limit;
  const paging: Paging = {
    view: shownView,
    // Asked for by rows that are about to be replaced, a longer page is dropped at the next render.
    readMore: atEnd
      ? undefined
      : () => grow({ view: shownView!, page: longerPage(answer.args[1]) }),
  };

  return { rows, outdated: answer !== undefined && shownView !== view, paging };
}
