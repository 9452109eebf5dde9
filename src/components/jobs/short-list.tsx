import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useFormat } from '@/store/react/settings-provider';
import { Button } from '@/ui/controls/button';

const FIRST_ROWS = 5;
const MORE_ROWS = 50;

interface Props<Item> {
  items: readonly Item[];
  /** The element needs a key. */
  renderItem: (item: Item, index: number) => ReactElement;
}

/** A list inside a scrolling page: a few rows at first, however many there are. */
export function ShortList<Item>({ items, renderItem }: Props<Item>): ReactElement {
  const format = useFormat();
  const [limit, setLimit] = useState(FIRST_ROWS);
  const hidden = items.length - limit;
  return (
    <View>
      {items.slice(0, limit).map(renderItem)}
      {hidden > 0 && (
        <Button
          variant="text"
          small
          label={
            hidden > MORE_ROWS
              ? `Show ${MORE_ROWS} more of ${format.number(hidden)}`
              : `Show ${hidden} more`
          }
          onPress={() => setLimit(limit + MORE_ROWS)}
          style={styles.more}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ more: { alignSelf: 'flex-start' } });
