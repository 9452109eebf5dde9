import { levelFixId } from '../ids';
import type { Amount, Instant, LedgerEntry } from '../model';
import { compareText } from '../text/text';
import { nextStamp, type CommandContext } from '../time/command-context';
import { LEVEL_REASONS } from './corrections';
import { balanceOf, countingOf, newEntry } from './ledger';

// The one rule for what a container holds. docs/ledger.md explains it.

type Entries = readonly LedgerEntry[];

/** What a container was seen to hold at one time. */
export type Level = LedgerEntry & { level: Amount; measuredAt: Instant };

/** It changes the amount of the level, or of the start, that it is linked to. */
export function isRestatement({ cause }: Pick<LedgerEntry, 'cause'>): boolean {
  return cause === 'levelAccepted' || cause === 'upgrade';
}

export function isLevel(entry: LedgerEntry): entry is Level {
  const stated = entry.level !== null && entry.measuredAt !== null;
  return stated && entry.cause !== 'resize' && !isRestatement(entry);
}

/** Liquid that left or entered, as opposed to a statement of how much there is. */
export function movesLiquid({ kind, level, cause }: LedgerEntry): boolean {
  return kind === 'wear' || (kind === 'correction' && level === null && cause !== 'levelFix');
}

/** What the balance is counted from: the newest level, or else the starting amount. */
export interface Basis {
  /** The level, the newest corrected size, or the initial entry. */
  entry: LedgerEntry;
  /** The newest restatement of `entry`, or else `entry` itself. */
  statement: LedgerEntry;
  amount: Amount;
  /** What lies after this place moves the balance. */
  place: Instant;
}

function newest(entries: Entries): LedgerEntry | undefined {
  const later = (a: LedgerEntry, b: LedgerEntry): number => a.at - b.at || compareText(a.id, b.id);
  return entries.reduce<LedgerEntry | undefined>(
    (best, entry) => (best && later(best, entry) > 0 ? best : entry),
    undefined,
  );
}

function basisAmong(entries: Entries, counting: Entries): Basis | undefined {
  const initial = counting.find(({ kind }) => kind === 'initial');
  // An undated balance from a CSV names its initial entry, and gives way with it to the real ledger.
  const stands = ({ linkedEntryId }: LedgerEntry): boolean =>
    linkedEntryId === null || linkedEntryId === initial?.id;
  const level = newest(counting.filter((entry) => isLevel(entry) && stands(entry)));
  const entry = level ?? newest(counting.filter(({ cause }) => cause === 'resize')) ?? initial;
  if (!entry) return undefined;
  const restated = entries.filter((e) => isRestatement(e) && e.linkedEntryId === entry.id);
  const statement = newest(restated) ?? entry;
  return { entry, statement, amount: statement.level ?? 0, place: level?.at ?? -Infinity };
}

export function basisOf(entries: Entries): Basis | undefined {
  return basisAmong(entries, countingOf(entries));
}

export interface Reckoning {
  basis: Basis | undefined;
  /** The right balance. */
  balance: Amount;
  /** The sum of the wears and corrections that lie behind the level, and so move nothing. */
  absorbed: Amount;
}

export function reckon(entries: Entries): Reckoning {
  const counting = countingOf(entries);
  const basis = basisAmong(entries, counting);
  const moves = counting.filter(movesLiquid);
  const since = balanceOf(basis ? moves.filter(({ at }) => at > basis.place) : moves);
  return { basis, balance: (basis?.amount ?? 0) + since, absorbed: balanceOf(moves) - since };
}

/** The step that every change ends with: what makes one container's sum its right balance. */
export function levelFix(entries: Entries, { basis, balance } = reckon(entries)): LedgerEntry[] {
  const delta = balance - balanceOf(entries);
  if (!basis || delta === 0) return [];
  const { id, fragranceId, at } = basis.entry;
  const fixIds = entries.filter(({ cause }) => cause === 'levelFix').map((fix) => fix.id);
  return [
    newEntry({
      id: levelFixId(id, delta, fixIds),
      fragranceId,
      kind: 'correction',
      delta,
      at,
      cause: 'levelFix',
      reason: 'Kept the measured level',
      linkedEntryId: id,
    }),
  ];
}

/** A change that reaches behind the newest level. */
export interface LevelReach {
  basis: Basis;
  /** What the level would move by, were it to follow the change. */
  shift: Amount;
}

export type LevelChoice = 'keep' | 'change';

/** What Mark finished added to bring a balance up to zero. It was never in the container. */
function shortfallIn({ statement }: Basis): Amount {
  return statement.reason === LEVEL_REASONS.finished ? Math.max(0, statement.delta) : 0;
}

export function reachOf(before: Reckoning, { basis, absorbed }: Reckoning): LevelReach | null {
  if (!basis || basis.entry.id !== before.basis?.entry.id) return null;
  const moved = absorbed - before.absorbed;
  const shift = moved > 0 ? Math.max(0, moved - shortfallIn(basis)) : moved;
  return shift === 0 ? null : { basis, shift };
}

export function restatement(
  { entry }: Basis,
  fields: Pick<LedgerEntry, 'id' | 'at' | 'level' | 'cause' | 'reason'>,
): LedgerEntry {
  const { fragranceId, id: linkedEntryId, measuredAt, at } = entry;
  const linked = { fragranceId, linkedEntryId, measuredAt: measuredAt ?? at };
  return newEntry({ ...linked, ...fields, kind: 'correction', delta: 0 });
}

/** The answer Change. */
export function changedLevel(
  { basis, shift }: LevelReach,
  { now, newId }: CommandContext,
): LedgerEntry {
  return restatement(basis, {
    id: newId(),
    at: nextStamp(now, basis.statement.at),
    level: basis.amount + shift,
    cause: 'levelAccepted',
    reason: 'Accepted a changed level',
  });
}

/** The place of liquid used at this time: after each level seen by then, wherever that had to go. */
export function placeOfUse(entries: Entries, time: Instant): Instant {
  return placeAfter(
    entries.filter((entry) => isLevel(entry) && entry.measuredAt <= time),
    time,
  );
}

/** The place of liquid used now, which comes off even if a level's clock ran ahead. */
export function placeOfNow(entries: Entries, now: Instant): Instant {
  return placeAfter(entries.filter(isLevel), now);
}

function placeAfter(levels: Entries, time: Instant): Instant {
  return levels.reduce((place, { at }) => nextStamp(place, at), time);
}
