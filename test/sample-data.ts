import { correction, measuredLevel, type LedgerHead } from '@/domain/ledger/corrections';
import { DAY } from '@/domain/time/days';
import { newFragrance } from '@/domain/fragrances';
import {
  CONCENTRATIONS,
  LIQUID_COLORS,
  type Dataset,
  type Fragrance,
  type LedgerEntry,
} from '@/domain/model';
import type { CommandContext } from '@/domain/time/command-context';
import { defaultOccasions } from '@/domain/occasions';
import { shareTraits, withTrait } from '@/domain/scents';
import { cancelWear, writeWear } from '@/domain/wears/wears';

import { seededRandom } from './random';
import { HOUSE_WORDS, KNOWN_SCENTS, NAME_WORDS, SENTENCES, TAGS } from './sample-names';

const HOUR = DAY / 24;
/** Every other decant and sample is of the bottle that comes this many places before it. */
const BOTTLE_BEFORE = 19;
const SIZES = { bottle: [3000, 5000, 7500, 10000], decant: [500, 1000], sample: [150, 200] };

export interface SampleOptions {
  fragrances: number;
  wears: number;
  seed?: number;
  now?: number;
}

/**
 * A collection as years of use leave it: a few favourites take most wears, and there are ratings,
 * colors, scents in two containers, layers, edits, deletions, corrections and long notes. Times
 * are in UTC, and the last wear is yesterday.
 */
export function sampleData({ seed = 1, now = Date.now(), ...size }: SampleOptions): Dataset {
  const random = seededRandom(seed);
  const { below, chance, pick } = random;
  const zone = { offsetAt: () => 0, instantAt: () => NaN };
  const at = (instant: number): CommandContext => ({ now: instant, zone, newId: random.uuid });
  const occasions = defaultOccasions();
  const data: Dataset = {
    fragrances: [],
    entries: [],
    wears: [],
    occasions,
    settings: [],
    tombstones: [],
  };
  const heads = new Map<string, LedgerHead>();
  const post = (entries: LedgerEntry[]) => {
    for (const entry of entries) heads.get(entry.fragranceId)!.balance += entry.delta;
    data.entries.push(...entries);
  };
  const notes = (share: number) =>
    chance(share)
      ? Array.from({ length: chance(0.05) ? 25 : 1 + below(3) }, () => pick(SENTENCES)).join(' ')
      : '';

  const days = Math.min(Math.ceil(size.wears / 1.2) + 1, 15 * 365);
  const start = now - (now % DAY) - days * DAY;

  // A generator of its own, so that tastes can change without changing the history.
  const taste = seededRandom(seed + 1);
  const withScent = (fragrance: Fragrance, index: number): Fragrance => {
    const poured = index >= KNOWN_SCENTS.length && [5, 7].includes(index % 8);
    if (poured) {
      const { house, name, concentration } = data.fragrances[index - BOTTLE_BEFORE]!;
      return { ...fragrance, house, name, concentration };
    }
    const { createdAt } = fragrance;
    const rated = taste.chance(0.6)
      ? withTrait(fragrance, 'rating', taste.pick([2.5, 3, 3.5, 4, 4, 4.5, 5]), createdAt)
      : fragrance;
    return taste.chance(0.3)
      ? withTrait(rated, 'color', taste.pick(LIQUID_COLORS), createdAt)
      : rated;
  };

  for (let index = 0; index < size.fragrances; index++) {
    const suffix = chance(0.3) ? ` ${1 + below(99)}` : '';
    const [house, name] = KNOWN_SCENTS[index] ?? [
      HOUSE_WORDS.map(pick).join(' '),
      NAME_WORDS.map(pick).join(' ') + suffix,
    ];
    const format = index % 4 === 1 ? 'decant' : index % 4 === 3 ? 'sample' : 'bottle';
    const known = index < KNOWN_SCENTS.length;
    const createdAt = start - (index + 1) * HOUR;
    const { fragrance, initial } = newFragrance(
      {
        house,
        name,
        format,
        concentration: chance(0.6) ? pick(['edp', 'edt'] as const) : pick(CONCENTRATIONS),
        size: known || chance(0.97) ? pick(SIZES[format]) : null,
        status: index < 8 || chance(0.85) ? 'owned' : pick(['finished', 'sold', 'gifted'] as const),
        acquiredOn: chance(0.7) ? new Date(createdAt).toISOString().slice(0, 10) : null,
        openedOn: null,
        tags: TAGS.filter(() => chance(0.15)),
        notes: notes(0.5),
        initialAmount: null,
        sprayRate: pick([100, 100, 100, 75, 145]),
      },
      random.uuid(),
      at(createdAt),
    );
    data.fragrances.push(withScent(fragrance, index));
    heads.set(fragrance.id, { fragranceId: fragrance.id, balance: 0, lastAt: createdAt });
    post([initial]);
  }

  data.fragrances = shareTraits(data.fragrances);

  const rates = new Map(data.fragrances.map(({ id, sprayRate }) => [id, sprayRate]));
  const rateOf = (id: string) => rates.get(id)!;
  const favourite = () => data.fragrances[Math.floor(random.next() ** 2.5 * size.fragrances)]!;
  const tend = ({ id, size: full }: Fragrance, context: CommandContext) => {
    const head = heads.get(id)!;
    if (full && head.balance < 0) post([measuredLevel(head, full, 'Refilled', context)]);
    else if (chance(0.01)) post([correction(head, -1 - below(20), 'Spilled a little', context)]);
  };

  const times = Array.from(
    { length: size.wears },
    () => start + below(days) * DAY + 6 * HOUR + below(15 * HOUR),
  ).sort((a, b) => a - b);

  for (const wornAt of times) {
    const worn = [...new Set(Array.from({ length: pick([1, 1, 1, 1, 1, 1, 2, 2, 3]) }, favourite))];
    const values = {
      id: random.uuid(),
      wornAt,
      utcOffset: 0,
      layers: worn.map(({ id }) => ({ fragranceId: id, sprays: 1 + below(6) })),
      occasion: chance(0.7) ? pick(occasions).label : null,
      rating: chance(0.7) ? pick([2, 3, 4, 4, 5, 5]) : null,
      longevityHours: chance(0.4) ? pick([2, 4, 6, 7.5, 8, 12]) : null,
      notes: notes(0.3),
    };
    if (chance(0.02)) {
      const mistake = writeWear({ ...values, id: random.uuid() }, null, rateOf, at(wornAt));
      post([...mistake.entries, ...cancelWear(mistake, wornAt + 1)]);
      data.tombstones.push({ id: mistake.wear.id, kind: 'wear', deletedAt: wornAt + 1 });
    }
    let saved = writeWear(values, null, rateOf, at(wornAt));
    post(saved.entries);
    if (chance(0.25)) {
      saved = writeWear({ ...values, rating: 3 + below(3) }, saved, rateOf, at(wornAt + HOUR));
      post(saved.entries);
    }
    data.wears.push(saved.wear);
    for (const fragrance of worn) tend(fragrance, at(wornAt + 1));
  }
  return data;
}
