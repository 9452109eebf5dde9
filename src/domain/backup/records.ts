import * as z from 'zod';

import { fields, MAX_LAYERS } from '../fields';
import { occasionId } from '../ids';
import { ENTRY_CAUSES, ENTRY_KINDS, TOMBSTONE_KINDS } from '../model';
import type {
  Fragrance,
  LedgerEntry,
  Occasion,
  ScentTraits,
  Setting,
  Tombstone,
  Wear,
  WearLayer,
} from '../model';
import type { Zone } from '../time/command-context';
import { mendedDay, MINUTE, utcMidnight, type ZonedInstant } from '../time/days';
import { cleanText } from '../text/text';
import { byRule, id, mlTimes, optional, refuse, required, type Reader } from './field-readers';
import { parseInstant, type WrittenInstant } from '../time/instants';

export type FileLayer = WearLayer & { wearId: string; position: number };

export interface RecordReaders {
  fragrances(record: object): Fragrance;
  ledgerEntries(record: object): LedgerEntry;
  /** Without its layers. */
  wears(record: object): Wear;
  wearLayers(record: object): FileLayer;
  occasions(record: object): Occasion;
  settings(record: object): Setting;
  tombstones(record: object): Tombstone;
}

export type Section = keyof RecordReaders;

/** Version 1 has no stamp on occasions and settings. 1 beats a default, and loses to any edit. */
const VERSION_1_STAMP = 1;

/** A wear's day has four digits for the year. */
const YEAR_0 = utcMidnight(0, 1, 1);
const YEAR_10000 = utcMidnight(10_000, 1, 1);

const amount = mlTimes(100);
const rate = mlTimes(1000);

const RULES = {
  ...fields,
  size: z.preprocess(amount, fields.size),
  sprayRate: z.preprocess(rate, fields.sprayRate),
  text: z.string().overwrite(cleanText),
  integer: z.int(),
  position: z.int().min(1).max(MAX_LAYERS),
  entryKind: z.enum(ENTRY_KINDS),
  cause: z.enum(ENTRY_CAUSES),
  tombstoneKind: z.enum(TOMBSTONE_KINDS),
};

type RuleReaders = { [Name in keyof typeof RULES]: Reader<z.output<(typeof RULES)[Name]>> };

/** How each record of one file becomes the app's. */
export function recordReaders(version: number, zone: Zone): RecordReaders {
  const as = Object.fromEntries(
    Object.entries(RULES).map(([name, rule]) => [name, byRule<unknown>(rule)]),
  ) as RuleReaders;
  const written: Reader<WrittenInstant> = (text) =>
    (typeof text === 'string' && parseInstant(text, zone)) ||
    refuse('Not an ISO 8601 date and time.');
  const instant: Reader<number> = (text) => written(text).instant;
  const wornTime: Reader<ZonedInstant> = (text) => {
    const { instant: wornAt, offset } = written(text);
    const utcOffset = offset ?? zone.offsetAt(wornAt);
    const onTheClock = wornAt + utcOffset * MINUTE;
    if (!(onTheClock >= YEAR_0 && onTheClock < YEAR_10000)) refuse('Its day is out of range.');
    return { wornAt, utcOffset };
  };
  const day: Reader<string> = (text) =>
    as.day(version < 3 && typeof text === 'string' ? mendedDay(text) : text);
  const occasionOrBlank: Reader<string | null> = (text) =>
    as.text(text) ? as.occasion(text) : null;
  const stampOf = (record: object): number =>
    version === 1 ? VERSION_1_STAMP : required(record, 'updatedAt', instant);
  const sinceVersion3 = (record: object): ScentTraits & Pick<Fragrance, 'goneOn'> => ({
    goneOn: optional(record, 'goneOn', as.day),
    rating: optional(record, 'rating', as.ownRating),
    ratedAt: optional(record, 'ratedAt', instant),
    color: optional(record, 'color', as.color),
    coloredAt: optional(record, 'coloredAt', instant),
  });

  return {
    fragrances: (record) => ({
      id: required(record, 'id', id),
      house: required(record, 'house', as.house),
      name: required(record, 'name', as.name),
      concentration: optional(record, 'concentration', as.concentration),
      format: required(record, 'format', as.format),
      size: optional(record, 'sizeMl', as.size),
      status: required(record, 'status', as.status),
      acquiredOn: optional(record, 'acquiredOn', day),
      openedOn: optional(record, 'openedOn', day),
      // An older file's fields by these names are another program's, and are ignored.
      ...sinceVersion3(version >= 3 ? record : {}),
      tags: optional(record, 'tags', as.tags) ?? [],
      notes: optional(record, 'notes', as.notes) ?? '',
      sprayRate: required(record, 'mlPerSpray', as.sprayRate),
      createdAt: required(record, 'createdAt', instant),
      updatedAt: required(record, 'updatedAt', instant),
    }),
    ledgerEntries(record) {
      const kind = required(record, 'kind', as.entryKind);
      return {
        id: required(record, 'id', id),
        fragranceId: required(record, 'fragranceId', id),
        kind,
        delta: required(record, 'deltaMl', amount),
        at: required(record, 'at', instant),
        reason: optional(record, 'reason', as.reason),
        cause: optional(record, 'cause', as.cause),
        wearLayerId: optional(record, 'wearLayerId', id),
        reversesEntryId: kind === 'reversal' ? required(record, 'reversesEntryId', id) : null,
        sprays: optional(record, 'sprays', as.sprays),
        sprayRate: optional(record, 'mlPerSpray', as.sprayRate),
        level: optional(record, 'levelMl', amount),
        measuredAt: optional(record, 'measuredAt', instant),
        linkedEntryId: optional(record, 'linkedEntryId', id),
      };
    },
    wears(record) {
      const worn = required(record, 'wornAt', wornTime);
      return {
        id: required(record, 'id', id),
        wornAt: worn.wornAt,
        utcOffset: worn.utcOffset,
        layers: [],
        occasion: optional(record, 'occasion', occasionOrBlank),
        rating: optional(record, 'rating', as.rating),
        longevityHours: optional(record, 'longevityHours', as.longevityHours),
        notes: optional(record, 'notes', as.notes) ?? '',
        createdAt: required(record, 'createdAt', instant),
        updatedAt: required(record, 'updatedAt', instant),
      };
    },
    wearLayers: (record) => ({
      id: required(record, 'id', id),
      wearId: required(record, 'wearId', id),
      fragranceId: required(record, 'fragranceId', id),
      position: required(record, 'position', as.position),
      sprays: required(record, 'sprays', as.sprays),
    }),
    occasions(record) {
      const label = required(record, 'label', as.occasion);
      const sort = required(record, 'sort', as.integer);
      const sortedAt = version >= 3 ? optional(record, 'sortedAt', instant) : null;
      return { id: occasionId(label), label, sort, sortedAt, updatedAt: stampOf(record) };
    },
    settings: (record) => ({
      key: required(record, 'key', as.text),
      value: required(record, 'value', as.text),
      updatedAt: stampOf(record),
    }),
    tombstones: (record) => ({
      id: required(record, 'id', id),
      kind: required(record, 'kind', as.tombstoneKind),
      deletedAt: required(record, 'deletedAt', instant),
    }),
  };
}
