import { createContext, use, useEffect, type RefCallback } from 'react';
import type { HostInstance, ScrollViewInstance } from 'react-native';

/** How far down the window an error comes to rest, which leaves room for its field above it. */
const RESTING_HEIGHT = 0.6;

interface Tracker {
  /** A ref for each error line in the scroller. */
  track: RefCallback<HostInstance>;
  revealFirst(): Promise<void>;
}

export const ErrorLines = createContext<Tracker | null>(null);

export function trackErrors(getScroller: () => ScrollViewInstance | null): Tracker {
  const lines = new Set<HostInstance>();
  return {
    track(line) {
      if (line) lines.add(line);
      return () => void (line && lines.delete(line));
    },
    async revealFirst() {
      const scroller = getScroller();
      const content = scroller?.getInnerViewRef();
      if (!scroller || !content || lines.size === 0) return;
      const topOf = (line: HostInstance): Promise<number> =>
        new Promise((resolve) => line.measureLayout(content, (_x, top) => resolve(top)));
      const first = Math.min(...(await Promise.all([...lines].map(topOf))));
      scroller.getNativeScrollRef()?.measure((_x, _y, _width, height) => {
        scroller.scrollTo({ y: Math.max(0, first - height * RESTING_HEIGHT) });
      });
    },
  };
}

/**
 * Goes among a form's fields, and scrolls to the first error after each attempt to save. The focus
 * can't do that: a date or a choice takes none, and a field that has it already stays where it is.
 */
export function RevealError({ attempts }: { attempts: number }): null {
  const errors = use(ErrorLines);
  useEffect(() => {
    if (attempts > 0) void errors?.revealFirst();
  }, [attempts, errors]);
  return null;
}
