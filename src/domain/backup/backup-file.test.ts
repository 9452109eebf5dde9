import canonicalize from 'canonicalize';
import fc from 'fast-check';

import { BACKUP_TIME, read, sealed, write } from '@test/backups';
import { namedZone, openDevice } from '@test/device';
import { balances } from '@test/invariants';
import { sampleData } from '@test/sample-data';

import type { Dataset } from '../model';
import { REFUSALS } from './format';
import { canonicalJson } from './json';

let data: Dataset;
let text: string;

beforeAll(async () => {
  const device = await openDevice();
  device.clock.zone = namedZone('Asia/Kolkata');
  const id = await device.add({ house: 'Hermès', notes: '"[{\\\n🌿', tags: ['fig'] });
  await device.wear({ [id]: 4 }, { rating: 5, longevityHours: 6.5, occasion: 'Work' });
  data = await device.data();
  data.occasions.length = 1;
  data.settings.push({ key: 'volumeUnit', value: 'floz', updatedAt: 5 });
  data.tombstones.push({ id: device.newId(), kind: 'wear', deletedAt: 7 });
  text = await write(data);
});

const refusalOf = (file: string | Uint8Array) =>
  read(file).then(
    () => 'accepted',
    (error) => error.message,
  );

test('a backup reads back as the data that it was made from', async () => {
  expect(await read(text)).toEqual({ createdAt: BACKUP_TIME, schemaVersion: 3, data, mended: 0 });
  const large = sampleData({ fragrances: 150, wears: 1200 });
  expect((await read(await write(large))).data).toEqual(large);
});

describe('a large file, which is parsed in portions,', () => {
  const SEAMS = ['},{', '},{"id":"', '}],"wears":[{', '🌿},{'];
  const large = sampleData({ fragrances: 300, wears: 600 });

  test('is canonical across the batches that it was written in', async () => {
    const file = await write(large);
    expect(file.endsWith(`"data":${canonicalize(JSON.parse(file).data)}}\n`)).toBe(true);
  });

  test('is never parsed whole', async () => {
    const file = await write(large);
    const parse = jest.spyOn(JSON, 'parse');
    await read(file);
    expect(Math.max(...parse.mock.calls.map(([json]) => json.length))).toBeLessThan(
      file.length / 5,
    );
    parse.mockRestore();
  });

  test.each(SEAMS)('keeps notes that look like its seams: %s', async (seam) => {
    const fragrances = large.fragrances.map((one) => ({ ...one, notes: seam.repeat(100) }));
    const wears = large.wears.map((one) => ({ ...one, notes: seam }));
    const data = { ...large, fragrances, wears };
    expect((await read(await write(data))).data).toEqual(data);
  });

  test('may have unknown lists, and unknown fields that hold lists', async () => {
    const { data } = JSON.parse(await write(large));
    for (const wear of data.wears) wear.photos = Array(20).fill({ at: 1 });
    data.shelves = Array(20_000).fill({ id: 1 });
    const { data: _, ...header } = JSON.parse(sealed(data, 3));
    const file = `${JSON.stringify(header).slice(0, -1)},"data":${canonicalize(data)}}\n`;
    expect((await read(file)).data).toEqual(large);
  });
});

test('the hashes are the ones that another program would work out', () => {
  const file = JSON.parse(text.replace('09:30:00.000Z', '09:30:00Z'));
  expect(text).toContain(`"data":${canonicalize(file.data)}}`);
  expect(JSON.parse(sealed(file.data, 2)).sha256).toBe(file.sha256);
  expect(file.data.wears[0].wornAt).toBe('2026-03-10T17:30:02.000+05:30');
  expect(file.data.ledgerEntries.map(({ deltaMl }) => deltaMl)).toEqual([100, -0.4]);
});

test('the quick way to canonical JSON agrees with the library', () => {
  const inAnyOrder = (value: unknown) => {
    const expected = canonicalize(value)!;
    expect(canonicalJson(value)).toBe(expected);
    expect(canonicalJson(JSON.parse(expected))).toBe(expected);
  };
  fc.assert(fc.property(fc.jsonValue({ stringUnit: 'grapheme' }), inAnyOrder), { seed: 1 });
  inAnyOrder({ 10: 1, 9: 2, a: 3 });
});

