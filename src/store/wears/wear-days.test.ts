import { localTime } from '@/domain/time/days';
import { namedZone, openDevice } from '@test/device';

import { editWear } from './commands';
import { getWear } from './queries';
import { readMarks } from './wear-log';

async function traveller(zone, now) {
  const device = await openDevice({ now: Date.parse(now) });
  device.clock.zone = namedZone(zone);
  const bottle = await device.add();
  return {
    ...device,
    log: (when = null) => device.wear({ [bottle]: 1 }, { when }),
    async days() {
      const { days } = await device.store.read((db) =>
        readMarks(db, {}, '2000-01-01', '2099-12-31'),
      );
      return Object.fromEntries(Object.entries(days).map(([day, { wears }]) => [day, wears]));
    },
    async shown(id) {
      const { wornAt, utcOffset } = await device.store.read((db) => getWear(db, id));
      return { ...localTime(wornAt, utcOffset), utcOffset };
    },
  };
}

test('08:00 on 10 March in Tokyo stays 10 March in Los Angeles, through edits too', async () => {
  const it = await traveller('Asia/Tokyo', '2026-03-10T08:00:00+09:00');
  const wear = await it.log();
  it.clock.zone = namedZone('America/Los_Angeles');
  await editWear(it.store, wear, () => ({ rating: 4, when: { day: '2026-03-10', time: '08:00' } }));
  expect(await it.days()).toEqual({ '2026-03-10': 1 });
  await editWear(it.store, wear, () => ({ when: { day: '2026-03-10', time: '07:00' } }));
  expect(await it.shown(wear)).toEqual({ day: '2026-03-10', time: '07:00', utcOffset: 540 });
});

test('23:30 belongs to the local day, though it is tomorrow in UTC', async () => {
  const it = await traveller('America/New_York', '2026-01-15T23:30:00-05:00');
  await it.log();
  expect(await it.days()).toEqual({ '2026-01-15': 1 });
});

test('a wear dated or moved across a clock change takes that day’s offset', async () => {
  const it = await traveller('Europe/Berlin', '2026-03-30T12:00:00+02:00');
  const wear = await it.log({ day: '2026-03-28', time: '23:30' });
  expect(await it.shown(wear)).toEqual({ day: '2026-03-28', time: '23:30', utcOffset: 60 });
  await editWear(it.store, wear, () => ({ when: { day: '2026-03-29', time: '23:30' } }));
  expect(await it.shown(wear)).toEqual({ day: '2026-03-29', time: '23:30', utcOffset: 120 });
});

test('the future is refused, on edit only if the time changed', async () => {
  const it = await traveller('UTC', '2026-03-10T12:00:00Z');
  await expect(it.log({ day: '2026-03-10', time: '12:05' })).rejects.toThrow('in the future');
  const wear = await it.log();
  it.clock.now = Date.parse('2026-03-09T12:00:00Z');
  await editWear(it.store, wear, () => ({ rating: 5, when: { day: '2026-03-10', time: '12:00' } }));
  const moved = editWear(it.store, wear, () => ({ when: { day: '2026-03-10', time: '11:00' } }));
  await expect(moved).rejects.toThrow('in the future');
});

test('an edit is stamped after the last one even if the clock went back', async () => {
  const it = await traveller('UTC', '2026-03-10T12:00:00Z');
  const wear = await it.log();
  const [{ updatedAt }] = (await it.data()).wears;
  it.clock.now = 0;
  await editWear(it.store, wear, () => ({ rating: 3 }));
  expect((await it.data()).wears[0].updatedAt).toBe(updatedAt + 1);
});
