// What the app uses of expo-crypto, on node:crypto.
import { webcrypto } from 'node:crypto';

export { randomUUID } from 'node:crypto';

export const CryptoDigestAlgorithm = { SHA256: 'SHA-256' };

export const digest = (algorithm: string, bytes: Uint8Array) =>
  webcrypto.subtle.digest(algorithm, bytes);
