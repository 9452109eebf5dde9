import type { Difference, Differences, Entity } from '@/domain/backup/merge/differences';
import type { Formatter } from '@/domain/formatter';
import type { Instant } from '@/domain/model';
import { deviceTime } from '@/platform/time/clock';

type Counts = Partial<Record<Entity, number>>;

/** Layers are left out: a person thinks of them as part of a wear. */
const NOUNS: [Entity, string, string?][] = [
  ['fragrances', 'fragrance'],
  ['wears', 'wear'],
  ['entries', 'ledger entry', 'ledger entries'],
  ['occasions', 'occasion'],
  ['settings', 'setting'],
];

export const CHANGE_KINDS = ['added', 'edited', 'deleted'] as const;

/** "2 fragrances, 3 wears and 1 setting". Empty if every count is 0. */
export function countsText(counts: Counts, format: Formatter): string {
  const parts = NOUNS.filter(([entity]) => counts[entity]).map(([entity, noun, plural]) =>
    format.count(counts[entity]!, noun, plural),
  );
  return [parts.slice(0, -1).join(', '), parts.at(-1)].filter(Boolean).join(' and ');
}

export function changeText(all: Differences, kind: keyof Difference, format: Formatter): string {
  const counts = Object.fromEntries(NOUNS.map(([entity]) => [entity, all[entity][kind].length]));
  return countsText(counts, format);
}

/** What a restore did, a line for each kind of change. */
export function differenceLines(differences: Differences, format: Formatter): string[] {
  const verbs = { added: 'Added', edited: 'Updated', deleted: 'Removed' };
  const lines = CHANGE_KINDS.flatMap((kind) => {
    const text = changeText(differences, kind, format);
    return text ? `${verbs[kind]} ${text}.` : [];
  });
  return lines.length > 0 ? lines : ['This device already had everything in the backup.'];
}

/** "16 Oct 2025, 21:04" */
export function momentText(instant: Instant, format: Formatter): string {
  const { day, time } = deviceTime(instant);
  return `${format.fullDay(day)}, ${format.time(time)}`;
}
