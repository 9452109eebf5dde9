import type { z } from 'zod';

import { checked, fields } from '@/domain/fields';
import { remembered } from '@/lib/memoize';

type TextField = 'house' | 'name' | 'notes' | 'occasion';

/**
 * The rules for typed text, run once for each distinct text. The cell readers keep every other
 * value within its field's range.
 */
export function textChecks(): Record<TextField, (text: string) => string> {
  const check = (field: z.ZodString): ((text: string) => string) =>
    remembered((text) => checked(field, text));
  const { house, name, notes, occasion } = fields;
  return { house: check(house), name: check(name), notes: check(notes), occasion: check(occasion) };
}
