import { readdirSync } from 'node:fs';

import fc from 'fast-check';
import Papa from 'papaparse';

import { fragrancesCsv } from '@/domain/export/csv';
import { planImport } from '@/domain/import/plan/plan-import';
import type { ImportDraft } from '@/domain/import/rows/draft';
import { ROLES_OF_KIND } from '@/domain/import/vocabulary/roles';
import { atOnce } from '@test/at-once';
import { mergeInto } from '@test/backups';
import { DAY, openDevice, type TestDevice } from '@test/device';
import { draftFrom, sampleFile } from '@test/imports';
import { expectConsistent } from '@test/invariants';

import { eraseAllData } from '../backup/erase';
import { readExportedFragrances } from '../backup/export';
import { bringBackCopy } from '../backup/restore';
import { readUndoCopy } from '../backup/undo-copies';
import { changeStatus, changeTags, editFragrance, markFinished } from '../fragrances/commands';
import { deleteFragrance } from '../fragrances/delete';
import { rateScent } from '../fragrances/scent-commands';
import { reverseEntry } from '../ledger/commands';
import { importSheet } from './commands';

type File = string | Uint8Array;
type Said = Partial<ImportDraft>;

const NOW = Date.parse('2026-06-15T09:00:00Z');
const NOTHING_NEW = 'There is nothing new to import.';

let device: TestDevice;
beforeEach(async () => {
  device = await openDevice({ now: NOW });
});

async function planFor(file: File, said?: Said, on = device) {
  const context = { ...on.clock, newId: on.newId };
  return atOnce(planImport(await draftFrom(file, said), await on.data(), context));
}

async function bring(file: File, said?: Said, into = device) {
  const outcome = await importSheet(into.store, await draftFrom(file, said));
  expectConsistent(await into.data());
  return outcome;
}

const undo = async (copyId: number) =>
  bringBackCopy(device.store, await readUndoCopy(device.store, copyId, device.clock.zone));
const names = async () => (await device.data()).fragrances.map(({ name }) => name).sort();
const wornIds = async (file: string, said?: Said) =>
  (await planFor(file, said)).wears.map(({ layers }) => layers[0]!.fragranceId);
async function answering(file: string, answer: string) {
  const { questions } = await planFor(file);
  return { answers: Object.fromEntries(questions.map(({ id }) => [id, answer])) };
}

it('names the rows of a log that differ from their wears, which stay as they are', async () => {
  const log = (...rows: string[]) =>
    ['Date,House,Name,Sprays,Rating,Occasion,Notes']
      .concat(rows.map((cells, day) => `2026-03-1${day},Dior,Dune,${cells}`))
      .join('\n');
  const first = '3,4,Office,Soft';
  await bring(log(...Array(6).fill(first)));
  const edited = ['5,4,Office,Soft', '3,2,Office,Soft', '3,4,Date,Soft', '3,4,Office,Loud'];
  const { wears, problems } = await planFor(log(first, ',,,', ...edited));
  expect(wears).toEqual([]);
  expect(problems).toMatchObject([
    { message: expect.stringContaining('4 wears'), rows: [4, 5, 6, 7] },
  ]);
});

describe('beside a balance that came from the app’s own CSV, an old sheet', () => {
  const sheet = 'House,Name,Size (ml),Left (ml)\nDior,Dune,100,60';
  let other: TestDevice;
  beforeEach(async () => {
    await bring(sheet);
    device.clock.now += DAY;
    await device.wear({ [(await device.data()).fragrances[0]!.id]: 4 });
    const exported = await device.store.read(readExportedFragrances);
    other = await openDevice({ now: NOW + 2 * DAY });
    await bring(atOnce(fragrancesCsv(exported, device.clock.now)), {}, other);
  });
  const KEPT = {
    changed: [],
    problems: expect.arrayContaining([
      expect.objectContaining({ message: 'Yours keeps its own amount left.' }),
    ]),
  };

  it('gives no worn liquid back', async () => {
    expect(await planFor(sheet, {}, other)).toMatchObject(KEPT);
  });

  it('brings back no level that was reversed', async () => {
    const level = (await other.data()).entries.find((entry) => entry.level === 5960)!;
    await reverseEntry(other.store, level.id);
    expect(await planFor(sheet, {}, other)).toMatchObject(KEPT);
  });
});

