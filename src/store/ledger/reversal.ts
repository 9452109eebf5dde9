import { negate } from '@/domain/amounts';
import { handReversal } from '@/domain/ledger/corrections';
import { balanceOf } from '@/domain/ledger/ledger';
import type { Amount, LedgerEntry } from '@/domain/model';
import { RuleError } from '@/domain/rule-error';

import type { Db } from '../db/driver';
import { getReversalHistory } from './chain';
import { getOtherSide, type OtherSide } from './lines';

export interface ReversalPreview {
  /** What the balance would move by. A Set balance takes its level fixes with it. */
  change: Amount;
  otherSide: OtherSide | null;
}

/** Null for a correction that can no longer be reversed. */
export async function previewReversal(db: Db, entry: LedgerEntry): Promise<ReversalPreview | null> {
  const { id, at, delta, wearLayerId } = entry;
  // Spares the commonest case the reading of a long history.
  if (wearLayerId) return { change: negate(delta), otherSide: null };
  const history = await getReversalHistory(db, entry);
  try {
    const change = balanceOf(handReversal(history, id, at));
    return { change, otherSide: await getOtherSide(db, id) };
  } catch (error) {
    if (error instanceof RuleError) return null;
    throw error;
  }
}
