import { numberFields } from '@/domain/fields';
import { remembered } from '@/lib/memoize';

import { optionsFor, type Ask } from '../findings';
import { LONGEST_VALUE } from '../limits';
import { unreadable, type Cell, type CellReader } from '../row';
import type { Heading } from '../vocabulary/headings';
import { isCountWord } from '../vocabulary/value-words';
import { readMeasures, type Measure } from './measures';

export const MAX_QUANTITY = 25;

interface Figure extends Pick<Measure, 'value' | 'outOf'> {
  /** False for "about 4", "8+" and "6-8", which gives its middle. */
  exact: boolean;
}

function readFigure(text: string): Figure | null {
  const { measures, words, rough } = readMeasures(text);
  const [first, second] = measures;
  if (!first || measures.length > 2) return null;
  const outOf = first.unit === 'percent' ? 100 : (second ?? first).outOf;
  if (!second) return { value: first.value, outOf, exact: !rough && words.every(isCountWord) };
  const isRange = /\d\s*\p{L}*\s*(-|–|to|bis|à|a)\s*\d/u.test(text) && first.value < second.value;
  return isRange ? { value: (first.value + second.value) / 2, outOf, exact: false } : null;
}

function wholeNumber(text: string, max: number, refusal: string): Cell<number> {
  const figure = /ml|oz/i.test(text) ? null : readFigure(text);
  const value = Math.round(figure?.value ?? NaN);
  if (!figure || figure.outOf || !(value >= 1 && value <= max)) return unreadable(refusal);
  return figure.exact && value === figure.value ? { value } : { value, doubt: `became ${value}.` };
}

export function readQuantity(text: string): Cell<number> {
  const refusal = `is not a quantity from 1 to ${MAX_QUANTITY}, so the row makes one container.`;
  return wholeNumber(text, MAX_QUANTITY, refusal);
}

/** One number, or one for each layer: "3 + 2". */
export function readSprays(text: string): Cell<number[]> {
  const refusal = 'is not from 1 to 50 sprays, so the usual dose is taken.';
  const parts = text.split(/\s*(?:[+/;&]|, )\s*(?=\d)/);
  const doses = parts.map((part) => wholeNumber(part, numberFields.sprays.max, refusal));
  if (doses.some(({ value }) => value === null)) return unreadable(refusal);
  return { value: doses.map(({ value }) => value!), doubt: doses.find((one) => one.doubt)?.doubt };
}

export function longevityReader({ unit }: Heading): CellReader<number> {
  return (text) => {
    const clock = /^(\d+)\s*(?::|h(?:rs?|ours?)?)\s*([0-5]?\d)\s*(?::00|m(?:ins?)?)?$/i;
    const typed = text.replace(clock, (_, hours, minutes) => `${+hours + minutes / 60} h`);
    const figure = /day|tag|jour/i.test(text) ? null : readFigure(typed);
    const stated = readMeasures(typed).measures.at(-1)?.unit ?? unit;
    const hours = (figure?.value ?? NaN) / (stated === 'minutes' ? 60 : 1);
    const fits = hours >= 0 && hours * 100 <= numberFields.longevity.max;
    if (!fits || figure!.outOf) return unreadable('is not a number of hours.');
    const value = Math.round(hours * 100) / 100;
    return figure!.exact ? { value } : { value, doubt: `became ${value} hours.` };
  };
}

export function readScore(text: string): Figure | null {
  if (!/^[★⭐*][★⭐*☆½\s\uFE0F]*$/.test(text)) return readFigure(text);
  const value = text.match(/[★⭐*]/g)!.length + (text.includes('½') ? 0.5 : 0);
  const drawn = text.match(/[★⭐*☆½]/g)!.length;
  return { value, outOf: drawn > 5 ? 10 : text.includes('☆') ? 5 : null, exact: true };
}

const SCALES = [5, 10, 20, 100];

/** The least scale that holds the ratings. A stray 7 must not halve them all, so it is asked about. */
export function ratingScale(texts: readonly string[], heading: Heading, ask: Ask): number {
  if (heading.scale) return heading.scale;
  const scores = texts.flatMap(remembered((text) => readScore(text.slice(0, LONGEST_VALUE)) ?? []));
  const scaleOf = ({ value, outOf }: Figure): number =>
    outOf ?? SCALES.find((top) => value <= top) ?? 5;
  const bare = scores
    .filter(({ value, outOf }) => !outOf && value <= 100)
    .sort((a, b) => a.value - b.value);
  const middle = bare[bare.length >> 1];
  if (!middle) return 5;
  const usual = scaleOf(middle.value > 10 ? bare[(bare.length - 1) >> 1]! : middle);
  const odd = scores.find((score) => scaleOf(score) > usual && score.outOf !== 100);
  if (!odd) return usual;
  const stars = (top: number): number => +((5 * middle.value) / top).toFixed(1);
  const tops = [usual, scaleOf(odd)];
  return +ask<string>({
    id: 'ratingScale',
    text: `Most ratings are ${usual} or less, but one is ${odd.value}. What are they out of?`,
    options: optionsFor(tops, (top) => [`Out of ${top}`, `${middle.value} is ${stars(top)} stars`]),
    assumed: String(tops[1] === 10 ? 10 : usual),
  });
}

/** `step` is 1 for whole stars and 0.5 for halves. */
export function ratingReader(scale: number, step: number): CellReader<number> {
  return (text) => {
    const score = readScore(text);
    const outOf = score?.outOf ?? scale;
    const stars = ((score?.value ?? NaN) * 5) / outOf;
    if (!(stars > 0 && stars <= 5)) return unreadable(`is not a rating from 1 to ${outOf}.`);
    const value = Math.max(1, Math.round(stars / step)) * step;
    return score!.exact && value === stars ? { value } : { value, doubt: `became ${value} of 5.` };
  };
}
