import type { Work } from './work';

/** With a buffer of its own, which native modules and workers take whole. */
export type Bytes = Uint8Array<ArrayBuffer>;

export function utf8(text: string): Bytes {
  return new TextEncoder().encode(text);
}

export function* joinBytes(pieces: readonly Uint8Array[]): Work<Bytes> {
  const whole = new Uint8Array(pieces.reduce((length, piece) => length + piece.length, 0));
  let end = 0;
  for (const piece of pieces) {
    whole.set(piece, end);
    end += piece.length;
    yield;
  }
  return whole;
}
