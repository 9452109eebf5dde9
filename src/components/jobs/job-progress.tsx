import { useSyncExternalStore, type ReactElement } from 'react';

import { LevelBar } from '@/ui/graphics/level-bar';
import { Column } from '@/ui/layout/layout';
import { Text } from '@/ui/text/text';

/** A fraction that lives outside React's state, so that only the bar is drawn again as it grows. */
export interface Meter {
  read(): number;
  set(fraction: number): void;
  subscribe(onChange: () => void): () => void;
}

export function newMeter(): Meter {
  const listeners = new Set<() => void>();
  let current = 0;
  return {
    read: () => current,
    set(fraction) {
      current = fraction;
      listeners.forEach((listener) => listener());
    },
    subscribe(onChange) {
      listeners.add(onChange);
      return () => listeners.delete(onChange);
    },
  };
}

export function JobProgress({ label, meter }: { label: string; meter: Meter }): ReactElement {
  return (
    <Column gap="sm">
      <Text preset="callout" aria-live="polite">
        {label}
      </Text>
      <LevelBar label={label} fraction={useSyncExternalStore(meter.subscribe, meter.read)} />
    </Column>
  );
}
