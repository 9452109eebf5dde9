import { remembered } from '@/lib/memoize';
import { optionsOf } from '@/lib/options';

import { numberFields } from '../../fields';
import type { Amount } from '../../model';
import { quoted } from '../problems';
import type { Ask } from '../questions';
import type { Unit } from '../vocabulary/heading-words';
import type { Heading } from '../vocabulary/headings';
import { isLevelWord, isUsedWord, levelsOfWord } from '../vocabulary/value-words';
import { unreadable, type CellReader } from './cell';
import { readMeasures } from './measures';
import { inMl, isFraction, statedVolume, valueOf } from './volumes';

export type Level = { amount: Amount } | { share: number };

export interface LevelColumn {
  heading: Heading;
  /** Each cell with the size beside it. */
  cells: { text: string; size: Amount | null }[];
}

/** Bare numbers are ml, unless the column gives a reason to ask. */
function bareLevelUnit({ heading, cells }: LevelColumn, ask: Ask): Unit | 'fraction' {
  if (heading.unit) return heading.unit;
  const measuresOf = remembered(readMeasures);
  const bare = cells.flatMap(({ text, size }) => {
    const [measure] = measuresOf(text).measures;
    const isBare = measure && !measure.unit && measure.outOf === null && size !== null;
    return isBare && measure.value > 0 ? [{ text, value: measure.value, ml: size / 100 }] : [];
  });
  const largest = bare.reduce((most, { value }) => Math.max(most, value), 0);
  const asFraction = largest <= 1 && bare.find(({ ml }) => ml > 3);
  const asPercent =
    largest <= 100 && bare.find(({ value, ml }) => value > ml || (heading.level && ml !== 100));
  const example = asFraction || asPercent;
  if (!example) return 'ml';
  return ask({
    id: 'levelUnit',
    text: `The amount left is given as ${quoted(example.text)}, with no unit. What is it?`,
    options: optionsOf({ ml: 'ml', percent: 'Percent', fraction: 'A share, where 1 is full' }),
    assumed: asFraction ? 'fraction' : 'percent',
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
    if (!measure || (otherWords && !measure.unit && !isFraction(measure))) {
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
    return { value: { amount }, doubt: saysMore ? `was read as ${amount / 100} ml.` : undefined };
  };
}
