import { useRoute } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useNavigationState } from 'expo-router/react-navigation';
import type { ReactElement, ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QueriesAwake } from '@/store/react/use-live-query';
import { CoveredEdges } from '@/ui/theme/insets';
import { useWide } from '@/ui/theme/use-wide';

import { RAIL_WIDTH, TabBar, TABS } from './tab-bar';

const BESIDE_RAIL = { left: 0 };
const ABOVE_BAR = { bottom: 0 };

/** The chosen tab keeps up under other screens too, so that going back never shows old figures. */
function TabContent({ children }: { children: ReactNode }): ReactElement {
  const { key } = useRoute();
  const chosen = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  return <QueriesAwake value={chosen}>{children}</QueriesAwake>;
}

export function TabsLayout(): ReactElement {
  const wide = useWide();
  const railWidth = RAIL_WIDTH + useSafeAreaInsets().left;
  return (
    <CoveredEdges value={wide ? BESIDE_RAIL : ABOVE_BAR}>
      <Tabs
        tabBar={(props) => <TabBar {...props} rail={wide} />}
        screenLayout={({ children }) => <TabContent>{children}</TabContent>}
        // Not `tabBarPosition`, which reorders the bar and the screens and so resets every scroll.
        screenOptions={{ headerShown: false, sceneStyle: { marginLeft: wide ? railWidth : 0 } }}
      >
        {TABS.map(({ name }) => (
          <Tabs.Screen key={name} name={name} />
        ))}
      </Tabs>
    </CoveredEdges>
  );
}
