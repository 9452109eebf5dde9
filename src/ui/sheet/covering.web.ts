import { useEffect, useEffectEvent } from 'react';

declare const CloseWatcher: (new () => EventTarget & { destroy(): void }) | undefined;

/** While `onBack` is given, the page is hidden from screen readers and Back runs it. */
export function useCoveredPage(onBack: (() => void) | undefined): void {
  const covered = onBack !== undefined;
  const handleBack = useEffectEvent(() => onBack?.());
  useEffect(() => {
    if (!covered) return;
    const page = document.getElementById('root')!;
    page.ariaHidden = 'true';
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
        handleBack();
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
      handleBack();
    };
    window.navigation?.addEventListener('navigate', cancelBack, { signal });
    return () => {
      page.ariaHidden = null;
      watcher?.destroy();
      listening.abort();
    };
  }, [covered]);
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
