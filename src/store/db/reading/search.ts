import { and, or, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { meantBy, spellingsOf, unslippedParts } from '@/domain/text/name-search';
import { searchTerms } from '@/domain/text/text';

import type { Db } from '../driver';
import { readJson } from './read-json';
import { fragrances, wears } from '../schema';

export interface Searched {
  search?: string;
  /** Set by `forgiven`: for each term, what else counts for it in a name. */
  meant?: string[][];
}

/** A row of a search's results. */
export interface Found {
  /** Nothing matched, and this is one slip away. */
  near?: true;
}

interface Corpus {
  table: SQLWrapper;
  /** The rows that have a fragrance which meets the condition. */
  named: (condition: SQL) => SQL;
  /** All the folded text that is searched, the names included. */
  texts: SQLWrapper[];
}

export const IN_FRAGRANCES: Corpus = {
  table: fragrances,
  named: (condition) => condition,
  texts: [fragrances.search],
};

export const IN_WEARS: Corpus = {
  table: wears,
  named: (condition) => sql`${wears.id} in (
    select l.wearId from fragrances cross join wear_layers l on l.fragranceId = fragrances.id
    where ${condition})`,
  texts: [wears.nameSearch, wears.notesSearch],
};

/** A pasted page must not outgrow SQLite's limit on the depth of an expression. */
const MOST_TERMS = 24;

function termsOf({ search = '' }: Searched): string[] {
  return searchTerms(search).slice(0, MOST_TERMS);
}

function runTogether(text: string): SQL {
  return sql`instr(replace(fragrances.nameSearch, ' ', ''), ${text})`;
}

/**
 * "lelabo" is in "le labo". A word must begin as the term does, or "rose" would be in "eros energy".
 * A folded term has none of GLOB's wildcards.
 */
function acrossWords(term: string): SQL {
  const [first, second = ''] = Array.from(term);
  const start = `* ${first}[${second} ]*`;
  return sql`(' ' || fragrances.nameSearch glob ${start} and ${runTogether(term)})`;
}

/** Each term occurs in one of the folded texts. `instr` has no wildcards, unlike LIKE. */
export function matchesSearch(searched: Searched, { named, texts }: Corpus): SQL | undefined {
  return and(
    ...termsOf(searched).map((term, index) => {
      const spellings = [...spellingsOf(term), ...(searched.meant?.[index] ?? [])];
      // Leaving out the plain matches keeps the list of a common term's wears short.
      const otherwiseSpelt = sql`(not instr(fragrances.nameSearch, ${term})
        and ${or(...spellings.map(acrossWords))})`;
      return or(...texts.map((text) => sql`instr(${text}, ${term})`), named(otherwiseSpelt));
    }),
  );
}

/**
 * The filter itself if its search matches anything, whatever its other parts leave out. Otherwise
 * one that also takes the names one slip away.
 */
export async function forgiven<Filter extends Searched>(
  db: Db,
  filter: Filter,
  corpus: Corpus,
): Promise<Filter> {
  const terms = termsOf(filter);
  const parts = terms.flatMap(unslippedParts);
  if (parts.length === 0) return filter;
  const names = await readJson<string[]>(
    db,
    sql`select iif(exists (select 1 from ${corpus.table} where ${matchesSearch(filter, corpus)}), '[]', (
      select json_group_array(distinct nameSearch) from fragrances
      where ${or(...parts.map(runTogether))}))`,
  );
  const meant = terms.map((term) => meantBy(term, names));
  return meant.flat().length > 0 ? { ...filter, meant } : filter;
}

/** Marks the rows of a search that was forgiven. */
export function asFound<Row>(rows: Row[], { meant }: Searched): (Row & Found)[] {
  return meant ? rows.map((row) => ({ ...row, near: true })) : (rows as (Row & Found)[]);
}
