import type { Problem } from '@/domain/import/findings';
import type { Change } from '@/domain/import/plan/changes';
import type { ImportPlan, PlannedLayer, PlannedWear } from '@/domain/import/plan/plan';
import type { FragranceRow } from '@/domain/import/rows/fragrance-rows';
import type { Fragrance } from '@/domain/model';
import { matchKey } from '@/domain/text/text';
import { remembered } from '@/lib/memoize';
import { groupedBy, mapped, type Work } from '@/lib/work';

export type PreviewTab = 'added' | 'changed' | 'problems' | 'present';

export type PreviewItem = { key: string; row: number } & (
  | { type: 'fragrance'; fragrance: FragranceRow }
  /** `alike` are the layers whose name is also that of another container. */
  | { type: 'wear'; wear: PlannedWear; alike: PlannedLayer['fragrance'][] }
  | { type: 'change'; change: Change }
  | { type: 'problem'; outcome: Problem['outcome']; messages: string[] }
  | ({ type: 'present' } & ImportPlan['present'][number])
);

export type PreviewItems = Record<PreviewTab, PreviewItem[]>;

function* addedItems(
  { fragrances, wears }: ImportPlan,
  collection: Fragrance[],
): Work<PreviewItem[]> {
  if (!wears.length) {
    return yield* mapped(fragrances, (fragrance): PreviewItem => ({
      type: 'fragrance',
      key: fragrance.id,
      row: fragrance.row,
      fragrance,
    }));
  }
  // The fragrances that a wear log adds are shown with its names.
  const keyOf = remembered(matchKey);
  const all = [...collection, ...fragrances.map(({ draft }) => draft)];
  const namesakes = yield* groupedBy(all, ({ name }) => keyOf(name));
  return yield* mapped(wears, (wear): PreviewItem => ({
    type: 'wear',
    key: wear.id,
    row: wear.row,
    wear,
    alike: wear.layers
      .map(({ fragrance }) => fragrance)
      .filter(({ name }) => namesakes.get(keyOf(name))!.length > 1),
  }));
}

/** One item for a row, with the rows that are not imported first. */
function* problemItems({ problems }: ImportPlan): Work<PreviewItem[]> {
  const byRow = yield* groupedBy(
    problems.filter(({ row }) => row !== null),
    ({ row }) => String(row),
  );
  const items = yield* mapped([...byRow], ([row, found]) => {
    const refusals = found.filter(({ outcome }) => outcome === 'skipped');
    const messages = (refusals.length ? refusals : found).map(({ message }) => message);
    return {
      type: 'problem',
      key: `p${row}`,
      row: Number(row),
      outcome: (refusals[0] ?? found[0]!).outcome,
      messages,
    } as const;
  });
  return items.sort((a, b) => Number(b.outcome === 'skipped') - Number(a.outcome === 'skipped'));
}

export function* previewItems(plan: ImportPlan, collection: Fragrance[]): Work<PreviewItems> {
  return {
    added: (yield* addedItems(plan, collection)).sort((a, b) => a.row - b.row),
    changed: yield* mapped(plan.changed, (change): PreviewItem => ({
      type: 'change',
      key: change.before.id,
      row: change.row.row,
      change,
    })),
    problems: yield* problemItems(plan),
    present: yield* mapped(plan.present, (item, index): PreviewItem => ({
      type: 'present',
      key: `a${index}`,
      ...item,
    })),
  };
}

/** The rows that a note is about, as the lists show them. */
export function itemsOfRows(
  { added, changed, present, problems }: PreviewItems,
  rows: number[],
): PreviewItem[] {
  const wanted = new Set(rows);
  const records = [...added, ...changed, ...present].filter(({ row }) => wanted.has(row));
  for (const { row } of records) wanted.delete(row);
  return [...records, ...problems.filter(({ row }) => wanted.has(row))].sort(
    (a, b) => a.row - b.row,
  );
}