describe('the whole identity is compared', () => {
  it('so a wear of a namesake that is not in the collection is new', async () => {
    device.clock.now = Date.parse('2026-03-10T12:00:00Z');
    await device.wear({ [await device.add({ house: 'Versace', name: 'Pour Homme' })]: 3 });
    const log = 'Date,House,Name\n2026-03-10,Gucci,Pour Homme\n2026-03-10,Versace,Pour Homme';
    expect((await bring(log)).tally).toMatchObject({ wears: 1, fragrances: 1, present: 1 });
  });

  it('so beside a bottle that is sold, a row that says Owned is new', async () => {
    await bring('House,Name,Size,Status\nDior,Dune,50,Sold');
    const { tally } = await bring('House,Name,Size,Status\nDior,Dune,50,Owned');
    expect(tally).toMatchObject({ fragrances: 1, present: 0 });
  });

  it('and of two purchases, the one that is missing is added', async () => {
    await device.add({
      house: 'Dior',
      name: 'Dune',
      concentration: null,
      acquiredOn: '2024-05-01',
    });
    const sheet = 'House,Name,Size,Bought\nDior,Dune,100,2019-02-01\nDior,Dune,100,2024-05-01';
    expect((await planFor(sheet)).fragrances).toMatchObject([{ row: 2 }]);
  });

  it.each([
    'House,Name,Size\nDior,Dune,50\nDior,Dune,50',
    'Date,Name\n2026-01-05,Dune\n2026-01-05,Dune',
  ])('and a row that is here can be added anyway: %j', async (file) => {
    await bring(file.slice(0, file.lastIndexOf('\n')));
    const { tally } = await bring(file, { anyway: [2] });
    expect(tally).toMatchObject({ changes: 2, present: 0 });
    const { fragrances, wears } = await device.data();
    expect(wears.length || fragrances.length).toBe(3);
  });
});

describe('a row is known by what the file said', () => {
  const SHEET = 'House,Name,Size\nCreed,Aventis,50\nDior,Dune,50\nCaron,Infini,30';
  const MENDS = { mends: { 2: ['Creed', 'Aventus', '50'], 3: null } };

  it('after it was mended or left out, and can still be added', async () => {
    await bring(SHEET, MENDS);
    const again = await planFor(`${SHEET}\nCaron,Yatagan,30`.replaceAll(',', ';'));
    expect(again).toMatchObject({ fragrances: [{ row: 5 }], questions: [] });
    expect(again.present.map(({ containers }) => containers.length)).toEqual([0, 0, 1]);
    await bring(SHEET, { anyway: [3] });
    expect(await names()).toEqual(['Aventus', 'Dune', 'Infini']);
  });

  it('when a mend was all that there was to import', async () => {
    await bring('House,Name,Size\nCreed,Aventus,50\nCaron,Infini,30');
    expect((await bring(SHEET, MENDS)).tally.changes).toBe(0);
    await expect(bring(SHEET)).rejects.toThrow(NOTHING_NEW);
  });

  it('when it took its house from a mended row above', async () => {
    const [sheet, answers] = ['House,Name\nDoir,Dune\n,Jules\n,Diorella', { 'blank:0': 'above' }];
    await bring(sheet, { answers, mends: { 2: ['Dior', 'Dune'] } });
    await expect(bring(sheet, { answers })).rejects.toThrow(NOTHING_NEW);
  });

  it('after its record was renamed or sold in the app', async () => {
    await bring(SHEET);
    const [first, second] = (await device.data()).fragrances;
    await editFragrance(device.store, first!.id, { ...first!, name: 'Another name' });
    await changeStatus(device.store, [second!.id], 'sold');
    await expect(bring(SHEET)).rejects.toThrow(NOTHING_NEW);
  });

  it.each([
    ['added by hand', () => device.add({ house: 'Dior', name: 'Dune', size: 5000 })],
    ['made for a wear', () => bring('Date,House,Name\n2026-01-05,Dior,Dune')],
  ])('after the record that it found, %s, was sold in the app', async (_, begin) => {
    await begin();
    const [dune] = (await device.data()).fragrances;
    await bring(SHEET);
    await changeStatus(device.store, [dune!.id], 'sold');
    await expect(bring(SHEET)).rejects.toThrow(NOTHING_NEW);
    const rebought = await planFor('House,Name,Size,Status\nDior,Dune,50,\nDior,Dune,50,sold');
    expect(rebought.fragrances).toMatchObject([{ row: 2 }]);
  });

  it('after the record that it found was renamed in the app', async () => {
    const id = await device.add({ house: 'Dior', name: 'Dune', size: 5000 });
    await bring(SHEET);
    const dune = (await device.data()).fragrances.find((one) => one.id === id)!;
    await editFragrance(device.store, id, { ...dune, house: 'CD', name: 'Sand' });
    await expect(bring(SHEET)).rejects.toThrow(NOTHING_NEW);
  });

  it('on a second device, and not after Undo or Erase', async () => {
    const { copyId } = await bring(SHEET, MENDS);
    const other = await openDevice({ seed: 2, now: NOW });
    await mergeInto(other, await device.data());
    await expect(bring(SHEET, {}, other)).rejects.toThrow(NOTHING_NEW);
    await eraseAllData(other.store);
    await undo(copyId);
    for (const on of [device, other]) {
      expect((await planFor(SHEET, {}, on)).fragrances).toHaveLength(3);
    }
  });

  it('while skipped wears are offered again once their fragrance is here', async () => {
    const log = 'Date,Name\n2026-01-05,Philosykos\n2026-01-06,Dune';
    const { key } = (await planFor(log)).openNames[0]!;
    await bring(log, { targets: { [key]: 'skip' } });
    await expect(bring(log)).rejects.toThrow(NOTHING_NEW);
    await device.add();
    expect((await bring(log)).tally).toMatchObject({ wears: 1, fragrances: 0 });
  });
});

