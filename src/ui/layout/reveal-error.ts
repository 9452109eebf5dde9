import { createContext, use, useEffect, useLayoutEffect, useRef, type RefObject } from 'react';
import type { HostInstance, ScrollViewInstance } from 'react-native';

/** How far down the window an error comes to rest, which leaves room for its field above it. */
const RESTING_HEIGHT = 0.6;

export type ErrorLine = RefObject<HostInstance | null>;

/** A scroller, and the errors inside it. */
export const ErrorLines = createContext<{
  scroller: RefObject<ScrollViewInstance | null>;
  lines: Set<ErrorLine>;
} | null>(null);

/** A ref for an error's line, by which its scroller finds it. */
export function useErrorLine(): ErrorLine {
  const line = useRef<HostInstance>(null);
  const lines = use(ErrorLines)?.lines;
  useLayoutEffect(() => {
    lines?.add(line);
    return () => void lines?.delete(line);
  }, [lines]);
  return line;
}

async function scrollToFirst(scroller: ScrollViewInstance, lines: Set<ErrorLine>): Promise<void> {
  const content = scroller.getInnerViewRef();
  const shown = [...lines].flatMap((line) => line.current ?? []);
  if (!content || shown.length === 0) return;
  const topOf = (line: HostInstance): Promise<number> =>
    new Promise((resolve) => line.measureLayout(content, (_x, top) => resolve(top)));
  const first = Math.min(...(await Promise.all(shown.map(topOf))));
  scroller.getNativeScrollRef()?.measure((_x, _y, _width, height) => {
    scroller.scrollTo({ y: Math.max(0, first - height * RESTING_HEIGHT) });
  });
}

/**
 * Goes among a form's fields, and scrolls to the first error after each attempt to save. The focus
 * can't do that: a date or a choice takes none, and a field that has it already stays where it is.
 */
export function RevealError({ attempts }: { attempts: number }): null {
  const { scroller, lines } = use(ErrorLines) ?? {};
  useEffect(() => {
    if (attempts > 0 && scroller?.current && lines) void scrollToFirst(scroller.current, lines);
  }, [attempts, scroller, lines]);
  return null;
}
