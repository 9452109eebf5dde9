import { router } from 'expo-router';
import { type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Combination, Scent, Tally, UnwornScent, WornScent } from '@/domain/insights/figures';
import { containerWords, ratingText } from '@/domain/insights/words';
import type { Day } from '@/domain/model';
import { useFormat } from '@/store/settings-provider';
import { LevelBar } from '@/ui/level-bar';
import { Span, Text } from '@/ui/text';
import { size, space } from '@/ui/tokens';
import { Touchable } from '@/ui/touchable';
import { scalable } from '@/ui/typography';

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

interface ScentRowProps {
  scent: Scent;
  /** The figure beside the name, as a screen reader says it. */
  spoken: string;
  children: ReactNode;
}

function ScentRow({ scent, spoken, children }: ScentRowProps): ReactElement {
  return (
    <Touchable
      feedback="highlight"
      aria-label={`${spokenName(scent)}, ${spoken}`}
      testID="insight-row"
      onPress={() => open(scent)}
      style={[styles.row, styles.pressable]}
    >
      <View style={styles.words}>
        <Text preset="name">{scent.name}</Text>
        <Text preset="meta">{[scent.house, ...containerWords(scent)].join(' · ')}</Text>
      </View>
      {children}
    </Touchable>
  );
}

/** A count, with a bar that compares it with the greatest of its list. */
function Share({ wears, most }: { wears: number; most: number }): ReactElement {
  const { number } = useFormat();
  const minWidth = scalable(number(most).length * 10);
  return (
    <>
      <LevelBar bare fraction={wears / most} style={styles.bar} />
      <Text preset="amount" align="right" style={{ minWidth }}>
        {number(wears)}
      </Text>
    </>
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
  return (
    <View accessible style={[styles.row, styles.tally]}>
      <Text style={styles.words}>{row.label}</Text>
      <Share wears={row.wears} most={most} />
    </View>
  );
}

export function FavoriteRow({ row }: RowProps<WornScent>): ReactElement {
  const format = useFormat();
  const rating = ratingText(row.averageRating!, format);
  const wears = format.count(row.wears, 'wear');
  return (
    <ScentRow scent={row} spoken={`${rating} stars, ${wears}`}>
      <View style={styles.aside}>
        <Text preset="amount" align="right">
          <Span tone="accent">★</Span> {rating}
        </Text>
        <Text preset="meta" align="right">
          {wears}
        </Text>
      </View>
    </ScentRow>
  );
}

export function UnwornRow({ row, today }: RowProps<UnwornScent>): ReactElement {
  const { daysAgo } = useFormat();
  const ago = row.lastWornDay && daysAgo(row.lastWornDay, today);
  return (
    <ScentRow scent={row} spoken={ago ? `last worn ${ago.toLowerCase()}` : 'never worn'}>
      <Text preset="meta" align="right" style={styles.aside}>
        {ago ?? 'Never worn'}
      </Text>
    </ScentRow>
  );
}

export function CombinationRow({ row }: RowProps<Combination>): ReactElement {
  const { count } = useFormat();
  return (
    <View testID="combination-row" style={[styles.row, styles.combination]}>
      <View style={[styles.words, styles.layers]}>
        {row.scents.map((scent, index) => (
          <Touchable
            key={index}
            aria-label={(index > 0 ? 'with ' : '') + spokenName(scent)}
            onPress={() => open(scent)}
            style={styles.layer}
          >
            <Text preset="name">
              {index > 0 && <Span tone="secondary">+ </Span>}
              {scent.name}
            </Text>
            <Text preset="meta">{containerWords(scent).join(' · ')}</Text>
          </Touchable>
        ))}
      </View>
      <Text preset="meta" align="right" style={styles.aside}>
        {count(row.wears, 'wear')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: ROW_HEIGHT,
    paddingVertical: 6,
  },
  pressable: { paddingHorizontal: space.sm, marginHorizontal: -space.sm, borderRadius: space.sm },
  tally: { minHeight: size.chip },
  combination: { paddingVertical: space.xs },
  words: { flex: 1 },
  bar: { width: '26%' },
  aside: { maxWidth: '36%' },
  layers: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  layer: {
    justifyContent: 'center',
    minHeight: size.touch,
    minWidth: size.touch,
    maxWidth: '100%',
  },
});
