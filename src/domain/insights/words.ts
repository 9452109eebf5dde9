import type { Formatter } from '../formatter';
import { CONCENTRATION_LABELS, FORMAT_LABELS } from '../labels';
import type { Scent } from './figures';
import type { Period } from './period';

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

/** "4.5" */
export function ratingText(average: number, format: Formatter): string {
  return format.number(average, 1, 1);
}

/** Rounded, but never to all or none when it is neither. */
export function percentOf(part: number, whole: number): number {
  if (part === 0 || part === whole) return part && 100;
  return Math.min(99, Math.max(1, Math.round((part / whole) * 100)));
}
