import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Touchable } from '@/ui/controls/touchable';
import { Icon, type IconName } from '@/ui/graphics/icon';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { radius, space } from '@/ui/theme/tokens';
import { useSteady } from '@/ui/use-steady';

interface TabName {
  name: string;
  label: string;
  icon: IconName;
}

export const TABS: readonly TabName[] = [
  { name: 'index', label: 'Collection', icon: 'bottle' },
  { name: 'wears', label: 'Wear Log', icon: 'log' },
  { name: 'insights', label: 'Insights', icon: 'chart' },
  { name: 'settings', label: 'Settings', icon: 'settings' },
];

export const RAIL_WIDTH = 88;

export function TabBar({
  state,
  emitter,
  navigateToTab,
  insets,
  rail,
}: BottomTabBarProps & { rail: boolean }): ReactElement {
  const styles = useStyles();
  const clearance = rail
    ? { paddingTop: insets.top + space.sm, paddingLeft: insets.left }
    : { paddingBottom: insets.bottom, paddingLeft: insets.left, paddingRight: insets.right };
  const press = useSteady((name: string): void => {
    const index = state.routes.findIndex((route) => route.name === name);
    const { key } = state.routes[index]!;
    emitter.emit({ type: 'tabPress', target: key, canPreventDefault: true });
    if (index !== state.index) navigateToTab(key);
  });
  return (
    <View collapsable={false} role="tablist" style={[rail ? styles.rail : styles.bar, clearance]}>
      {state.routes.map(({ name }, index) => {
        const tab = TABS.find((candidate) => candidate.name === name);
        if (!tab) return null;
        return (
          <Tab key={name} {...tab} current={index === state.index} rail={rail} onPress={press} />
        );
      })}
    </View>
  );
}

interface TabProps extends TabName {
  current: boolean;
  rail: boolean;
  onPress: (name: string) => void;
}

/** The router renders the bar at every step through the app. */
const Tab = memo(function Tab({
  name,
  label,
  icon,
  current,
  rail,
  onPress,
}: TabProps): ReactElement {
  const styles = useStyles();
  const tone = current ? 'accent' : 'secondary';
  return (
    <Touchable
      role="tab"
      aria-selected={current}
      accessibilityShowsLargeContentViewer
      accessibilityLargeContentTitle={label}
      onPress={() => onPress(name)}
      style={[styles.tab, rail ? styles.railTab : styles.barTab]}
    >
      <View style={[styles.pill, current && styles.current]}>
        <Icon name={icon} size={22} tone={tone} />
      </View>
      <Text
        preset="caption"
        tone={tone}
        strong={current}
        align="center"
        maxFontSizeMultiplier={1.3}
        style={styles.label}
      >
        {label}
      </Text>
    </Touchable>
  );
});

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  rail: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    left: 0,
    backgroundColor: colors.surface,
    borderRightWidth: 1,
    borderColor: colors.hairline,
  },
  tab: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    borderRadius: radius.input,
    outlineOffset: -4,
  },
  barTab: { flex: 1 },
  railTab: { width: RAIL_WIDTH - 1, paddingVertical: 10, paddingHorizontal: space.xs },
  pill: { width: 56, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: 15 },
  current: { backgroundColor: colors.selected },
  // Four labels share 320 pt, so they grow less than other text, as the systems' own do.
  label: { fontSize: 12, lineHeight: 16 },
}));
