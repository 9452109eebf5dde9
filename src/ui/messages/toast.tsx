import { requireOptionalNativeModule } from 'expo';
import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../text/text';
import { makeStyles } from '../theme/theme';
import { radius, space } from '../theme/tokens';

const SECONDS = 2;

let showOwnToast: ((toast: { title: string }) => void) | undefined;

/** A passing word. Whatever matters must also stand on the screen. */
export function toast(title: string, preset: 'done' | 'error' = 'done'): void {
  // Android speaks its toasts by itself. Queued, or the focus leaving a sheet would cut it short.
  if (Platform.OS === 'ios')
    AccessibilityInfo.announceForAccessibilityWithOptions(title, { queue: true });
  // Importing burnt throws where its native half is missing, as in Expo Go on iOS.
  if (Platform.OS === 'ios' && !requireOptionalNativeModule('Burnt')) {
    showOwnToast?.({ title });
    return;
  }
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  const burnt = require('burnt') as typeof import('burnt');
  burnt.toast({ title, preset, duration: SECONDS });
}

/** Draws the toasts that burnt can't. */
export function ToastHost(): ReactElement | null {
  const styles = useStyles();
  const top = useSafeAreaInsets().top + space.sm;
  const [shown, setShown] = useState<{ title: string }>();
  useEffect(() => {
    showOwnToast = setShown;
    if (!shown) return;
    const timer = setTimeout(() => setShown(undefined), SECONDS * 1000);
    return () => clearTimeout(timer);
  }, [shown]);
  if (!shown) return null;
  return (
    <View style={[styles.toast, { top }]}>
      <Text preset="button" tone="page" align="center">
        {shown.title}
      </Text>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  toast: {
    position: 'absolute',
    alignSelf: 'center',
    maxWidth: '90%',
    paddingHorizontal: space.margin,
    paddingVertical: space.md,
    backgroundColor: colors.ink,
    borderRadius: radius.pill,
    pointerEvents: 'none',
  },
}));
