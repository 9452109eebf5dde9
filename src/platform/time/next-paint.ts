/** A hidden tab or app draws no frames, and work must not wait for one. */
const LONGEST_WAIT_MS = 50;

/** Resolves once the screen has been drawn, so that progress shows before heavy work blocks it. */
export function nextPaint(): Promise<void> {
  return new Promise((resolve) => {
    const fallback = setTimeout(resolve, LONGEST_WAIT_MS);
    requestAnimationFrame(() => {
      clearTimeout(fallback);
      setTimeout(resolve, 0);
    });
  });
}
