import { router, Stack, useFocusEffect, useRoute, type Href } from 'expo-router';
import { createContext, use, useCallback, type ReactElement, type ReactNode } from 'react';

import { useScreenAnimation } from '@/ui/screen/use-screen-animation';

interface Flow {
  /** The address of the first step. */
  start: Href;
  /** By the name of each one's route file. A step is empty until the earlier ones have been taken. */
  steps: Record<string, ReactNode>;
}

const FlowContext = createContext<Flow | null>(null);

/**
 * The layout of a task with several steps. Each is a route, so that every kind of Back takes one
 * step, while the layout holds the work for as long as any of them is open.
 */
export function Steps(flow: Flow): ReactElement {
  const animation = useScreenAnimation();
  return (
    <FlowContext value={flow}>
      <Stack screenOptions={{ headerShown: false, animation }} />
    </FlowContext>
  );
}

/** The route of any step. One that a link or a reload reaches too early leads to the first. */
export function Step(): ReactNode {
  const { start, steps } = use(FlowContext)!;
  const step = steps[useRoute().name];
  const tooEarly = !step;
  useFocusEffect(
    useCallback(() => {
      if (tooEarly) router.dismissTo(start);
    }, [tooEarly, start]),
  );
  return step;
}
