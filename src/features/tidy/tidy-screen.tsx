import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useGoBack } from '@/components/navigation/use-go-back';
import { FORMAT_LABELS } from '@/domain/labels';
import { startKey } from '@/domain/text/text';
import { useFormat } from '@/store/react/settings-provider';
import { useLiveQuery } from '@/store/react/use-live-query';
import { listLabels, listLookalikes } from '@/store/tidy/queries';
import type { LabelKind } from '@/store/tidy/rename';
import { ListRow } from '@/ui/controls/list-row';
import { Segmented } from '@/ui/controls/segmented';
import { SearchBar } from '@/ui/fields/search-bar';
import { Column, Divider } from '@/ui/layout/layout';
import { List } from '@/ui/list/list';
import { EmptyState } from '@/ui/screen/empty-state';
import { Screen } from '@/ui/screen/screen';
import { size, space } from '@/ui/theme/tokens';

import { RenameSheet } from './rename-sheet';
import { UndoNotice } from './undo-notice';

const PARTS = [
  { value: 'house', label: 'Houses' },
  { value: 'tag', label: 'Tags' },
  { value: 'duplicate', label: 'Duplicates' },
] as const;

export function TidyScreen(): ReactElement {
  const goBack = useGoBack('/settings');
  const [part, setPart] = useState<(typeof PARTS)[number]['value']>('house');
  return (
    <Screen
      title="Tidy up"
      back={{ label: 'Settings', onPress: goBack }}
      scroll={false}
      toolbar={
        <Column>
          <Segmented label="What to tidy" options={PARTS} value={part} onChange={setPart} />
          <UndoNotice />
        </Column>
      }
    >
      {part === 'duplicate' ? <Duplicates /> : <Labels key={part} kind={part} />}
    </Screen>
  );
}

function Labels({ kind }: { kind: LabelKind }): ReactElement {
  const format = useFormat();
  const all = useLiveQuery(listLabels, kind);
  const [search, setSearch] = useState('');
  const [renamed, setRenamed] = useState<string>();
  const key = startKey(search);
  return (
    <>
      <List
        items={all?.filter(({ label }) => startKey(label).includes(key))}
        keyOf={({ label }) => label}
        rowHeight={size.touch}
        header={
          <View style={styles.search}>
            <SearchBar placeholder={`Find a ${kind}`} value={search} onChangeText={setSearch} />
          </View>
        }
        renderItem={({ label, count }) => (
          <View style={styles.row}>
            <ListRow
              testID="label-row"
              label={label}
              value={format.number(count)}
              aria-label={`Rename ${label}, ${format.count(count, 'fragrance')}`}
              onPress={() => setRenamed(label)}
            />
            <Divider />
          </View>
        )}
        empty={
          <EmptyState
            icon={kind === 'house' ? 'bottle' : 'tag'}
            title={search ? 'No match' : `No ${kind}s yet`}
            message={search ? 'Try fewer letters.' : `Your fragrances’ ${kind}s are listed here.`}
          />
        }
      />
      {renamed !== undefined && (
        <RenameSheet
          kind={kind}
          from={renamed}
          labels={all?.map(({ label }) => label) ?? []}
          onClose={() => setRenamed(undefined)}
        />
      )}
    </>
  );
}

function Duplicates(): ReactElement {
  const format = useFormat();
  return (
    <List
      items={useLiveQuery(listLookalikes)}
      keyOf={({ ids }) => ids[0]!}
      rowHeight={size.collectionRow}
      renderItem={({ house, name, format: kind, ids }) => (
        <View style={styles.row}>
          <ListRow
            label={name}
            detail={`${house} · ${format.count(ids.length, FORMAT_LABELS[kind].toLowerCase())} alike`}
            onPress={() =>
              router.navigate(`/fragrances/${ids.at(-1)}/merge?into=${ids[0]}&tidying=1`)
            }
          />
          <Divider />
        </View>
      )}
      empty={
        <EmptyState
          icon="success"
          title="No likely duplicates"
          message="For one under another name, open it and choose “Merge into another” in its menu."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: space.margin, paddingVertical: space.xs },
  row: { paddingHorizontal: space.margin },
});
