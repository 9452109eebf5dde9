import { idOf } from '@/domain/ids';
import type { Fragrance } from '@/domain/model';
import { matchKey } from '@/domain/text/text';
import { remembered } from '@/lib/memoize';
import { groupedBy, keyedBy, mapped, type Work } from '@/lib/work';

import { readName } from '../cells/names';
import type { Scent } from './scent-reader';

/** Finds a scent's containers whatever the case, accents and punctuation. */
export interface CollectionIndex {
  byId(id: string): Fragrance | undefined;
  /** The likeliest first. */
  containersOf(scent: Scent): Fragrance[];
  /** Some of the same name from any house or in any concentration, to suggest. */
  namesakesOf(scent: Scent): Fragrance[];
}

function likeliestFirst(a: Fragrance, b: Fragrance): number {
  return (
    +(b.status === 'owned') - +(a.status === 'owned') ||
    (b.size ?? 0) - (a.size ?? 0) ||
    a.createdAt - b.createdAt
  );
}

export function* indexCollection(collection: readonly Fragrance[]): Work<CollectionIndex> {
  const keyOf = remembered(matchKey);
  const entries = yield* mapped([...collection].sort(likeliestFirst), (fragrance) => {
    const named = readName(fragrance.name);
    const concentration = fragrance.concentration ?? named.concentration;
    const fullName = keyOf(`${fragrance.house} ${named.name}`);
    return {
      fragrance,
      concentration,
      fullName,
      house: keyOf(fragrance.house),
      name: keyOf(named.name),
    };
  });
  const ids = yield* keyedBy(collection, idOf);
  const byName = yield* groupedBy(entries, ({ name }) => name);
  const byFullName = yield* groupedBy(entries, ({ fullName }) => fullName);

  return {
    byId: (id) => ids.get(id),
    namesakesOf: ({ name }) =>
      (byName.get(keyOf(name)) ?? []).slice(0, 8).map(({ fragrance }) => fragrance),
    containersOf({ house, name, concentration, format }) {
      const fullName = keyOf(`${house ?? ''} ${name}`);
      // "Dior Homme" alone is a name, though it starts with its house.
      const named =
        byFullName.get(fullName) ??
        byName.get(fullName)?.filter((entry) => !house || entry.house === keyOf(house)) ??
        [];
      const exact = named.filter((entry) => entry.concentration === concentration);
      const scents = concentration
        ? exact.length
          ? exact
          : named.filter((entry) => !entry.concentration)
        : named;
      const containers = scents.map(({ fragrance }) => fragrance);
      const ofFormat = containers.filter((container) => container.format === format);
      return ofFormat.length ? ofFormat : containers;
    },
  };
}
