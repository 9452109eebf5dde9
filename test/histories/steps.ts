import fc from 'fast-check';

import { occasionId } from '@/domain/ids';
import type { Dataset } from '@/domain/model';
import { RuleError } from '@/domain/rule-error';
import { localTime } from '@/domain/time/days';
import {
  changeSprayRate,
  changeTags,
  editFragrance,
  markFinished,
} from '@/store/fragrances/commands';
import { decant } from '@/store/fragrances/decant';
import { deleteFragrance } from '@/store/fragrances/delete';
import { addCorrection, reverseEntry } from '@/store/ledger/commands';
import type { LevelChoices } from '@/store/ledger/commit';
import { addOccasion, changeSetting, removeOccasion } from '@/store/settings/commands';
import { previewTransfer, transfer } from '@/store/tidy/transfer';
import { undoTidying } from '@/store/tidy/undo';
import { deleteWear, editWear, logWear, resprayWear } from '@/store/wears/commands';

import { HOUR, wearDraft, type TestDevice } from '../device';

// A step names its record by a number, taken modulo the records that exist when it runs.
const target = fc.nat(50);
const layers = fc.array(fc.tuple(target, fc.integer({ min: 1, max: 8 })), {
  minLength: 1,
  maxLength: 3,
});
const hoursAgo = fc.option(fc.oneof(fc.integer({ min: 1, max: 4 }), fc.constant(72)), { freq: 2 });
const choice = fc.constantFrom('keep' as const, 'change' as const);
const rate = fc.constantFrom(10, 75, 100, 145, 1000);
const yesOrNo = fc.boolean();
const rarely = fc.constantFrom(false, false, false, true);

export const kind = <Type extends string, Shape extends object>(
  weight: number,
  type: Type,
  shape: { [Key in keyof Shape]: fc.Arbitrary<Shape[Key]> },
) => ({ weight, arbitrary: fc.record<Shape>(shape).map((values) => ({ type, ...values })) });

export const anyStep = fc.oneof(
  kind(3, 'add', { size: fc.constantFrom(null, 100, 10000, 10000), partUsed: yesOrNo, rate }),
  kind(7, 'wear', { layers, hoursAgo, choice }),
  kind(2, 'editLayers', { target, layers, hoursAgo, choice }),
  kind(2, 'editDose', { target, by: fc.constantFrom(-3, -1, 1, 2), choice }),
  kind(2, 'editNotes', { target, rating: fc.integer({ min: 1, max: 5 }) }),
  kind(2, 'respray', { target }),
  kind(2, 'deleteWear', { target, choice }),
  kind(2, 'correct', { target, change: fc.constantFrom(-250, -1, 40, 1000) }),
  kind(5, 'setBalance', { target, level: fc.constantFrom(0, 50, 5000, 8000) }),
  kind(3, 'resize', { target, size: fc.constantFrom(3000, 5000, 10000), withBalance: yesOrNo }),
  kind(7, 'reverse', { target, recent: yesOrNo, both: yesOrNo, choice }),
  kind(2, 'decant', {
    target,
    into: fc.option(target, { freq: 2 }),
    amount: fc.constantFrom(50, 1000),
  }),
  kind(1, 'finish', { target, settle: yesOrNo }),
  kind(1, 'changeRate', { target, rate }),
  kind(1, 'tag', { target, tag: fc.constantFrom('winter', 'fig') }),
  kind(2, 'deleteFragrance', { target, returnLiquid: yesOrNo, choice }),
  kind(3, 'moveWear', { target, into: target, choice, undone: rarely }),
  kind(2, 'mergeDuplicate', { target, into: target, withAmounts: yesOrNo, choice, undone: rarely }),
  kind(1, 'setting', { rate }),
  kind(1, 'occasion', { label: fc.constantFrom('Work', 'work', 'Gym', 'GYM') }),
);

export type ValueOf<Arbitrary> = Arbitrary extends fc.Arbitrary<infer Value> ? Value : never;
export type Step = ValueOf<typeof anyStep>;

export const nth = <T>(items: T[], index: number): T | undefined => items[index % items.length];

/** The records that a step is about, and the doses that it gives a wear. */
export function subjectsOf(data: Dataset, step: Step) {
  const index = 'target' in step ? step.target : 0;
  const wear = nth(data.wears, index);
  const recent = step.type === 'reverse' && step.recent;
  const doses: Record<string, number> = {};
  if ('layers' in step && data.fragrances.length > 0) {
    for (const [pick, sprays] of step.layers) doses[nth(data.fragrances, pick)!.id] = sprays;
  }
  if (step.type === 'editDose' || step.type === 'respray') {
    const by = step.type === 'respray' ? 1 : step.by;
    for (const layer of wear?.layers ?? []) doses[layer.fragranceId] = layer.sprays + by;
  }
  return {
    fragrance: nth(data.fragrances, index),
    wear,
    entry: nth([...data.entries].reverse(), recent ? index % 6 : index),
    doses,
  };
}

export type Tidying = Extract<Step, { undone: boolean }>;

