import * as z from 'zod';

import { negate } from '@/domain/amounts';
import { fields, numberFields, typedNumber } from '@/domain/fields';
import { overfillMessage } from '@/domain/fragrances';
import type { Amount } from '@/domain/model';

const MODES = ['add', 'remove', 'set'] as const;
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

export function balanceAfter(adjustment: Adjustment, balance: Amount): Amount {
  return 'change' in adjustment ? balance + adjustment.change : adjustment.setBalance;
}

interface Container {
  size: Amount | null;
  balance: Amount;
}

/** Taking some out is always allowed, however much the ledger says is there. */
function refusal(adjustment: Adjustment, { size, balance }: Container): string | null {
  if ('change' in adjustment && adjustment.change < 0) return null;
  return overfillMessage(balanceAfter(adjustment, balance), size);
}

const typedCorrection = z.object({
  picked: z.enum(MODES).nullable(),
  amount: z.string(),
  reason: fields.reason,
});

export function correctionForm(
  container: Container,
): z.ZodType<Adjustment & { reason: string }, z.input<typeof typedCorrection>> {
  return typedCorrection.transform(({ picked, amount, reason }, context) => {
    const { data, error } = readAdjustment(picked, amount);
    const message = data ? refusal(data, container) : error.issues[0]!.message;
    if (message === null) return { ...data!, reason: reason ?? '' };
    context.addIssue({ code: 'custom', path: ['amount'], message });
    return z.NEVER;
  });
}
