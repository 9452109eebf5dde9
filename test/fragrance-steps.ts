import { screen, waitFor } from '@testing-library/react-native';

import { prepareApp } from './device';
import { failStatement } from './fakes/sqlite';
import { renderApp } from './render-app';

export const FULL_DISK = /storage is full, so nothing was changed/;

export const expectBalance = (text: string) =>
  waitFor(() => expect(screen.getByTestId('balance')).toHaveTextContent(text));
export const fillDisk = () => failStatement(1, { matching: /^(insert|delete)/i, rollBack: true });

export async function openDetail(prepare: Parameters<typeof prepareApp<string>>[0]) {
  await renderApp(`/fragrances/${await prepareApp(prepare)}`);
}
