import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGoBack } from '@/components/navigation/use-go-back';
import { periodName } from '@/domain/insights/words';
import { usePagedQuery } from '@/store/react/use-paged-query';
import { Divider } from '@/ui/layout/layout';
import { List } from '@/ui/list/list';
import { EmptyState } from '@/ui/screen/empty-state';
import { Screen } from '@/ui/screen/screen';
import { Text } from '@/ui/text/text';
import { space } from '@/ui/theme/tokens';

import {
  COMBINATIONS,
  FAVORITES,
  FINISHED,
  FIRST_TRIES,
  HOUSES,
  MOST_WORN,
  UNWORN,
  type Ranking,
} from './rankings';
import { ROW_HEIGHT } from './rows';
import { useLinkedScope } from './use-scope';

const RANKINGS = [MOST_WORN, FIRST_TRIES, FINISHED, HOUSES, FAVORITES, UNWORN, COMBINATIONS];

/** The whole of the ranking that the address names. */
export function RankingScreen({ notFound }: { notFound: ReactElement }): ReactElement {
  const params = useLocalSearchParams<{ ranking: string }>();
  const ranking = RANKINGS.find(({ slug }) => slug === params.ranking);
  return ranking ? (
    <ListScreen key={ranking.slug} ranking={ranking as Ranking<unknown>} />
  ) : (
    notFound
  );
}

function ListScreen<Row>({ ranking }: { ranking: Ranking<Row> }): ReactElement {
  const goBack = useGoBack('/insights');
  const scope = useLinkedScope();
  const { rows, paging } = usePagedQuery(ranking.list, scope);
  return (
    <Screen
      title={ranking.title}
      back={{ label: 'Insights', onPress: goBack }}
      toolbar={<Text preset="meta">{`${periodName(scope.period)} · ${ranking.rule}`}</Text>}
      scroll={false}
    >
      <List
        items={rows}
        keyOf={ranking.keyOf}
        rowHeight={ROW_HEIGHT + 1}
        renderItem={(row) => (
          <View testID="ranked-row" style={styles.row}>
            <ranking.Row row={row} leader={rows?.[0] ?? row} scope={scope} />
            <Divider />
          </View>
        )}
        empty={<EmptyState title="Nothing here" message={ranking.empty} />}
        paging={paging}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: space.margin } });
