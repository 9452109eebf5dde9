import { wornTime } from '@/components/wear/wear-words';
import type { Formatter } from '@/domain/formatter';
import type { Day } from '@/domain/model';
import type { TodayWear } from '@/store/wears/today';

export function namesOf({ layers }: TodayWear): string[] {
  return layers.map((layer) => layer.fragrance.name);
}

/** "Today · 8:10" */
export function whenText(wear: TodayWear, format: Formatter, today: Day): string {
  return `${format.daysAgo(wear.day, today)} · ${wornTime(wear, format)}`;
}
