import type { Option } from '@/lib/options';

export interface Question<Value extends string = string> {
  id: string;
  text: string;
  options: Option<Value>[];
  /** What the preview goes by until the person answers. */
  assumed: Value;
}

/** By question id. */
export type Answers = Readonly<Record<string, string>>;

/** Gives the answer, or the assumption. However many cells ask, the person is asked once. */
export type Ask = <Value extends string>(question: Question<Value>) => Value;

export function inquiry(answers: Answers): { ask: Ask; asked(): Question[] } {
  const questions = new Map<string, Question>();
  return {
    asked: () => [...questions.values()],
    ask(question) {
      if (!questions.has(question.id)) questions.set(question.id, question);
      const chosen = question.options.find(({ value }) => value === answers[question.id]);
      return chosen?.value ?? question.assumed;
    },
  };
}
