import type { Fragrance } from '@/domain/model';
import { matchKey } from '@/domain/text/text';
import { remembered } from '@/lib/memoize';
import type { Work } from '@/lib/work';

import { readName, UNKNOWN_HOUSE } from '../cells/names';
import type { FragranceRow } from '../rows/fragrance-rows';
import { pairOff } from './pair-off';
import type { ImportPlan } from './plan';

interface FragranceMatches extends Pick<ImportPlan, 'completed'> {
  added: FragranceRow[];
  present: FragranceRow[];
}

function agree<Value>(a: Value, b: Value, unknown: Value | null = null): boolean {
  return a === b || a === unknown || b === unknown;
}

function givesSize({ draft }: FragranceRow, record: Fragrance): boolean {
  return record.size === null && draft.size !== null;
}

export function* matchFragrances(
  rows: FragranceRow[],
  collection: readonly Fragrance[],
): Work<FragranceMatches> {
  const houseKey = remembered(matchKey);
  const named = remembered(readName);
  const nameKey = remembered((name) => matchKey(named(name).name));

  const isSame = ({ draft }: FragranceRow, record: Fragrance): boolean =>
    houseKey(draft.house) === houseKey(record.house) &&
    draft.concentration === record.concentration &&
    draft.format === record.format &&
    draft.size === record.size;

  /** A row of a plain list says less than the record, and is the same fragrance all the same. */
  function saysNothingElse(row: FragranceRow, record: Fragrance): boolean {
    const { draft, formatGuessed } = row;
    // "Bottle" is what a record gets when nothing is known of its container.
    const formatOpen = formatGuessed || (givesSize(row, record) && record.format === 'bottle');
    return (
      agree(houseKey(draft.house), houseKey(record.house), houseKey(UNKNOWN_HOUSE)) &&
      agree(
        draft.concentration,
        record.concentration ?? named(record.name).concentration ?? null,
      ) &&
      (row.sizeGuessed || agree(draft.size, record.size)) &&
      (formatOpen || draft.format === record.format)
    );
  }

  const byId = yield* pairOff(rows, collection, {
    keyOfItem: ({ exported }) => exported?.id ?? '',
    keyOfExisting: ({ id }) => id,
    tests: [() => true],
  });
  const claimed = new Set(byId.values());
  const byContent = yield* pairOff(
    rows.filter((row) => !byId.has(row)),
    collection.filter((record) => !claimed.has(record)),
    {
      keyOfItem: ({ draft }) => nameKey(draft.name),
      keyOfExisting: ({ name }) => nameKey(name),
      tests: [isSame, saysNothingElse],
    },
  );

  const matches: FragranceMatches = { added: [], completed: [], present: [] };
  for (const row of rows) {
    const record = byId.get(row) ?? byContent.get(row);
    if (!record) matches.added.push(row);
    else if (givesSize(row, record)) matches.completed.push({ record, row });
    else matches.present.push(row);
  }
  return matches;
}
