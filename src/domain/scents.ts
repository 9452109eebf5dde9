import { addToGroup } from '@/lib/work';

import {
  LIQUID_COLORS,
  type Fragrance,
  type Instant,
  type LiquidColor,
  type ScentTraits,
} from './model';
import { compareText, fold, matchKey, quickHash } from './text/text';

export type ScentName = Pick<Fragrance, 'house' | 'name' | 'concentration'>;

/** The stamp of a trait that came with a new container. It loses to any that a person sets. */
const INHERITED: Instant = 1;

/** Each trait has a stamp of its own, so that a merge takes it apart from the rest of the record. */
const STAMPS = { rating: 'ratedAt', color: 'coloredAt' } as const;
export type Trait = keyof typeof STAMPS;
const TRAITS = Object.keys(STAMPS) as Trait[];

/** Equal for containers with one house and name, whatever their concentration. */
export function namesakeKey({ house, name }: Pick<Fragrance, 'house' | 'name'>): string {
  return `${matchKey(house)}\t${matchKey(name)}`;
}

/**
 * For each container, a key that is equal within one scent: a house, name and concentration. A
 * container without a concentration joins its namesakes if they agree on one.
 */
export function scentKeys(containers: readonly ScentName[]): string[] {
  const names = containers.map(namesakeKey);
  const agreed = new Map<string, string>();
  containers.forEach(({ concentration }, index) => {
    if (!concentration) return;
    const known = agreed.get(names[index]!) ?? concentration;
    agreed.set(names[index]!, known === concentration ? concentration : '');
  });
  return names.map(
    (name, index) => `${name}\t${containers[index]!.concentration ?? agreed.get(name) ?? ''}`,
  );
}

function stampOf(holder: ScentTraits, trait: Trait): Instant {
  return holder[STAMPS[trait]] ?? 0;
}

function latest(holders: readonly ScentTraits[], trait: Trait): ScentTraits {
  const lead = (a: ScentTraits, b: ScentTraits): number =>
    stampOf(a, trait) - stampOf(b, trait) || compareText(`${a[trait] ?? ''}`, `${b[trait] ?? ''}`);
  return holders.reduce((best, holder) => (lead(holder, best) > 0 ? holder : best));
}

/** The same object if it has that trait already. */
function withTraitOf<Holder extends ScentTraits>(
  holder: Holder,
  source: ScentTraits,
  trait: Trait,
): Holder {
  const stamp = STAMPS[trait];
  if (holder[trait] === source[trait] && holder[stamp] === source[stamp]) return holder;
  return { ...holder, [trait]: source[trait], [stamp]: source[stamp] };
}

/** Gives `holder` each trait as it was last set among `versions`. */
export function withLatestTraits<Holder extends ScentTraits>(
  holder: Holder,
  versions: readonly ScentTraits[],
): Holder {
  return TRAITS.reduce((next, trait) => withTraitOf(next, latest(versions, trait), trait), holder);
}

export function withTrait<Holder extends ScentTraits, Name extends Trait>(
  holder: Holder,
  trait: Name,
  value: ScentTraits[Name],
  now: Instant,
): Holder {
  return { ...holder, [trait]: value, [STAMPS[trait]]: Math.max(now, stampOf(holder, trait) + 1) };
}

/** Values that come with a container fill only what `traits` has never had set. */
export function withInherited(
  { rating = null, color = null }: Partial<Pick<ScentTraits, Trait>>,
  traits: ScentTraits = { rating: null, ratedAt: null, color: null, coloredAt: null },
): ScentTraits {
  return {
    rating: traits.ratedAt === null ? rating : traits.rating,
    ratedAt: traits.ratedAt ?? (rating === null ? null : INHERITED),
    color: traits.coloredAt === null ? color : traits.color,
    coloredAt: traits.coloredAt ?? (color === null ? null : INHERITED),
  };
}

/** A scent keeps what it has when a container joins it, and takes from that one what it lacks. */
function prevailing(members: Fragrance[], residents: Fragrance[], trait: Trait): ScentTraits {
  const newest = latest(members, trait);
  if (residents.length === 0 || residents.length === members.length) return newest;
  const held = latest(residents, trait);
  const value = held[trait] ?? newest[trait];
  return value === newest[trait] ? newest : withTrait(newest, trait, value, 0);
}

/**
 * Gives all the containers of a scent one rating and one color: the last set, unless it came with
 * a container that is `joining`. One that needs no change stays the same object.
 */
export function shareTraits(
  containers: readonly Fragrance[],
  joining: (container: Fragrance) => boolean = () => false,
): Fragrance[] {
  const keys = scentKeys(containers);
  const scents = new Map<string, Fragrance[]>();
  containers.forEach((container, index) => addToGroup(scents, keys[index]!, container));
  const shared = new Map<string, ScentTraits>();
  for (const [key, members] of scents) {
    const residents = members.filter((member) => !joining(member));
    const settle = (traits: ScentTraits, trait: Trait): ScentTraits =>
      withTraitOf(traits, prevailing(members, residents, trait), trait);
    shared.set(key, TRAITS.reduce(settle, members[0]!));
  }
  return containers.map((container, index) =>
    withLatestTraits(container, [shared.get(keys[index]!)!]),
  );
}

/** The color chosen for the scent, or one that follows from its name and so is alike everywhere. */
export function tintOf({
  house,
  name,
  color,
}: Pick<Fragrance, 'house' | 'name'> & Partial<Pick<Fragrance, 'color'>>): LiquidColor {
  if (color) return color;
  // The hash's high bits are the better mixed.
  const hash = quickHash(fold(house + name).replace(/ /g, ''));
  return LIQUID_COLORS[(hash >>> 8) % LIQUID_COLORS.length]!;
}
