// The workbook reader reports no formats and drops errors. It would make half a bottle 0.5 ml and
// "3.4 oz" 3.4 ml, so what a spreadsheet shows is written into the values before it reads them.

const BUILT_IN_UNITS: Record<string, string> = { 9: '%', 10: '%', 46: ' h' };
/** Each with the format codes that show it. Hours in brackets are a duration, stored in days. */
const UNITS: [unit: string, code: RegExp][] = [
  [' oz', /o\\?z/i],
  [' ml', /m\\?l/i],
  [' cl', /c\\?l/i],
  [' min', /&quot; ?min/i],
  [' h', /\[h+\]/i],
  // A percent sign in quotes is only text: 80 shows as 80%.
  [' %', /(&quot; ?|\\)%/],
  ['%', /%/],
];
const FACTORS: Record<string, number> = { '%': 100, ' h': 24 };

function attribute(tag: string, name: string): string {
  return new RegExp(` ${name}="([^"]*)"`).exec(tag)?.[1] ?? '';
}

/** The unit of each cell style, by the style's number. */
function styleUnits(styles: string): (string | undefined)[] {
  const units: Record<string, string | undefined> = { ...BUILT_IN_UNITS };
  for (const tag of styles.replace(/<dxfs[^]*/, '').match(/<numFmt [^>]*>/g) ?? []) {
    const code = attribute(tag, 'formatCode');
    units[attribute(tag, 'numFmtId')] = UNITS.find(([, shows]) => shows.test(code))?.[0];
  }
  const cellStyles = /<cellXfs[^]*<\/cellXfs>/.exec(styles)?.[0].match(/<xf\b[^>]*>/g) ?? [];
  return cellStyles.map((tag) => units[attribute(tag, 'numFmtId')]);
}

/** Without the noise of binary fractions, which turns 62.4 into 62.399999999999999. */
export function numberText(stored: string, factor = 1): string {
  return String(Number((parseFloat(stored) * factor).toPrecision(12)));
}

/** Gives a function that turns a sheet's errors, and its numbers that show a unit, into text. */
export function shownValues(styles: string): (sheet: string) => string {
  const units = styleUnits(styles);
  const numbers = units.flatMap((unit, style) => (unit ? [style] : [])).join('|');
  const cellWithUnit = new RegExp(
    `<c (?![^>]*\\bt="(?!n"))([^>]*\\bs="(${numbers})"[^>/]*)>(?:<f[^>]*>(?:[^<]*</f>)?)?<v>([^<]+)`,
    'g',
  );
  return (original) => {
    const sheet = original.replace(/(<c [^>]*\bt=")e"/g, '$1str"');
    if (!numbers) return sheet;
    return sheet.replace(cellWithUnit, (_, attributes: string, style: string, stored: string) => {
      const unit = units[+style]!;
      const shown = numberText(stored, FACTORS[unit]) + unit;
      return `<c t="str" ${attributes.replace('t="n"', '')}><v>${shown}`;
    });
  };
}
