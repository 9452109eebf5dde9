import type { Amount, Fragrance, Instant, Wear } from '../model';

export interface ExportedFragrance extends Fragrance {
  /** Null while the amount is not tracked. */
  balance: Amount | null;
  /** Null when it was not known. */
  initialAmount: Amount | null;
  /** The place of its ledger's last entry. */
  lastEntryAt: Instant;
}

export interface ExportedLayer extends Pick<Fragrance, 'house' | 'name'> {
  fragranceId: string;
  sprays: number;
}

export interface ExportedWear extends Omit<Wear, 'layers' | 'createdAt' | 'updatedAt'> {
  layers: ExportedLayer[];
}
