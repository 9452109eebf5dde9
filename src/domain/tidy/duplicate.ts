import { MAX_NOTES_LENGTH } from '../fields';
import { revised } from '../fragrances';
import { derivedId } from '../ids';
import { handReversal, LEVEL_REASONS } from '../ledger/corrections';
import { chainsOf, countingOf, newEntry } from '../ledger/ledger';
import { basisOf, isLevel, isRestatement, movesLiquid } from '../ledger/levels';
import type { Fragrance, Instant, LedgerEntry } from '../model';
import { RuleError } from '../rule-error';
import { withTrait } from '../scents';
import { codePointLength, distinctLabels } from '../text/text';
import type { CommandContext } from '../time/command-context';

// Two records of one container become one. docs/ledger.md has the reasons.

export interface Ledgered {
  fragrance: Fragrance;
  ledger: LedgerEntry[];
}

type Shape = Pick<Fragrance, 'format' | 'size'>;

/** Whether what was measured in one can be true of the other. */
export function couldBeOneContainer(a: Shape, b: Shape): boolean {
  return a.format === b.format && (a.size === null || b.size === null || a.size === b.size);
}

function joinedNotes(kept: string, duplicate: string): string {
  if (kept.includes(duplicate)) return kept;
  const notes = duplicate.includes(kept) ? duplicate : `${kept}\n\n${duplicate}`;
  if (codePointLength(notes) <= MAX_NOTES_LENGTH) return notes;
  throw new RuleError(
    `Together their notes have over ${MAX_NOTES_LENGTH.toLocaleString('en')} characters. Shorten one of them first.`,
  );
}

/** `kept` with the tags and notes of both, and the duplicate's values where it has none. */
export function absorbing(
  kept: Fragrance,
  duplicate: Fragrance,
  context: CommandContext,
): Fragrance {
  const acquiredOn = kept.acquiredOn ?? duplicate.acquiredOn;
  const openedOn = kept.openedOn ?? duplicate.openedOn;
  const datesAgree = !acquiredOn || !openedOn || acquiredOn <= openedOn;
  const details = {
    concentration: kept.concentration ?? duplicate.concentration,
    size: kept.size ?? (kept.format === duplicate.format ? duplicate.size : null),
    ...(datesAgree && { acquiredOn, openedOn }),
    tags: distinctLabels([...kept.tags, ...duplicate.tags]),
    notes: joinedNotes(kept.notes, duplicate.notes),
  };
  return (['rating', 'color'] as const)
    .filter((trait) => kept[trait] === null && duplicate[trait] !== null)
    .reduce(
      (next, trait) => withTrait(next, trait, duplicate[trait], context.now),
      revised(kept, details, context),
    );
}

/** What the ledger would count from if this were its only level. */
function amountOf(level: LedgerEntry, ledger: LedgerEntry[]): number | null {
  const bears = (entry: LedgerEntry): boolean =>
    entry === level || isRestatement(entry) || (entry.kind === 'initial' && !isLevel(entry));
  const basis = basisOf(ledger.filter(bears));
  return basis?.entry === level ? basis.amount : null;
}

/** The id is derived, so that merging again, or on two devices, counts the fact once. */
function copyOf(entry: LedgerEntry, into: string, fields?: Partial<LedgerEntry>): LedgerEntry {
  const { delta, at, measuredAt, reason } = entry;
  const id = derivedId('merged', entry.id, into, fields?.level ?? null);
  const copied = { delta, at, measuredAt, reason, ...fields };
  return newEntry({ id, fragranceId: into, kind: 'correction', ...copied });
}

function startOf(ledger: LedgerEntry[]): LedgerEntry | undefined {
  const resized = basisOf(ledger.filter((entry) => !isLevel(entry)))?.entry;
  const start = resized ?? ledger.find(({ kind }) => kind === 'initial');
  return start?.level === null ? undefined : start;
}

/**
 * The duplicate's levels and corrections, as entries of `kept` at their own places. Without
 * `withAmounts` that is only what was poured between the two, which so cancels out.
 */
export function carriedFacts(
  duplicate: Ledgered,
  kept: Ledgered,
  withAmounts: boolean,
): LedgerEntry[] {
  const into = kept.fragrance.id;
  const keptIds = new Set<string | null>(kept.ledger.map(({ id }) => id));
  const cameFromKept = new Set(
    kept.ledger
      .filter(({ kind }) => kind === 'correction' || kind === 'initial')
      .map((entry) => copyOf(entry, duplicate.fragrance.id, { level: entry.level }).id),
  );
  const start = startOf(duplicate.ledger);
  const takesStart = !startOf(kept.ledger);

  return countingOf(duplicate.ledger).flatMap((entry) => {
    if (entry.kind === 'wear' || cameFromKept.has(entry.id)) return [];
    const poured = entry.cause === 'decant';
    if (poured && keptIds.has(entry.linkedEntryId)) return copyOf(entry, into);
    if (!withAmounts) return [];
    if (isLevel(entry)) {
      const level = amountOf(entry, duplicate.ledger);
      // Marking it finished is how a duplicate with wears gets put out of sight.
      const hidden = entry.reason === LEVEL_REASONS.finished && kept.fragrance.status === 'owned';
      const reason = entry.kind === 'initial' ? 'Its duplicate was added with this' : entry.reason;
      return level === null || hidden ? [] : copyOf(entry, into, { delta: 0, level, reason });
    }
    if (entry === start && takesStart) {
      const stated = { level: entry.level, measuredAt: entry.at, cause: 'resize' } as const;
      return copyOf(entry, into, { ...stated, reason: 'Starting amount of its duplicate' });
    }
    // The decant that made the duplicate is its starting amount, and a container has only one.
    const filledIt = poured && entry.delta > 0 && entry.at - duplicate.fragrance.createdAt <= 1;
    return movesLiquid(entry) && (takesStart || !filledIt) ? copyOf(entry, into) : [];
  });
}

/** What to add to `ledger` so that each of `facts` counts in it, or so that none does. */
export function setCounting(
  ledger: LedgerEntry[],
  facts: LedgerEntry[],
  counts: boolean,
  now: Instant,
): LedgerEntry[] {
  const chains = new Map(chainsOf(ledger).map((chain) => [chain.root.id, chain]));
  return facts.flatMap((fact) => {
    const chain = chains.get(fact.id);
    if (!chain) return counts ? fact : [];
    return chain.counts === counts ? [] : handReversal(chain, chain.tip.id, false, now);
  });
}
