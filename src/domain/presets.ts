import type { Amount, ContainerFormat, SprayRate } from './model';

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
