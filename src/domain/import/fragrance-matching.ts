import type { Fragrance } from '../model';
import { matchKey } from '../text';
import { readName } from './cells/names';
import type { FragranceRow } from './fragrance-rows';
import { pairOff } from './pair-off';
import { remembered } from './remembered';

export interface FragranceMatches {
  added: FragranceRow[];
  /** Records that lacked a size, such as those a wear log made, with the rows that give one. */
  completed: { record: Fragrance; row: FragranceRow }[];
  present: FragranceRow[];
}

function sameDetails({ draft }: FragranceRow, record: Fragrance): boolean {
  const { concentration, format, size } = record;
  return draft.concentration === concentration && draft.format === format && draft.size === size;
}

/** A row of a plain list says less than the record, and is the same fragrance all the same. */
function saysNothingElse({ draft, formatGuessed }: FragranceRow, record: Fragrance): boolean {
  const concentration = record.concentration ?? readName(record.name).concentration ?? null;
  return (
    (draft.concentration === null ||
      concentration === null ||
      draft.concentration === concentration) &&
    (draft.size === null || record.size === null || draft.size === record.size) &&
    (formatGuessed ||
      draft.format === record.format ||
      (record.size === null && record.format === 'bottle' && draft.size !== null))
  );
}

export function matchFragrances(
  rows: FragranceRow[],
  collection: readonly Fragrance[],
): FragranceMatches {
  const [houseKey, nameKey] = [
    remembered(matchKey),
    remembered((name) => matchKey(readName(name).name)),
  ];
  const keyOf = ({ house, name }: Pick<Fragrance, 'house' | 'name'>): string =>
    `${houseKey(house)} ${nameKey(name)}`;

  const byId = pairOff(rows, collection, {
    keyOfItem: ({ exported }) => exported?.id ?? '',
    keyOfExisting: ({ id }) => id,
    tests: [() => true],
  });
  const claimed = new Set(byId.values());
  const byContent = pairOff(
    rows.filter((row) => !byId.has(row)),
    collection.filter((record) => !claimed.has(record)),
    {
      keyOfItem: ({ draft }) => keyOf(draft),
      keyOfExisting: keyOf,
      tests: [sameDetails, saysNothingElse],
    },
  );

  const matches: FragranceMatches = { added: [], completed: [], present: [] };
  for (const row of rows) {
    const record = byId.get(row) ?? byContent.get(row);
    if (!record) matches.added.push(row);
    else if (record.size === null && row.draft.size !== null)
      matches.completed.push({ record, row });
    else matches.present.push(row);
  }
  return matches;
}
