import type { Store } from '../db/store';
import { putDeviceState } from './commands';

/** For a choice that belongs to this device, such as a list's order. No backup holds it. */
export function rememberOnDevice(
  store: Store,
  key: string,
  value: NonNullable<unknown>,
): Promise<void> {
  return store.write((tx) => putDeviceState(tx, key, value));
}
