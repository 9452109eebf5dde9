import { derivedId } from '@/domain/ids';
import type { Dataset, LedgerEntry, Wear } from '@/domain/model';

import {
  counts,
  factsOf,
  joined,
  movedTo,
  newDose,
  read,
  redosed,
  shiftBehind,
  total,
  type Fact,
  type Notebook,
} from './notebook';
import { backdated, nth, pairOf, subjectsOf, type Step, type Tidying } from './steps';

// Writes what was done into a notebook. From the stored data it learns ids and which records exist,
// and never an entry's amount or place.

export interface State {
  data: Dataset;
  book: Notebook;
}

/** What a file said of a container, by its id or else by what it is, and the true time of a wear. */
export type Said = Record<string, { start?: number; left?: number | null; time?: number }>;

const layersOf = ({ wears }: Dataset) =>
  wears.flatMap((wear) => wear.layers.map((layer) => ({ ...layer, wear })));

const useOf = ({ id, wornAt, layers }: Wear) =>
  [id, wornAt, ...layers.flatMap((l) => [l.fragranceId, l.sprays])].join();

export const balancesIn = ({ data, book }: State) =>
  Object.fromEntries(data.fragrances.map(({ id }) => [id, read(book, id).balance]));

/** Notes one act, which took the data from `before.data` to `data` at the true time `now`. */
function noting(before: State, data: Dataset, now: number, book = structuredClone(before.book)) {
  const known = new Set(before.data.entries.map(({ id }) => id));
  const written = data.entries.filter(({ id, cause }) => !known.has(id) && cause !== 'levelFix');
  const exists = (container: string) => data.fragrances.some(({ id }) => id === container);

  /** The id of the entry that the act wrote for this kind of fact. */
  function idOf(container: string, kind: Fact['kind']) {
    const fits = (entry: LedgerEntry) =>
      entry.fragranceId === container &&
      entry.kind === (kind === 'start' ? 'initial' : 'correction') &&
      (entry.cause === 'levelAccepted') === (kind === 'change') &&
      !(entry.id in book.facts);
    return written.find(fits)?.id;
  }

  function note(container: string, kind: Fact['kind'], amount: number, more?: Partial<Fact>) {
    const id = idOf(container, kind) ?? `${kind} of ${container} at ${more?.time ?? now}`;
    book.facts[id] = { container, kind, amount, time: now, flips: 0, ...more };
    return id;
  }

  /** Forgets what is gone, and returns the levels reached behind. `restate` is the answer Change. */
  function close(restate: boolean, sides = [before.book]) {
    const layerIds = new Set(layersOf(data).map(({ id }) => id));
    for (const [id, dose] of Object.entries(book.doses)) {
      dose.gone = !layerIds.has(id);
      if (!exists(dose.container)) delete book.doses[id];
    }
    for (const [id, fact] of Object.entries(book.facts)) {
      if (!exists(fact.container)) delete book.facts[id];
    }
    const reached: string[] = [];
    for (const { id } of data.fragrances) {
      const { level, statement } = read(book, id);
      const side = sides.find(({ facts }) => statement.id in facts);
      const shift = side ? shiftBehind(side, book, id) : 0;
      if (shift !== 0) reached.push(id);
      if (shift !== 0 && restate) note(id, 'change', statement.amount + shift, { link: level!.id });
    }
    return { data, book, reached };
  }

  const added = data.fragrances.filter(
    ({ id }) => !before.data.fragrances.some((old) => old.id === id),
  );
  const undosed = () => layersOf(data).filter(({ id }) => !(id in book.doses));
  const rateOf = (id: string) => data.fragrances.find((record) => record.id === id)!.sprayRate;
  return { book, idOf, note, close, added, undosed, rateOf };
}

function reversed(book: Notebook, entries: LedgerEntry[], entry: LedgerEntry) {
  let root = entry;
  while (root.reversesEntryId) root = entries.find(({ id }) => id === root.reversesEntryId)!;
  if (root.kind !== 'wear') return book.facts[root.id];
  // A layer's re-sprays follow its first sprays, in the order of their times.
  const resprays = entries
    .filter(({ wearLayerId, cause }) => wearLayerId === root.wearLayerId && cause === 'respray')
    .sort((a, b) => a.at - b.at);
  return book.doses[root.wearLayerId!].parts[resprays.indexOf(root) + 1];
}

