import { useRoute } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactElement } from 'react';

import { deselect, select } from '@/components/navigation/split-selection';
import { useGoBack } from '@/components/navigation/use-go-back';
import { useToday } from '@/platform/time/use-clock';
import { getOverview } from '@/store/journal/overview';
import { listLedger } from '@/store/ledger/lines';
import { useLiveQuery } from '@/store/react/use-live-query';
import { usePagedQuery } from '@/store/react/use-paged-query';
import { Loading } from '@/ui/screen/empty-state';
import { Screen } from '@/ui/screen/screen';

import { FragranceGone } from '../fragrance-gone';
import { DetailView } from './detail-view';

interface Props {
  id: string;
  /** In a split view, which supplies the way back. */
  pane?: boolean;
  /** Shows another container. */
  onOpen: (id: string) => void;
  onDeleted: () => void;
}

/** A detail also opens from Insights, from a wear and from another detail. */
function useBackLabel(): string {
  const { key } = useRoute();
  return useNavigationState(({ routes }) => {
    const behind = routes[routes.findIndex((route) => route.key === key) - 1];
    const tab = behind?.state?.routes[behind.state.index ?? 0]?.name ?? 'index';
    return !behind || (behind.name === '(tabs)' && tab === 'index') ? 'Collection' : 'Back';
  });
}

/** When `id` changes, the last fragrance stays on screen until the next has been read. */
export function FragranceDetail({ id, pane, ...events }: Props): ReactElement {
  const overview = useLiveQuery(getOverview, id, useToday());
  const { rows, paging } = usePagedQuery(listLedger, id);
  const goBack = useGoBack('/');
  const backLabel = useBackLabel();
  const back = pane ? undefined : { label: backLabel, onPress: goBack };
  if (!overview) {
    return <Screen back={back}>{overview === null ? <FragranceGone /> : <Loading />}</Screen>;
  }

  const shownId = overview.fragrance.id;
  return (
    <DetailView
      key={shownId}
      overview={overview}
      {...events}
      back={back}
      rows={rows?.[0]?.fragranceId === shownId ? rows : undefined}
      paging={paging}
    />
  );
}

export function FragrancePane({ id }: { id: string }): ReactElement {
  return <FragranceDetail id={id} pane onOpen={select} onDeleted={deselect} />;
}
