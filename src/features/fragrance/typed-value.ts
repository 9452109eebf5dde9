import { parseNumber, type NumberRule } from '@/domain/text/numbers';

/** What a field's text reads as so far, for a preview. Null while it is blank or invalid. */
export function typedValue(text: string, rule: NumberRule): number | null {
  const parsed = parseNumber(text, rule);
  return 'value' in parsed ? parsed.value : null;
}
