import type { Bars } from './bar-shape';
import { startSkia } from './start-skia';

export async function loadVictoryBars(): Promise<Bars> {
  // Skia's modules take hold of CanvasKit as they run, so it must be there first.
  await startSkia();
  // After an `import()`, the libraries that it shares with the sheet would load at start-up.
  // eslint-disable-next-line @typescript-eslint/no-require-imports
  return (require('./victory-bars') as typeof import('./victory-bars')).VictoryBars;
}
