import { getTableColumns, sql } from 'drizzle-orm';

import { upgradeLedgers } from '@/domain/ledger/upgrade';
import type { Changes, Fragrance, LedgerEntry, Tombstone, Wear } from '@/domain/model';
import { fold, matchKey } from '@/domain/text/text';
import { localTime } from '@/domain/time/days';
import { flatMapped, paced } from '@/lib/work';

import { isAmong, jsonObject, readRows, upsertRows, type OnRows } from './bulk';
import { refillCapacities } from './capacities';
import type { Db } from './driver';
import { noteEffects } from './effects';
import { fragranceRow, withNamesakes } from './fragrance-rows';
import { fragranceRecord, wearRecord } from './reading/records';
import {
  fragrances,
  ledgerEntries,
  occasions,
  settings,
  tombstones,
  wearLayers,
  wears,
} from './schema';
import { addUnsavedChanges, countChanges } from './unsaved-changes';

function wearRow(wear: Wear): typeof wears.$inferSelect {
  const fragranceIds = wear.layers.map((layer) => layer.fragranceId);
  return {
    ...wear,
    day: localTime(wear.wornAt, wear.utcOffset).day,
    combination: [...fragranceIds].sort().join(' '),
    occasionKey: wear.occasion && matchKey(wear.occasion),
    notesSearch: wear.notes && fold(wear.notes),
    nameSearch: JSON.stringify(fragranceIds),
  };
}

function layerRows(wear: Wear): (typeof wearLayers.$inferSelect)[] {
  const { id: wearId, wornAt, rating, longevityHours } = wear;
  const { day } = localTime(wornAt, wear.utcOffset);
  return wear.layers.map(({ id, fragranceId, sprays }, index) => {
    const position = index + 1;
    return { id, wearId, fragranceId, position, sprays, wornAt, day, rating, longevityHours };
  });
}

function idsOf(records: readonly { id: string }[]): string[] {
  return records.map((record) => record.id);
}

/** A wear's `nameSearch`, given a JSON list of its fragrances' ids. */
function wornNames(ids: string): string {
  return `(select group_concat(f.nameSearch, ' ')
    from json_each(${ids}) cross join fragrances f on f.id = json_each.value)`;
}

const WORN_IDS = '(select json_group_array(fragranceId) from wear_layers where wearId = wears.id)';

async function saveFragrances(tx: Db, changes: Changes, onRows?: OnRows): Promise<void> {
  const { fragrances: saved = [], tombstones: buried = [] } = changes;
  const deletedIds = idsOf(buried.filter(({ kind }) => kind === 'fragrance'));
  if (saved.length + deletedIds.length === 0) return;
  const { rows, stored } = await withNamesakes(tx, saved, deletedIds);
  await upsertRows(tx, fragrances, rows, { toRow: fragranceRow, onRows });
  const lost = (keeps: (old: Fragrance, next: Fragrance) => boolean): Fragrance[] =>
    saved.filter((next) => !keeps(stored.get(next.id) ?? next, next));
  const renamed = lost((old, next) => old.house === next.house && old.name === next.name);
  const rewritten = lost(
    (old, { notes, tags }) =>
      notes.includes(old.notes) && old.tags.every((tag) => tags.includes(tag)),
  );
  if (renamed.length + rewritten.length > 0) noteEffects(tx, { removedText: true });
  if (renamed.length === 0) return;
  const wearing = isAmong(wearLayers.fragranceId, idsOf(renamed));
  await tx
    .update(wears)
    .set({ nameSearch: sql.raw(wornNames(WORN_IDS)) })
    .where(sql`${wears.id} in (select wearId from ${wearLayers} where ${wearing})`);
}

