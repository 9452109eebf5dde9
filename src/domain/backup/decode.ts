import { each, keyedBy, type Work } from '@/lib/work';

import { MAX_LAYERS } from '../fields';
import { idOf } from '../ids';
import type { Dataset, Wear } from '../model';
import { SETTING_KEYS } from '../settings';
import { firstOfEach } from '../text/text';
import type { Zone } from '../time/command-context';
import type { Envelope } from './envelope';
import { FieldFault } from './field-readers';
import { InconsistentData } from './format';
import { recordReaders, type FileLayer, type RecordReaders, type Section } from './records';

type Lists = { [Name in Section]: ReturnType<RecordReaders[Name]>[] };

const RECORD_NAMES: Record<Section, string> = {
  fragrances: 'Fragrance',
  ledgerEntries: 'Ledger entry',
  wears: 'Wear',
  wearLayers: 'Wear layer',
  occasions: 'Occasion',
  settings: 'Setting',
  tombstones: 'Deletion',
};
const SECTIONS = Object.keys(RECORD_NAMES) as Section[];
const REQUIRED: Section[] = ['fragrances', 'ledgerEntries', 'wears', 'wearLayers'];
const MAX_QUOTED = 80;

function nameOf(section: Section, record: unknown): string {
  const { name, label, key, id } = Object(record) as Record<string, unknown>;
  const marks = [name ?? label ?? key, id].filter((mark) => typeof mark === 'string');
  return [RECORD_NAMES[section], ...marks.map((mark) => mark.slice(0, MAX_QUOTED))].join(' ');
}

function missingList(section: Section): InconsistentData {
  return new InconsistentData(`The list “${section}”`, 'It is missing.');
}

/** Reads one record by itself. Null for a setting that this app doesn't know. */
export function recordDecoder(
  schemaVersion: number,
  zone: Zone,
): (section: Section, record: unknown) => object | null {
  const readers = recordReaders(schemaVersion, zone);
  return (section, record) => {
    if (section === 'settings' && !SETTING_KEYS.includes(Object(record).key)) return null;
    try {
      return readers[section](Object(record));
    } catch (error) {
      if (!(error instanceof FieldFault)) throw error;
      throw new InconsistentData(`${nameOf(section, record)}, ${error.field}`, error.message);
    }
  };
}

function* attachLayers(wears: Wear[], layers: FileLayer[]): Work {
  const wearsById = yield* keyedBy(wears, idOf);
  layers.sort((a, b) => a.position - b.position);
  yield* each(layers, ({ id, wearId, fragranceId, sprays }) => {
    const wear = wearsById.get(wearId);
    if (!wear) throw new InconsistentData(`Wear layer ${id}`, 'Its wear is missing.');
    // One too many is enough to have the wear refused.
    if (wear.layers.length > MAX_LAYERS) return;
    // A push would reserve room for a dozen more, in each of 100,000 wears.
    wear.layers = wear.layers.concat({ id, fragranceId, sprays });
  });
}

/** Reads each record by itself. How they fit together is for `integrity.ts`. */
export function* decodeData({ schemaVersion, portions }: Envelope, zone: Zone): Work<Dataset> {
  const decode = recordDecoder(schemaVersion, zone);
  const sections = SECTIONS.filter((section) => schemaVersion > 1 || section !== 'tombstones');
  const found: Partial<Record<Section, object[]>> = {};
  for (const { data, reached } of portions) {
    for (const section of sections) {
      const records: unknown = Object(data)[section];
      if (records == null) continue;
      if (!Array.isArray(records)) throw missingList(section);
      const list = (found[section] ??= []);
      yield* each(records, (record) => {
        const decoded = decode(section, record);
        if (decoded) list.push(decoded);
      });
    }
    yield reached;
  }
  const missing = REQUIRED.find((section) => !found[section]);
  if (missing) throw missingList(missing);

  const lists = { occasions: [], settings: [], tombstones: [], ...found } as Lists;
  yield* attachLayers(lists.wears, lists.wearLayers);
  return {
    fragrances: lists.fragrances,
    entries: lists.ledgerEntries,
    wears: lists.wears,
    occasions: firstOfEach(lists.occasions, idOf),
    settings: firstOfEach(lists.settings, ({ key }) => key),
    tombstones: lists.tombstones,
  };
}
