import { toast as burntToast } from 'burnt';
import { Toaster } from 'burnt/web';
import type { CSSProperties, ReactElement } from 'react';
import { createPortal } from 'react-dom';

import { useColors } from '../theme/theme';
import { radius, space } from '../theme/tokens';
import { sansFamily } from '../theme/typography';

// Above the tab bar and the floating button.
const ACROSS_WINDOW: CSSProperties = { left: 0, bottom: 144, width: '100%', transform: 'none' };

/** A toast forces a layout of the whole page, so it waits until what it reports has been drawn. */
const AFTER_RESULT_MS = 150;

export function toast(title: string, preset: 'done' | 'error' = 'done'): void {
  setTimeout(() => burntToast({ title, preset, duration: 2 }), AFTER_RESULT_MS);
}

/** Outside the app's root, so that a toast is still seen and heard over a sheet. */
export function ToastHost(): ReactElement {
  const colors = useColors();
  const style: CSSProperties = {
    fontFamily: sansFamily.fontFamily,
    left: 0,
    right: 0,
    width: 'fit-content',
    margin: '0 auto',
    padding: `${space.md}px ${space.margin}px`,
    border: 'none',
    borderRadius: radius.pill,
    background: colors.ink,
    color: colors.page,
    fontSize: '0.9375rem',
    pointerEvents: 'none',
  };
  return createPortal(
    <Toaster
      position="bottom-center"
      visibleToasts={1}
      style={ACROSS_WINDOW}
      toastOptions={{ style }}
    />,
    document.body,
  );
}
