import { createContext, use, useEffect, useLayoutEffect, useRef, type RefObject } from 'react';
import type { HostInstance, ScrollViewInstance } from 'react-native';

/** How far down the window an error comes to rest, which leaves room for its field above it. */
const RESTING_HEIGHT = 0.6;

interface Tracker {
  lines: Set<RefObject<HostInstance | null>>;
  revealFirst(): Promise<void>;
}

export const ErrorLines = createContext<Tracker | null>(null);

export function trackErrors(getScroller: () => ScrollViewInstance | null): Tracker {
  const lines = new Set<RefObject<HostInstance | null>>();
  return {
    lines,
    async revealFirst() {
      const scroller = getScroller();
      const content = scroller?.getInnerViewRef();
      const shown = [...lines].flatMap((line) => line.current ?? []);
      if (!scroller || !content || shown.length === 0) return;
      const topOf = (line: HostInstance): Promise<number> =>
        new Promise((resolve) => line.measureLayout(content, (_x, top) => resolve(top)));
      const first = Math.min(...(await Promise.all(shown.map(topOf))));
      scroller.getNativeScrollRef()?.measure((_x, _y, _width, height) => {
        scroller.scrollTo({ y: Math.max(0, first - height * RESTING_HEIGHT) });
      });
    },
  };
}

/** A ref for an error's line, by which its scroller finds it. */
export function useErrorLine(): RefObject<HostInstance | null> {
  const line = useRef<HostInstance>(null);
  const lines = use(ErrorLines)?.lines;
  useLayoutEffect(() => {
    lines?.add(line);
    return () => void lines?.delete(line);
  }, [lines]);
  return line;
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
