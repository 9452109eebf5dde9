import { screen, waitFor } from '@testing-library/react-native';

import { press, sheetGone } from './steps';

/** Opens the picker with the `opener` button, and takes the row whose spoken label starts so. */
export async function pick(start: string, opener: string | RegExp = 'Choose a fragrance') {
  await press(opener);
  await press(new RegExp(`^${start}.*worn`));
  await sheetGone('Choose a fragrance');
}

/** In any order, as the list recycles its rows. */
export const expectWears = (...names: string[]) =>
  waitFor(() => {
    const labels = screen.queryAllByTestId('wear-row').map((row) => row.props.accessibilityLabel);
    expect(labels.map((label) => label.split(', ')[0]).sort()).toEqual(names.sort());
  });
