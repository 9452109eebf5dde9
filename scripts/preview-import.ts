// Prints what the app would import from a file into an empty collection, with its default guesses.
import { randomUUID } from 'node:crypto';
import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';
import { parseArgs } from 'node:util';

import { tellingWords } from '@/domain/import/files/encoding';
import { openFile, type Source } from '@/domain/import/files/open-file';
import { fileNote } from '@/domain/import/findings';
import { FILE_TOO_LARGE, MAX_FILE_BYTES } from '@/domain/import/limits';
import { planImport } from '@/domain/import/plan/plan-import';
import { reportOf } from '@/domain/import/plan/report';
import { draftOf, firstDraft, type ImportDraft } from '@/domain/import/rows/draft';
import { defaultOccasions } from '@/domain/occasions';
import { paced, type Work } from '@/lib/work';
import { deviceZone, now } from '@/platform/time/clock';

const USAGE = 'Usage: npm run -s preview-import -- FILE [--sheet NAME] [--encoding NAME]';

function chosenDraft(source: Source, sheetName: string | undefined): Work<ImportDraft> {
  if (sheetName === undefined) return firstDraft(source);
  const sheet = source.sheets.find(({ name }) => name === sheetName);
  if (!sheet) throw new Error(`The file has no sheet named "${sheetName}".`);
  return draftOf(sheet);
}

/** The choices that the app shows beside the columns. */
function sourceNotes({ sheets, encoding }: Source, { sheetName }: ImportDraft): string[] {
  const others = sheets.map(({ name }) => name).filter((name) => name !== sheetName);
  return [
    others.length && `This is the sheet "${sheetName}". Use --sheet for: ${others.join(', ')}.`,
    encoding &&
      `Read as ${encoding.name}. If "${tellingWords(encoding)}" is wrong, use --encoding.`,
  ].filter((note) => typeof note === 'string');
}

async function preview(): Promise<string> {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { sheet: { type: 'string' }, encoding: { type: 'string' } },
  });
  if (positionals.length !== 1) throw new Error(USAGE);
  // npm runs scripts in the project's root, wherever it was called.
  const path = resolve(process.env.INIT_CWD ?? '', positionals[0]!);
  if (statSync(path).size > MAX_FILE_BYTES) throw new Error(FILE_TOO_LARGE);

  const source = await openFile(readFileSync(path), values.encoding);
  const draft = await paced(chosenDraft(source, values.sheet));
  const records = { fragrances: [], entries: [], wears: [], settings: [], tombstones: [] };
  const data = { ...records, occasions: defaultOccasions() };
  const plan = await paced(
    planImport(draft, data, { now: now(), zone: deviceZone, newId: randomUUID }),
  );
  plan.problems.unshift(...sourceNotes(source, draft).map((note) => fileNote(note)));
  return JSON.stringify(reportOf(plan), null, 2);
}

preview().then(console.log, (error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
