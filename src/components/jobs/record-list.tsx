import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { RecordName } from '@/domain/backup/merge/differences';
import { useFormat } from '@/store/react/settings-provider';
import { Row } from '@/ui/layout/layout';
import { Text } from '@/ui/text/text';
import { space } from '@/ui/theme/tokens';

import { WearNames } from '../wear/wear-names';
import { ShortList } from './short-list';

interface Props {
  ids: readonly string[];
  nameOf: (id: string) => RecordName;
  noteOf?: (id: string) => string;
}

/** Fragrances and wears by name. */
export function RecordList({ ids, nameOf, noteOf }: Props): ReactElement {
  const format = useFormat();
  function renderRecord(id: string): ReactElement {
    const { names, day } = nameOf(id);
    const kind = day ? `Worn ${format.fullDay(day)}` : 'Fragrance';
    return (
      <Row key={id} accessible spread gap="xs" style={styles.row}>
        <WearNames names={names} preset="nameSmall" style={styles.name} />
        <Text preset="meta">{noteOf ? `${kind} · ${noteOf(id)}` : kind}</Text>
      </Row>
    );
  }
  return <ShortList items={ids} renderItem={renderRecord} />;
}

const styles = StyleSheet.create({
  row: { paddingVertical: 6, alignItems: 'baseline' },
  name: { flexShrink: 1, marginRight: space.sm },
});
