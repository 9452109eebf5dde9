import type { OnProgress } from '@/lib/progress';

import { now } from './clock';
import { nextTurn } from './next-turn';

/** With the batch that overruns it, a turn stays under the 50 ms at which a screen feels stuck. */
const TURN_MS = 15;
/** Drawing a bar more often would only slow the work. */
const SHOW_EVERY_MS = 100;

/** Makes the work that reports to it take turns with the screen, and now and then calls `show`. */
export function takingTurns(show?: (fraction: number) => void): OnProgress {
  let turnBegan = now();
  let shownAt = turnBegan;
  return (fraction) => {
    if (Math.abs(now() - turnBegan) < TURN_MS) return;
    if (Math.abs(now() - shownAt) >= SHOW_EVERY_MS) {
      shownAt = now();
      show?.(fraction);
    }
    return nextTurn().then(() => {
      turnBegan = now();
    });
  };
}