describe('a person’s own sheet, updated and imported again', () => {
  const FIRST = {
    Status: 'Owned',
    Left: '40',
    Rating: '4',
    Opened: '',
    Tags: 'Sea',
    Notes: 'Warm',
  };
  const sheet = (edit: Partial<typeof FIRST> = {}) =>
    Papa.unparse([{ House: 'Dior', Name: 'Dune', Size: '50 ml', ...FIRST, ...edit }]);
  const record = async () => (await device.data()).fragrances[0]!;
  const notesOn = async (file: string) =>
    (await planFor(file)).problems.filter(({ row }) => row).map(({ message }) => message);
  let id: string;
  beforeEach(async () => {
    await bring(sheet());
    id = (await record()).id;
    device.clock.now += DAY;
  });

  it('changes the level and rating each time, and adds what else is new, with Undo', async () => {
    await bring(sheet({ Left: '35', Rating: '5' }));
    const before = await device.data();
    const later = { Left: '30', Rating: '3', Opened: '2026-01-02', Tags: 'Sand', Notes: 'Dry' };
    const { tally, copyId } = await bring(sheet(later));
    expect(tally).toMatchObject({ fragrances: 0, changed: 1 });
    expect(await record()).toMatchObject({
      rating: 3,
      openedOn: '2026-01-02',
      tags: ['Sea', 'Sand'],
      notes: 'Warm\nDry',
    });
    expect(await device.balance(id)).toBe(3000);
    await undo(copyId);
    expect(await device.data()).toEqual(before);
  });

  it('changes nothing a second time, whatever was worn or edited since', async () => {
    await bring(sheet({ Left: '30' }));
    await device.wear({ [id]: 4 });
    await rateScent(device.store, id, 2);
    await editFragrance(device.store, id, { ...(await record()), tags: [], notes: '' });
    for (const file of [sheet(), sheet({ Left: '30' })]) {
      expect(await planFor(file)).toMatchObject({ fragrances: [], changed: [] });
    }
    expect(await notesOn(sheet({ Left: '30' }))).toEqual([]);
    expect(await notesOn(sheet())).toEqual([
      'An earlier file said just this, so yours stays as it is.',
    ]);
  });

  it('gives back no wears for an amount left that is as it was', async () => {
    await device.wear({ [id]: 4 });
    await bring(sheet({ Rating: '5' }));
    expect(await device.balance(id)).toBe(3960);
  });

  it('lets a level and a rating that were set in the app stay, and says so', async () => {
    await markFinished(device.store, id, true);
    await rateScent(device.store, id, 2);
    const file = sheet({ Left: '30', Rating: '5' });
    expect((await planFor(file)).changed).toEqual([]);
    expect(await notesOn(file)).toEqual(['Yours keeps its own amount left and rating.']);
  });

  it.each([
    ['99', 9900],
    ['99.9', 9960],
  ])(
    'takes %s left for a bottle that was added by hand only if it is less',
    async (left, balance) => {
      const own = await device.add();
      await device.wear({ [own]: 4 });
      await bring(`House,Name,Size,Left,Rating\nDiptyque,Philosykos,100,${left},4`);
      expect(await device.balance(own)).toBe(balance);
    },
  );

  it('lets a date stay, and says so', async () => {
    await bring(sheet({ Opened: '2026-01-02' }));
    expect(await notesOn(sheet({ Opened: '2026-01-03' }))).toEqual(['Yours keeps its own dates.']);
  });

  it.each([
    ['same', ['sold']],
    ['other', ['owned', 'sold']],
  ])('asks whether a row that now says Sold is that bottle: %s', async (answer, statuses) => {
    const file = sheet({ Status: 'Sold' });
    await expect(bring(file)).rejects.toThrow('Answer the questions');
    await bring(file, await answering(file, answer));
    expect((await device.data()).fragrances.map(({ status }) => status).sort()).toEqual(statuses);
    await changeStatus(device.store, [id], 'owned');
    for (const again of [file, sheet()]) await expect(bring(again)).rejects.toThrow(NOTHING_NEW);
  });

  it('remembers a change that was left out', async () => {
    await bring(sheet({ Left: '30' }), { mends: { 2: null } });
    await expect(bring(sheet({ Left: '30' }))).rejects.toThrow(NOTHING_NEW);
  });

  it('brings back no tag or note from a cell that is as it was', async () => {
    await editFragrance(device.store, id, { ...(await record()), tags: ['Marine'], notes: 'Cool' });
    await bring(sheet({ Left: '30' }));
    expect(await record()).toMatchObject({ tags: ['Marine'], notes: 'Cool' });
  });

  it('keeps the level of a container whose size was corrected, and says so', async () => {
    await editFragrance(device.store, id, { ...(await record()), size: 10000 });
    const file = sheet({ Left: '30%' });
    expect((await planFor(file)).changed).toEqual([]);
    expect(await notesOn(file)).toEqual(['Yours keeps its own size and amount left.']);
  });

  describe('days later on a second device', () => {
    let other: TestDevice;
    beforeEach(async () => {
      other = await openDevice({ seed: 2, now: NOW + 5 * DAY });
      await mergeInto(other, await device.data());
    });

    it('takes away no edit in a merge for a level and a rating', async () => {
      await editFragrance(device.store, id, { ...(await record()), notes: 'A gift' });
      await bring(sheet({ Left: '30', Rating: '5' }), {}, other);
      await mergeInto(device, await other.data());
      expect(await record()).toMatchObject({ notes: 'A gift', rating: 5 });
      expect(await device.balance(id)).toBe(3000);
    });

    it('gives back none of the wears since the first device took it in', async () => {
      await device.wear({ [id]: 4 });
      await bring(sheet({ Left: '30' }));
      await device.wear({ [id]: 10 });
      await bring(sheet({ Left: '30' }), {}, other);
      const [mine, theirs] = [await device.data(), await other.data()];
      await Promise.all([mergeInto(device, theirs), mergeInto(other, mine)]);
      expect([await device.balance(id), await other.balance(id)]).toEqual([2900, 2900]);
    });
  });

  it('brings back no level that was reversed', async () => {
    const level = (await device.data()).entries.find(({ level }) => level === 4000)!;
    await reverseEntry(device.store, level.id);
    await bring(sheet({ Rating: '5' }));
    expect(await device.balance(id)).toBe(5000);
  });

  it('brings back no size that was cleared', async () => {
    await editFragrance(device.store, id, { ...(await record()), size: null });
    await expect(bring(sheet())).rejects.toThrow(NOTHING_NEW);
  });

  it('leaves a scent’s rating alone when only its decant’s level changes', async () => {
    const rows = (left: number) =>
      `House,Name,Size,Left,Rating\nCaron,Infini,30,20 ml,5\nCaron,Infini,5,${left} ml,3`;
    await bring(rows(4));
    expect((await planFor(rows(3))).changed).toMatchObject([
      { after: { rating: 5, balance: 300 } },
    ]);
  });

  it('asks about a row that now says Sold after its house was renamed', async () => {
    await editFragrance(device.store, id, { ...(await record()), house: 'Maison CD' });
    const file = sheet({ Status: 'Sold' });
    await bring(file, await answering(file, 'same'));
    expect((await device.data()).fragrances).toMatchObject([
      { house: 'Maison CD', status: 'sold' },
    ]);
    await expect(bring(file)).rejects.toThrow(NOTHING_NEW);
  });
});

