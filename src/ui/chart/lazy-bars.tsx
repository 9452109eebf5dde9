import { Component, lazy, Suspense, type ReactElement, type ReactNode } from 'react';

import { useAfterPaint } from '../use-after-paint';
import type { Bars, BarsProps } from './bar-shape';
import { loadVictoryBars } from './load-victory-bars';
import { PlainBars } from './plain-bars';

const VictoryBars = lazy<Bars>(() =>
  loadVictoryBars().then(
    (bars) => ({ default: bars }),
    () => ({ default: PlainBars }),
  ),
);

/** A browser can also refuse a drawing surface later, when it runs short of them. */
class UnlessItFails extends Component<{ fallback: ReactNode; children: ReactNode }> {
  override state = { failed: false };

  static getDerivedStateFromError(): { failed: boolean } {
    return { failed: true };
  }

  override render(): ReactNode {
    return this.state.failed ? this.props.fallback : this.props.children;
  }
}

/** Skia is loaded, and draws, only after the rest of the screen has been painted. */
export function LazyBars(props: BarsProps): ReactElement {
  const painted = useAfterPaint(props);
  const plain = <PlainBars {...props} />;
  if (!painted) return plain;
  return (
    <UnlessItFails fallback={plain}>
      <Suspense fallback={plain}>
        <VictoryBars {...painted} />
      </Suspense>
    </UnlessItFails>
  );
}
