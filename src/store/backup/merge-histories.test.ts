import fc from 'fast-check';
import { isDeepStrictEqual } from 'node:util';

import { balancesAfter } from '@/domain/backup/merge/balances';
import { idsOfDropped } from '@/domain/backup/merge/keep';
import { mergeDatasets } from '@/domain/backup/merge/merge';
import { planMerge } from '@/domain/backup/merge/plan';
import { occasionId } from '@/domain/ids';
import type { Dataset } from '@/domain/model';
import { atOnce } from '@test/at-once';
import { read, sorted, write } from '@test/backups';
import { HOUR, openDevice, type TestDevice } from '@test/device';
import { balances, expectConsistent, expectEntriesKept } from '@test/invariants';
import { anyStep, nth, runStep } from '@test/random-commands';

import { addOccasion, removeOccasion } from '../settings/occasions';
import { mergeBackup } from './restore';

const HISTORIES = Number(process.env.HISTORIES ?? 40);
/** A long run is cut into tests of this many, each with its own seed, to be repeated alone. */
const PER_SEED = 500;

const answers = fc.record({ device: fc.boolean(), backup: fc.boolean(), levels: fc.boolean() });
const KEEP = { device: true, backup: true, levels: true };
const DELETE = { device: false, backup: false, levels: true };

const anyEvent = fc.record({
  on: fc.nat(5),
  action: fc.oneof(
    { weight: 15, arbitrary: fc.record({ step: anyStep }) },
    {
      weight: 1,
      arbitrary: fc.record({ occasion: fc.constantFrom('Work', 'work', 'Gym', 'GYM') }),
    },
    // The backup is of any device, and may be several steps old.
    { weight: 4, arbitrary: fc.record({ from: fc.nat(5), age: fc.nat(3), keep: answers }) },
  ),
});

type Event = typeof anyEvent extends fc.Arbitrary<infer Value> ? Value : never;

const m = (a: Dataset, b: Dataset) => atOnce(mergeDatasets(a, b));

function expectSame(actual: Dataset, expected: Dataset) {
  // Jest's own comparison is slow, and is needed only to show a difference.
  const [left, right] = [sorted(actual), sorted(expected)];
  if (!isDeepStrictEqual(left, right)) expect(left).toEqual(right);
}

async function throughFile(source: Dataset) {
  const { data } = await read(await write(source));
  expectSame(data, source);
  return data;
}

function toggleOccasion({ store }: TestDevice, { occasions }: Dataset, label: string) {
  const saved = occasions.find(({ id }) => id === occasionId(label));
  return saved ? removeOccasion(store, saved.id) : addOccasion(store, label);
}

/** Merges as a person does, after a preview, which must come true. Returns the new data. */
async function merge(device: TestDevice, before: Dataset, backup: Dataset, keep: typeof KEEP) {
  const context = { ...device.clock, now: device.clock.now + 1000, newId: device.newId };
  const preview = (deleted: Set<string>) =>
    atOnce(planMerge({ device: before, backup }, deleted, context));
  const { dropped } = await preview(new Set());
  const sides = (['device', 'backup'] as const).filter((side) => !keep[side]);
  const deleted = new Set(sides.flatMap((side) => idsOfDropped(dropped[side])));
  const plan = await preview(deleted);
  const changedLevels = new Set(keep.levels ? [] : plan.drifts.map((drift) => drift.fragranceId));

  await mergeBackup(device.store, { data: backup, createdAt: 0 }, { deleted, changedLevels });
  const after = await device.data();

  const remaining = new Set([...after.fragrances, ...after.wears].map(({ id }) => id));
  const records = [before, backup].flatMap((data) => [...data.fragrances, ...data.wears]);
  expect(records.filter(({ id }) => !remaining.has(id) && !deleted.has(id))).toEqual([]);

  const promised = { ...balances(backup), ...balances(before) };
  for (const change of balancesAfter(plan, changedLevels)) {
    promised[change.fragrance.id] = change.after.balance;
  }
  const actual = balances(after);
  for (const { id, size } of after.fragrances) if (size) expect(actual[id]).toBe(promised[id]);
  return after;
}

function without(data: Dataset, ids: Set<string>): Dataset {
  return {
    ...data,
    fragrances: data.fragrances.filter(({ id }) => !ids.has(id)),
    entries: data.entries.filter(({ fragranceId }) => !ids.has(fragranceId)),
    tombstones: data.tombstones.filter(({ id }) => !ids.has(id)),
  };
}

function expectMergeLaws([a, b, c = a]: Dataset[], everDeleted: Set<string>) {
  expectSame(m(a, a), a);
  expectSame(m(a, b), m(b, a));
  expectSame(m(m(a, b), b), m(a, b));
  const [first, ...others] = [m(m(a, b), c), m(m(a, c), b), m(m(b, c), a)];
  expectConsistent(first);
  for (const other of others) expectSame(without(other, everDeleted), without(first, everDeleted));
}

async function play(clocks: number[], events: Event[], keep: boolean) {
  const start = Date.parse('2026-03-10T12:00:00Z');
  const devices = await Promise.all(
    clocks.map((hours, index) =>
      openDevice({ seed: 1 + index * 104_729, now: start + hours * HOUR }),
    ),
  );
  const shared = await devices[0].add();
  await devices[0].add();
  await devices[0].wear({ [shared]: 4 });
  const common = await devices[0].data();
  for (const device of devices.slice(1)) await device.load(common);
  const pasts = devices.map(() => [common]);
  const everDeleted = new Set<string>();

  for (const { on, action } of events) {
    const [device, past] = [nth(devices, on)!, nth(pasts, on)!];
    const before = past[0];
    if ('step' in action) await runStep(device, action.step, before);
    else if ('occasion' in action) await toggleOccasion(device, before, action.occasion);
    else {
      const backup = await throughFile(nth(nth(pasts, action.from)!, action.age)!);
      await merge(device, before, backup, action.keep);
    }
    const after = await device.data();
    past.unshift(after);

    expectConsistent(after);
    expectEntriesKept(before, after);
    expectSame(m(after, before), after);
    if ('step' in action && action.step.type === 'editNotes') {
      expect(balances(after)).toEqual(balances(before));
    }
    for (const { id, kind } of after.tombstones) if (kind === 'fragrance') everDeleted.add(id);
  }

  const latest = pasts.map((past) => past[0]);
  expectMergeLaws(latest, everDeleted);

  for (const device of devices) device.clock.now = start + 5000 * HOUR;
  for (let round = 0; round < 2; round++) {
    for (const [index, device] of devices.entries()) {
      for (const backup of latest.filter((_, other) => other !== index)) {
        latest[index] = await merge(device, latest[index], backup, keep ? KEEP : DELETE);
      }
    }
  }
  for (const data of latest) expectSame(data, latest[0]);
  for (const device of devices) await device.store.close();
}

const seeds = Array.from({ length: Math.ceil(HISTORIES / PER_SEED) }, (_, index) => index + 1);

test.each(seeds)(
  'devices with wrong clocks keep the invariants, and agree after exchanging backups (seed %i)',
  (seed) => {
    const clocks = fc.array(fc.integer({ min: -30, max: 30 }), { minLength: 2, maxLength: 3 });
    const events = fc.array(anyEvent, { size: 'max', maxLength: 50 });
    const numRuns = Math.min(PER_SEED, HISTORIES);
    return fc.assert(fc.asyncProperty(clocks, events, fc.boolean(), play), { seed, numRuns });
  },
  PER_SEED * 3000,
);
