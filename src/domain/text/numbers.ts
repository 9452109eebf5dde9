import { normalized } from './text';

export interface NumberRule {
  /** The result counts units of 10^-decimals, as do `min` and `max`. */
  decimals: number;
  min: number;
  max: number;
}

export type NumberProblem = 'notANumber' | 'ambiguous' | 'tooPrecise' | 'outOfRange';
export type ParsedNumber = { value: number } | { problem: NumberProblem };

const PLAIN = /^(\d*)(?:[.,](\d*))?$/;
const THOUSANDS = /^[1-9]\d{0,2}[.,]\d{3}$/;
const GROUPED_WITH_FRACTION = /^([1-9]\d{0,2}([., ])\d{3})(?!\2)[.,](\d+)$/;

/** Number pads in Arabic, Persian and East Asian locales type their own digits and separators. */
function withLatinDigits(text: string): string {
  return normalized(text, 'NFKC')
    .replace(/[٠-٩۰-۹]/g, (digit) => String(digit.charCodeAt(0) % 16))
    .replace(/٫/g, '.')
    .replace(/[−–]/g, '-');
}

function decimalReading(digits: string, decimals: number): ParsedNumber {
  const grouped = GROUPED_WITH_FRACTION.exec(digits);
  const match = PLAIN.exec(grouped ? `${grouped[1]!.replace(/\D/, '')}.${grouped[3]}` : digits);
  if (!match || !/\d/.test(digits)) return { problem: 'notANumber' };
  const fraction = (match[2] ?? '').replace(/0+$/, '');
  if (fraction.length > decimals) return { problem: 'tooPrecise' };
  return { value: Number(`0${match[1]}${fraction.padEnd(decimals, '0')}`) };
}

/** Reads a typed number with either decimal mark, without passing through a float. */
export function parseNumber(text: string, { decimals, min, max }: NumberRule): ParsedNumber {
  const typed = withLatinDigits(text).trim();
  const digits = typed.replace(/^[+-]\s*/, '');
  const signed = (value: number): number => (typed.startsWith('-') ? 0 - value : value);
  const fits = (value: number): boolean => signed(value) >= min && signed(value) <= max;

  const reading = decimalReading(digits, decimals);
  const thousands = THOUSANDS.test(digits) && Number(digits.replace(/\D/, '')) * 10 ** decimals;
  if (thousands && fits(thousands)) {
    const decimalFits = 'value' in reading && fits(reading.value);
    return decimalFits ? { problem: 'ambiguous' } : { value: signed(thousands) };
  }
  if ('problem' in reading) return reading;
  return fits(reading.value) ? { value: signed(reading.value) } : { problem: 'outOfRange' };
}

/** What a field's text reads as so far, for a preview. Null while it is blank or invalid. */
export function typedValue(text: string, rule: NumberRule): number | null {
  const parsed = parseNumber(text, rule);
  return 'value' in parsed ? parsed.value : null;
}
