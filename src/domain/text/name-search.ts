import { oneSlipApart, SHORTEST_SLIPPED } from './slips';
import { fold } from './text';

/** A house and name as they are searched. "Dolce & Gabbana" is there with "and" as well. */
export function searchableName(text: string): string {
  const spelt = text.replace(/[&+]/g, ' and ');
  return spelt === text ? fold(text) : `${fold(text)} ${fold(spelt)}`;
}

/** "n5" and "no5" each stand for the other. Folding has already made "no5" of N°5. */
export function spellingsOf(term: string): string[] {
  const number = /^n[or]?(\d+)$/.exec(term)?.[1];
  return number ? ['n', 'no', 'nr'].map((word) => word + number) : [term];
}

/** Whatever is one slip from the term holds one of these, so a search for them narrows the field. */
export function unslippedParts(term: string): string[] {
  const letters = Array.from(term);
  if (letters.length < SHORTEST_SLIPPED) return [];
  const [left, right] = [letters.slice(0, letters.length >> 1), letters.slice(letters.length >> 1)];
  const swappedAcross = [...left.slice(0, -1), right[0], left.at(-1), ...right.slice(1)];
  return [left, right, swappedAcross].map((part) => part.join(''));
}

/**
 * What the term may have been meant as, in these folded names. Like the term, each can stop short
 * of a word's end or run on into the next.
 */
export function meantBy(term: string, names: readonly string[]): string[] {
  const starts = new Set<string>();
  for (const name of names) {
    let rest = '';
    for (const word of name.split(' ').reverse()) {
      rest = (word + rest).slice(0, term.length + 1);
      starts.add(rest);
    }
  }
  const lengths = [term.length - 1, term.length, term.length + 1];
  const meant = [...starts].flatMap((start) => {
    const length = lengths.find((each) => oneSlipApart(term, start.slice(0, each)));
    return length ? start.slice(0, length) : [];
  });
  return [...new Set(meant)];
}
