import { fragrancesCsv, wearsCsv } from '@/domain/export/csv';
import type { ExportedWear } from '@/domain/export/records';
import { capacityOf } from '@/domain/ledger/size';
import type { Dataset } from '@/domain/model';
import { readExportedFragrances, readExportedWears } from '@/store/backup/export';

import { atOnce } from '../at-once';
import { HOUR, type TestDevice } from '../device';
import { factsOf } from './notebook';
import { balancesIn, type Said, type State } from './oracle';

export const START = Date.parse('2026-03-10T12:00:00Z');

export interface SheetFile {
  content: string | Uint8Array;
  said: Said;
}

function log(rows: [hour: number, name: string, sprays: number][]): SheetFile {
  const lines = rows.map(([hour, name, sprays]) => {
    const [day, time] = new Date(START + (hour + 0.5) * HOUR).toISOString().split('T');
    return [day, time.slice(0, 5), 'Diptyque', name, sprays].join();
  });
  return { content: ['Date,Time,House,Name,Sprays', ...lines].join('\n'), said: {} };
}

/** Ordinary sheets. The logs share a row, and reach from before a history into it. */
export const SHEETS: SheetFile[] = [
  {
    content: 'House,Name,Size (ml),Left (ml)\nDiptyque,Tam Dao,100,60\nDiptyque,Volutes,50,',
    said: { 'Tam Dao': { start: 10000, left: 6000 }, Volutes: { start: 5000, left: null } },
  },
  log([
    [-50, 'Philosykos', 5],
    [-26, 'Eau Duelle', 3],
    [-2, 'Tam Dao', 4],
  ]),
  log([
    [-26, 'Eau Duelle', 3],
    [-5, 'Volutes', 2],
    [1, 'Philosykos', 6],
    [3, 'Tam Dao', 1],
    [6, 'Eau Duelle', 7],
  ]),
];

/** The Fragrances CSV, and the Wears CSV of the wears that pass the test. */
export async function exportsOf(
  { store, clock }: TestDevice,
  include: (wear: ExportedWear) => boolean = () => true,
) {
  const fragrances = await store.read(readExportedFragrances);
  const wears = await store.read(readExportedWears);
  return [atOnce(fragrancesCsv(fragrances, clock.now)), atOnce(wearsCsv(wears.filter(include)))];
}

/** Only then is its balance shown or exported. */
export function isTracked({ fragrances, entries }: Dataset, id: string) {
  const own = entries.filter(({ fragranceId }) => fragranceId === id);
  return capacityOf(fragrances.find((record) => record.id === id)!.size, own).tracked;
}

/** What each of the two CSVs should say, if exported at this time. */
export function saidByExport(state: State, time: number): Said[] {
  const balances = balancesIn(state);
  const said: Said = {};
  for (const { id, name, size, format } of state.data.fragrances) {
    const start = factsOf(state.book, id).find(({ kind }) => kind === 'start')!.amount;
    said[id] = { start, left: isTracked(state.data, id) ? balances[id] : null, time };
    said[[name, format, size].join()] = said[id];
  }
  const times = state.data.wears.map(({ id, layers }) => [
    id,
    { time: state.book.doses[layers[0].id].time },
  ]);
  return [said, Object.fromEntries(times)];
}
