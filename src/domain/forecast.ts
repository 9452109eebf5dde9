import type { Formatter } from './formatter';
import type { Amount, Day, SprayRate } from './model';
import { addDays, daysBetween } from './time/days';

/** The pace is that of so many days, today included. */
export const PACE_DAYS = 90;
/** A first flurry of wears is spread over a week at least. */
const MIN_PACE_DAYS = 7;
const MIN_WEARS = 3;
const YEAR = 365.25;

/** How a container was used in the last `PACE_DAYS`. */
export interface Pace {
  wears: number;
  sprays: number;
  /** Of all time: the days before a container was begun say nothing of its pace. */
  firstWornDay: Day | null;
}

/** Days until the container is empty, or null with too few wears to tell, or nothing left. */
export function daysLeft(
  { balance, sprayRate }: { balance: Amount; sprayRate: SprayRate },
  { wears, sprays, firstWornDay }: Pace,
  today: Day,
): number | null {
  if (wears < MIN_WEARS || !firstWornDay || balance <= 0) return null;
  const days = Math.min(PACE_DAYS, Math.max(MIN_PACE_DAYS, daysBetween(firstWornDay, today) + 1));
  return Math.ceil((balance * 10 * days) / (sprays * sprayRate));
}

/** The further off, the less exact. */
export function forecastText(days: number, today: Day, format: Formatter): string {
  const around = (year?: 'numeric'): string =>
    `Empty around ${format.date(addDays(today, days), { month: year ? 'short' : 'long', year })}`;
  function outlook(): string {
    if (days <= 7) return 'Empty within a week';
    if (days < 46) return `Empty in about ${format.count(Math.round(days / 7), 'week')}`;
    // Any later, and a month's name alone could be this year's or the next.
    if (days < 330) return around();
    if (days < 3 * YEAR) return around('numeric');
    if (days < 30 * YEAR) return `Lasts about ${format.count(Math.round(days / YEAR), 'year')}`;
    return 'Lasts for decades';
  }
  // Unbroken, so that a second line never holds one word.
  return `${outlook()} at\u00A0this\u00A0pace`;
}
