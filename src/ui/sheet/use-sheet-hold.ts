import { useEffect, useState } from 'react';

let sheetsOnScreen = 0;
const waiting = new Set<() => void>();

/** For a sheet, while it is on screen. */
export function useSheetCounted(): void {
  useEffect(() => {
    sheetsOnScreen++;
    return () => {
      sheetsOnScreen--;
      for (const check of waiting) check();
    };
  }, []);
}

/** Follows `value`, but not while a sheet is on screen: for a change that would remove its owner. */
export function useSheetHold<Value extends string | boolean>(value: Value): Value {
  const [held, setHeld] = useState(value);
  useEffect(() => {
    const check = (): void => {
      if (sheetsOnScreen === 0) setHeld(value);
    };
    if (held === value) return;
    check();
    waiting.add(check);
    return () => void waiting.delete(check);
  }, [held, value]);
  return held;
}
