import { each, type Work } from '@/lib/work';

import type { Wear, WearLayer } from '../model';

/** Something of each layer of these wears, by the layer's id. */
export function* byLayer<Value>(
  wears: readonly Wear[],
  valueOf: (layer: WearLayer, wear: Wear) => Value,
): Work<Map<string, Value>> {
  const values = new Map<string, Value>();
  yield* each(wears, (wear) => {
    for (const layer of wear.layers) values.set(layer.id, valueOf(layer, wear));
  });
  return values;
}
