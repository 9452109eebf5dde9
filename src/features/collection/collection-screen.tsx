import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { FragranceDetail } from '@/features/fragrance/fragrance-detail';
import { useReadDetail } from '@/features/fragrance/use-read-detail';
import { deselect, select } from '@/features/shell/split-selection';
import { getShelf } from '@/store/queries/shelf';
import { useLiveQuery } from '@/store/use-live-query';
import { EmptyState, Loading } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';
import { SplitView } from '@/ui/split-view';
import { useWide } from '@/ui/use-wide';

import { EmptyCollection } from './parts/empty-collection';
import { Shelf } from './parts/shelf';

function openFullScreen(id: string): void {
  router.navigate(`/fragrances/${id}`);
}

export function CollectionScreen(): ReactElement {
  const { selected } = useLocalSearchParams<{ selected?: string }>();
  const wide = useWide();
  const shelf = useLiveQuery(getShelf);
  const readDetail = useReadDetail();
  const open = (id: string): void =>
    void readDetail(id).then(() => (wide ? select : openFullScreen)(id));
  if (!shelf) {
    return (
      <Screen title="Collection">
        <Loading />
      </Screen>
    );
  }
  if (shelf.empty) return <EmptyCollection />;
  return (
    <SplitView
      list={<Shelf savedSort={shelf.sort} currentId={selected} onOpen={open} />}
      detail={
        selected ? (
          <FragranceDetail id={selected} pane onOpen={select} onDeleted={deselect} />
        ) : (
          <EmptyState
            icon="bottle"
            title="Choose a fragrance"
            message="Its level, wears and ledger appear here."
          />
        )
      }
      closeDetail={selected ? { label: 'Collection', onPress: deselect } : undefined}
    />
  );
}
