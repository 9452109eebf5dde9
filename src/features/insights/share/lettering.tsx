import type { ReactElement } from 'react';
import { Text, type TextStyle } from 'react-native';

import { pixels } from '@/platform/snapshot';
import { palettes } from '@/ui/theme/tokens';
import { ITALIC_FONT, sansFamily, SERIF_FONT } from '@/ui/theme/typography';

/** The picture is the same in both themes. */
export const colors = palettes.dark;

const FACES = {
  serif: { fontFamily: SERIF_FONT },
  italic: { fontFamily: ITALIC_FONT },
  sans: sansFamily,
};

interface LetteringProps {
  face?: keyof typeof FACES;
  /** In the picture's pixels, whatever the person's text size. */
  size: number;
  tone?: 'ink' | 'secondary' | 'accent';
  style?: TextStyle;
  children: string;
}

export function Lettering({
  face = 'sans',
  size,
  tone = 'secondary',
  style,
  children,
}: LetteringProps): ReactElement {
  const type = { fontSize: pixels(size), lineHeight: pixels(Math.round(size * 1.25)) };
  return (
    <Text
      allowFontScaling={false}
      style={[FACES[face], type, { color: colors[tone], textAlign: 'center' }, style]}
    >
      {children}
    </Text>
  );
}