describe('of two like bottles, with 10 and 100 ml left, a sheet changes the right one', () => {
  const sheet = (rows: string[]) =>
    ['House,Name,Size,Left (ml),Status', ...rows.map((row) => `Dior,Dune,100,${row}`)].join('\n');
  const FIRST = sheet(['10,Owned', '100,Owned']);

  it.each([
    ['a new order', ['100,Owned', '10,Owned'], [1000, 10000]],
    ['the first finished', ['0,Finished', '100,Owned'], [0, 10000]],
    ['the first finished and the second begun', ['0,Finished', '95,Owned'], [0, 9500]],
    ['the second sold', ['8,Owned', '100,Sold'], [800, 10000]],
    ['a new order and a new level', ['100,Owned', '5,Owned'], [500, 10000]],
    ['one at the level of the other', ['10,Owned', '10,Owned'], [1000, 1000]],
    ['a third above them', ['60,Owned', '10,Owned', '100,Owned'], [1000, 10000]],
  ])('with %s', async (_, rows, balances) => {
    const ids = (await planFor(FIRST)).fragrances.map(({ id }) => id);
    await bring(FIRST);
    const file = sheet(rows);
    await bring(file, await answering(file, 'same')).catch(({ message }) =>
      expect(message).toBe(NOTHING_NEW),
    );
    expect(await Promise.all(ids.map(device.balance))).toEqual(balances);
    expect((await device.data()).fragrances).toHaveLength(rows.length);
    for (const again of [file, FIRST]) await expect(bring(again)).rejects.toThrow(NOTHING_NEW);
  });

  it('below one that was finished from the start', async () => {
    const first = sheet(['0,Finished', '10,Owned', '100,Owned']);
    const ids = (await planFor(first)).fragrances.map(({ id }) => id);
    await bring(first);
    await bring(sheet(['0,Finished', '8,Owned', '95,Owned']));
    expect(await Promise.all(ids.map(device.balance))).toEqual([0, 800, 9500]);
  });
});

