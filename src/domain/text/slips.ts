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
