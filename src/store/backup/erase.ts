import { defaultOccasions } from '@/domain/occasions';
import { reportError } from '@/platform/errors';
import { sweepCachedFiles } from '@/platform/files';

import { applyChanges, eraseDataset } from '../db/apply-changes';
import { noteEffects } from '../db/effects';
import { deviceState, undoCopies, undoCopyParts } from '../db/schema';
import type { Store } from '../db/store';

/** Leaves the app as it was when first opened. */
export async function eraseAllData(store: Store): Promise<void> {
  await store.write(async (tx) => {
    noteEffects(tx, { replacedAll: true });
    await eraseDataset(tx);
    await applyChanges(tx, { occasions: defaultOccasions() });
    for (const table of [undoCopyParts, undoCopies, deviceState]) await tx.delete(table);
  });
  sweepCachedFiles();
  await store.scrub().catch(reportError);
}
