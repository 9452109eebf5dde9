import { DEFAULT_SPRAYS } from '@/domain/amounts';
import type { Instant } from '@/domain/model';
import { remembered } from '@/lib/memoize';
import { groupedBy, type Work } from '@/lib/work';

export interface Dose {
  /** Any key of the container. */
  of: string;
  wornAt: Instant;
  sprays: number;
}

const RECENT_WEARS = 5;

/** As the Today card has it: the commonest dose of the last five wears, the latest of those that tie. */
export function* usualDoses(doses: readonly Dose[]): Work<(of: string) => number> {
  const byContainer = yield* groupedBy(doses, ({ of }) => of);
  return remembered((of) => {
    const newestFirst = (byContainer.get(of) ?? []).sort((a, b) => b.wornAt - a.wornAt);
    const recent = newestFirst.slice(0, RECENT_WEARS).map(({ sprays }) => sprays);
    const times = (dose: number): number => recent.filter((sprays) => sprays === dose).length;
    return [...recent].sort((a, b) => times(b) - times(a))[0] ?? DEFAULT_SPRAYS;
  });
}
