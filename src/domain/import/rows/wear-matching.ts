import type { Fragrance } from '@/domain/model';
import { matchKey } from '@/domain/text/text';
import { remembered } from '@/lib/memoize';

import type { Targets } from '../row';
import type { CollectionIndex } from './collection-index';
import type { LayerCell } from './layer-reader';
import type { Scent } from './scent-reader';

/** A scent of the wear log, however many rows name it and however they spell it. */
export interface WornName {
  key: string;
  scent: Scent;
  /** The containers that it matches. With none or several, the person may choose. */
  containers: Fragrance[];
  /** Those of the same name, for a scent that matches none. */
  namesakes: Fragrance[];
  target: Fragrance | 'create' | 'skip';
}

/** Gives the same object for every layer that names the same scent. */
export function nameMatcher(
  index: CollectionIndex,
  targets: Targets,
): (layer: LayerCell) => WornName {
  const keyOf = remembered(matchKey);
  const names = new Map<string, WornName>();

  function match(key: string, { scent, fragranceId }: LayerCell): WornName {
    const exact = fragranceId && index.byId(fragranceId);
    const containers = exact ? [exact] : index.containersOf(scent);
    const chosen = targets[key];
    const target =
      chosen === 'create' || chosen === 'skip'
        ? chosen
        : (index.byId(chosen ?? '') ?? containers[0] ?? 'create');
    return {
      key,
      scent,
      containers,
      namesakes: containers.length ? [] : index.namesakesOf(scent),
      target,
    };
  }

  return (layer) => {
    const { house, name, concentration, format } = layer.scent;
    const key =
      layer.fragranceId ?? [keyOf(house ?? ''), keyOf(name), concentration, format].join(' ');
    if (!names.has(key)) names.set(key, match(key, layer));
    return names.get(key)!;
  };
}
