import { negate } from '../amounts';
import { FORMAT_LABELS } from '../labels';
import type { Amount, Fragrance, Instant, LedgerEntry } from '../model';
import { RuleError } from '../rule-error';
import { nextStamp, type CommandContext } from '../time/command-context';
import { balanceOf, newEntry, reversalOf, reversalRefusal, type Chain } from './ledger';

/** What a new correction needs to know of a fragrance's ledger. */
export interface LedgerHead {
  fragranceId: string;
  balance: Amount;
  /** The place of the last entry. */
  lastAt: Instant;
}

export function headOf(fragranceId: string, entries: readonly LedgerEntry[]): LedgerHead {
  const lastAt = entries.reduce((latest, { at }) => Math.max(latest, at), -Infinity);
  return { fragranceId, balance: balanceOf(entries), lastAt };
}

/** Follows all that the ledger holds, whatever the clock says. */
export function correction(
  { fragranceId, lastAt }: LedgerHead,
  delta: Amount,
  reason: string | null,
  { now, newId }: CommandContext,
): LedgerEntry {
  const at = nextStamp(now, lastAt);
  const measuredAt = at === now ? null : now;
  return newEntry({ id: newId(), fragranceId, kind: 'correction', delta, at, measuredAt, reason });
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

/** The reasons of the levels that the app writes for the person. */
export const LEVEL_REASONS = { imported: 'Imported amount left', finished: 'Marked finished' };

/** For stored reasons, which are the same in every locale. */
export function plainMl(amount: Amount): string {
  return `${amount / 100} ml`;
}

export interface DecantSide {
  fragrance: Pick<Fragrance, 'name' | 'format' | 'size'>;
  head: LedgerHead;
}

/** "10 ml decant" */
export function containerKind({ format, size }: DecantSide['fragrance']): string {
  const kind = FORMAT_LABELS[format].toLowerCase();
  return size === null ? kind : `${plainMl(size)} ${kind}`;
}

/** "Santal 33 (10 ml decant)" */
export function containerName(fragrance: DecantSide['fragrance']): string {
  return `${fragrance.name} (${containerKind(fragrance)})`;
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

/** Reverses one entry of a chain by hand. */
export function handReversal(
  { root, tip }: Chain,
  entryId: string,
  layerGone: boolean,
  now: Instant,
): LedgerEntry {
  const refusal = reversalRefusal({ ...root, reversed: tip.id !== entryId, layerGone });
  if (refusal) throw new RuleError(refusal);
  return reversalOf(tip, 'hand', nextStamp(now, tip.at));
}
