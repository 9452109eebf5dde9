import { sql } from 'drizzle-orm';
import { index, integer, real, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

import {
  CONCENTRATIONS,
  ENTRY_CAUSES,
  ENTRY_KINDS,
  FORMATS,
  LIQUID_COLORS,
  STATUSES,
  TOMBSTONE_KINDS,
} from '../../domain/model';

// Columns under "Derived" only speed up reads. apply-changes.ts fills them, and no backup has them.

export const fragrances = sqliteTable(
  'fragrances',
  {
    id: text().primaryKey(),
    house: text().notNull(),
    name: text().notNull(),
    concentration: text({ enum: CONCENTRATIONS }),
    format: text({ enum: FORMATS }).notNull(),
    size: integer(),
    status: text({ enum: STATUSES }).notNull(),
    acquiredOn: text(),
    openedOn: text(),
    goneOn: text(),
    rating: real(),
    ratedAt: integer(),
    color: text({ enum: LIQUID_COLORS }),
    coloredAt: integer(),
    tags: text({ mode: 'json' }).$type<string[]>().notNull(),
    notes: text().notNull(),
    sprayRate: integer().notNull(),
    createdAt: integer().notNull(),
    updatedAt: integer().notNull(),
    // Derived
    houseKey: text().notNull(),
    nameKey: text().notNull(),
    /** Equal for the containers of one scent. */
    scentKey: text().notNull().default(''),
    tagKeys: text({ mode: 'json' }).$type<string[]>().notNull(),
    nameSearch: text().notNull(),
    search: text().notNull(),
  },
  (table) => [
    index('fragrances_by_name').on(table.houseKey, table.nameKey, table.id),
    index('fragrances_by_name_alone').on(
      table.nameKey,
      table.houseKey,
      table.format,
      table.concentration,
    ),
    index('fragrances_by_scent').on(table.scentKey),
    index('fragrances_by_added').on(table.createdAt),
  ],
);

export const ledgerEntries = sqliteTable(
  'ledger_entries',
  {
    id: text().primaryKey(),
    fragranceId: text()
      .notNull()
      .references(() => fragrances.id, { onDelete: 'cascade' }),
    kind: text({ enum: ENTRY_KINDS }).notNull(),
    delta: integer().notNull(),
    at: integer().notNull(),
    reason: text(),
    cause: text({ enum: ENTRY_CAUSES }),
    // Not a foreign key: an entry outlives its layer.
    wearLayerId: text(),
    reversesEntryId: text(),
    sprays: integer(),
    sprayRate: integer(),
    level: integer(),
    measuredAt: integer(),
    linkedEntryId: text(),
  },
  (table) => [
    // A balance is summed from this index alone.
    index('entries_by_fragrance').on(table.fragranceId, table.at, table.delta),
    index('entries_by_layer')
      .on(table.wearLayerId, table.delta)
      .where(sql`wearLayerId is not null`),
    uniqueIndex('entries_by_target')
      .on(table.reversesEntryId)
      .where(sql`reversesEntryId is not null`),
    index('entries_with_level')
      .on(table.fragranceId, table.kind, table.level, table.measuredAt)
      .where(sql`level is not null`),
  ],
);

/** Derived, by `capacityOf`, so that no list has to work out which entries count. */
export const capacities = sqliteTable('capacities', {
  fragranceId: text()
    .primaryKey()
    .references(() => fragrances.id, { onDelete: 'cascade' }),
  capacity: integer().notNull(),
  tracked: integer({ mode: 'boolean' }).notNull(),
});

export const wears = sqliteTable(
  'wears',
  {
    id: text().primaryKey(),
    wornAt: integer().notNull(),
    utcOffset: integer().notNull(),
    occasion: text(),
    rating: integer(),
    longevityHours: real(),
    notes: text().notNull(),
    createdAt: integer().notNull(),
    updatedAt: integer().notNull(),
    // Derived
    day: text().notNull(),
    /** The layers' fragrance ids, sorted and joined by spaces. */
    combination: text().notNull(),
    occasionKey: text(),
    notesSearch: text().notNull(),
    nameSearch: text().notNull(),
  },
  (table) => [index('wears_by_day').on(table.day, table.wornAt, table.id)],
);

export const wearLayers = sqliteTable(
  'wear_layers',
  {
    id: text().primaryKey(),
    wearId: text()
      .notNull()
      .references(() => wears.id, { onDelete: 'cascade' }),
    fragranceId: text()
      .notNull()
      .references(() => fragrances.id),
    position: integer().notNull(),
    sprays: integer().notNull(),
    // Derived, from the wear
    wornAt: integer().notNull(),
    day: text().notNull(),
    rating: integer(),
    longevityHours: real(),
  },
  (table) => [
    uniqueIndex('layers_by_wear').on(table.wearId, table.position),
    index('layers_by_fragrance').on(
      table.fragranceId,
      table.wornAt,
      table.day,
      table.sprays,
      table.rating,
      table.longevityHours,
    ),
  ],
);

export const occasions = sqliteTable('occasions', {
  id: text().primaryKey(),
  label: text().notNull(),
  sort: integer().notNull(),
  sortedAt: integer(),
  updatedAt: integer().notNull(),
});

export const settings = sqliteTable('settings', {
  key: text().primaryKey(),
  value: text().notNull(),
  updatedAt: integer().notNull(),
});

export const tombstones = sqliteTable('tombstones', {
  id: text().primaryKey(),
  kind: text({ enum: TOMBSTONE_KINDS }).notNull(),
  deletedAt: integer().notNull(),
});

/** What belongs to this device and stays out of backups, such as the date of the last one. */
export const deviceState = sqliteTable('device_state', {
  key: text().primaryKey(),
  value: text({ mode: 'json' }).notNull(),
});

/** The data as it was before a merge, replace, import or undo. */
export const undoCopies = sqliteTable('undo_copies', {
  id: integer().primaryKey({ autoIncrement: true }),
  createdAt: integer().notNull(),
  summary: text({ mode: 'json' }).notNull(),
});

/** A copy is kept in parts, so that no single value grows with the collection. */
export const undoCopyParts = sqliteTable(
  'undo_copy_parts',
  {
    id: integer().primaryKey(),
    copyId: integer()
      .notNull()
      .references(() => undoCopies.id, { onDelete: 'cascade' }),
    content: text().notNull(),
  },
  (table) => [index('parts_by_copy').on(table.copyId)],
);
