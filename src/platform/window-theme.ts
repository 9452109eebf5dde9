import { setBackgroundColorAsync } from 'expo-system-ui';
import { Appearance as SystemAppearance } from 'react-native';

import type { Appearance } from '@/domain/settings';

/** Makes pickers, share sheets and the ground behind a rotation follow the app's appearance. */
export function paintWindow(appearance: Appearance, background: string): void {
  SystemAppearance.setColorScheme(appearance === 'system' ? 'auto' : appearance);
  void setBackgroundColorAsync(background);
}
