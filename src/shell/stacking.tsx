import type { Stack } from 'expo-router';
import type { ComponentProps } from 'react';

type StackProps = ComponentProps<typeof Stack>;

export interface Stacking {
  options: { presentation?: 'transparentModal' };
  layout?: StackProps['screenLayout'];
}

/** A phone keeps a covered screen laid out by itself. */
export const stacking: Stacking = { options: {} };
