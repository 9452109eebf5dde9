import { fields } from '@/domain/fields';
import type { Day } from '@/domain/model';
import { RuleError } from '@/domain/rule-error';
import type { CommandContext } from '@/domain/time/command-context';
import { instantAtOffset, localTime, type ZonedInstant } from '@/domain/time/days';
import type { WearContent } from '@/domain/wears/wears';
import { remembered } from '@/lib/memoize';
import type { Work } from '@/lib/work';

import { unreadable, type Cell } from '../cells/cell';
import { longevityReader } from '../cells/counts';
import { readOffset, readTime, type Clock } from '../cells/date-spellings';
import { dateReader } from '../cells/dates';
import { readId, readInstant } from '../columns/own-export';
import { quoted } from '../problems';
import { layerReader, type LayerCell } from './layer-reader';
import { speller } from './scent-reader';
import { starsReader, type RowReader, type SheetReader } from './sheet-reader';
import type { NameOf } from './worn-names';

export interface WearRow extends ZonedInstant, Omit<WearContent, 'layers'> {
  row: number;
  /** From the app's own export. */
  id: string | null;
  day: Day;
  /** False where the sheet gives the day alone. */
  timed: boolean;
  layers: LayerCell[];
}

const NOON = '12:00';
const NO_DETAILS = { id: null, occasion: null, rating: null, longevityHours: null, notes: '' };

function instantOf(day: Day, clock: Clock | null, { zone, now }: CommandContext): ZonedInstant {
  if (clock && clock.utcOffset !== null) {
    const wornAt = instantAtOffset({ day, time: clock.time }, clock.utcOffset);
    // Programs write UTC wherever the person was.
    return { wornAt, utcOffset: clock.utcOffset || zone.offsetAt(wornAt) };
  }
  const typed = zone.instantAt(day, clock?.time ?? NOON);
  const isToday = !clock && typed > now && zone.instantAt(day, '00:00') <= now;
  const wornAt = isToday ? now : typed;
  return { wornAt, utcOffset: zone.offsetAt(wornAt) };
}

/** The export's exact instant, unless the date or time beside it has been edited. */
function exportedInstant(text: string, day: Day, clock: Clock | null): ZonedInstant | null {
  const [wornAt, utcOffset] = [readInstant(text), readOffset(text.slice(-6))];
  if (wornAt === null || utcOffset === null) return null;
  const shown = localTime(wornAt, utcOffset);
  const time = clock?.time ?? shown.time;
  const edited = shown.day !== day || shown.time !== time;
  return { wornAt: edited ? instantAtOffset({ day, time }, utcOffset) : wornAt, utcOffset };
}

export function* readWearRows(sheet: SheetReader, nameOf: NameOf): Work<WearRow[]> {
  const { data, context } = sheet;
  const [dayColumn = -1] = sheet.columnsOf('day');
  const dated = sheet.rows.filter(({ aside, cells }) => !aside && cells[dayColumn]);
  const places = new Map(dated.map(({ number }, place) => [number, place]));
  const read = {
    date: yield* dateReader(sheet.texts('day'), sheet.today, sheet.ask),
    time: remembered(readTime),
    rating: starsReader(sheet, 1),
    longevity: remembered(longevityReader(sheet.heading('longevity'))),
    layers: layerReader(sheet, nameOf),
  };
  const spelled = speller(data.occasions.map(({ label }) => label));
  const readOccasion = remembered((text): Cell<string> => {
    const label = sheet.ownExport ? text : spelled(text.replace(/\s+/g, ' '));
    const { data } = fields.occasion.safeParse(label);
    return data ? { value: data } : unreadable('is too long for an occasion.');
  });

  function timeOf(row: RowReader): Pick<WearRow, 'wornAt' | 'utcOffset' | 'day' | 'timed'> {
    const text = row.text('day');
    if (!text) throw new RuleError('It has no date.');
    const date = read.date(text, places.get(row.number)).value;
    if (!date || date.partial) throw new RuleError(`${quoted(text)} is not a day.`);
    const clock = row.read('time', read.time) ?? date.clock;
    const instant =
      exportedInstant(row.text('exactTime'), date.day, clock) ??
      instantOf(date.day, clock, context);
    if (instant.wornAt > context.now) throw new RuleError(`${quoted(text)} is in the future.`);
    const { wornAt, utcOffset } = instant;
    const day = clock ? localTime(wornAt, utcOffset).day : date.day;
    return { wornAt, utcOffset, day, timed: clock !== null };
  }

  return yield* sheet.readRows((row): WearRow[] => {
    const worn = read.layers(row);
    const wear = {
      row: row.number,
      id: readId(row.text('id')),
      ...timeOf(row),
      occasion: row.read('occasion', readOccasion),
      rating: row.read('rating', read.rating),
      longevityHours: row.read('longevity', read.longevity),
      notes: row.notes(),
    };
    const hasDetails = wear.occasion || wear.rating || wear.longevityHours || wear.notes;
    if (worn.length > 1 && hasDetails) row.report('Its details go with the first of its wears.');
    return worn.map((layers, nth) => ({ ...wear, ...(nth > 0 && NO_DETAILS), layers }));
  });
}
