import { useEffect, useEffectEvent, useRef } from 'react';

import { useCommands } from '@/store/react/use-commands';
import { rememberOnDevice } from '@/store/settings/device-state';

/**
 * Stores each change of a choice for the next launch. Pass the one whose rows are on screen, so
 * that they never wait for the disk, and undefined until there are any.
 */
export function useRemember(key: string, shown: NonNullable<unknown> | undefined): void {
  const { run } = useCommands();
  const text = JSON.stringify(shown);
  const stored = useRef(text);
  const remember = useEffectEvent(() => void run(rememberOnDevice, key, shown!));
  useEffect(() => {
    if (stored.current !== undefined && stored.current !== text) remember();
    stored.current = text;
  }, [text]);
}
