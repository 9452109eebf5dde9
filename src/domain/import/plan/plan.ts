import type { Day, Fragrance } from '@/domain/model';

import type { Problem } from '../problems';
import type { Answers, Question } from '../questions';
import type { Row } from '../row';
import type { FragranceRow } from '../rows/fragrance-rows';
import type { WornName } from '../rows/wear-matching';
import type { WearRow } from '../rows/wear-rows';
import type { Change } from './changes';
import type { Claim } from './recognise';

export type PlannedFragrance = FragranceRow & Claim & { id: string };

export interface PlannedLayer {
  /** One of the collection, or one that the import adds. */
  fragrance: Fragrance | PlannedFragrance;
  sprays: number;
}

export interface PlannedWear extends Omit<WearRow, 'layers'>, Pick<Claim, 'proviso'> {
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
  /** For the rows that were found in a record that no import of theirs had made. */
  marks: string[];
  /** The names that match no fragrance or several, with how many wears have each. */
  openNames: (WornName & { wears: number })[];
  /** As they were read, after the answers and mends. */
  rows: Row[];
  questions: Question[];
  /** Notes about the file, then rows in order. */
  problems: Problem[];
}

export function detailsOf({ fragrance }: PlannedLayer): Fragrance | FragranceRow['draft'] {
  return 'draft' in fragrance ? fragrance.draft : fragrance;
}

export interface Tally {
  fragrances: number;
  changed: number;
  wears: number;
  /** The three above together. */
  changes: number;
  present: number;
  skipped: number;
  unanswered: number;
}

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
