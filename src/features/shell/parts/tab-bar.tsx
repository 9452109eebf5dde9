import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { Box } from '@/ui/host';
import { Icon, type IconName } from '@/ui/icon';
import { Text } from '@/ui/text';
import { makeStyles } from '@/ui/theme';
import { radius, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';

export const TABS: readonly { name: string; label: string; icon: IconName }[] = [
  { name: 'index', label: 'Collection', icon: 'bottle' },
  { name: 'wears', label: 'Wear Log', icon: 'diary' },
  { name: 'insights', label: 'Insights', icon: 'chart' },
  { name: 'settings', label: 'Settings', icon: 'settings' },
];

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
  return (
    <Box role="tablist" style={[rail ? styles.rail : styles.bar, clearance]}>
      {state.routes.map(({ key, name }, index) => {
        const tab = TABS.find((candidate) => candidate.name === name);
        if (!tab) return null;
        const current = index === state.index;
        const tone = current ? 'accent' : 'secondary';
        return (
          <Touchable
            key={name}
            role="tab"
            aria-selected={current}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={tab.label}
            onPress={() => {
              emitter.emit({ type: 'tabPress', target: key, canPreventDefault: true });
              if (!current) navigateToTab(key);
            }}
            style={[styles.tab, rail ? styles.railTab : styles.barTab]}
          >
            <Box style={[styles.pill, current && styles.current]}>
              <Icon name={tab.icon} size={22} tone={tone} />
            </Box>
            <Text
              preset="caption"
              tone={tone}
              strong={current}
              align="center"
              maxFontSizeMultiplier={1.3}
              style={styles.label}
            >
              {tab.label}
            </Text>
          </Touchable>
        );
      })}
    </Box>
  );
}

const useStyles = makeStyles((colors) => ({
  bar: {
    flexDirection: 'row',
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  rail: { backgroundColor: colors.surface, borderRightWidth: 1, borderColor: colors.hairline },
  tab: {
    alignItems: 'center',
    gap: 2,
    paddingVertical: space.sm,
    borderRadius: radius.input,
    outlineOffset: -4,
  },
  barTab: { flex: 1 },
  railTab: { minWidth: 87, paddingVertical: 10, paddingHorizontal: space.xs },
  pill: { width: 56, height: 30, alignItems: 'center', justifyContent: 'center', borderRadius: 15 },
  current: { backgroundColor: colors.selected },
  // Four labels share 320 pt, so they grow less than other text, as the systems' own do.
  label: { fontSize: 12, lineHeight: 16 },
}));
