import { useIsFocused } from 'expo-router';
import { useDeferredValue, type CSSProperties, type ReactElement, type ReactNode } from 'react';

import type { Stacking } from './stacking';

const IN_FRONT: CSSProperties = {
  display: 'flex',
  flexDirection: 'column',
  flex: 1,
  minHeight: 0,
  contain: 'strict',
};
const COVERED: CSSProperties = { ...IN_FRONT, visibility: 'hidden' };

function Layer({ children }: { children: ReactNode }): ReactElement {
  const focused = useIsFocused();
  // Hiding restyles all that it holds, so it waits until the screen on top has been drawn.
  const wasFocused = useDeferredValue(focused);
  return <div style={focused || wasFocused ? IN_FRONT : COVERED}>{children}</div>;
}

/**
 * The stack would hide a covered screen with `display: none`, and going back would lay all of it
 * out again. Under a transparent one it stays, and is hidden here in a way that keeps its layout.
 */
export const stacking: Stacking = {
  options: { presentation: 'transparentModal' },
  layout: ({ children }) => <Layer>{children}</Layer>,
};
