// React Native has idle callbacks, and Node has none.
Object.assign(globalThis, {
  requestIdleCallback: (callback: () => void) => setTimeout(callback, 0),
  cancelIdleCallback: (handle: NodeJS.Timeout) => clearTimeout(handle),
});
