import {
  DefaultTheme,
  SplashScreen,
  Stack,
  ThemeProvider as NavigationTheme,
  usePathname,
  useSegments,
} from 'expo-router';
import { useEffect, type ReactElement } from 'react';
import { Platform } from 'react-native';

import { sweepCachedFiles } from '@/platform/files';
import { SettingsProvider, useSettings } from '@/store/react/settings-provider';
import { StoreProvider } from '@/store/react/store-provider';
import { useFirstRest } from '@/store/react/use-first-rest';
import { ToastHost } from '@/ui/messages/toast';
import { useScreenAnimation } from '@/ui/screen/use-screen-animation';
import { SheetHost } from '@/ui/sheet/sheet-host';
import { useColors, useScheme } from '@/ui/theme/theme';

import { StoreProblemScreen } from './problem-screens';
import { Themed, useSerifSettled } from './themed';

const APP_NAME = 'Fragrance Wear Log';

const TITLES: Record<string, string> = {
  '(tabs)': 'Collection',
  '(tabs)/wears': 'Wear Log',
  '(tabs)/insights': 'Insights',
  '(tabs)/settings': 'Settings',
  'fragrances/new': 'New fragrance',
  'fragrances/[id]': 'Fragrance',
  'fragrances/[id]/edit': 'Edit fragrance',
  'fragrances/[id]/merge': 'Merge a duplicate',
  'fragrances/[id]/move': 'Move wears',
  'wears/new': 'Log wear',
  'wears/[id]': 'Wear',
  'wears/[id]/edit': 'Edit wear',
  'insights/combinations': 'Combinations',
  'insights/favorites': 'Favorites',
  'insights/finished': 'Finished',
  'insights/first-tries': 'First tries',
  'insights/houses': 'Houses',
  'insights/most-worn': 'Most worn',
  'insights/share': 'Share',
  'insights/unworn': 'Unworn scents',
  'settings/about': 'About and privacy',
  'settings/backup': 'Backup & Restore',
  'settings/export': 'Export',
  'settings/feedback': 'Send feedback',
  'settings/occasions': 'Occasions',
  'settings/tidy': 'Tidy up',
  import: 'Import',
};

/** Names the kind of page, never a record: browsers sync their history. */
function PageTitle(): null {
  const segments = useSegments();
  const pathname = usePathname();
  const route = segments.at(-1) === '[ranking]' ? pathname.slice(1) : segments.join('/');
  // A step has the title of its task.
  const title = TITLES[route] ?? TITLES[segments.slice(0, -1).join('/')];
  useEffect(() => {
    document.title = title ? `${title} · ${APP_NAME}` : APP_NAME;
  }, [title]);
  return null;
}

void SplashScreen.preventAutoHideAsync();

interface Props {
  /** Mounted as soon as the database is open. */
  readAhead: ReactElement;
  sheetWindow: ReactElement;
  /** The first screen has been drawn. */
  onStarted: () => void;
}

export function RootLayout(props: Props): ReactElement {
  // Starts the font loading while the database opens.
  useSerifSettled();
  useEffect(() => sweepCachedFiles(), []);
  return (
    <StoreProvider
      renderProblem={(problem, retry) => <StoreProblemScreen problem={problem} retry={retry} />}
    >
      {props.readAhead}
      <SettingsProvider>
        <App {...props} />
      </SettingsProvider>
    </StoreProvider>
  );
}

function App({ sheetWindow, onStarted }: Props): ReactElement {
  return (
    <Themed appearance={useSettings().appearance}>
      <SheetHost window={sheetWindow}>
        <Screens onStarted={onStarted} />
      </SheetHost>
      <ToastHost />
      {Platform.OS === 'web' && <PageTitle />}
    </Themed>
  );
}

function Screens({ onStarted }: Pick<Props, 'onStarted'>): ReactElement {
  const { page } = useColors();
  const dark = useScheme() === 'dark';
  const animation = useScreenAnimation();
  useFirstRest(onStarted);
  return (
    <NavigationTheme
      value={{ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: page } }}
    >
      <Stack screenOptions={{ headerShown: false, animation }} />
    </NavigationTheme>
  );
}
