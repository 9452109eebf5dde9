import type { Formatter } from '@/domain/format';
import type { Day } from '@/domain/model';
import { wornTime } from '@/features/wears/wear-words';
import type { TodayWear } from '@/store/queries/today';

export function namesOf({ layers }: TodayWear): string[] {
  return layers.map((layer) => layer.fragrance.name);
}

/** "Today · 8:10" */
export function whenText(wear: TodayWear, format: Formatter, today: Day): string {
  return `${format.daysAgo(wear.day, today)} · ${wornTime(wear, format)}`;
}
