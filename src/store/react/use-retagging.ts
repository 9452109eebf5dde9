import { useEffect, useEffectEvent } from 'react';

import type { Effects } from '../db/effects';
import { useStore } from './store-provider';

/** For a screen that holds a tag in its state. It hears also while its tab is not the chosen one. */
export function useRetagging(follow: (change: NonNullable<Effects['retagged']>) => void): void {
  const store = useStore();
  const onChange = useEffectEvent(({ retagged }: Effects) => retagged && follow(retagged));
  useEffect(() => store.subscribe((effects) => onChange(effects)), [store]);
}
