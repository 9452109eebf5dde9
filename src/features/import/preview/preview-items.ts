import type { ImportPlan, PlannedWear } from '@/domain/import/plan/plan';
import type { FragranceRow } from '@/domain/import/rows/fragrance-rows';
import { groupedBy, mapped, type Work } from '@/lib/work';

export type PreviewTab = 'added' | 'problems' | 'present';

export type PreviewItem = { key: string; row: number } & (
  | { type: 'fragrance'; fragrance: FragranceRow; completes: boolean }
  | { type: 'wear'; wear: PlannedWear }
  | { type: 'problem'; skipped: boolean; messages: string[] }
  | { type: 'present'; label: string }
);

export type PreviewItems = Record<PreviewTab, PreviewItem[]>;

function* addedItems({ fragrances, completed, wears }: ImportPlan): Work<PreviewItem[]> {
  // The fragrances that a wear log adds are shown with its names.
  if (wears.length)
    return yield* mapped(wears, (wear, index): PreviewItem => ({
      type: 'wear',
      key: `w${index}`,
      row: wear.row,
      wear,
    }));
  const all = [...fragrances, ...completed.map(({ row }) => row)];
  const items = yield* mapped(all, (fragrance, index): PreviewItem => ({
    type: 'fragrance',
    key: `f${index}`,
    row: fragrance.row,
    fragrance,
    completes: index >= fragrances.length,
  }));
  return items.sort((a, b) => a.row - b.row);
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
      skipped: refusals.length > 0,
      messages,
    } as const;
  });
  return items.sort((a, b) => Number(b.skipped) - Number(a.skipped));
}

export function* previewItems(plan: ImportPlan): Work<PreviewItems> {
  return {
    added: yield* addedItems(plan),
    problems: yield* problemItems(plan),
    present: yield* mapped(plan.present, (item, index): PreviewItem => ({
      type: 'present',
      key: `a${index}`,
      ...item,
    })),
  };
}
