export interface Asked<Value extends string = string> {
  id: string;
  text: string;
  /** The row that raised it. */
  row?: number;
  /** Each with its label, and what it makes of that row. */
  options: Partial<Record<Value, readonly [label: string, reading?: string] | false>>;
  /** What the preview goes by until the person answers. */
  assumed: NoInfer<Value>;
}

export interface Question extends Omit<Asked, 'options'> {
  options: { value: string; label: string; reading?: string }[];
}

/** By question id. */
export type Answers = Readonly<Record<string, string>>;

/** Gives the answer, or the assumption. However many cells ask, the person is asked once. */
export type Ask = <Value extends string>(question: Asked<Value>) => Value;

export function inquiry(answers: Answers): { ask: Ask; asked(): Question[] } {
  const questions = new Map<string, Question>();
  return {
    asked: () => [...questions.values()],
    ask<Value extends string>(question: Asked<Value>) {
      const { id, assumed } = question;
      const options = Object.entries(question.options as Asked['options']).flatMap(
        ([value, said]) => (said ? [{ value, label: said[0], reading: said[1] }] : []),
      );
      if (!questions.get(id)?.row) questions.set(id, { ...question, options });
      return options.some(({ value }) => value === answers[id]) ? (answers[id] as Value) : assumed;
    },
  };
}

export function mapOf<Key extends string | number, Value>(
  keys: readonly Key[],
  valueOf: (key: Key) => Value,
): Record<Key, Value> {
  return Object.fromEntries(keys.map((key) => [key, valueOf(key)])) as Record<Key, Value>;
}
