import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FragranceVessel } from '@/components/fragrance/fragrance-vessel';
import { NEVER_WORN } from '@/components/fragrance/fragrance-words';
import { SmallRating } from '@/components/fragrance/small-rating';
import { useReadDetail } from '@/components/fragrance/use-read-detail';
import { showWears } from '@/components/navigation/show-wears';
import { WearNames } from '@/components/wear/wear-names';
import { isolated } from '@/domain/formatter';
import type {
  Combination,
  FinishedContainer,
  FirstTry,
  ShownScent,
  Tally,
  UnwornScent,
  WornScent,
} from '@/domain/insights/figures';
import { rangeOf, type Scope } from '@/domain/insights/period';
import { containerWords, dayInPeriod, ratingText, sourceWords } from '@/domain/insights/words';
import { distinctName, FORMAT_LABELS } from '@/domain/labels';
import { tintOf } from '@/domain/scents';
import { useFormat } from '@/store/react/settings-provider';
import { Touchable } from '@/ui/controls/touchable';
import { LevelBar } from '@/ui/graphics/level-bar';
import { Text } from '@/ui/text/text';
import { useTints } from '@/ui/theme/theme';
import { size, space } from '@/ui/theme/tokens';
import { scalable } from '@/ui/theme/typography';

export const ROW_HEIGHT = 56;
const VESSEL_HEIGHT = 38;
const NAME_ROOM = 110;
const BAR_WIDTH = 84;
/** What the margins, the vessel, a name and the count need of a narrow screen. */
const BESIDE_BAR = 270;

export interface RowProps<Row> {
  row: Row;
  /** The first of its list. */
  leader: Row;
  scope: Scope;
}

/** Turns points into a width that grows with the text, so that at 200% a figure wraps under its name. */
function useRoom(): (points: number) => number {
  const scale = Math.min(2, useWindowDimensions().fontScale);
  return (points) => scalable(points * scale);
}

interface LineProps {
  scents: readonly ShownScent[];
  name: ReactNode;
  details: string[];
  label: string;
  testID: string;
  onPress: () => void;
  /** The row's figure. */
  children: ReactNode;
}

function Line({
  scents,
  name,
  details,
  label,
  testID,
  onPress,
  children,
}: LineProps): ReactElement {
  const room = useRoom();
  return (
    <Touchable
      feedback="highlight"
      aria-label={label}
      testID={testID}
      onPress={onPress}
      style={styles.row}
    >
      <View style={styles.vessels}>
        {scents.map((scent, index) => (
          <FragranceVessel
            key={index}
            fragrance={scent}
            height={scents.length > 1 ? 32 : VESSEL_HEIGHT}
          />
        ))}
      </View>
      <View style={[styles.line, styles.fill]}>
        <View style={[styles.words, { flexBasis: room(NAME_ROOM) }]}>
          {name}
          <Text preset="meta" ltr>
            {details.map(isolated).join(' · ')}
          </Text>
        </View>
        {children}
      </View>
    </Touchable>
  );
}

interface ScentRowProps {
  scent: ShownScent;
  details?: string[];
  /** What the row tells beyond the scent, as a screen reader says it. */
  spoken: (string | false)[];
  children: ReactNode;
}

function ScentRow({
  scent,
  details = sourceWords(scent),
  spoken,
  children,
}: ScentRowProps): ReactElement {
  const readDetail = useReadDetail();
  return (
    <Line
      scents={[scent]}
      name={<Text preset="name">{scent.name}</Text>}
      details={details}
      label={[scent.name, scent.house, ...containerWords(scent), ...spoken]
        .filter(Boolean)
        .join(', ')}
      testID="insight-row"
      onPress={() =>
        void readDetail(scent.id).then(() => router.navigate(`/fragrances/${scent.id}`))
      }
    >
      {children}
    </Line>
  );
}

/** A count, with a bar that compares it with the greatest of its list. */
function Count({
  wears,
  most,
  color,
}: {
  wears: number;
  most: number;
  color?: string;
}): ReactElement {
  const { number } = useFormat();
  const room = useRoom();
  const width = Math.min(BAR_WIDTH, useWindowDimensions().width - BESIDE_BAR);
  return (
    <View style={styles.count}>
      <LevelBar bare fraction={wears / most} color={color} style={{ width }} />
      <Text preset="amount" align="right" style={{ minWidth: room(number(most).length * 10) }}>
        {number(wears)}
      </Text>
    </View>
  );
}

