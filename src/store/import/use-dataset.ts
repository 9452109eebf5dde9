import { useEffect, useState } from 'react';

import { readSnapshot, type Snapshot } from '../backup/dataset';
import type { Store } from '../db/store';
import { useStore } from '../react/store-provider';

export type DatasetSource = () => Promise<Snapshot>;

function keptDataset(store: Store): { read: DatasetSource; forget: () => void } {
  let kept: Promise<Snapshot> | null = null;
  function forget(): void {
    kept = null;
  }
  function read(): Promise<Snapshot> {
    if (!kept) {
      kept = store.read((db) => readSnapshot(db));
      kept.catch(forget);
    }
    return kept;
  }
  return { read, forget };
}

/**
 * The data that rows are compared with. It is read ahead while the person checks the columns, and
 * kept until something changes, so that neither the preview nor an answer in it waits for it.
 */
export function useDataset(readAhead: boolean): DatasetSource {
  const store = useStore();
  const [{ read, forget }] = useState(() => keptDataset(store));
  useEffect(() => store.subscribe(forget), [store, forget]);
  useEffect(() => {
    if (readAhead) void read();
  }, [readAhead, read]);
  return read;
}