/** What the notebook says of a duplicate that is also true of the container that stays, by id. */
function inherited({ book, data }: State, step: Tidying & { type: 'mergeDuplicate' }) {
  const { fromId, toId } = pairOf(data, step);
  const copyId = (id: string, into: string, level: number | null) =>
    derivedId('merged', id, into, level);
  const facts = factsOf(book, fromId);
  const owned = data.fragrances.find(({ id }) => id === toId)!.status === 'owned';
  const startOf = (container: string) => {
    const own = factsOf(book, container);
    const unknown = data.entries.some(
      (e) => e.fragranceId === container && e.kind === 'initial' && e.level === null,
    );
    return (
      own.findLast(({ kind }) => kind === 'size') ??
      own.find(({ kind }) => kind === 'start' && !unknown)
    );
  };
  const copies: Record<string, Fact> = {};
  for (const { id, kind, amount, time, seen, overdrawn, link, filled, original } of facts) {
    const copy = (as: Fact['kind'], stated: number | null) => {
      const fact = { container: toId, kind: as, amount: stated ?? amount, time, flips: 0 };
      copies[copyId(id, toId, stated)] = { ...fact, overdrawn: overdrawn && 0, original: id };
    };
    const restated = facts.findLast((fact) => fact.kind === 'change' && fact.link === id);
    if (book.facts[original!]?.container === toId) continue;
    if (kind === 'correction' && book.facts[link!]?.container === toId) copy(kind, null);
    else if (!step.withAmounts) continue;
    else if (kind === 'level' || seen) {
      if (overdrawn === undefined || !owned) copy('level', restated?.amount ?? amount);
    } else if (id === startOf(fromId)?.id && !startOf(toId)) copy('size', amount);
    else if (kind === 'correction' && !(filled && startOf(toId))) copy(kind, null);
  }
  return copies;
}

export function afterStep(before: State, step: Step, data: Dataset, now: number) {
  const { book, idOf, note, close, added, undosed, rateOf } = noting(before, data, now);
  const { fragrance, wear, entry, doses } = subjectsOf(before.data, step);
  const id = fragrance?.id ?? '';
  const hours = 'hoursAgo' in step ? step.hoursAgo : null;
  const typedTime = hours === null ? null : backdated(now, hours);

  switch (step.type) {
    case 'add': {
      const amount = step.partUsed ? (step.size ?? 10000) / 2 : (step.size ?? 0);
      note(added[0].id, 'start', amount, { seen: step.partUsed });
      break;
    }
    case 'wear':
    case 'editLayers':
    case 'editDose':
    case 'respray': {
      const old = step.type === 'wear' ? [] : wear!.layers.map((layer) => book.doses[layer.id]);
      const time = typedTime ?? old[0]?.time ?? now;
      for (const { id: layerId, fragranceId: of } of undosed()) {
        const dose = old.find(({ container }) => container === of);
        book.doses[layerId] = dose
          ? redosed(dose, doses[of], time, step.type === 'respray' ? now : undefined)
          : newDose(of, doses[of], rateOf(of), time);
      }
      break;
    }
    case 'correct':
      note(id, 'correction', step.change);
      break;
    case 'setBalance':
      note(id, 'level', step.level);
      break;
    case 'finish': {
      const { balance } = read(book, id);
      if (step.settle && balance !== 0) note(id, 'level', 0, { overdrawn: Math.max(0, -balance) });
      break;
    }
    case 'resize': {
      const facts = factsOf(book, id);
      const start = facts.find(({ kind }) => kind === 'start')!;
      const from = fragrance!.size;
      const cameFull = start.amount > 0 && start.amount === (from ?? start.amount);
      const full = !start.seen && (cameFull || facts.some(({ kind }) => kind === 'size'));
      const { amount } = facts.findLast(({ kind }) => kind === 'size') ?? start;
      const differs = step.size !== (from ?? amount);
      const measured = facts.some(({ kind }) => kind === 'level');
      if (full && differs && (step.withBalance || measured)) note(id, 'size', step.size);
      else if (idOf(id, 'nothing')) note(id, 'nothing', 0);
      break;
    }
    case 'decant': {
      const into = step.into === null ? added[0].id : nth(before.data.fragrances, step.into)!.id;
      if (step.into === null) note(into, 'start', 0);
      const taken = note(id, 'correction', -step.amount);
      book.facts[taken].link = note(into, 'correction', step.amount, {
        link: taken,
        filled: step.into === null,
      });
      break;
    }
    case 'reverse': {
      const fact = reversed(book, before.data.entries, entry!);
      const other = 'link' in fact ? book.facts[fact.link!] : undefined;
      if (step.both && other && counts(other) === counts(fact)) other.flips++;
      fact.flips++;
      break;
    }
    case 'moveWear':
    case 'mergeDuplicate': {
      const { fromId, toId } = pairOf(before.data, step);
      const rate = step.type === 'moveWear' && !step.undone ? rateOf(toId) : undefined;
      for (const {
        id: layerId,
        fragranceId: of,
        wear: { id: wearId },
      } of undosed()) {
        const old = before.data.wears
          .find((w) => w.id === wearId)!
          .layers.map((l) => book.doses[l.id]);
        const doseOf = (container: string) => old.find((dose) => dose.container === container);
        book.doses[layerId] =
          of === toId && !step.undone
            ? movedTo(of, doseOf(fromId)!, rate, doseOf(of))
            : movedTo(of, doseOf(of)!);
      }
      const copies = step.type === 'mergeDuplicate' ? inherited(before, step) : {};
      for (const [copyId, copy] of Object.entries(copies)) {
        const fact = (book.facts[copyId] ??= copy);
        if (!counts(fact)) fact.flips++;
        if (step.undone) fact.flips++;
      }
      break;
    }
    case 'deleteFragrance': {
      const pours = Object.values(book.facts)
        .filter((fact) => fact.container === id && fact.kind === 'correction' && fact.amount > 0)
        .flatMap(({ link }) => book.facts[link!] ?? [])
        .filter(counts)
        .sort((a, b) => a.time - b.time);
      const left = read(book, id).balance;
      if (!step.returnLiquid || pours.length === 0 || left <= 0) break;
      if (left < -total(pours)) note(pours.at(-1)!.container, 'correction', left);
      else for (const pour of pours) pour.flips++;
    }
  }
  return close('choice' in step && step.choice === 'change');
}

