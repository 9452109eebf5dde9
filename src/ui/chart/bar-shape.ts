import type { ComponentType } from 'react';

/** What the chart's two painters are given, so that both draw the same picture. */
export interface BarsProps {
  values: readonly number[];
  /** The value at the top edge. */
  top: number;
  width: number;
  height: number;
  marked: number | null;
  /** Each bar shares its slot with an outline on its left. */
  paired: boolean;
  color: string;
  markedColor: string;
}

export type Bars = ComponentType<BarsProps>;

const FILL = 0.62;
const WIDEST = 28;
const ROUNDEST = 3;
/** Of a pair's width, the bar's share and the outline's. The rest is the gap between them. */
const PAIR = { fill: 0.74, bar: 0.52, outline: 0.34 };

export interface BarShape {
  thickness: number;
  corner: number;
  /** From the middle of a slot to the middle of its bar. */
  shift: number;
}

type Slots = Pick<BarsProps, 'values' | 'width' | 'paired'>;

export function barShape(
  { values, width, paired }: Slots,
  kind: 'bar' | 'outline' = 'bar',
): BarShape {
  const slot = width / values.length;
  const whole = paired ? Math.min(1.5 * WIDEST, slot * PAIR.fill) : Math.min(WIDEST, slot * FILL);
  const thickness = paired ? whole * PAIR[kind] : whole;
  const shift = ((whole - thickness) / 2) * (kind === 'bar' ? 1 : -1);
  return { thickness, shift, corner: Math.min(ROUNDEST, thickness / 2) };
}

/** An SVG path for each bar, empty where it has no height. */
export function barPaths(
  { values, top, width, height }: Pick<BarsProps, 'values' | 'top' | 'width' | 'height'>,
  { thickness, corner, shift }: BarShape,
): string[] {
  return values.map((value, index) => {
    if (value === 0) return '';
    const left = ((index + 0.5) * width) / values.length + shift - thickness / 2;
    const rise = (value / top) * height;
    const r = Math.min(corner, rise);
    const cap = `q0 ${-r} ${r} ${-r}h${thickness - 2 * r}q${r} 0 ${r} ${r}`;
    return `M${left} ${height}v${r - rise}${cap}V${height}Z`;
  });
}
