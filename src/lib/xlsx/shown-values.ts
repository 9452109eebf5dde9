/** Gives a stored number as the spreadsheet shows it, where that changes what it means. */
export type Show = (value: number) => string;

const DAY_MS = 86_400_000;
/** Each with the format codes that show it. Hours in brackets are a duration, stored in days. */
const UNITS: [unit: string, code: RegExp, factor?: number][] = [
  [' oz', /o\\?z/i],
  [' ml', /m\\?l/i],
  [' cl', /c\\?l/i],
  [' min', /" ?min/i],
  [' h', /\[h+\]/i, 24],
  ['/10', /" ?\/ ?10"/],
  // A percent sign in quotes is only text: 80 shows as 80%.
  [' %', /(" ?|\\)%/],
  ['%', /%/, 100],
];

/** Without the noise of binary fractions, which turns 62.4 into 62.399999999999999. */
function numberText(value: number): string {
  return String(Number.isInteger(value) ? value : Number(value.toPrecision(12)));
}

/** A code that stands in for a format that workbooks only number. */
export function builtInFormat(id: string): string {
  if (/^(1[4-9]|2[0-27-9]|3[0-6]|4[57]|5[0-8])$/.test(id)) return 'd';
  return { 9: '%', 10: '%', 46: '[h]' }[id] ?? '';
}

export function shownAs(code: string, from1904: boolean): Show {
  const [unit = '', , factor = 1] = UNITS.find(([, shows]) => shows.test(code)) ?? [];
  const isDate = !unit && /[dmyh]/i.test(code.replace(/"[^"]*"|\[[^\]]*\]|[\\_*]./g, ''));
  // A batch code such as 0071.
  if (/^0+$/.test(code))
    return (value) =>
      numberText(value).replace(/^\d+$/, (digits) => digits.padStart(code.length, '0'));
  if (!isDate) return (value) => numberText(value * factor) + unit;
  const zero = from1904 ? Date.UTC(1904, 0, 1) : Date.UTC(1899, 11, 30);
  return (value) => {
    if (!(value >= 0 && value < 2_900_000)) return '#####';
    const text = new Date(zero + Math.round(value * DAY_MS) + 500).toISOString();
    const [day, time] = [text.slice(0, 10), text.slice(11, 16)];
    // A time of day alone is stored on day zero.
    return value < 1 ? time : time === '00:00' ? day : `${day} ${time}`;
  };
}
