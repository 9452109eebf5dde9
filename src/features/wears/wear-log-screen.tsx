import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { EmptyState } from '@/ui/empty-state';
import { SplitView } from '@/ui/split-view';
import { useWide } from '@/ui/use-wide';

import { WearDetail } from './parts/wear-detail';
import { WearLog } from './parts/wear-log';

function select(id: string | undefined): void {
  router.setParams({ selected: id });
}

function deselect(): void {
  select(undefined);
}

function push(id: string): void {
  router.navigate(`/wears/${id}`);
}

export function WearLogScreen(): ReactElement {
  const { selected, fragranceId } = useLocalSearchParams<{
    selected?: string;
    fragranceId?: string;
  }>();
  const wide = useWide();
  return (
    <SplitView
      list={
        <WearLog
          selectedId={selected}
          fragranceId={fragranceId || null}
          onOpen={wide ? select : push}
        />
      }
      detail={
        selected ? (
          <WearDetail id={String(selected)} onDeleted={deselect} />
        ) : (
          <EmptyState
            icon="diary"
            title="Choose a wear"
            message="Its layers, rating and notes appear here."
          />
        )
      }
      closeDetail={selected ? { label: 'Wear Log', onPress: deselect } : undefined}
    />
  );
}
