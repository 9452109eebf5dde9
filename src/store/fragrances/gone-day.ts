import { checked, fields } from '@/domain/fields';
import { revised } from '@/domain/fragrances';
import type { Day } from '@/domain/model';
import { FRAGRANCE_GONE, RuleError } from '@/domain/rule-error';

import { applyChanges } from '../db/apply-changes';
import type { Store } from '../db/store';
import { readFragrances } from './commands';

/** Corrects the day on which a container was finished or left the shelf. Null if it isn't known. */
export function changeGoneDay(store: Store, id: string, day: Day | null): Promise<void> {
  return store.write(async (tx, context) => {
    const [saved] = await readFragrances(tx, [id]);
    if (!saved) throw new RuleError(FRAGRANCE_GONE);
    const goneOn = checked(fields.day.nullable(), day);
    if (goneOn && saved.acquiredOn && goneOn < saved.acquiredOn) {
      throw new RuleError('That day can’t be before the acquired date.');
    }
    await applyChanges(tx, { fragrances: [revised(saved, { goneOn }, context)] });
  });
}
