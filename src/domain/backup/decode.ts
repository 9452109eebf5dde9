import type { Dataset, Wear } from '../model';
import type { Zone } from '../moment';
import { counter, inBatches, type OnProgress } from '../progress';
import { SETTING_KEYS } from '../settings';
import type { Envelope } from './envelope';
import { FieldFault } from './field-readers';
import { InconsistentData } from './format';
import { recordReaders, type FileLayer, type RecordReaders } from './records';

type Section = keyof RecordReaders;
type RecordOf<Name extends Section> = ReturnType<RecordReaders[Name]>;

const RECORD_NAMES: Record<Section, string> = {
  fragrances: 'Fragrance',
  ledgerEntries: 'Ledger entry',
  wears: 'Wear',
  wearLayers: 'Wear layer',
  occasions: 'Occasion',
  settings: 'Setting',
  tombstones: 'Deletion',
};
const MAX_QUOTED = 80;

function nameOf(section: Section, record: unknown): string {
  const { name, label, key, id } = Object(record) as Record<string, unknown>;
  const marks = [name ?? label ?? key, id].filter((mark) => typeof mark === 'string');
  return [RECORD_NAMES[section], ...marks.map((mark) => mark.slice(0, MAX_QUOTED))].join(' ');
}

function listsOf({ data, schemaVersion }: Omit<Envelope, 'createdAt'>): Record<Section, unknown[]> {
  const list = (section: Section, whenAbsent?: unknown[]): unknown[] => {
    const records = (Object(data) as Record<string, unknown>)[section] ?? whenAbsent;
    if (Array.isArray(records)) return records;
    throw new InconsistentData(`The list “${section}”`, 'It is missing.');
  };
  return {
    fragrances: list('fragrances'),
    ledgerEntries: list('ledgerEntries'),
    wears: list('wears'),
    wearLayers: list('wearLayers'),
    occasions: list('occasions', []),
    settings: list('settings', []).filter((record) => SETTING_KEYS.includes(Object(record).key)),
    tombstones: schemaVersion === 1 ? [] : list('tombstones', []),
  };
}

function attachLayers(wears: Wear[], layers: FileLayer[]): void {
  const wearsById = new Map(wears.map((wear) => [wear.id, wear]));
  layers.sort((a, b) => a.position - b.position);
  for (const { id, wearId, fragranceId, sprays } of layers) {
    const wear = wearsById.get(wearId);
    if (!wear) throw new InconsistentData(`Wear layer ${id}`, 'Its wear is missing.');
    wear.layers.push({ id, fragranceId, sprays });
  }
}

function firstOfEach<Item>(items: Item[], keyOf: (item: Item) => string): Item[] {
  const byKey = new Map<string, Item>();
  for (const item of items) if (!byKey.has(keyOf(item))) byKey.set(keyOf(item), item);
  return [...byKey.values()];
}

/** Reads each record by itself. How they fit together is for `integrity.ts`. */
export async function decodeData(
  envelope: Omit<Envelope, 'createdAt'>,
  zone: Zone,
  onProgress: OnProgress,
): Promise<Dataset> {
  const readers = recordReaders(envelope.schemaVersion, zone);
  const lists = listsOf(envelope);
  const total = Object.values(lists).reduce((count, list) => count + list.length, 0);
  const onFinished = counter(onProgress, total);

  async function decode<Name extends Section>(section: Name): Promise<RecordOf<Name>[]> {
    const decoded: RecordOf<Name>[] = [];
    const decodeRecord = (record: unknown): void => {
      try {
        decoded.push(readers[section](Object(record)) as RecordOf<Name>);
      } catch (error) {
        if (!(error instanceof FieldFault)) throw error;
        throw new InconsistentData(`${nameOf(section, record)}, ${error.field}`, error.message);
      }
    };
    await inBatches(lists[section], (batch) => batch.forEach(decodeRecord), onFinished);
    return decoded;
  }

  const dataset = {
    fragrances: await decode('fragrances'),
    entries: await decode('ledgerEntries'),
    wears: await decode('wears'),
    occasions: firstOfEach(await decode('occasions'), ({ id }) => id),
    settings: firstOfEach(await decode('settings'), ({ key }) => key),
    tombstones: await decode('tombstones'),
  };
  attachLayers(dataset.wears, await decode('wearLayers'));
  return dataset;
}
