import { each, type Work } from '@/lib/work';

import { deduction } from '../amounts';
import { balanceOf, chainsOf, type Chain } from '../ledger/ledger';
import type { Amount, LedgerEntry, SprayRate, Wear, WearLayer } from '../model';

/** A layer's deduction, then its re-sprays of one spray each, oldest first. */
export function chainsOfLayer(layerId: string, entries: readonly LedgerEntry[]): Chain[] {
  const isRespray = ({ root }: Chain): number => Number(root.cause === 'respray');
  return chainsOf(entries.filter(({ wearLayerId }) => wearLayerId === layerId)).sort(
    (a, b) => isRespray(a) - isRespray(b) || a.root.at - b.root.at,
  );
}

/** What a layer takes from its container, less what was reversed by hand. */
export function takenBy(chains: readonly Chain[]): Amount {
  return balanceOf(chains.filter(({ counts }) => counts).map(({ root }) => root));
}

/** A layer as it was last saved. */
export interface SavedDose {
  sprays: number;
  chains: Chain[];
}

/** One deduction of a layer. */
export interface DosePart {
  sprays: number;
  delta: Amount;
  sprayRate: SprayRate | null;
  /** The deduction that it takes the place of. */
  old?: LedgerEntry;
  /** The hand reversal that it inherits. */
  reversal?: Pick<LedgerEntry, 'at'>;
}

/**
 * A lowered dose loses its newest re-sprays first, and a raised one adds to the first deduction
 * unless it is a re-spray. A part that is unchanged keeps its amount, and stays reversed.
 */
export function partsOfDose(
  sprays: number,
  currentRate: SprayRate,
  saved?: SavedDose,
  respray = false,
): DosePart[] {
  const { chains = [], sprays: oldSprays = sprays } = saved ?? {};
  const oldResprays = Math.max(0, chains.length - 1);
  const added = sprays - oldSprays;
  const resprays = Math.max(0, oldResprays + (respray ? added : Math.min(0, added)));
  const first = sprays - resprays;
  const sameFirst = first === oldSprays - oldResprays;
  // A change of rate is for later wears, so an edited dose stays at the rate it was sprayed at.
  const rate = chains[0]?.root.sprayRate ?? currentRate;

  return Array.from({ length: resprays + 1 }, (_, nth) => {
    const chain = chains[nth];
    const count = nth === 0 ? first : 1;
    const delta = deduction(first + nth, rate) - deduction(first + nth - count, rate);
    const part = { sprays: count, delta, sprayRate: rate, old: chain?.root };
    if (!chain || (nth === 0 && !sameFirst)) return part;
    const reversal = chain.counts ? undefined : chain.tip;
    const { root } = chain;
    return {
      ...part,
      ...(sameFirst && { delta: root.delta, sprayRate: root.sprayRate }),
      reversal,
    };
  });
}

export interface LayerPreview {
  /** 0 for a layer that stays reversed. */
  delta: Amount;
  left: Amount;
}

/** What saving a dose will do to a container, whose balance already holds the saved layer. */
export function previewLayer(
  { balance, sprayRate }: { balance: Amount; sprayRate: SprayRate },
  sprays: number,
  saved?: SavedDose,
): LayerPreview {
  const parts = partsOfDose(sprays, sprayRate, saved).filter(({ reversal }) => !reversal);
  const delta = parts.reduce((sum, part) => sum + part.delta, 0);
  return { delta, left: balance - takenBy(saved?.chains ?? []) + delta };
}

/** Something of each layer of these wears, by the layer's id. */
export function* byLayer<Value>(
  wears: readonly Wear[],
  valueOf: (layer: WearLayer, wear: Wear) => Value,
): Work<Map<string, Value>> {
  const values = new Map<string, Value>();
  yield* each(wears, (wear) => {
    for (const layer of wear.layers) values.set(layer.id, valueOf(layer, wear));
  });
  return values;
}
