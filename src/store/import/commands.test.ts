import fc from 'fast-check';

import { fragrancesCsv, wearsCsv } from '@/domain/export/csv';
import { planImport } from '@/domain/import/plan/plan-import';
import { levelsReachedBy } from '@/domain/import/plan/records';
import type { ImportDraft } from '@/domain/import/rows/draft';
import { atOnce } from '@test/at-once';
import { namedZone, openDevice, type TestDevice } from '@test/device';
import { failStatement } from '@test/fakes/sqlite';
import { draftFrom, sampleFile } from '@test/imports';
import { expectConsistent } from '@test/invariants';
import { anyStep, runStep } from '@test/histories/steps';

import { readSnapshot } from '../backup/dataset';
import { readExportedFragrances, readExportedWears } from '../backup/export';
import { bringBackCopy } from '../backup/restore';
import { readUndoCopy } from '../backup/undo-copies';
import { deleteWear } from '../wears/commands';
import { importSheet } from './commands';

const NOW = Date.parse('2026-06-15T09:00:00Z');
const NOTHING_NEW = 'There is nothing new to import.';
const LOG = 'Date,Name,Sprays\n2026-01-05,Philosykos,4\n2026-01-06,Philosykos,6';

let device: TestDevice;
beforeEach(async () => {
  device = await openDevice({ now: NOW });
});

async function bring(file: string | Uint8Array, said?: Partial<ImportDraft>, into = device) {
  const outcome = await importSheet(into.store, await draftFrom(file, said));
  expectConsistent(await into.data());
  return outcome;
}

async function planFor(file: string) {
  const [data, context] = [await device.data(), { ...device.clock, newId: device.newId }];
  const plan = atOnce(planImport(await draftFrom(file), data, context));
  return { ...plan, levelsReached: atOnce(levelsReachedBy(plan, data, context)) };
}

const onlyBalance = async () => device.balance((await device.data()).fragrances[0]!.id);

describe('importing twice', () => {
  it.each([
    'german-excel.csv',
    'parfumo-export.csv',
    'plain-list.txt',
    'wide-sheet.csv',
    'wear-log.csv',
  ])('adds nothing from %s', async (name) => {
    await bring(sampleFile(name));
    await expect(bring(sampleFile(name))).rejects.toThrow(NOTHING_NEW);
  });

  it('keeps identical rows apart, and adds only the rows that a file has gained', async () => {
    const bottles = (count: number) => `House,Name,Size\n${'Dior,Dune,50\n'.repeat(count)}`;
    const wears = (count: number) => `Date,Name\n${'2026-01-05,Dune\n'.repeat(count)}`;
    expect((await bring(bottles(2))).tally).toMatchObject({ fragrances: 2 });
    expect((await bring(bottles(3))).tally).toMatchObject({ fragrances: 1, present: 2 });
    expect((await bring(wears(2))).tally).toMatchObject({ wears: 2 });
    expect((await bring(wears(3))).tally).toMatchObject({ wears: 1, present: 2 });
  });

  it('knows a fragrance from a line that says less, but not another size', async () => {
    await device.add();
    await expect(bring('DIPTYQUE - philosykos')).rejects.toThrow(NOTHING_NEW);
    expect((await bring('Diptyque - Philosykos 50ml')).tally.fragrances).toBe(1);
  });

  it('knows the wears of a name that was mapped by hand', async () => {
    const id = await device.add();
    const log = 'Date,Name\n2026-01-05,the fig one';
    const [{ key }] = (await planFor(log)).openNames as [any];
    await bring(log, { targets: { [key]: id } });
    expect(await device.balance(id)).toBe(9970);
    await expect(bring(log)).rejects.toThrow(NOTHING_NEW);
  });
});

