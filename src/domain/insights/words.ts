import type { Formatter } from '../formatter';
import { CONCENTRATION_LABELS, FORMAT_LABELS } from '../labels';
import type { Day } from '../model';
import type { Scent, ShownScent, Totals } from './figures';
import { rangeBefore, type Period, type Scope } from './period';

/** "Last 30 days", "2025", "All time" */
export function periodName(period: Period): string {
  if (period.kind === 'all') return 'All time';
  return period.kind === 'days' ? `Last ${period.count} days` : String(period.year);
}

/** ["EDP", "Decant"], or ["EDP", "3 containers"] for those counted together. */
export function containerWords({
  concentration,
  format,
  containers,
}: Pick<Scent, 'concentration' | 'format' | 'containers'>): string[] {
  const container = containers > 1 ? `${containers} containers` : FORMAT_LABELS[format];
  return concentration ? [CONCENTRATION_LABELS[concentration], container] : [container];
}

/** The house, and the container too where the name alone could be another's. */
export function sourceWords(scent: ShownScent): string[] {
  const ambiguous = scent.containers > 1 || (scent.qualifier ?? scent.house) !== scent.house;
  return [scent.house, ...(ambiguous ? containerWords(scent) : [])];
}

/** A year's own days go without their year. */
export function dayInPeriod(day: Day, { period, today }: Scope, format: Formatter): string {
  const style = { day: 'numeric', month: 'short' } as const;
  return period.kind === 'year' ? format.date(day, style) : format.day(day, today);
}

function nameBefore(scope: Scope): string {
  const { period } = scope;
  if (period.kind === 'days') return `in the ${period.count} days before`;
  const { to } = rangeBefore(scope)!;
  return `${to.endsWith('12-31') ? 'in' : 'by this day in'} ${to.slice(0, 4)}`;
}

/** "48 more than in 2025" for the wears, then "12 more", "3 fewer", "21.40 ml less". */
export function changeWords(
  now: Totals & { scope: Scope },
  before: Totals,
  format: Formatter,
): Record<keyof Totals, string> {
  const change = (total: keyof Totals, write: (by: number) => string, less: string): string => {
    const by = now[total] - before[total];
    return by === 0 ? 'No change' : `${write(Math.abs(by))} ${by > 0 ? 'more' : less}`;
  };
  const count = (total: keyof Totals): string => change(total, format.number, 'fewer');
  const wears = now.wears === before.wears ? 'As many as' : `${count('wears')} than`;
  return {
    wears: `${wears} ${nameBefore(now.scope)}`,
    scents: count('scents'),
    sprays: count('sprays'),
    used: change('used', format.volume, 'less'),
  };
}

/** "4.5" */
export function ratingText(average: number, format: Formatter): string {
  return format.number(average, 1, 1);
}

/** Rounded, but never to all or none when it is neither. */
export function percentOf(part: number, whole: number): number {
  if (part === 0 || part === whole) return part && 100;
  return Math.min(99, Math.max(1, Math.round((part / whole) * 100)));
}
