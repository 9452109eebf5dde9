import { addToGroup } from '@/lib/work';

/** In anything shorter, one letter makes another word. */
export const SHORTEST_SLIPPED = 4;

/**
 * Whether two folded texts differ by one slip of the finger: a letter added, dropped, changed, or
 * swapped with the next. A digit is never a slip, since Rose 31 is not Rose 13.
 */
export function oneSlipApart(a: string, b: string): boolean {
  if (Math.abs(a.length - b.length) > 1) return false;
  if (Math.min(a.length, b.length) < SHORTEST_SLIPPED) return false;

  let start = 0;
  while (start < a.length && a[start] === b[start]) start++;
  let [endA, endB] = [a.length, b.length];
  while (endA > start && endB > start && a[endA - 1] === b[endB - 1])
    [endA, endB] = [endA - 1, endB - 1];

  const [inA, inB] = [a.slice(start, endA), b.slice(start, endB)];
  const swapped = inA.length === 2 && inB === inA[1]! + inA[0]!;
  return (swapped || Math.max(inA.length, inB.length) === 1) && !/\d/.test(inA + inB);
}

/** Finds the items whose text is one slip from another, without comparing it with them all. */
export function slipFinder<Item>(
  items: readonly Item[],
  textOf: (item: Item) => string,
): (text: string) => Item[] {
  // A slip leaves the numbers alone, and one end or the other of a text of this length.
  function endsOf(text: string, length: number): string[] {
    const [kind, half] = [`${length} ${text.match(/\d+/g)}`, (length - 1) >> 1];
    return [`${kind} <${text.slice(0, half)}`, `${kind} >${text.slice(-half)}`];
  }
  const byEnd = new Map<string, number[]>();
  const texts = items.map(textOf);
  texts.forEach((text, index) => {
    for (const end of endsOf(text, text.length)) addToGroup(byEnd, end, index);
  });
  return (text) => {
    const near = new Set<number>();
    for (const longer of [-1, 0, 1]) {
      for (const end of endsOf(text, text.length + longer)) {
        byEnd.get(end)?.forEach((index) => oneSlipApart(text, texts[index]!) && near.add(index));
      }
    }
    return [...near].sort((a, b) => a - b).map((index) => items[index]!);
  };
}
