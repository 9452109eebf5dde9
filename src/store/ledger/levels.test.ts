import { sizeLeavesLevelOpen } from '@/domain/ledger/size';
import { mergeInto } from '@test/backups';
import { DAY, HOUR, openDevice, wearDraft } from '@test/device';
import { recordStatements } from '@test/fakes/sqlite';
import {
  bottle,
  bring,
  csvFiles,
  handling,
  LAST_WEEK,
  mergeBoth,
  olderWears,
  twinOf,
} from '@test/level-steps';

import { decant } from '../fragrances/decant';
import { deleteWear, editWear, logWear, resprayWear } from '../wears/commands';
import { getStart } from './history';

const MINUTE = 60_000;
const UNASKED = { question: null };

const setDose = (it, wear, sprays, choice?) =>
  editWear(it.store, wear, () => wearDraft({ [it.id]: sprays }), choice && { [it.id]: choice });

describe('a corrected size', () => {
  test.each([
    ['the same on two devices counts once', (a) => a.resize(5000), 5000, 5000],
    ['gives way to a later one', (a) => a.resize(5000), 3000, 3000],
    ['is outranked by an earlier level', (a) => a.set(4000), 5000, 4000],
  ])('%s', async (_, onA, sizeOnB, left) => {
    const a = await bottle();
    const b = await twinOf(a);
    await onA(a);
    await b.resize(sizeOnB);
    expect(await mergeBoth(a, b)).toBe(left);
    expect((await a.stock()).capacity).toBe(sizeOnB);
  });

  async function resizeAsks(it, size) {
    const [start, before] = [await it.store.read((db) => getStart(db, it.id)), await it.stock()];
    await it.resize(size);
    return sizeLeavesLevelOpen(start, before.size, await it.stock());
  }

  test('of a container added ¾ full asks for the level, and sets the capacity', async () => {
    const it = await bottle({ initialAmount: 7500 });
    await it.spray(3);
    expect(await resizeAsks(it, 5000)).toBe(true);
    expect(await it.stock()).toMatchObject({ balance: 7470, capacity: 5000 });
  });

  test('entered after it was cleared does the same', async () => {
    const it = await bottle();
    expect(await resizeAsks(it, null)).toBe(false);
    expect(await resizeAsks(it, 3000)).toBe(true);
    expect(await it.stock()).toMatchObject({ balance: 3000, capacity: 3000, tracked: true });
  });

  test('of a container added full asks nothing, and earlier wears still draw on it', async () => {
    const it = await bottle();
    expect(await resizeAsks(it, 5000)).toBe(false);
    await it.spray(5, LAST_WEEK);
    expect(await it.left()).toBe(4950);
  });
});

describe('reversing', () => {
  test('a level that a newer one superseded asks nothing and moves nothing', async () => {
    const it = await bottle();
    const mistyped = await it.set(500);
    await it.set(5000);
    expect(await it.reverse(mistyped)).toEqual(UNASKED);
    expect(await it.left()).toBe(5000);
  });

  test('the older of two devices’ levels moves nothing', async () => {
    const a = await bottle();
    const b = await twinOf(a);
    const older = await a.set(5000);
    await b.set(5000);
    await mergeBoth(a, b);
    await a.reverse(older);
    expect(await a.left()).toBe(5000);
  });

  test.each([
    ['keep', 5000],
    ['change', 7000],
  ])('a spill from before a level asks, and "%s" gives %d', async (choice, left) => {
    const it = await bottle();
    const spill = await it.spill(2000);
    await it.set(5000);
    const { question } = await it.reverse(spill);
    expect(question).toMatchObject({ keptBalance: 5000, changedBalance: 7000 });
    await it.reverse(spill, choice);
    expect(await it.left()).toBe(left);
  });

  test('a decant from before a level asks', async () => {
    const it = await bottle();
    await decant(it.store, 'gift', { sourceId: it.id, amount: 1000, into: { type: 'givenAway' } });
    await it.set(10000);
    expect((await it.reverse('gift')).question).toMatchObject({ changedBalance: 11000 });
    await it.reverse('gift', 'keep');
    expect(await it.left()).toBe(10000);
  });

  test('a level takes its Change with it, out and back', async () => {
    const it = await bottle();
    const level = await it.set(5000);
    await it.spray(5, LAST_WEEK, 'change');
    await it.reverse(level);
    expect(await it.left()).toBe(9950);
    await it.reverse((await it.ledger())[0].id);
    expect(await it.left()).toBe(4950);
  });

  test('a level fix is refused', async () => {
    const it = await bottle({ initialAmount: 5000 });
    await it.spray(5, LAST_WEEK, 'keep');
    const fix = (await it.data()).entries.find(({ cause }) => cause === 'levelFix');
    await expect(it.reverse(fix.id)).rejects.toThrow('follows a measured level');
  });
});

