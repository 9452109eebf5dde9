import { negate } from '../amounts';
import { FORMAT_LABELS } from '../labels';
import type { Amount, Fragrance, Instant, LedgerEntry } from '../model';
import { RuleError } from '../rule-error';
import { nextStamp, type CommandContext } from '../time/command-context';
import {
  balanceOf,
  chainsOf,
  newEntry,
  reversalOf,
  reversalRefusal,
  withEntries,
  type Chain,
  type History,
} from './ledger';
import { answerDrift, findDrift, measurementOf } from './measurement';

/** What a new correction needs to know of a fragrance's ledger. */
export interface LedgerHead {
  fragranceId: string;
  balance: Amount;
  /** The place of the newest correction or initial entry. */
  lastCorrectionAt: Instant;
}

export function headOf(fragranceId: string, entries: readonly LedgerEntry[]): LedgerHead {
  const lastCorrectionAt = entries
    .filter(({ kind }) => kind === 'initial' || kind === 'correction')
    .reduce((latest, { at }) => Math.max(latest, at), -Infinity);
  return { fragranceId, balance: balanceOf(entries), lastCorrectionAt };
}

/** Follows every earlier correction and measurement, whatever the clock says. */
export function correction(
  head: LedgerHead,
  delta: Amount,
  reason: string | null,
  { now, newId }: CommandContext,
): LedgerEntry {
  const at = nextStamp(now, head.lastCorrectionAt);
  const { fragranceId } = head;
  return newEntry({ id: newId(), fragranceId, kind: 'correction', delta, at, reason });
}

export function measuredLevel(
  head: LedgerHead,
  level: Amount,
  reason: string | null,
  context: CommandContext,
): LedgerEntry {
  const entry = correction(head, level - head.balance, reason, context);
  return { ...entry, level, measuredAt: context.now };
}

/** For stored reasons, which are the same in every locale. */
function plainMl(amount: Amount): string {
  return `${amount / 100} ml`;
}

/** A container that was full when it was added, so that a wrong size made its balance wrong. */
export interface FullStart {
  initial: LedgerEntry;
  /** Its level has been set since, which leaves the size out of the balance. */
  measured: boolean;
  /** A correction of its size counts already. */
  resized: boolean;
}

/** The corrections of a changed size that count. */
export function resizesOf(entries: readonly LedgerEntry[]): LedgerEntry[] {
  return chainsOf(entries)
    .filter(({ root, counts }) => counts && root.linkedEntryId !== null && !root.cause)
    .map(({ root }) => root);
}

/** Null unless the initial amount, with the corrections of earlier sizes, is this size. */
export function fullStartOf(
  entries: readonly LedgerEntry[],
  size: Amount | null,
): FullStart | null {
  const initial = entries.find(({ kind }) => kind === 'initial');
  if (!initial?.level) return null;
  const resizes = resizesOf(entries);
  if (initial.level + balanceOf(resizes) !== size) return null;
  return { initial, measured: measurementOf(entries) !== undefined, resized: resizes.length > 0 };
}

/** Whether the percentage would go by the initial amount, were this the size. */
export function initialOutweighs({ initial, resized }: FullStart, size: Amount): boolean {
  return !resized && initial.delta > size;
}

/**
 * Linked to the initial entry, whose amount it mends. A measured balance is right as it is, so
 * there a correction of 0 still stops the mistaken amount from counting as a full container.
 */
export function sizeCorrection(
  head: LedgerHead,
  start: FullStart,
  { from, to, correctBalance }: { from: Amount; to: Amount; correctBalance: boolean },
  context: CommandContext,
): LedgerEntry[] {
  if (!correctBalance && !(start.measured && initialOutweighs(start, to))) return [];
  const reason = `Size changed from ${plainMl(from)} to ${plainMl(to)}`;
  const entry = correction(head, correctBalance ? to - from : 0, reason, context);
  return [{ ...entry, linkedEntryId: start.initial.id }];
}

export interface DecantSide {
  fragrance: Pick<Fragrance, 'name' | 'format' | 'size'>;
  head: LedgerHead;
}

/** "Santal 33 (10 ml decant)" */
export function containerName({ name, format, size }: DecantSide['fragrance']): string {
  const kind = FORMAT_LABELS[format].toLowerCase();
  return `${name} (${size === null ? kind : `${plainMl(size)} ${kind}`})`;
}

/** Corrections, so that poured liquid never counts as use. With no target it was given away. */
export function decantEntries(
  id: string,
  source: DecantSide,
  target: DecantSide | null,
  amount: Amount,
  context: CommandContext,
): LedgerEntry[] {
  const reason = target
    ? `Decanted into ${containerName(target.fragrance)}`
    : 'Decanted and given away';
  const taken = { ...correction(source.head, negate(amount), reason, context), id };
  if (!target) return [{ ...taken, cause: 'decant' }];
  const added = correction(
    target.head,
    amount,
    `Decanted from ${containerName(source.fragrance)}`,
    context,
  );
  return [
    { ...taken, cause: 'decant', linkedEntryId: added.id },
    { ...added, cause: 'decant', linkedEntryId: taken.id },
  ];
}

/** The level fixes and accepted levels that go out with a Set balance, or come back with it. */
function levelFollowers(chains: Chain[], { root, counts }: Chain): Chain[] {
  if (root.level === null) return [];
  return chains.filter(
    (chain) =>
      chain.root.linkedEntryId === root.id &&
      (counts ? chain.counts : !chain.counts && chain.tip.cause === 'withLevel'),
  );
}

/** Reverses an entry by hand. The balance that results stands, even against a measurement. */
export function handReversal(history: History, entryId: string, now: Instant): LedgerEntry[] {
  const target = history.entries.find((entry) => entry.id === entryId);
  if (!target) throw new RuleError('This entry no longer exists.');
  const chains = chainsOf(history.entries);
  const chain = chains.find(({ tip }) => tip === target);
  const layerGone =
    (target.kind === 'wear' || chain?.root.kind === 'wear') &&
    !history.layerTimes.has(target.wearLayerId ?? '');
  const refusal = reversalRefusal({ ...target, reversed: !chain, layerGone });
  if (refusal) throw new RuleError(refusal);

  const reversals = [
    reversalOf(target, 'hand', nextStamp(now, target.at)),
    ...levelFollowers(chains, chain!).map(({ tip }) =>
      reversalOf(tip, 'withLevel', nextStamp(now, tip.at)),
    ),
  ];
  const after = withEntries(history, reversals);
  // A measurement that the clock now puts in the future must learn of the reversal too.
  const drift = findDrift(history, after, { now: Infinity });
  return drift ? [...reversals, answerDrift(drift, 'change', after)] : reversals;
}
