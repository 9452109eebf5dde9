/** A refusal whose message is written for the person. `field` is the form field at fault. */
export class RuleError extends Error {
  readonly field: string | undefined;

  constructor(message: string, field?: string) {
    super(message);
    this.name = 'RuleError';
    this.field = field;
  }
}

export const FRAGRANCE_GONE = 'This fragrance has been deleted.';
