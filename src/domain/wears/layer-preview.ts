import { deduction } from '../amounts';
import type { Amount, SprayRate } from '../model';

/** A layer as it was last saved. */
export interface SavedLayer {
  sprays: number;
  delta: Amount;
  sprayRate: SprayRate;
  reversed: boolean;
}

export interface LayerPreview {
  /** 0 for a layer that stays reversed. */
  delta: Amount;
  left: Amount;
}

/** What saving a dose will do to a container, whose balance already holds the saved layer. */
export function previewLayer(
  { balance, sprayRate }: { balance: Amount; sprayRate: SprayRate },
  sprays: number,
  saved?: SavedLayer,
): LayerPreview {
  const counted = saved && !saved.reversed ? saved.delta : 0;
  const delta =
    saved?.sprays === sprays ? counted : deduction(sprays, saved?.sprayRate ?? sprayRate);
  return { delta, left: balance - counted + delta };
}
