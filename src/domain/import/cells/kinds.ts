import { searchTerms } from '@/domain/text/text';

import { CONCENTRATION_LABELS, STATUS_LABELS } from '../../labels';
import {
  STATUSES,
  type Amount,
  type Concentration,
  type ContainerFormat,
  type Status,
} from '../../model';
import { quoted } from '../problems';
import { mapOf, type Ask } from '../questions';
import {
  concentrationsOfWord,
  formatsOfWord,
  isOtherConcentration,
  isWishList,
  saysMore,
  statusesOfWord,
} from '../vocabulary/value-words';
import { wordKey } from '../vocabulary/word-table';
import { unreadable, type Cell, type CellReader } from './cell';

const LONGEST_PHRASE = 4;

/** The meaning of the longest run of words that has one: "Eau de Parfum Intense" is an EDP. */
function meaningWithin<Meaning>(
  text: string,
  meaningsOf: (text: string) => readonly Meaning[],
): Meaning | undefined {
  const words = searchTerms(text.slice(0, 80));
  for (let length = LONGEST_PHRASE; length > 0; length--) {
    for (let start = 0; start + length <= words.length; start++) {
      const phrase = words.slice(start, start + length).join(' ');
      const [meaning] = phrase.length > 1 ? meaningsOf(phrase) : [];
      if (meaning) return meaning;
    }
  }
  return undefined;
}

export function looksLikeConcentration(text: string): boolean {
  return concentrationsOfWord(text).length > 0 || isOtherConcentration(text);
}

export function readConcentration(text: string): Cell<Concentration> {
  const [exact] = concentrationsOfWord(text);
  if (exact) return { value: exact };
  if (formatsOfWord(text).length) return { value: null, doubt: readFormat(text).doubt };
  const value = meaningWithin(text, concentrationsOfWord) ?? 'other';
  return { value, doubt: `became ${CONCENTRATION_LABELS[value]}.` };
}

/** A column such as "Type" may hold "EDP" in one row and "Decant" or "EDT sample" in the next. */
export function formatAmongConcentrations(text: string): ContainerFormat | undefined {
  return looksLikeConcentration(text) ? undefined : meaningWithin(text, formatsOfWord);
}

export function readFormat(text: string): Cell<ContainerFormat> {
  const [exact] = formatsOfWord(text);
  if (exact && !saysMore(text)) return { value: exact };
  const value = meaningWithin(text, formatsOfWord);
  if (value) return { value, doubt: `was read as a ${value}.` };
  return unreadable('is not a bottle, decant or sample.');
}

/** "Fall/Winter" is two tags, and "A/W" one. */
export function tagsIn(text: string): string[] {
  const tags = text.split(/[;,|\n]|(?:^|\s)#|(?<=\p{L}{2} ?)\/(?= ?\p{L}{2})/u);
  return tags.map((tag) => tag.trim()).filter(Boolean);
}

const LARGEST_SAMPLE: Amount = 300;
const LARGEST_DECANT: Amount = 1000;
export const FORMAT_RULE = 'up to 3 ml is a sample, up to 10 ml a decant, and the rest are bottles';

export function formatOfSize(size: Amount | null): ContainerFormat {
  if (size === null || size > LARGEST_DECANT) return 'bottle';
  return size > LARGEST_SAMPLE ? 'decant' : 'sample';
}

export interface StatusCell {
  status?: Status | 'skip';
  /** Many sheets say "decant" or "full bottle" under Status. */
  format?: ContainerFormat;
}

export function statusReader(ask: Ask): CellReader<StatusCell> {
  return (text) => {
    const [known] = statusesOfWord(text);
    const [format] = formatsOfWord(text);
    if (known || format) return { value: { status: known, format } };
    const status = ask({
      id: `status:${wordKey(text)}`,
      text: `What is the status ${quoted(text)} here?`,
      options: {
        ...mapOf(STATUSES, (status) => [STATUS_LABELS[status]] as const),
        skip: ['Skip rows'],
      },
      assumed: isWishList(text) ? 'skip' : 'owned',
    });
    return { value: { status } };
  };
}
