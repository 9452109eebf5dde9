import { router, useIsFocused, useLocalSearchParams } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { useEffect, useRef, type ReactElement } from 'react';

import { useGoBack } from '@/components/navigation/use-go-back';
import { useSheetHold } from '@/ui/sheet/use-sheet-hold';
import { useWide } from '@/ui/theme/use-wide';

import { FragranceDetail } from './fragrance-detail';

/**
 * Moves a fragrance that was opened from Collection in a narrow window to its place beside the
 * list, once the window is wide. It waits for a sheet or a form, so that nothing typed is lost.
 */
function useJoinList(id: string): void {
  const wide = useSheetHold(useWide());
  const inFront = useIsFocused();
  const overCollection = useNavigationState(({ routes: [tabs, ...above] }) => {
    const tab = tabs?.state?.routes[tabs.state.index ?? 0]?.name ?? 'index';
    const onlyDetails = above.every(({ name }) => name === 'fragrances/[id]/index');
    return tabs?.name === '(tabs)' && tab === 'index' && onlyDetails;
  });
  const wasNarrow = useRef(false);
  useEffect(() => {
    if (!wide) wasNarrow.current = true;
    else if (wasNarrow.current && inFront && overCollection) router.dismissTo(`/?selected=${id}`);
  }, [wide, inFront, overCollection, id]);
}

export function FragranceScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const goBack = useGoBack('/');
  useJoinList(id);
  return (
    <FragranceDetail
      id={id}
      onOpen={(other) => router.navigate(`/fragrances/${other}`)}
      onDeleted={goBack}
    />
  );
}
