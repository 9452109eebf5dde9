import * as z from 'zod';

import { fields, MAX_LAYERS } from '../fields';
import { occasionId } from '../ids';
import { ENTRY_CAUSES, ENTRY_KINDS, TOMBSTONE_KINDS } from '../model';
import type {
  Fragrance,
  LedgerEntry,
  Occasion,
  Setting,
  Tombstone,
  Wear,
  WearLayer,
} from '../model';
import type { Zone } from '../moment';
import { cleanText } from '../text';
import { parseInstant } from './instants';

export type FileLayer = WearLayer & { wearId: string; position: number };

export interface RecordSchemas {
  fragrances: z.ZodType<Fragrance>;
  ledgerEntries: z.ZodType<LedgerEntry>;
  /** Without their layers. */
  wears: z.ZodType<Wear>;
  wearLayers: z.ZodType<FileLayer>;
  occasions: z.ZodType<Occasion>;
  settings: z.ZodType<Setting>;
  tombstones: z.ZodType<Tombstone>;
}

/** Version 1 has no stamp on these. 1 beats a seeded default, and loses to any edit. */
const VERSION_1_STAMP = 1;
/** A balance has no limit, so neither has a correction. This only keeps sums exact. */
const MAX_ML = 10_000_000;

const id = z.guid('Not a UUID.').toLowerCase();

/**
 * Rounds half away from zero, so that an entry and its reversal stay opposites. The allowance is
 * for floats: 0.145 × 100 is a little under 14.5.
 */
function scaledBy(factor: number): z.ZodType<number> {
  return z
    .number()
    .min(-MAX_ML)
    .max(MAX_ML)
    .overwrite((ml) => Math.sign(ml) * Math.round(Math.abs(ml) * factor + 1e-6) + 0);
}

const amount = scaledBy(100);
const sprayRate = scaledBy(1000).pipe(fields.sprayRate);
const blank = z.string().refine((text) => !cleanText(text));

/** How each record of a file becomes the app's. An optional field may be null or absent. */
export function recordSchemas(version: number, zone: Zone): RecordSchemas {
  const written = z.string().transform((text, context) => {
    const parsed = parseInstant(text, zone);
    if (!parsed) context.addIssue({ code: 'custom', message: 'Not an ISO 8601 date and time.' });
    return parsed ?? z.NEVER;
  });
  const stamp =
    version === 1
      ? z
          .unknown()
          .optional()
          .transform(() => VERSION_1_STAMP)
      : written.transform(({ instant }) => instant);

  return {
    fragrances: z
      .object({
        id,
        house: fields.house,
        name: fields.name,
        concentration: fields.concentration.optional(),
        format: fields.format,
        sizeMl: amount.nullable().pipe(fields.size).optional(),
        status: fields.status,
        acquiredOn: fields.day.nullish(),
        openedOn: fields.day.nullish(),
        tags: fields.tags.nullish(),
        notes: fields.notes.nullish(),
        mlPerSpray: sprayRate,
        createdAt: written,
        updatedAt: written,
      })
      .transform((record) => ({
        id: record.id,
        house: record.house,
        name: record.name,
        concentration: record.concentration ?? null,
        format: record.format,
        size: record.sizeMl ?? null,
        status: record.status,
        acquiredOn: record.acquiredOn ?? null,
        openedOn: record.openedOn ?? null,
        tags: record.tags ?? [],
        notes: record.notes ?? '',
        sprayRate: record.mlPerSpray,
        createdAt: record.createdAt.instant,
        updatedAt: record.updatedAt.instant,
      })),
    ledgerEntries: z
      .object({
        id,
        fragranceId: id,
        kind: z.enum(ENTRY_KINDS),
        deltaMl: amount,
        at: written,
        reason: fields.reason.nullish(),
        cause: z.enum(ENTRY_CAUSES).nullish(),
        wearLayerId: id.nullish(),
        reversesEntryId: id.nullish(),
        sprays: fields.sprays.nullish(),
        mlPerSpray: sprayRate.nullish(),
        levelMl: amount.nullish(),
        measuredAt: written.nullish(),
        linkedEntryId: id.nullish(),
      })
      .transform((record) => ({
        id: record.id,
        fragranceId: record.fragranceId,
        kind: record.kind,
        delta: record.deltaMl,
        at: record.at.instant,
        reason: record.reason ?? null,
        cause: record.cause ?? null,
        wearLayerId: record.wearLayerId ?? null,
        reversesEntryId: (record.kind === 'reversal' && record.reversesEntryId) || null,
        sprays: record.sprays ?? null,
        sprayRate: record.mlPerSpray ?? null,
        level: record.levelMl ?? null,
        measuredAt: record.measuredAt?.instant ?? null,
        linkedEntryId: record.linkedEntryId ?? null,
      })),
    wears: z
      .object({
        id,
        wornAt: written,
        occasion: fields.occasion.or(blank).nullish(),
        rating: fields.rating.optional(),
        longevityHours: fields.longevityHours.optional(),
        notes: fields.notes.nullish(),
        createdAt: written,
        updatedAt: written,
      })
      .transform((record) => ({
        id: record.id,
        wornAt: record.wornAt.instant,
        utcOffset: record.wornAt.offset ?? zone.offsetAt(record.wornAt.instant),
        layers: [],
        occasion: record.occasion?.trim() || null,
        rating: record.rating ?? null,
        longevityHours: record.longevityHours ?? null,
        notes: record.notes ?? '',
        createdAt: record.createdAt.instant,
        updatedAt: record.updatedAt.instant,
      })),
    wearLayers: z.object({
      id,
      wearId: id,
      fragranceId: id,
      position: z.int().min(1).max(MAX_LAYERS),
      sprays: fields.sprays,
    }),
    occasions: z
      .object({ label: fields.occasion, sort: z.int(), updatedAt: stamp })
      .transform((record) => ({ id: occasionId(record.label), ...record })),
    settings: z.object({
      key: z.string(),
      value: z.string().overwrite(cleanText),
      updatedAt: stamp,
    }),
    tombstones: z.object({ id, kind: z.enum(TOMBSTONE_KINDS), deletedAt: stamp }),
  };
}
