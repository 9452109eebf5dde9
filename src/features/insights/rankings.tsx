import { router } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import type {
  Combination,
  FinishedContainer,
  FirstTry,
  Tally,
  UnwornScent,
  WornScent,
} from '@/domain/insights/figures';
import { periodKey, type Scope } from '@/domain/insights/period';
import { FIRST_PAGE, type Page } from '@/lib/paging';
import type { Db } from '@/store/db/driver';
import { listHouses } from '@/store/insights/breakdown';
import { listFinished, listFirstTries } from '@/store/insights/milestones';
import { listCombinations, listUnworn } from '@/store/insights/rotation';
import { listFavorites, listMostWorn } from '@/store/insights/worn';
import { useFormat } from '@/store/react/settings-provider';
import { useReadAhead } from '@/store/react/use-live-query';
import { Divided } from '@/ui/layout/layout';

import {
  CombinationRow,
  FavoriteRow,
  FinishedRow,
  FirstTryRow,
  TallyRow,
  TopRow,
  UnwornRow,
  type RowProps,
} from './rows';
import { Section } from './section';

/** A list that shows its first rows in Insights, and all of them on a screen of its own. */
export interface Ranking<Row> {
  title: string;
  /** The title of its first rows, where that differs. */
  preview?: string;
  /** The end of its address. */
  slug: string;
  rule: string;
  empty: string;
  list: (db: Db, scope: Scope, page: Page) => Promise<Row[]>;
  keyOf: (row: Row) => string;
  Row: ComponentType<RowProps<Row>>;
}

export const MOST_WORN: Ranking<WornScent> = {
  title: 'Most worn',
  preview: 'Top five',
  slug: 'most-worn',
  rule: 'By number of wears',
  empty: 'Log wears to see insights',
  list: listMostWorn,
  keyOf: (scent) => scent.id,
  Row: TopRow,
};

export const FIRST_TRIES: Ranking<FirstTry> = {
  title: 'First tries',
  slug: 'first-tries',
  rule: 'Worn for the first time, latest first',
  empty: 'Nothing was worn for the first time in this period.',
  list: listFirstTries,
  keyOf: (scent) => scent.id,
  Row: FirstTryRow,
};

export const FINISHED: Ranking<FinishedContainer> = {
  title: 'Finished',
  slug: 'finished',
  rule: 'Used up, latest first',
  empty: 'Nothing was finished in this period.',
  list: listFinished,
  keyOf: (container) => container.id,
  Row: FinishedRow,
};

export const FAVORITES: Ranking<WornScent> = {
  title: 'Favorites',
  slug: 'favorites',
  rule: 'Worn twice or more, and rated 4 or more on average',
  empty: 'A favorite has two wears or more in this period, and averages 4 stars or more.',
  list: listFavorites,
  keyOf: (scent) => scent.id,
  Row: FavoriteRow,
};

export const UNWORN: Ranking<UnwornScent> = {
  title: 'Unworn',
  slug: 'unworn',
  rule: 'Owned and not worn, longest first',
  empty: 'Nothing you own went unworn in this period.',
  list: listUnworn,
  keyOf: (scent) => scent.id,
  Row: UnwornRow,
};

export const COMBINATIONS: Ranking<Combination> = {
  title: 'Combinations',
  slug: 'combinations',
  rule: 'Scents layered in one wear',
  empty: 'No layered wears in this period.',
  list: listCombinations,
  keyOf: ({ scents }) => scents.map((scent) => scent.id).join(),
  Row: CombinationRow,
};

export const HOUSES: Ranking<Tally> = {
  title: 'Houses',
  preview: 'Top houses',
  slug: 'houses',
  rule: 'By wears with a layer from the house',
  empty: 'No wears in this period.',
  list: listHouses,
  keyOf: (house) => house.label,
  Row: TallyRow,
};

interface PreviewProps<Row> {
  ranking: Ranking<Row>;
  rows: readonly Row[];
  /** The length of the whole list. */
  count: number;
  scope: Scope;
}

export function RankingPreview<Row>({
  ranking,
  rows,
  count,
  scope,
}: PreviewProps<Row>): ReactElement {
  const { title, preview = title, slug, empty } = ranking;
  const readAhead = useReadAhead();
  const label = `See all ${useFormat().number(count)}`;
  const seeAll = {
    label,
    'aria-label': `${label} ${title.toLowerCase()}`,
    onPress() {
      void readAhead(ranking.list, scope, FIRST_PAGE);
      router.navigate(`/insights/${slug}?period=${periodKey(scope.period)}`);
    },
  };
  return (
    <Section
      title={preview}
      action={count > rows.length ? seeAll : undefined}
      empty={count === 0 && empty}
    >
      <Divided>
        {rows.map((row, place) => (
          // Keyed by place, so that another period changes the words and mounts nothing.
          <ranking.Row key={place} row={row} leader={rows[0]!} scope={scope} />
        ))}
      </Divided>
    </Section>
  );
}
