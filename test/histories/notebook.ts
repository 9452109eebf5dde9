// What a person with a notebook and a true clock would say is in each container. It shares no code
// with the ledger, and knows nothing of sums, fixes or the places of entries.

export interface Fact {
  container: string;
  /** A `start` is what the container came with, and a `size` restates that. */
  kind: 'start' | 'size' | 'level' | 'change' | 'correction' | 'nothing';
  amount: number;
  time: number;
  /** How often it was reversed by hand. */
  flips: number;
  /** A start that was seen, and so is a level too. */
  seen?: boolean;
  /** How far below zero a container was when it was marked finished. */
  overdrawn?: number;
  /** The level that a change restates, or the other side of a decant. */
  link?: string;
  /** The decant that made its container. */
  filled?: boolean;
  /** The fact of a merged duplicate that it repeats. */
  original?: string;
}

/** Sprays used at one time: a layer's first ones, or a re-spray. */
export interface Spraying {
  sprays: number;
  amount: number;
  time: number;
  flips: number;
}

export interface Dose {
  container: string;
  rate: number;
  /** When its wear was. */
  time: number;
  parts: Spraying[];
  /** Its layer was edited away or deleted. A merge can bring it back. */
  gone?: boolean;
}

/** What one device has been told: facts by the id of their entry, and doses by that of their layer. */
export interface Notebook {
  facts: Record<string, Fact>;
  doses: Record<string, Dose>;
}

export const counts = ({ flips }: { flips: number }) => flips % 2 === 0;
export const total = (items: { amount: number }[]) => items.reduce((sum, i) => sum + i.amount, 0);

export function factsOf({ facts }: Notebook, container: string) {
  return Object.entries(facts)
    .filter(([, fact]) => fact.container === container && counts(fact))
    .map(([id, fact]) => ({ id, ...fact }))
    .sort((a, b) => a.time - b.time);
}

export function read(book: Notebook, container: string) {
  const facts = factsOf(book, container);
  const last = (test: (fact: (typeof facts)[number]) => unknown) => facts.findLast(test);
  const level = last(({ kind, seen }) => kind === 'level' || seen);
  const statement = level
    ? (last(({ kind, link }) => kind === 'change' && link === level.id) ?? level)
    : (last(({ kind }) => kind === 'size') ?? facts.find(({ kind }) => kind === 'start')!);
  const moves = [
    ...facts.filter(({ kind }) => kind === 'correction'),
    ...Object.values(book.doses).flatMap((dose) =>
      dose.container === container && !dose.gone ? dose.parts : [],
    ),
  ].filter(counts);
  const behind = total(moves.filter(({ time }) => level && time < level.time));
  return { level, statement, behind, balance: statement.amount + total(moves) - behind };
}

/** How far what lies behind a container's level has moved, if the level is the same in both. */
export function shiftBehind(before: Notebook, after: Notebook, container: string) {
  if (factsOf(before, container).length === 0) return 0;
  const [was, is] = [read(before, container), read(after, container)];
  const moved = was.level?.id === is.level?.id ? is.behind - was.behind : 0;
  // Sprays that were never in the container can't come back to it.
  return moved > 0 ? Math.max(0, moved - (is.statement.overdrawn ?? 0)) : moved;
}

/** Both sides' facts. What both were told, as by one sheet, was true when the first was. */
export function joined(a: Notebook, b: Notebook): Notebook {
  const book = structuredClone(a);
  for (const [id, fact] of Object.entries(b.facts)) {
    const own = book.facts[id] ?? fact;
    const [time, flips] = [Math.min(own.time, fact.time), Math.max(own.flips, fact.flips)];
    book.facts[id] = { ...own, time, flips };
  }
  for (const [id, dose] of Object.entries(b.doses)) {
    const own = book.doses[id] ?? dose;
    const flips = (index: number) => Math.max(own.parts[index].flips, dose.parts[index].flips);
    book.doses[id] = { ...own, parts: own.parts.map((part, i) => ({ ...part, flips: flips(i) })) };
  }
  return book;
}

const used = (sprays: number, rate: number) => -Math.round((sprays * rate) / 10 + 1e-9);

export function newDose(container: string, sprays: number, rate: number, time: number): Dose {
  return { container, rate, time, parts: [{ sprays, amount: used(sprays, rate), time, flips: 0 }] };
}

/** The same sprays out of another container, at its `rate` if it has an atomizer of its own. */
export function movedTo(container: string, dose: Dose, rate?: number, resident?: Dose): Dose {
  let sofar = 0;
  const [first, ...resprays] = dose.parts.map((part) => {
    const amount = rate ? used(sofar + part.sprays, rate) - used(sofar, rate) : part.amount;
    sofar += part.sprays;
    return { ...part, amount, flips: part.flips % 2 };
  });
  if (!resident)
    return { ...dose, container, rate: rate ?? dose.rate, parts: [first, ...resprays] };
  const [own, ...ownResprays] = resident.parts.map((part) => ({ ...part, flips: part.flips % 2 }));
  const counting = [own, first].filter(counts);
  const amount = total(counting.length > 0 ? counting : [own, first]);
  const both = {
    ...own,
    sprays: own.sprays + first.sprays,
    amount,
    flips: counting.length > 0 ? 0 : 1,
  };
  const later = [...ownResprays, ...resprays].sort((a, b) => a.time - b.time);
  return { ...resident, parts: [both, ...later] };
}

/** A dose whose first sprays were at `time`. Added sprays join those, unless they are used `now`. */
export function redosed(dose: Dose, sprays: number, time: number, now?: number): Dose {
  const parts = dose.parts.map((part) => ({ ...part, flips: part.flips % 2 }));
  const sprayed = () => parts.reduce((sum, part) => sum + part.sprays, 0);
  if (now) parts.push({ sprays: 1, amount: 0, time: now, flips: 0 });
  while (sprayed() > sprays && parts.length > 1) parts.pop();
  const more = sprays - sprayed();
  if (more !== 0) parts[0] = { ...parts[0], sprays: parts[0].sprays + more, flips: 0 };
  parts[0].time = time;
  let sofar = 0;
  for (const part of parts) {
    const amount = used(sofar + part.sprays, dose.rate) - used(sofar, dose.rate);
    if (more !== 0 || part.time === now) part.amount = amount;
    sofar += part.sprays;
  }
  return { ...dose, time, parts };
}
