import { Platform, type TextStyle } from 'react-native';

export const SERIF_FONT = 'Newsreader_500Medium';
export const ITALIC_FONT = 'Newsreader_400Regular_Italic';

/** Phones use their own sans. The web's default list would leave Linux without a medium weight. */
export const sansFamily: TextStyle =
  Platform.OS === 'web'
    ? {
        fontFamily:
          '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Inter, Arial, sans-serif',
      }
    : {};

/** Phones scale text by themselves. A browser does so only for sizes in rem. */
export function scalable(points: number): number {
  return Platform.OS === 'web' ? (`${points / 16}rem` as unknown as number) : points;
}

function sans(size: number, line: number, fontWeight: '400' | '500' | '600' = '400'): TextStyle {
  return { ...sansFamily, fontSize: scalable(size), lineHeight: scalable(line), fontWeight };
}

/** As in the systems' own type, what is large already grows less than the body text does. */
export const MAX_GROWTH: Partial<Record<string, number>> = {
  figure: 1.25,
  title: 1.35,
  heading: 1.75,
  // Seven to a line leave no room for more.
  day: 1.4,
};

function serif(size: number, line: number, maxGrowth = 10, font = SERIF_FONT): TextStyle {
  if (Platform.OS !== 'web') return { fontFamily: font, fontSize: size, lineHeight: line };
  const capped = (points: number): number =>
    `min(${scalable(points)}, ${points * maxGrowth}px)` as unknown as number;
  return {
    fontFamily: `${font}, Georgia, serif`,
    fontSize: capped(size),
    lineHeight: capped(line),
  };
}

export const typography = {
  figure: serif(44, 48, MAX_GROWTH.figure),
  title: serif(32, 38, MAX_GROWTH.title),
  heading: serif(22, 28, MAX_GROWTH.heading),
  name: serif(19, 24),
  day: serif(19, 24, MAX_GROWTH.day),
  nameSmall: serif(16, 20),
  nameTiny: serif(14, 15),
  note: serif(17, 22, MAX_GROWTH.note, ITALIC_FONT),
  body: sans(16, 22),
  callout: sans(15, 20),
  amount: { ...sans(15, 20, '500'), fontVariant: ['tabular-nums'] },
  button: sans(15, 20, '600'),
  chip: sans(14, 18, '500'),
  label: sans(13, 18, '500'),
  meta: sans(13, 18),
  caption: sans(12, 16, '500'),
  overline: { ...sans(11, 16, '600'), letterSpacing: 0.9, textTransform: 'uppercase' },
} satisfies Record<string, TextStyle>;

export type Preset = keyof typeof typography;
