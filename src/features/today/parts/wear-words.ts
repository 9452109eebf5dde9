import { localTime } from '@/domain/days';
import type { Formatter } from '@/domain/format';
import type { Day } from '@/domain/model';
import type { TodayWear } from '@/store/queries/today';

export function namesOf({ layers }: TodayWear): string[] {
  return layers.map((layer) => layer.fragrance.name);
}

export function totalSprays({ layers }: { layers: readonly { sprays: number }[] }): number {
  return layers.reduce((sum, layer) => sum + layer.sprays, 0);
}

/** "Today · 8:10" */
export function whenText(wear: TodayWear, format: Formatter, today: Day): string {
  const { day, time } = localTime(wear.wornAt, wear.utcOffset);
  return `${format.daysAgo(day, today)} · ${format.time(time)}`;
}
