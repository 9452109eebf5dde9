import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { Platform } from 'react-native';

export const SLIDE_MS = 200;
// iOS refuses to present anything until the last modal's dismissal has gone through.
const DISMISSAL_MS = Platform.OS === 'ios' ? 80 : 0;

/** Settles when the sheet that is sliding away has gone. */
let departure: Promise<void> | undefined;

function wait(ms: number): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, ms));
}

/** Whether a sheet is on screen: it waits for another to leave, and stays for its own exit. */
export function useSheetPresence(open: boolean, onClosed: (() => void) | undefined): boolean {
  const [present, setPresent] = useState(false);
  const latest = useRef({ open, onClosed });

  useLayoutEffect(() => {
    const wasOpen = latest.current.open;
    latest.current = { open, onClosed };
    if (open || !wasOpen) return;
    const leaving = (async (): Promise<void> => {
      await wait(SLIDE_MS);
      if (latest.current.open) return;
      setPresent(false);
      await wait(DISMISSAL_MS);
      latest.current.onClosed?.();
    })().finally(() => {
      if (departure === leaving) departure = undefined;
    });
    departure = leaving;
  });

  useEffect(() => {
    if (!open) return;
    const show = (): void => setPresent(latest.current.open);
    if (departure && Platform.OS !== 'web') void departure.then(show);
    else show();
  }, [open]);

  return present;
}
