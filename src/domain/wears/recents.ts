import type { Fragrance } from '../model';

export const MAX_RECENTS = 8;
const DOSES_COMPARED = 5;

export interface RecentLayer extends Pick<Fragrance, 'house' | 'name' | 'format'> {
  fragranceId: string;
  sprays: number;
}

export interface PastLayer extends RecentLayer, Pick<Fragrance, 'status'> {
  usualSprays: number;
}

/** A scent or a combination to wear again, at its usual dose. */
export interface Recent {
  key: string;
  layers: RecentLayer[];
}

type PastWear = readonly PastLayer[];

function keyOf(wear: PastWear, describe: (layer: PastLayer) => string): string {
  return wear.map(describe).sort().join(' ');
}

/** The wear with the commonest doses; the latest of those that tie. */
function typical(wears: PastWear[]): PastWear {
  const doses = wears.map((wear) => keyOf(wear, (layer) => `${layer.fragranceId}:${layer.sprays}`));
  const counts = doses.map((dose) => doses.filter((other) => other === dose).length);
  return wears[counts.indexOf(Math.max(...counts))]!;
}

/** From wears that come newest first. A combination has a dose of its own, as layers are lighter. */
export function recentsOf(wears: readonly PastWear[]): Recent[] {
  const groups = new Map<string, PastWear[]>();
  for (const wear of wears) {
    if (wear.some((layer) => layer.status !== 'owned')) continue;
    const key = keyOf(wear, (layer) => layer.fragranceId);
    groups.set(key, [...(groups.get(key) ?? []), wear]);
  }
  return [...groups].slice(0, MAX_RECENTS).map(([key, group]) => {
    const wear = typical(group.slice(0, DOSES_COMPARED));
    const layers = wear.map(({ fragranceId, house, name, format, sprays, usualSprays }) => ({
      fragranceId,
      house,
      name,
      format,
      sprays: wear.length > 1 ? sprays : usualSprays,
    }));
    return { key, layers };
  });
}
