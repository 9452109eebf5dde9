import { useSyncExternalStore } from 'react';

import type { StorageRisk } from './storage';

let risk: StorageRisk = null;

// Unless it agrees, a browser may erase the data when the disk runs low, and Safari does so after a
// week without a visit. There is no `storage` without HTTPS, and then no database either.
const answer = navigator.storage?.persist().then((kept) => {
  if (!kept) risk = matchMedia('(display-mode: standalone)').matches ? 'installed' : 'installable';
});

function onAnswer(listener: () => void): () => void {
  let listening = true;
  void answer?.then(() => listening && listener());
  return () => void (listening = false);
}

export function useStorageRisk(): StorageRisk {
  return useSyncExternalStore(onAnswer, () => risk);
}
