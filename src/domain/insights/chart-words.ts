import type { Formatter } from '../formatter';
import { barStart, barUnit, MOST_WIDE_BARS, startBefore, type WearBar } from './bars';
import type { Overview } from './figures';
import { periodName } from './words';

export interface ChartWords {
  /** "Wears per day" */
  title: string;
  /** The chart for someone who can't see it. */
  summary: string;
  footLabels: string[];
  /** Today's bar, or this month's. A past year has none. */
  presentBar: WearBar | undefined;
  /** "Thu 9 Oct: 3 wears, 1 the week before" */
  describe(bar: WearBar): string;
  /** Where each bar has one of the period before beside it. */
  pairs: { values: number[]; earlier: string; present: string } | null;
}

const DATE_STYLES = {
  day: { weekday: 'short', day: 'numeric', month: 'short' },
  month: { month: 'long', year: 'numeric' },
} as const;
const INITIAL_STYLES = { day: { weekday: 'narrow' }, month: { month: 'narrow' } } as const;

export function chartWords({ scope, bars, before }: Overview, format: Formatter): ChartWords {
  const { period, today } = scope;
  const unit = barUnit(period);
  const title = `Wears per ${unit}`;

  const tell = ({ start, wears }: WearBar): string => {
    const isToday = unit === 'day' && start === today;
    return `${isToday ? 'Today' : format.date(start, DATE_STYLES[unit])}: ${format.count(wears, 'wear')}`;
  };
  const paired = before && bars.length <= MOST_WIDE_BARS;
  const wearsBefore = ({ start }: WearBar): number =>
    before?.byBar[startBefore(period, start)] ?? 0;
  const describe = (bar: WearBar): string => {
    // The comparison stops at today, so a month to come has none.
    if (!paired || bar.start > today) return tell(bar);
    return `${tell(bar)}, ${format.number(wearsBefore(bar))} the ${unit === 'day' ? 'week' : 'year'} before`;
  };
  const legend =
    period.kind === 'year'
      ? { earlier: String(period.year - 1), present: String(period.year) }
      : { earlier: 'Week before', present: periodName(period) };
  const footLabel = ({ start }: WearBar): string => {
    if (unit === 'month') return format.date(start, { month: 'short', year: 'numeric' });
    return start === today ? 'Today' : format.date(start, { day: 'numeric', month: 'short' });
  };

  const worn = bars.filter((bar) => bar.wears > 0);
  const busiest = worn.reduce((most, bar) => (bar.wears >= most.wears ? bar : most), bars[0]!);
  const spread = `${format.number(worn.length)} of ${format.count(bars.length, unit)} had a wear.`;
  const peak = worn.length > 0 ? ` The most was ${tell(busiest)}.` : '';
  const footLabels =
    bars.length <= MOST_WIDE_BARS
      ? bars.map(({ start }) => format.date(start, INITIAL_STYLES[unit]))
      : [bars[0]!, bars[bars.length >> 1]!, bars.at(-1)!].map(footLabel);

  return {
    title,
    summary: `${title}. ${periodName(period)}: ${spread}${peak}`,
    footLabels,
    presentBar: bars.find((bar) => bar.start === barStart(today, unit)),
    describe,
    pairs: paired ? { values: bars.map(wearsBefore), ...legend } : null,
  };
}
