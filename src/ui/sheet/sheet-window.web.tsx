import {
  useEffect,
  useEffectEvent,
  useLayoutEffect,
  useRef,
  useState,
  type CSSProperties,
  type ReactElement,
} from 'react';
import { createPortal } from 'react-dom';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import type { SheetWindowProps } from './sheet-window';

const TAB_STOPS = ':is(button, input, textarea, [tabindex]):not([tabindex="-1"], :disabled)';

/** The open dialogs, innermost last. */
const dialogs: HTMLElement[] = [];

function exposeOnlyTopDialog(): void {
  const top = dialogs.at(-1);
  for (const layer of [document.getElementById('root'), ...dialogs]) {
    if (!layer) continue;
    layer.inert = top !== undefined && layer !== top;
    layer.ariaHidden = layer.inert ? 'true' : null;
  }
}

function wrapTab(dialog: HTMLElement, event: KeyboardEvent): void {
  const stops = [...dialog.querySelectorAll<HTMLElement>(TAB_STOPS)];
  if (event.shiftKey) stops.reverse();
  const focused = document.activeElement;
  if (focused === stops.at(-1) || focused === dialog || !dialog.contains(focused)) {
    event.preventDefault();
    stops[0]?.focus();
  }
}

declare const CloseWatcher: (new () => EventTarget & { destroy(): void }) | undefined;

/** Runs `onBack` in place of going back, in browsers that allow it. Returns how to stop. */
function takeOverBack(onBack: () => void): () => void {
  const taken = new AbortController();
  // Android's Back, which would otherwise quit the installed app from its first screen.
  const watcher = typeof CloseWatcher === 'undefined' ? undefined : new CloseWatcher();
  watcher?.addEventListener('close', onBack);
  const cancelBack = (event: NavigateEvent): void => {
    // The app's own steps through history are not user-initiated, so they pass.
    if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
    event.preventDefault();
    onBack();
  };
  window.navigation?.addEventListener('navigate', cancelBack, { signal: taken.signal });
  return () => {
    watcher?.destroy();
    taken.abort();
  };
}

/** Unlike the web's Modal, this frees the page as soon as the sheet starts to leave. */
export function SheetWindow({ title, active, onClose, children }: SheetWindowProps): ReactElement {
  const ref = useRef<HTMLDivElement>(null);
  // Read before a field in the sheet can take the focus.
  const [opener] = useState(() => document.activeElement);

  useLayoutEffect(() => {
    const dialog = ref.current;
    if (!active || !dialog) return;
    dialogs.push(dialog);
    exposeOnlyTopDialog();
    if (!dialog.contains(document.activeElement)) dialog.focus({ preventScroll: true });
    return () => {
      dialogs.splice(dialogs.indexOf(dialog), 1);
      exposeOnlyTopDialog();
      // React puts the focus back where it was at the end of a commit, so this waits for that.
      queueMicrotask(() => {
        const focused = document.activeElement;
        const lost = focused === document.body || dialog.contains(focused);
        if (lost && opener instanceof HTMLElement) opener.focus({ preventScroll: true });
      });
    };
  }, [active, opener]);

  const handleKey = useEffectEvent((event: KeyboardEvent): void => {
    if (!ref.current || dialogs.at(-1) !== ref.current) return;
    if (event.key === 'Tab') wrapTab(ref.current, event);
    if (event.key === 'Escape' && !event.isComposing) {
      // Or the close watcher would close a second sheet.
      event.preventDefault();
      event.stopImmediatePropagation();
      onClose();
    }
  });
  useEffect(() => {
    const listener = (event: KeyboardEvent): void => handleKey(event);
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, []);

  const handleBack = useEffectEvent((): void => {
    if (dialogs.at(-1) === ref.current) onClose();
  });
  useEffect(() => (active ? takeOverBack(() => handleBack()) : undefined), [active]);

  return createPortal(
    <div
      ref={ref}
      role="dialog"
      aria-modal
      aria-label={title}
      aria-hidden={!active}
      inert={!active}
      tabIndex={-1}
      style={LAYER}
    >
      <GestureHandlerRootView>{children}</GestureHandlerRootView>
    </div>,
    document.body,
  );
}

const LAYER: CSSProperties = {
  position: 'fixed',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  overflow: 'clip',
  outline: 'none',
};
