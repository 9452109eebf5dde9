import { useId, type ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { CHIP_BLEED } from '@/ui/controls/chip';
import { Touchable, type TouchableProps } from '@/ui/controls/touchable';
import { Icon, type IconName } from '@/ui/graphics/icon';
import { Text, type Tone } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { radius, size, space } from '@/ui/theme/tokens';

/** With less, five stars and a pill would not keep their targets on one line. */
const ROOM_FOR_CHEVRON = 384;

interface Props extends Omit<TouchableProps, 'children' | 'feedback'> {
  label: string;
  /** Makes it an action. Without one it opens a choice, and says so with a chevron. */
  icon?: IconName;
  tone?: Tone;
  /** Holds a value. */
  filled?: boolean;
  /** Shares a full line, so on a narrow phone it does without its chevron. */
  tight?: boolean;
  /** Its name is not its label, which is then read out after the name. */
  describedByLabel?: boolean;
}

export function Pill({
  label,
  icon,
  tone = 'ink',
  filled,
  tight,
  describedByLabel,
  style,
  ...rest
}: Props): ReactElement {
  const styles = useStyles();
  const id = useId();
  const narrow = useWindowDimensions().width < ROOM_FOR_CHEVRON;
  return (
    <Touchable
      {...(describedByLabel && { 'aria-describedby': id, accessibilityHint: label })}
      {...rest}
      style={[styles.target, style]}
    >
      <View style={[styles.pill, filled && styles.filled]}>
        {icon && <Icon name={icon} size={16} tone={tone} />}
        <Text id={id} preset="chip" tone={tone} style={styles.label}>
          {label}
        </Text>
        {!icon && !(tight && narrow) && <Icon name="down" size={16} />}
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  target: {
    maxWidth: '100%',
    paddingVertical: CHIP_BLEED,
    borderRadius: radius.pill,
    outlineOffset: 0,
  },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: size.chip,
    paddingHorizontal: 11,
    paddingVertical: space.xs,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: size.chip / 2,
  },
  filled: { backgroundColor: colors.selected, borderColor: colors.selected },
  label: { flexShrink: 1 },
}));