it('an edit wins a merge against a later import of the sheet on another device', async () => {
  const sheet = 'House,Name,Size\nDior,Dune,50';
  await bring(sheet);
  await changeStatus(device.store, [(await device.data()).fragrances[0]!.id], 'sold');
  const other = await openDevice({ seed: 2, now: NOW + DAY });
  await bring(sheet, {}, other);
  const [mine, theirs] = [await device.data(), await other.data()];
  await Promise.all([mergeInto(device, theirs), mergeInto(other, mine)]);
  for (const { data } of [device, other]) {
    expect((await data()).fragrances).toMatchObject([{ status: 'sold' }]);
  }
});

it('mends a field that the sheet has no column for', async () => {
  const typed: Record<string, string> = {
    house: 'Dior',
    size: '50 ml',
    status: 'Sold',
    tags: 'Sea',
  };
  const more = ROLES_OF_KIND.fragrances.map((role) => typed[role] ?? '');
  const mends = { 2: ['Dune', 'Warm', ...more] };
  const { fragrances, questions } = await planFor('Name,Notes\nDune,Warm\nOdd,\nOther,', { mends });
  expect(questions).toEqual([]);
  expect(fragrances.map(({ draft }) => draft)).toMatchObject([
    { house: 'Dior', size: 5000, status: 'sold', tags: ['Sea'], notes: 'Warm' },
    { house: 'Unknown house', size: null, status: 'owned' },
    { house: 'Unknown house' },
  ]);
});

