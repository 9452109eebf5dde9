import type { Formatter } from '../formatter';
import { barStart, barUnit, type WearBar } from './bars';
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
  /** "Thu 9 Oct: 3 wears" */
  describe(bar: WearBar): string;
}

const DATE_STYLES = {
  day: { weekday: 'short', day: 'numeric', month: 'short' },
  month: { month: 'long', year: 'numeric' },
} as const;
const INITIAL_STYLES = { day: { weekday: 'narrow' }, month: { month: 'narrow' } } as const;
/** Up to this many bars each have a letter under them. */
const MOST_INITIALS = 12;

export function chartWords({ scope, bars }: Overview, format: Formatter): ChartWords {
  const { period, today } = scope;
  const unit = barUnit(period);
  const title = `Wears per ${unit}`;

  const describe = ({ start, wears }: WearBar): string => {
    const isToday = unit === 'day' && start === today;
    return `${isToday ? 'Today' : format.date(start, DATE_STYLES[unit])}: ${format.count(wears, 'wear')}`;
  };
  const footLabel = ({ start }: WearBar): string => {
    if (unit === 'month') return format.date(start, { month: 'short', year: 'numeric' });
    return start === today ? 'Today' : format.date(start, { day: 'numeric', month: 'short' });
  };

  const worn = bars.filter((bar) => bar.wears > 0);
  const busiest = worn.reduce((most, bar) => (bar.wears >= most.wears ? bar : most), bars[0]!);
  const spread = `${format.number(worn.length)} of ${format.count(bars.length, unit)} had a wear.`;
  const peak = worn.length > 0 ? ` The most was ${describe(busiest)}.` : '';
  const footLabels =
    bars.length <= MOST_INITIALS
      ? bars.map(({ start }) => format.date(start, INITIAL_STYLES[unit]))
      : [bars[0]!, bars[bars.length >> 1]!, bars.at(-1)!].map(footLabel);

  return {
    title,
    summary: `${title}. ${periodName(period)}: ${spread}${peak}`,
    footLabels,
    presentBar: bars.find((bar) => bar.start === barStart(today, unit)),
    describe,
  };
}
