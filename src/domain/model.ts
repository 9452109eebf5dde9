/** Hundredths of a ml, so that sums are exact. */
export type Amount = number;
/** Thousandths of a ml per spray. */
export type SprayRate = number;
/** Milliseconds since 1970 UTC. */
export type Instant = number;
/** A calendar date, YYYY-MM-DD. */
export type Day = string;

export const CONCENTRATIONS = [
  'parfum',
  'extrait',
  'edp',
  'edt',
  'edc',
  'cologne',
  'oil',
  'other',
] as const;
export const FORMATS = ['bottle', 'decant', 'sample'] as const;
export const STATUSES = ['owned', 'finished', 'sold', 'gifted', 'swapped'] as const;
export const LIQUID_COLORS = [
  'amber',
  'straw',
  'vetiver',
  'verdigris',
  'marine',
  'iris',
  'rose',
  'garnet',
  'cognac',
  'smoke',
] as const;
export const ENTRY_KINDS = ['initial', 'wear', 'correction', 'reversal'] as const;
/** A `row` is one of a sheet that the person mended or left out, and that must not come back as new. */
export const TOMBSTONE_KINDS = ['fragrance', 'wear', 'occasion', 'row'] as const;

/** Why a reversal was written. `withLevel` is only in ledgers from before backup version 3. */
export const REVERSAL_CAUSES = ['hand', 'edit', 'delete', 'merge', 'withLevel'] as const;
/** Corrections that the app writes. One that a person typed has no cause. */
export const CORRECTION_CAUSES = [
  'levelFix',
  'levelAccepted',
  'upgrade',
  'resize',
  'decant',
] as const;
export const ENTRY_CAUSES = [...REVERSAL_CAUSES, ...CORRECTION_CAUSES, 'respray'] as const;

export type Concentration = (typeof CONCENTRATIONS)[number];
export type ContainerFormat = (typeof FORMATS)[number];
export type Status = (typeof STATUSES)[number];
export type LiquidColor = (typeof LIQUID_COLORS)[number];
export type EntryKind = (typeof ENTRY_KINDS)[number];
export type ReversalCause = (typeof REVERSAL_CAUSES)[number];
export type EntryCause = (typeof ENTRY_CAUSES)[number];
export type TombstoneKind = (typeof TOMBSTONE_KINDS)[number];

/** What belongs to a scent, and is the same on all its containers. See scents.ts. */
export interface ScentTraits {
  /** The person's own, from 0.5 to 5 in halves. */
  rating: number | null;
  ratedAt: Instant | null;
  /** Null for the default tint. */
  color: LiquidColor | null;
  coloredAt: Instant | null;
}

export interface Fragrance extends ScentTraits {
  id: string;
  house: string;
  name: string;
  concentration: Concentration | null;
  format: ContainerFormat;
  /** Null when unknown, which is not the same as 0. */
  size: Amount | null;
  status: Status;
  acquiredOn: Day | null;
  openedOn: Day | null;
  /** When it was finished or left the shelf. Null while it is owned, or if that isn't known. */
  goneOn: Day | null;
  tags: string[];
  notes: string;
  sprayRate: SprayRate;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface LedgerEntry {
  id: string;
  fragranceId: string;
  kind: EntryKind;
  delta: Amount;
  /** The entry's place in the ledger: its time, or later if it must follow what is there. */
  at: Instant;
  reason: string | null;
  cause: EntryCause | null;
  /** On a deduction and on every reversal in its chain. It outlives the layer. */
  wearLayerId: string | null;
  reversesEntryId: string | null;
  /** The dose and rate that a deduction was worked out from. */
  sprays: number | null;
  sprayRate: SprayRate | null;
  /** An amount stated outright: a level, a starting amount that is known, or a restatement. */
  level: Amount | null;
  /** The clock time, where `at` is later. Every level has it, and that marks an initial one. */
  measuredAt: Instant | null;
  /** A level fix or a restatement names its level, and one side of a decant names the other. */
  linkedEntryId: string | null;
}

export interface WearLayer {
  id: string;
  fragranceId: string;
  sprays: number;
}

export interface Wear {
  id: string;
  wornAt: Instant;
  /** Minutes east of UTC where the wear was logged. */
  utcOffset: number;
  /** In position order. */
  layers: WearLayer[];
  occasion: string | null;
  rating: number | null;
  longevityHours: number | null;
  notes: string;
  createdAt: Instant;
  updatedAt: Instant;
}

export interface Occasion {
  id: string;
  label: string;
  sort: number;
  /** The stamp of `sort`, where it is not `updatedAt`: moving an occasion is no edit of it. */
  sortedAt: Instant | null;
  updatedAt: Instant;
}

export interface Setting {
  key: string;
  value: string;
  updatedAt: Instant;
}

export interface Tombstone {
  id: string;
  kind: TombstoneKind;
  deletedAt: Instant;
}

/** Everything that a backup holds. An id has a record or a tombstone, never both. */
export interface Dataset {
  fragrances: Fragrance[];
  entries: LedgerEntry[];
  wears: Wear[];
  occasions: Occasion[];
  settings: Setting[];
  tombstones: Tombstone[];
}

/** Records to save over those with the same id. A tombstone deletes its record. */
export type Changes = Partial<Dataset>;
