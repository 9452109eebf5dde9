import type { Amount, ContainerFormat, SprayRate } from './model';

export const DEFAULT_SPRAY_RATE: SprayRate = 100;
/** The dose offered for a fragrance that has never been worn. */
export const DEFAULT_SPRAYS = 3;
export const ML_PER_FL_OZ = 29.5735;
export const LOW_PERCENT = 15;

/** Bottles are labelled in rounded ounces: "3.4 oz" is 100 ml, not 100.55. */
export const NOMINAL_SIZES: readonly { ounces: number; size: Amount }[] = [
  { ounces: 1, size: 3000 },
  { ounces: 1.7, size: 5000 },
  { ounces: 2.5, size: 7500 },
  { ounces: 3.4, size: 10000 },
  { ounces: 3.3, size: 10000 },
  { ounces: 4.2, size: 12500 },
  { ounces: 6.7, size: 20000 },
  { ounces: 6.8, size: 20000 },
];

/** Subtracts from zero, because `-0` would print as "-0.00". */
export function negate(amount: Amount): Amount {
  return 0 - amount;
}

export function deduction(sprays: number, rate: SprayRate): Amount {
  return negate(Math.floor((sprays * rate + 5) / 10));
}

/** How many of the latest wears tell what is usual. */
export const USUAL_OF_LAST = 5;

/** The commonest of the last few values, which come newest first; the latest of those that tie. */
export function usualOf<Value>(newestFirst: readonly Value[]): Value | undefined {
  const last = newestFirst.slice(0, USUAL_OF_LAST);
  const counts = last.map((value) => last.filter((other) => other === value).length);
  return last[counts.indexOf(Math.max(...counts))];
}

/** The dose offered for a scent, from those of its wears in any container, newest first. */
export function usualDose(newestFirst: readonly number[]): number {
  return usualOf(newestFirst) ?? DEFAULT_SPRAYS;
}

/** Whole wears of this dose. */
export function wearsLeft(balance: Amount, sprays: number, rate: SprayRate): number {
  return Math.max(0, Math.floor(balance / negate(deduction(sprays, rate))));
}

export interface Stock {
  balance: Amount;
  /** The greater of the size and the initial amount. A correction of the size mends the latter. */
  capacity: Amount;
  /** False until the container has both a size and a level. */
  tracked: boolean;
}

export type StockState = 'untracked' | 'negative' | 'empty' | 'low' | 'fine';

export function stockState({ balance, capacity, tracked }: Stock): StockState {
  if (!tracked) return 'untracked';
  if (balance < 0) return 'negative';
  if (balance === 0) return 'empty';
  return balance * 100 <= capacity * LOW_PERCENT ? 'low' : 'fine';
}

/** From 0 to 1, or null where there is no percentage to show. */
export function fillFraction({ balance, capacity, tracked }: Stock): number | null {
  if (!tracked || capacity === 0) return null;
  return Math.min(1, Math.max(0, balance / capacity));
}

export const SIZE_PRESETS: Record<ContainerFormat, readonly Amount[]> = {
  bottle: [3000, 5000, 10000],
  decant: [200, 500, 1000],
  sample: [100, 150, 200],
};

/** One touch of an oil's wand or a vial's stopper. */
export const DAB_RATE: SprayRate = 30;

/** Levels that can be judged by eye, in quarters of the size. */
export const LEVEL_PRESETS = [
  { quarters: 4, label: 'Full' },
  { quarters: 3, label: '¾' },
  { quarters: 2, label: '½' },
  { quarters: 1, label: '¼' },
] as const;

export function levelAt(quarters: number, size: Amount): Amount {
  return Math.round((size * quarters) / 4);
}