/** The two containers of a move or a merge. */
export function pairOf(data: Dataset, step: Tidying) {
  const { fragrance, wear } = subjectsOf(data, step);
  const fromId = step.type === 'moveWear' ? wear?.layers[0].fragranceId : fragrance?.id;
  const others = data.fragrances.filter(({ id }) => id !== fromId);
  return { fromId: fromId ?? '', toId: nth(others, step.into)?.id ?? '' };
}

/** Its preview names the levels that it reaches behind. One that is undone at once keeps them. */
async function tidy({ store }: TestDevice, data: Dataset, step: Tidying, choices: LevelChoices) {
  const pair = pairOf(data, step);
  const request =
    step.type === 'moveWear'
      ? { ...pair, wearIds: [subjectsOf(data, step).wear!.id] }
      : { ...pair, withAmounts: step.withAmounts };
  const preview = await store.read((db) => previewTransfer(db, request));
  if (typeof preview === 'string') throw new RuleError(preview);
  await transfer(store, request, step.undone || step.choice === 'keep');
  if (step.undone) return undoTidying(store);
  for (const { fragrance, shift } of [preview.from, preview.to]) {
    if (shift !== 0) choices[fragrance.id] = step.choice;
  }
}

/** Half past an earlier hour, which is clear of everything done on the hour. */
export const backdated = (now: number, hours: number) =>
  (Math.floor(now / HOUR) - hours) * HOUR + HOUR / 2;

function run(device: TestDevice, data: Dataset, step: Step, choices: LevelChoices) {
  const { store, clock, newId } = device;
  if (step.type === 'add') {
    const { size, partUsed, rate: sprayRate } = step;
    const initialAmount = partUsed ? (size ?? 10000) / 2 : null;
    return device.add({ name: `Scent ${newId().slice(0, 8)}`, size, initialAmount, sprayRate });
  }
  if (step.type === 'setting') return changeSetting(store, 'defaultMlPerSpray', step.rate);
  if (step.type === 'occasion') {
    const saved = data.occasions.find(({ id }) => id === occasionId(step.label));
    return saved ? removeOccasion(store, saved.id) : addOccasion(store, step.label);
  }
  const { fragrance, wear, entry, doses } = subjectsOf(data, step);
  const needsWear = /^(edit|respray|deleteWear|moveWear)/.test(step.type);
  if (!fragrance || (needsWear && !wear)) throw new RuleError('There is no such record.');

  const fragranceId = fragrance.id;
  const hours = 'hoursAgo' in step ? step.hoursAgo : null;
  const when =
    hours === null ? null : localTime(backdated(clock.now, hours), clock.zone.offsetAt(clock.now));
  const draft = wearDraft(doses, { when });

  switch (step.type) {
    case 'wear':
      return logWear(store, newId(), draft, choices);
    case 'editLayers':
    case 'editDose':
      return editWear(store, wear!.id, () => ({ layers: draft.layers, when }), choices);
    case 'editNotes':
      return editWear(store, wear!.id, () => ({ rating: step.rating, notes: `${step.rating}/5` }));
    case 'respray':
      return resprayWear(store, wear!.id);
    case 'deleteWear':
      return deleteWear(store, wear!.id, choices);
    case 'correct':
      return addCorrection(store, newId(), { fragranceId, reason: '', change: step.change });
    case 'setBalance':
      return addCorrection(store, newId(), { fragranceId, reason: '', setBalance: step.level });
    case 'resize':
      return editFragrance(store, fragranceId, { ...fragrance, size: step.size }, step.withBalance);
    case 'reverse':
      return reverseEntry(store, entry!.id, step.both, choices);
    case 'decant': {
      const into =
        step.into === null
          ? ({ type: 'new', id: newId(), format: 'decant' } as const)
          : ({ type: 'existing', id: nth(data.fragrances, step.into)!.id } as const);
      return decant(store, newId(), { sourceId: fragranceId, amount: step.amount, into });
    }
    case 'finish':
      return markFinished(store, fragranceId, step.settle);
    case 'changeRate':
      return changeSprayRate(store, fragranceId, step.rate);
    case 'tag':
      return changeTags(store, [fragranceId], { add: [step.tag], remove: [] });
    case 'moveWear':
    case 'mergeDuplicate':
      return tidy(device, data, step, choices);
    case 'deleteFragrance':
      return deleteFragrance(store, fragranceId, step.returnLiquid, choices);
  }
}

/** Null if a rule refused it. Any other failure is thrown. */
export async function unlessRefused<Result>(act: () => Promise<Result>) {
  try {
    return await act();
  } catch (error) {
    if (error instanceof RuleError) return null;
    throw error;
  }
}

/** Answers each question as the step says, and returns the containers that it was asked about. */
export async function runStep(device: TestDevice, step: Step, data?: Dataset) {
  const before = data ?? (await device.data());
  const choices: LevelChoices = {};
  return unlessRefused(async () => {
    for (;;) {
      const { question } = Object(await run(device, before, step, choices));
      if (!question) return Object.keys(choices);
      if (!('choice' in step)) throw new Error(`A step of type ${step.type} asked a question.`);
      choices[question.fragranceId] = step.choice;
    }
  });
}
