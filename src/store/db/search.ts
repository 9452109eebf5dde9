import { and, sql, type SQL, type SQLWrapper } from 'drizzle-orm';

import { searchTerms } from '@/domain/text/text';

/** Each word occurs in one of the folded columns. `instr` has no wildcards, unlike LIKE. */
export function matchesSearch(search: string, ...columns: SQLWrapper[]): SQL | undefined {
  return and(
    ...searchTerms(search).map((term) => {
      const found = columns.map((column) => sql`instr(${column}, ${term})`);
      return sql`(${sql.join(found, sql` or `)})`;
    }),
  );
}
