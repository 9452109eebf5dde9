import { checked, fields } from '@/domain/fields';
import { matchKey } from '@/domain/text/text';
import { remembered } from '@/lib/memoize';

/**
 * The rules for typed text, run once for each distinct text. The cell readers keep every other
 * value within its field's range.
 */
export function textChecks(): Record<'house' | 'name', (text: string) => string> {
  const check = (field: 'house' | 'name'): ((text: string) => string) =>
    remembered((text) => checked(fields[field], text));
  return { house: check('house'), name: check('name') };
}

/** One spelling for each house, tag or occasion: the person's own, or else the file's best. */
export function speller(own: string[], typed: string[] = []): (text: string) => string {
  const spellings = new Map<string, string>();
  const spell = remembered((text) => {
    const key = matchKey(text);
    return spellings.get(key) ?? (spellings.set(key, text) && text);
  });
  const plainness = (text: string): number =>
    text === text.toLowerCase() ? 2 : +(text === text.toUpperCase());
  [...own, ...[...new Set(typed)].sort((a, b) => plainness(a) - plainness(b))].forEach((text) =>
    spell(text),
  );
  return spell;
}
