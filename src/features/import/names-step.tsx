import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { FragrancePicker } from '@/components/fragrance/fragrance-picker';
import type { ImportPlan } from '@/domain/import/plan/plan';
import type { Targets } from '@/domain/import/row';
import { scentLabel } from '@/domain/import/rows/worn-names';
import { fullName } from '@/domain/labels';
import { useFormat } from '@/store/react/settings-provider';
import { Button } from '@/ui/controls/button';
import { ListRow } from '@/ui/controls/list-row';
import { MenuSheet, type MenuItem } from '@/ui/dialogs/menu-sheet';
import { Column, Divider, Row } from '@/ui/layout/layout';
import { List } from '@/ui/list/list';
import { Screen } from '@/ui/screen/screen';
import { Text } from '@/ui/text/text';
import { size, space } from '@/ui/theme/tokens';

import { containerText, joined } from './words';

type OpenName = ImportPlan['openNames'][number];

const SUGGESTIONS = 8;

interface Props {
  names: OpenName[];
  onChoose: (targets: Targets) => void;
  onBack: () => void;
}

/** The names of a wear log that match no fragrance, or several containers. */
export function NamesStep({ names, onChoose, onBack }: Props): ReactElement {
  const format = useFormat();
  const [choosing, setChoosing] = useState<OpenName | null>(null);
  const [searching, setSearching] = useState<OpenName | null>(null);
  const unmatched = names.filter(({ containers }) => !containers.length);
  const chooseFor = (chosen: OpenName[], target: string): void =>
    onChoose(Object.fromEntries(chosen.map((name) => [name.key, target])));

  function outcome({ target }: OpenName): string {
    if (typeof target !== 'string')
      return joined([fullName(target), containerText(target, format)]);
    return target === 'create' ? 'Will be added to your collection' : 'Will be skipped';
  }

  function choices(name: OpenName): MenuItem[] {
    const { target, containers, namesakes } = name;
    const offered = new Set([
      ...(typeof target === 'string' ? [] : [target]),
      ...containers,
      ...namesakes,
    ]);
    const choice = (value: string): Pick<MenuItem, 'selected' | 'onPress'> => ({
      selected: value === (typeof target === 'string' ? target : target.id),
      onPress: () => chooseFor([name], value),
    });
    return [
      ...[...offered].slice(0, SUGGESTIONS).map((fragrance): MenuItem => ({
        icon: 'bottle',
        label: fullName(fragrance),
        detail: containerText(fragrance, format),
        ...choice(fragrance.id),
      })),
      {
        icon: 'search',
        label: 'Choose from your collection…',
        selected: false,
        onPress: () => setSearching(name),
      },
      { icon: 'add', label: 'Add to your collection', ...choice('create') },
      { icon: 'close', label: `Skip ${format.count(name.wears, 'wear')}`, ...choice('skip') },
    ];
  }

  const header = (
    <Column style={styles.header}>
      <Text preset="callout" tone="secondary">
        These match nothing in your collection, or more than one container. Tap a name to change
        where its wears go. A wear from before you had that container goes to one that you had then.
      </Text>
      {unmatched.length > 1 && (
        <Row>
          <Button
            grow
            variant="tonal"
            label="Add all"
            onPress={() => chooseFor(unmatched, 'create')}
          />
          <Button
            grow
            variant="tonal"
            label="Skip all"
            onPress={() => chooseFor(unmatched, 'skip')}
          />
        </Row>
      )}
    </Column>
  );

  return (
    <Screen
      title="Match names"
      back={{ label: 'Preview', onPress: onBack }}
      scroll={false}
      footer={<Button label="Done" onPress={onBack} />}
    >
      <List
        items={names}
        keyOf={keyOf}
        rowHeight={size.logRow}
        header={header}
        renderItem={(name) => (
          <View style={styles.row}>
            <ListRow
              label={scentLabel(name.scent)}
              detail={outcome(name)}
              value={format.count(name.wears, 'wear')}
              onPress={() => setChoosing(name)}
            />
            <Divider />
          </View>
        )}
      />
      <MenuSheet
        open={choosing !== null}
        title={choosing ? scentLabel(choosing.scent) : ''}
        items={choosing ? choices(choosing) : []}
        onClose={() => setChoosing(null)}
      />
      <FragrancePicker
        open={searching !== null}
        onPick={({ id }) => searching && chooseFor([searching], id)}
        onClose={() => setSearching(null)}
      />
    </Screen>
  );
}

function keyOf({ key }: OpenName): string {
  return key;
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: space.margin, paddingVertical: space.sm },
  row: { paddingHorizontal: space.margin },
});
