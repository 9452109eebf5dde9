import { router, type Href } from 'expo-router';

/** Goes back, or to `fallback` on a screen that a link opened with nothing behind it. */
export function useGoBack(fallback: Href): () => void {
  return () => (router.canGoBack() ? router.back() : router.replace(fallback));
}
