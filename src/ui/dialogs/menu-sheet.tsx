import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListRow, type ListRowProps } from '../controls/list-row';
import { Icon } from '../graphics/icon';
import { Sheet, type SheetState } from '../sheet/sheet';

export interface MenuItem extends Pick<
  ListRowProps,
  'label' | 'detail' | 'icon' | 'danger' | 'disabled'
> {
  /** Set it on every item to make the menu a single choice. */
  selected?: boolean;
  onPress: () => void;
}

interface MenuSheetProps extends SheetState {
  title: string;
  items: readonly MenuItem[];
}

/** Closes itself, then runs the chosen item, which may navigate or open another sheet. */
export function MenuSheet({ items, ...sheet }: MenuSheetProps): ReactElement {
  const isChoice = items.some((item) => item.selected !== undefined);
  return (
    <Sheet {...sheet}>
      <View
        collapsable={false}
        role={isChoice ? 'radiogroup' : undefined}
        aria-label={isChoice ? sheet.title : undefined}
      >
        {items.map(({ selected, onPress, ...row }, index) => (
          <ListRow
            key={index}
            {...row}
            role={selected === undefined ? 'button' : 'radio'}
            aria-checked={selected}
            trailing={selected ? <Icon name="check" tone="accent" /> : null}
            onPress={() => {
              sheet.onClose();
              onPress();
            }}
          />
        ))}
      </View>
    </Sheet>
  );
}