describe('a container added with 50 ml left', () => {
  const partUsed = () => bottle({ initialAmount: 5000 });

  test('asks about each earlier wear, and quotes the amount that was entered', async () => {
    const it = await partUsed();
    const ask = () => logWear(it.store, 'late', wearDraft({ [it.id]: 5 }, LAST_WEEK));
    expect((await ask()).question).toMatchObject({ keptBalance: 5000, changedBalance: 4950 });
    await it.spray(5, LAST_WEEK, 'keep');
    await it.spray(5, LAST_WEEK, 'keep');
    expect(await it.left()).toBe(5000);
    await it.spray(5, LAST_WEEK, 'change');
    expect((await ask()).question).toMatchObject({ level: { level: 5000 }, keptBalance: 4950 });
  });

  test('is named by its format where another has the same name', async () => {
    const it = await partUsed();
    await it.add({ format: 'decant' });
    const { question } = await logWear(it.store, 'late', wearDraft({ [it.id]: 5 }, LAST_WEEK));
    expect(question.name).toBe('Philosykos (Bottle)');
  });

  test('asks when an imported older wear is deleted', async () => {
    const it = await partUsed();
    await bring(it, olderWears(3, 5));
    const [{ id }] = (await it.data()).wears;
    expect((await deleteWear(it.store, id)).question).toMatchObject({ changedBalance: 5050 });
    await deleteWear(it.store, id, { [it.id]: 'keep' });
    expect(await it.left()).toBe(5000);
  });

  test('keeps that when two devices import the same Wears CSV', async () => {
    const a = await partUsed();
    const [b, source] = [await twinOf(a), await twinOf(a)];
    await bring(source, olderWears(100, 5));
    const [, wears] = await csvFiles(source);
    await bring(a, wears);
    await bring(b, wears);
    expect(await mergeBoth(a, b)).toBe(5000);
  });

  test('converges when each device has written a different fix', async () => {
    const a = await partUsed();
    const b = await twinOf(a);
    await a.spray(4, LAST_WEEK, 'keep');
    await b.spray(4, LAST_WEEK, 'keep');
    await b.spray(7, LAST_WEEK, 'keep');
    expect(await mergeBoth(a, b)).toBe(5000);
  });
});

describe('an import', () => {
  test('of one sheet on two devices merges to one set of wears', async () => {
    const a = await bottle();
    const b = await twinOf(a);
    await bring(a, olderWears(100, 5));
    await bring(b, olderWears(100, 5));
    expect(await mergeBoth(a, b)).toBe(5000);
    expect((await a.data()).wears).toHaveLength(100);
  });

  test('on a second device undoes no edit or deletion made on the first', async () => {
    const a = await bottle();
    const b = await twinOf(a);
    await bring(a, olderWears(2, 5));
    const [edited, deleted] = (await a.data()).wears;
    await setDose(a, edited.id, 2);
    await deleteWear(a.store, deleted.id);
    await bring(b, olderWears(2, 5));
    await mergeInto(a, await b.data(), { deleted: [deleted.id] });
    expect(await a.left()).toBe(9980);
  });

  test('takes the liquid again for a wear that was deleted since the last one', async () => {
    const it = await bottle();
    await bring(it, olderWears(1, 5));
    await deleteWear(it.store, (await it.data()).wears[0].id);
    await bring(it, olderWears(1, 5));
    expect(await it.left()).toBe(9950);
  });

  test('of one collection on two devices merges to one, true as of the first', async () => {
    const sheet = 'House,Name,Size,Left (ml)\nDior,Dune,100,60\nDior,Dune,100,60';
    const [first, second] = [await openDevice(), await openDevice()];
    await bring(first, sheet);
    const a = handling(first, (await first.data()).fragrances[0].id);
    await a.spray(5);
    second.clock.now += DAY;
    await bring(second, sheet);
    expect(await mergeBoth(a, handling(second, a.id))).toBe(5950);
    expect((await a.data()).fragrances).toHaveLength(2);
  });

  test('behind a level that another device reverses comes off the start', async () => {
    const a = await bottle();
    const level = await a.set(5000);
    const b = await twinOf(a);
    await bring(b, olderWears(60, 5));
    await a.reverse(level);
    expect(await mergeBoth(a, b)).toBe(7000);
  });

  async function importedLater(edit = (file) => file) {
    const a = await bottle();
    await a.spray(5);
    const [fragrances, wears] = await csvFiles(a);
    for (let nth = 0; nth < 3; nth++) await a.spray(50);
    const b = handling(await openDevice({ now: a.clock.now + DAY }), a.id);
    await bring(b, edit(fragrances));
    await bring(b, wears);
    expect(await b.left()).toBe(9950);
    return mergeBoth(a, b);
  }

  test('of the app’s own CSVs never beats what was worn after the export', async () => {
    expect(await importedLater()).toBe(8450);
  });

  test('nor does one of an older CSV, which doesn’t say when it was exported', async () => {
    expect(await importedLater((file) => file.replace(/(,[^,]*){2}\r\n/g, '\r\n'))).toBe(8450);
  });

  test('once reversed, gives way to the part-used start that a merge brings', async () => {
    const a = await bottle({ initialAmount: 5000 });
    const [fragrances] = await csvFiles(a);
    const b = handling(await openDevice({ now: a.clock.now + DAY }), a.id);
    await bring(b, fragrances);
    await b.spray(1, LAST_WEEK, 'keep');
    await b.reverse((await b.data()).entries.find(({ reason }) => /^Imported/.test(reason)).id);
    expect(await mergeBoth(a, b)).toBe(5000);
  });
});

