import Papa from 'papaparse';

import { fragrancesCsv } from '@/domain/export/csv';
import { atOnce } from '@test/at-once';
import { openDevice, type TestDevice } from '@test/device';
import { draftFrom } from '@test/imports';

import { readExportedFragrances } from '../backup/export';
import { colorScent } from '../fragrances/scent-commands';
import { importSheet } from './commands';

const NOW = Date.UTC(2026, 5, 15);
/** Each heading, the exported column that must hold its cells, and the cells. */
const COLUMNS = [
  ['Brand', 'House', 'Serge Lutens', 'Diptyque', 'Lalique', 'Papillon'],
  ['Perfume', 'Name', 'Chergui', 'Philosykos', 'Encre Noire', 'Salome'],
  ['Conc.', 'Concentration', 'EDP', 'EDT', 'EDT', 'Extrait'],
  ['Container', 'Format', 'Bottle', 'Decant', 'Bottle', 'Sample'],
  ['Size (ml)', 'Size (ml)', '50', '7.5', '100', '2'],
  ['Left (ml)', 'Balance (ml)', '31.25', '5', '100', '1.5'],
  ['Status', 'Status', 'Owned', 'Owned', 'Sold', 'Owned'],
  ['Bought', 'Acquired on', '2024-03-14', '2025-01-02', '2023-11-30', ''],
  ['My rating', 'My rating', '4.5', '3', '', '5'],
  ['Season', 'Tags', 'Fall', 'Summer', 'Fall', 'Winter'],
  ['Family', 'Tags', 'Amber', 'Green', 'Woody', 'Chypre'],
  ['Kept', 'Tags', 'Shelf', 'Drawer', 'Shelf', 'Drawer'],
  ['Top notes', 'Notes', 'hay, honey', 'fig leaf', 'cypress', 'cumin'],
  ['Perfumer', 'Notes', 'Sheldrake', 'Giacobetti', 'Lorson', 'Moores'],
  ['Batch', 'Notes', '007K', '', '1E5', 'A3'],
  ['Year', 'Notes', '2001', '1996', '2006', '2015'],
  ['Longevity', 'Notes', '8h', '4h', '6h', 'all day'],
  ['Bought from', 'Notes', 'Paris', 'A swap', 'Airport', 'The maker'],
  ['Comments', 'Notes', 'Hay, "honey"\nand smoke', '', '=wet ink', 'Loud 🌹'],
] as const;

async function exported({ store }: TestDevice) {
  return Buffer.from(atOnce(fragrancesCsv(await store.read(readExportedFragrances), NOW)));
}

it('a rich sheet loses no cell on its way in and out, nor on coming back', async () => {
  const device = await openDevice({ now: NOW });
  const rows = [0, 2, 3, 4, 5].map((at) => COLUMNS.map((column) => column[at]));
  await importSheet(device.store, await draftFrom(Papa.unparse(rows)));
  await colorScent(device.store, (await device.data()).fragrances[0]!.id, 'iris');
  const file = await exported(device);
  const records = Papa.parse<Record<string, string>>(file.toString(), {
    header: true,
    skipEmptyLines: true,
  }).data;

  for (const [heading, target, ...cells] of COLUMNS) {
    cells.forEach((cell, at) => {
      const found = records.find(({ Name }) => Name === COLUMNS[1][2 + at])![target]!;
      if (target === 'Tags') expect(found.split(';')).toContain(cell);
      else if (target !== 'Notes') expect(Number(found) || found).toBe(Number(cell) || cell);
      else if (cell) expect(found).toContain(heading === 'Comments' ? cell : `${heading}: ${cell}`);
    });
  }

  const other = await openDevice({ now: NOW });
  records.find(({ Status }) => Status === 'Sold')!['Gone on'] = '2026-02-03';
  await importSheet(other.store, await draftFrom(Papa.unparse(records)));
  const details = async (of: TestDevice) =>
    (await of.data()).fragrances.map(({ id, rating, color, tags, notes }) => ({
      id,
      rating,
      color,
      tags,
      notes,
    }));
  expect(new Set(await details(other))).toEqual(new Set(await details(device)));
  expect((await other.data()).fragrances.find(({ status }) => status === 'sold')!.goneOn).toBe(
    '2026-02-03',
  );
});
