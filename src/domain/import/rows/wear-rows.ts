import { fields, MAX_LAYERS, numberFields } from '@/domain/fields';
import type { Day } from '@/domain/model';
import { RuleError } from '@/domain/rule-error';
import type { CommandContext } from '@/domain/time/command-context';
import { instantAtOffset, localTime, type ZonedInstant } from '@/domain/time/days';
import { parseInstant } from '@/domain/time/instants';
import type { WearContent } from '@/domain/wears/wears';
import { remembered } from '@/lib/memoize';
import type { Work } from '@/lib/work';

import { longevityReader, readSprays } from '../cells/counts';
import { readTime, type Clock } from '../cells/date-spellings';
import { dateReader } from '../cells/dates';
import { readConcentration, readFormat } from '../cells/kinds';
import { readId } from '../columns/own-export';
import { quoted } from '../findings';
import { unreadable, type Cell } from '../row';
import { namesPartOfDay } from '../vocabulary/headings';
import { isNothingWorn, isPlaceholder } from '../vocabulary/value-words';
import { scentReader, speller, type Scent } from './scent-reader';
import { starsReader, type RowReader, type SheetReader } from './sheet-reader';
import type { NameOf } from './worn-names';

interface LayerCell {
  scent: Scent;
  /** From the app's own export. */
  fragranceId: string | null;
  /** Null takes the usual dose. */
  sprays: number | null;
}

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
const LAYERED = /\s\+\s|;|\n|\blayered (?:with|over)\b/i;
/** These stand in many names too, so they part layers only where each side is in the collection. */
const PERHAPS_LAYERED = /[+,/&]|\b(?:and|with|over)\b/i;
const DOSE = /^(.+?)[\s,]*(?:\((\d+) ?(?:sprays?|x)\)|\s[x×] ?(\d+)|\s(\d+) sprays?)$/is;

function withDose(text: string): { name: string; sprays: number | null } {
  const [, name, ...doses] = (text.length < 600 && DOSE.exec(text)) || [];
  const sprays = Number(doses.join(''));
  const fits = sprays >= 1 && sprays <= numberFields.sprays.max;
  return name && fits ? { name, sprays } : { name: text, sprays: null };
}

/** A dose for each of `count` layers. The first take what doesn't divide. */
function shares(doses: number[], count: number): number[] {
  if (doses.length === count) return doses;
  const each = (nth: number): number => Math.ceil((doses.reduce((a, b) => a + b) - nth) / count);
  const { min, max } = numberFields.sprays;
  return Array.from({ length: count }, (_, nth) => Math.min(max, Math.max(min, each(nth))));
}