describe('a name that nearly matches', () => {
  let santal: string;
  beforeEach(async () => {
    santal = await device.add({ house: 'Le Labo', name: 'Santal 33' });
  });

  it.each([
    'Date,Name\n2026-01-05,Santall 33',
    'Date,House,Name\n2026-01-05,Le Labo,Snatal 33',
    'Date,House,Name\n2026-01-05,Le Labbo,Santal 33',
    'Date,House,Name\n2026-01-05,Le Labo Fragrances,Santal 33',
  ])('is offered its match, and never added unasked: %j', async (log) => {
    await expect(bring(log)).rejects.toThrow('Answer the questions');
    expect((await planFor(log, await answering(log, 'other'))).fragrances).toHaveLength(1);
    await bring(log, await answering(log, 'same'));
    expect(await device.data()).toMatchObject({
      fragrances: [{ id: santal }],
      wears: [{ layers: [{ fragranceId: santal }] }],
    });
    await expect(bring(log)).rejects.toThrow(NOTHING_NEW);
  });

  it('in a collection is the record, or another container of its scent', async () => {
    const sheet = 'House,Name,Size\nLe Labo,Santall 33,100\nLe Labo,Santall 33,15';
    expect((await planFor(sheet)).questions).toHaveLength(1);
    await bring(sheet, await answering(sheet, 'same'));
    expect(await names()).toEqual(['Santal 33', 'Santal 33']);
    await expect(bring(sheet)).rejects.toThrow(NOTHING_NEW);
  });

  it('can be one that the log itself has more often', async () => {
    const log = 'Date,Name\n2026-01-04,Chegrui\n2026-01-05,Chergui\n2026-01-06,Chergui';
    await bring(log, await answering(log, 'same'));
    expect(await names()).toEqual(['Chergui', 'Santal 33']);
  });

  it.each(['Le Labo,Santal 26', 'Zara,Santal 33', 'Zara,Santall 33'])('is not %s', async (row) => {
    const plan = await planFor(`Date,House,Name\n2026-01-05,${row}`);
    expect(plan).toMatchObject({ questions: [], fragrances: [{ row: 2 }] });
  });
});

describe('a wear goes', () => {
  it('to its concentration and its house, and asks where several houses fit', async () => {
    const sauvage = (house: string, concentration: any) =>
      device.add({ house, name: 'Sauvage', concentration });
    const [clone, , edp] = [
      await sauvage('Atelier', 'edt'),
      await sauvage('Dior', 'edt'),
      await sauvage('Dior', 'edp'),
    ];
    const sure = 'Date,Name\n2026-01-05,Sauvage EDP\n2026-01-06,Dior Sauvage Eau de Parfum';
    expect(await wornIds(sure)).toEqual([edp, edp]);
    expect((await planFor(sure)).questions).toEqual([]);
    const other = await planFor('Date,House,Name\n2026-01-05,Atelier,Sauvage EDP');
    expect(other.fragrances).toMatchObject([{ draft: { house: 'Atelier', concentration: 'edp' } }]);
    const unsure = 'Date,Name\n2026-01-05,Sauvage EDT';
    await expect(bring(unsure)).rejects.toThrow('Answer the questions');
    expect(await wornIds(unsure, await answering(unsure, 'Atelier'))).toEqual([clone]);
  });

  it('to the container that was on the shelf that day', async () => {
    const bottle = await device.add({ acquiredOn: '2026-03-01' });
    const decant = await device.add({ format: 'decant', size: 500, acquiredOn: '2026-01-01' });
    const sample = await device.add({
      format: 'sample',
      size: 200,
      status: 'finished',
      acquiredOn: '2025-01-01',
      goneOn: '2025-06-01',
    });
    const days = ['2026-03-01', '2026-02-28', '2025-05-01', '2025-09-01', '2024-01-01'];
    const log = `Date,Name\n${days.map((day) => `${day},Philosykos`).join('\n')}`;
    expect(await wornIds(log)).toEqual([bottle, decant, sample, sample, bottle]);
  });
});

