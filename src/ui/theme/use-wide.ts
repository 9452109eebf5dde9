import { useSyncExternalStore } from 'react';
import { Dimensions } from 'react-native';

import { size } from './tokens';

function subscribe(notify: () => void): () => void {
  const subscription = Dimensions.addEventListener('change', notify);
  return () => subscription.remove();
}

function isWide(): boolean {
  return Dimensions.get('window').width >= size.wide;
}

/** Renders again only when the window crosses the tablet width. */
export function useWide(): boolean {
  return useSyncExternalStore(subscribe, isWide);
}
