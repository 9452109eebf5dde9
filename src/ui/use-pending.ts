import { useState } from 'react';

type During<Choice> = <Result>(choice: Choice, saving: Promise<Result>) => Promise<Result>;

/**
 * The latest choice, for as long as it is being saved. A control shows it at once, and then goes
 * back to what is stored, which after a failed write is the old value.
 */
export function usePending<Choice>(): [Choice | undefined, During<Choice>] {
  const [pending, setPending] = useState<{ choice: Choice }>();
  const during: During<Choice> = (choice, saving) => {
    const attempt = { choice };
    setPending(attempt);
    return saving.finally(() => setPending((latest) => (latest === attempt ? undefined : latest)));
  };
  return [pending?.choice, during];
}
