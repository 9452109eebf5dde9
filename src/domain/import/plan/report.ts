import type { Amount } from '@/domain/model';

import { detailsOf, type ImportPlan } from './plan';
import { scentLabel } from './plan-wears';

function ml(amount: Amount | null): number | null {
  return amount === null ? null : amount / 100;
}

function namesQuestion({ openNames }: ImportPlan): object[] {
  const names = openNames.map(({ scent }) => scentLabel(scent));
  const text = 'These names are not in the collection. Map, create or skip each.';
  const question = {
    id: 'names',
    text,
    names,
    options: ['map', 'create', 'skip'],
    assumed: 'create',
  };
  return names.length ? [question] : [];
}

/** A plan as plain data, with amounts in ml. `npm run preview-import` prints it. */
export function reportOf(
  plan: ImportPlan,
): Record<'fragrances' | 'wears' | 'questions' | 'problems', object[]> {
  return {
    fragrances: plan.fragrances.map(({ draft, left }) => ({
      house: draft.house,
      name: draft.name,
      concentration: draft.concentration,
      format: draft.format,
      sizeMl: ml(draft.size),
      leftMl: ml(left),
      status: draft.status,
      rating: draft.rating ?? null,
      acquiredOn: draft.acquiredOn,
      openedOn: draft.openedOn,
      tags: draft.tags,
      notes: draft.notes,
    })),
    wears: plan.wears.map(({ day, layers, occasion, rating, longevityHours, notes }) => ({
      day,
      layers: layers.map((layer) => ({
        house: detailsOf(layer).house,
        name: detailsOf(layer).name,
        sprays: layer.sprays,
      })),
      occasion,
      rating,
      longevityHours,
      notes,
    })),
    questions: [
      ...plan.questions.map((question) => ({
        ...question,
        options: question.options.map(({ value }) => value),
        readings: question.options.map(({ reading }) => reading ?? null),
      })),
      ...namesQuestion(plan),
    ],
    problems: plan.problems,
  };
}
