import type { Day, Fragrance } from '@/domain/model';
import { matchKey } from '@/domain/text/text';
import { remembered } from '@/lib/memoize';

import { quoted } from '../problems';
import { mapOf, type Ask } from '../questions';
import type { Targets } from '../row';
import type { CollectionIndex } from './collection-index';
import type { LayerCell } from './layer-reader';
import { NAME_QUESTION } from './likely-names';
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
): (layer: Omit<LayerCell, 'sprays'>) => WornName {
  const keyOf = remembered(matchKey);
  const names = new Map<string, WornName>();
  return ({ scent, fragranceId }) => {
    const { house, name, concentration, format } = scent;
    const key = fragranceId ?? [keyOf(house ?? ''), keyOf(name), concentration, format].join(' ');
    if (names.has(key)) return names.get(key)!;
    const exact = fragranceId && index.byId(fragranceId);
    const containers = exact ? [exact] : index.containersOf(scent);
    const namesakes = containers.length ? [] : index.namesakesOf(scent);
    const chosen = targets[key] ?? '';
    const target =
      chosen === 'create' || chosen === 'skip'
        ? chosen
        : (index.byId(chosen) ?? containers[0] ?? 'create');
    return names.set(key, { key, scent, containers, namesakes, target }).get(key)!;
  };
}

/** For a name that several houses have. */
export function houseAsked(
  { key, scent, containers }: WornName,
  row: number,
  ask: Ask,
): string | null {
  const houses = [...new Set(containers.map(({ house }) => house))].slice(0, 12);
  if (scent.house || new Set(houses.map(matchKey)).size < 2) return null;
  const text = `Which house’s ${quoted(scent.typedName)} was worn?`;
  const options = mapOf(houses, (house) => [house] as const);
  return ask({ id: NAME_QUESTION + key, row, text, options, assumed: houses[0]! });
}

/** The name's target, unless that wasn't on the shelf on this day and another container was. */
export function containerOn(day: Day, { target, containers }: WornName): WornName['target'] {
  if (typeof target === 'string') return target;
  const hadCome = ({ acquiredOn }: Fragrance): boolean => (acquiredOn ?? day) <= day;
  const wasThere = (one: Fragrance): boolean => hadCome(one) && (one.goneOn ?? day) >= day;
  if (wasThere(target) || !containers.includes(target)) return target;
  return (
    containers.find(wasThere) ?? (hadCome(target) ? target : containers.find(hadCome)) ?? target
  );
}
