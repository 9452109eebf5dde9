import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../graphics/icon';
import { Text } from '../text/text';
import { makeStyles } from '../theme/theme';
import { radius, size, space } from '../theme/tokens';
import type { Option } from './chip-group';
import { Touchable } from './touchable';

interface SegmentedProps<Value> {
  /** For screen readers. */
  label: string;
  options: readonly Pick<Option<Value>, 'value' | 'label'>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segmented<Value>({
  label,
  options,
  value,
  onChange,
}: SegmentedProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View collapsable={false} role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.segment, chosen && styles.chosen]}>
              {chosen && <Icon name="check" size={14} tone="accent" />}
              <Text preset="chip" tone={chosen ? 'accent' : 'secondary'} strong={chosen}>
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    paddingHorizontal: space.xs,
    backgroundColor: colors.surface,
    borderRadius: radius.pill,
    boxShadow: `inset 0 0 0 1px ${colors.hairline}`,
  },
  target: {
    flexGrow: 1,
    minHeight: size.touch,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    outlineOffset: -2,
  },
  segment: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.xs,
    borderWidth: 1,
    borderColor: 'transparent',
    borderRadius: radius.pill,
  },
  chosen: { backgroundColor: colors.selected, borderColor: colors.accent },
}));
