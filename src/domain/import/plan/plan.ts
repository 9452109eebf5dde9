import type { Day, Fragrance } from '@/domain/model';

import type { Answers, Problem, Question } from '../findings';
import type { Row } from '../row';
import type { FragranceRow } from '../rows/fragrance-rows';
import type { WearRow } from '../rows/wear-rows';
import type { WornName } from '../rows/worn-names';
import type { Change } from './changes';
import type { Claim } from './recognise';

export type PlannedFragrance = FragranceRow & Claim & { id: string };

export interface PlannedLayer {
  fragranceId: string;
  /** One of the collection, or one that the import adds. */
  fragrance: Fragrance | FragranceRow['draft'];
  sprays: number;
}

export interface PlannedWear extends Omit<WearRow, 'layers'>, Claim {
  id: string;
  layers: PlannedLayer[];
}

interface PresentRow {
  row: number;
  label: string;
  day?: Day;
  typed?: FragranceRow['draft'];
  /** Those of its record. None if the person settled it before. */
  containers: Fragrance[];
}

/** What an import would do. Each row of the sheet is in a record, in `present`, or skipped in `problems`. */
export interface ImportPlan {
  fragrances: PlannedFragrance[];
  changed: Change[];
  wears: PlannedWear[];
  present: PresentRow[];
  /** What to remember of the rows that were found. */
  marks: string[];
  /** The names that match no fragrance or several, with how many wears have each. */
  openNames: (WornName & { wears: number })[];
  /** As they were read, after the answers and mends. */
  rows: Row[];
  questions: Question[];
  /** Notes about the file, then rows in order. */
  problems: Problem[];
}

/** `changes` are the fragrances, changed fragrances and wears together. */
export type Tally = Record<
  'fragrances' | 'changed' | 'wears' | 'changes' | 'present' | 'skipped' | 'unanswered',
  number
>;

export function tallyOf(plan: ImportPlan, answers: Answers): Tally {
  const { fragrances, changed, wears, present, problems, questions } = plan;
  return {
    fragrances: fragrances.length,
    changed: changed.length,
    wears: wears.length,
    changes: fragrances.length + changed.length + wears.length,
    present: present.length,
    skipped: problems.filter(({ outcome }) => outcome === 'skipped').length,
    unanswered: questions.filter(({ id }) => !(id in answers)).length,
  };
}
