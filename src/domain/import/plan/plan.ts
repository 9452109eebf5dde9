import type { Fragrance } from '@/domain/model';

import type { Problem } from '../problems';
import type { Answers, Question } from '../questions';
import type { FragranceRow } from '../rows/fragrance-rows';
import type { WornName } from '../rows/wear-matching';
import type { WearRow } from '../rows/wear-rows';

export interface PlannedLayer {
  /** One of the collection, or one that the import adds. */
  fragrance: Fragrance | FragranceRow;
  sprays: number;
}

export interface PlannedWear extends Omit<WearRow, 'layers'> {
  id: string;
  layers: PlannedLayer[];
}

/** What an import would do. Each row of the sheet is in a record, in `present`, or skipped in `problems`. */
export interface ImportPlan {
  fragrances: FragranceRow[];
  /** Records that lacked a size, with the rows that give one. */
  completed: { record: Fragrance; row: FragranceRow }[];
  wears: PlannedWear[];
  present: { row: number; label: string }[];
  /** The names that match no fragrance or several, with how many wears have each. */
  openNames: (WornName & { wears: number })[];
  questions: Question[];
  /** Notes about the file, then rows in order. */
  problems: Problem[];
}

export function detailsOf({ fragrance }: PlannedLayer): Pick<Fragrance, 'house' | 'name'> {
  return 'draft' in fragrance ? fragrance.draft : fragrance;
}

export interface Tally {
  fragrances: number;
  completed: number;
  wears: number;
  /** The three above together. */
  changes: number;
  present: number;
  skipped: number;
  unanswered: number;
}

export function tallyOf(plan: ImportPlan, answers: Answers): Tally {
  const { fragrances, completed, wears, present, problems, questions } = plan;
  return {
    fragrances: fragrances.length,
    completed: completed.length,
    wears: wears.length,
    changes: fragrances.length + completed.length + wears.length,
    present: present.length,
    skipped: problems.filter(({ outcome }) => outcome === 'skipped').length,
    unanswered: questions.filter(({ id }) => !(id in answers)).length,
  };
}
