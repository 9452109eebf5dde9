import { mapped, type Work } from '@/lib/work';

import type { Formatter } from '../formatter';
import { TOP_COUNT, type Overview, type Rotation, type Scent } from '../insights/figures';
import { containerWords, periodName, ratingText } from '../insights/words';
import { FORMAT_LABELS, fullName, STATUS_LABELS } from '../labels';
import { FORMATS, STATUSES } from '../model';
import type { ExportedFragrance } from './records';

export interface SummaryFacts {
  /** By house and name. */
  fragrances: readonly ExportedFragrance[];
  recent: Overview & Rotation;
  allTime: Overview & Rotation;
}

/** Lines that stand together. A blank line parts one from the next. */
type Paragraph = string[];

const INDENT = '  ';

function heading(title: string, rule = '-'): Paragraph {
  return [title, rule.repeat(title.length)];
}

function list(title: string, items: string[]): Paragraph {
  return items.length > 0 ? [title, ...items.map((item) => INDENT + item)] : [];
}

function described(scent: Scent): string {
  return `${fullName(scent)} (${containerWords(scent).join(', ')})`;
}

function collection(fragrances: SummaryFacts['fragrances'], format: Formatter): Paragraph {
  const owned = fragrances.filter((fragrance) => fragrance.status === 'owned');
  if (owned.length === 0) return ['No fragrances owned.'];
  const containers = FORMATS.flatMap((kind) => {
    const { length } = owned.filter((fragrance) => fragrance.format === kind);
    return length > 0 ? format.count(length, FORMAT_LABELS[kind].toLowerCase()) : [];
  });
  const left = owned.reduce((sum, { balance }) => sum + Math.max(0, balance ?? 0), 0);
  const untracked = owned.filter(({ balance }) => balance === null).length;
  const aside = untracked > 0 ? `, and ${format.number(untracked)} with no tracked amount` : '';
  return [
    `${format.count(owned.length, 'fragrance')} owned: ${containers.join(', ')}.`,
    `${format.volume(left)} left${aside}.`,
  ];
}

function wearing(figures: Overview & Rotation, format: Formatter): Paragraph[] {
  const title = heading(periodName(figures.scope.period));
  if (figures.wears === 0) return [[...title, 'No wears logged.']];
  const { count, number } = format;
  const wears = (row: { wears: number }): string => count(row.wears, 'wear');
  return [
    [
      ...title,
      `${wears(figures)} of ${count(figures.scents, 'scent')}: ` +
        `${count(figures.sprays, 'spray')}, ${format.volume(figures.used)}.`,
      `${number(figures.ownedWorn)} of ${number(figures.owned)} owned were worn.`,
    ],
    list(
      'Most worn',
      figures.top.map((scent, index) => `${index + 1}. ${described(scent)}: ${wears(scent)}`),
    ),
    list(
      'Favorites',
      figures.favorites
        .slice(0, TOP_COUNT)
        .map((scent) => `${described(scent)}: ${ratingText(scent.averageRating!, format)} stars`),
    ),
    list(
      'Combinations',
      figures.combinations
        .slice(0, TOP_COUNT)
        .map((row) => `${row.scents.map((scent) => scent.name).join(' + ')}: ${wears(row)}`),
    ),
  ];
}

function* shelves(fragrances: SummaryFacts['fragrances'], format: Formatter): Work<Paragraph[]> {
  const line = ({ balance, size, status, ...fragrance }: ExportedFragrance): string => {
    const name = `• ${described({ ...fragrance, containers: 1 })}`;
    if (status !== 'owned' || balance === null || size === null) return name;
    return `${name}: ${format.volume(balance)} of ${format.size(size)}`;
  };
  const allLines = yield* mapped(fragrances, line);
  return STATUSES.map((status) => {
    const lines = allLines.filter((_, index) => fragrances[index]!.status === status);
    const title = `${STATUS_LABELS[status]} (${format.number(lines.length)})`;
    return lines.length > 0 ? [...heading(title), ...lines] : [];
  });
}

/** The collection and its use, for a person to read. */
export function* textSummary(
  { fragrances, recent, allTime }: SummaryFacts,
  format: Formatter,
): Work<string> {
  const paragraphs = [
    [...heading('Fragrance Wear Log', '='), format.date(recent.scope.today, { dateStyle: 'long' })],
    collection(fragrances, format),
    ...wearing(recent, format),
    ...wearing(allTime, format),
    ...(yield* shelves(fragrances, format)),
  ];
  const texts = paragraphs.filter((lines) => lines.length > 0).map((lines) => lines.join('\n'));
  return `${texts.join('\n\n')}\n`;
}