describe('the app’s own Fragrances CSV', () => {
  type Cells = Record<string, string>;
  let id: string;
  let exported: Cells[];
  const record = async () => (await device.data()).fragrances.find((one) => one.id === id)!;
  const file = (edit: Cells = {}, rows = exported) =>
    Papa.unparse(rows.map((row) => (row.ID === id ? { ...row, ...edit } : row)));
  /** As a German spreadsheet saves it. */
  const rewritten = (edit: Cells = {}) =>
    Papa.unparse(
      exported.map((row) =>
        Object.fromEntries(
          Object.entries(row.ID === id ? { ...row, ...edit } : row).map(([heading, cell]) => [
            heading,
            /^[\d.]+$/.test(cell)
              ? String(+cell).replace('.', ',')
              : cell.replace(/^(\d{4})-(\d\d)-(\d\d)$/, '$3.$2.$1').replace(/\n/g, '\r\n'),
          ]),
        ),
      ),
      { delimiter: ';' },
    );
  async function exportNow() {
    const csv = atOnce(
      fragrancesCsv(await device.store.read(readExportedFragrances), device.clock.now),
    );
    const text = Buffer.from(csv).toString().slice(1);
    exported = Papa.parse<Cells>(text, { header: true, skipEmptyLines: true }).data;
    device.clock.now += DAY;
  }

  beforeEach(async () => {
    id = await device.add({
      acquiredOn: '2025-03-24',
      tags: ['Fig'],
      notes: 'Green\nand dry',
      sprayRate: 75,
    });
    await device.add({ name: 'Tam Dao', size: 750, initialAmount: 525 });
    await rateScent(device.store, id, 3.5);
    device.clock.now += DAY;
    await device.wear({ [id]: 4 });
    await exportNow();
  });

  it('changes nothing unedited, however old it is and however it was saved', async () => {
    await device.wear({ [id]: 4 });
    await editFragrance(device.store, id, { ...(await record()), name: 'Figuier', size: 7500 });
    await rateScent(device.store, id, 5);
    for (const text of [file(), rewritten()]) {
      expect(await planFor(text)).toMatchObject({ changed: [], problems: [], questions: [] });
    }
  });

  it.each([file, rewritten])('applies the edited cells alone, once, with Undo', async (save) => {
    await changeTags(device.store, [id], { add: ['Summer'], remove: [] });
    const before = await device.data();
    const text = save({
      Name: 'Figuier',
      'My rating': '5',
      'Acquired on': '2025-03-25',
      Notes: '',
    });
    const { tally, copyId } = await bring(text);
    expect(tally).toMatchObject({ fragrances: 0, changed: 1, present: 1 });
    expect(await record()).toMatchObject({
      name: 'Figuier',
      rating: 5,
      acquiredOn: '2025-03-25',
      notes: '',
      tags: ['Fig', 'Summer'],
    });
    await expect(bring(text)).rejects.toThrow(NOTHING_NEW);
    await undo(copyId);
    expect(await device.data()).toEqual(before);
  });

  it('takes an edited balance as true at the export', async () => {
    await device.wear({ [id]: 4 });
    for (const [typed, balance] of [
      ['50', 4970],
      ['45', 4470],
      ['50', 4970],
    ] as const) {
      await bring(file({ 'Balance (ml)': typed }));
      expect(await device.balance(id)).toBe(balance);
    }
    await device.wear({ [id]: 4 });
    await expect(bring(file({ 'Balance (ml)': '50' }))).rejects.toThrow(NOTHING_NEW);
  });

  it('lets a later level stand, and says so', async () => {
    await markFinished(device.store, id, true);
    expect(await planFor(file({ 'Balance (ml)': '50' }))).toMatchObject({
      changed: [],
      problems: [{ row: 2, message: expect.stringContaining('level') }],
    });
  });

  it('makes a finished container owned when it holds liquid again', async () => {
    await markFinished(device.store, id, true);
    await exportNow();
    await bring(file({ 'Balance (ml)': '3' }));
    expect(await record()).toMatchObject({ status: 'owned', goneOn: null });
  });

  it('takes an edited size as the form does', async () => {
    await bring(file({ 'Size (ml)': '50' }));
    expect(await device.balance(id)).toBe(4970);
  });

  it('keeps the fields whose columns were deleted', async () => {
    const rows = exported.map(({ Tags, Notes, ...row }) => row);
    await bring(file({ Status: 'Sold' }, rows));
    expect(await record()).toMatchObject({
      status: 'sold',
      tags: ['Fig'],
      notes: 'Green\nand dry',
    });
  });

  it('adds a row that was copied and renamed', async () => {
    const text = Papa.unparse([{ ...exported[0], Name: 'Volutes' }, ...exported]);
    expect((await bring(text)).tally).toMatchObject({ fragrances: 1, changed: 0 });
    await expect(bring(text)).rejects.toThrow(NOTHING_NEW);
  });

  it('brings back a fragrance that was deleted since only if asked', async () => {
    await deleteFragrance(device.store, exported[1]!.ID!);
    await expect(bring(file())).rejects.toThrow(NOTHING_NEW);
    await bring(file(), { anyway: [3] });
    expect(await device.balance(exported[1]!.ID!)).toBe(525);
  });

  it('remembers a change that was left out', async () => {
    await bring(file({ Name: 'Figuier' }), { mends: { 2: null } });
    await expect(bring(file({ Name: 'Figuier' }))).rejects.toThrow(NOTHING_NEW);
  });

  it('without its Check, changes only a record that has not been edited since', async () => {
    const rows = exported.map(({ Check, ...row }) => row);
    await device.wear({ [id]: 4 });
    await bring(file({ Name: 'Figuier' }, rows));
    expect([(await record()).name, await device.balance(id)]).toEqual(['Figuier', 9940]);
    expect(await planFor(file({}, rows))).toMatchObject({
      changed: [],
      problems: [{ message: expect.stringContaining('no Check') }],
    });
  });
});

