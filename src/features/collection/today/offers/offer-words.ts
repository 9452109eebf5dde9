import { NEVER_WORN } from '@/components/fragrance/fragrance-words';
import { wearsLeft } from '@/domain/amounts';
import { isolated, type Formatter } from '@/domain/formatter';
import type { Day } from '@/domain/model';
import { NEGLECTED_DAYS, SEASON_DAYS, type Offer, type OfferKind } from '@/domain/wears/offers';
import type { Suggestion } from '@/store/today/suggestions';

export const OFFER_WORDS: Record<OfferKind, { label: string; detail: string }> = {
  recent: { label: 'Recent', detail: 'What you have worn lately' },
  neglected: { label: 'Neglected', detail: 'Longest since you last wore them' },
  inSeason: { label: 'In season', detail: 'Worn around this date in other years' },
  untried: { label: 'Untried', detail: 'Never worn, in any container' },
  useUp: { label: 'Use up', detail: 'Fewest wears left' },
  tag: { label: 'Pin a tag', detail: 'For a trip, or a week’s tray' },
};

export function offerLabel({ kind, tag }: Offer): string {
  return (kind === 'tag' && tag) || OFFER_WORDS[kind].label;
}

export function whyEmpty({ kind, tag }: Offer): string {
  return {
    recent: 'Everything in your collection is empty or gone.',
    neglected: `Nothing on your shelf was last worn ${NEGLECTED_DAYS} days ago or more.`,
    inSeason: `Nothing on your shelf was worn within ${SEASON_DAYS} days of this date in another year.`,
    untried: 'Nothing on your shelf is waiting for its first wear.',
    useUp: 'Nothing on your shelf has a known amount left. A container needs a size to be counted.',
    tag: `Nothing with liquid in it has the tag “${isolated(tag ?? '')}”. Select fragrances in the list to tag them.`,
  }[kind];
}

export function whyOffered(
  { layers, lastWornDay, wearsInSeason = 0 }: Suggestion,
  kind: OfferKind,
  format: Formatter,
  today: Day,
): string {
  if (kind === 'inSeason') return `${format.count(wearsInSeason, 'wear')} around this date`;
  if (kind !== 'useUp') return lastWornDay ? format.daysAgo(lastWornDay, today) : NEVER_WORN;
  const { fragrance, sprays } = layers[0]!;
  const left = wearsLeft(fragrance.balance, sprays, fragrance.sprayRate);
  return left > 0 ? `${format.count(left, 'wear')} left` : 'Last drops';
}
