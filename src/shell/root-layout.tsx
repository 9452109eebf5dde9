import {
  DefaultTheme,
  SplashScreen,
  Stack,
  ThemeProvider as NavigationTheme,
  usePathname,
} from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { sweepCachedFiles } from '@/platform/files';
import { SettingsProvider, useSettings } from '@/store/react/settings-provider';
import { StoreProvider } from '@/store/react/store-provider';
import { ToastHost } from '@/ui/controls/toast';
import { TapArea, useTapShield } from '@/ui/sheet/tap-shield';
import { useColors, useScheme } from '@/ui/theme/theme';

import { PageTitle } from './page-title';
import { PromptNavigation } from './prompt-navigation';
import { stacking } from './stacking';
import { StoreProblemScreen } from './store-problem-screen';
import { Themed, useSerifSettled } from './themed';

void SplashScreen.preventAutoHideAsync();

export function RootLayout(): ReactElement {
  // Starts the font loading while the database opens.
  useSerifSettled();
  useEffect(() => sweepCachedFiles(), []);
  return (
    <StoreProvider
      renderProblem={(problem, retry) => <StoreProblemScreen problem={problem} retry={retry} />}
    >
      <SettingsProvider>
        <App />
      </SettingsProvider>
    </StoreProvider>
  );
}

function App(): ReactElement {
  return (
    <Themed appearance={useSettings().appearance}>
      <TapArea>
        <Screens />
      </TapArea>
      <RouteShield />
      <PromptNavigation />
      <ToastHost />
      {Platform.OS === 'web' && <PageTitle />}
    </Themed>
  );
}

/** Apart from the screens, so that a change of route renders only this. */
function RouteShield(): null {
  useTapShield(usePathname());
  return null;
}

function Screens(): ReactElement {
  const { page } = useColors();
  const dark = useScheme() === 'dark';
  const animation = useReducedMotion() ? 'fade' : 'default';
  return (
    <NavigationTheme
      value={{ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: page } }}
    >
      <Stack
        screenLayout={stacking.layout}
        screenOptions={{ headerShown: false, animation, ...stacking.options }}
      />
    </NavigationTheme>
  );
}
