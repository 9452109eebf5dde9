import { createContext, use } from 'react';
import { useSafeAreaInsets, type EdgeInsets } from 'react-native-safe-area-context';

/** The edges that something else, such as the tab bar, already keeps clear. */
export const CoveredEdges = createContext<Partial<EdgeInsets>>({});

export function useScreenInsets(): EdgeInsets {
  return { ...useSafeAreaInsets(), ...use(CoveredEdges) };
}
