import type { Db } from '../db/driver';
import type { FragranceSummary } from '../ledger/summary';
import { getFragrance, listOtherContainers, type FragranceDetail } from './detail';

export interface Containers {
  fragrance: FragranceDetail;
  /** The other bottles, decants and samples of its scent. */
  others: FragranceSummary[];
}

/** Read together, so that a detail paints once and nothing on it moves afterwards. */
export async function getContainers(db: Db, id: string): Promise<Containers | null> {
  const [fragrance, others] = await Promise.all([
    getFragrance(db, id),
    listOtherContainers(db, id),
  ]);
  return fragrance && { fragrance, others };
}
