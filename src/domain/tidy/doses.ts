import { deduction } from '../amounts';
import { numberFields } from '../fields';
import { placeOfUse } from '../ledger/levels';
import type { Instant, LedgerEntry, SprayRate, Wear } from '../model';
import { RuleError } from '../rule-error';
import { nextStamp, type CommandContext } from '../time/command-context';
import { localTime } from '../time/days';
import { chainsOfLayer } from '../wears/dose';
import { cancelledByEdit, deductionsFor, type PlacedPart, type SavedWear } from '../wears/wears';

/** A layer with its deductions and without its ids, so that it can be written anywhere. */
export interface Dose {
  fragranceId: string;
  /** The first sprays, then each re-spray. */
  parts: PlacedPart[];
}

export function dosesOf({ wear, entries }: SavedWear): Dose[] {
  return wear.layers.map(({ id, fragranceId, sprays }) => ({
    fragranceId,
    parts: chainsOfLayer(id, entries).map(({ root, tip, counts }, nth, { length }) => ({
      sprays: nth === 0 ? sprays - (length - 1) : 1,
      delta: root.delta,
      sprayRate: root.sprayRate,
      at: root.at,
      measuredAt: root.measuredAt,
      reversal: counts ? undefined : { at: tip.at },
    })),
  }));
}

function spraysOf(parts: PlacedPart[]): number {
  return parts.reduce((sum, { sprays }) => sum + sprays, 0);
}

function timeOf({ at, measuredAt }: PlacedPart): Instant {
  return measuredAt ?? at;
}

function placed(part: PlacedPart, at: Instant): PlacedPart {
  return { ...part, at, measuredAt: at === timeOf(part) ? null : timeOf(part) };
}

function atRate(parts: PlacedPart[], sprayRate: SprayRate): PlacedPart[] {
  const taken = (count: number): number => deduction(spraysOf(parts.slice(0, count)), sprayRate);
  return parts.map((part, nth) => ({ ...part, sprayRate, delta: taken(nth + 1) - taken(nth) }));
}

/** Two layers as one that takes what both took. Sprays reversed by hand still take nothing. */
function joined(
  [own, ...ownResprays]: PlacedPart[],
  [other, ...otherResprays]: PlacedPart[],
): PlacedPart[] {
  const firsts = [own!, other!];
  const counting = firsts.filter(({ reversal }) => !reversal);
  const first = {
    ...own!,
    sprays: spraysOf(firsts),
    delta: (counting.length > 0 ? counting : firsts).reduce((sum, { delta }) => sum + delta, 0),
    reversal: counting.length > 0 ? undefined : own!.reversal,
  };
  return [first, ...[...ownResprays, ...otherResprays].sort((a, b) => a.at - b.at)];
}

/** A layer's re-sprays are told apart by their places. */
function inOrder([first, ...resprays]: PlacedPart[]): PlacedPart[] {
  let last: Instant | undefined;
  return [first!, ...resprays.map((part) => placed(part, (last = nextStamp(part.at, last))))];
}

export interface Transfer {
  fromId: string;
  toId: string;
  /** The entries of `toId` that state an amount. */
  levels: readonly LedgerEntry[];
  /** Null keeps the amounts and places: the two records are of one container. */
  rate: SprayRate | null;
}

/** A wear's doses once its sprays from one container have come from another. */
export function transferred(saved: SavedWear, { fromId, toId, levels, rate }: Transfer): Dose[] {
  const doses = dosesOf(saved);
  const [leaving, resident] = [fromId, toId].map((id) => doses.find((d) => d.fragranceId === id));
  const arriving = (rate === null ? leaving!.parts : atRate(leaving!.parts, rate)).map((part) => {
    const at = placeOfUse(levels, timeOf(part));
    return placed(part, rate === null ? Math.max(at, part.at) : at);
  });
  const parts = inOrder(resident ? joined(resident.parts, arriving) : arriving);
  const { max } = numberFields.sprays;
  if (spraysOf(parts) > max) {
    const { day } = localTime(saved.wear.wornAt, saved.wear.utcOffset);
    throw new RuleError(
      `The wear of ${day} has both containers, with over ${max} sprays in all. Lower its sprays first.`,
    );
  }
  const replaced = resident ?? leaving;
  return doses.flatMap((dose) => {
    if (dose === replaced) return { fragranceId: toId, parts };
    return dose === leaving ? [] : dose;
  });
}

/** Equal for as long as nobody changes what a wear used, or when. */
export function usageKey(doses: Dose[]): string {
  const keyOf = ({ sprays, delta, at, reversal }: PlacedPart): string =>
    [sprays, delta, at, !reversal].join();
  return doses.map(({ fragranceId, parts }) => [fragranceId, ...parts.map(keyOf)].join(' ')).join();
}

/** As any edit of what a wear used: new layers, and the old deductions cancelled. */
export function withDoses(
  saved: SavedWear,
  doses: Dose[],
  context: CommandContext,
): { wear: Wear; entries: LedgerEntry[] } {
  const layers = doses.map(({ fragranceId, parts }) => ({
    id: context.newId(),
    fragranceId,
    sprays: spraysOf(parts),
  }));
  const written = doses.flatMap(({ parts }, nth) => deductionsFor(layers[nth]!, parts, context));
  const wear = { ...saved.wear, layers, updatedAt: nextStamp(context.now, saved.wear.updatedAt) };
  return { wear, entries: [...cancelledByEdit(saved), ...written] };
}
