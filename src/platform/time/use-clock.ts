import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

import type { Day } from '@/domain/model';
import { MINUTE, type LocalTime } from '@/domain/time/days';

import { deviceTime, now } from './clock';

/** Timers stop in the background, so coming back to the front is a tick as well. */
function onEachMinute(tick: () => void): () => void {
  let timer: ReturnType<typeof setTimeout>;
  const waitForNext = (): void => {
    timer = setTimeout(
      () => {
        tick();
        waitForNext();
      },
      MINUTE - (now() % MINUTE),
    );
  };
  waitForNext();
  const appState = AppState.addEventListener('change', tick);
  return () => {
    clearTimeout(timer);
    appState.remove();
  };
}

/** Renders again only when the selected value changes. */
export function useClock<Value extends string | boolean>(
  select: (local: LocalTime) => Value,
): Value {
  return useSyncExternalStore(onEachMinute, () => select(deviceTime()));
}

export function useToday(): Day {
  return useClock((local) => local.day);
}
