import { instantAtOffset } from '@/domain/time/days';
import type { FragranceDraft } from '@/domain/fragrances';
import type { Dataset } from '@/domain/model';
import type { Zone } from '@/domain/time/command-context';
import type { WearDraft } from '@/domain/wears/wears';
import { applyChanges, eraseDataset } from '@/store/db/apply-changes';
import { addFragrance } from '@/store/fragrances/commands';
import type { LevelChoices } from '@/store/ledger/commit';
import { logWear } from '@/store/wears/commands';
import { readDataset } from '@/store/backup/dataset';
import { getFragrance } from '@/store/fragrances/detail';
import { DATABASE_NAME, openStore } from '@/store/db/store';

import { seededRandom } from './random';

export const HOUR = 3_600_000;
export const DAY = 24 * HOUR;

/** A real time zone, whatever zone the tests run in. */
export function namedZone(timeZone: string): Zone {
  const clock = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  const offsetAt = (instant: number) =>
    Math.round((Date.parse(`${clock.format(instant).replace(' ', 'T')}Z`) - instant) / 60_000) || 0;
  return {
    offsetAt,
    instantAt(day, time) {
      const guess = instantAtOffset({ day, time }, offsetAt(instantAtOffset({ day, time }, 0)));
      return instantAtOffset({ day, time }, offsetAt(guess));
    },
  };
}

const UTC: Zone = {
  offsetAt: () => 0,
  instantAt: (day, time) => instantAtOffset({ day, time }, 0),
};

export function fragranceDraft(values: Partial<FragranceDraft> = {}): FragranceDraft {
  return {
    house: 'Diptyque',
    name: 'Philosykos',
    concentration: 'edp',
    format: 'bottle',
    size: 10000,
    status: 'owned',
    acquiredOn: null,
    openedOn: null,
    tags: [],
    notes: '',
    initialAmount: null,
    sprayRate: 100,
    ...values,
  };
}

/** `sprays` maps fragrance ids to their doses. */
export function wearDraft(sprays: Record<string, number>, values: Partial<WearDraft> = {}) {
  const layers = Object.entries(sprays).map(([fragranceId, n]) => ({ fragranceId, sprays: n }));
  const blank = { when: null, occasion: null, rating: null, longevityHours: null, notes: '' };
  return { ...blank, layers, ...values };
}

let devicesOpened = 0;

/** A store on real SQLite with a clock of its own, which steps a second at each command. */
export async function openDevice({
  name = ':memory:',
  now = Date.parse('2026-03-10T12:00:00Z'),
  seed = ++devicesOpened * 7919,
} = {}) {
  const clock = { now, zone: UTC };
  const newId = seededRandom(seed).uuid;
  const store = await openStore(name, {
    now: () => (clock.now += 1000),
    newId,
    zone: {
      offsetAt: (instant) => clock.zone.offsetAt(instant),
      instantAt: (day, time) => clock.zone.instantAt(day, time),
    },
  });
  return {
    store,
    clock,
    newId,
    data: () => store.read((db) => readDataset(db)),
    load: (data: Dataset) =>
      store.write(async (tx) => {
        await eraseDataset(tx);
        await applyChanges(tx, data);
      }),
    balance: async (id: string) => (await store.read((db) => getFragrance(db, id)))!.balance,
    async add(values?: Partial<FragranceDraft>) {
      const id = newId();
      await addFragrance(store, id, fragranceDraft(values));
      return id;
    },
    async wear(sprays: Record<string, number>, values?: Partial<WearDraft>, keep?: LevelChoices) {
      const id = newId();
      const { question } = await logWear(store, id, wearDraft(sprays, values), keep);
      if (question) throw new Error('The wear was not logged: it needs an answer about a level.');
      return id;
    },
  };
}

export type TestDevice = Awaited<ReturnType<typeof openDevice>>;

/** Fills the database that `renderApp` will open. The clock starts an hour ago, so that nothing is in the future. */
export async function prepareApp<Result>(prepare: (device: TestDevice) => Promise<Result>) {
  const device = await openDevice({ name: DATABASE_NAME, now: Date.now() - HOUR });
  const result = await prepare(device);
  await device.store.close();
  return result;
}
