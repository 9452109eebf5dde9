import type { Stock } from '../amounts';
import type { Named } from '../labels';
import type { Amount, Day, Fragrance } from '../model';
import type { WearBar } from './bars';
import type { Scope } from './period';

export const TOP_COUNT = 5;
/** Of First tries and Finished, which are the latest and not the greatest. */
export const LATEST_COUNT = 3;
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

/** With what it takes to draw its vessel, and to tell it from a namesake. */
export interface ShownScent extends Scent, Stock, Named, Pick<Fragrance, 'status' | 'color'> {}

export interface WornScent extends ShownScent {
  wears: number;
  /** Of its rated wears. */
  averageRating: number | null;
}

/** The container in which a scent was first worn. */
export interface FirstTry extends ShownScent {
  triedOn: Day;
  /** The scent's own rating, or else the average of its wears. */
  verdict: number | null;
}

export interface FinishedContainer extends ShownScent, Pick<Fragrance, 'goneOn'> {
  /** In its whole life. */
  wears: number;
}

export interface UnwornScent extends ShownScent {
  lastWornDay: Day | null;
}

export interface Combination {
  /** By house and name. */
  scents: ShownScent[];
  wears: number;
  averageRating: number | null;
}

export interface Tally {
  label: string;
  wears: number;
}

export interface Totals {
  wears: number;
  sprays: number;
  scents: number;
  used: Amount;
}

// Insights is read in parts, from the top of the screen down. Each part names its scope. It holds
// the first rows of its lists, and `counts` says how long each is in full.

export interface Overview extends Totals {
  scope: Scope;
  /** Of the whole log. Null while it is empty. */
  firstDay: Day | null;
  bars: WearBar[];
  top: WornScent[];
  /** Null for all time, and where the log began after the period before. */
  before: (Totals & { byBar: Record<Day, number> }) | null;
}

export interface Milestones {
  scope: Scope;
  firstTries: FirstTry[];
  finished: FinishedContainer[];
  counts: Record<'firstTries' | 'finished', number>;
}

export interface Rotation {
  scope: Scope;
  owned: number;
  ownedWorn: number;
  combinations: Combination[];
  favorites: WornScent[];
  unworn: UnwornScent[];
  counts: Record<'combinations' | 'favorites' | 'unworn', number>;
}

export interface Breakdown {
  scope: Scope;
  houses: Tally[];
  occasions: Tally[];
  withoutOccasion: number;
  counts: Record<'houses', number>;
}
