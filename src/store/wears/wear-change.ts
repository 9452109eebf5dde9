import { revised } from '@/domain/fragrances';
import type { Fragrance, Instant, LedgerEntry, SprayRate, Wear } from '@/domain/model';
import { RuleError } from '@/domain/rule-error';
import { nextStamp, type CommandContext } from '@/domain/time/command-context';
import { localTime } from '@/domain/time/days';
import { cancelWear, type SavedWear, type WearDraft } from '@/domain/wears/wears';

import type { Db } from '../db/driver';
import type { Act } from '../ledger/commit';
import { readContainers, type Container } from '../ledger/history';

// The steps that the commands on a wear have in common.

export function readWorn(tx: Db, layers: WearDraft['layers']): Promise<Container[]> {
  return readContainers(
    tx,
    layers.map((layer) => layer.fragranceId),
  );
}

function containerAmong(worn: Container[], id: string): Container {
  const container = worn.find(({ fragrance }) => fragrance.id === id);
  if (!container) throw new RuleError('One of these fragrances has been deleted.', 'layers');
  return container;
}

export function ratesOf(worn: Container[]): (fragranceId: string) => SprayRate {
  return (id) => containerAmong(worn, id).fragrance.sprayRate;
}

export function statementsOf(worn: Container[]): (fragranceId: string) => LedgerEntry[] {
  return (id) => containerAmong(worn, id).statements;
}

/** Those of `ids` that the wear uses, finished on its day. */
export function finishedBy(
  { layers, wornAt, utcOffset }: Wear,
  worn: Container[],
  ids: readonly string[],
  context: CommandContext,
): Fragrance[] {
  const goneOn = localTime(wornAt, utcOffset).day;
  return layers
    .map(({ fragranceId }) => containerAmong(worn, fragranceId).fragrance)
    .filter(({ id, status }) => status === 'owned' && ids.includes(id))
    .map((saved) => revised(saved, { status: 'finished', goneOn }, context));
}

export async function planDelete(
  tx: Db,
  saved: SavedWear,
  { now }: CommandContext,
): Promise<Act & { deletedAt: Instant }> {
  const { id, layers, createdAt, updatedAt } = saved.wear;
  const deletedAt = nextStamp(now, updatedAt);
  return {
    containers: await readWorn(tx, layers),
    changes: { entries: cancelWear(saved, now), tombstones: [{ id, kind: 'wear', deletedAt }] },
    chains: saved.entries,
    since: createdAt,
    deletedAt,
  };
}
