import type { ReactElement } from 'react';
import { Platform, Switch, View } from 'react-native';

import { Icon } from '../graphics/icon';
import { makeStyles, useColors } from '../theme/theme';
import { radius } from '../theme/tokens';
import { ListRow } from './list-row';

interface ToggleRowProps {
  label: string;
  detail?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, onChange, ...rest }: ToggleRowProps): ReactElement {
  return (
    <ListRow
      {...rest}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={<SwitchMark on={value} />}
    />
  );
}

export function CheckboxRow({ value, onChange, ...rest }: ToggleRowProps): ReactElement {
  return (
    <ListRow
      {...rest}
      role="checkbox"
      aria-checked={value}
      onPress={() => onChange(!value)}
      leading={<CheckMark checked={value} />}
      trailing={null}
    />
  );
}

/** Only the picture of a checkbox: the row around it is the control. */
export function CheckMark({ checked }: { checked: boolean }): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.box, checked && styles.on]}>
      {checked && <Icon name="check" size={16} tone="page" />}
    </View>
  );
}

function SwitchMark({ on }: { on: boolean }): ReactElement {
  const styles = useStyles();
  const colors = useColors();
  // The web's Switch is an input, which may not sit inside another control.
  if (Platform.OS === 'web') {
    return (
      <View style={[styles.track, on && styles.on, on && styles.trackOn]}>
        <View style={[styles.thumb, on && styles.thumbOn]} />
      </View>
    );
  }
  return (
    <View aria-hidden style={styles.passive}>
      <Switch
        value={on}
        thumbColor={colors.surface}
        trackColor={{ false: colors.outline, true: colors.accent }}
        ios_backgroundColor={colors.outline}
      />
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  box: {
    width: 22,
    height: 22,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radius.badge,
  },
  on: { backgroundColor: colors.accent, borderColor: colors.accent },
  track: {
    width: 46,
    padding: 3,
    borderWidth: 1.5,
    borderColor: colors.outline,
    borderRadius: radius.pill,
  },
  trackOn: { alignItems: 'flex-end' },
  thumb: { width: 20, height: 20, borderRadius: 10, backgroundColor: colors.outline },
  thumbOn: { backgroundColor: colors.page },
  passive: { pointerEvents: 'none' },
}));
