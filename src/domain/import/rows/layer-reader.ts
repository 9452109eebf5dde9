import { MAX_LAYERS, numberFields } from '@/domain/fields';
import { RuleError } from '@/domain/rule-error';
import { remembered } from '@/lib/memoize';

import { readSprays } from '../cells/counts';
import { readConcentration, readFormat } from '../cells/kinds';
import { readId } from '../columns/own-export';
import { namesPartOfDay } from '../vocabulary/headings';
import { isNothingWorn, isPlaceholder } from '../vocabulary/value-words';
import { scentReader, type Scent } from './scent-reader';
import type { RowReader, SheetReader } from './sheet-reader';
import type { NameOf } from './worn-names';

export interface LayerCell {
  scent: Scent;
  /** From the app's own export. */
  fragranceId: string | null;
  /** Null takes the usual dose. */
  sprays: number | null;
}

const LAYERED = /\s*(?:\s\+\s|;|\n|\blayered (?:with|over)\b)\s*/i;
/** These stand in many names too, so they part layers only where each side is in the collection. */
const PERHAPS_LAYERED = /\s*(?:[+,/&]|\b(?:and|with|over)\b)\s*/i;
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
export function layerReader(sheet: SheetReader, nameOf: NameOf): (row: RowReader) => LayerCell[][] {
  const nameHeadings = sheet.columnsOf('name').map(sheet.columnName);
  const wearToAColumn = nameHeadings.some(namesPartOfDay);
  const layerToAColumn = nameHeadings.length > 1 && !wearToAColumn;
  const readScent = scentReader(sheet);
  const read = {
    sprays: remembered(readSprays),
    concentration: remembered(readConcentration),
    format: remembered(readFormat),
  };
  const isKnown = ({ scent }: LayerCell): boolean => nameOf(scent).containers.length > 0;

  function partOf(house: string, text: string): LayerCell {
    const { name, sprays } = withDose(text);
    return { scent: readScent(house, name), sprays, fragranceId: null };
  }

  function partsAt(separator: RegExp, house: string, text: string): LayerCell[] {
    const names = text.split(separator).filter(Boolean);
    const houses = house.split(separator);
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
    const doses = row.read('sprays', read.sprays, nth);
    if (!doses || parts.every(({ sprays }) => sprays !== null)) return parts;
    const given = shares(doses, parts.length);
    if (given !== doses) row.report(`Its sprays were shared out as ${given.join(' + ')}.`);
    return parts.map((part, position) => ({ ...part, sprays: part.sprays ?? given[position]! }));
  }

  function typedLayers(row: RowReader, filled: number[], isFirst: boolean): LayerCell[] {
    const cells = filled.map((nth) =>
      partsOf(`${row.text('house', nth)}\0${row.text('name', nth)}`),
    );
    const parts =
      sheet.columnsOf('sprays').length > 1
        ? cells.flatMap((cell, position) => dosed(row, cell, filled[position]!))
        : isFirst
          ? dosed(row, cells.flat(), 0)
          : cells.flat();
    // The row's concentration and format are those of its first layer.
    const [{ scent, sprays }, ...others] = parts as [LayerCell, ...LayerCell[]];
    const concentration = row.read('concentration', read.concentration) ?? scent.concentration;
    const format = row.read('format', read.format) ?? scent.format;
    const isSame = concentration === scent.concentration && format === scent.format;
    const first = isSame ? scent : { ...scent, concentration, format };
    return [{ scent: first, sprays, fragranceId: null }, ...others];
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
