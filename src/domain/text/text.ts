const SURROGATES = /[\uD800-\uDBFF][\uDC00-\uDFFF]|[\uD800-\uDFFF]/g;

/** Well-formed and composed, so that SQLite keeps it whole and a backup can hash it. */
export function cleanText(text: string): string {
  return text
    .replace(SURROGATES, (units) => (units.length === 2 ? units : '\uFFFD'))
    .replace(/\0/g, '')
    .normalize('NFC')
    .trim();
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
  return text
    .replace(JOINERS, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(MARKS, '')
    .replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter]!);
}

/** Without case, accents or punctuation: the form in which text is searched and sorted. */
export function fold(text: string): string {
  return plainLetters(text).replace(PUNCTUATION, '').replace(/\s+/g, ' ').trim();
}

/** The words of a search. Each must occur somewhere in the folded text. */
export function searchTerms(query: string): string[] {
  const words = plainLetters(cleanText(query)).replace(PUNCTUATION, ' ').split(/\s+/);
  return [...new Set(words)].filter(Boolean);
}

/** Equal for two spellings of one name: "Jean-Paul" and "jean paul". */
export function matchKey(text: string): string {
  return fold(text).replace(/ /g, '') || text;
}

/** By UTF-16 code unit, so that every device sorts alike. */
export function compareText(a: string, b: string): number {
  return a < b ? -1 : a > b ? 1 : 0;
}
