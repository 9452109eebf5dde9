import { screen } from '@testing-library/react-native';

import { prepareApp } from '@test/device';
import { renderApp } from '@test/render-app';

test('a wear’s rating is spoken with its value', async () => {
  const id = await prepareApp(async ({ add, wear }) => wear({ [await add()]: 3 }, { rating: 4 }));
  await renderApp(`/wears/${id}`);
  expect(await screen.findByLabelText('4 stars')).toBeOnTheScreen();
});
