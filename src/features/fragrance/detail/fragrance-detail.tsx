import { router, useRoute } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { useState, type ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';

import { deselect, select } from '@/components/navigation/split-selection';
import { useGoBack } from '@/components/navigation/use-go-back';
import type { LedgerRow } from '@/domain/ledger/ledger-view';
import type { Paging } from '@/lib/paging';
import { useToday } from '@/platform/time/use-clock';
import { getOverview, SECTION_ROWS, type Overview } from '@/store/journal/overview';
import { listLedger } from '@/store/ledger/lines';
import { useLiveQuery } from '@/store/react/use-live-query';
import { usePagedQuery } from '@/store/react/use-paged-query';
import { Button } from '@/ui/controls/button';
import { IconButton } from '@/ui/controls/icon-button';
import { Loading } from '@/ui/screen/empty-state';
import { Screen } from '@/ui/screen/screen';
import type { ScreenHeaderProps } from '@/ui/screen/screen-header';
import { usePane } from '@/ui/screen/split-view';
import { space } from '@/ui/theme/tokens';
import { useAfterPaint } from '@/ui/use-after-paint';

import { FragranceGone } from '../fragrance-gone';
import { Ledger } from '../ledger/ledger';
import { AboveLedger } from './above-ledger';
import { DetailSheets, type SheetName } from './detail-sheets';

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

/** In a narrower window, the pane beside the Collection is hardly wider than a phone. */
const ROOMY_WIDTH = 1100;

// Its glyph, not its touch target, lines up with the margin.
const AT_MARGIN = { marginRight: -space.md };

interface DetailViewProps {
  overview: Overview;
  rows: LedgerRow[] | undefined;
  back: ScreenHeaderProps['back'];
  paging: Paging;
  onOpen: (id: string) => void;
  onDeleted: () => void;
}

function DetailView(props: DetailViewProps): ReactElement {
  const { overview, rows, back, paging, onOpen, onDeleted } = props;
  const { fragrance, others, latestWears } = overview;
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const edit = (): void => router.navigate(`/fragrances/${fragrance.id}/edit`);
  const { besideList } = usePane();
  const { width, fontScale } = useWindowDimensions();
  const large = besideList && width >= ROOMY_WIDTH * fontScale;
  // A full journal reaches the foot of a phone's window, so what follows it can wait for the paint.
  const whole =
    useAfterPaint(fragrance.id) !== null || besideList || latestWears.length < SECTION_ROWS;
  const menu = (
    <IconButton
      icon="more"
      label="More actions"
      tonal={large}
      style={!large && AT_MARGIN}
      onPress={() => setSheet('menu')}
    />
  );

  return (
    <Screen
      scroll={false}
      back={back}
      actions={
        !large && (
          <>
            <Button variant="text" label="Edit" onPress={edit} />
            {menu}
          </>
        )
      }
    >
      <Ledger
        shown={whole}
        rows={rows}
        fragrance={fragrance}
        paging={paging}
        onRemoved={onDeleted}
        header={
          <AboveLedger
            overview={overview}
            whole={whole}
            menu={large ? menu : undefined}
            onEdit={edit}
            onOpen={onOpen}
            onCorrect={() => setSheet('correction')}
            onDecant={() => setSheet('decant')}
          />
        }
      />
      <DetailSheets
        fragrance={fragrance}
        others={others}
        shown={sheet}
        onShow={setSheet}
        onDeleted={onDeleted}
      />
    </Screen>
  );
}
