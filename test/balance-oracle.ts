import type { Dataset, LedgerEntry } from '@/domain/model';

import { dosesOf, nth, type Step } from './random-commands';

// Works out each balance from the steps alone, as a person with a notebook would. It looks at the
// stored data only to learn ids and times, never an amount.

interface Movement {
  fragranceId: string;
  amount: number;
  counts: boolean;
}
interface Dose extends Movement {
  sprays: number;
  rate: number;
}
interface Level extends Movement {
  takenAt: number;
  fixes: Movement[];
  suspended: Movement[];
}
interface Worn {
  wornAt: number;
  doses: Dose[];
}

const used = (sprays: number, rate: number) => -Math.round((sprays * rate) / 10 + 1e-9);
const sum = (movements: Movement[], id: string) =>
  movements.reduce((total, m) => total + (m.counts && m.fragranceId === id ? m.amount : 0), 0);

export function createOracle() {
  const rates = new Map<string, number>();
  const byEntry = new Map<string, Movement>();
  const levels: Level[] = [];
  const wears = new Map<string, Worn>();
  const otherSide = new Map<Movement, Movement>();
  const balance = (id: string) =>
    sum([...byEntry.values(), ...[...wears.values()].flatMap((wear) => wear.doses)], id);

  function flip(movement: Movement) {
    movement.counts = !movement.counts;
    const level = levels.find((candidate) => candidate === movement);
    if (!level) return;
    if (!level.counts) level.suspended = level.fixes.filter((fix) => fix.counts);
    for (const fix of level.suspended) fix.counts = level.counts;
  }

  function apply(step: Step, before: Dataset, after: Dataset, now: number) {
    const added = after.entries.filter(({ id }) => !before.entries.some((old) => old.id === id));
    const note = (fragranceId: string, amount: number, kind = 'correction', extra = {}) => {
      const entry = added.find((e) => e.fragranceId === fragranceId && e.kind === kind)!;
      const movement = { fragranceId, amount, counts: true, ...extra };
      byEntry.set(entry.id, movement);
      return movement;
    };
    const index = 'target' in step ? step.target : 0;
    const fragranceId = nth(before.fragrances, index)?.id ?? '';
    const newest = after.fragrances.at(-1)?.id ?? '';

    const changeWear = (id: string, sprays: Record<string, number> | null, keep: boolean) => {
      const old = wears.get(id);
      const doses = Object.entries(sprays ?? {}).map(([worn, count]) => {
        const was = old?.doses.find((dose) => dose.fragranceId === worn);
        if (was?.sprays === count) return was;
        const rate = was?.rate ?? rates.get(worn)!;
        return { fragranceId: worn, sprays: count, rate, amount: used(count, rate), counts: true };
      });
      const next = { wornAt: after.wears.find((wear) => wear.id === id)?.wornAt ?? 0, doses };
      wears.set(id, next);
      for (const measured of keep ? rates.keys() : []) {
        const level = levels.findLast((l) => l.counts && l.fragranceId === measured);
        if (!level || level.takenAt > now) continue;
        const earlier = (wear?: Worn) =>
          wear && wear.wornAt < level.takenAt ? sum(wear.doses, measured) : 0;
        const moved = earlier(next) - earlier(old);
        if (moved !== 0) level.fixes.push(note(measured, -moved));
      }
    };

    const rootOf = (entry: LedgerEntry): LedgerEntry =>
      entry.reversesEntryId
        ? rootOf(before.entries.find(({ id }) => id === entry.reversesEntryId)!)
        : entry;

    if (step.type === 'add') {
      rates.set(newest, step.rate);
      note(newest, step.size ?? 0, 'initial');
    }
    if (!fragranceId) return;

    switch (step.type) {
      case 'wear':
        return changeWear(
          after.wears.at(-1)!.id,
          dosesOf(before, step.layers),
          step.choice === 'keep',
        );
      case 'editLayers':
      case 'deleteWear': {
        const sprays = step.type === 'editLayers' ? dosesOf(before, step.layers) : null;
        return changeWear(nth(before.wears, index)?.id ?? '', sprays, step.choice === 'keep');
      }
      case 'correct':
        return note(fragranceId, step.change);
      case 'setBalance': {
        const extra = { takenAt: now, fixes: [], suspended: [] };
        const amount = step.level - balance(fragranceId);
        return levels.push(note(fragranceId, amount, 'correction', extra) as Level);
      }
      case 'changeRate':
        return rates.set(fragranceId, step.rate);
      case 'deleteFragrance':
        return rates.delete(fragranceId);
      case 'decant': {
        const into = step.into === null ? newest : nth(before.fragrances, step.into)!.id;
        if (step.into === null) rates.set(into, rates.get(fragranceId)!);
        const [taken, poured] = [note(fragranceId, -step.amount), note(into, step.amount)];
        return otherSide.set(taken, poured).set(poured, taken);
      }
      case 'reverse': {
        const root = rootOf(nth([...before.entries].reverse(), index % 8)!);
        const wear = before.wears.find((w) => w.layers.some(({ id }) => id === root.wearLayerId));
        const movement = wear
          ? wears.get(wear.id)!.doses.find((dose) => dose.fragranceId === root.fragranceId)!
          : byEntry.get(root.id)!;
        const other = otherSide.get(movement);
        if (step.both && other?.counts === movement.counts) flip(other);
        return flip(movement);
      }
    }
  }

  return {
    apply,
    balances: () => Object.fromEntries([...rates.keys()].map((id) => [id, balance(id)])),
  };
}
