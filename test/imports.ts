import { readFileSync } from 'node:fs';
import path from 'node:path';

import { zipSync } from 'fflate';

import { firstDraft, type ImportDraft } from '@/domain/import/rows/draft';
import { openFile } from '@/domain/import/files/open-file';
import { planImport } from '@/domain/import/plan/plan-import';
import { reportOf } from '@/domain/import/plan/report';
import type { Dataset } from '@/domain/model';
import { defaultOccasions } from '@/domain/occasions';

import { atOnce } from './at-once';
import { namedZone } from './device';

const EMPTY: Dataset = {
  fragrances: [],
  entries: [],
  wears: [],
  occasions: defaultOccasions(),
  settings: [],
  tombstones: [],
};
const MOMENT = { now: Date.parse('2026-06-15T09:00:00Z'), zone: namedZone('UTC'), newId: () => '' };

export function sampleFile(name: string) {
  return readFileSync(path.join(__dirname, 'fixtures/import', name));
}

export async function draftFrom(file: string | Uint8Array, said: Partial<ImportDraft> = {}) {
  const bytes = typeof file === 'string' ? Buffer.from(file) : file;
  return { ...atOnce(firstDraft(await openFile(bytes))), ...said };
}

/** What an import into an empty collection would do on 15 June 2026. */
export function planFor(draft: ImportDraft, now = MOMENT.now) {
  return atOnce(planImport(draft, EMPTY, { ...MOMENT, now }));
}

export function reportFor(draft: ImportDraft) {
  return reportOf(planFor(draft)) as Record<string, any[]> as {
    fragrances: any[];
    wears: any[];
    questions: any[];
    problems: { row: number | null; outcome: string; message: string }[];
  };
}

export async function preview(file: string | Uint8Array, said?: Partial<ImportDraft>) {
  return reportFor(await draftFrom(file, said));
}

/** An xlsx file of one sheet, from the XML of its rows, its styles and its shared strings. */
export function workbookOf(rows: string, { styles = '', strings = '', settings = '' } = {}) {
  const link = (id: string) => `<Relationship Id="${id}" Target="${id}.xml" Type="r/${id}"/>`;
  const parts = {
    'xl/workbook.xml': `<workbook>${settings}<sheets><sheet name="A" r:id="a"/></sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': `<Relationships>${['a', 'styles', 'sharedStrings'].map(link).join('')}</Relationships>`,
    'xl/styles.xml': `<styleSheet>${styles}</styleSheet>`,
    'xl/sharedStrings.xml': `<sst>${strings}</sst>`,
    'xl/a.xml': `<worksheet><sheetData>${rows}</sheetData></worksheet>`,
  };
  return zipSync(
    Object.fromEntries(Object.entries(parts).map(([name, xml]) => [name, Buffer.from(xml)])),
  );
}
