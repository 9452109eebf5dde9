import type { Formatter } from '@/domain/formatter';
import type { LedgerRow } from '@/domain/ledger/ledger-view';
import type { Day, EntryKind } from '@/domain/model';
import { localTime } from '@/domain/time/days';
import { deviceZone } from '@/platform/clock';

const TITLES: Record<EntryKind, string> = {
  initial: 'Initial amount',
  wear: 'Wear',
  correction: 'Correction',
  reversal: 'Reversal',
};

export interface EntryWords {
  title: string;
  day: string;
  /** The dose, the level that was set, or the reason. */
  note: string;
  change: string;
}

export function entryWords(row: LedgerRow, format: Formatter, today: Day): EntryWords {
  const { kind, sprays, level, reason } = row;
  const at = row.measuredAt ?? row.at;
  // A wear stays on the day where it was worn.
  const offset = (kind === 'wear' ? row.utcOffset : null) ?? deviceZone.offsetAt(at);
  const notes = [
    sprays !== null && format.count(sprays, 'spray'),
    reason ?? (kind === 'correction' && level !== null && `Set to ${format.ml(level)} ml`),
    kind === 'initial' && level === null && row.delta === 0 && 'Unknown',
  ];
  return {
    title: row.cause === 'decant' ? 'Decant' : TITLES[kind],
    day: format.day(localTime(at, offset).day, today),
    note: notes.filter(Boolean).join(' · '),
    change: format.signedMl(row.delta),
  };
}
