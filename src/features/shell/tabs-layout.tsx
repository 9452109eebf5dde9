import { Tabs } from 'expo-router/js-tabs';
import type { ReactElement } from 'react';
import { CoveredEdges } from '@/ui/insets';
import { useWide } from '@/ui/use-wide';
import { TabBar, TABS } from './parts/tab-bar';

const BESIDE_RAIL = { left: 0 };
const ABOVE_BAR = { bottom: 0 };

export function TabsLayout(): ReactElement {
  const wide = useWide();
  return (
    <CoveredEdges value={wide ? BESIDE_RAIL : ABOVE_BAR}>
      <Tabs
        tabBar={(props) => <TabBar {...props} rail={wide} />}
        screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
      >
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </CoveredEdges>
  );
}
