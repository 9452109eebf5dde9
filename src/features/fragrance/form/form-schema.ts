import * as z from 'zod';
import type { Control } from 'react-hook-form';

import { areSettled } from '@/components/date-question';
import { levelAt } from '@/domain/amounts';
import { fields, numberFields, typedNumber } from '@/domain/fields';
import type { Formatter } from '@/domain/formatter';
import {
  checkRelatedFields,
  fragranceDetails,
  type FragranceDetails,
  type FragranceDraft,
} from '@/domain/fragrances';
import type { SprayRate } from '@/domain/model';

export const typedSprayRate = typedNumber(numberFields.sprayRate).pipe(
  z.number(numberFields.sprayRate.rangeMessage),
);

export const fragranceForm = fragranceDetails
  .extend({
    size: typedNumber(numberFields.size),
    /** The level by eye. It follows the size, and a typed initial amount overrides it. */
    quarters: z.number(),
    initialAmount: typedNumber(numberFields.amount),
    sprayRate: typedSprayRate,
    /** A tag that is typed but not yet confirmed. */
    tagText: z
      .string()
      .transform((text) => [text])
      .pipe(fields.tags),
    keptDays: z.array(z.string()),
  })
  .superRefine(checkRelatedFields)
  .refine(({ acquiredOn, openedOn, keptDays }) => areSettled([acquiredOn, openedOn], keptDays), {
    path: ['keptDays'],
  })
  .transform(
    ({ quarters, initialAmount, tags, tagText, keptDays: _, ...rest }): FragranceDraft => ({
      ...rest,
      tags: [...tags, ...tagText],
      initialAmount: initialAmount ?? (rest.size === null ? null : levelAt(quarters, rest.size)),
    }),
  );

export type FormValues = z.input<typeof fragranceForm>;
export type FormControl = Control<FormValues, unknown, FragranceDraft>;

export const BLANK_DETAILS: FragranceDetails = {
  house: '',
  name: '',
  concentration: null,
  format: 'bottle',
  size: null,
  status: 'owned',
  acquiredOn: null,
  openedOn: null,
  tags: [],
  notes: '',
};

export function formValues(
  saved: FragranceDetails & { sprayRate: SprayRate },
  { editable }: Formatter,
): FormValues {
  const { house, name, concentration, format, status, acquiredOn, openedOn, tags, notes } = saved;
  return {
    ...{ house, name, concentration, format, status, acquiredOn, openedOn, tags, notes },
    size: editable(saved.size, numberFields.size.decimals),
    quarters: 4,
    initialAmount: '',
    sprayRate: editable(saved.sprayRate, numberFields.sprayRate.decimals),
    tagText: '',
    keptDays: [acquiredOn, openedOn].filter((day) => day !== null),
  };
}
