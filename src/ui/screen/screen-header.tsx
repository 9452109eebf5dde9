import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Touchable } from '../controls/touchable';
import { Icon } from '../graphics/icon';
import { Text } from '../text/text';
import { size, space } from '../theme/tokens';

export interface ScreenHeaderProps {
  /** Large on a tab and under Back; centred beside Cancel. */
  title?: string;
  back?: { label: string; onPress: () => void };
  onCancel?: () => void;
  actions?: ReactNode;
}

export function ScreenHeader({
  title,
  back,
  onCancel,
  actions,
}: ScreenHeaderProps): ReactElement | null {
  const exit = back ?? (onCancel && { label: 'Cancel', onPress: onCancel });
  if (!exit && !title && !actions) return null;
  const heading = title ? (
    <Text
      preset={onCancel && !back ? 'heading' : 'title'}
      heading={1}
      style={[styles.title, back && styles.ownLine]}
    >
      {title}
    </Text>
  ) : null;
  return (
    <View style={styles.header}>
      {exit && (
        <View style={styles.side}>
          <Touchable
            aria-label={back && back.label !== 'Back' ? `Back to ${back.label}` : undefined}
            onPress={exit.onPress}
            style={[styles.exit, back && styles.back]}
          >
            {back && <Icon name="left" size={24} tone="accent" />}
            <Text tone="accent">{exit.label}</Text>
          </Touchable>
        </View>
      )}
      {!back && heading}
      <View style={[styles.side, styles.actions, !actions && onCancel && styles.counterweight]}>
        {actions}
      </View>
      {back && heading}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    alignItems: 'center',
    columnGap: space.sm,
    minHeight: size.touch + space.md,
    paddingTop: space.sm,
    paddingBottom: space.xs,
    paddingHorizontal: space.margin,
  },
  // Equal sides centre the title, and give way to it before anything wraps.
  side: { flexDirection: 'row', alignItems: 'center', flexGrow: 1 },
  actions: { justifyContent: 'flex-end', gap: space.sm },
  exit: { flexDirection: 'row', alignItems: 'center', minHeight: size.touch, minWidth: size.touch },
  back: { marginLeft: -space.sm },
  // As wide as the word Cancel.
  counterweight: { flexBasis: 52 },
  // The serif sits high in its line.
  title: { flexShrink: 1, paddingTop: space.xs },
  ownLine: { width: '100%' },
});
