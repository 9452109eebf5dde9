import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { deselect, select } from '@/features/shell/split-selection';
import { getWear } from '@/store/queries/wears';
import { useReadAhead } from '@/store/use-live-query';
import { EmptyState } from '@/ui/empty-state';
import { SplitView } from '@/ui/split-view';
import { useWide } from '@/ui/use-wide';

import { WearDetail } from './parts/wear-detail';
import { WearLog } from './parts/wear-log';

function push(id: string): void {
  router.navigate(`/wears/${id}`);
}

export function WearLogScreen(): ReactElement {
  const { selected, fragranceId } = useLocalSearchParams<{
    selected?: string;
    fragranceId?: string;
  }>();
  const wide = useWide();
  const readAhead = useReadAhead();
  // Read first, so that the detail is drawn once and never empty.
  const open = (id: string): void =>
    void readAhead(getWear, id).then(() => (wide ? select : push)(id));
  return (
    <SplitView
      list={<WearLog selectedId={selected} fragranceId={fragranceId || null} onOpen={open} />}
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
