import { joinBytes, utf8, type Bytes } from '@/lib/bytes';
import { eachBatch, type Work } from '@/lib/work';

import type { Dataset, Fragrance, Instant, LedgerEntry, Wear } from '../model';
import { instantText, zonedInstantText } from '../time/days';
import type { Section } from './records';

// Every key here is in alphabetical order, which makes JSON.stringify write the RFC 8785 form.

function optionalInstant(instant: Instant | null): string | undefined {
  return instant === null ? undefined : instantText(instant);
}

function fragranceRecord(fragrance: Fragrance): object {
  return {
    acquiredOn: fragrance.acquiredOn,
    color: fragrance.color ?? undefined,
    coloredAt: optionalInstant(fragrance.coloredAt),
    concentration: fragrance.concentration,
    createdAt: instantText(fragrance.createdAt),
    format: fragrance.format,
    goneOn: fragrance.goneOn ?? undefined,
    house: fragrance.house,
    id: fragrance.id,
    mlPerSpray: fragrance.sprayRate / 1000,
    name: fragrance.name,
    notes: fragrance.notes,
    openedOn: fragrance.openedOn,
    ratedAt: optionalInstant(fragrance.ratedAt),
    rating: fragrance.rating ?? undefined,
    sizeMl: fragrance.size === null ? null : fragrance.size / 100,
    status: fragrance.status,
    tags: fragrance.tags,
    updatedAt: instantText(fragrance.updatedAt),
  };
}

/** Entries are most of a file and most of their fields are empty, so those are left out. */
function entryRecord(entry: LedgerEntry): object {
  return {
    at: instantText(entry.at),
    cause: entry.cause ?? undefined,
    deltaMl: entry.delta / 100,
    fragranceId: entry.fragranceId,
    id: entry.id,
    kind: entry.kind,
    levelMl: entry.level === null ? undefined : entry.level / 100,
    linkedEntryId: entry.linkedEntryId ?? undefined,
    measuredAt: optionalInstant(entry.measuredAt),
    mlPerSpray: entry.sprayRate === null ? undefined : entry.sprayRate / 1000,
    reason: entry.reason ?? undefined,
    reversesEntryId: entry.reversesEntryId ?? undefined,
    sprays: entry.sprays ?? undefined,
    wearLayerId: entry.wearLayerId ?? undefined,
  };
}

function wearRecord(wear: Wear): object {
  return {
    createdAt: instantText(wear.createdAt),
    id: wear.id,
    longevityHours: wear.longevityHours,
    notes: wear.notes,
    occasion: wear.occasion,
    rating: wear.rating,
    updatedAt: instantText(wear.updatedAt),
    wornAt: zonedInstantText(wear.wornAt, wear.utcOffset),
  };
}

function layerRecords({ id: wearId, layers }: Wear): object[] {
  return layers.map(({ fragranceId, id, sprays }, index) => ({
    fragranceId,
    id,
    position: index + 1,
    sprays,
    wearId,
  }));
}

/** The canonical JSON of a file's `data`. `check` sees each record on its way there. */
export function* encodeData(
  dataset: Dataset,
  check?: (section: Section, records: object[]) => void,
): Work<Bytes> {
  const { fragrances, entries, wears, occasions, settings, tombstones } = dataset;
  const total = fragrances.length + entries.length + 2 * wears.length;
  const pieces: Bytes[] = [];
  let done = 0;

  function* add<Item>(
    section: Section,
    items: Item[],
    toRecords: (item: Item) => object | object[],
  ): Work {
    pieces.push(utf8(`${pieces.length > 0 ? '],' : '{'}"${section}":[`));
    let separator = '';
    const batches = eachBatch(items, (batch) => {
      const records = batch.flatMap(toRecords);
      done += batch.length;
      if (records.length === 0) return;
      check?.(section, records);
      pieces.push(utf8(separator + JSON.stringify(records).slice(1, -1)));
      separator = ',';
    });
    while (!batches.next().done) yield Math.min(1, done / Math.max(1, total));
  }

  yield* add('fragrances', fragrances, fragranceRecord);
  yield* add('ledgerEntries', entries, entryRecord);
  yield* add('occasions', occasions, ({ id, label, sort, sortedAt, updatedAt }) => ({
    id,
    label,
    sort,
    sortedAt: optionalInstant(sortedAt),
    updatedAt: instantText(updatedAt),
  }));
  yield* add('settings', settings, ({ key, updatedAt, value }) => ({
    key,
    updatedAt: instantText(updatedAt),
    value,
  }));
  yield* add('tombstones', tombstones, ({ deletedAt, id, kind }) => ({
    deletedAt: instantText(deletedAt),
    id,
    kind,
  }));
  yield* add('wearLayers', wears, layerRecords);
  yield* add('wears', wears, wearRecord);
  return yield* joinBytes([...pieces, utf8(']}')]);
}
