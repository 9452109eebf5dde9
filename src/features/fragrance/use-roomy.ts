import { useWindowDimensions } from 'react-native';

/** In a narrower window, the pane beside the Collection is hardly wider than a phone. */
const ROOMY_WIDTH = 1100;

/** Whether a detail has room for its large layout, with the ledger as a table. */
export function useRoomy(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width >= ROOMY_WIDTH * fontScale;
}
