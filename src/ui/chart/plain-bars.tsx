import type { ReactElement } from 'react';
import { Path, Svg } from 'react-native-svg';

import { barPaths, barShape, type BarsProps } from './bar-shape';

/** The bars while Skia loads, and in a browser that can't run it. */
export function PlainBars(props: BarsProps): ReactElement {
  const { width, height, marked, color, markedColor } = props;
  const paths = barPaths(props, barShape(props));
  return (
    <Svg width={width} height={height}>
      <Path d={paths.filter((_, index) => index !== marked).join('')} fill={color} />
      {marked !== null && <Path d={paths[marked]} fill={markedColor} />}
    </Svg>
  );
}
