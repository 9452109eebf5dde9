import { sql } from 'drizzle-orm';

import { FORMATS, type Amount } from '@/domain/model';

import type { Db } from '../db/driver';
import { readJson } from '../db/reading/read-json';
import { fragrances } from '../db/schema';
import { balance, capacity, liquidOwned, tracked, type FragranceSummary } from '../ledger/summary';

export const SHELF_KEY = 'shelfGrouping';
export type ShelfGrouping = 'format' | 'house';

export interface ShelfView {
  by: ShelfGrouping;
  perLine: number;
  /** The keys of the groups that show all they hold. */
  open: string[];
  /** How many lines to read, headings included. */
  lines: number;
}

export interface ShelfGroup {
  /** A format, or a `houseKey`. */
  key: string;
  house: string;
  count: number;
  volume: Amount;
  /** Whether it shows all that it holds, or null if it has no more to show. */
  open: boolean | null;
}

const { id, house, name, format, size, status, color } = fragrances;
const shelved = { id, house, name, format, size, status, color, balance, capacity, tracked };

export type Shelved = Pick<FragranceSummary, keyof typeof shelved>;

export type ShelfLine = { key: string } & ({ group: ShelfGroup } | { containers: Shelved[] });

export interface Shelf {
  by: ShelfGrouping;
  lines: ShelfLine[];
  more: boolean;
}

const formatOrder = sql`instr(${FORMATS.join()}, format)`;
const GROUPS = {
  format: { key: sql`format`, order: formatOrder },
  house: { key: sql`houseKey`, order: sql`houseKey` },
};

type Group = [key: string, house: string, volume: Amount, rows: number[]];

/** The first lines of what is owned. Only those are read in full, however much there is. */
export async function getShelf(db: Db, { by, perLine, open, lines }: ShelfView): Promise<Shelf> {
  const groups = await readJson<Group[]>(
    db,
    sql`
    select json_group_array(json(shelf)) from (
      select json_array(${GROUPS[by].key}, min(house), total(${liquidOwned}),
        json_group_array(rowid order by ${formatOrder}, createdAt desc, rowid desc)) as shelf
      from fragrances where status = 'owned'
      group by ${GROUPS[by].key} order by ${GROUPS[by].order} limit ${lines})`,
  );
  const plan = groups.flatMap(([key, groupHouse, volume, rows]): (ShelfGroup | number[])[] => {
    const atFirst = perLine * (by === 'format' && key === 'bottle' ? 2 : 1);
    const whole = rows.length <= atFirst ? null : open.includes(key);
    const shown = whole ? rows.length : Math.min(rows.length, atFirst);
    return [
      { key, house: groupHouse, count: rows.length, volume, open: whole },
      ...Array.from({ length: Math.ceil(shown / perLine) }, (_, line) =>
        rows.slice(line * perLine, (line + 1) * perLine),
      ),
    ];
  });
  const first = plan.slice(0, lines);
  const wanted = first.filter((line) => Array.isArray(line)).flat();
  const read = await db
    .select({ ...shelved, row: sql<number>`rowid` })
    .from(fragrances)
    .where(sql`rowid in (select value from json_each(${JSON.stringify(wanted)}))`);
  const byRow = new Map(read.map(({ row, ...container }) => [row, container]));
  return {
    by,
    more: plan.length > lines,
    lines: first.map((line) =>
      Array.isArray(line)
        ? { key: `line ${line[0]}`, containers: line.map((row) => byRow.get(row)!) }
        : { key: `group ${line.key}`, group: line },
    ),
  };
}
