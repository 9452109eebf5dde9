import type { Concentration, ContainerFormat, Status } from './model';

export const CONCENTRATION_LABELS: Record<Concentration, string> = {
  parfum: 'Parfum',
  extrait: 'Extrait',
  edp: 'EDP',
  edt: 'EDT',
  edc: 'EDC',
  cologne: 'Cologne',
  oil: 'Oil',
  other: 'Other',
};

export const FORMAT_LABELS: Record<ContainerFormat, string> = {
  bottle: 'Bottle',
  decant: 'Decant',
  sample: 'Sample',
};

export const STATUS_LABELS: Record<Status, string> = {
  owned: 'Owned',
  finished: 'Finished',
  sold: 'Sold',
  gifted: 'Gifted',
  swapped: 'Swapped',
};

export function fullName({ house, name }: { house: string; name: string }): string {
  return `${house} – ${name}`;
}

export interface Named {
  name: string;
  /** The house or format, where another fragrance has the same name. */
  qualifier?: string | null;
}

/** "Chergui (Decant)", for plain text and screen readers. */
export function distinctName({ name, qualifier }: Named): string {
  return qualifier ? `${name} (${qualifier})` : name;
}
