import { toast as burntToast } from 'burnt';
import { Toaster } from 'burnt/web';
import type { CSSProperties, ReactElement } from 'react';
import { createPortal } from 'react-dom';

import { useColors } from '../theme/theme';
import { radius, space } from '../theme/tokens';
import { sansFamily } from '../theme/typography';

const ACROSS_WINDOW: CSSProperties = {
  inset: 0,
  width: '100%',
  transform: 'none',
  pointerEvents: 'none',
};

// Above the tab bar and the floating button. While a sheet hides the page, its controls are there.
const PLACE = `
  #root ~ * .toast { bottom: calc(144px + env(safe-area-inset-bottom)) }
  #root[aria-hidden] ~ * .toast { bottom: auto; top: calc(${space.sm}px + env(safe-area-inset-top)) }
`;

export function toast(title: string, preset: 'done' | 'error' = 'done'): void {
  burntToast({ title, preset, duration: 2 });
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
    <>
      <style>{PLACE}</style>
      <Toaster
        position="bottom-center"
        visibleToasts={1}
        style={ACROSS_WINDOW}
        toastOptions={{ style, className: 'toast' }}
      />
    </>,
    document.body,
  );
}
