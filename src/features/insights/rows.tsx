import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import type { Combination, Scent, Tally, UnwornScent, WornScent } from '@/domain/insights/figures';
import { containerWords, ratingText } from '@/domain/insights/words';
import type { Day } from '@/domain/model';
import { useFormat } from '@/store/react/settings-provider';
import { Touchable } from '@/ui/controls/touchable';
import { LevelBar } from '@/ui/graphics/level-bar';
import { Span, Text } from '@/ui/text/text';
import { size, space } from '@/ui/theme/tokens';
import { scalable } from '@/ui/theme/typography';

export const ROW_HEIGHT = 56;

export interface RowProps<Row> {
  row: Row;
  today: Day;
}

function open({ id }: Scent): void {
  router.push(`/fragrances/${id}`);
}

function spokenName(scent: Scent): string {
  return [scent.name, scent.house, ...containerWords(scent)].join(', ');
}

const NAME_ROOM = 110;

/** Turns points into a width that grows with the text, so that at 200% a figure wraps under its name. */
function useRoom(): (points: number) => { minWidth: number } {
  const scale = Math.min(2, useWindowDimensions().fontScale);
  return (points) => ({ minWidth: scalable(points * scale) });
}

interface ScentRowProps {
  scent: Scent;
  /** The figure beside the name, as a screen reader says it. */
  spoken: string;
  /** Goes under the figure. */
  note?: string;
  children: ReactNode;
}

function ScentRow({ scent, spoken, note, children }: ScentRowProps): ReactElement {
  const words = [styles.words, useRoom()(NAME_ROOM)];
  return (
    <Touchable
      feedback="highlight"
      aria-label={`${spokenName(scent)}, ${spoken}`}
      testID="insight-row"
      onPress={() => open(scent)}
      style={styles.scent}
    >
      <View style={styles.line}>
        <Text preset="name" style={words}>
          {scent.name}
        </Text>
        {children}
      </View>
      <View style={styles.line}>
        <Text preset="meta" ltr style={words}>
          {[scent.house, ...containerWords(scent)].join(' · ')}
        </Text>
        {note ? <Text preset="meta">{note}</Text> : null}
      </View>
    </Touchable>
  );
}

/** A count, with a bar that compares it with the greatest of its list. */
function Share({ wears, most }: { wears: number; most: number }): ReactElement {
  const { number } = useFormat();
  const room = useRoom();
  return (
    <View style={[styles.share, room(NAME_ROOM)]}>
      <LevelBar bare fraction={wears / most} style={styles.bar} />
      <Text preset="amount" align="right" style={room(number(most).length * 10)}>
        {number(wears)}
      </Text>
    </View>
  );
}

export function TopRow({ row, most }: { row: WornScent; most: number }): ReactElement {
  return (
    <ScentRow scent={row} spoken={useFormat().count(row.wears, 'wear')}>
      <Share wears={row.wears} most={most} />
    </ScentRow>
  );
}

export function TallyRow({ row, most }: { row: Tally; most: number }): ReactElement {
  const room = useRoom();
  return (
    <View accessible style={[styles.line, styles.tally]}>
      <Text style={[styles.words, room(NAME_ROOM)]}>{row.label}</Text>
      <Share wears={row.wears} most={most} />
    </View>
  );
}

export function FavoriteRow({ row }: RowProps<WornScent>): ReactElement {
  const format = useFormat();
  const rating = ratingText(row.averageRating!, format);
  const wears = format.count(row.wears, 'wear');
  return (
    <ScentRow scent={row} spoken={`${rating} stars, ${wears}`} note={wears}>
      <Text preset="amount">
        <Span tone="accent">★</Span> {rating}
      </Text>
    </ScentRow>
  );
}

export function UnwornRow({ row, today }: RowProps<UnwornScent>): ReactElement {
  const { daysAgo } = useFormat();
  const ago = row.lastWornDay && daysAgo(row.lastWornDay, today);
  return (
    <ScentRow scent={row} spoken={ago ? `last worn ${ago.toLowerCase()}` : 'never worn'}>
      <Text preset="meta" align="right">
        {ago ?? 'Never worn'}
      </Text>
    </ScentRow>
  );
}

export function CombinationRow({ row }: RowProps<Combination>): ReactElement {
  const { count } = useFormat();
  const room = useRoom();
  return (
    <View testID="combination-row" style={[styles.line, styles.combination]}>
      <View style={[styles.words, styles.layers, room(NAME_ROOM)]}>
        {row.scents.map((scent, index) => (
          <Touchable
            key={index}
            aria-label={(index > 0 ? 'with ' : '') + spokenName(scent)}
            onPress={() => open(scent)}
            style={styles.layer}
          >
            {index > 0 && (
              <Text preset="name" tone="secondary">
                +
              </Text>
            )}
            <View style={styles.shrink}>
              <Text preset="name">{scent.name}</Text>
              <Text preset="meta">{containerWords(scent).join(' · ')}</Text>
            </View>
          </Touchable>
        ))}
      </View>
      <Text preset="meta" align="right">
        {count(row.wears, 'wear')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.md,
  },
  scent: {
    justifyContent: 'center',
    minHeight: ROW_HEIGHT,
    paddingVertical: 6,
    paddingHorizontal: space.sm,
    marginHorizontal: -space.sm,
    borderRadius: space.sm,
  },
  tally: { minHeight: size.chip },
  combination: { minHeight: ROW_HEIGHT, paddingVertical: space.xs },
  shrink: { flexShrink: 1 },
  words: { flex: 1 },
  share: { flexDirection: 'row', alignItems: 'center', gap: space.md, width: '40%' },
  bar: { flex: 1 },
  layers: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  layer: {
    flexDirection: 'row',
    gap: space.sm,
    paddingVertical: 3,
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: '100%',
  },
});
