import { router } from 'expo-router';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FragranceRow } from '@/features/collection/fragrance-row';
import { useToday } from '@/platform/use-clock';
import { listCollection } from '@/store/queries/collection';
import type { FragranceSummary } from '@/store/queries/summary';
import { usePagedQuery } from '@/store/use-live-query';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/empty-state';
import { List, scrollToTop, type ListRef } from '@/ui/list';
import { SearchBar } from '@/ui/search-bar';
import { Sheet } from '@/ui/sheet';
import { size, space } from '@/ui/tokens';

interface ChoicesProps {
  /** The ids of fragrances that can't be chosen. */
  exclude?: readonly string[];
  /** Called after `onClose`. */
  onPick: (fragrance: FragranceSummary) => void;
  onClose: () => void;
}

interface Props extends ChoicesProps {
  open: boolean;
  title?: string;
}

/** The whole collection: the last worn first, and what is gone last. */
export function FragrancePicker({
  open,
  title = 'Choose a fragrance',
  ...choices
}: Props): ReactElement {
  return (
    <Sheet full open={open} title={title} onClose={choices.onClose}>
      <Choices {...choices} />
    </Sheet>
  );
}

function Choices({ exclude, onPick, onClose }: ChoicesProps): ReactElement {
  const today = useToday();
  const list = useRef<ListRef>(null);
  const [search, setSearch] = useState('');
  const { rows, outdated, loadMore } = usePagedQuery(listCollection, { search, sort: 'lastWorn' });

  function changeSearch(text: string): void {
    setSearch(text);
    scrollToTop(list.current);
  }

  function pick(fragrance: FragranceSummary): void {
    onClose();
    onPick(fragrance);
  }

  function addFragrance(): void {
    onClose();
    router.push('/fragrances/new');
  }

  const reason = rows?.length ? 'allChosen' : search ? 'noMatch' : 'none';
  return (
    <>
      <View style={styles.search}>
        <SearchBar
          autoFocus
          placeholder="House or name"
          value={search}
          onChangeText={changeSearch}
        />
      </View>
      <List
        ref={list}
        items={rows?.filter(({ id }) => !exclude?.includes(id))}
        keyOf={idOf}
        rowHeight={size.collectionRow}
        onEndReached={loadMore}
        renderItem={(fragrance) => (
          <FragranceRow
            testID="picker-row"
            fragrance={fragrance}
            today={today}
            onPress={() => pick(fragrance)}
          />
        )}
        empty={
          outdated && !search ? null : (
            <EmptyState {...NOTHING_TO_CHOOSE[reason]}>
              <Button variant="tonal" icon="add" label="Add fragrance" onPress={addFragrance} />
            </EmptyState>
          )
        }
      />
    </>
  );
}

function idOf({ id }: FragranceSummary): string {
  return id;
}

const NOTHING_TO_CHOOSE = {
  none: { title: 'No fragrances yet', message: 'Add a bottle, decant or sample first.' },
  noMatch: { title: 'No match', message: 'Try fewer letters, or add it to your collection.' },
  allChosen: { title: 'Nothing else to choose', message: 'Add another bottle, decant or sample.' },
};

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.margin, paddingTop: space.xs, paddingBottom: space.sm },
});
