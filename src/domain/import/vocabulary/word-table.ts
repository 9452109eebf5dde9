import { fold, searchTerms } from '@/domain/text/text';

/** Equal whatever the case, accents, punctuation and spaces. */
export function wordKey(text: string): string {
  return (fold(text) || text).replace(/[ _]/g, '');
}

/** From each meaning's spellings, parted by commas. Gives every meaning of a text, in order. */
export function wordTable<Meaning extends string>(
  spellings: Partial<Record<Meaning, string>>,
): (text: string) => readonly Meaning[] {
  const meanings = new Map<string, Meaning[]>();
  for (const [meaning, list] of Object.entries(spellings) as [Meaning, string][]) {
    for (const key of list.split(',').map((spelling) => wordKey(spelling.trim()))) {
      meanings.set(key, [...(meanings.get(key) ?? []), meaning]);
    }
  }
  return (text) => meanings.get(wordKey(text)) ?? [];
}

export function wordList(list: string): (text: string) => boolean {
  const table = wordTable({ listed: list });
  return (text) => table(text).length > 0;
}

/** Each run of up to four words, the longest first: "Eau de Parfum Intense" holds an EDP. */
export function phrasesIn(text: string): string[] {
  const words = searchTerms(text.slice(0, 80));
  return [4, 3, 2, 1]
    .flatMap((size) => words.slice(size - 1).map((_, at) => words.slice(at, at + size).join(' ')))
    .filter((phrase) => phrase.length > 1);
}
