import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';

import { barShape, type BarsProps } from './bar-shape';

/** The bars while Skia loads, and in a browser that can't run it. */
export function PlainBars(props: BarsProps): ReactElement {
  const { values, top, width, height, marked, color, markedColor } = props;
  const { thickness, corner } = barShape(props);
  const outlines = values.map((value, index) => {
    if (value === 0) return '';
    const left = ((index + 0.5) * width) / values.length - thickness / 2;
    const rise = (value / top) * height;
    const r = Math.min(corner, rise);
    const cap = `q0 ${-r} ${r} ${-r}h${thickness - 2 * r}q${r} 0 ${r} ${r}`;
    return `M${left} ${height}v${r - rise}${cap}V${height}Z`;
  });
  return (
    <Svg width={width} height={height}>
      <Path d={outlines.filter((_, index) => index !== marked).join('')} fill={color} />
      {marked !== null && <Path d={outlines[marked]} fill={markedColor} />}
    </Svg>
  );
}
