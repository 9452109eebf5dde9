import { router, useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { useReadDetail } from '@/components/fragrance/use-read-detail';
import { deselect, select } from '@/components/navigation/split-selection';
import { getCollectionView } from '@/store/fragrances/collection-view';
import { useLiveQuery } from '@/store/react/use-live-query';
import { Button, type ButtonProps } from '@/ui/controls/button';
import { Vessel } from '@/ui/graphics/vessel';
import { Row } from '@/ui/layout/layout';
import { EmptyState } from '@/ui/screen/empty-state';
import { Screen } from '@/ui/screen/screen';
import { SplitView } from '@/ui/screen/split-view';
import { useSheetHold } from '@/ui/sheet/use-sheet-hold';
import { useWide } from '@/ui/theme/use-wide';

import { Collection } from './collection';
import { ShelfPane } from './shelf/shelf-pane';
import { CardMemory, newCardMemory } from './today/card-state';
import { TodayCard } from './today/today-card';

/** Goes to Backup & Restore, which opens the file picker at once. */
function RestoreButton({ variant = 'tonal' }: Pick<ButtonProps, 'variant'>): ReactElement {
  return (
    <Button
      label="Restore"
      icon="restore"
      variant={variant}
      onPress={() => router.navigate('/settings/backup?restore=1')}
    />
  );
}

function EmptyCollection(): ReactElement {
  return (
    <Screen title="Collection">
      <EmptyState
        title="No fragrances yet"
        message="Add a bottle, decant or sample, or bring the spreadsheet you already keep. Everything stays on this device."
        picture={
          <Row gap="xs" style={styles.collection}>
            <Vessel format="decant" tint="vetiver" level={0.45} height={96} />
            <Vessel format="bottle" level={0.7} height={128} />
            <Vessel format="sample" tint="rose" level={0.6} height={96} />
          </Row>
        }
      >
        <Button
          icon="add"
          label="Add fragrance"
          onPress={() => router.navigate('/fragrances/new')}
        />
        <Button
          variant="tonal"
          icon="import"
          label="Import a spreadsheet"
          onPress={() => router.navigate('/import')}
        />
        <RestoreButton variant="text" />
      </EmptyState>
    </Screen>
  );
}

const styles = StyleSheet.create({ collection: { alignItems: 'flex-end' } });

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
  // Today changes sides with the width, but not from under a sheet that it has opened.
  const todayBeside = useSheetHold(wide);
  const collection = useLiveQuery(getCollectionView);
  const [cardMemory] = useState(newCardMemory);
  const readDetail = useReadDetail();
  const open = (id: string): void =>
    void readDetail(id).then(() => (wide ? select : openFullScreen)(id));
  if (!collection) return <Screen loading title="Collection" />;
  if (collection.empty) return <EmptyCollection />;
  return (
    <CardMemory value={cardMemory}>
      <SplitView
        list={
          <Collection
            savedSort={collection.sort}
            currentId={selected}
            withToday={!todayBeside}
            onOpen={open}
          />
        }
        detail={
          selected ? (
            detail(selected)
          ) : (
            <ShelfPane savedGrouping={collection.shelfGrouping} onOpen={open}>
              {todayBeside && <TodayCard onOpenFragrance={open} />}
            </ShelfPane>
          )
        }
        closeDetail={selected ? { label: 'Collection', onPress: deselect } : undefined}
        keepDetail={todayBeside}
        closePane={selected ? { label: 'Today', onPress: deselect } : undefined}
      />
    </CardMemory>
  );
}
