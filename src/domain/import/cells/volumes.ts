import { ML_PER_FL_OZ, NOMINAL_SIZES } from '@/domain/amounts';
import { numberFields } from '@/domain/fields';
import type { Amount, ContainerFormat, SprayRate } from '@/domain/model';
import { remembered } from '@/lib/memoize';

import { quoted, type Ask } from '../findings';
import { unreadable, type Cell, type CellReader } from '../row';
import type { Heading, Unit } from '../vocabulary/headings';
import { formatsOfWord, isLevelWord, isUsedWord, levelsOfWord } from '../vocabulary/value-words';
import { readMeasures, type Measure } from './measures';

type Volume = { amount: Amount; size?: Amount };

const ML_PER_UNIT: Partial<Record<Unit, number>> = { ml: 1, cl: 10, oz: ML_PER_FL_OZ };

function inMl(value: number, unit: Unit): Amount {
  const nominal = unit === 'oz' && NOMINAL_SIZES.find(({ ounces }) => ounces === value);
  return nominal ? nominal.size : Math.round(value * (ML_PER_UNIT[unit] ?? NaN) * 100) + 0;
}

/** "1/2 oz" is a fraction, where "2/5" or "30/100 ml" is what is left of a size. */
function volumeOf(measure: Measure, unit: Unit, text: string, ask: Ask): Volume {
  const { value, outOf, maybeThousands } = measure;
  const isFraction = unit === 'oz' && [value, outOf].every(Number.isInteger);
  if (isFraction) return { amount: inMl(value / outOf!, unit) };
  if (outOf !== null) return { amount: inMl(value, unit), size: inMl(outOf, unit) };
  if (!maybeThousands || unit === 'oz') return { amount: inMl(value, unit) };
  const meaning = ask({
    id: 'thousands',
    text: `What does ${quoted(text)} mean?`,
    options: { decimal: [`${value} ml`], thousands: [`${value * 1000} ml`] },
    assumed: 'decimal',
  });
  return { amount: inMl(meaning === 'decimal' ? value : value * 1000, unit) };
}

/** The one volume that a cell names. A label often gives it twice: "100 ml / 3.4 oz". */
function statedVolume(measures: Measure[]): Measure | undefined {
  if (measures.length < 2) return measures[0];
  const twice = measures.length === 2 && measures.some(({ unit }) => unit === 'oz');
  return twice ? measures.find(({ unit }) => unit === 'ml') : undefined;
}

export interface Size {
  size: Amount | null;
  format?: ContainerFormat;
  /** From "2 x 10 ml". */
  quantity?: number;
  /** From "30/100 ml". */
  left?: Amount;
  inOunces?: boolean;
}

/** Labels in ounces are told by their odd figures. Among sizes in ml, only labels can be ounces. */
function bareSizeUnit(texts: readonly string[], ask: Ask): (value: number) => Unit {
  const bare = [...new Set(texts)]
    .flatMap((text) => readMeasures(text).measures.slice(0, 1))
    .filter(({ unit }) => !unit);
  const isLabel = (value: number): boolean => NOMINAL_SIZES.some(({ ounces }) => ounces === value);
  const doubtful = bare.some(({ value }) => isLabel(value) && !Number.isInteger(value * 2));
  const allSmall = bare.every(({ value }) => value < 10);
  return (value) => {
    if (!doubtful || !(allSmall || isLabel(value))) return 'ml';
    return ask({
      id: 'sizeUnit',
      text: `Sizes such as ${value} have no unit. Which is it?`,
      options: { oz: ['fl oz', `${inMl(value, 'oz') / 100} ml`], ml: ['ml', `${value} ml`] },
      assumed: 'oz',
    });
  };
}

export function sizeReader(
  texts: readonly string[],
  unit: Unit | null,
  ask: Ask,
): CellReader<Size> {
  const unitOf = unit ? (): Unit => unit : bareSizeUnit(texts, ask);
  return (text) => {
    const [, times, rest = text] = /^([1-9]\d?)\s*[x×]\s*([\d.,].*)$/i.exec(text) ?? [];
    const { measures, words, rough } = readMeasures(rest);
    const format = words.length ? formatsOfWord(words.join(' '))[0] : undefined;
    if (format && !measures.length) return { value: { size: null, format } };

    const typed = statedVolume(measures);
    // "5 sprays" and "15 g" have a number, but not of ml.
    if (!typed || (words.length && !format && !typed.unit)) return unreadable('is not a size.');
    const cellUnit = typed.unit ?? unitOf(typed.outOf ?? typed.value);
    const volume = volumeOf(typed, cellUnit, text, ask);
    const { amount, size = amount } = volume;
    if (!(size >= 0 && size <= numberFields.size.max && amount <= size)) {
      return unreadable('is not a size from 0 to 1,000 ml.');
    }
    const value = {
      size,
      format,
      quantity: times ? Number(times) : undefined,
      left: 'size' in volume ? amount : undefined,
      inOunces: cellUnit === 'oz',
    };
    const saysMore = rough || (words.length > 0 && !format);
    return { value, doubt: saysMore && `was read as ${size / 100} ml.` };
  };
}

export function readSprayRate(text: string): Cell<SprayRate> {
  const { min, max } = numberFields.sprayRate;
  const rate = Math.round((readMeasures(text).measures[0]?.value ?? NaN) * 1000);
  return rate >= min && rate <= max ? { value: rate } : unreadable('is not from 0.01 to 1 ml.');
}

/** An amount or a share. "30/100 ml" gives the size too. */
export type Level = Partial<Volume> & { share?: number };

/** An amount with the size beside it. */
type LevelCell = { row: number; text: string; size: Size | null };

/** Bare numbers are ml, unless the column gives a reason to ask. */
function bareLevelUnit(heading: Heading, cells: LevelCell[], ask: Ask): Unit | 'fraction' {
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

export function levelReader(heading: Heading, cells: LevelCell[], ask: Ask): CellReader<Level> {
  const bareUnit = bareLevelUnit(heading, cells, ask);
  return (text) => {
    const [percent] = levelsOfWord(text);
    // Under "Used", "full" could mean either.
    if (percent && !heading.used) return { value: { share: Number(percent) / 100 } };
    const { measures, words, rough } = readMeasures(text);
    const measure = statedVolume(measures);
    const otherWords = !words.every(isLevelWord);
    const isAmount = measure && (!otherWords || measure.unit || measure.outOf);
    if (!isAmount) return unreadable('is not an amount.');

    // "8/10" is 8 ml of a 10 ml decant and 80 ml of a 100 ml bottle.
    const unit = measure.unit ?? (measure.outOf === null ? bareUnit : 'fraction');
    const isUsed = words.some(isUsedWord) || (heading.used && !words.some(isLevelWord));
    const saysMore = rough || otherWords || isUsed;
    if (unit === 'percent' || unit === 'fraction') {
      const stated = measure.value / (unit === 'percent' ? 100 : (measure.outOf ?? 1));
      const share = isUsed ? 1 - stated : stated;
      if (!(share >= 0 && share <= 1)) return unreadable('is not a share from 0 to 100%.');
      return {
        value: { share },
        doubt: saysMore && `was read as ${Math.round(share * 100)}% left.`,
      };
    }
    if (isUsed) return unreadable('says what was used, not what is left.');
    const { amount, size } = volumeOf(measure, unit, text, ask);
    const { max } = numberFields.amount;
    if (!(Math.abs(amount) <= max)) return unreadable('is not an amount up to 1,000 ml.');
    const level = size && size <= max ? { amount, size } : { amount };
    return { value: level, doubt: saysMore && `was read as ${amount / 100} ml.` };
  };
}
