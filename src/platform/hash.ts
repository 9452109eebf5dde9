import { CryptoDigestAlgorithm, digest } from 'expo-crypto';

import type { Bytes } from '@/lib/bytes';

/** In lower-case hex. Native, because Hermes is far too slow at it. */
export async function sha256(bytes: Bytes): Promise<string> {
  const hash = new Uint8Array(await digest(CryptoDigestAlgorithm.SHA256, bytes));
  return Array.from(hash, (byte) => byte.toString(16).padStart(2, '0')).join('');
}