describe('wear history', () => {
  it('matches whatever the case, accents and punctuation, and takes the usual dose', async () => {
    const id = await device.add({ house: 'Hermès', name: 'Terre d’Hermès' });
    await device.wear({ [id]: 5 });
    const { tally } = await bring(sampleFile('wear-log.csv'));
    expect(tally).toMatchObject({ wears: 4, fragrances: 2 });
    expect(await device.balance(id)).toBe(9900);
  });

  it('tells containers apart where the row does, and offers the choice where it doesn’t', async () => {
    const decant = await device.add({ format: 'decant', size: 500 });
    const bottle = await device.add();
    const { wears, openNames } = await planFor(
      'Date,Name\n2026-01-05,Philosykos (decant)\n2026-01-06,Diptyque Philosykos',
    );
    expect(wears.map(({ layers }) => layers[0]!.fragranceId)).toEqual([decant, bottle]);
    expect(openNames).toMatchObject([{ containers: [{ id: bottle }, { id: decant }], wears: 1 }]);
  });

  it('is dated in the device’s zone, and today’s never in the future', async () => {
    device.clock.zone = namedZone('America/Los_Angeles');
    await bring('Date,Name\n2026-01-05 8:10 PM,A\n2026-01-06,A\n2026-06-15,A');
    const times = (await device.data()).wears.map(({ wornAt }) =>
      new Date(wornAt).toISOString().slice(0, 16),
    );
    expect(times.sort()).toEqual(['2026-01-06T04:10', '2026-01-06T20:00', '2026-06-15T09:00']);
  });

  it('is taken out of a container that was added full', async () => {
    await bring('House,Name,Size\nDiptyque,Philosykos,100');
    await bring(LOG);
    expect(await onlyBalance()).toBe(9900);
  });

  it.each([
    ['an amount-left column', () => bring('House,Name,Size,Left\nDiptyque,Philosykos,100,60')],
    ['a container added part-used', () => device.add({ initialAmount: 6000 })],
  ])('is not taken twice out of %s', async (_, add) => {
    await add();
    expect((await planFor(LOG)).levelsReached).toBe(1);
    await bring(LOG);
    await bring('Date,Name\n2026-02-01,Philosykos');
    expect(await onlyBalance()).toBe(6000);
  });

  it('changes the measured level if the person says so', async () => {
    const id = await device.add({ initialAmount: 6000 });
    await importSheet(device.store, await draftFrom(LOG), { keepLevels: false });
    expect(await device.balance(id)).toBe(5900);
  });

  it.each([
    ['60', 6000],
    ['', 9900],
  ])(
    'can come before the collection, whose row with "%s" left completes the record',
    async (left, balance) => {
      await bring(LOG);
      const { tally } = await bring(`House,Name,Size,Left\nDiptyque,Philosykos,100,${left}`);
      expect(tally).toMatchObject({ fragrances: 0, changed: 1 });
      expect((await device.data()).fragrances).toMatchObject([{ house: 'Diptyque', size: 10000 }]);
      expect(await onlyBalance()).toBe(balance);
      await expect(bring(LOG)).rejects.toThrow(NOTHING_NEW);
    },
  );
});

it('refuses while a question is open', async () => {
  await expect(bring(sampleFile('ambiguous-dates.csv'))).rejects.toThrow('Answer the questions');
});

it('can be undone', async () => {
  await device.add();
  const before = await device.data();
  const { copyId } = await bring(LOG);
  await bringBackCopy(device.store, await readUndoCopy(device.store, copyId, device.clock.zone));
  expect(await device.data()).toEqual(before);
});

it('changes nothing, whichever statement fails', async () => {
  await device.add({ initialAmount: 6000 });
  const [before, draft] = [await device.data(), await draftFrom(`${LOG}\n2026-01-07,Dune,2`)];
  for (let nth = 1; ; nth++) {
    const fault = failStatement(nth);
    const failed = await importSheet(device.store, draft).then(
      () => false,
      () => true,
    );
    fault.cancel();
    if (!failed) return expect(nth).toBeGreaterThan(10);
    expect(await device.data()).toEqual(before);
  }
});

