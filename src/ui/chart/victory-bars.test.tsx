/** @jest-environment @shopify/react-native-skia/jestEnv.js */
import { act, render, screen } from '@testing-library/react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import '@shopify/react-native-skia/jestSetup';

it('draws each bar in its slot, and the marked one in its own colour', async () => {
  const { VictoryBars } = require('./victory-bars');
  const bars = { values: [2, 0, 0, 4], top: 4, marked: 3, color: 'tan', markedColor: 'brown' };
  await render(
    <GestureHandlerRootView>
      <VictoryBars {...bars} width={400} height={100} />
    </GestureHandlerRootView>,
  );
  await act(() => new Promise((settled) => setTimeout(settled, 50)));
  const drawn = (color: string) => {
    const [bar] = screen.container.queryAll(({ props }) => props.path && props.color === color);
    const { x, y, width, height } = bar!.props.path.getBounds();
    return { middle: x + width / 2, top: y, bottom: y + height };
  };
  expect(drawn('tan')).toEqual({ middle: 50, top: 50, bottom: 100 });
  expect(drawn('brown')).toEqual({ middle: 350, top: 0, bottom: 100 });
});
