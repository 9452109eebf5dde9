import { sql, type SQL } from 'drizzle-orm';

import { CONCENTRATION_LABELS, FORMAT_LABELS } from '@/domain/labels';

// Expressions about the row of `fragrances` in the query that holds them. `n` is a namesake.

function ifNamesake(differs: string, words: string): string {
  return `case when exists (
    select 1 from fragrances n where n.nameKey = fragrances.nameKey and ${differs})
    then ${words} end`;
}

function label(column: string, labels: Record<string, string>): string {
  const cases = Object.entries(labels).map(([value, text]) => `when '${value}' then '${text}'`);
  return `case fragrances.${column} ${cases.join(' ')} end`;
}

function joined(...parts: string[]): SQL<string | null> {
  return sql`${sql.raw(`nullif(concat_ws(' · ', ${parts.join(', ')}), '')`)}`;
}

const SAME_HOUSE = 'n.houseKey = fragrances.houseKey';

const house = ifNamesake('n.houseKey <> fragrances.houseKey', 'fragrances.house');
const concentration = label('concentration', CONCENTRATION_LABELS);

/**
 * What tells a container from the others of its name: its house if theirs differs, its format if
 * that does, and its concentration where the format is not enough. Null if the name is enough.
 */
export const qualifier = joined(
  house,
  ifNamesake(
    `${SAME_HOUSE} and n.format = fragrances.format
      and n.concentration is not fragrances.concentration`,
    concentration,
  ),
  ifNamesake(`${SAME_HOUSE} and n.format <> fragrances.format`, label('format', FORMAT_LABELS)),
);

/** The same for a line that stands for all the containers of a scent. */
export const scentQualifier = joined(
  house,
  ifNamesake(`${SAME_HOUSE} and n.scentKey <> fragrances.scentKey`, concentration),
);
