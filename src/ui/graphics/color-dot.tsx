import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useTints } from '../theme/theme';
import type { Tint } from '../theme/tokens';

/** A scent's color beside its name. It is decoration: the name must say which scent it is. */
export function ColorDot({ tint, size = 7 }: { tint: Tint; size?: number }): ReactElement {
  const backgroundColor = useTints()[tint];
  return <View style={{ width: size, height: size, borderRadius: size / 2, backgroundColor }} />;
}
