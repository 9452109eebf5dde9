import { fireEvent, screen, waitFor } from '@testing-library/react-native';

export const press = async (name: string | RegExp, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name }));

export const type = async (label: string, text: string) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const sheetGone = (title: string) =>
  waitFor(() => expect(screen.queryByRole('heading', { name: title })).toBeNull());
