import { createContext, use, type ReactElement, type ReactNode } from 'react';
import {
  StyleSheet,
  useColorScheme,
  type ImageStyle,
  type TextStyle,
  type ViewStyle,
} from 'react-native';

import { palettes, tints, type Colors, type Scheme, type Tint } from './tokens';

const SchemeContext = createContext<Scheme>('light');

interface ThemeProviderProps {
  appearance: Scheme | 'system';
  children: ReactNode;
}

export function ThemeProvider({ appearance, children }: ThemeProviderProps): ReactElement {
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  return (
    <SchemeContext value={appearance === 'system' ? system : appearance}>{children}</SchemeContext>
  );
}

export function useScheme(): Scheme {
  return use(SchemeContext);
}

export function useColors(): Colors {
  return palettes[useScheme()];
}

export function useTints(): Record<Tint, string> {
  return tints[useScheme()];
}

/** Returns a hook for styles that are built once per scheme, not once per component. */
export function makeStyles<Styles extends Record<string, ViewStyle | TextStyle | ImageStyle>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const built: Partial<Record<Scheme, Styles>> = {};
  return function useStyles(): Styles {
    const scheme = useScheme();
    return (built[scheme] ??= StyleSheet.create(build(palettes[scheme])) as Styles);
  };
}
