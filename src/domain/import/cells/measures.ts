import { searchTerms } from '@/domain/text/text';

import { unitsOfWord, type Unit } from '../vocabulary/headings';

export interface Measure {
  value: number;
  unit: Unit | null;
  /** The 100 of "30/100", where `value` is 30. */
  outOf: number | null;
  /** "1.500", which is one and a half in some countries and 1,500 in others. */
  maybeThousands: boolean;
}

/** The numbers in a cell, each with its unit, and whatever else the cell says. */
interface Measures {
  measures: Measure[];
  /** The other words, folded. */
  words: string[];
  /** It has a sign such as ~, < or +, or spans a range. */
  rough: boolean;
}

const LONGEST_MEASURE = 80;
const NUMBER = String.raw`(?:\d{1,3}[.,]\d{3}[.,]\d+|\d+(?:[.,]\d+)?|[.,]\d+)(?:e[+-]?\d+)?`;
const MEASURE = new RegExp(
  String.raw`(^-)?(${NUMBER})(?:\s*(?:/|out of|of|von|sur)\s*(${NUMBER}))?\s*(%|fl\.? ?oz|\p{L}+)?`,
  'gu',
);

function numberOf(digits: string): number {
  return Number(digits.replace(/[.,](?=.*[.,])/, '').replace(',', '.'));
}

/** "1½" and "1 1/2" become "1.5", "½" becomes "1/2", and "50ml/100ml" "50/100ml". */
function plain(text: string): string {
  return text
    .replace(/(\d)([¼-¾⅐-⅞])/, '$1 $2')
    .replace(/^[¼-¾](?= ?ml)/i, '0 $&')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/⁄/g, '/')
    .replace(/^(about|approx|around|ca|circa|environ|etwa)\b\.?/, '~')
    .replace(/[−–]/g, '-')
    .replace(/ml(?= ?(\/|of) ?[\d.,]+ ?ml)/, '')
    .replace(/(\d)\+ ?(%|\p{L}+)/u, '$1$2+')
    .replace(/\b(\d+) ([1-7])\/([2348])\b/, (_, whole, part, of) => `${+whole + part / of}`);
}

export function readMeasures(original: string): Measures {
  if (original.length > LONGEST_MEASURE) return { measures: [], words: [original], rough: false };
  const measures: Measure[] = [];
  const rest = plain(original).replace(MEASURE, (_, minus, digits, outOf, word = '') => {
    const unit = word ? (unitsOfWord(word)[0] ?? null) : null;
    measures.push({
      value: minus ? 0 - numberOf(digits) : numberOf(digits),
      unit,
      outOf: outOf ? numberOf(outOf) : null,
      maybeThousands: /^[1-9][.,]\d00$/.test(digits),
    });
    return unit ? ' ' : ` ${word} `;
  });
  const words = /\p{L}/u.test(rest) ? searchTerms(rest) : [];
  return { measures, words, rough: /[~≈<>+?-]/.test(rest) };
}
