import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

export const SLIDE_MS = 200;
// iOS refuses to present anything until the last modal's dismissal has gone through.
const DISMISSAL_MS = Platform.OS === 'ios' ? 80 : 0;
const EXIT_MS = SLIDE_MS + DISMISSAL_MS;

let lastExitAt = 0;

/** How long the sheet that is leaving will still be in the way. On the web none is. */
function timeUntilClear(): number {
  const elapsed = Date.now() - lastExitAt;
  return Platform.OS === 'web' || elapsed < 0 ? 0 : Math.max(0, EXIT_MS - elapsed);
}

/** Whether a sheet is on screen: it waits for another to leave, and stays for its own exit. */
export function useSheetPresence(open: boolean, onClosed: (() => void) | undefined): boolean {
  const [present, setPresent] = useState(false);
  const latest = useRef({ open, onClosed });

  useLayoutEffect(() => {
    const wasOpen = latest.current.open;
    latest.current = { open, onClosed };
    if (open || !wasOpen) return;
    markExit();
    // Not cancelled on unmount: what was confirmed may have removed the sheet's owner.
    setTimeout(() => {
      if (latest.current.open) return;
      setPresent(false);
      setTimeout(() => latest.current.onClosed?.(), DISMISSAL_MS);
    }, SLIDE_MS);
  });

  useEffect(() => {
    if (!open) return;
    const show = (): void => setPresent(true);
    const delay = timeUntilClear();
    if (delay === 0) return show();
    const timer = setTimeout(show, delay);
    return () => clearTimeout(timer);
  }, [open]);

  return present;
}

function markExit(): void {
  lastExitAt = Date.now();
}
