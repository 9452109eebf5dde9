import { RuleError } from '@/domain/rule-error';

export class NewerDatabaseError extends Error {
  constructor() {
    super('The database was written by a newer version of the app.');
    this.name = 'NewerDatabaseError';
  }
}

/** drizzle's own message holds the bound values, so only SQLite's, at the root, is looked at. */
function rootMessage(error: unknown): string {
  const { cause, message } = Object(error) as Partial<Error>;
  return cause ? rootMessage(cause) : String(message);
}

/** What to tell the person about a failed command. It never holds their data or any SQL. */
export function describeFailure(error: unknown): string {
  if (error instanceof RuleError) return error.message;
  return /disk is full|quota|no space/i.test(rootMessage(error))
    ? 'This device’s storage is full, so nothing was changed. Free some space and try again.'
    : 'The change couldn’t be saved, so nothing was changed. Check that this device has free space, then try again.';
}
