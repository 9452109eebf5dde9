const MOST_TICKS = 4;
const LEAST_TOP = 2;

/** Evenly spaced whole numbers above 0. The last is the top of the axis, and holds `greatest`. */
export function wholeTicks(greatest: number): number[] {
  const top = Math.max(LEAST_TOP, greatest);
  const magnitude = 10 ** (String(Math.ceil(top / MOST_TICKS)).length - 1);
  const step = [1, 2, 5, 10].map((n) => n * magnitude).find((n) => n * MOST_TICKS >= top)!;
  return Array.from({ length: Math.ceil(top / step) }, (_, index) => (index + 1) * step);
}
