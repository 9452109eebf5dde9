import Papa from 'papaparse';

import { joinBytes, utf8, type Bytes } from '@/lib/bytes';
import { eachBatch, type Work } from '@/lib/work';

import {
  COLOR_LABELS,
  CONCENTRATION_LABELS,
  FORMAT_LABELS,
  fullName,
  STATUS_LABELS,
} from '../labels';
import type { Amount, Instant } from '../model';
import { nextStamp } from '../time/command-context';
import { instantText, zonedInstantText } from '../time/days';
import { checkOf } from './cell-check';
import { FRAGRANCE_COLUMNS, TAG_SEPARATOR, WEAR_COLUMNS } from './columns';
import { guardFormula } from './formula-guard';
import type { ExportedFragrance, ExportedLayer, ExportedWear } from './records';

/** Without it Excel reads the file in the system's legacy encoding. */
const BYTE_ORDER_MARK = '\uFEFF';
const NEWLINE = '\r\n';

type Cell = string | number | null;

function lines(rows: Cell[][]): Bytes {
  const text = Papa.unparse(rows, {
    newline: NEWLINE,
    // LibreOffice also splits at an unquoted semicolon or tab.
    quotes: (cell: Cell) => typeof cell === 'string' && /[;\t]/.test(cell),
  });
  return utf8(text + NEWLINE);
}

function* toCsv<Key extends string, Item>(
  columns: Record<Key, string>,
  items: readonly Item[],
  toRow: (item: Item) => Record<NoInfer<Key>, Cell>,
): Work<Bytes> {
  const keys = Object.keys(columns) as Key[];
  const pieces = [utf8(BYTE_ORDER_MARK), lines([Object.values<Cell>(columns)])];
  yield* eachBatch(items, (batch) => {
    pieces.push(lines(batch.map(toRow).map((row) => keys.map((key) => row[key]))));
  });
  return yield* joinBytes(pieces);
}

function ml(amount: Amount | null): Cell {
  return amount === null ? null : (amount / 100).toFixed(2);
}

function layerText(layer: ExportedLayer | undefined): Cell {
  return layer ? guardFormula(`${fullName(layer)} (${layer.sprays} sprays)`) : null;
}

/** A restored backup can bring any text as an id. */
function idText(id: string | undefined): Cell {
  return id === undefined ? null : guardFormula(id);
}

export function fragrancesCsv(fragrances: readonly ExportedFragrance[], now: Instant): Work<Bytes> {
  return toCsv(FRAGRANCE_COLUMNS, fragrances, (fragrance) => ({
    house: guardFormula(fragrance.house),
    name: guardFormula(fragrance.name),
    concentration: fragrance.concentration && CONCENTRATION_LABELS[fragrance.concentration],
    format: FORMAT_LABELS[fragrance.format],
    size: ml(fragrance.size),
    status: STATUS_LABELS[fragrance.status],
    acquiredOn: fragrance.acquiredOn,
    openedOn: fragrance.openedOn,
    tags: guardFormula(fragrance.tags.join(TAG_SEPARATOR)),
    notes: guardFormula(fragrance.notes),
    sprayRate: fragrance.sprayRate / 1000,
    createdAt: instantText(fragrance.createdAt),
    // An imported row is stamped far in the past until it is edited.
    updatedAt: instantText(Math.max(fragrance.updatedAt, fragrance.createdAt)),
    balance: ml(fragrance.balance),
    id: idText(fragrance.id),
    initialAmount: ml(fragrance.initialAmount),
    rating: fragrance.rating,
    color: fragrance.color && COLOR_LABELS[fragrance.color],
    goneOn: fragrance.goneOn,
    // When the balance was true: after all that it sums, even if the clock has gone back.
    exportedAt: instantText(nextStamp(now, fragrance.lastEntryAt)),
    check: checkOf(fragrance),
  }));
}

export function wearsCsv(wears: readonly ExportedWear[]): Work<Bytes> {
  return toCsv(WEAR_COLUMNS, wears, ({ layers, ...wear }) => {
    const local = zonedInstantText(wear.wornAt, wear.utcOffset);
    return {
      day: local.slice(0, 10),
      time: local.slice(11, 16),
      layer1: layerText(layers[0]),
      layer2: layerText(layers[1]),
      layer3: layerText(layers[2]),
      occasion: wear.occasion && guardFormula(wear.occasion),
      rating: wear.rating,
      longevityHours: wear.longevityHours,
      notes: guardFormula(wear.notes),
      wornAt: local,
      id: idText(wear.id),
      layer1Id: idText(layers[0]?.fragranceId),
      layer2Id: idText(layers[1]?.fragranceId),
      layer3Id: idText(layers[2]?.fragranceId),
    };
  });
}
