import { useEffect, useEffectEvent, useLayoutEffect, useRef } from 'react';

declare const CloseWatcher: (new () => EventTarget & { destroy(): void }) | undefined;

/** While `onBack` is given, the page is hidden from screen readers and Back runs it. */
export function useCoveredPage(onBack: (() => void) | undefined): void {
  const covered = onBack !== undefined;
  const handleBack = useEffectEvent(() => onBack?.());
  useEffect(() => (covered ? takeOverBack(() => handleBack()) : undefined), [covered]);

  // The page is freed as the last sheet starts to leave. The modal would hold the focus through the
  // slide, and then pull it back from wherever it had gone.
  const leavingModal = useRef<HTMLElement>(null);
  useLayoutEffect(() => {
    if (!covered) return;
    const page = document.getElementById('root')!;
    let next = document.activeElement as HTMLElement;
    next.blur();
    // A screen that opens meanwhile may want the focus for a field.
    const noteFocus = ({ target }: Event): unknown => (next = target as HTMLElement);
    page.addEventListener('focus', noteFocus, true);
    page.ariaHidden = 'true';
    setAside(leavingModal.current, false);
    return () => {
      const modal = document.querySelector<HTMLElement>('body > :has([aria-modal])');
      leavingModal.current = modal;
      setAside(modal, true);
      page.ariaHidden = null;
      page.removeEventListener('focus', noteFocus, true);
      // React puts the focus back where it was at the end of a commit, so this waits for that.
      queueMicrotask(() => {
        if (!page.contains(document.activeElement)) next.focus({ preventScroll: true });
      });
    };
  }, [covered]);
}

function setAside(modal: HTMLElement | null, aside: boolean): void {
  if (!modal) return;
  modal.inert = aside;
  modal.ariaHidden = aside ? 'true' : null;
}

/** Runs `onBack` in place of going back, in browsers that allow it. Returns how to stop. */
function takeOverBack(onBack: () => void): () => void {
  const listening = new AbortController();
  const { signal } = listening;

  // Android's Back, which would otherwise quit the installed app from its first screen.
  let watcher: { destroy(): void } | undefined;
  function watch(): void {
    if (typeof CloseWatcher === 'undefined') return;
    const next = new CloseWatcher();
    watcher = next;
    next.addEventListener('close', () => {
      watch();
      onBack();
    });
  }
  watch();
  // The modal answers Escape, so the watcher must not.
  const keepEscape = (event: KeyboardEvent): unknown =>
    event.key === 'Escape' && event.preventDefault();
  document.addEventListener('keydown', keepEscape, { capture: true, signal });

  const cancelBack = (event: NavigateEvent): void => {
    // The app's own steps through history are not user-initiated, so they pass.
    if (event.navigationType !== 'traverse' || !event.userInitiated || !event.cancelable) return;
    event.preventDefault();
    onBack();
  };
  window.navigation?.addEventListener('navigate', cancelBack, { signal });
  return () => {
    watcher?.destroy();
    listening.abort();
  };
}

const lastFocused = new WeakMap<Element, HTMLElement>();

/** Moves the focus into the sheet that has come to the front: to where it was, if it was there. */
export function enterSheet(sheet: HTMLElement): void {
  if (!lastFocused.has(sheet)) {
    lastFocused.set(sheet, sheet.querySelector('button')!);
    sheet.addEventListener('focusin', ({ target }) =>
      lastFocused.set(sheet, target as HTMLElement),
    );
  }
  if (!sheet.contains(document.activeElement))
    lastFocused.get(sheet)!.focus({ preventScroll: true });
}
