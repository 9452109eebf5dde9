// A name's width is only estimated: the system wraps it, in a font that may be its own choice.

const WIDE = /[\u1100-\u115F\u2E80-\uD7A3\uF900-\uFAFF\uFF00-\uFF60]|[^\0-\uFFFF]/u;
/** A letter with the marks, joiners and selectors that must stay with it. */
const LETTERS = /\P{M}(?:\p{M}|\u200D\P{M})*/gu;
/** A line can break after a space or a hyphen, and anywhere in Chinese or Japanese. */
const BREAKS_AFTER = new RegExp(`[ -]|${WIDE.source}`, 'u');
const LINE_HEIGHT = 1.25;

function emsOf(letter: string): number {
  if (WIDE.test(letter)) return 1;
  if (/[ iIjlrtf.,'’·-]/.test(letter)) return 0.3;
  return /[\p{Lu}mw]/u.test(letter) ? 0.72 : 0.52;
}

/** The letters of each line, and whether a word had to be broken to fit. */
function wrapped(letters: string[], ems: number): { lines: string[][]; broken: boolean } {
  const lines: string[][] = [[]];
  let broken = false;
  for (const letter of letters) {
    const line = lines.at(-1)!;
    const width = line.reduce((sum, each) => sum + emsOf(each), emsOf(letter));
    if (width > ems && letter !== ' ') {
      const cut = WIDE.test(letter)
        ? line.length
        : line.findLastIndex((each) => BREAKS_AFTER.test(each)) + 1;
      broken ||= cut === 0;
      lines.push(line.splice(cut || line.length));
    }
    lines.at(-1)!.push(letter);
  }
  return { lines, broken };
}

interface Room {
  width: number;
  /** Largest first. */
  sizes: number[];
  lines: number;
}

export interface Fitted {
  text: string;
  size: number;
  height: number;
}

/** The largest size at which a text fits in whole words. At the smallest, its end may be cut. */
export function fitted(text: string, { width, sizes, lines: most }: Room): Fitted {
  const letters = text.match(LETTERS) ?? [];
  const size =
    sizes.find((each) => {
      const { lines, broken } = wrapped(letters, width / each);
      return !broken && lines.length <= Math.min(2, most);
    }) ?? sizes.at(-1)!;
  const { lines } = wrapped(letters, width / size);
  const height = Math.min(most, lines.length) * size * LINE_HEIGHT;
  if (lines.length <= most) return { text, size, height };
  return { text: `${lines.slice(0, most).flat().slice(0, -2).join('').trimEnd()}…`, size, height };
}
