import { idOf } from '@/domain/ids';
import type { Changes, Dataset } from '@/domain/model';
import { RuleError } from '@/domain/rule-error';
import type { CommandContext } from '@/domain/time/command-context';
import { keyedBy, mapped, type Work } from '@/lib/work';

import { quoted, saidOnce } from '../findings';
import type { ImportDraft } from '../rows/draft';
import { NAME_QUESTION } from '../rows/likely-names';
import { sheetReader } from '../rows/sheet-reader';
import { columnTexts } from '../table/table';
import { layoutGap } from '../vocabulary/roles';
import type { ImportPlan } from './plan';
import { planFragrances } from './plan-fragrances';
import { planWears } from './plan-wears';
import { markOf, type Claim } from './recognise';

/** Reads every row and compares it with `data`. Nothing is written. */
export function* planImport(
  draft: ImportDraft,
  data: Dataset,
  context: CommandContext,
): Work<ImportPlan> {
  const gap = layoutGap(draft.layout);
  if (gap) throw new RuleError(gap);
  const sheet = yield* sheetReader(draft, data, context);
  const leftOut = draft.layout.roles.flatMap((role, at) =>
    role || !columnTexts(draft.table.rows, at, 1).length ? [] : quoted(sheet.columnName(at)),
  );
  if (leftOut.length) sheet.note(`Columns left out: ${leftOut.join(', ')}.`);
  yield 0.2;
  const blank = { fragrances: [], changed: [], wears: [], present: [], marks: [], openNames: [] };
  const plan = draft.layout.kind === 'wears' ? planWears : planFragrances;
  const records = { ...blank, ...(yield* plan(sheet)) };
  yield 1;
  const { fragrances, changed, wears } = records;
  const imported = new Set(
    [...fragrances, ...changed.map(({ row }) => row), ...wears].map(({ row }) => row),
  );
  // A row that is here already, or left out after all, changes nothing.
  const problems = sheet.problems.filter(
    ({ row, outcome }) => outcome !== 'changed' || imported.has(row!),
  );
  return {
    ...records,
    rows: sheet.rows,
    questions: [...sheet.questions.values()],
    problems: (yield* saidOnce(problems)).sort((a, b) => (a.row ?? 0) - (b.row ?? 0)),
  };
}

/**
 * Marks for the rows that the file alone would bring again once `changes` are written. Those are
 * the ones that the person mended, left out or respelled, and any that a mend of another bore on.
 */
export function* marksFor(
  draft: ImportDraft,
  data: Dataset,
  { fragrances = [], wears = [], entries = [], tombstones = [] }: Changes,
  context: CommandContext,
): Work<string[]> {
  const answers = Object.entries(draft.answers).filter(([id]) => !id.startsWith(NAME_QUESTION));
  const mended = Object.keys(draft.mends).length > 0;
  const named = Object.keys({ ...draft.targets, ...draft.answers }).length > answers.length;
  // The fragrances that a log adds can change how its names are read.
  if (!mended && !named && !(wears.length && fragrances.length)) return [];
  const after = {
    ...data,
    fragrances: [...(yield* keyedBy([...data.fragrances, ...fragrances], idOf)).values()],
    wears: data.wears.concat(wears),
    entries: data.entries.concat(entries),
    tombstones: data.tombstones.concat(tombstones),
  };
  const unnamed = { ...draft, answers: Object.fromEntries(answers), targets: {}, anyway: [] };
  let marks: string[] = [];
  for (const mends of mended && named ? [{}, draft.mends] : [{}]) {
    const again = yield* planImport({ ...unnamed, mends }, after, context);
    const added: Claim[] = again.wears.length ? again.wears : again.fragrances;
    const settled = yield* mapped(added, ({ id, proviso = '' }) => markOf(id!, proviso));
    marks = [...marks, ...settled, ...again.changed.map(({ mark }) => mark!)];
  }
  return marks;
}
