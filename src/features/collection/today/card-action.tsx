import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Touchable, type TouchableProps } from '@/ui/controls/touchable';
import { Icon, type IconName } from '@/ui/graphics/icon';
import { Text } from '@/ui/text/text';
import { size, space } from '@/ui/theme/tokens';

interface Props extends Omit<TouchableProps, 'children' | 'feedback' | 'style'> {
  icon: IconName;
  label: string;
}

/** The icon is above the words, so that four fit across the narrowest phone. */
export function CardAction({ icon, label, ...rest }: Props): ReactElement {
  return (
    <Touchable feedback="highlight" {...rest} style={styles.action}>
      <Icon name={icon} size={18} tone="accent" />
      <Text preset="caption" tone="accent" strong>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  action: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 2,
    minWidth: '25%',
    minHeight: size.touch,
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
  },
});