describe('importing a file twice adds nothing', () => {
  const mend = fc.record({
    row: fc.nat(),
    column: fc.nat(),
    text: fc.constantFrom(null, '', 'Dior', 'Dune', 'Aventus', '30', 'Sold', '2026-02-02'),
  });

  /** Takes each question's assumed answer, except that a name is what it nearly is. */
  async function answered(file: File, said: Said) {
    const answers: Record<string, string> = { ...said.answers };
    for (;;) {
      const { questions } = await planFor(file, { ...said, answers });
      const open = questions.filter(({ id }) => !(id in answers));
      if (!open.length) return answers;
      for (const { id, assumed } of open) answers[id] = assumed === 'other' ? 'same' : assumed;
    }
  }

  async function expectOnce(
    file: File,
    edits: (typeof mend extends fc.Arbitrary<infer M> ? M : never)[],
  ) {
    await eraseAllData(device.store);
    await device.add({ house: 'Dior', name: 'Dune', size: null });
    await device.add({ house: 'Creed', name: 'Aventus', size: 5000 });
    const { table, layout } = await draftFrom(file);
    const mends: Record<number, string[] | null> = {};
    for (const { row, column, text } of edits) {
      const { number, cells } = table.rows[row % table.rows.length]!;
      const at = column % (layout.roles.length + 2);
      mends[number] = text === null ? null : Object.assign([...cells], { [at]: text });
    }
    const bare = await answered(file, {});
    const answers = await answered(file, { answers: bare, mends });
    await bring(file, { answers, mends }).catch((error) => expect(error.message).toBe(NOTHING_NEW));
    for (const said of [{ answers }, { answers, mends }]) {
      expect(await planFor(file, said)).toMatchObject({ fragrances: [], changed: [], wears: [] });
    }
  }

  const runs = (numRuns: number) => ({
    seed: 14,
    endOnFailure: true,
    numRuns: Number(process.env.IMPORT_RUNS ?? numRuns),
  });

  it.each(
    // The workbooks with a far cell are refused or have no rows.
    readdirSync('test/fixtures/import').filter((name) => !name.startsWith('far-')),
  )('with or without mends: %s', async (name) => {
    await fc.assert(
      fc.asyncProperty(fc.array(mend, { maxLength: 3 }), (edits) =>
        expectOnce(sampleFile(name), edits),
      ),
      runs(2),
    );
  });

  const house = fc.constantFrom('Dior', 'dior', 'Creed', 'Christian Dior', '');
  const name = fc.constantFrom(
    'Dune',
    'Dune EDT',
    'Aventus',
    'Aventis',
    'Jules',
    'Dune + Jules',
    '',
  );
  const pick = (...texts: string[]) => fc.constantFrom(...texts);
  it.each([
    [
      'House,Name,Size,Status,Qty,Left,Rating',
      fc.tuple(
        house,
        name,
        pick('50', '5', ''),
        pick('', 'Sold'),
        pick('', '2'),
        pick('', '4 ml', '3 ml'),
        pick('', '4', '3'),
      ),
    ],
    [
      'Date,Time,House,Name,Sprays',
      fc.tuple(pick('2026-01-05', '2026-01-06'), pick('', '8:00'), house, name, pick('', '3')),
    ],
  ])('with or without mends: sheets of %s', async (headings, row) => {
    await fc.assert(
      fc.asyncProperty(
        fc
          .array<string[]>(row, { minLength: 3, maxLength: 9 })
          .filter((rows) => rows.every((cells) => cells[1] || cells[3])),
        fc.array(mend, { maxLength: 3 }),
        (rows, edits) => expectOnce([headings, ...rows].join('\n'), edits),
      ),
      runs(40),
    );
  });
});

it('matches 5,000 fragrances of one name by look-ups alone', async () => {
  const sheet = (from: number) =>
    `House,Name,Size\n${Array.from({ length: 5000 }, (_, n) => `House ${from + n},Vetiver,50`).join('\n')}`;
  await importSheet(device.store, await draftFrom(sheet(0)));
  const { fragrances, present } = await planFor(sheet(2500));
  expect([fragrances.length, present.length]).toEqual([2500, 2500]);
});
