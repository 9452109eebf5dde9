import { RuleError } from '@/domain/rule-error';

/** SQLite's words for a full disk, and those of the browsers that hold its file. */
const STORAGE_FULL = /database or disk is full|no space available|quota has been exceeded/i;

/** Fixed phrases of SQLite and the system. Nothing else is repeated from a message. */
const KNOWN_CAUSE = new RegExp(
  [
    STORAGE_FULL.source,
    '(unique|foreign key|check|not null) constraint failed',
    'database is locked',
    'database disk image is malformed',
    'file is not a database',
    'unable to open database file',
    'readonly database',
    'disk I/O error',
    'no such (table|column|file)',
    'out of memory',
    'access handle',
    'no space left on device',
    'permission denied',
  ].join('|'),
  'i',
);

const IDENTIFIER = /^(\w*Error|ERR_[A-Z_]+)$/;

type Thrown = Partial<Error> & { code?: unknown };

/** drizzle's own message holds the bound values. SQLite's is at the root. */
function rootOf(error: unknown): Thrown {
  const thrown = Object(error) as Thrown;
  return thrown.cause ? rootOf(thrown.cause) : thrown;
}

function isStorageFull(error: unknown): boolean {
  return STORAGE_FULL.test(String(rootOf(error).message));
}

/** The kind of error, then its cause if that is a known one, or else its place in the bundle. */
function technicalLine(error: unknown): string {
  const { name, code, message = '', stack = '' } = rootOf(error);
  const kind = [code, name].map(String).find((word) => IDENTIFIER.test(word)) ?? 'Error';
  const cause = KNOWN_CAUSE.exec(message)?.[0];
  const place = /:(\d+:\d+)/.exec(stack.replace(message, ''))?.[1];
  return cause ? `${kind}: ${cause}` : place ? `${kind} at ${place}` : kind;
}

let lastLine: string | undefined;

/**
 * Every unexpected error comes here. Returns a short technical line, free of the person's data.
 * The whole error can hold their text, so only a development build logs it.
 */
export function reportError(error: unknown): string {
  if (__DEV__ && !isStorageFull(error)) console.error(error);
  return (lastLine = technicalLine(error));
}

/** The line of the latest error since the app started. It is kept in memory only. */
export function lastErrorLine(): string | undefined {
  return lastLine;
}

/** What to tell the person: a rule's own refusal, or else `unexpected` with the technical line. */
export function describeFailure(
  error: unknown,
  unexpected = 'The change couldn’t be saved, so nothing was changed. Try again.',
): string {
  if (error instanceof RuleError) return error.message;
  const line = reportError(error);
  return isStorageFull(error)
    ? 'This device’s storage is full, so nothing was changed. Free some space and try again.'
    : `${unexpected}\nDetail: ${line}`;
}

/** Fails with `unexpected` in place of any error that was not written for the person. */
export function explainFailure<Result>(work: Promise<Result>, unexpected: string): Promise<Result> {
  return work.catch((error: unknown) => {
    throw error instanceof RuleError ? error : new RuleError(describeFailure(error, unexpected));
  });
}
