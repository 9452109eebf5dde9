import { useIsFocused } from 'expo-router';
import type { CSSProperties, ReactElement, ReactNode } from 'react';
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
  return <div style={useIsFocused() ? IN_FRONT : COVERED}>{children}</div>;
}

/**
 * The stack would hide a covered screen with `display: none`, and going back would lay all of it
 * out again. Under a transparent one it stays, and is hidden here in a way that keeps its layout.
 */
export const stacking: Stacking = {
  options: { presentation: 'transparentModal' },
  layout: ({ children }) => <Layer>{children}</Layer>,
};
