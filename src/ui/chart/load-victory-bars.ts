import type { Bars } from './bar-shape';

export async function loadVictoryBars(): Promise<Bars> {
  return (await import('./victory-bars')).VictoryBars;
}
