import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useReadDetail } from '@/components/fragrance/use-read-detail';
import { deselect, select } from '@/components/navigation/split-selection';
import { getCollectionView } from '@/store/fragrances/collection-view';
import { useLiveQuery } from '@/store/react/use-live-query';
import { EmptyState, Loading } from '@/ui/screen/empty-state';
import { Screen } from '@/ui/screen/screen';
import { SplitView } from '@/ui/screen/split-view';
import { useWide } from '@/ui/theme/use-wide';

import { Collection } from './collection';
import { EmptyCollection } from './empty-collection';

function openFullScreen(id: string): void {
  router.navigate(`/fragrances/${id}`);
}

interface Props {
  /** The pane beside the list, on a wide screen. */
  detail: (id: string) => ReactElement;
}

export function CollectionScreen({ detail }: Props): ReactElement {
  const { selected } = useLocalSearchParams<{ selected?: string }>();
  const wide = useWide();
  const collection = useLiveQuery(getCollectionView);
  const readDetail = useReadDetail();
  const open = (id: string): void =>
    void readDetail(id).then(() => (wide ? select : openFullScreen)(id));
  if (!collection) {
    return (
      <Screen title="Collection">
        <Loading />
      </Screen>
    );
  }
  if (collection.empty) return <EmptyCollection />;
  return (
    <SplitView
      list={<Collection savedSort={collection.sort} currentId={selected} onOpen={open} />}
      detail={
        selected ? (
          detail(selected)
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
