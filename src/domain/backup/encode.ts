import { instantText, zonedInstantText } from '../days';
import type { Dataset, Fragrance, LedgerEntry, Wear } from '../model';
import { counter, inBatches, type OnProgress } from '../progress';

// Every key here is in alphabetical order, which makes JSON.stringify write the RFC 8785 form.

export type FileData = Record<string, object[]>;

function fragranceRecord(fragrance: Fragrance): object {
  return {
    acquiredOn: fragrance.acquiredOn,
    concentration: fragrance.concentration,
    createdAt: instantText(fragrance.createdAt),
    format: fragrance.format,
    house: fragrance.house,
    id: fragrance.id,
    mlPerSpray: fragrance.sprayRate / 1000,
    name: fragrance.name,
    notes: fragrance.notes,
    openedOn: fragrance.openedOn,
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
    measuredAt: entry.measuredAt === null ? undefined : instantText(entry.measuredAt),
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

/** The `data` of a version 2 file, and its canonical JSON. */
export async function encodeData(
  dataset: Dataset,
  onProgress: OnProgress,
): Promise<{ data: FileData; json: string }> {
  const { fragrances, entries, wears, occasions, settings, tombstones } = dataset;
  const onFinished = counter(onProgress, fragrances.length + entries.length + 2 * wears.length);
  const data: FileData = {};
  const sections: string[] = [];

  async function add<Item>(
    name: string,
    items: Item[],
    toRecords: (item: Item) => object | object[],
  ): Promise<void> {
    const records: object[] = (data[name] = []);
    const pieces: string[] = [];
    const addBatch = (batch: Item[]): void => {
      const encoded = batch.flatMap(toRecords);
      records.push(...encoded);
      pieces.push(JSON.stringify(encoded).slice(1, -1));
    };
    await inBatches(items, addBatch, onFinished);
    sections.push(`"${name}":[${pieces.filter(Boolean).join(',')}]`);
  }

  await add('fragrances', fragrances, fragranceRecord);
  await add('ledgerEntries', entries, entryRecord);
  await add('occasions', occasions, ({ id, label, sort, updatedAt }) => ({
    id,
    label,
    sort,
    updatedAt: instantText(updatedAt),
  }));
  await add('settings', settings, ({ key, updatedAt, value }) => ({
    key,
    updatedAt: instantText(updatedAt),
    value,
  }));
  await add('tombstones', tombstones, ({ deletedAt, id, kind }) => ({
    deletedAt: instantText(deletedAt),
    id,
    kind,
  }));
  await add('wearLayers', wears, layerRecords);
  await add('wears', wears, wearRecord);
  return { data, json: `{${sections.join(',')}}` };
}
