import type { ReactElement } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type IconName } from '../graphics/icon';
import { Text } from '../text/text';
import { makeStyles } from '../theme/theme';
import { size, space } from '../theme/tokens';
import { Touchable } from './touchable';

interface Props<Value> {
  /** For screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: IconName }[];
  value: Value;
  onChange: (value: Value) => void;
  style?: StyleProp<ViewStyle>;
}

/** A quiet single choice beside a heading: words, the chosen one underlined. */
export function TextTabs<Value extends string>({
  label,
  options,
  value,
  onChange,
  style,
}: Props<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={[styles.tabs, style]}>
      {options.map((option) => {
        const chosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={chosen}
            onPress={() => onChange(option.value)}
            style={styles.target}
          >
            <View style={[styles.tab, chosen && styles.chosen]}>
              {option.icon && <Icon name={option.icon} size={14} />}
              <Text
                preset="chip"
                tone={chosen ? 'ink' : 'secondary'}
                style={[styles.label, chosen && styles.bold]}
              >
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
  tabs: { flexDirection: 'row', flexWrap: 'wrap' },
  target: {
    justifyContent: 'center',
    maxWidth: '100%',
    minHeight: size.touch,
    minWidth: size.touch,
    paddingHorizontal: 10,
  },
  tab: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingTop: space.sm,
    paddingBottom: 6,
    borderBottomWidth: 2,
    borderColor: 'transparent',
  },
  chosen: { borderColor: colors.accent },
  label: { flexShrink: 1, fontWeight: '400' },
  bold: { fontWeight: '600' },
}));
