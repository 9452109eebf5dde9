import { fields } from '@/domain/fields';
import type { Concentration, Day, Fragrance } from '@/domain/model';
import { matchKey } from '@/domain/text/text';
import { remembered } from '@/lib/memoize';
import { groupedBy, type Work } from '@/lib/work';

import { readName, UNKNOWN_HOUSE } from '../cells/names';
import { optionsFor, quoted, type Ask } from '../findings';
import type { Targets } from '../row';
import { labelOf, NAME_QUESTION } from './likely-names';
import type { Scent } from './scent-reader';

/** A scent of the wear log, however many rows name it and however they spell it. */
export interface WornName {
  key: string;
  scent: Scent;
  /** The containers that it matches, the likeliest first. With none or several, the person may choose. */
  containers: Fragrance[];
  /** Some of the same name from any house or in any concentration, for a scent that matches none. */
  namesakes: Fragrance[];
  target: Fragrance | 'create' | 'skip';
  /** Why its wears are not imported. */
  refusal?: string;
}

/** Gives the same object for every layer that names the same scent. */
export type NameOf = (scent: Scent, fragranceId?: string | null) => WornName;

export function scentLabel({ house, typedName }: Scent): string {
  return labelOf({ house, name: typedName });
}

function likeliestFirst(a: Fragrance, b: Fragrance): number {
  const byStatus = +(b.status === 'owned') - +(a.status === 'owned');
  return byStatus || (b.size ?? 0) - (a.size ?? 0) || a.createdAt - b.createdAt;
}

function refusalOf(scent: Scent, target: WornName['target']): string | undefined {
  if (target === 'skip') return `You skip ${quoted(scentLabel(scent))}.`;
  if (target !== 'create') return undefined;
  const house = fields.house.safeParse(scent.house ?? UNKNOWN_HOUSE);
  return (house.error ?? fields.name.safeParse(scent.name).error)?.issues[0]!.message;
}

/** Finds a scent's containers whatever the case, accents and punctuation. */
export function* nameMatcher(byId: Map<string, Fragrance>, targets: Targets): Work<NameOf> {
  const [keyOf, named] = [remembered(matchKey), remembered(readName)];
  const all = [...byId.values()].sort(likeliestFirst);
  const byName = yield* groupedBy(all, ({ name }) => keyOf(named(name).name));
  const byFullName = yield* groupedBy(all, (one) => keyOf(`${one.house} ${named(one.name).name}`));

  function containersOf({ house, name, concentration, format }: Scent): Fragrance[] {
    const fullName = keyOf(`${house ?? ''} ${name}`);
    // "Dior Homme" alone is a name, though it starts with its house.
    const found =
      byFullName.get(fullName) ??
      (byName.get(fullName) ?? []).filter((one) => !house || keyOf(one.house) === keyOf(house));
    const having = (wanted?: Concentration): Fragrance[] =>
      found.filter((one) => (one.concentration ?? named(one.name).concentration) === wanted);
    const exact = concentration ? having(concentration) : found;
    const scents = exact.length ? exact : having(undefined);
    const ofFormat = scents.filter((one) => one.format === format);
    return ofFormat.length ? ofFormat : scents;
  }

  const names = new Map<string, WornName>();
  return (scent, fragranceId) => {
    const { house, name, concentration, format } = scent;
    const key = fragranceId ?? [keyOf(house ?? ''), keyOf(name), concentration, format].join(' ');
    if (names.has(key)) return names.get(key)!;
    const containers = byId.has(key) ? [byId.get(key)!] : containersOf(scent);
    const namesakes = containers.length ? [] : (byName.get(keyOf(name)) ?? []).slice(0, 8);
    const chosen = targets[key] ?? '';
    const isWord = chosen === 'create' || chosen === 'skip';
    const target = isWord ? chosen : (byId.get(chosen) ?? containers[0] ?? 'create');
    const refusal = refusalOf(scent, target);
    return names.set(key, { key, scent, containers, namesakes, target, refusal }).get(key)!;
  };
}

/** For a name that several houses have. */
export function houseAsked(name: WornName, row: number, ask: Ask): { house: string } | null {
  const houses = [...new Set(name.containers.map(({ house }) => house))].slice(0, 12);
  if (name.scent.house || new Set(houses.map(matchKey)).size < 2) return null;
  const text = `Which house’s ${quoted(name.scent.typedName)} was worn?`;
  const options = optionsFor(houses, (house) => [house]);
  return { house: ask({ id: NAME_QUESTION + name.key, row, text, options, assumed: houses[0]! }) };
}

/** The name's target, unless that wasn't on the shelf on this day and another container was. */
export function containerOn(day: Day, { target, containers }: WornName): Fragrance | undefined {
  if (typeof target === 'string') return undefined;
  const hadCome = ({ acquiredOn }: Fragrance): boolean => (acquiredOn ?? day) <= day;
  const wasThere = (one: Fragrance): boolean => hadCome(one) && (one.goneOn ?? day) >= day;
  if (wasThere(target) || !containers.includes(target)) return target;
  return containers.find(wasThere) ?? [target, ...containers].find(hadCome) ?? target;
}
