import type { Day } from '../model';
import { yearOf } from './days';

const LIFETIME_YEARS = 80;

/** `past` is for a field whose own rule refuses the future. */
export type Doubt = 'past' | 'both';

/**
 * A question about a date that is probably mistyped, unless the person has `kept` it. A form asks
 * and does not refuse: an heirloom, or an order that is on its way, can have such a date.
 */
export function questionAboutDay(
  day: Day | null,
  today: Day,
  kept: readonly Day[],
  about: Doubt = 'both',
): string | undefined {
  if (!day || kept.includes(day)) return undefined;
  if (day > today && about === 'both') return 'That is in the future. Is the date right?';
  const years = yearOf(today) - yearOf(day);
  return years > LIFETIME_YEARS ? `That is ${years} years ago. Is the year right?` : undefined;
}
