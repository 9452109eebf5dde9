import { fold, searchTerms } from './text';

export interface Run {
  text: string;
  /** The search found this run. */
  hit: boolean;
}

/** Thai, Lao, Japanese and Chinese, which put no spaces between words. */
const UNSPACED = /[\u0E00-\u0EFF\u3040-\u30FF\u3400-\u9FFF]/;
const EDGES = /^(\p{P}*)([^]*?)(\p{P}*)$/u;
/** Characters that an excerpt keeps before its first hit. */
const LEAD = 24;

/** The shortest stretch of `word` that still holds the term, with what precedes and follows it. */
function narrowed(word: string, term: string): string[] {
  const letters = Array.from(word);
  const folded = letters.map(fold);
  const from = folded.join('').indexOf(term);
  if (from < 0) return ['', word, ''];
  const parts = ['', '', ''];
  let reached = 0;
  letters.forEach((letter, index) => {
    const start = reached;
    reached += folded[index]!.length;
    parts[reached <= from ? 0 : start < from + term.length ? 1 : 2] += letter;
  });
  return parts;
}

/** The text in runs, with each word that a search term occurs in as a hit. */
export function markMatches(text: string, search: string): Run[] {
  const terms = searchTerms(search);
  if (terms.length === 0) return text ? [{ text, hit: false }] : [];
  const runs: Run[] = [];
  function add(part: string | undefined, hit: boolean): void {
    const last = runs.at(-1);
    if (last?.hit === hit) last.text += part ?? '';
    else if (part) runs.push({ text: part, hit });
  }
  for (const word of text.split(/(\s+)/)) {
    const folded = fold(word);
    const term = terms.find((candidate) => folded.includes(candidate));
    const [before, hit, after] = !term
      ? [word]
      : UNSPACED.test(word)
        ? narrowed(word, term)
        : EDGES.exec(word)!.slice(1);
    add(before, false);
    add(hit, true);
    add(after, false);
  }
  return runs;
}

export function isMatch(text: string, search: string): boolean {
  return markMatches(text, search).some((run) => run.hit);
}

function fromFirstHit(runs: Run[]): Run[] {
  const [first, ...rest] = runs;
  if (!first || first.hit || rest.length === 0) return runs;
  const letters = Array.from(first.text);
  if (letters.length <= 2 * LEAD) return runs;
  const lead = letters.slice(-LEAD).join('');
  return [{ text: `…${lead.replace(/^\S*\s+/, '')}`, hit: false }, ...rest];
}

/** One line of at most `length` letters. It starts a little before the first hit, so that shows. */
export function excerpt(text: string, search: string, length: number): Run[] {
  let room = length;
  return fromFirstHit(markMatches(text.replace(/\s+/g, ' '), search)).flatMap((run) => {
    if (room < 0) return [];
    const letters = Array.from(run.text);
    const kept = letters.slice(0, room).join('');
    room -= letters.length;
    return { ...run, text: room < 0 ? `${kept}…` : kept };
  });
}
