import { useState, useSyncExternalStore } from 'react';

import { useSheetStack } from './sheet-stack';

/** Follows `value`, but not while a sheet is on screen: for a change that would remove its owner. */
export function useSheetHold<Value extends string | boolean>(value: Value): Value {
  const { subscribe, getState } = useSheetStack();
  const [held, setHeld] = useState(value);
  const due = useSyncExternalStore(
    subscribe,
    () => held !== value && getState().sheets.length === 0,
  );
  if (due) setHeld(value);
  return held;
}
