/**
 * Resolves once waiting input and drawing have had their turn. React Native runs an idle callback
 * as soon as nothing else is queued, while even a timer of 0 ms waits for the next frame.
 */
export function nextTurn(): Promise<void> {
  return new Promise((resolve) => requestIdleCallback(() => resolve()));
}
