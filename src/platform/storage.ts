/**
 * `installable`: the browser may erase the data, and installing the app could end that.
 * `installed`: it may do so even now.
 */
export type StorageRisk = 'installable' | 'installed' | null;

/** A phone keeps an app's data until the app is removed. */
export function useStorageRisk(): StorageRisk {
  return null;
}
