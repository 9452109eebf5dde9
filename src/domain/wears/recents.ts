import { usualOf } from '../amounts';

export interface PastLayer {
  scentKey: string;
  sprays: number;
}

/** A scent or a combination to wear again. A scent alone has no dose here: it takes its usual one. */
export interface Recent {
  /** Which of the wears is its latest. */
  latest: number;
  layers: { scentKey: string; sprays?: number }[];
}

type PastWear = readonly PastLayer[];

function keyOf(wear: PastWear, describe: (layer: PastLayer) => string): string {
  return JSON.stringify(wear.map(describe).sort());
}

/** A combination has doses of its own, as layers are lighter. */
function typical(wears: PastWear[]): PastWear {
  const doses = wears.map((wear) => keyOf(wear, (layer) => `${layer.scentKey} ${layer.sprays}`));
  return wears[doses.indexOf(usualOf(doses)!)]!;
}

/** From wears that come newest first, each scent and combination once. */
export function recentsOf(wears: readonly PastWear[]): Recent[] {
  const groups = new Map<string, { latest: number; alike: PastWear[] }>();
  wears.forEach((layers, latest) => {
    // A bottle worn with its own decant is one scent.
    const wear = layers.filter(
      (layer) => layer === layers.find(({ scentKey }) => scentKey === layer.scentKey),
    );
    const key = keyOf(wear, (layer) => layer.scentKey);
    if (!groups.has(key)) groups.set(key, { latest, alike: [] });
    groups.get(key)!.alike.push(wear);
  });
  return [...groups.values()].map(({ latest, alike }) => {
    const wear = typical(alike);
    return { latest, layers: wear.length > 1 ? [...wear] : [{ scentKey: wear[0]!.scentKey }] };
  });
}
