import type { Formatter } from '@/domain/formatter';
import type { LedgerRow } from '@/domain/ledger/ledger-view';
import { isLevel } from '@/domain/ledger/levels';
import type { Day } from '@/domain/model';
import { localTime } from '@/domain/time/days';
import { deviceZone } from '@/platform/time/clock';

export interface EntryWords {
  title: string;
  day: string;
  /** The reason, and whatever else explains the figures. */
  note: string;
  change: string;
}

function titleOf(row: LedgerRow, format: Formatter): string {
  const { kind, cause, sprays, level } = row;
  if (kind === 'initial') return 'Initial amount';
  if (kind === 'reversal') return 'Reversal';
  if (cause === 'respray') return 'Re-spray';
  if (kind === 'wear') return sprays === null ? 'Wear' : `Wear, ${format.count(sprays, 'spray')}`;
  if (cause === 'decant') return row.reason ?? 'Decanted';
  return level === null || cause === 'resize' ? 'Correction' : `Set to ${format.ml(level)} ml`;
}

export function entryWords(row: LedgerRow, format: Formatter, today: Day): EntryWords {
  const { kind, level, reason, balanceAfter } = row;
  const at = row.measuredAt ?? row.at;
  // A wear stays on the day where it was worn.
  const offset = (kind === 'wear' ? row.utcOffset : null) ?? deviceZone.offsetAt(at);
  const stated = kind === 'initial' || isLevel(row);
  const notes = [
    row.cause !== 'decant' && row.cause !== 'hand' && reason,
    kind === 'initial' && level === null && row.delta === 0 && 'Unknown',
    stated &&
      level !== null &&
      level !== balanceAfter &&
      `Changed to ${format.ml(balanceAfter)} ml`,
    kind === 'reversal' && row.behindLevel && !row.superseded && 'Counted in the level',
    row.reversed && !row.superseded && 'Reversed',
  ];
  return {
    title: titleOf(row, format),
    day: format.day(localTime(at, offset).day, today),
    note: notes.filter(Boolean).join(' · '),
    change: format.signedMl(row.change),
  };
}
