import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { showWears } from '@/components/navigation/show-wears';
import { dayNumber, longDay, totalSprays } from '@/components/wear/wear-words';
import { isolated } from '@/domain/formatter';
import { distinctName, FORMAT_LABELS } from '@/domain/labels';
import { daysBetween, yearOf } from '@/domain/time/days';
import { useToday } from '@/platform/time/use-clock';
import type { Overview } from '@/store/journal/overview';
import type { FragranceSummary } from '@/store/ledger/summary';
import { useFormat } from '@/store/react/settings-provider';
import { useReadAhead } from '@/store/react/use-live-query';
import { getWear, type WearSummary } from '@/store/wears/queries';
import { Stars } from '@/ui/controls/stars';
import { Touchable } from '@/ui/controls/touchable';
import { Icon } from '@/ui/graphics/icon';
import { Span, Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { size, space } from '@/ui/theme/tokens';
import { scalable } from '@/ui/theme/typography';

import { FoldedNote } from '../folded-note';
import { Section } from './section';

/** In January, December needs no year. */
const DAYS_WITHOUT_YEAR = 182;

/** The latest wears of the scent, from whichever container. */
export function Journal({ fragrance, latestWears, usage }: Overview): ReactElement | null {
  if (latestWears.length === 0) return null;
  return (
    <Section
      title="Journal"
      all={{
        count: usage.scentWears,
        of: 'wear',
        onPress: () => showWears({ scentOf: fragrance.id }),
      }}
    >
      {latestWears.map((wear) => (
        <Entry key={wear.id} wear={wear} fragrance={fragrance} />
      ))}
    </Section>
  );
}

/** "from the decant", for a wear that drew on another container of the scent. */
function source({ layers }: WearSummary, fragrance: FragranceSummary): string | null {
  if (layers.some((layer) => layer.fragranceId === fragrance.id)) return null;
  const { format } = layers.find((layer) => layer.scentKey === fragrance.scentKey)!;
  return `from ${format === fragrance.format ? 'another' : 'the'} ${FORMAT_LABELS[format].toLowerCase()}`;
}

interface EntryProps {
  wear: WearSummary;
  fragrance: FragranceSummary;
}

function Entry({ wear, fragrance }: EntryProps): ReactElement {
  const { id, day, layers, rating, longevityHours, occasion, notes } = wear;
  const styles = useStyles();
  const format = useFormat();
  const today = useToday();
  const readAhead = useReadAhead();
  const own = layers.filter((layer) => layer.scentKey === fragrance.scentKey);
  const partners = layers.filter((layer) => !own.includes(layer)).map(distinctName);
  const noted = [longevityHours !== null && `${format.number(longevityHours)} h`, occasion];
  // A wear about which nothing was noted still has its dose.
  const dose = !rating && !noted.some(Boolean) && totalSprays(own, format);
  const facts = [dose, ...noted, source(wear, fragrance)].filter(Boolean).join(' · ');
  const spoken = [
    longDay(day, format),
    rating && format.count(rating, 'star'),
    facts,
    partners.length > 0 && `with ${partners.join(' and ')}`,
  ];
  return (
    <View testID="journal-entry" style={styles.entry}>
      {/* Beneath the words, since a note can hold a button of its own. */}
      <Touchable
        feedback="highlight"
        aria-label={spoken.filter(Boolean).join(', ')}
        onPress={() => void readAhead(getWear, id).then(() => router.navigate(`/wears/${id}`))}
        style={styles.target}
      />
      <View aria-hidden style={[styles.date, styles.inert]}>
        <Text preset="heading" style={styles.dayNumber}>
          {dayNumber(day, format)}
        </Text>
        <Text preset="meta">{format.date(day, { month: 'short' })}</Text>
        {yearOf(day) !== yearOf(today) && daysBetween(day, today) > DAYS_WITHOUT_YEAR && (
          <Text preset="meta">{format.date(day, { year: 'numeric' })}</Text>
        )}
      </View>
      <View style={styles.words}>
        <View aria-hidden style={[styles.lines, styles.inert]}>
          <View style={styles.facts}>
            {rating ? <Stars value={rating} size={15} /> : null}
            {facts !== '' && <Text preset="meta">{facts}</Text>}
          </View>
          {partners.length > 0 && (
            <View style={styles.partners}>
              <Icon name="layers" size={14} />
              <Text ltr preset="meta" style={styles.shrink}>
                {'with '}
                <Span preset="label" tone="ink">
                  {partners.map(isolated).join(' + ')}
                </Span>
              </Text>
            </View>
          )}
        </View>
        {notes !== '' && <FoldedNote text={notes} />}
      </View>
    </View>
  );
}

const useStyles = makeStyles((colors) => ({
  entry: {
    flexDirection: 'row',
    minHeight: size.touch,
    paddingVertical: space.md,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  target: { position: 'absolute', top: 0, bottom: 0, left: -space.margin, right: -space.margin },
  inert: { pointerEvents: 'none' },
  date: { minWidth: 48, paddingRight: space.sm },
  dayNumber: { lineHeight: scalable(24) },
  words: { flex: 1, gap: space.xs, pointerEvents: 'box-none' },
  lines: { gap: 2 },
  facts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  partners: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  shrink: { flexShrink: 1 },
}));
