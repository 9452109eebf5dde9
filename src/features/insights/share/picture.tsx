import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Path, Svg } from 'react-native-svg';

import { recapWords, type Recap, type RecapWords } from '@/domain/insights/recap';
import { LIQUID_COLORS, type LiquidColor } from '@/domain/model';
import { pixels } from '@/platform/snapshot';
import { useFormat } from '@/store/react/settings-provider';
import { tints } from '@/ui/theme/tokens';

import { colors, Lettering } from './lettering';
import { Shelf } from './shelf';

// Every length here is in the picture's pixels.

export const PICTURE = { width: 1080, height: 1350 };
const MARGIN = 88;
const WIDTH = PICTURE.width - 2 * MARGIN;
/** What the shelf and the months share. */
const BODY_HEIGHT = 690;
const GRID = { left: 68, column: 27.5, row: 28, dot: 9.6, speck: 2 };
const NUMBERED_DAYS = [1, 10, 20, 31];

/** Made of views and text, so that the system shapes and wraps each name in any script. */
export function Picture({ recap }: { recap: Recap }): ReactElement {
  const words = recapWords(recap, useFormat());
  return (
    <View style={styles.picture}>
      <View style={[styles.frame, styles.outerFrame]} />
      <View style={[styles.frame, styles.innerFrame]} />
      <View>
        <Lettering face="serif" size={132} tone="ink">
          {words.title}
        </Lettering>
        <Lettering face="italic" size={40} tone="accent" style={styles.subtitle}>
          {words.subtitle}
        </Lettering>
      </View>
      <View style={styles.body}>
        <Shelf
          top={recap.top}
          width={WIDTH}
          height={BODY_HEIGHT - words.months.length * GRID.row - 30}
        />
        <Days words={words} worn={recap.colors} />
      </View>
      <View style={styles.totals}>
        {words.totals.map(({ figure, noun }) => (
          <View key={noun} style={styles.total}>
            <Lettering face="serif" size={64} tone="ink">
              {figure}
            </Lettering>
            <Lettering size={20} style={styles.noun}>
              {noun}
            </Lettering>
          </View>
        ))}
      </View>
      <View style={styles.foot}>
        <Lettering size={15} style={styles.brand}>
          FRAGRANCE WEAR LOG
        </Lettering>
      </View>
    </View>
  );
}

function middleOf(dayOfMonth: number): number {
  return GRID.left + (dayOfMonth - 1) * GRID.column;
}

function Days({ words, worn }: { words: RecapWords; worn: Recap['colors'] }): ReactElement {
  const { number } = useFormat();
  const { months, daysWorn } = words;
  const height = months.length * GRID.row;
  // One path for each color, in place of a view for each day.
  const dots = (color: LiquidColor | undefined, r: number): string =>
    months
      .flatMap(({ days }, row) =>
        days
          .filter((day) => worn[day] === color)
          .map((day) => {
            const [x, y] = [middleOf(Number(day.slice(8))), (row + 0.5) * GRID.row];
            return `M${x - r} ${y}a${r} ${r} 0 0 0 ${2 * r} 0a${r} ${r} 0 0 0 ${-2 * r} 0Z`;
          }),
      )
      .join('');

  return (
    <View>
      <View style={styles.caption}>
        <Lettering face="italic" size={24}>
          Each day, in the color of its scent
        </Lettering>
        <Lettering face="italic" size={24}>
          {daysWorn}
        </Lettering>
      </View>
      <View style={styles.numbers}>
        {NUMBERED_DAYS.map((day) => (
          <Lettering
            key={day}
            size={15}
            style={{ ...styles.number, left: pixels(middleOf(day) - 20) }}
          >
            {number(day)}
          </Lettering>
        ))}
      </View>
      <View>
        <Svg width={pixels(WIDTH)} height={pixels(height)} viewBox={`0 0 ${WIDTH} ${height}`}>
          <Path d={dots(undefined, GRID.speck)} fill={colors.outline} />
          {LIQUID_COLORS.map((color) => (
            <Path key={color} d={dots(color, GRID.dot)} fill={tints.dark[color]} />
          ))}
        </Svg>
        {months.map(({ name }, row) => (
          <Lettering
            key={row}
            size={16}
            style={{ ...styles.month, top: pixels(row * GRID.row + 4) }}
          >
            {name}
          </Lettering>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  picture: {
    width: pixels(PICTURE.width),
    height: pixels(PICTURE.height),
    paddingHorizontal: pixels(MARGIN),
    paddingTop: pixels(80),
    paddingBottom: pixels(102),
    backgroundColor: colors.page,
  },
  frame: { position: 'absolute', borderWidth: pixels(1) },
  outerFrame: { inset: pixels(32), borderColor: colors.outline },
  innerFrame: { inset: pixels(40), borderColor: colors.border },
  subtitle: { marginTop: pixels(-12) },
  body: { flex: 1, justifyContent: 'space-evenly' },
  caption: { flexDirection: 'row', justifyContent: 'space-between' },
  numbers: { height: pixels(38) },
  number: { position: 'absolute', top: pixels(10), width: pixels(40) },
  month: { position: 'absolute', left: 0, textAlign: 'left' },
  totals: {
    flexDirection: 'row',
    paddingTop: pixels(34),
    borderTopWidth: pixels(1),
    borderColor: colors.border,
  },
  total: { flex: 1 },
  noun: { marginTop: pixels(-10) },
  foot: { position: 'absolute', left: 0, right: 0, bottom: pixels(26), alignItems: 'center' },
  brand: {
    paddingHorizontal: pixels(22),
    fontWeight: '500',
    letterSpacing: pixels(3),
    backgroundColor: colors.page,
  },
});
