import { readFileSync } from 'node:fs';
import path from 'node:path';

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
export function planFor(draft: ImportDraft) {
  return atOnce(planImport(draft, EMPTY, MOMENT));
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
