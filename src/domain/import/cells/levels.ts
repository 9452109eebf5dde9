import { numberFields } from '@/domain/fields';
import type { Amount } from '@/domain/model';
import { remembered } from '@/lib/memoize';

import { quoted } from '../problems';
import type { Ask } from '../questions';
import type { Unit } from '../vocabulary/heading-words';
import type { Heading } from '../vocabulary/headings';
import { isLevelWord, isUsedWord, levelsOfWord } from '../vocabulary/value-words';
import { unreadable, type CellReader } from './cell';
import { readMeasures } from './measures';
import { inMl, isFraction, statedVolume, valueOf, type Size } from './volumes';

/** "30/100 ml" gives the size too. */
export type Level = { amount: Amount; size?: Amount } | { share: number };

export interface LevelColumn {
  heading: Heading;
  /** Each cell with the size beside it. */
  cells: { row: number; text: string; size: Size | null }[];
}

/** Bare numbers are ml, unless the column gives a reason to ask. */
function bareLevelUnit({ heading, cells }: LevelColumn, ask: Ask): Unit | 'fraction' {
  if (heading.unit) return heading.unit;
  const measuresOf = remembered(readMeasures);
  const bare = cells.flatMap(({ row, text, size }) => {
    const [{ value = 0, unit = null, outOf = null } = {}] = measuresOf(text).measures;
    const isBare = value > 0 && !unit && outOf === null && size?.size;
    return isBare ? [{ row, text, value, ml: size.size! / 100, inOunces: size.inOunces }] : [];
  });
  const largest = bare.reduce((most, { value }) => Math.max(most, value), 0);
  const asFraction = largest <= 1 && bare.find(({ ml }) => ml > 3);
  const asOunces = largest < 10 && bare.find(({ inOunces }) => inOunces);
  const asPercent =
    largest <= 100 && bare.find(({ value, ml }) => value > ml || (heading.level && ml !== 100));
  const example = asFraction || asOunces || asPercent;
  if (!example) return 'ml';
  const { row, text, value, ml } = example;
  const left = (amount: number): string => `${+amount.toFixed(2)} of ${ml} ml`;
  return ask({
    id: 'levelUnit',
    row,
    text: `The amount left is given as ${quoted(text)}, with no unit. What is it?`,
    options: {
      ml: ['ml', left(value)],
      oz: !!asOunces && ['fl oz', left(inMl(value, 'oz') / 100)],
      percent: ['Percent', left((value * ml) / 100)],
      fraction: !!asFraction && ['A share of 1', left(value * ml)],
    },
    assumed: asFraction ? 'fraction' : asOunces ? 'oz' : 'percent',
  });
}

export function levelReader(column: LevelColumn, ask: Ask): CellReader<Level> {
  const bareUnit = bareLevelUnit(column, ask);
  return (text) => {
    const [percent] = levelsOfWord(text);
    if (percent) return { value: { share: Number(percent) / 100 } };
    const { measures, words, rough } = readMeasures(text);
    const measure = statedVolume(measures);
    const otherWords = !words.every(isLevelWord);
    if (!measure || (otherWords && !measure.unit && !measure.outOf)) {
      return unreadable('is not an amount.');
    }

    // "8/10" is 8 ml of a 10 ml decant and 80 ml of a 100 ml bottle.
    const value =
      measure.outOf && !measure.unit ? measure.value / measure.outOf : valueOf(measure, text, ask);
    const unit = measure.unit ?? (measure.outOf ? 'fraction' : bareUnit);
    const isUsed = words.some(isUsedWord);
    const saysMore = rough || otherWords;
    if (unit === 'percent' || unit === 'fraction') {
      const stated = unit === 'percent' ? value / 100 : value;
      const share = isUsed ? 1 - stated : stated;
      if (!(share >= 0 && share <= 1)) return unreadable('is not a share from 0 to 100%.');
      return {
        value: { share },
        doubt: saysMore ? `was read as ${Math.round(share * 100)}% left.` : undefined,
      };
    }
    if (isUsed) return unreadable('says what was used, not what is left.');
    const amount = inMl(value, unit);
    if (!(Math.abs(amount) <= numberFields.amount.max)) {
      return unreadable('is not an amount up to 1,000 ml.');
    }
    const size = measure.outOf && !isFraction(measure) ? inMl(measure.outOf, unit) : NaN;
    const level = size <= numberFields.size.max ? { amount, size } : { amount };
    return { value: level, doubt: saysMore ? `was read as ${amount / 100} ml.` : undefined };
  };
}