test('every one-character edit that changes the content is refused as damage', async () => {
  const contentOf = (file: string) => {
    try {
      return canonicalize(JSON.parse(file));
    } catch {
      return null;
    }
  };
  const original = contentOf(text);
  const wrong: string[] = [];
  for (let at = 0; at < text.length; at++) {
    const [before, after] = [text.slice(0, at), text.slice(at + 1)];
    const neighbour = String.fromCharCode(text.charCodeAt(at) ^ 1);
    const replacements = ['', neighbour, '1', '3', '"', '[', ' ', `0${text[at]}`, `\\${text[at]}`];
    for (const replacement of replacements) {
      const edited = Buffer.from(before + replacement + after);
      const expected = contentOf(edited.toString()) === original ? 'accepted' : REFUSALS.damaged;
      if ((await refusalOf(edited)) !== expected) wrong.push(`${at}: ${replacement}`);
    }
  }
  expect(wrong).toEqual([]);
});

test('a file cut short at any point is refused as damage', async () => {
  const refusals = new Set();
  for (let end = 1; end < text.trimEnd().length; end++) {
    refusals.add(await refusalOf(text.slice(0, end)));
  }
  expect([...refusals]).toEqual([REFUSALS.damaged]);
});

test('a file saved again by an editor restores the same', async () => {
  const indented = JSON.stringify(JSON.parse(text), null, '\t').replace(/\n/g, '\r\n');
  const reordered = JSON.stringify(JSON.parse(text), (_, value) =>
    value?.constructor === Object ? Object.fromEntries(Object.entries(value).reverse()) : value,
  );
  for (const file of [
    Buffer.from(`\uFEFF${indented}`),
    Buffer.from(`\uFEFF${text}`, 'utf16le'),
    Buffer.from(reordered),
    Buffer.from(text.replace('è', '\\u00e8').replace('-0.4', '-4.0e-1')),
  ]) {
    expect((await read(file)).data).toEqual(data);
  }
});

test.each([
  ['an empty file', '', REFUSALS.empty],
  ['blank lines', '\uFEFF \r\n', REFUSALS.empty],
  ['a CSV', 'House,Name\nDior,"Homme"\n', REFUSALS.foreign],
  ['a photo', Uint8Array.of(0xff, 0xd8, 0xff, 0xe0, 0, 0x10), REFUSALS.foreign],
  ['rich text', '{\\rtf1\\ansi}', REFUSALS.foreign],
  ['another app’s JSON', '{"format":"other","data":{"notes":[]}}', REFUSALS.foreign],
  ['a JSON list', '[1,2]', REFUSALS.foreign],
  ['a newer version', sealed({ shelves: [] }, 4), REFUSALS.newer],
  ['version 0', sealed({}, 0), REFUSALS.damaged],
  ['version 2 without its header hash', sealed({}, 2).replace('header', 'x'), REFUSALS.damaged],
  ['version 1 without its hash', sealed({}, 1).replace('sha256', 'x'), REFUSALS.damaged],
])('%s gets its own message', async (_, content, message) => {
  expect(await refusalOf(Buffer.from(content))).toBe(message);
});

test('absurd nesting is refused unparsed, and brackets in a note are not nesting', async () => {
  const parse = jest.spyOn(JSON, 'parse');
  expect(await refusalOf('['.repeat(5e6))).toBe(REFUSALS.foreign);
  expect(await refusalOf(`{"data":${'[[],{"a":'.repeat(1e6)}`)).toBe(REFUSALS.damaged);
  expect(parse).not.toHaveBeenCalled();
  parse.mockRestore();

  const fragrances = [{ ...data.fragrances[0], notes: '\\"[{'.repeat(500) }];
  expect((await read(await write({ ...data, fragrances }))).data.fragrances).toEqual(fragrances);
});