/** Reads the layers of each wear in a row, whether they stand in one cell or in several columns. */
function layerReader(sheet: SheetReader, nameOf: NameOf): (row: RowReader) => LayerCell[][] {
  const nameHeadings = sheet.columnsOf('name').map(sheet.columnName);
  const wearToAColumn = nameHeadings.some(namesPartOfDay);
  const layerToAColumn = nameHeadings.length > 1 && !wearToAColumn;
  const readScent = scentReader(sheet);
  const isKnown = ({ scent }: LayerCell): boolean => nameOf(scent).containers.length > 0;

  function partOf(house: string, text: string): LayerCell {
    const { name, sprays } = withDose(text);
    const scent = readScent(house, name);
    return { scent, sprays: sprays ?? scent.quantity ?? null, fragranceId: null };
  }

  function partsAt(separator: RegExp, house: string, text: string): LayerCell[] {
    const parted = (cell: string): string[] => cell.split(separator).map((part) => part.trim());
    const [names, houses] = [parted(text).filter(Boolean), parted(house)];
    return names.map((name, nth) => {
      const part = partOf(houses.length === names.length ? houses[nth]! : house, name);
      // One house beside two names may be that of the first alone.
      const anyHouse = nth > 0 && !isKnown(part) && partOf('', name);
      return anyHouse && isKnown(anyHouse) ? anyHouse : part;
    });
  }

  const partsOf = remembered((cells): LayerCell[] => {
    const [house = '', text = ''] = cells.split('\0');
    const whole = partOf(house, text);
    if (isKnown(whole) || text.length > 600) return [whole];
    const layered = partsAt(LAYERED, house, text);
    // "Molecule 01 + Iris" beside one house or as "Layer 1" is one name, unless a side is known.
    const hasOneHouse = house
      ? !LAYERED.test(house)
      : layerToAColumn && layered.slice(1).every(({ scent }) => !scent.house);
    const isOneName = hasOneHouse && !layered.some(isKnown);
    if (layered.length > 1 && !isOneName) return layered;
    const perhaps = partsAt(PERHAPS_LAYERED, house, text);
    return perhaps.length > 1 && perhaps.every(isKnown) ? perhaps : [whole];
  });

  function exportedLayer(row: RowReader, nth: number): LayerCell {
    const { name: fullName, sprays } = withDose(row.text('name', nth));
    const [, house = null, name = fullName] = /^(.+?) – (.+)$/s.exec(fullName) ?? [];
    const fragranceId = readId(row.text('fragranceId', nth));
    return { scent: { house, name, typedName: name }, sprays, fragranceId };
  }

  function dosed(row: RowReader, parts: LayerCell[], nth: number): LayerCell[] {
    const doses = row.read('sprays', readSprays, nth);
    if (!doses || parts.every(({ sprays }) => sprays !== null)) return parts;
    const given = shares(doses, parts.length);
    if (given !== doses) row.report(`Its sprays were shared out as ${given.join(' + ')}.`);
    return parts.map((part, position) => ({ ...part, sprays: part.sprays ?? given[position]! }));
  }

  function typedLayers(row: RowReader, filled: number[], isFirst: boolean): LayerCell[] {
    const cells = filled.map((nth) =>
      partsOf(`${row.text('house', nth)}\0${row.text('name', nth)}`),
    );
    const hasOwnDoses = sheet.columnsOf('sprays').length > 1;
    let parts = cells.flatMap((cell, at) => (hasOwnDoses ? dosed(row, cell, filled[at]!) : cell));
    if (!hasOwnDoses && isFirst) parts = dosed(row, parts, 0);
    // The row's concentration and format are those of its first layer.
    const { scent, ...first } = parts[0]!;
    const concentration = row.read('concentration', readConcentration) ?? scent.concentration;
    const format = row.read('format', readFormat) ?? scent.format;
    return [{ ...first, scent: { ...scent, concentration, format } }, ...parts.slice(1)];
  }

  const namesNothing = remembered(
    (text) => !text || (!sheet.ownExport && (isPlaceholder(text) || isNothingWorn(text))),
  );
  return (row) => {
    const filled = sheet
      .columnsOf('name')
      .flatMap((_, nth) => (namesNothing(row.text('name', nth)) ? [] : [nth]));
    if (!filled.length) throw new RuleError('It names no fragrance.');
    return (wearToAColumn ? filled.map((nth) => [nth]) : [filled]).map((columns, position) => {
      const layers = sheet.ownExport
        ? columns.map((nth) => exportedLayer(row, nth))
        : typedLayers(row, columns, position === 0);
      if (layers.length > MAX_LAYERS) throw new RuleError('A wear has three layers at most.');
      return layers;
    });
  };
}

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
  const { instant: wornAt, offset: utcOffset = null } = parseInstant(text) ?? {};
  if (wornAt === undefined || utcOffset === null) return null;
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
  const readDate = yield* dateReader(sheet.texts('day'), sheet.today, sheet.ask);
  const readRating = starsReader(sheet, 1);
  const readLongevity = longevityReader(sheet.heading('longevity'));
  const readLayers = layerReader(sheet, nameOf);
  const spelled = speller(data.occasions.map(({ label }) => label));
  function readOccasion(text: string): Cell<string> {
    const label = sheet.ownExport ? text : spelled(text.replace(/\s+/g, ' '));
    const { data } = fields.occasion.safeParse(label);
    return data ? { value: data } : unreadable('is too long for an occasion.');
  }

  function timeOf(row: RowReader): Pick<WearRow, 'wornAt' | 'utcOffset' | 'day' | 'timed'> {
    const text = row.text('day');
    if (!text) throw new RuleError('It has no date.');
    const date = readDate(text, places.get(row.number)).value;
    if (!date || date.partial) throw new RuleError(`${quoted(text)} is not a day.`);
    const clock = row.read('time', readTime) ?? date.clock;
    const exported = exportedInstant(row.text('exactTime'), date.day, clock);
    const { wornAt, utcOffset } = exported ?? instantOf(date.day, clock, context);
    if (wornAt > context.now) throw new RuleError(`${quoted(text)} is in the future.`);
    const day = clock ? localTime(wornAt, utcOffset).day : date.day;
    return { wornAt, utcOffset, day, timed: clock !== null };
  }

  return yield* sheet.readRows((row): WearRow[] => {
    const worn = readLayers(row);
    const wear = {
      row: row.number,
      id: readId(row.text('id')),
      ...timeOf(row),
      occasion: row.read('occasion', readOccasion),
      rating: row.read('rating', readRating),
      longevityHours: row.read('longevity', readLongevity),
      notes: row.notes(),
    };
    const hasDetails = wear.occasion || wear.rating || wear.longevityHours || wear.notes;
    if (worn.length > 1 && hasDetails) row.report('Its details go with the first of its wears.');
    return worn.map((layers, nth) => ({ ...wear, ...(nth > 0 && NO_DETAILS), layers }));
  });
}
