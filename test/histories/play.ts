import assert from 'node:assert/strict';
import fc from 'fast-check';

import { balancesAfter } from '@/domain/backup/merge/balances';
import { idsOfDropped } from '@/domain/backup/merge/deletions';
import { planMerge } from '@/domain/backup/merge/plan';
import type { Dataset } from '@/domain/model';
import { mergeBackup } from '@/store/backup/restore';
import { importSheet } from '@/store/import/commands';

import { atOnce } from '../at-once';
import { read, sorted, write } from '../backups';
import { openDevice, type TestDevice } from '../device';
import { draftFrom } from '../imports';
import { balances, expectConsistent, expectEntriesKept } from '../invariants';
import { isTracked, START, type SheetFile } from './files';
import { anyStep, kind, unlessRefused } from './steps';

// What the histories with true clocks and those with wild ones have in common.

const yesOrNo = fc.boolean();
const mostly = fc.constantFrom(true, true, false);
const answers = fc.record({ device: yesOrNo, backup: yesOrNo, levels: mostly });
export const KEEP = { device: true, backup: true, levels: true };
export const DELETE = { device: false, backup: false, levels: true };

export const anyEvents = fc.array(
  fc.record({
    /** Null for the device of the event before. */
    on: fc.option(fc.nat(5), { freq: 2 }),
    action: fc.oneof(
      kind(30, 'step', { step: anyStep }),
      // The backup is of any device, and may be several steps old.
      kind(9, 'merge', { from: fc.nat(5), age: fc.constantFrom(0, 0, 0, 1, 3), keep: answers }),
      kind(3, 'sheet', { file: fc.nat(5), keepLevels: mostly }),
      kind(1, 'export', {}),
      kind(2, 'ownCsv', { file: fc.nat(5), withFragrances: mostly, keepLevels: mostly }),
    ),
  }),
  { size: 'max', maxLength: 45 },
);

export const expectSame = (actual: Dataset, expected: Dataset) =>
  assert.deepEqual(sorted(actual), sorted(expected));

export function openDevices(count: number) {
  const open = (_: unknown, index: number) => openDevice({ seed: 1 + index * 104_729, now: START });
  return Promise.all(Array.from({ length: count }, open));
}

/** The data after an event, checked against the invariants. */
export async function dataAfter(device: TestDevice, before: Dataset) {
  const after = await device.data();
  expectConsistent(after);
  expectEntriesKept(before, after);
  return after;
}

/** Merges as a person does, from a file and after a preview, which must come true. */
export async function merge(
  device: TestDevice,
  before: Dataset,
  source: Dataset,
  keep: typeof KEEP,
) {
  const { data: backup } = await read(await write(source));
  expectSame(backup, source);
  const context = { ...device.clock, now: device.clock.now + 1000, newId: device.newId };
  const preview = (deleted: Set<string>) =>
    atOnce(planMerge({ device: before, backup }, deleted, context));
  const asked = preview(new Set());
  const sides = (['device', 'backup'] as const).filter((side) => !keep[side]);
  const questions = sides.flatMap((side) => [asked.dropped[side], asked.revived[side]]);
  const deleted = new Set(questions.flatMap(idsOfDropped));
  const plan = deleted.size > 0 ? preview(deleted) : asked;

  const choices = { deleted, keepLevels: keep.levels };
  await mergeBackup(device.store, { data: backup, createdAt: 0 }, choices);
  const after = await dataAfter(device, before);

  const remaining = new Set([...after.fragrances, ...after.wears].map(({ id }) => id));
  const records = [before, backup].flatMap((data) => [...data.fragrances, ...data.wears]);
  const lost = records.filter(({ id }) => !remaining.has(id) && !deleted.has(id));
  assert.deepEqual(lost, [], 'only what the person chose to delete is gone');

  const promised = { ...balances(backup), ...balances(before) };
  for (const change of balancesAfter(plan, keep.levels)) {
    promised[change.fragrance.id] = change.after.balance;
  }
  const actual = balances(after);
  for (const { id } of after.fragrances) {
    if (isTracked(after, id))
      assert.equal(actual[id], promised[id], 'the preview told the balance');
  }
  return after;
}

/** False if the import was refused, as one with nothing new is. */
export async function bringIn(
  device: TestDevice,
  content: SheetFile['content'],
  keepLevels: boolean,
) {
  const run = async () => importSheet(device.store, await draftFrom(content), { keepLevels });
  return (await unlessRefused(run)) !== null;
}
