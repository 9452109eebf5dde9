import { TextDecoder } from '@exodus/bytes/encoding-browser.js';
import { Inflate, Unzip, UnzipPassThrough, unzipSync } from 'fflate';
import { Parser } from 'saxen';

import type { Work } from '../work';

export class XlsxError extends Error {
  constructor(readonly reason: 'tooLarge' | 'longText' | 'noWorkbook' | 'damaged') {
    super(reason);
  }
}

export type Attributes = Record<string, string | undefined>;

/** Elements are named without their prefix. */
export interface Listener {
  open?(name: string, attributes: () => Attributes, decode: (text: string) => string): void;
  /** `text` is what stood since the last tag opened. */
  close?(name: string, text: string): void;
}

/** Reads one part, a few milliseconds at a time. A part that is missing says nothing. */
export type ReadPart = (path: string | undefined, listener: Listener) => Work;

/** A spreadsheet's cell holds 32,767 characters. */
export const LONGEST_TEXT = 1_000_000;
const DEEPEST = 100;
/** saxen cuts such a character reference down to 16 bits, which would spoil an emoji. */
const ASTRAL = /&#(x[\da-f]{5}|\d{5,6});/gi;
/** Bytes to a step. Deflated ones can grow a thousandfold. */
const STEP = { zip: 32_768, deflated: 4096, xml: 16_384 };

/** Hands a part over still deflated, since Unzip would inflate all of it in one go. */
class Deflated extends UnzipPassThrough {
  static override compression = 8;
}

function* steps(chunks: Uint8Array[], size: number): Generator<Uint8Array> {
  for (const chunk of chunks) {
    for (let at = 0; at < chunk.length; at += size) yield chunk.subarray(at, at + size);
  }
}

function parserFor({ open, close }: Listener): (xml: string | null) => void {
  let [text, sinceTag, depth] = ['', 0, 0];
  const parser = new Parser()
    .on('openTag', (name, attributes, decode) => {
      text = '';
      sinceTag = 0;
      if (++depth > DEEPEST) throw new XlsxError('damaged');
      open?.(name.slice(name.indexOf(':') + 1), attributes, decode);
    })
    .on('text', (raw, decode) => {
      text += raw.includes('&')
        ? decode(raw.replace(ASTRAL, (_, code) => String.fromCodePoint(+`0${code}`)))
        : raw;
    })
    .on('cdata', (raw) => (text += raw))
    .on('closeTag', (name) => {
      depth--;
      close?.(name.slice(name.indexOf(':') + 1), text);
    });
  return (xml) => {
    if (xml === null) return parser.end();
    // The parser would search all that it holds again at every step.
    if ((sinceTag += xml.length) > LONGEST_TEXT) throw new XlsxError('longText');
    parser.write(xml);
  };
}

/** The XML parts of a zip file. Reading them yields how much of the file has been read. */
export function* openZip(bytes: Uint8Array, maxUnpacked: number): Work<ReadPart> {
  let [declared, unpacked, done] = [0, 0, 0];
  // Only the directory is read, since the filter lets nothing through.
  unzipSync(bytes, { filter: ({ originalSize }) => (declared += originalSize) < 0 });
  if (declared > maxUnpacked) throw new XlsxError('tooLarge');
  const parts = new Map<string, { deflated: boolean; chunks: Uint8Array[] }>();
  const zip = new Unzip((file) => {
    const chunks: Uint8Array[] = [];
    parts.set(file.name, { deflated: file.compression > 0, chunks });
    file.ondata = (_, chunk) => chunks.push(chunk);
    file.start();
  });
  zip.register(Deflated);
  for (const step of steps([bytes], STEP.zip)) yield zip.push(step);

  return function* (path, listener) {
    const part = parts.get(path ?? '');
    if (!part) return;
    const [parse, decoder] = [parserFor(listener), new TextDecoder()];
    const inflated: Uint8Array[] = [];
    const inflate = new Inflate((chunk) => inflated.push(chunk));
    for (const step of steps(part.chunks, STEP.deflated)) {
      if (part.deflated) inflate.push(step);
      done += step.length;
      for (const xml of steps(part.deflated ? inflated.splice(0) : [step], STEP.xml)) {
        // The sizes that a file declares can be false.
        if ((unpacked += xml.length) > declared) throw new XlsxError('damaged');
        parse(decoder.decode(xml, { stream: true }));
        yield Math.min(1, done / bytes.length);
      }
    }
    parse(null);
  };
}
