import fc from 'fast-check';
import Papa from 'papaparse';

import { readExportedFragrances, readExportedWears } from '@/store/backup/export';
import { atOnce } from '@test/at-once';
import { namedZone, openDevice, type TestDevice } from '@test/device';

import { fragrancesCsv, wearsCsv } from './csv';
import { guardFormula, unguardFormula } from './formula-guard';

const parse = (csv: string) =>
  Papa.parse<Record<string, string>>(csv, { header: true, skipEmptyLines: true }).data;
const EXPORTED = Date.parse('2026-03-11T09:00:00Z');

const fragrancesFile = async ({ store }: TestDevice) =>
  Buffer.from(atOnce(fragrancesCsv(await store.read(readExportedFragrances), EXPORTED))).toString();
const wearsFile = async ({ store }: TestDevice) =>
  Buffer.from(atOnce(wearsCsv(await store.read(readExportedWears)))).toString();

describe('the formula guard', () => {
  const anyText = fc.string({ unit: fc.constantFrom(...`'=+-@\t\r\n＝a1 "`) });

  it('is reversible and leaves no formula', () => {
    fc.assert(
      fc.property(anyText, (text) => {
        expect(guardFormula(text)).not.toMatch(/^[=+\-@\t\r\n＝]/);
        expect(unguardFormula(guardFormula(text))).toBe(text);
      }),
      { seed: 1, numRuns: 1000 },
    );
  });

  it.each(["'Tis the season", 'Eau de 1+1', ''])('leaves "%s" alone', (text) => {
    expect(guardFormula(text)).toBe(text);
  });
});

describe('Fragrances CSV', () => {
  it('is UTF-8 with a mark, CRLF and RFC 4180 quoting', async () => {
    const device = await openDevice();
    const id = await device.add({
      house: 'Hermès',
      name: 'Terre, "Intense"',
      acquiredOn: '2025-05-02',
      tags: ['winter', 'work'],
      notes: 'Two\nlines',
      initialAmount: 7550,
      sprayRate: 75,
    });
    expect(await fragrancesFile(device)).toBe(
      '\uFEFFHouse,Name,Concentration,Format,Size (ml),Status,Acquired on,Opened on,Tags,Notes,' +
        'ml per spray,Created at,Updated at,Balance (ml),ID,Initial amount (ml),My rating,Color,Gone on,Exported at,Check\r\n' +
        'Hermès,"Terre, ""Intense""",EDP,Bottle,100.00,Owned,2025-05-02,,"winter;work","Two\nlines",' +
        `0.075,2026-03-10T12:00:01.000Z,2026-03-10T12:00:01.000Z,75.50,${id},75.50,,,,2026-03-11T09:00:00.000Z,` +
        'cci1iihmd6rckh409d7a4gry6lbhrntfpntfpgy0gb4cwdxx5ntfpntfpcku4cku4\r\n',
    );
  });

  it('has the scent’s rating and color, and the day the container went', async () => {
    const device = await openDevice();
    await device.add({ rating: 4.5, color: 'iris', status: 'sold', goneOn: '2026-02-01' });
    expect(await fragrancesFile(device)).toMatch(/,4\.5,Iris,2026-02-01,/);
  });

  it('guards text and leaves a negative balance a number', async () => {
    const device = await openDevice();
    const text = { house: '@home', name: '=1+1', tags: ['+1'], notes: '- too sweet' };
    await device.wear({ [await device.add({ ...text, initialAmount: 0 })]: 4 });
    expect(parse(await fragrancesFile(device))[0]).toMatchObject({
      House: "'@home",
      Name: "'=1+1",
      Tags: "'+1",
      Notes: "'- too sweet",
      'Balance (ml)': '-0.40',
      'Initial amount (ml)': '0.00',
    });
  });

  it('leaves an amount that is not tracked blank', async () => {
    const device = await openDevice();
    await device.wear({ [await device.add({ size: null, concentration: null })]: 4 });
    expect(parse(await fragrancesFile(device))[0]).toMatchObject({
      Concentration: '',
      'Size (ml)': '',
      'Balance (ml)': '',
      'Initial amount (ml)': '',
    });
  });

  it('is sorted by house and name, whatever the accents', async () => {
    const device = await openDevice();
    for (const house of ['Zoologist', 'État Libre', 'amouage']) await device.add({ house });
    const houses = parse(await fragrancesFile(device)).map((row) => row.House);
    expect(houses).toEqual(['amouage', 'État Libre', 'Zoologist']);
  });
});

describe('Wears CSV', () => {
  it('has one row for a layered wear, with the id of each container', async () => {
    const device = await openDevice();
    const bottle = await device.add({ house: '=Le Labo', name: 'Santal 33' });
    const decant = await device.add({ format: 'decant' });
    const details = { occasion: '-ish', rating: 4, longevityHours: 7.5, notes: '- too sweet' };
    const id = await device.wear({ [bottle]: 4, [decant]: 2 }, details);
    expect(parse(await wearsFile(device))).toEqual([
      {
        Date: '2026-03-10',
        Time: '12:00',
        'Layer 1': "'=Le Labo – Santal 33 (4 sprays)",
        'Layer 2': 'Diptyque – Philosykos (2 sprays)',
        'Layer 3': '',
        Occasion: "'-ish",
        Rating: '4',
        'Longevity (hours)': '7.5',
        Notes: "'- too sweet",
        'Worn at': '2026-03-10T12:00:03.000+00:00',
        ID: id,
        'Layer 1 fragrance ID': bottle,
        'Layer 2 fragrance ID': decant,
        'Layer 3 fragrance ID': '',
      },
    ]);
  });

  it.each([
    ['Asia/Tokyo', '+09:00'],
    ['Asia/Kathmandu', '+05:45'],
    ['America/St_Johns', '-03:30'],
  ])('keeps the local time of a wear logged in %s', async (zone, offset) => {
    const device = await openDevice();
    device.clock.zone = namedZone(zone);
    await device.wear({ [await device.add()]: 1 }, { when: { day: '2026-03-01', time: '23:30' } });
    device.clock.zone = namedZone('America/Los_Angeles');
    expect(parse(await wearsFile(device))[0]).toMatchObject({
      Date: '2026-03-01',
      Time: '23:30',
      'Worn at': `2026-03-01T23:30:00.000${offset}`,
    });
  });

  it('is a header alone when there are no wears', async () => {
    expect(await wearsFile(await openDevice())).toMatch(/^\uFEFFDate,.*ID\r\n$/);
  });
});
