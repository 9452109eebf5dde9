import { act, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Text } from 'react-native';

import { renderScreen } from '@test/render-app';

import { List } from './list';

test('the rows of a new view can be seen at once, with no timer or layout event to wait for', async () => {
  let show;
  function Letters() {
    const [view, setView] = useState('abc');
    show = setView;
    return (
      <List
        items={[...view]}
        keyOf={(letter) => letter}
        rowHeight={60}
        paging={{ view, readMore: undefined }}
        renderItem={(letter) => <Text>{letter}</Text>}
      />
    );
  }
  await renderScreen(<Letters />);
  await screen.findByText('a');

  for (const view of ['ab', 'ba', 'xyz', '', 'az']) {
    await act(() => show(view));
    for (const letter of view) expect(screen.getByText(letter)).toBeVisible();
  }
});
