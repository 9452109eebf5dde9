import { isolated, type Formatter } from '../formatter';
import type { Day, LiquidColor } from '../model';
import { namesakeKey } from '../scents';
import { addDays, daysBetween, startOfMonth, yearOf } from '../time/days';
import type { Milestones, Overview, Scent } from './figures';
import { rangeOf, type Scope } from './period';
import { containerWords, periodName } from './words';

/** All that Share can tell. No note is ever read into it. */
export interface Recap extends Pick<Overview, 'scope' | 'wears' | 'scents' | 'top'> {
  counts: Milestones['counts'];
  /** The color of the first scent of each drawn day that had a wear. */
  colors: Record<Day, LiquidColor>;
}

const MOST_MONTHS = 12;

/** The days that the picture has a dot for. Of all time, those are the last twelve months. */
export function drawnDays(scope: Scope): { from: Day; to: Day } {
  const { from, to } = rangeOf(scope);
  return { from: from ?? startOfMonth(scope.today, 1 - MOST_MONTHS), to: to ?? scope.today };
}

/** The house. The container is of no interest to others, unless it tells two of the five apart. */
export function creditOf(scent: Scent, top: readonly Scent[]): string[] {
  const twice = top.some((other) => other !== scent && namesakeKey(other) === namesakeKey(scent));
  return [scent.house, ...(twice ? containerWords(scent) : [])];
}

export interface RecapWords {
  title: string;
  subtitle: string;
  /** "341 days of 365" */
  daysWorn: string;
  totals: { figure: string; noun: string }[];
  months: { name: string; days: Day[] }[];
}

export function recapWords({ scope, colors, ...recap }: Recap, format: Formatter): RecapWords {
  const { period, today } = scope;
  const { from, to } = drawnDays(scope);
  const days = Array.from({ length: daysBetween(from, to) + 1 }, (_, n) => addDays(from, n));
  const months = [...new Set(days.map((day) => day.slice(0, 7)))];
  const total = (value: number, noun: string, plural: string): RecapWords['totals'][number] => ({
    figure: format.number(value),
    noun: value === 1 ? noun : plural,
  });
  const thisYear = period.kind === 'year' && period.year === yearOf(today);
  const subtitles = {
    days: `In scent, to ${format.date(today, { dateStyle: 'long' })}`,
    year: thisYear && !today.endsWith('12-31') ? 'A year in scent, so far' : 'A year in scent',
    all: 'A life in scent',
  };
  const worn = format.count(Object.keys(colors).length, 'day');
  return {
    title: period.kind === 'days' ? `${period.count} days` : periodName(period),
    subtitle: subtitles[period.kind],
    daysWorn: `${worn} of ${period.kind === 'all' ? 'the last ' : ''}${format.number(days.length)}`,
    totals: [
      total(recap.wears, 'wear', 'wears'),
      total(recap.scents, 'scent', 'scents'),
      total(recap.counts.firstTries, 'first try', 'first tries'),
      total(recap.counts.finished, 'finished', 'finished'),
    ],
    months: months.map((month) => ({
      name: format.date(`${month}-01`, { month: 'short' }),
      days: days.filter((day) => day.startsWith(month)),
    })),
  };
}

/** What the picture says, for a message or a screen reader. */
export function recapText(recap: Recap, format: Formatter): string {
  const { title, subtitle, daysWorn, totals } = recapWords(recap, format);
  const top = recap.top.map((scent, index) => {
    const source = creditOf(scent, recap.top).map(isolated).join(', ');
    return `${index + 1}. ${isolated(scent.name)} (${source}): ${format.count(scent.wears, 'wear')}`;
  });
  return [
    `${title} · ${subtitle}`,
    '',
    ...top,
    '',
    totals.map(({ figure, noun }) => `${figure} ${noun}`).join(' · '),
    `Worn on ${daysWorn}`,
  ].join('\n');
}
