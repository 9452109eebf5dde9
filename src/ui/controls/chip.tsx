import { createContext, use, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon, type IconName } from '../graphics/icon';
import { Text } from '../text/text';
import { makeStyles } from '../theme/theme';
import { radius, size, space } from '../theme/tokens';
import { scalable } from '../theme/typography';
import { Touchable, type TouchableProps } from './touchable';

/** Among chips that are stretched to fill a line, short ones need little padding of their own. */
export const StretchedChips = createContext(false);
const SHORT_LABEL = 6;

interface ChipProps extends Omit<TouchableProps, 'children' | 'feedback'> {
  label: string;
  /** A second line, such as "3.4 oz". */
  detail?: string;
  /** Leave it out for a chip that is an action, not a choice. */
  selected?: boolean;
  icon?: IconName;
  leading?: ReactNode;
  /** Pressing it takes it away. */
  removable?: boolean;
}

export function Chip({
  label,
  detail,
  selected,
  icon,
  leading,
  removable,
  style,
  ...rest
}: ChipProps): ReactElement {
  const styles = useStyles();
  const snug = use(StretchedChips) && label.length <= SHORT_LABEL && !leading;
  const marked = selected || removable;
  const glyph = selected ? 'check' : icon;
  const name = detail ? `${label} / ${detail}` : label;
  const title = (
    <Text
      preset="chip"
      tone={marked ? 'accent' : 'ink'}
      strong={selected}
      align="center"
      style={styles.shrink}
    >
      {label}
    </Text>
  );
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      aria-label={removable ? `Remove ${name}` : name}
      {...rest}
      style={[styles.target, snug && styles.snugTarget, style]}
    >
      <View
        style={[
          styles.pill,
          Boolean(detail) && styles.tall,
          marked && styles.marked,
          selected && styles.selected,
          snug && styles.snug,
        ]}
      >
        {glyph && <Icon name={glyph} size={14} tone="accent" />}
        {leading}
        {detail ? (
          <View style={styles.shrink}>
            {title}
            <Text preset="caption" tone={marked ? 'accent' : 'secondary'} align="center">
              {detail}
            </Text>
          </View>
        ) : (
          title
        )}
        {removable && <Icon name="close" size={14} tone="accent" />}
      </View>
    </Touchable>
  );
}

/** What the touch target adds above and below the pill. */
export const CHIP_BLEED = (size.touch - size.chip) / 2;

const useStyles = makeStyles((colors) => ({
  target: {
    minWidth: size.touch,
    maxWidth: '100%',
    paddingVertical: CHIP_BLEED,
    borderRadius: radius.pill,
    outlineOffset: 0,
  },
  pill: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    minHeight: size.chip,
    paddingHorizontal: 11,
    paddingVertical: space.xs,
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderWidth: 1,
    borderRadius: size.chip / 2,
  },
  tall: { minHeight: size.touch, borderRadius: radius.input },
  marked: { backgroundColor: colors.selected, borderColor: colors.selected },
  // The tick takes its room from the padding, so that choosing hardly moves the other chips.
  selected: { borderColor: colors.accent, paddingHorizontal: 6 },
  snugTarget: { minWidth: size.touch - space.sm },
  snug: { paddingHorizontal: scalable(space.xs), gap: 2 },
  shrink: { flexShrink: 1 },
}));
