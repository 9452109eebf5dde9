import type { Amount, SprayRate } from '../model';
import { partsOfDose, takenBy, type SavedDose } from './dose';

export interface LayerPreview {
  /** 0 for a layer that stays reversed. */
  delta: Amount;
  left: Amount;
}

/** What saving a dose will do to a container, whose balance already holds the saved layer. */
export function previewLayer(
  { balance, sprayRate }: { balance: Amount; sprayRate: SprayRate },
  sprays: number,
  saved?: SavedDose,
): LayerPreview {
  const parts = partsOfDose(sprays, sprayRate, saved).filter(({ reversal }) => !reversal);
  const delta = parts.reduce((sum, part) => sum + part.delta, 0);
  return { delta, left: balance - takenBy(saved?.chains ?? []) + delta };
}
