import fc from 'fast-check';

import { localTime } from '@/domain/time/days';
import type { Dataset } from '@/domain/model';
import { RuleError } from '@/domain/rule-error';
import { decant } from '@/store/fragrances/decant';
import { changeSprayRate, changeTags } from '@/store/fragrances/commands';
import { deleteFragrance } from '@/store/fragrances/delete';
import { addCorrection, reverseEntry } from '@/store/ledger/commands';
import { changeSetting } from '@/store/settings/commands';
import { deleteWear, editWear, logWear } from '@/store/wears/commands';

import { HOUR, wearDraft, type TestDevice } from './device';

// A step names its record by a number, taken modulo the records that exist when it runs.
const target = fc.nat(50);
const layers = fc.array(fc.tuple(target, fc.integer({ min: 1, max: 8 })), {
  minLength: 1,
  maxLength: 3,
});
const hoursAgo = fc.option(fc.integer({ min: 0, max: 72 }), { freq: 2 });
const choice = fc.constantFrom('keep' as const, 'change' as const);
const rate = fc.constantFrom(10, 75, 100, 145, 1000);
const step = <Type extends string, Shape extends object>(
  weight: number,
  type: Type,
  shape: { [Key in keyof Shape]: fc.Arbitrary<Shape[Key]> },
) => ({ weight, arbitrary: fc.record<Shape>(shape).map((values) => ({ type, ...values })) });

export const anyStep = fc.oneof(
  step(3, 'add', { size: fc.constantFrom(null, 100, 10000), rate }),
  step(6, 'wear', { layers, hoursAgo, choice }),
  step(3, 'editLayers', { target, layers, hoursAgo, choice }),
  step(3, 'editNotes', { target, rating: fc.integer({ min: 1, max: 5 }) }),
  step(2, 'deleteWear', { target, choice }),
  step(2, 'correct', { target, change: fc.constantFrom(-250, -1, 40, 1000) }),
  step(3, 'setBalance', { target, level: fc.constantFrom(0, 50, 8000) }),
  step(5, 'reverse', { target, both: fc.boolean() }),
  step(1, 'decant', { target, into: fc.option(target), amount: fc.constantFrom(50, 1000) }),
  step(1, 'changeRate', { target, rate }),
  step(1, 'tag', { target, tag: fc.constantFrom('winter', 'fig') }),
  step(1, 'deleteFragrance', { target }),
  step(1, 'setting', { rate }),
  step(2, 'jumpClock', { hours: fc.integer({ min: -48, max: 48 }) }),
);

export type Step = typeof anyStep extends fc.Arbitrary<infer Value> ? Value : never;

export const nth = <T>(items: T[], index: number): T | undefined => items[index % items.length];

export function dosesOf(data: Dataset, picks: [number, number][]): Record<string, number> {
  return Object.fromEntries(picks.map(([index, n]) => [nth(data.fragrances, index)!.id, n]));
}

async function run(device: TestDevice, data: Dataset, step: Step) {
  const { store, clock, newId } = device;
  if (step.type === 'jumpClock') return void (clock.now += step.hours * HOUR);
  if (step.type === 'add') return device.add({ size: step.size, sprayRate: step.rate });
  if (step.type === 'setting') return changeSetting(store, 'defaultMlPerSpray', step.rate);
  if (data.fragrances.length === 0) return;

  const index = 'target' in step ? step.target : 0;
  const fragranceId = nth(data.fragrances, index)!.id;
  const wearId = nth(data.wears, index)?.id ?? 'none';
  const answer = 'choice' in step ? step.choice : undefined;
  const choices = answer && Object.fromEntries(data.fragrances.map(({ id }) => [id, answer]));
  const when = (hours: number | null) =>
    hours === null ? null : localTime(clock.now - hours * HOUR, clock.zone.offsetAt(clock.now));

  switch (step.type) {
    case 'wear': {
      const draft = wearDraft(dosesOf(data, step.layers), { when: when(step.hoursAgo) });
      return logWear(store, newId(), draft, choices);
    }
    case 'editLayers': {
      const { layers } = wearDraft(dosesOf(data, step.layers));
      return editWear(store, wearId, () => ({ layers, when: when(step.hoursAgo) }), choices);
    }
    case 'editNotes':
      return editWear(store, wearId, () => ({ rating: step.rating, notes: `${step.rating}/5` }));
    case 'deleteWear':
      return deleteWear(store, wearId, choices);
    case 'correct':
      return addCorrection(store, newId(), { fragranceId, reason: '', change: step.change });
    case 'setBalance':
      return addCorrection(store, newId(), { fragranceId, reason: '', setBalance: step.level });
    case 'reverse':
      return reverseEntry(store, nth([...data.entries].reverse(), index % 8)!.id, step.both);
    case 'decant': {
      const into =
        step.into === null
          ? ({ type: 'new', id: newId(), format: 'decant' } as const)
          : ({ type: 'existing', id: nth(data.fragrances, step.into)!.id } as const);
      return decant(store, newId(), { sourceId: fragranceId, amount: step.amount, into });
    }
    case 'changeRate':
      return changeSprayRate(store, fragranceId, step.rate);
    case 'tag':
      return changeTags(store, [fragranceId], { add: [step.tag], remove: [] });
    case 'deleteFragrance':
      return deleteFragrance(store, fragranceId);
  }
}

/** False if a rule refused the step. Any other failure is thrown. */
export async function runStep(device: TestDevice, step: Step, data?: Dataset): Promise<boolean> {
  try {
    await run(device, data ?? (await device.data()), step);
    return true;
  } catch (error) {
    if (error instanceof RuleError) return false;
    throw error;
  }
}
