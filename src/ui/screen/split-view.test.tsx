import nativeMethods from '@react-native/jest-preset/jest/MockNativeMethods';
import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Dimensions, StyleSheet, Text } from 'react-native';

import { renderScreen } from '@test/render-app';

import { List } from '../list/list';
import { SplitView } from './split-view';

const ROWS = Array.from({ length: 120 }, (_, index) => `Row ${index}`);
const HIDDEN_TOO = { includeHiddenElements: true };

const turnTo = (width: number) =>
  act(() => Dimensions.set({ window: { ...Dimensions.get('window'), width, fontScale: 1 } }));

const isLaidOut = (view) =>
  !view || (StyleSheet.flatten(view.props.style)?.display !== 'none' && isLaidOut(view.parent));

const measure = nativeMethods.measure.getMockImplementation();
afterEach(() => nativeMethods.measure.mockImplementation(measure));

test.each([
  ['list', { detail: null, closeDetail: { label: 'Back', onPress() {} } }],
  ['detail', { list: null, keepDetail: true }],
])('a %s that a turn has hidden mounts no more rows after a change', async (side, rest) => {
  let change;
  function Panes() {
    const [mark, setMark] = useState('');
    change = setMark;
    const rows = (
      <List
        testID="rows"
        items={ROWS}
        keyOf={String}
        rowHeight={44}
        renderItem={(row) => <Text>{row + mark}</Text>}
      />
    );
    return <SplitView {...rest} {...{ [side]: rows }} />;
  }
  await turnTo(1180);
  await renderScreen(<Panes />);
  await screen.findByText('Row 0');

  await turnTo(600);
  // On a phone, whatever lies within `display: none` measures nothing.
  if (!isLaidOut(screen.getByTestId('rows', HIDDEN_TOO)))
    nativeMethods.measure.mockImplementation((report) => report(0, 0, 0, 0, 0, 0));
  await act(() => change('!'));

  expect(screen.getAllByText(/^Row \d+!/, HIDDEN_TOO).length).toBeLessThan(40);
  expect(screen.queryAllByText(/^Row/)).toHaveLength(0);
});
