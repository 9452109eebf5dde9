import { numberFields } from '../fields';
import type { Amount, LedgerEntry, SprayRate } from '../model';
import { balanceOf, countingOf } from './ledger';
import { basisOf, isLevel, movesLiquid, type Basis, type Level } from './levels';

// A level is read by eye, so a rate is worked out only from a fall that an eye can judge.
const MIN_SPRAYS = 20;
const MIN_SHARE_OF_CAPACITY = 0.05;
/** A smaller difference is noise. A greater factor is a leak, a refill or wears never logged. */
const MIN_DIFFERENCE = 0.1;
const MAX_FACTOR = 3;
/** 0.005 ml */
const RATE_STEP = 5;

/** From what the balance was counted from, to the Set balance that is now the newest level. */
export interface MeasuredSpan {
  from: Basis;
  to: Basis & { entry: Level };
}

export function measuredSpan(statements: readonly LedgerEntry[]): MeasuredSpan | null {
  const to = basisOf(statements);
  if (!to || !isLevel(to.entry) || to.entry.kind !== 'correction') return null;
  const from = basisOf(statements.filter(({ id }) => id !== to.entry.id));
  return from && from.statement.level !== null ? { from, to: { ...to, entry: to.entry } } : null;
}

export interface TrueRate {
  rate: SprayRate;
  sprays: number;
  /** What those sprays took. Spills, top-ups and decants are allowed for. */
  used: Amount;
}

/** Null unless the span tells of a rate other than the container's. `entries` cover the span. */
export function trueRate(
  { from, to }: MeasuredSpan,
  entries: readonly LedgerEntry[],
  { sprayRate, capacity }: { sprayRate: SprayRate; capacity: Amount },
): TrueRate | null {
  const moves = countingOf(entries).filter(
    (entry) => movesLiquid(entry) && entry.at > from.place && entry.at <= to.place,
  );
  const sprays = moves.reduce((sum, entry) => sum + (entry.sprays ?? 0), 0);
  if (sprays < MIN_SPRAYS || (sprays * sprayRate) / 10 < capacity * MIN_SHARE_OF_CAPACITY) {
    return null;
  }
  const used = from.amount + balanceOf(moves.filter(({ kind }) => kind !== 'wear')) - to.amount;
  const rate = Math.round((used * 10) / sprays / RATE_STEP) * RATE_STEP;
  const { min, max } = numberFields.sprayRate;
  const credible =
    rate >= Math.max(min, sprayRate / MAX_FACTOR) && rate <= Math.min(max, sprayRate * MAX_FACTOR);
  const differs = Math.abs(rate - sprayRate) / sprayRate >= MIN_DIFFERENCE;
  return credible && differs ? { rate, sprays, used } : null;
}
