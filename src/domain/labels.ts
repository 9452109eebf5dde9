import type { Concentration, ContainerFormat, LiquidColor, Status } from './model';
import type { Appearance, VolumeUnit } from './settings';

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

export const COLOR_LABELS: Record<LiquidColor, string> = {
  amber: 'Amber',
  straw: 'Straw',
  vetiver: 'Vetiver',
  verdigris: 'Verdigris',
  marine: 'Marine',
  iris: 'Iris',
  rose: 'Rose',
  garnet: 'Garnet',
  cognac: 'Cognac',
  smoke: 'Smoke',
};

export const VOLUME_UNIT_LABELS: Record<VolumeUnit, string> = { ml: 'ml', floz: 'fl oz' };

export const APPEARANCE_LABELS: Record<Appearance, string> = {
  system: 'System',
  light: 'Light',
  dark: 'Dark',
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

/** For a filter on the least rating. */
export function ratingLabel(least: number): string {
  return least === 5 ? '5 stars' : `${least}+ stars`;
}
