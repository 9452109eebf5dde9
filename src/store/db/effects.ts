import type { Db } from './driver';

/** What a write did beyond changing records, for the store and its subscribers to act on. */
export interface Effects {
  /** Something that a person wrote was deleted or written over. */
  removedText?: boolean;
  /** All the data gave way to other data, or to none. */
  replacedAll?: boolean;
  /** A tag has another name, which whatever holds it in memory should take. */
  retagged?: { from: string; to: string };
}

const noted = new WeakMap<Db, Effects>();

export function noteEffects(tx: Db, effects: Effects): void {
  noted.set(tx, { ...noted.get(tx), ...effects });
}

export function takeEffects(tx: Db): Effects {
  const effects = noted.get(tx) ?? {};
  noted.delete(tx);
  return effects;
}
