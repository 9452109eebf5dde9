import { Newsreader_400Regular_Italic } from '@expo-google-fonts/newsreader/400Regular_Italic';
import { Newsreader_500Medium } from '@expo-google-fonts/newsreader/500Medium';
import { useFonts } from 'expo-font';
import { SplashScreen } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement, type ReactNode } from 'react';
import { Platform } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { Appearance } from '@/domain/settings';
import { paintWindow } from '@/platform/window-theme';
import { ThemeProvider, useColors, useScheme } from '@/ui/theme/theme';
import { ITALIC_FONT, SERIF_FONT } from '@/ui/theme/typography';

interface ThemedProps {
  appearance: Appearance;
  children: ReactNode;
}

/** A browser swaps the font in when it arrives, so only phones wait for it. */
export function useSerifSettled(): boolean {
  const [loaded, error] = useFonts({
    [SERIF_FONT]: Newsreader_500Medium,
    [ITALIC_FONT]: Newsreader_400Regular_Italic,
  });
  return loaded || error !== null || Platform.OS === 'web';
}

/** Dresses the app and the system's parts around it, then lifts the launch screen. */
export function Themed({ appearance, children }: ThemedProps): ReactElement {
  const ready = useSerifSettled();
  useEffect(() => {
    if (ready) SplashScreen.hide();
  }, [ready]);
  return (
    <ThemeProvider appearance={appearance}>
      <SystemChrome appearance={appearance} />
      {/* In a browser, the router's own provider always reports no insets. */}
      <SafeAreaProvider>{ready && children}</SafeAreaProvider>
    </ThemeProvider>
  );
}

function SystemChrome({ appearance }: { appearance: Appearance }): ReactElement {
  const { page } = useColors();
  useEffect(() => paintWindow(appearance, page), [appearance, page]);
  return <StatusBar style={useScheme() === 'dark' ? 'light' : 'dark'} />;
}
