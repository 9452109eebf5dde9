import type { Stock } from '../amounts';
import type { Formatter } from '../formatter';
import { containerWords } from '../insights/words';
import { fullName, STATUS_LABELS } from '../labels';
import type { Fragrance } from '../model';

/** No notes, tags or rating: the list is for someone else. */
export type Listed = Pick<
  Fragrance,
  'house' | 'name' | 'concentration' | 'format' | 'size' | 'status'
> &
  Pick<Stock, 'balance' | 'tracked'>;

function whatIsLeft({ status, size, balance, tracked }: Listed, format: Formatter): string {
  if (status !== 'owned') return `: ${STATUS_LABELS[status].toLowerCase()}`;
  if (size === null) return '';
  if (!tracked) return `: ${format.size(size)}, amount left unknown`;
  return `: ${format.volume(Math.max(0, balance))} left of ${format.size(size)}`;
}

/** "Diptyque – Philosykos (EDP, Bottle): 62.40 ml left of 100 ml" */
export function listLine(container: Listed, format: Formatter): string {
  const kind = containerWords({ ...container, containers: 1 }).join(', ');
  return `${fullName(container)} (${kind})${whatIsLeft(container, format)}`;
}
