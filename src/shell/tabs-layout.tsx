import { useNavigation, useRoute } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useNavigationState } from 'expo-router/react-navigation';
import { useEffect, useState, type ReactElement, type ReactNode } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useStore } from '@/store/react/store-provider';
import { QueriesAwake } from '@/store/react/use-live-query';
import { CoveredEdges } from '@/ui/theme/insets';
import { useWide } from '@/ui/theme/use-wide';

import { RAIL_WIDTH, TabBar, TABS } from './tab-bar';

const BESIDE_RAIL = { left: 0 };
const ABOVE_BAR = { bottom: 0 };

/**
 * Counts each Erase, Replace and Undo. A tab's filters, selection and notices were about the old
 * data, so it forgets its parameters here, and its state by using the count as its key.
 */
function useFreshStarts(): number {
  const store = useStore();
  const navigation = useNavigation();
  const [count, setCount] = useState(0);
  useEffect(
    () =>
      store.subscribe(({ replacedAll }) => {
        if (!replacedAll) return;
        navigation.replaceParams(undefined);
        setCount((before) => before + 1);
      }),
    [store, navigation],
  );
  return count;
}

/** The chosen tab keeps up under other screens too, so that going back never shows old figures. */
function TabContent({ children }: { children: ReactNode }): ReactElement {
  const { key } = useRoute();
  const chosen = useNavigationState(({ routes, index }) => routes[index]?.key === key);
  return (
    <QueriesAwake key={useFreshStarts()} value={chosen}>
      {children}
    </QueriesAwake>
  );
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
