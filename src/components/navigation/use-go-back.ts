import { router, useNavigationContainerRef, type Href } from 'expo-router';

/** Goes back, or to `fallback` on a screen that a link opened with nothing behind it. */
export function useGoBack(fallback: Href): () => void {
  const navigation = useNavigationContainerRef();
  // As Android's Back does. `router.back` would render every navigator once more, to queue it.
  return () =>
    router.canGoBack() ? navigation.dispatchSync({ type: 'GO_BACK' }) : router.replace(fallback);
}
