import { normalizeEncoding, TextDecoder } from '@exodus/bytes/encoding-browser.js';
import { analyse } from 'chardet';

/** The encodings that a person can choose from, by their WHATWG names. */
export const ENCODING_LABELS: Record<string, string> = {
  'utf-8': 'Unicode (UTF-8)',
  'utf-16le': 'Unicode (UTF-16)',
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
};

/** A short list of names gives the detector little to go on, so the usual encodings weigh more. */
const WEIGHTS: Record<string, number> = { 'utf-8': 3, 'windows-1252': 2 };
const SAMPLE_BYTES = 6000;

export function guessEncoding(bytes: Uint8Array): string {
  // Plain ASCII tells nothing. An even offset keeps UTF-16 in step.
  const start = Math.max(0, bytes.findIndex((byte) => byte > 127) - 512) & ~1;
  const [best] = analyse(bytes.subarray(start, start + SAMPLE_BYTES))
    .map(({ name, confidence }) => ({ name: normalizeEncoding(name) ?? '', confidence }))
    .filter(({ name }) => name && name !== 'replacement')
    .map(({ name, confidence }) => ({ name, score: confidence * (WEIGHTS[name] ?? 1) }))
    .sort((a, b) => b.score - a.score);
  return best?.name ?? 'windows-1252';
}

/** A word that shows whether the encoding is right. Null where any would give the same text. */
export function tellingWord(text: string): string | null {
  return (
    /[^\s,;"|]{0,20}[^\0-\x7F][^\s,;"|]{0,20}/.exec(
      text.slice(Math.max(0, text.search(/[^\0-\x7F]/) - 20)),
    )?.[0] ?? null
  );
}

export function decodeText(bytes: Uint8Array, encoding: string): string {
  return new TextDecoder(encoding).decode(bytes);
}
