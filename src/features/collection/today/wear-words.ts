import { wornTime } from '@/components/wear/wear-words';
import type { Formatter } from '@/domain/formatter';
import { distinctName } from '@/domain/labels';
import type { Day } from '@/domain/model';
import type { TodayWear } from '@/store/today/today';

/** "Chergui (Decant) + Molecule 01" */
export function titleOf({ layers }: TodayWear): string {
  return layers.map(({ fragrance }) => distinctName(fragrance)).join(' + ');
}

export function weekdayOf(day: Day, format: Formatter): string {
  return format.date(day, { weekday: 'long' });
}

/** "Today 8:10" */
export function whenText(wear: TodayWear, format: Formatter, today: Day): string {
  return `${format.daysAgo(wear.day, today)} ${wornTime(wear, format)}`;
}
