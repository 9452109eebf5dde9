const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;
// Normalizing sorts a run of marks in quadratic time. Unicode allows for 30 in real text.
const PILED_MARKS = /[\p{M}\uFF9E\uFF9F]{31,}/gu;

export function normalized(text: string, form: 'NFC' | 'NFKC' | 'NFKD'): string {
  const fewer = (marks: string): string => [...marks.slice(0, 60)].slice(0, 30).join('');
  return (text.length > 30 ? text.replace(PILED_MARKS, fewer) : text).normalize(form);
}

/** Well-formed and composed, so that SQLite keeps it whole and a backup can hash it. */
export function cleanText(text: string): string {
  const whole = text.replace(SURROGATES, (units) => (units.length === 2 ? units : '\uFFFD'));
  return normalized(whole.replace(/\0/g, ''), 'NFC').trim();
}

export function codePointLength(text: string): number {
  return text.replace(SURROGATES, '.').length;
}

/** Letters that Unicode does not take apart into a base and an accent. */
const PLAIN_LETTERS: Record<string, string> = {
  ø: 'o',
  œ: 'oe',
  æ: 'ae',
  ß: 'ss',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ı: 'i',
  ς: 'σ',
  '°': 'o',
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');
// Removed before decomposing, which turns ´ into a space and ™ into letters.
const JOINERS = /['’‘`´ʼ™®\u0640\u00AD\u200B-\u200F]/g;
const MARKS = /\p{M}/gu;
// % and _ are searched for as they are.
const PUNCTUATION = /(?![%_])[\p{P}\p{Sm}\p{Sk}]/gu;

function plainLetters(text: string): string {
  return normalized(text.replace(JOINERS, ''), 'NFKD')
    .toLowerCase()
    .replace(MARKS, '')
    .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter]!);
}

/** Without case, accents or punctuation: the form in which text is searched. */
export function fold(text: string): string {
  return plainLetters(text).replace(PUNCTUATION, '').replace(/\s+/g, ' ').trim();
}

/** The words of a search. Each must occur somewhere in the folded text. */
export function searchTerms(query: string): string[] {
  const words = plainLetters(cleanText(query)).replace(PUNCTUATION, ' ').split(/\s+/);
  return [...new Set(words)].filter(Boolean);
}

// Marks that writers of a script commonly leave out. Any other mark makes another word: a kana's
// voicing, an Indic vowel, a Thai tone, the breve of й, the horn, hook and dot of Vietnamese.
const ACCENTED = /([a-zα-ωæøеا])[\u0300-\u036F\u0653-\u0655]+/g;
const ACCENTS = /[^\u0309\u031B\u0323]/g;
const OPTIONAL_MARKS = /[\u0591-\u05BD\u05C1\u05C2\u064B-\u0652\uFE0E\uFE0F]/g;
const DASHES = /[\p{Pd}\u2212]/gu;
const GAP = /(?:(?!%)[\s\p{P}+])+/gu;

/** What the spaces and punctuation between two characters add to a label's meaning. */
function meaningOf(gap: string, before = '', after = ''): string {
  if (/^\d\d$/.test(before + after)) return gap.replace(/\s/g, '').replace(',', '.') || ' ';
  const isSign = !before || !after || /^([-+]+\s+|\s+[-+]+)$/.test(gap);
  return isSign ? gap.replace(/[^-+*#?]/g, '') : '';
}

/**
 * The one rule for when two tags, occasions, houses or names are the same. Case, accents and the
 * punctuation between words don't count: "Jean-Paul" is "jean paul". But A+ is not A-, nor 1.5 15.
 */
export function matchKey(text: string): string {
  const letters = normalized(text.replace(JOINERS, ''), 'NFKD')
    .toLowerCase()
    .replace(OPTIONAL_MARKS, '')
    .replace(ACCENTED, (marked, letter) => letter + marked.slice(1).replace(ACCENTS, ''))
    .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter]!)
    .replace(DASHES, '-')
    .trim();
  const key = letters.replace(GAP, (gap, at: number) =>
    meaningOf(gap, letters[at - 1], letters[at + gap.length]),
  );
  return key || text.trim();
}

/** For suggestions: it occurs in the `matchKey` of any label that goes on from what is typed. */
export function startKey(typed: string): string {
  return matchKey(typed).replace(/(?!^)[-+*#?]+$/, '');
}

export function firstOfEach<Item>(items: readonly Item[], keyOf: (item: Item) => string): Item[] {
  const byKey = new Map<string, Item>();
  for (const item of items) if (!byKey.has(keyOf(item))) byKey.set(keyOf(item), item);
  return [...byKey.values()];
}

/** The first spelling of each label. */
export function distinctLabels(labels: readonly string[]): string[] {
  return firstOfEach(labels, matchKey);
}

/** By UTF-16 code unit, so that every device sorts alike. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}

/** FNV-1a, as 32 bits without a sign. */
export function quickHash(text: string): number {
  let hash = 0x811c9dc5;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 0x01000193);
  return hash >>> 0;
}
