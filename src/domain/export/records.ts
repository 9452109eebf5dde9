import type { Amount, Fragrance, Wear } from '../model';

export interface ExportedFragrance extends Fragrance {
  /** Null while the amount is not tracked. */
  balance: Amount | null;
  /** Null when it was not known. */
  initialAmount: Amount | null;
}

export interface ExportedLayer extends Pick<Fragrance, 'house' | 'name'> {
  fragranceId: string;
  sprays: number;
}

export interface ExportedWear extends Omit<Wear, 'layers' | 'createdAt' | 'updatedAt'> {
  layers: ExportedLayer[];
}