export function TopRow({ row, leader }: RowProps<WornScent>): ReactElement {
  const tints = useTints();
  return (
    <ScentRow scent={row} spoken={[useFormat().count(row.wears, 'wear')]}>
      <Count wears={row.wears} most={leader.wears} color={tints[tintOf(row)]} />
    </ScentRow>
  );
}

export function TallyRow({ row, leader }: RowProps<Tally>): ReactElement {
  const room = useRoom();
  return (
    // Focusable, so that a keyboard can scroll a list of them.
    <View accessible tabIndex={0} testID="tally-row" style={[styles.line, styles.tally]}>
      <Text style={[styles.words, { flexBasis: room(NAME_ROOM) }]}>{row.label}</Text>
      <Count wears={row.wears} most={leader.wears} />
    </View>
  );
}

export function FirstTryRow({ row, scope }: RowProps<FirstTry>): ReactElement {
  const format = useFormat();
  const day = dayInPeriod(row.triedOn, scope, format);
  const { verdict } = row;
  return (
    <ScentRow
      scent={row}
      details={[...sourceWords(row), day]}
      spoken={[`first worn ${day}`, verdict !== null && `${ratingText(verdict, format)} stars`]}
    >
      {verdict !== null && <SmallRating prominent value={verdict} />}
    </ScentRow>
  );
}

export function FinishedRow({ row, scope }: RowProps<FinishedContainer>): ReactElement {
  const format = useFormat();
  const day = row.goneOn && dayInPeriod(row.goneOn, scope, format);
  const wears = format.count(row.wears, 'wear');
  return (
    <ScentRow
      scent={row}
      details={[row.house, FORMAT_LABELS[row.format], ...(day ? [day] : [])]}
      spoken={[!!day && `finished ${day}`, wears]}
    >
      <Text preset="meta">{wears}</Text>
    </ScentRow>
  );
}

export function FavoriteRow({ row }: RowProps<WornScent>): ReactElement {
  const format = useFormat();
  const wears = format.count(row.wears, 'wear');
  return (
    <ScentRow
      scent={row}
      details={[...sourceWords(row), wears]}
      spoken={[`${ratingText(row.averageRating!, format)} stars`, wears]}
    >
      <SmallRating prominent value={row.averageRating!} />
    </ScentRow>
  );
}

export function UnwornRow({ row, scope }: RowProps<UnwornScent>): ReactElement {
  const { daysAgo } = useFormat();
  const ago = row.lastWornDay && daysAgo(row.lastWornDay, scope.today);
  return (
    <ScentRow scent={row} spoken={[ago ? `last worn ${ago.toLowerCase()}` : 'never worn']}>
      <Text preset="meta">{ago ?? NEVER_WORN}</Text>
    </ScentRow>
  );
}

export function CombinationRow({ row, scope }: RowProps<Combination>): ReactElement {
  const format = useFormat();
  const { scents, averageRating } = row;
  const wears = format.count(row.wears, 'wear');
  const stars = averageRating === null ? '' : `, ${ratingText(averageRating, format)} stars`;
  const combination = scents.map(({ id }) => id);
  return (
    <Line
      scents={scents}
      name={<WearNames names={scents} />}
      details={[wears]}
      label={`${scents.map(distinctName).join(' with ')}, ${wears}${stars}`}
      testID="combination-row"
      onPress={() => showWears({ combination, byScent: scope.together, ...rangeOf(scope) })}
    >
      {averageRating !== null && <SmallRating prominent value={averageRating} />}
    </Line>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    minHeight: ROW_HEIGHT,
    paddingVertical: 6,
    paddingHorizontal: space.sm,
    marginHorizontal: -space.sm,
    borderRadius: space.sm,
  },
  vessels: { flexDirection: 'row', gap: 2 },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.md,
  },
  fill: { flex: 1 },
  words: { flexGrow: 1, flexShrink: 1 },
  tally: { minHeight: size.touch - space.xs, paddingVertical: space.xs },
  count: { flexDirection: 'row', alignItems: 'center', gap: space.md },
});
