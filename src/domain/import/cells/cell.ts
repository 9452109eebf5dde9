/** What a cell means. */
export interface Cell<Value> {
  value: Value | null;
  /** Set where the value doesn't say all that was typed. It goes on from the quoted text. */
  doubt?: string;
}

export type CellReader<Value> = (text: string) => Cell<Value>;

export function unreadable(doubt: string): Cell<never> {
  return { value: null, doubt };
}

export function shareOf<Item>(items: readonly Item[], test: (item: Item) => unknown): number {
  return items.length ? items.filter(test).length / items.length : 0;
}
