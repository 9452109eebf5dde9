import { CONCENTRATION_LABELS, STATUS_LABELS } from '@/domain/labels';
import {
  STATUSES,
  type Amount,
  type Concentration,
  type ContainerFormat,
  type Status,
} from '@/domain/model';

import { optionsFor, quoted, type Ask } from '../findings';
import { unreadable, type Cell } from '../row';
import {
  concentrationsOfWord,
  formatsOfWord,
  isOtherConcentration,
  isWishList,
  saysMore,
  statusesOfWord,
} from '../vocabulary/value-words';
import { phrasesIn, wordKey } from '../vocabulary/word-table';

export function looksLikeConcentration(text: string): boolean {
  return concentrationsOfWord(text).length > 0 || isOtherConcentration(text);
}

export function readConcentration(text: string): Cell<Concentration> {
  const [exact] = concentrationsOfWord(text);
  if (exact) return { value: exact };
  if (formatsOfWord(text).length) return { value: null, doubt: readFormat(text).doubt };
  const value = phrasesIn(text).flatMap(concentrationsOfWord)[0] ?? 'other';
  return { value, doubt: `became ${CONCENTRATION_LABELS[value]}.` };
}

/** A column such as "Type" may hold "EDP" in one row and "Decant" or "EDT sample" in the next. */
export function formatAmongConcentrations(text: string): ContainerFormat | undefined {
  return looksLikeConcentration(text) ? undefined : phrasesIn(text).flatMap(formatsOfWord)[0];
}

export function readFormat(text: string): Cell<ContainerFormat> {
  const [exact] = formatsOfWord(text);
  if (exact && !saysMore(text)) return { value: exact };
  const value = phrasesIn(text).flatMap(formatsOfWord)[0];
  if (value) return { value, doubt: `was read as a ${value}.` };
  return unreadable('is not a bottle, decant or sample.');
}

/** "Fall/Winter" is two tags, and "A/W" one. Programs write `['woody', 'amber']`. */
export function tagsIn(text: string): string[] {
  const tags = text
    .replace(/^\[['"]?|['"]?\]$|['"](?=,)|(?<=, )['"]/g, '')
    .split(/[;,|\n]|(?:^|\s)#|(?<=\p{L}{2} ?)\/(?= ?\p{L}{2})/u);
  return tags.map((tag) => tag.trim()).filter(Boolean);
}

const LARGEST_SAMPLE: Amount = 300;
const LARGEST_DECANT: Amount = 1000;
export const FORMAT_RULE = 'up to 3 ml is a sample, up to 10 ml a decant, and the rest are bottles';

export function formatOfSize(size: Amount | null): ContainerFormat {
  if (size === null || size > LARGEST_DECANT) return 'bottle';
  return size > LARGEST_SAMPLE ? 'decant' : 'sample';
}

/** Many sheets say "decant" or "full bottle" under Status. */
export function readStatus(
  word: string,
  ask: Ask,
): { word: string; status?: Status | 'skip'; format?: ContainerFormat } {
  const [[known], [format]] = [statusesOfWord(word), formatsOfWord(word)];
  if (known || format) return { word, status: known, format };
  const status = ask({
    id: `status:${wordKey(word)}`,
    text: `What is the status ${quoted(word)} here?`,
    options: { ...optionsFor(STATUSES, (one) => [STATUS_LABELS[one]]), skip: ['Skip rows'] },
    assumed: isWishList(word) ? 'skip' : 'owned',
  });
  return { word, status };
}