describe('a well-hashed file with inconsistent records', () => {
  const OTHER = '00000000-0000-4000-8000-000000000001';
  const ANOTHER = '00000000-0000-4000-8000-000000000002';
  const reversal = (target, values = {}) => ({
    ...target,
    id: OTHER,
    kind: 'reversal',
    deltaMl: -target.deltaMl,
    reversesEntryId: target.id,
    ...values,
  });
  const edited = (edit: (file) => unknown) => {
    const file = JSON.parse(text).data;
    const [initial, deduction] = file.ledgerEntries;
    edit({ ...file, file, entries: file.ledgerEntries, initial, deduction });
    return sealed(file, 2);
  };

  test.each<[RegExp, (file) => unknown]>([
    [/Wear of 2026-03-10 .* no layers/, (f) => f.wearLayers.pop()],
    [
      /Wear of .* same fragrance twice/,
      (f) => f.wearLayers.push({ ...f.wearLayers[0], id: OTHER }),
    ],
    [/Wear of .* fragrance is missing/, (f) => (f.wearLayers[0].fragranceId = OTHER)],
    [/Wear of .* no deduction/, (f) => f.entries.pop()],
    [/Wear layer .* wear is missing/, (f) => f.wears.pop()],
    [/Wear .* occurs twice/, (f) => f.wears.push(f.wears[0])],
    [/Hermès – Philosykos .* no initial/, (f) => f.entries.shift()],
    [/Hermès – Philosykos .* two initial/, (f) => f.entries.push({ ...f.initial, id: OTHER })],
    [/Ledger entry .* fragrance is missing/, (f) => (f.deduction.fragranceId = OTHER)],
    [/0001: Its layer already has/, (f) => f.entries.push({ ...f.deduction, id: OTHER })],
    [/can’t add liquid/, (f) => (f.deduction.deltaMl = 1)],
    [/0001: It reverses an initial/, (f) => f.entries.push(reversal(f.initial))],
    [/0001: It is not the opposite/, (f) => f.entries.push(reversal(f.deduction, { deltaMl: 1 }))],
    [
      /0001: The entry .* missing/,
      (f) => f.entries.push(reversal({ ...f.deduction, id: ANOTHER })),
    ],
    [
      /reversed twice/,
      (f) => f.entries.push(reversal(f.deduction), reversal(f.deduction, { id: ANOTHER })),
    ],
    [/ring/, (f) => f.entries.push(reversal({ ...f.deduction, id: OTHER, deltaMl: 0 }))],
    [/That wear still exists/, (f) => (f.tombstones[0].id = f.wears[0].id)],
    [/Fragrance Philosykos .*, house: Enter the house/, (f) => (f.fragrances[0].house = ' ')],
    [/Wear layer .*, sprays: Sprays must be/, (f) => (f.wearLayers[0].sprays = 51)],
    [/wornAt: Not an ISO/, (f) => (f.wears[0].wornAt = '2026-02-30T08:00:00Z')],
    [/fragranceId: Not a UUID/, (f) => (f.deduction.fragranceId += '0')],
    [/deltaMl: /, (f) => (f.deduction.deltaMl = '-0.4')],
    [/“wears”: It is missing/, (f) => delete f.file.wears],
    [/Fragrance, id: It is missing/, (f) => f.fragrances.push(null)],
  ])('is refused, naming the record: %s', async (detail, edit) => {
    const message = await refusalOf(edited(edit));
    expect(message).toMatch(/^This backup passes its checksum, but .* Nothing was changed\.$/);
    expect(message).toMatch(detail);
  });

  test('is mended where a deduction has only lost its wear', async () => {
    const backup = await read(edited((f) => f.wears.pop() && f.wearLayers.pop()));
    expect(backup.mended).toBe(1);
    expect(Object.values(balances(backup.data))).toEqual([10000]);
  });
});

test('the app writes no backup that it would refuse', async () => {
  await expect(write({ ...data, entries: data.entries.slice(1) })).rejects.toThrow(
    /No backup was made.* no initial amount/,
  );
  const notes = '香'.repeat(2000);
  const fragrance = { ...data.fragrances[0], notes };
  const ids = Array.from({ length: 31_000 }, (_, n) => `${1e7 + n}${fragrance.id.slice(8)}`);
  const fragrances = ids.map((id) => ({ ...fragrance, id }));
  const entries = ids.map((id) => ({ ...data.entries[0], id, fragranceId: id }));
  await expect(write({ ...data, fragrances, entries, wears: [] })).rejects.toThrow('200 MB');
});
