import { fullName } from '@/domain/labels';
import type { Dataset } from '@/domain/model';
import { RuleError } from '@/domain/rule-error';
import type { CommandContext } from '@/domain/time/command-context';
import { localTimeIn } from '@/domain/time/days';
import type { Work } from '@/lib/work';

import { FORMAT_RULE } from '../cells/kinds';
import { counted, fileNote, quoted, saidOnce, type Problem } from '../problems';
import { inquiry } from '../questions';
import type { ImportDraft } from '../rows/draft';
import { readFragranceRows } from '../rows/fragrance-rows';
import { sheetReader, type SheetReader } from '../rows/sheet-reader';
import { columnName, columnTexts } from '../table/table';
import { layoutGap } from '../vocabulary/roles';
import { matchFragrances } from './fragrance-matching';
import type { ImportPlan } from './plan';
import { planWears } from './plan-wears';

function* planFragrances(sheet: SheetReader, data: Dataset): Work<Partial<ImportPlan>> {
  const rows = yield* readFragranceRows(sheet, data);
  yield 0.7;
  const { added, completed, present } = yield* matchFragrances(rows, data.fragrances);
  const guessed = added.filter(({ formatGuessed }) => formatGuessed).length;
  if (guessed) {
    sheet.problems.push(
      fileNote(`The format of ${counted(guessed, 'fragrance')} is guessed: ${FORMAT_RULE}.`),
    );
  }
  return {
    fragrances: added,
    completed,
    present: present.map(({ row, draft }) => ({ row, label: fullName(draft) })),
  };
}

function leftOutNote({ table, layout }: ImportDraft): Problem[] {
  const names = layout.roles.flatMap((role, column) =>
    !role && columnTexts(table.rows, column, 1).length ? [quoted(columnName(table, column))] : [],
  );
  return names.length ? [fileNote(`Columns left out: ${names.join(', ')}.`)] : [];
}

/** Reads every row and compares it with `data`. Nothing is written, and no id is drawn. */
export function* planImport(
  draft: ImportDraft,
  data: Dataset,
  context: CommandContext,
): Work<ImportPlan> {
  const gap = layoutGap(draft.layout);
  if (gap) throw new RuleError(gap);
  const { ask, asked } = inquiry(draft.answers);
  const sheet = yield* sheetReader(draft, localTimeIn(context.zone, context.now).day, ask);
  yield 0.2;
  const records =
    draft.layout.kind === 'wears'
      ? yield* planWears(sheet, draft.targets, data, context)
      : yield* planFragrances(sheet, data);
  yield 1;
  const { fragrances = [], completed = [], wears = [] } = records;
  const imported = new Set(
    [...fragrances, ...completed.map(({ row }) => row), ...wears].map(({ row }) => row),
  );
  // A row that is here already, or left out after all, changes nothing.
  const problems = [...leftOutNote(draft), ...sheet.problems].filter(
    ({ row, outcome }) => outcome !== 'changed' || imported.has(row!),
  );
  return {
    fragrances,
    completed,
    wears,
    present: [],
    openNames: [],
    ...records,
    questions: asked(),
    problems: (yield* saidOnce(problems)).sort((a, b) => (a.row ?? 0) - (b.row ?? 0)),
  };
}
