import assert from 'node:assert/strict';

import fc from 'fast-check';

import { HOUR, type TestDevice } from '../device';
import { exportsOf, saidByExport, SHEETS, START, type SheetFile } from './files';
import { factsOf } from './notebook';
import { afterImport, afterMerge, afterStep, balancesIn, type State } from './oracle';
import { anyEvents, bringIn, dataAfter, expectSame, KEEP, merge, openDevices } from './play';
import { nth, pairOf, runStep, subjectsOf, type Step, type ValueOf } from './steps';
import { balances } from '../invariants';

const MINUTE = 60_000;
const hourOf = (time: number) => Math.floor(time / HOUR);

/**
 * The clocks are up to six minutes apart. A device that has just merged all that another did acts
 * seconds later, when its clock may say that it is earlier. One that has not acts in the next hour,
 * since nothing could tell in which order two such acts came.
 */
async function play(skews: number[], newDevice: boolean, events: ValueOf<typeof anyEvents>) {
  const devices = await openDevices(skews.length);
  const empty = { data: await devices[0].data(), book: { facts: {}, doses: {} } };
  const pasts: State[][] = devices.map(() => [empty]);
  const exported: SheetFile[][] = [];
  const levelHours = new Set<string>();
  const sharedHours = new Set<number>();
  let [now, actor] = [START + 4 * MINUTE, 0];
  let device: TestDevice;

  function actOn(index: number, informed = index === actor) {
    now = informed ? now + 5000 : (hourOf(now) + 1) * HOUR + 4 * MINUTE;
    if (informed && index !== actor) sharedHours.add(hourOf(now));
    [actor, device] = [index, devices[index]];
    device.clock.now = now + skews[index] * MINUTE - 1000;
    return pasts[index][0];
  }

  function record(state: State) {
    assert.deepEqual(balances(state.data), balancesIn(state));
    pasts[actor].unshift(state);
    for (const { kind, seen, container, time } of Object.values(state.book.facts)) {
      if (kind === 'level' || seen) levelHours.add(`${container} ${hourOf(time)}`);
    }
  }

  /** A wear that is placed by its time alone can't be told from a level of the same minutes. */
  const unclear = (container: string, wornAt: number) =>
    wornAt % HOUR < HOUR / 2 && levelHours.has(`${container} ${hourOf(wornAt)}`);

  async function take(index: number, step: Step) {
    const before = actOn(index);
    const { wear, doses } = subjectsOf(before.data, step);
    const keepsTime = wear && step.type === 'editLayers' && step.hoursAgo === null;
    const joins = (id: string) => !wear!.layers.some(({ fragranceId }) => fragranceId === id);
    if (keepsTime && Object.keys(doses).some((id) => joins(id) && unclear(id, wear.wornAt))) return;
    // Nor can the levels of one container be ordered among another's entries of the same minutes.
    const pair = 'undone' in step ? Object.values(pairOf(before.data, step)) : [];
    if (pair.some((id) => [...sharedHours].some((hour) => unclear(id, hour * HOUR)))) return;
    // Nor two levels from one file.
    const [one, other] = pair.map((id) =>
      factsOf(before.book, id).filter((f) => f.kind === 'level'),
    );
    if (one?.some(({ time }) => other.some((level) => level.time === time))) return;

    const asked = await runStep(device, step, before.data);
    const data = await dataAfter(device, before.data);
    if (!asked) return expectSame(data, before.data);
    const after = afterStep(before, step, data, now);
    record(after);
    assert.deepEqual(asked.sort(), after.reached.sort());
  }

  async function mergeFrom(index: number, from: number, age: number, keep: typeof KEEP) {
    const before = actOn(index, index === actor || (from === actor && age === 0));
    const backup = nth(pasts[from], age)!;
    const data = await merge(device, before.data, backup.data, keep);
    record(afterMerge(before, backup, data, now, keep.levels));
  }

  async function importFile(index: number, file: SheetFile, keepLevels: boolean) {
    const before = actOn(index, false);
    if (!(await bringIn(device, file.content, keepLevels))) return;
    record(afterImport(before, file.said, await dataAfter(device, before.data), now, keepLevels));
  }

  async function exportFrom(index: number) {
    const state = actOn(index, false);
    const clear = ({ layers, wornAt }) => !layers.some((l) => unclear(l.fragranceId, wornAt));
    const said = saidByExport(state, now);
    exported.push(
      (await exportsOf(device, clear)).map((content, file) => ({ content, said: said[file] })),
    );
    actOn(index, false);
  }

  for (const [name, initialAmount] of [
    ['Philosykos', null],
    ['Eau Duelle', 5000],
  ] as const) {
    const before = actOn(0);
    await device.add({ name, initialAmount });
    const step = { type: 'add', size: 10000, partUsed: !!initialAmount, rate: 100 } as const;
    record(afterStep(before, step, await device.data(), now));
  }
  await take(0, { type: 'wear', layers: [[0, 4]], hoursAgo: null, choice: 'keep' });
  const alike = newDevice ? devices.length - 1 : devices.length;
  for (let index = 1; index < alike; index++) await mergeFrom(index, 0, 0, KEEP);

  for (const { on, action } of events) {
    const index = (on ?? actor) % devices.length;
    if (action.type === 'step') await take(index, action.step);
    if (action.type === 'export') await exportFrom(index);
    if (action.type === 'sheet')
      await importFile(index, nth(SHEETS, action.file)!, action.keepLevels);
    if (action.type === 'merge') {
      await mergeFrom(index, action.from % devices.length, action.age, action.keep);
    }
    if (action.type === 'ownCsv') {
      if (exported.length === 0) await exportFrom((index + 1) % devices.length);
      const files = nth(exported, action.file)!.slice(action.withFragrances ? 0 : 1);
      for (const file of files) await importFile(index, file, action.keepLevels);
    }
  }

  for (let from = 1; from < devices.length; from++) await mergeFrom(0, from, 0, KEEP);
  for (const [id, balance] of Object.entries(balancesIn(pasts[0][0]))) {
    assert.deepEqual(await devices[0].balance(id), balance);
  }
  for (const { store } of devices) await store.close();
}

const skews = fc.array(fc.integer({ min: -3, max: 3 }), {
  minLength: 1,
  maxLength: 3,
  size: 'max',
});

export const trueClocks = fc.asyncProperty(skews, fc.boolean(), anyEvents, play);
