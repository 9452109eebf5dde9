import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { LedgerRow } from '@/domain/ledger/ledger-view';
import type { Paging } from '@/lib/paging';
import type { Overview } from '@/store/journal/overview';
import { Button } from '@/ui/controls/button';
import { IconButton } from '@/ui/controls/icon-button';
import { Screen } from '@/ui/screen/screen';
import type { ScreenHeaderProps } from '@/ui/screen/screen-header';
import { usePane } from '@/ui/screen/split-view';
import { space } from '@/ui/theme/tokens';

import { Ledger } from '../ledger/ledger';
import { useRoomy } from '../use-roomy';
import { DetailSheets, type SheetName } from './detail-sheets';
import { AboveLedger } from './above-ledger';

// Its glyph, not its touch target, lines up with the margin.
const AT_MARGIN = { marginRight: -space.md };

interface Props {
  overview: Overview;
  rows: LedgerRow[] | undefined;
  back: ScreenHeaderProps['back'];
  paging: Paging;
  onOpen: (id: string) => void;
  onDeleted: () => void;
}

export function DetailView(props: Props): ReactElement {
  const { overview, rows, back, paging, onOpen, onDeleted } = props;
  const { fragrance, others } = overview;
  const [sheet, setSheet] = useState<SheetName | null>(null);
  const edit = (): void => router.push(`/fragrances/${fragrance.id}/edit`);
  const { besideList } = usePane();
  const large = useRoomy() && besideList;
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
        rows={rows}
        fragrance={fragrance}
        paging={paging}
        onRemoved={onDeleted}
        header={
          <AboveLedger
            overview={overview}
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
