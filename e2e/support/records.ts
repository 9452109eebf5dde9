import { randomUUID } from 'node:crypto';
import { DAY } from '@/domain/time/days';
import { newFragrance, type FragranceDraft } from '@/domain/fragrances';
import type { Fragrance, LedgerEntry, Wear } from '@/domain/model';
import { writeWear, type WearContent } from '@/domain/wears/wears';
import { deviceZone } from '@/platform/time/clock';

const at = (now: number) => ({ now, zone: deviceZone, newId: randomUUID });

/** Builds a few records for `seed`. Fragrances are full 100 ml bottles unless they say otherwise. */
export function newRecords() {
  const records = {
    fragrances: [] as Fragrance[],
    entries: [] as LedgerEntry[],
    wears: [] as Wear[],
  };

  function add(house: string, name: string, values: Partial<FragranceDraft> = {}) {
    const container = {
      concentration: 'edp',
      format: 'bottle',
      status: 'owned',
      size: 10000,
      sprayRate: 100,
    } as const;
    const blank = { acquiredOn: null, openedOn: null, initialAmount: null, tags: [], notes: '' };
    const addedAt = Date.now() - 400 * DAY + records.fragrances.length;
    const draft = { ...container, ...blank, house, name, ...values };
    const { fragrance, initial } = newFragrance(draft, randomUUID(), at(addedAt));
    records.fragrances.push(fragrance);
    records.entries.push(initial);
    return fragrance.id;
  }

  /** `sprays` maps fragrance ids to their doses. */
  function wear(
    daysAgo: number,
    sprays: Record<string, number>,
    values: Partial<WearContent> = {},
  ) {
    const wornAt = Date.now() - daysAgo * DAY;
    const layers = Object.entries(sprays).map(([fragranceId, n]) => ({ fragranceId, sprays: n }));
    const blank = { occasion: null, rating: null, longevityHours: null, notes: '' };
    const rateOf = (id: string) => records.fragrances.find((saved) => saved.id === id)!.sprayRate;
    const content = { ...blank, layers, ...values, id: randomUUID(), wornAt, utcOffset: 0 };
    const written = writeWear(content, null, rateOf, at(wornAt));
    records.wears.push(written.wear);
    records.entries.push(...written.entries);
  }

  return { records, add, wear };
}
