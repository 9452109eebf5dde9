import { renderRouter } from 'expo-router/testing-library';

/** Starts the whole app at `url`, on Jest's fake timers. The result also tells the current path. */
export function renderApp(url = '/') {
  return renderRouter('src/app', { initialUrl: url });
}
