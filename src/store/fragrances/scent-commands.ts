import { checked, fields } from '@/domain/fields';
import type { LiquidColor, ScentTraits } from '@/domain/model';
import { FRAGRANCE_GONE, RuleError } from '@/domain/rule-error';
import { withTrait, type Trait } from '@/domain/scents';

import { applyChanges } from '../db/apply-changes';
import type { Store } from '../db/store';
import { readFragrances } from './commands';

// Each takes any container of the scent. Saving it brings the others along.

function setTrait<Name extends Trait>(
  store: Store,
  id: string,
  trait: Name,
  value: () => ScentTraits[Name],
): Promise<void> {
  return store.write(async (tx, { now }) => {
    const [saved] = await readFragrances(tx, [id]);
    if (!saved) throw new RuleError(FRAGRANCE_GONE);
    await applyChanges(tx, { fragrances: [withTrait(saved, trait, value(), now)] });
  });
}

/** 0.5 to 5 in halves, or null for none. */
export function rateScent(store: Store, id: string, rating: number | null): Promise<void> {
  return setTrait(store, id, 'rating', () => checked(fields.ownRating, rating));
}

/** Null gives the scent its default tint again. */
export function colorScent(store: Store, id: string, color: LiquidColor | null): Promise<void> {
  return setTrait(store, id, 'color', () => checked(fields.color, color));
}
