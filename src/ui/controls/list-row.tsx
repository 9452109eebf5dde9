import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, type IconName } from '../graphics/icon';
import { Text } from '../text/text';
import { size, space } from '../theme/tokens';
import { Touchable, type TouchableProps } from './touchable';

export interface ListRowProps extends Omit<TouchableProps, 'children' | 'feedback'> {
  label: string;
  detail?: string;
  icon?: IconName;
  /** The present setting, before the chevron. */
  value?: string;
  danger?: boolean;
  leading?: ReactNode;
  /** Takes the chevron's place; null leaves it empty. */
  trailing?: ReactNode;
}

const CHEVRON = <Icon name="right" size={18} tone="outline" />;

/** A settings-style row. Its highlight reaches a little past the margins. */
export function ListRow({
  label,
  detail,
  icon,
  value,
  danger,
  leading,
  trailing = CHEVRON,
  style,
  ...rest
}: ListRowProps): ReactElement {
  return (
    <Touchable
      feedback="highlight"
      aria-label={value ? `${label}, ${value}` : label}
      accessibilityHint={detail}
      {...rest}
      style={[styles.row, style]}
    >
      {icon && <Icon name={icon} tone={danger ? 'danger' : 'accent'} />}
      {leading}
      <View style={styles.words}>
        <Text tone={danger ? 'danger' : 'ink'}>{label}</Text>
        {detail ? <Text preset="meta">{detail}</Text> : null}
      </View>
      {value ? (
        <Text preset="callout" tone="secondary" align="right" style={styles.value}>
          {value}
        </Text>
      ) : null}
      {trailing}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: size.touch + space.xs,
    paddingVertical: space.sm,
    paddingHorizontal: space.sm,
    marginHorizontal: -space.sm,
    borderRadius: space.sm,
  },
  words: { flex: 1 },
  value: { maxWidth: '40%' },
});
