import { stockState, type Stock, type StockState } from '@/domain/amounts';
import type { Formatter } from '@/domain/formatter';
import { CONCENTRATION_LABELS, FORMAT_LABELS, STATUS_LABELS } from '@/domain/labels';
import type { Day, Fragrance } from '@/domain/model';
import { optionsOf } from '@/lib/options';
import type { FragranceSummary } from '@/store/ledger/summary';

type WithStatus = Pick<Fragrance, 'status'>;

export const NEVER_WORN = 'Never worn';

export const STATUS_OPTIONS = optionsOf(STATUS_LABELS);
export const FORMAT_OPTIONS = optionsOf(FORMAT_LABELS);
export const CONCENTRATION_OPTIONS = optionsOf(CONCENTRATION_LABELS);

const WARNINGS: Partial<Record<StockState, string>> = {
  low: 'Low',
  empty: 'Empty',
  negative: 'Below zero',
};

/** Finished, sold, gifted or swapped. */
export function isGone({ status }: WithStatus): boolean {
  return status !== 'owned';
}

export function balanceText(stock: Stock, format: Formatter): string {
  return stock.tracked ? format.volume(stock.balance) : 'Amount not tracked';
}

/** What is gone can't run low, so it gets no warning. */
export function stockWarning(fragrance: Stock & WithStatus): string | undefined {
  return isGone(fragrance) ? undefined : WARNINGS[stockState(fragrance)];
}

/** All that a row shows, as one phrase for a screen reader. */
export function spokenLabel(fragrance: FragranceSummary, format: Formatter, today: Day): string {
  const { house, name, concentration, rating, lastWornDay } = fragrance;
  const lastWorn = lastWornDay ? `Last worn ${format.daysAgo(lastWornDay, today)}` : NEVER_WORN;
  return [
    house,
    name,
    rating !== null && `rated ${format.number(rating)} of 5`,
    concentration && CONCENTRATION_LABELS[concentration],
    FORMAT_LABELS[fragrance.format],
    STATUS_LABELS[fragrance.status],
    balanceText(fragrance, format),
    stockWarning(fragrance),
    lastWorn.toLowerCase(),
  ]
    .filter(Boolean)
    .join(', ');
}