async function saveWears(tx: Db, records: Wear[], onRows?: OnRows): Promise<void> {
  if (records.length === 0) return;
  const replaced = await tx.values<[string, string]>(sql`
    delete from wear_layers where ${isAmong(wearLayers.wearId, idsOf(records))}
    returning wearId, (select notes from wears where wears.id = wearId)`);
  const oldNotes = new Map(replaced);
  if (records.some(({ id, notes }) => !notes.includes(oldNotes.get(id) ?? ''))) {
    noteEffects(tx, { removedText: true });
  }
  const computed = { nameSearch: wornNames };
  await upsertRows(tx, wears, records, { toRow: wearRow, computed, onRows });
  // Layers are part of their wears, which have been counted.
  const pause = (): ReturnType<OnRows> => onRows?.(0);
  const layers = await paced(flatMapped(records, layerRows), pause);
  await upsertRows(tx, wearLayers, layers, { onRows: pause });
}

async function bury(tx: Db, records: Tombstone[], onRows?: OnRows): Promise<void> {
  if (records.length > 0) noteEffects(tx, { removedText: true });
  // Wears go first, since their layers hold on to fragrances.
  const tables = { wear: wears, fragrance: fragrances, occasion: occasions };
  for (const [kind, table] of Object.entries(tables)) {
    const ids = idsOf(records.filter((record) => record.kind === kind));
    if (ids.length > 0) await tx.delete(table).where(isAmong(table.id, ids));
  }
  await upsertRows(tx, tombstones, records, { onRows });
}

/** What `onRows` adds up to. */
export function countRecords(changes: Changes): number {
  return Object.values(changes).reduce((count, records) => count + records.length, 0);
}

/** The one way that records are written, so that derived columns can't fall out of step. */
export async function writeRecords(tx: Db, changes: Changes, onRows?: OnRows): Promise<void> {
  const saved = [changes.fragrances, changes.wears, changes.occasions].flatMap((records) =>
    idsOf(records ?? []),
  );
  if (saved.length > 0) await tx.delete(tombstones).where(isAmong(tombstones.id, saved));
  await saveFragrances(tx, changes, onRows);
  await saveWears(tx, changes.wears ?? [], onRows);
  await upsertRows(tx, ledgerEntries, changes.entries ?? [], { onRows });
  await refillCapacities(tx, changes);
  await upsertRows(tx, occasions, changes.occasions ?? [], { onRows });
  await upsertRows(tx, settings, changes.settings ?? [], { onRows });
  await bury(tx, changes.tombstones ?? [], onRows);
}

/** Brings the ledgers of a version 1 database under the rule for levels, with the same balances. */
export async function upgradeEntries(tx: Db): Promise<void> {
  const { id, size } = fragrances;
  const sizes = await tx.select({ id, size }).from(fragrances);
  const row = jsonObject(getTableColumns(ledgerEntries));
  const entries = await readRows<LedgerEntry>(tx, ledgerEntries, row);
  await upsertRows(tx, ledgerEntries, await paced(upgradeLedgers(sizes, entries)));
}

/** For after a migration, since the rules that derive a column can change with any version. */
export async function refillDerivedColumns(tx: Db): Promise<void> {
  const containers = await readRows<Fragrance>(tx, fragrances, jsonObject(fragranceRecord));
  await saveFragrances(tx, { fragrances: containers });
  await refillCapacities(tx, { fragrances: containers });
  await saveWears(tx, await readRows<Wear>(tx, wears, jsonObject(wearRecord)));
}

/** Writes what a person did, and counts it as not yet backed up. */
export async function applyChanges(tx: Db, changes: Changes, onRows?: OnRows): Promise<void> {
  await writeRecords(tx, changes, onRows);
  await addUnsavedChanges(tx, countChanges(changes));
}

/** Leaves no record, occasion, setting or tombstone. Device state and undo copies stay. */
export async function eraseDataset(tx: Db): Promise<void> {
  const tables = [wearLayers, wears, ledgerEntries, fragrances, occasions, settings, tombstones];
  for (const table of tables) await tx.delete(table);
  noteEffects(tx, { removedText: true });
}