export function afterMerge(
  before: State,
  backup: State,
  data: Dataset,
  now: number,
  keep: boolean,
) {
  const { book, close, undosed } = noting(before, data, now, joined(before.book, backup.book));
  // A wear that one side deleted and the person kept is saved again, as the other side had it.
  for (const { id, fragranceId, wear } of undosed()) {
    const side = [before, backup].find((state) =>
      state.data.wears.some((w) => useOf(w) === useOf(wear)),
    )!;
    const old = layersOf(side.data).find(
      (l) => l.wear.id === wear.id && l.fragranceId === fragranceId,
    )!;
    const dose = side.book.doses[old.id];
    book.doses[id] = redosed(dose, old.sprays, dose.time);
  }
  return close(!keep, [before.book, backup.book]);
}

export function afterImport(before: State, said: Said, data: Dataset, now: number, keep: boolean) {
  const { book, idOf, note, close, added, undosed, rateOf } = noting(before, data, now);
  const sized = data.fragrances.filter(
    ({ id, size }) => size && before.data.fragrances.find((old) => old.id === id)?.size === null,
  );
  for (const fragrance of [...added, ...sized]) {
    const { id, name, format, size, createdAt } = fragrance;
    const {
      start = 0,
      left = null,
      time = now,
    } = said[id] ?? said[[name, format, size].join()] ?? said[name] ?? {};
    // The app's own CSV copies a start, and the original stays the one that counts.
    const copied = id in said ? { time: createdAt + 1e9 } : {};
    if (added.includes(fragrance)) note(id, 'start', start, copied);
    else if (left === null && idOf(id, 'size')) note(id, 'size', start);
    if (left !== null) note(id, 'level', left, { time });
  }
  // A sheet may lower a container of its size that was never measured, and moves no other.
  for (const { id, name, size } of before.data.fragrances) {
    const { start, left = null } = said[name] ?? {};
    const measured = Object.values(before.book.facts).some(
      ({ container, kind, seen }) => container === id && (kind === 'level' || seen),
    );
    if (left === null || size !== start || measured || !idOf(id, 'level')) continue;
    if (left < read(before.book, id).balance) note(id, 'level', left);
  }
  for (const { id, fragranceId, sprays, wear } of undosed()) {
    book.doses[id] = newDose(
      fragranceId,
      sprays,
      rateOf(fragranceId),
      said[wear.id]?.time ?? wear.wornAt,
    );
  }
  return close(!keep);
}
