import type { Amount, Day, Fragrance } from '../model';
import type { WearBar } from './bars';
import type { Scope } from './period';

export const TOP_COUNT = 5;
export const FAVORITE_RATING = 4;
export const FAVORITE_WEARS = 2;

/** One container, or the one that stands for all those of its scent. */
export interface Scent extends Pick<
  Fragrance,
  'id' | 'house' | 'name' | 'concentration' | 'format'
> {
  /** How many containers it stands for. */
  containers: number;
}

export interface WornScent extends Scent {
  wears: number;
  /** Of its rated wears. */
  averageRating: number | null;
}

export interface UnwornScent extends Scent {
  lastWornDay: Day | null;
}

export interface Combination {
  /** By house and name. */
  scents: Scent[];
  wears: number;
}

export interface Tally {
  label: string;
  wears: number;
}

// Insights is read in three parts, from the top of the screen down. Each part names its scope.
// A list that has a "See all" holds one row beyond TOP_COUNT if there are more.

export interface Overview {
  scope: Scope;
  /** Of the whole log. Null while it is empty. */
  firstDay: Day | null;
  wears: number;
  sprays: number;
  scents: number;
  used: Amount;
  bars: WearBar[];
  top: WornScent[];
  favorites: WornScent[];
}

export interface Rotation {
  scope: Scope;
  owned: number;
  ownedWorn: number;
  unworn: UnwornScent[];
  combinations: Combination[];
}

export interface Breakdown {
  scope: Scope;
  houses: Tally[];
  occasions: Tally[];
  withoutOccasion: number;
}
