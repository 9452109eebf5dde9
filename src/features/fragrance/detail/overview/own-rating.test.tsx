import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { fillDisk, FULL_DISK, openDetail } from '@test/fragrance-steps';

const stars = () => screen.findByRole('adjustable', { name: 'Your rating' });
const swipe = async (actionName: string) =>
  fireEvent(await stars(), 'accessibilityAction', { nativeEvent: { actionName } });
const expectSpoken = (text: string) =>
  waitFor(() =>
    expect(screen.getByRole('adjustable', { name: 'Your rating' })).toHaveAccessibilityValue({
      text,
    }),
  );

test('a screen reader steps the rating by halves, down to none', async () => {
  await openDetail((device) => device.add({ rating: 0.5 }));
  await swipe('increment');
  await expectSpoken('1 of 5 stars');
  await swipe('decrement');
  await expectSpoken('0.5 of 5 stars');
  await swipe('decrement');
  await expectSpoken('Not rated');
});

test('a rating that can’t be saved says so, and the stars go back', async () => {
  await openDetail((device) => device.add({ rating: 3 }));
  await stars();
  fillDisk();
  await swipe('increment');
  await screen.findByText(FULL_DISK);
  await expectSpoken('3 of 5 stars');
});
