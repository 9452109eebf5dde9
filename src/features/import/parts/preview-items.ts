import type { FragranceRow } from '@/domain/import/fragrance-rows';
import { groupBy } from '@/domain/import/pair-off';
import type { ImportPlan, PlannedWear } from '@/domain/import/plan';

export type PreviewTab = 'added' | 'problems' | 'present';

export type PreviewItem = { key: string; row: number } & (
  | { type: 'fragrance'; fragrance: FragranceRow; completes: boolean }
  | { type: 'wear'; wear: PlannedWear }
  | { type: 'problem'; skipped: boolean; messages: string[] }
  | { type: 'present'; label: string }
);

function addedItems({ fragrances, completed, wears }: ImportPlan): PreviewItem[] {
  // The fragrances that a wear log adds are shown with its names.
  if (wears.length)
    return wears.map((wear, index) => ({ type: 'wear', key: `w${index}`, row: wear.row, wear }));
  const all = [...fragrances, ...completed.map(({ row }) => row)];
  return all
    .map((fragrance, index): PreviewItem => ({
      type: 'fragrance',
      key: `f${index}`,
      row: fragrance.row,
      fragrance,
      completes: index >= fragrances.length,
    }))
    .sort((a, b) => a.row - b.row);
}

/** One item for a row, with the rows that are not imported first. */
function problemItems({ problems }: ImportPlan): PreviewItem[] {
  const byRow = groupBy(
    problems.filter(({ row }) => row !== null),
    ({ row }) => String(row),
  );
  const items = [...byRow].map(([row, found]) => {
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

export function previewItems(plan: ImportPlan): Record<PreviewTab, PreviewItem[]> {
  return {
    added: addedItems(plan),
    problems: problemItems(plan),
    present: plan.present.map((item, index) => ({ type: 'present', key: `a${index}`, ...item })),
  };
}
