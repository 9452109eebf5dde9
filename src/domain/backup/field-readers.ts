import type * as z from 'zod';

// A backup can hold half a million records, and a zod object for each costs several times more
// than all the rest of reading it. These readers check one value each, by the shared field rules.

/** Throws a `FieldFault` for a value that it can't take. */
export type Reader<Value> = (value: unknown) => Value;

export class FieldFault extends Error {
  field: string | undefined;
}

export function refuse(message: string): never {
  throw new FieldFault(message);
}

export function required<Value>(record: object, field: string, read: Reader<Value>): Value {
  try {
    return read((record as Record<string, unknown>)[field] ?? refuse('It is missing.'));
  } catch (error) {
    if (error instanceof FieldFault) error.field = field;
    throw error;
  }
}

/** Null for a field that is null or absent. */
export function optional<Value>(record: object, field: string, read: Reader<Value>): Value | null {
  return (record as Record<string, unknown>)[field] == null ? null : required(record, field, read);
}

/** Most values recur thousands of times, so each is put to the rule once. */
export function byRule<Value>(rule: z.ZodType<Value>): Reader<Value> {
  const known = new Map<unknown, Value>();
  return (value) => {
    if (known.has(value)) return known.get(value)!;
    const result = rule.safeParse(value);
    if (!result.success) refuse(result.error.issues[0]!.message.replace(/\.?$/, '.'));
    known.set(value, result.data);
    return result.data;
  };
}

/** Spelled out, since counted repeats and a case flag make a match several times slower. */
const UUID = new RegExp('^xxxxxxxx-xxxx-xxxx-xxxx-xxxxxxxxxxxx$'.replace(/x/g, '[0-9a-f]'));

export const id: Reader<string> = (value) => {
  const lower = typeof value === 'string' ? value.toLowerCase() : '';
  return UUID.test(lower) ? lower : refuse('Not a UUID.');
};

/** A balance has no limit, so neither has a correction. This only keeps sums exact. */
const MAX_ML = 10_000_000;

/**
 * Rounds half away from zero, so that an entry and its reversal stay opposites. The allowance is
 * for floats: 0.145 × 100 is a little under 14.5.
 */
export function mlTimes(factor: number): Reader<number> {
  return (ml) => {
    if (typeof ml !== 'number' || Math.abs(ml) > MAX_ML) refuse('Not an amount in ml.');
    return Math.sign(ml) * Math.round(Math.abs(ml) * factor + 1e-6) + 0;
  };
}
