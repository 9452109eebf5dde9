import type { ComponentType } from 'react';

/** What the chart's two painters are given, so that both draw the same picture. */
export interface BarsProps {
  values: readonly number[];
  /** The value at the top edge. */
  top: number;
  width: number;
  height: number;
  marked: number | null;
  color: string;
  markedColor: string;
}

export type Bars = ComponentType<BarsProps>;

const FILL = 0.62;
const WIDEST = 28;
const ROUNDEST = 3;

export function barShape({ values, width }: BarsProps): { thickness: number; corner: number } {
  const thickness = Math.min(WIDEST, (width / values.length) * FILL);
  return { thickness, corner: Math.min(ROUNDEST, thickness / 2) };
}
