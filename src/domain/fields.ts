import { z } from 'zod';

import { CONCENTRATIONS, FORMATS, LIQUID_COLORS, STATUSES } from './model';
import { RuleError } from './rule-error';
import { parseNumber, type NumberProblem, type NumberRule } from './text/numbers';
import { cleanText, codePointLength, distinctLabels } from './text/text';
import { isDay } from './time/days';

export const MAX_LAYERS = 3;
const MAX_NAME_LENGTH = 80;
export const MAX_NOTES_LENGTH = 2000;

export interface NumberField extends NumberRule {
  rangeMessage: string;
}

const volume = { decimals: 2, min: 0, max: 100_000 };

export const numberFields = {
  size: { ...volume, rangeMessage: 'Size must be from 0 to 1,000 ml.' },
  amount: { ...volume, rangeMessage: 'The amount must be from 0 to 1,000 ml.' },
  change: { ...volume, min: -100_000, rangeMessage: 'The amount can be 1,000 ml at most.' },
  sprayRate: { decimals: 3, min: 10, max: 1000, rangeMessage: 'A spray must be 0.01 to 1 ml.' },
  sprays: { decimals: 0, min: 1, max: 50, rangeMessage: 'Sprays must be from 1 to 50.' },
  rating: { decimals: 0, min: 1, max: 5, rangeMessage: 'A rating is from 1 to 5 stars.' },
  /** In hundredths of an hour. */
  longevity: { decimals: 2, min: 0, max: 99_900, rangeMessage: 'Longevity is 0 to 999 hours.' },
} satisfies Record<string, NumberField>;

function scaled({ min, max, rangeMessage }: NumberField): z.ZodType<number, number> {
  return z.int(rangeMessage).min(min, rangeMessage).max(max, rangeMessage);
}

function text(label: string, max: number): z.ZodString {
  const message = `${label} can have ${max.toLocaleString('en')} characters at most.`;
  return z
    .string()
    .overwrite(cleanText)
    .refine((value) => value.length <= max || codePointLength(value) <= max, message);
}

/** A semicolon parts tags in CSV, so it parts them everywhere. The first spelling wins. */
function distinctTags(tags: string[]): string[] {
  return distinctLabels(tags.flatMap((typed) => typed.split(';').map(cleanText)).filter(Boolean));
}

const OWN_RATING = 'Your rating is from 0.5 to 5 stars, in halves.';
const { longevity } = numberFields;
const sprays = scaled(numberFields.sprays);

/** One rule for each stored value, shared by forms, commands, import and restore. */
export const fields = {
  house: text('House', MAX_NAME_LENGTH).min(1, 'Enter the house.'),
  name: text('Name', MAX_NAME_LENGTH).min(1, 'Enter the name.'),
  concentration: z.enum(CONCENTRATIONS).nullable(),
  format: z.enum(FORMATS),
  status: z.enum(STATUSES),
  size: scaled(numberFields.size).nullable(),
  amount: scaled(numberFields.amount),
  change: scaled(numberFields.change).refine((delta) => delta !== 0, 'Enter more than 0 ml.'),
  sprayRate: scaled(numberFields.sprayRate),
  day: z.string().refine(isDay, 'Choose a valid date.'),
  time: z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'Choose a valid time.'),
  tags: z
    .array(z.string())
    .transform(distinctTags)
    .refine(
      (tags) => tags.every((tag) => codePointLength(tag) <= MAX_NAME_LENGTH),
      `A tag can have ${MAX_NAME_LENGTH} characters at most.`,
    ),
  notes: text('Notes', MAX_NOTES_LENGTH),
  reason: text('The reason', MAX_NOTES_LENGTH).transform((reason) => reason || null),
  occasion: text('An occasion', MAX_NAME_LENGTH).min(1, 'Enter the occasion.'),
  sprays,
  rating: scaled(numberFields.rating).nullable(),
  ownRating: z
    .number(OWN_RATING)
    .min(0.5, OWN_RATING)
    .max(5, OWN_RATING)
    .multipleOf(0.5, OWN_RATING)
    .nullable(),
  color: z.enum(LIQUID_COLORS).nullable(),
  longevityHours: z
    .number(longevity.rangeMessage)
    .min(longevity.min / 100, longevity.rangeMessage)
    .max(longevity.max / 100, longevity.rangeMessage)
    .overwrite((hours) => Math.round(hours * 100) / 100)
    .nullable(),
  layers: z
    .array(z.object({ fragranceId: z.string().min(1, 'Choose a fragrance.'), sprays }))
    .min(1, 'Choose a fragrance.')
    .max(MAX_LAYERS, 'A wear has three layers at most.')
    .refine(
      (layers) => new Set(layers.map((layer) => layer.fragranceId)).size === layers.length,
      'The same fragrance can’t be in one wear twice.',
    ),
};

function numberMessage(problem: NumberProblem, typed: string, field: NumberField): string {
  switch (problem) {
    case 'notANumber':
      return field.decimals ? 'Enter a number, such as 7.5.' : 'Enter a whole number.';
    case 'tooPrecise':
      return field.decimals ? `Use ${field.decimals} decimals at most.` : 'Enter a whole number.';
    case 'ambiguous': {
      const asDecimal = Number(typed.replace(',', '.'));
      return `${typed} could mean ${asDecimal} or ${typed.replace(/[.,]/, '')}. Type one of those.`;
    }
    case 'outOfRange':
      return field.rangeMessage;
  }
}

/** A form's text for a number field, read into the field's units. Blank gives null. */
export function typedNumber(field: NumberField): z.ZodType<number | null, string> {
  return z.string().transform((input, context) => {
    const typed = input.trim();
    if (!typed) return null;
    const parsed = parseNumber(typed, field);
    if ('value' in parsed) return parsed.value;
    context.addIssue({ code: 'custom', message: numberMessage(parsed.problem, typed, field) });
    return z.NEVER;
  });
}

/** Parses, or refuses with the first rule that the input breaks. */
export function checked<Schema extends z.ZodType>(
  schema: Schema,
  input: z.input<Schema>,
): z.output<Schema> {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const { message, path } = result.error.issues[0]!;
  throw new RuleError(message, path.join('.') || undefined);
}
