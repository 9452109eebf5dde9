import { v5 } from 'uuid';

import { addToGroup, each, type Work } from '@/lib/work';

import { deduction } from '../amounts';
import { ID_NAMESPACE } from '../ids';
import { chainsOf, type Chain } from '../ledger/ledger';
import type { Dataset, LedgerEntry, WearLayer } from '../model';
import { byLayer } from '../wears/dose';

/** For a deduction that needs a layer id of its own. Every device derives the same one. */
export function ownLayerId({ id }: LedgerEntry): string {
  return v5(`layer ${id}`, ID_NAMESPACE);
}

/** Of a layer's deductions, oldest first, the last that counts, or else the last. */
function liveChain(layer: WearLayer, chains: Chain[]): Chain | undefined {
  const own = chains.filter(({ root }) => root.fragranceId === layer.fragranceId).reverse();
  return own.find(({ counts }) => counts) ?? own[0];
}

/**
 * A version 1 writer may keep a layer's id across edits, and merge needs one id for each deduction.
 * The first deduction keeps the id, as it had it in a backup from before the edit. Each later one
 * gets its own, and the layer takes that of the deduction in force.
 */
function separateDeductions(chains: Chain[], layer: WearLayer | undefined): void {
  chains.sort((a, b) => a.root.at - b.root.at);
  const live = layer && liveChain(layer, chains);
  const superseded = chains.filter((chain) => chain !== (live ?? chains.at(-1)));
  for (const { tip, counts } of superseded) if (!counts) tip.cause = 'edit';
  for (const chain of chains) {
    if (superseded.length > 0 && chain !== superseded[0]) {
      chain.root.wearLayerId = ownLayerId(chain.root);
    }
  }
  if (live) layer.id = live.root.wearLayerId!;
}

/** Adds, in place, what version 1 leaves out. The ledger must have passed `checkLedger`. */
export function* migrateVersion1({ fragrances, entries, wears }: Dataset): Work {
  const fragrancesById = new Map(fragrances.map((fragrance) => [fragrance.id, fragrance]));

  const chainsByLayer = new Map<string, Chain[]>();
  yield* each(chainsOf(entries), (chain) => {
    const { root } = chain;
    if (root.kind === 'initial' && fragrancesById.get(root.fragranceId)!.size !== null) {
      root.level = root.delta;
    }
    if (root.kind !== 'wear' || !root.wearLayerId) return;
    addToGroup(chainsByLayer, root.wearLayerId, chain);
  });

  const layersById = yield* byLayer(wears, (layer) => layer);
  yield* each([...chainsByLayer], ([id, chains]) => {
    const layer = layersById.get(id);
    separateDeductions(chains, layer);
    const live = chains.find(({ root }) => root.wearLayerId === layer?.id)?.root;
    if (!layer || !live) return;
    // The rate may have changed since, and then the one that was used is not known.
    const { sprayRate } = fragrancesById.get(live.fragranceId)!;
    if (deduction(layer.sprays, sprayRate) === live.delta) live.sprayRate = sprayRate;
  });
}
