import { eq, inArray, sql, type SQL } from 'drizzle-orm';

import type { LedgerHead } from '@/domain/ledger/corrections';
import { chainsOf, type Chain } from '@/domain/ledger/ledger';
import { startOf, type Start } from '@/domain/ledger/size';
import type { Fragrance, Instant, LedgerEntry } from '@/domain/model';
import { FRAGRANCE_GONE, RuleError } from '@/domain/rule-error';
import type { SavedWear } from '@/domain/wears/wears';

import { isAmong } from '../db/bulk';
import type { Db } from '../db/driver';
import { prepared } from '../db/reading/prepared';
import { fragranceRecord, wearRecord } from '../db/reading/records';
import { fragrances, ledgerEntries, wearLayers, wears } from '../db/schema';
import { readStatements } from '../db/statements';
import { balance } from './summary';

// What commands read before they apply the ledger's rules.

export async function findEntry(db: Db, id: string): Promise<LedgerEntry | undefined> {
  return db.select().from(ledgerEntries).where(eq(ledgerEntries.id, id)).get();
}

export async function readLedger(db: Db, fragranceId: string): Promise<LedgerEntry[]> {
  return db.select().from(ledgerEntries).where(eq(ledgerEntries.fragranceId, fragranceId));
}

/** The entries whose ids a query gives. */
export function readEntries(db: Db, ids: SQL): Promise<LedgerEntry[]> {
  return db
    .select()
    .from(ledgerEntries)
    .where(sql`${ledgerEntries.id} in (${ids})`);
}

export interface ReadChain extends Chain {
  entries: LedgerEntry[];
}

/** The chain that an entry is in: all that it reverses and all that reverses it. */
export async function readChain(db: Db, id: string): Promise<ReadChain | undefined> {
  const ids = sql`
    with recursive chain(id) as (
      select ${id}
      union select e.reversesEntryId from chain join ledger_entries e on e.id = chain.id
      union select e.id from chain join ledger_entries e on e.reversesEntryId = chain.id)
    select id from chain`;
  const entries = await readEntries(db, ids);
  const [chain] = chainsOf(entries);
  return chain && { ...chain, entries };
}

/** As much of a container as most commands need, which is little however long its ledger. */
export interface Container {
  fragrance: Fragrance;
  head: LedgerHead;
  statements: LedgerEntry[];
}

/** Of the row of `fragrances` in the query that holds it. */
export const lastEntryAt = sql<Instant>`(
  select max(e.at) from ledger_entries e where e.fragranceId = fragrances.id)`;

const containersById = prepared((db) =>
  db
    .select({ fragrance: fragranceRecord, balance, lastAt: lastEntryAt })
    .from(fragrances)
    .where(sql`${fragrances.id} in (select value from json_each(${sql.placeholder('ids')}))`),
);

/** Those that still exist. */
export async function readContainers(db: Db, ids: string[]): Promise<Container[]> {
  const [rows, statements] = await Promise.all([
    containersById(db).all({ ids: JSON.stringify(ids) }),
    readStatements(db, ids),
  ]);
  return rows.map(({ fragrance, ...head }) => ({
    fragrance,
    head: { ...head, fragranceId: fragrance.id },
    statements: statements.filter(({ fragranceId }) => fragranceId === fragrance.id),
  }));
}

export async function getContainer(db: Db, id: string): Promise<Container> {
  const [container] = await readContainers(db, [id]);
  if (!container) throw new RuleError(FRAGRANCE_GONE);
  return container;
}

export async function getStart(db: Db, id: string): Promise<Start | null> {
  const [container] = await readContainers(db, [id]);
  return container ? startOf(container.statements, container.fragrance.size) : null;
}

const wearId = sql.placeholder('id');
const wearById = prepared((db) => db.select(wearRecord).from(wears).where(eq(wears.id, wearId)));
const entriesOfWear = prepared((db) => {
  const layerIds = sql`(select id from ${wearLayers} where wearId = ${wearId})`;
  return db.select().from(ledgerEntries).where(inArray(ledgerEntries.wearLayerId, layerIds));
});

export async function getSavedWear(db: Db, id: string): Promise<SavedWear | null> {
  const [wear, entries] = await Promise.all([
    wearById(db).get({ id }),
    entriesOfWear(db).all({ id }),
  ]);
  return wear ? { wear, entries } : null;
}

/** Those that still exist. */
export async function readSavedWears(db: Db, ids: string[]): Promise<SavedWear[]> {
  const layerIds = sql`select id from ${wearLayers} where ${isAmong(wearLayers.wearId, ids)}`;
  const [records, entries] = await Promise.all([
    db.select(wearRecord).from(wears).where(isAmong(wears.id, ids)),
    db
      .select()
      .from(ledgerEntries)
      .where(sql`${ledgerEntries.wearLayerId} in (${layerIds})`),
  ]);
  const saved = records.map((wear) => ({ wear, entries: entries.slice(0, 0) }));
  const byLayer = new Map(saved.flatMap((own) => own.wear.layers.map(({ id }) => [id, own])));
  for (const entry of entries) byLayer.get(entry.wearLayerId!)!.entries.push(entry);
  return saved;
}
