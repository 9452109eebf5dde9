/** A refusal whose message is written for the person. `field` is the form field at fault. */
export class RuleError extends Error {
  readonly field: string | undefined;

  constructor(message: string, field?: string) {
    super(message);
    this.name = 'RuleError';
    this.field = field;
  }
}

/** For a preview: a rule's refusal is an answer, in its own words. */
export function orRefusal<Result>(work: Promise<Result>): Promise<Result | string> {
  return work.catch((error: unknown) => {
    if (error instanceof RuleError) return error.message;
    throw error;
  });
}

export const FRAGRANCE_GONE = 'This fragrance has been deleted.';
