import * as z from 'zod';

import { negate } from '@/domain/amounts';
import { fields, numberFields, typedNumber } from '@/domain/fields';
import type { Amount } from '@/domain/model';

export const MODES = ['add', 'remove', 'set'] as const;
export type Mode = (typeof MODES)[number];
export type Adjustment = { change: Amount } | { setBalance: Amount };

const SIGN = /^\s*([+＋]|[-−–－])\s*/;

export function withoutSign(text: string): string {
  return text.replace(SIGN, '');
}

/** A typed sign says which way the amount goes, unless Set balance was picked on purpose. */
export function modeOf(picked: Mode | null, amount: string): Mode {
  const sign = SIGN.exec(amount)?.[1];
  if (!sign || picked === 'set') return picked ?? 'set';
  return /[+＋]/.test(sign) ? 'add' : 'remove';
}

const typedAmount = typedNumber(numberFields.change).pipe(z.number('Enter the amount.'));
const level = z.number().min(0, 'A balance can’t be set below 0. To take some out, choose Remove.');

const ADJUSTMENTS: Record<Mode, z.ZodType<Adjustment, string>> = {
  add: typedAmount.pipe(fields.change).transform((change) => ({ change })),
  remove: typedAmount.pipe(fields.change).transform((ml) => ({ change: negate(Math.abs(ml)) })),
  set: typedAmount.pipe(level).transform((setBalance) => ({ setBalance })),
};

export function readAdjustment(
  picked: Mode | null,
  amount: string,
): z.ZodSafeParseResult<Adjustment> {
  return ADJUSTMENTS[modeOf(picked, amount)].safeParse(amount);
}

export const correctionForm = z
  .object({ picked: z.enum(MODES).nullable(), amount: z.string(), reason: fields.reason })
  .transform(({ picked, amount, reason }, context) => {
    const { data, error } = readAdjustment(picked, amount);
    if (data) return { ...data, reason: reason ?? '' };
    context.addIssue({ code: 'custom', path: ['amount'], message: error.issues[0]!.message });
    return z.NEVER;
  });