describe('with clocks that disagree', () => {
  test('the later level holds at once, though this clock hasn’t reached it', async () => {
    const a = await bottle();
    const b = await twinOf(a);
    a.clock.now += HOUR;
    b.clock.now = a.clock.now - 5 * MINUTE;
    await b.set(6000);
    await a.set(5000);
    await mergeInto(b, await a.data());
    expect(await b.left()).toBe(5000);
    await b.spray(3);
    expect(await b.left()).toBe(4970);
  });

  test('devices converge after a year’s jump, and a new level then holds', async () => {
    const a = await bottle();
    const b = await twinOf(a);
    a.clock.now += 365 * DAY;
    await a.set(8000);
    await a.spray(3);
    await b.set(4000);
    expect(await mergeBoth(a, b)).toBe(7970);
    await b.set(3000);
    const wear = await b.spray(2);
    expect(await setDose(b, wear, 4)).toEqual(UNASKED);
    expect(await mergeBoth(a, b)).toBe(2960);
  });
});

describe('a re-spray', () => {
  async function resprayed() {
    const it = await bottle();
    const wear = await it.spray(3);
    it.clock.now += 4 * HOUR;
    await it.set(5000);
    it.clock.now += 6 * HOUR;
    expect(await resprayWear(it.store, wear)).toEqual(UNASKED);
    return { ...it, worn: wear };
  }

  test('comes off a level that was set since the wear', async () => {
    const it = await resprayed();
    expect(await it.left()).toBe(4990);
    expect((await it.data()).wears[0].layers).toMatchObject([{ sprays: 4 }]);
  });

  test('stays off through an edit, and is the first to go when the dose is lowered', async () => {
    const it = await resprayed();
    await editWear(it.store, it.worn, () => LAST_WEEK);
    expect(await it.left()).toBe(4990);
    expect(await setDose(it, it.worn, 3)).toEqual(UNASKED);
    expect(await it.left()).toBe(5000);
    expect((await setDose(it, it.worn, 2)).question).toMatchObject({ changedBalance: 5010 });
  });

  test('is given back when the wear is deleted, whatever the answer', async () => {
    const it = await resprayed();
    const { question } = await deleteWear(it.store, it.worn);
    expect(question).toMatchObject({ keptBalance: 5000, changedBalance: 5030 });
  });

  test('comes off a level that only another device knew', async () => {
    const a = await bottle();
    const wear = await a.spray(3);
    const b = await twinOf(a);
    await b.set(5000);
    a.clock.now += 6 * HOUR;
    await resprayWear(a.store, wear);
    expect(await mergeBoth(a, b)).toBe(4990);
  });

  test('rounds with its wear, as one dose', async () => {
    const it = await bottle({ sprayRate: 75 });
    await resprayWear(it.store, await it.spray(3));
    expect(await it.left()).toBe(9970);
  });
});

describe('an edit of a wear’s details', () => {
  test('writes no entry', async () => {
    const it = await bottle();
    const wear = await it.spray(3);
    const { entries } = await it.data();
    await editWear(it.store, wear, () => ({ notes: 'Fig leaf', rating: 4 }));
    expect((await it.data()).entries).toEqual(entries);
  });

  test('that wins a merge against a changed dose takes its own dose', async () => {
    const a = await bottle();
    const wear = await a.spray(3);
    const b = await twinOf(a);
    await setDose(a, wear, 8);
    await editWear(b.store, wear, () => ({ notes: 'Fig leaf' }));
    expect(await mergeBoth(a, b)).toBe(9970);
  });

  test('that wins leaves a third device’s hand reversal standing', async () => {
    const a = await bottle();
    const wear = await a.spray(3);
    const b = await twinOf(a);
    const c = await twinOf(b);
    await a.reverse((await a.ledger())[0].id);
    await setDose(b, wear, 8);
    await editWear(c.store, wear, () => ({ notes: 'Fig leaf' }));
    await mergeBoth(b, c);
    expect(await mergeBoth(a, b)).toBe(10000);
  });
});

test('everyday commands never read a container’s whole ledger', async () => {
  const it = await bottle({ initialAmount: 5000 });
  await bring(it, olderWears(20, 5));
  const statements = recordStatements();
  const wear = await it.spray(3);
  await setDose(it, wear, 4);
  await it.set(4000);
  await resprayWear(it.store, wear);
  await it.spill(100);
  await deleteWear(it.store, await it.spray(2));
  const whole = /from "ledger_entries" where "ledger_entries"."fragranceId" = \?$/;
  expect(statements.filter(({ sql }) => whole.test(sql))).toEqual([]);
  await it.spray(2, LAST_WEEK, 'keep');
  expect(statements.filter(({ sql }) => whole.test(sql))).toHaveLength(1);
});
