import type { Amount } from '@/domain/model';

import { scentLabel } from '../rows/worn-names';
import type { ImportPlan } from './plan';

const ml = (amount: Amount | null): number | null => (amount === null ? null : amount / 100);

const NAMES_QUESTION = {
  id: 'names',
  text: 'These names are not in the collection. Map, create or skip each.',
  options: ['map', 'create', 'skip'],
  assumed: 'create',
};

/** A plan as plain data, with amounts in ml. `npm run preview-import` prints it. */
export function reportOf(plan: ImportPlan): Record<string, object[]> {
  const names = plan.openNames.map(({ scent }) => scentLabel(scent));
  const questions = plan.questions.map((question) => ({
    ...question,
    options: question.options.map(({ value }) => value),
    readings: question.options.map(({ reading }) => reading ?? null),
  }));
  return {
    fragrances: plan.fragrances.map(({ draft, left }) => {
      const { size, rating = null, color, goneOn, sprayRate, initialAmount, ...details } = draft;
      return { ...details, sizeMl: ml(size), leftMl: ml(left), rating };
    }),
    wears: plan.wears.map(({ day, layers, occasion, rating, longevityHours, notes }) => ({
      day,
      layers: layers.map(({ fragrance: { house, name }, sprays }) => ({ house, name, sprays })),
      occasion,
      rating,
      longevityHours,
      notes,
    })),
    questions: names.length ? [...questions, { ...NAMES_QUESTION, names }] : questions,
    problems: plan.problems,
  };
}
