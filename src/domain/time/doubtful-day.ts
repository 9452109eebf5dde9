import type { Day } from '../model';
import { yearOf } from './days';

const LIFETIME_YEARS = 80;

/**
 * A question about a date that is probably mistyped. A form asks it and does not refuse: an heirloom
 * or an order that is on its way can have such a date.
 */
export function questionAboutDay(day: Day, today: Day): string | undefined {
  if (day > today) return 'That is in the future. Is the date right?';
  const years = yearOf(today) - yearOf(day);
  return years > LIFETIME_YEARS ? `That is ${years} years ago. Is the year right?` : undefined;
}
