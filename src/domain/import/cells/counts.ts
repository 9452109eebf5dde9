import { remembered } from '@/lib/memoize';

import { numberFields } from '../../fields';
import { LONGEST_VALUE } from '../limits';
import { mapOf, type Ask } from '../questions';
import type { Heading } from '../vocabulary/headings';
import { isCountWord } from '../vocabulary/value-words';
import { shareOf, unreadable, type Cell, type CellReader } from './cell';
import { readMeasures } from './measures';

export const MAX_QUANTITY = 25;

interface Figure {
  value: number;
  /** False for "about 4", "8+" and "6-8", which gives its middle. */
  exact: boolean;
}

function readFigure(text: string): Figure | null {
  const { measures, words, rough } = readMeasures(text);
  const [first, second] = measures;
  if (!first || measures.length > 2 || first.outOf !== null) return null;
  if (!second) return { value: first.value, exact: !rough && words.every(isCountWord) };
  const isRange = /\d\s*\p{L}*\s*(-|–|to|bis|à|a)\s*\d/u.test(text) && first.value < second.value;
  return isRange ? { value: (first.value + second.value) / 2, exact: false } : null;
}

function wholeNumber(text: string, max: number, refusal: string): Cell<number> {
  const figure = /ml|oz|%/i.test(text) ? null : readFigure(text);
  const value = Math.round(figure?.value ?? NaN);
  if (!figure || !(value >= 1 && value <= max)) return unreadable(refusal);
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
  return {
    value: doses.map(({ value }) => value!),
    doubt: doses.find(({ doubt }) => doubt)?.doubt,
  };
}

export function longevityReader({ unit }: Heading): CellReader<number> {
  return (text) => {
    const clock = /^(\d+)\s*(?::|h(?:rs?|ours?)?)\s*([0-5]?\d)\s*(?::00|m(?:ins?)?)?$/i.exec(text);
    const figure = clock ? { value: +clock[1]! + +clock[2]! / 60, exact: true } : readFigure(text);
    const stated = clock ? 'hours' : (readMeasures(text).measures.at(-1)?.unit ?? unit);
    const hours = (figure?.value ?? NaN) / (stated === 'minutes' ? 60 : 1);
    if (!(hours >= 0 && hours * 100 <= numberFields.longevity.max) || /day|tag|jour/i.test(text)) {
      return unreadable('is not a number of hours.');
    }
    const value = Math.round(hours * 100) / 100;
    return figure!.exact ? { value } : { value, doubt: `became ${value} hours.` };
  };
}

interface Score {
  points: number;
  outOf: number | null;
  exact: boolean;
}

export function readScore(text: string): Score | null {
  if (/^[★⭐*][★⭐*☆½\s\uFE0F]*$/.test(text)) {
    const points = text.match(/[★⭐*]/g)!.length + (text.includes('½') ? 0.5 : 0);
    const drawn = text.match(/[★⭐*☆½]/g)!.length;
    return { points, outOf: drawn > 5 ? 10 : text.includes('☆') ? 5 : null, exact: true };
  }
  const { measures, words, rough } = readMeasures(text);
  const [measure] = measures;
  if (!measure || measures.length > 1) return null;
  const outOf = measure.unit === 'percent' ? 100 : measure.outOf;
  return { points: measure.value, outOf, exact: !rough && words.every(isCountWord) };
}

const SCALES = [5, 10, 20, 100];

/** The least scale that holds the ratings. A stray 7 must not halve them all, so it is asked about. */
export function ratingScale(texts: readonly string[], heading: Heading, ask: Ask): number {
  if (heading.scale) return heading.scale;
  const scores = texts.flatMap(remembered((text) => readScore(text.slice(0, LONGEST_VALUE)) ?? []));
  const scaleOf = ({ points, outOf }: Score): number =>
    outOf ?? SCALES.find((top) => points <= top) ?? 5;
  const bare = scores.filter(({ outOf }) => !outOf).sort((a, b) => a.points - b.points);
  const middle = bare[bare.length >> 1];
  if (!middle) return 5;
  const usual = scaleOf(middle);
  const odd = scores.find((score) => scaleOf(score) > usual && score.outOf !== 100);
  if (!odd) return usual;
  const scale = ask<string>({
    id: 'ratingScale',
    text: `Most ratings are ${usual} or less, but one is ${odd.points}. What are they out of?`,
    options: mapOf(
      [usual, scaleOf(odd)],
      (top) =>
        [
          `Out of ${top}`,
          `${middle.points} is ${+((5 * middle.points) / top).toFixed(1)} stars`,
        ] as const,
    ),
    assumed: String(scaleOf(odd) === 10 ? 10 : usual),
  });
  return Number(scale);
}

/** `step` is 1 for whole stars and 0.5 for halves. */
export function ratingReader(scale: number, step: number): CellReader<number> {
  return (text) => {
    const score = readScore(text);
    const outOf = score?.outOf ?? scale;
    const stars = ((score?.points ?? NaN) * 5) / outOf;
    if (!(stars > 0 && stars <= 5)) return unreadable(`is not a rating from 1 to ${outOf}.`);
    const value = Math.max(1, Math.round(stars / step)) * step;
    return score!.exact && value === stars ? { value } : { value, doubt: `became ${value} of 5.` };
  };
}
