import { DAY, HOUR, openDevice } from '@test/device';
import { seededRandom } from '@test/random';

import { changeSprayRate, changeStatus } from '../fragrances/commands';
import { addCorrection, reverseEntry } from '../ledger/commands';
import { deleteWear } from '../wears/commands';
import { getOverview } from './overview';
import { declineRate } from './rate-offer';

async function bottle(values) {
  const device = await openDevice();
  const id = await device.add(values);
  async function correct(change) {
    const entryId = device.newId();
    await addCorrection(device.store, entryId, { fragranceId: id, reason: '', ...change });
    return entryId;
  }
  async function offer() {
    const today = new Date(device.clock.now).toISOString().slice(0, 10);
    return (await device.store.read((db) => getOverview(db, id, today))).rateOffer;
  }
  return { device, id, correct, offer, wear: (sprays) => device.wear({ [id]: sprays }) };
}

async function measuredAfter100Sprays(setBalance = 9300) {
  const used = await bottle();
  await used.wear(50);
  await used.wear(50);
  return { ...used, levelId: await used.correct({ setBalance }) };
}

test('100 sprays that took 7 ml are 0.07 ml a spray', async () => {
  const { offer, levelId } = await measuredAfter100Sprays();
  expect(await offer()).toEqual({ rate: 70, sprays: 100, used: 700, levelId });
});

test.each([
  ['agrees with the rate', 9020],
  ['is a refill', 10000],
  ['is a leak', 4000],
])('a level that %s offers nothing', async (_, level) => {
  expect(await (await measuredAfter100Sprays(level)).offer()).toBeNull();
});

test.each([
  ['used', ({ device, id }) => changeSprayRate(device.store, id, 70)],
  ['declined', ({ device, levelId }) => declineRate(device.store, levelId)],
  ['reversed with its level', ({ device, levelId }) => reverseEntry(device.store, levelId)],
  ['for a container that is gone', ({ device, id }) => changeStatus(device.store, [id], 'sold')],
  ['two days old', ({ device }) => (device.clock.now += 2 * DAY)],
])('an offer ends once it is %s', async (_, step) => {
  const measured = await measuredAfter100Sprays();
  await step(measured);
  expect(await measured.offer()).toBeNull();
});

test('in random histories the offer is what the person’s own tally gives', async () => {
  let offers = 0;
  for (let seed = 1; seed <= 25; seed++) {
    const { below, chance, pick } = seededRandom(seed);
    const size = pick([3000, 5000, 10000]);
    const sprayRate = pick([75, 100, 145]);
    let start = chance(0.5) ? size : size * 0.75;
    const { device, correct, offer, wear } = await bottle({
      size,
      sprayRate,
      initialAmount: start,
    });
    for (let round = 0; round < 3; round++) {
      let sprays = 0;
      let poured = 0;
      for (let step = below(9); step > 0; step--) {
        device.clock.now += below(30) * HOUR;
        const dose = 1 + below(20);
        const wearId = await wear(dose);
        if (chance(0.15)) await deleteWear(device.store, wearId);
        else sprays += dose;
        if (!chance(0.2)) continue;
        const change = pick([-60, -25, 40]);
        const entryId = await correct({ change });
        if (chance(0.3)) await reverseEntry(device.store, entryId);
        else poured += change;
      }
      const used = Math.min(
        start + poured,
        Math.round((sprays * pick([20, 60, 70, 100, 130])) / 10),
      );
      start += poured - used;
      await correct({ setBalance: start });

      const rate = Math.round((used * 2) / sprays) * 5;
      const enough = sprays >= 20 && (sprays * sprayRate) / 10 >= size / 20;
      const telling = Math.abs(rate - sprayRate) * 10 >= sprayRate && rate * 3 >= sprayRate;
      const expected = enough && telling ? expect.objectContaining({ rate, sprays, used }) : null;
      expect(await offer()).toEqual(expected);
      if (expected) offers++;
    }
  }
  expect(offers).toBeGreaterThan(15);
});
