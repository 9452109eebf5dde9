import { router } from 'expo-router';
import type { ComponentType, ReactElement } from 'react';

import {
  TOP_COUNT,
  type Combination,
  type UnwornScent,
  type WornScent,
} from '@/domain/insights/figures';
import { periodKey, type Scope } from '@/domain/insights/period';
import type { Page } from '@/lib/paging';
import type { Db } from '@/store/db/driver';
import { listFavorites } from '@/store/insights/overview';
import { listCombinations, listUnworn } from '@/store/insights/rotation';

import { CombinationRow, FavoriteRow, UnwornRow, type RowProps } from './rows';
import { Section } from './section';

/** A list that shows its first rows in Insights, and all of them on a screen of its own. */
export interface Ranking<Row> {
  title: string;
  path: string;
  rule: string;
  empty: string;
  list: (db: Db, scope: Scope, page: Page) => Promise<Row[]>;
  keyOf: (row: Row) => string;
  Row: ComponentType<RowProps<Row>>;
}

export const FAVORITES: Ranking<WornScent> = {
  title: 'Favorites',
  path: '/insights/favorites',
  rule: 'Worn twice or more, and rated 4 or more on average',
  empty: 'A favorite has two wears or more in this period, and averages 4 stars or more.',
  list: listFavorites,
  keyOf: (scent) => scent.id,
  Row: FavoriteRow,
};

export const UNWORN: Ranking<UnwornScent> = {
  title: 'Unworn',
  path: '/insights/unworn',
  rule: 'Owned and not worn, longest first',
  empty: 'Nothing you own went unworn in this period.',
  list: listUnworn,
  keyOf: (scent) => scent.id,
  Row: UnwornRow,
};

export const COMBINATIONS: Ranking<Combination> = {
  title: 'Combinations',
  path: '/insights/combinations',
  rule: 'Scents layered in one wear',
  empty: 'No layered wears in this period.',
  list: listCombinations,
  keyOf: ({ scents }) => scents.map((scent) => scent.id).join(),
  Row: CombinationRow,
};

interface PreviewProps<Row> {
  ranking: Ranking<Row>;
  rows: readonly Row[];
  scope: Scope;
}

export function RankingPreview<Row>({ ranking, rows, scope }: PreviewProps<Row>): ReactElement {
  const { title, path, empty } = ranking;
  const seeAll = {
    label: 'See all',
    'aria-label': `See all ${title.toLowerCase()}`,
    onPress: () => router.push(`${path}?period=${periodKey(scope.period)}`),
  };
  return (
    <Section
      title={title}
      action={rows.length > TOP_COUNT ? seeAll : undefined}
      empty={rows.length === 0 && empty}
    >
      {rows.slice(0, TOP_COUNT).map((row, place) => (
        // Keyed by place, so that another period changes the words and mounts nothing.
        <ranking.Row key={place} row={row} today={scope.today} />
      ))}
    </Section>
  );
}
