import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { Icon, type IconName } from '../graphics/icon';
import { Text, type Tone } from '../text/text';
import { makeStyles, useColors } from '../theme/theme';
import { radius, size, space } from '../theme/tokens';
import { Touchable, type TouchableProps } from './touchable';

const TONES = {
  primary: 'page',
  tonal: 'accent',
  text: 'accent',
  danger: 'danger',
  dangerText: 'danger',
} satisfies Record<string, Tone>;

export interface ButtonProps extends Omit<TouchableProps, 'children' | 'feedback'> {
  label: string;
  variant?: keyof typeof TONES;
  icon?: IconName;
  /** Puts the icon after the label, as for a chevron. */
  iconAfter?: boolean;
  /** Shows a spinner and ignores presses, but keeps the focus. */
  busy?: boolean;
  /** Smaller type, for a link in a row or beside a heading. */
  small?: boolean;
  /** Shares the spare width of a Row. */
  grow?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  iconAfter,
  busy,
  small,
  grow,
  onPress,
  style,
  ...rest
}: ButtonProps): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  const tone = TONES[variant];
  return (
    <Touchable
      aria-busy={busy}
      {...rest}
      onPress={busy ? undefined : onPress}
      style={[
        styles.base,
        styles[variant],
        iconAfter && styles.flipped,
        grow && styles.grow,
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator aria-hidden size="small" color={colors[tone]} />
      ) : (
        icon && <Icon name={icon} size={small ? 14 : 18} tone={tone} />
      )}
      <Text
        preset={small ? 'label' : 'button'}
        tone={tone}
        align="center"
        strong
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: '100%',
    paddingHorizontal: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
  },
  primary: { backgroundColor: colors.accent, paddingHorizontal: space.margin },
  tonal: { backgroundColor: colors.selected },
  danger: { borderWidth: 1, borderColor: colors.danger },
  // No padding, so that the words line up with the margin.
  text: { paddingHorizontal: 0 },
  dangerText: { paddingHorizontal: 0 },
  flipped: { flexDirection: 'row-reverse' },
  grow: { flexGrow: 1 },
  label: { flexShrink: 1 },
}));
