import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto';

/** Lower-case hex over the text's UTF-8 bytes. Native, because Hermes is far too slow at it. */
export function sha256(text: string): Promise<string> {
  return digestStringAsync(CryptoDigestAlgorithm.SHA256, text);
}
