import type { ReactElement } from 'react';
import { Bar, CartesianChart } from 'victory-native';

import { barShape, type BarsProps } from './bar-shape';

// The axes are text and views around the canvas, where they follow the theme and the text size.
const NO_X_AXIS = { lineWidth: 0, labelOffset: 0, tickCount: 0 };
const NO_Y_AXIS = [NO_X_AXIS];

export function VictoryBars(props: BarsProps): ReactElement {
  const { values, top, width, height, marked, color, markedColor } = props;
  const { thickness, corner, shift } = barShape(props);
  const left = -0.5 - (shift * values.length) / width;
  const shape = { barWidth: thickness, roundedCorners: { topLeft: corner, topRight: corner } };
  return (
    <CartesianChart
      data={values.map((value, index) => ({ index, value }))}
      xKey="index"
      yKeys={['value']}
      domain={{ x: [left, left + values.length], y: [0, top] }}
      explicitSize={{ width, height }}
      xAxis={NO_X_AXIS}
      yAxis={NO_Y_AXIS}
    >
      {({ points, chartBounds }) => (
        <>
          <Bar
            points={points.value.filter((point) => point.yValue && point.xValue !== marked)}
            chartBounds={chartBounds}
            color={color}
            {...shape}
          />
          <Bar
            points={points.value.filter((point) => point.yValue && point.xValue === marked)}
            chartBounds={chartBounds}
            color={markedColor}
            {...shape}
          />
        </>
      )}
    </CartesianChart>
  );
}
