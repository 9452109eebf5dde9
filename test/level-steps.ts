import { fragrancesCsv, wearsCsv } from '@/domain/export/csv';
import { foldEdits } from '@/domain/ledger/ledger-view';
import { levelFix } from '@/domain/ledger/levels';
import { readExportedFragrances, readExportedWears } from '@/store/backup/export';
import { editFragrance } from '@/store/fragrances/commands';
import { getFragrance } from '@/store/fragrances/detail';
import { importSheet } from '@/store/import/commands';
import { addCorrection, reverseEntry } from '@/store/ledger/commands';
import { listLedger } from '@/store/ledger/lines';

import { atOnce } from './at-once';
import { mergeInto, sorted } from './backups';
import { fragranceDraft, HOUR, openDevice, type TestDevice } from './device';
import { draftFrom } from './imports';
import { expectConsistent } from './invariants';

export const LAST_WEEK = { when: { day: '2026-03-03', time: '08:00' } };

/** What a person does to one container on one device. */
export function handling(device: TestDevice, id: string) {
  const { store, newId } = device;
  async function correct(draft: object) {
    const entryId = newId();
    await addCorrection(store, entryId, { fragranceId: id, reason: '', ...draft } as never);
    return entryId;
  }
  const ledger = (limit = 500) => store.read((db) => listLedger(db, id, { limit }));
  return {
    ...device,
    id,
    ledger,
    left: () => device.balance(id),
    stock: async () => (await store.read((db) => getFragrance(db, id)))!,
    set: (setBalance: number, reason = '') => correct({ setBalance, reason }),
    spill: (amount: number) => correct({ change: -amount }),
    spray: (sprays: number, values = {}, choice?: 'keep' | 'change') =>
      device.wear({ [id]: sprays }, values, choice && { [id]: choice }),
    resize: (size: number | null) => editFragrance(store, id, fragranceDraft({ size }), true),
    reverse: (entryId: string, choice?: 'keep' | 'change') =>
      reverseEntry(store, entryId, true, choice && { [id]: choice }),
    /** Each line's change and balance, oldest first. */
    lines: async () =>
      foldEdits(await ledger())
        .flatMap((line) =>
          line.type === 'entry' ? [[line.row.change, line.row.balanceAfter]] : [],
        )
        .reverse(),
  };
}

export type Handling = ReturnType<typeof handling>;

/** A 100 ml bottle at 0.10 ml a spray, added full unless `values` say otherwise. */
export async function bottle(values = {}) {
  const device = await openDevice();
  return handling(device, await device.add(values));
}

/** A second device that starts alike. Its clock is an hour on, so what it does comes later. */
export async function twinOf(a: Handling) {
  const device = await openDevice({ now: a.clock.now + HOUR });
  await device.load(await a.data());
  return handling(device, a.id);
}

/** Merges each into the other as they stand, and returns the balance that both then have. */
export async function mergeBoth(a: Handling, b: Handling) {
  const [ofA, ofB] = [await a.data(), await b.data()];
  await mergeInto(a, ofB);
  await mergeInto(b, ofA);
  const data = await a.data();
  expectConsistent(data);
  expect(sorted(await b.data()).entries).toEqual(sorted(data).entries);
  expect(levelFix(data.entries.filter(({ fragranceId }) => fragranceId === a.id))).toEqual([]);
  return a.left();
}

export async function bring({ store }: TestDevice, file: string, keepLevels = true) {
  await importSheet(store, await draftFrom(file), { keepLevels });
}

export async function csvFiles({ store, clock }: TestDevice) {
  const now = (clock.now += 1000);
  const fragrances = fragrancesCsv(await store.read(readExportedFragrances), now);
  const wears = wearsCsv(await store.read(readExportedWears));
  return [fragrances, wears].map((file) => Buffer.from(atOnce(file)).toString());
}

/** A sheet of wears on the days up to 1 March 2026. */
export function olderWears(count: number, sprays: number) {
  const dayOf = (nth: number) => new Date(Date.UTC(2026, 2, 1 - nth)).toISOString().slice(0, 10);
  const rows = Array.from({ length: count }, (_, nth) => `${dayOf(nth)},Philosykos,${sprays}`);
  return ['Date,Name,Sprays', ...rows].join('\n');
}