describe('the app’s own exports', () => {
  const exportsOf = async ({ store }: TestDevice) => ({
    fragrances: Buffer.from(
      atOnce(fragrancesCsv(await store.read(readExportedFragrances), Date.UTC(2030, 0))),
    ).toString(),
    wears: Buffer.from(atOnce(wearsCsv(await store.read(readExportedWears)))).toString(),
  });
  /** Less the time of the export, which is later for a file exported again. */
  const lines = (csv: string) =>
    csv
      .replace(/,2030-[^,]*Z(?=,\w+\r\n)/g, '')
      .split('\r\n')
      .sort();
  const tricky = fc
    .string({
      unit: fc.constantFrom(
        ...`='+-@",;|–\t é🌸`,
        '\n',
        ' EDP',
        ' (2 sprays)',
        'Total',
        'n/a',
        '5ml',
        'sep=;',
        '```',
      ),
      minLength: 1,
      maxLength: 5,
    })
    .filter((text) => text.trim() !== '');

  it('come back with the same fields, layers and balances', async () => {
    const anyText = fc.record({
      house: tricky,
      name: tricky,
      notes: tricky,
      tags: fc.array(tricky, { maxLength: 2 }),
    });
    await fc.assert(
      fc.asyncProperty(
        fc.array(anyText, { minLength: 1, maxLength: 3 }),
        fc.array(anyStep, { maxLength: 25, size: 'max' }),
        async (texts, steps) => {
          const [from, to] = [
            await openDevice(),
            await openDevice({ now: Date.parse('2031-01-01') }),
          ];
          from.clock.zone = namedZone('Asia/Kathmandu');
          for (const text of texts) {
            const id = await from.add({ ...text, initialAmount: 0 });
            await from.wear({ [id]: 4 }, { occasion: text.name, notes: text.notes });
          }
          for (const step of steps) await runStep(from, step);
          const sent = await exportsOf(from);
          fc.pre((await from.data()).wears.length > 0);

          await bring(sent.fragrances, {}, to);
          await bring(sent.wears, {}, to);
          const back = await exportsOf(to);
          expect(lines(back.fragrances)).toEqual(lines(sent.fragrances));
          expect(lines(back.wears)).toEqual(lines(sent.wears));
          for (const file of [sent.fragrances, sent.wears])
            await expect(bring(file, {}, from)).rejects.toThrow(NOTHING_NEW);
          await Promise.all([from.store.close(), to.store.close()]);
        },
      ),
      { seed: 6, numRuns: Number(process.env.IMPORT_RUNS ?? 40) },
    );
  });

  it('bring a deleted wear back above its tombstone', async () => {
    const wear = await device.wear({ [await device.add()]: 4 });
    const { wears } = await exportsOf(device);
    await deleteWear(device.store, wear);
    const [{ deletedAt }] = (await device.data()).tombstones as [any];
    await bring(wears);
    expect(await device.data()).toMatchObject({
      wears: [{ id: wear, updatedAt: deletedAt + 1 }],
      tombstones: [],
    });
    expect(await onlyBalance()).toBe(9960);
  });
});

it('takes an exported id in capitals as the id that a backup would make of it', async () => {
  const id = await device.add();
  const file = Buffer.from(
    atOnce(fragrancesCsv(await device.store.read(readExportedFragrances), 0)),
  );
  const other = await openDevice({ now: NOW });
  await bring(file.toString().replace(id, id.toUpperCase()), undefined, other);
  expect((await other.data()).fragrances).toMatchObject([{ id }]);
});

it('plans again if a fragrance was added since the preview', async () => {
  const draft = await draftFrom('House,Name\nDiptyque,Philosykos\nDior,Dune');
  const snapshot = await device.store.read((db) => readSnapshot(db));
  const plan = atOnce(planImport(draft, snapshot.data, { ...device.clock, newId: device.newId }));
  await device.add();
  const { tally } = await importSheet(device.store, draft, {
    previewed: { draft, snapshot, plan },
  });
  expect(tally).toMatchObject({ fragrances: 1, present: 1 });
});
