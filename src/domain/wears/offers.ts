import { z } from 'zod';

export const OFFER_KINDS = ['recent', 'neglected', 'inSeason', 'untried', 'useUp', 'tag'] as const;
export type OfferKind = (typeof OFFER_KINDS)[number];

export const MOST_OFFERED = 8;
/** A scent is neglected once it has waited this long. */
export const NEGLECTED_DAYS = 14;
/** How far to each side of today's date a season reaches. */
export const SEASON_DAYS = 21;

const offer = z.object({
  kind: z.enum(OFFER_KINDS),
  /** The pinned tag, which stays pinned while another kind is offered. */
  tag: z.string().nullable(),
});

/** What Today offers to wear. */
export type Offer = z.output<typeof offer>;

export function readOffer(stored: unknown): Offer {
  return offer.safeParse(stored).data ?? { kind: 'recent', tag: null };
}
