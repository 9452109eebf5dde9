/** Hears how much of a long job is done, from 0 to 1. The job waits for it, so a screen can draw. */
export type OnProgress = (fraction: number) => void | Promise<void>;

export const unwatched: OnProgress = () => undefined;

/** Lets one step report from 0 to 1 within its share of the whole. */
export function progressBetween(onProgress: OnProgress, from: number, to: number): OnProgress {
  return (fraction) => onProgress(from + (to - from) * fraction);
}

/** Turns counts of finished items into progress towards `total`. */
export function counter(
  onProgress: OnProgress,
  total: number,
): (finished: number) => void | Promise<void> {
  let done = 0;
  return (finished) => onProgress(Math.min(1, (done += finished) / Math.max(1, total)));
}
