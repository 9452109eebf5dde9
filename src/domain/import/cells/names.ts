import type { Concentration, ContainerFormat } from '@/domain/model';

import { LONGEST_VALUE } from '../limits';
import { concentrationsOfWord, formatsOfWord } from '../vocabulary/value-words';

/** A fragrance as one cell names it. */
export interface Named {
  name: string;
  concentration?: Concentration;
  format?: ContainerFormat;
  /** "100ml", still to be read. */
  sizeText?: string;
  /** "half left" or "80% full", still to be read. */
  leftText?: string;
}

export const UNKNOWN_HOUSE = 'Unknown house';

const SIZE = String.raw`\d*[.,]?\d+\s*(?:ml|(?:fl\.? ?)?oz)\.?`;
const IS_SIZE = new RegExp(`^${SIZE}$`, 'i');
const IS_LEFT = /^(?:~?\d[\d.,/]* ?(?:%|ml)?|half|[¼½¾]) (?:left|full|remaining|voll|übrig)$/i;
/** Set apart from the name by brackets, a dash or a comma. */
const ASIDE = /^(.*\S)\s*(?:\(([^()]*)\)|\[([^[\]]*)\]|(?:\s[-–—]|,)\s+([^()[\]]+))$/;
/** "Cologne", "Oil" and "Mini" end real names, so they count only when they are set apart. */
const TRAILING = new RegExp(
  String.raw`^(.*?\S)\s+(${SIZE}|ed[ptc]|eau de (?:parfum|toilette|cologne)|extrait(?: de parfum)?|parfum|perfume oil|sample|decant)$`,
  'i',
);
/** "Le Parfum" and "Voile de Parfum" are names. */
const NEEDS_MORE = /(^|\s)(le|la|les|l['’]?|un|mon|de|du|the|a|by|[-–—])$/i;

function detailOf(text: string): Partial<Named> | null {
  const [concentration] = text.length > 1 ? concentrationsOfWord(text) : [];
  if (concentration && concentration !== 'other') return { concentration };
  const [format] = formatsOfWord(text);
  if (format) return { format };
  if (IS_LEFT.test(text)) return { leftText: text };
  return IS_SIZE.test(text) ? { sizeText: text } : null;
}

/** Null unless all of the text is details, such as "EDT, 100 ml" or "5ml decant". */
export function detailsOf(text: string): Partial<Named> | null {
  const details = text.split(/,\s+/).flatMap((part) => {
    const [, first, last] = TRAILING.exec(part) ?? [];
    const whole = detailOf(part);
    return whole || !first ? [whole] : [detailOf(first), detailOf(last!)];
  });
  return details.includes(null) ? null : Object.assign({}, ...details);
}

/** Takes a concentration, a format, a size and a level off the end of a name. "Gold (Bold)" stays whole. */
export function readName(name: string, taken: Partial<Named> = {}): Named {
  if (name.length > LONGEST_VALUE) return { name };
  const [, beforeAside, ...asides] = ASIDE.exec(name) ?? [];
  const inAside = beforeAside && detailsOf(asides.join('').trim());
  const [rest, last] = inAside ? [beforeAside] : (TRAILING.exec(name)?.slice(1) ?? []);
  const details = inAside || (rest && !NEEDS_MORE.test(rest) && (detailOf(last!) ?? {}));
  // In "Le Male Parfum EDP" the last is the concentration and the other is the name.
  const isNew = details && Object.keys(details).every((key) => !(key in taken));
  return isNew ? readName(rest!, { ...taken, ...details }) : { ...taken, name };
}

/** Parts "Sauvage, EDT, Dune (2 ml, vial)" before "Dune". */
export function namesIn(text: string): string[] {
  const names: string[] = [];
  for (const piece of text.length > 10 * LONGEST_VALUE ? [text] : text.split(/[,;] (?![^(]*\))/)) {
    if (names.length && detailsOf(piece.slice(0, LONGEST_VALUE)))
      names.push(`${names.pop()}, ${piece}`);
    else names.push(piece);
  }
  return names;
}

const BULLET = /^(?:(?:[-+*–—]|\d{1,4}[.)]|\[[ x]?\])\s+|[•◦▪·☐☑✓]\s*){1,3}/i;

export function withoutBullet(text: string): string {
  return text.replace(BULLET, '');
}
