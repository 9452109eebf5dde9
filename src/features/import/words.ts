import type { Formatter } from '@/domain/formatter';
import type { Tally } from '@/domain/import/plan/plan';
import { CONCENTRATION_LABELS, FORMAT_LABELS, STATUS_LABELS } from '@/domain/labels';
import type { Fragrance } from '@/domain/model';

export function joined(parts: readonly (string | false | null | 0)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}

/** "12 wears and 2 fragrances" */
export function additions({ wears, fragrances }: Tally, format: Formatter): string {
  return joined(
    [wears && format.count(wears, 'wear'), fragrances && format.count(fragrances, 'fragrance')],
    ' and ',
  );
}

/** What became of the rows that add nothing. */
export function otherRows({ changed, present, skipped }: Tally, format: Formatter): string[] {
  return [
    changed && `${format.count(changed, 'fragrance')} changed`,
    present && `${format.number(present)} already here`,
    skipped && `${format.count(skipped, 'row')} left out`,
  ].filter((line) => typeof line === 'string');
}

/** "EDP · Bottle · 100 ml" */
export function containerText(
  {
    concentration,
    format: kind,
    size,
    status,
  }: Pick<Fragrance, 'concentration' | 'format' | 'size' | 'status'>,
  format: Formatter,
): string {
  return joined([
    concentration && CONCENTRATION_LABELS[concentration],
    FORMAT_LABELS[kind],
    size !== null && format.size(size),
    status !== 'owned' && STATUS_LABELS[status],
  ]);
}
