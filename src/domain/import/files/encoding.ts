import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-browser.js';

/** The encodings that a person can choose from, by their WHATWG names. */
export const ENCODING_LABELS: Record<string, string> = {
  'windows-1252': 'Western (Windows)',
  macintosh: 'Western (Mac)',
  'windows-1250': 'Central European (Windows)',
  'iso-8859-2': 'Central European (ISO)',
  'windows-1251': 'Cyrillic',
  'windows-1253': 'Greek',
  'windows-1254': 'Turkish',
  'windows-1256': 'Arabic',
  shift_jis: 'Japanese',
  gb18030: 'Chinese, simplified',
  big5: 'Chinese, traditional',
  'euc-kr': 'Korean',
  'utf-8': 'Unicode (UTF-8)',
  'utf-16le': 'Unicode (UTF-16)',
};

export interface Encoding {
  name: string;
  /** The bytes from the first word that depends on the encoding. */
  sample: Uint8Array;
  /** The person must choose before the rows are previewed. */
  unsure: boolean;
}

export function decodeText(bytes: Uint8Array, name: string): string {
  return new TextDecoder(name).decode(bytes);
}

/** Null where the bytes are not Unicode. Nothing is detected: the person chooses the encoding. */
export function unicodeText(bytes: Uint8Array): string | null {
  try {
    return new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8', { fatal: true }).decode(bytes);
  } catch {
    return null;
  }
}

/** Text that is not Western shows, when it is read as Western, odd signs or runs of accents. */
export const NOT_WESTERN = /[^\0-\x7F]{3}|[^\0-\x7F\xA0À-ÿŒœ‘’“”„–—…•€£°®™¼-¾]/;

/** A few words as this encoding reads them, by which the person can tell whether it is right. */
export function tellingWords({ name, sample }: Encoding): string {
  const words = decodeText(sample, name).match(/[^\s,;"|]{0,12}[^\0-\x7F][^\s,;"|]{0,12}/g);
  return [...new Set(words)].slice(0, 3).join(', ');
}
