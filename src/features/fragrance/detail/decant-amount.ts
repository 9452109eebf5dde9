import * as z from 'zod';

import { fields, numberFields, typedNumber } from '@/domain/fields';
import type { Formatter } from '@/domain/formatter';
import type { Amount } from '@/domain/model';
import type { FragranceSummary } from '@/store/ledger/summary';
import type { Option } from '@/ui/controls/chip-group';

import { overfillMessage } from '@/components/fragrance/overfill';
import { sizePresets } from '../size-presets';

const typedPour = z.object({
  amount: typedNumber(numberFields.amount).pipe(z.number('Enter the amount.')).pipe(fields.change),
});

/** `target` is the existing container that is poured into, if any. */
export function decantForm(target: FragranceSummary | null): typeof typedPour {
  return typedPour.superRefine(({ amount }, context) => {
    const message = target && overfillMessage(target.balance + amount, target.size);
    if (message) context.addIssue({ code: 'custom', path: ['amount'], message });
  });
}

/** More than the source holds can be typed, but is never offered. */
export function pourPresets(
  { tracked, balance }: FragranceSummary,
  format: Formatter,
): Option<Amount>[] {
  const usual = sizePresets('decant', format);
  if (!tracked || balance > numberFields.amount.max) return usual;
  if (balance <= 0) return [];
  const all = { value: balance, label: 'All that’s left' };
  return [...usual.filter(({ value }) => value <= balance), all];
}
