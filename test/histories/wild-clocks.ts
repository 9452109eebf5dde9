import assert from 'node:assert/strict';
import { isDeepStrictEqual } from 'node:util';

import fc from 'fast-check';

import { mergeDatasets } from '@/domain/backup/merge/merge';
import type { Dataset } from '@/domain/model';
import { addCorrection } from '@/store/ledger/commands';

import { atOnce } from '../at-once';
import { sorted } from '../backups';
import { HOUR } from '../device';
import { exportsOf, SHEETS, START } from './files';
import {
  anyEvents,
  bringIn,
  dataAfter,
  DELETE,
  expectSame,
  KEEP,
  merge,
  openDevices,
} from './play';
import { nth, runStep, type ValueOf } from './steps';
import { balances, expectConsistent } from '../invariants';

const m = (a: Dataset, b: Dataset) => atOnce(mergeDatasets(a, b));

/** The order of three merges may leave other pairs of reversals, but not another sum. */
function outcome(data: Dataset, deleted: Set<string>) {
  const fragrances = data.fragrances.filter(({ id }) => !deleted.has(id));
  const rest = sorted({
    ...data,
    fragrances,
    entries: data.entries.filter((e) => !deleted.has(e.fragranceId) && e.cause !== 'merge'),
    tombstones: data.tombstones.filter(({ id }) => !deleted.has(id)),
  });
  return { ...rest, sums: balances({ ...data, fragrances }) };
}

function expectMergeLaws([a, b, c = a]: Dataset[], everDeleted: Set<string>) {
  expectSame(m(a, a), a);
  expectSame(m(a, b), m(b, a));
  expectSame(m(m(a, b), b), m(a, b));
  const [first, ...others] = [m(m(a, b), c), m(m(a, c), b), m(m(b, c), a)];
  expectConsistent(first);
  for (const other of others)
    assert.deepEqual(outcome(other, everDeleted), outcome(first, everDeleted));
}

/** Each clock starts `hours` off, and jumps by its `jumps` in turn, one at each event. */
async function play(
  clocks: { hours: number; jumps: number[] }[],
  events: ValueOf<typeof anyEvents>,
  keep: boolean,
) {
  const devices = await openDevices(clocks.length);
  clocks.forEach(({ hours }, index) => (devices[index].clock.now = START + hours * HOUR));
  const shared = await devices[0].add();
  await devices[0].add({ name: 'Eau Duelle', initialAmount: 5000 });
  await devices[0].wear({ [shared]: 4 });
  const common = await devices[0].data();
  for (const device of devices.slice(1)) await device.load(common);
  const pasts = devices.map(() => [common]);
  const everDeleted = new Set<string>();
  let exported = await exportsOf(devices[0]);
  let index = 0;

  for (const [count, { on, action }] of events.entries()) {
    index = (on ?? index) % devices.length;
    const [device, [before]] = [devices[index], pasts[index]];
    device.clock.now += nth(clocks[index].jumps, count)! * HOUR;
    if (action.type === 'step') await runStep(device, action.step, before);
    if (action.type === 'export') exported = await exportsOf(device);
    if (action.type === 'sheet') {
      await bringIn(device, nth(SHEETS, action.file)!.content, action.keepLevels);
    }
    if (action.type === 'ownCsv') {
      for (const file of exported) await bringIn(device, file, action.keepLevels);
    }
    const after =
      action.type === 'merge'
        ? await merge(device, before, nth(nth(pasts, action.from)!, action.age)!, action.keep)
        : await dataAfter(device, before);
    pasts[index].unshift(after);

    expectSame(m(after, before), after);
    if (action.type === 'step' && action.step.type === 'editNotes') {
      assert.deepEqual(balances(after), balances(before));
    }
    for (const { id, kind } of after.tombstones) if (kind === 'fragrance') everDeleted.add(id);
  }

  const latest = pasts.map((past) => past[0]);
  expectMergeLaws(latest, everDeleted);

  /** The first device hears from each other one, and then they all hear from it. */
  async function exchange(answers = KEEP) {
    for (const backup of latest.slice(1)) {
      latest[0] = await merge(devices[0], latest[0], backup, answers);
    }
    for (let other = 1; other < devices.length; other++) {
      latest[other] = await merge(devices[other], latest[other], latest[0], answers);
    }
  }
  const agree = () => latest.every((data) => isDeepStrictEqual(sorted(data), sorted(latest[0])));
  // Two people can each insist on a deletion that the other's rules out, so then one gives way.
  await exchange(keep ? KEEP : DELETE);
  if (!agree()) await exchange();
  for (const data of latest) expectSame(data, latest[0]);

  const { store, newId, wear, data } = devices[index];
  const expected = Object.fromEntries(latest[0].fragrances.map(({ id }) => [id, 4000]));
  for (const { id, sprayRate } of latest[0].fragrances) {
    await addCorrection(store, newId(), { fragranceId: id, reason: '', setBalance: 4000 });
    await wear({ [id]: 10 });
    expected[id] -= sprayRate;
  }
  latest[index] = await data();
  await exchange();
  for (const data of latest) assert.deepEqual(balances(data), expected);
  for (const device of devices) await device.store.close();
}

const hours = fc.oneof(fc.integer({ min: -48, max: 48 }), fc.constantFrom(-8760, 8760));
const jump = fc.oneof({ weight: 8, arbitrary: fc.constant(0) }, { weight: 1, arbitrary: hours });
const clock = fc.record({ hours, jumps: fc.array(jump, { minLength: 12, maxLength: 12 }) });

export const wildClocks = fc.asyncProperty(
  fc.array(clock, { minLength: 2, maxLength: 3 }),
  anyEvents,
  fc.boolean(),
  play,
);
