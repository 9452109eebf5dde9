// react-native-web's View and Text set up gestures, measuring and locale for each element, which is
// much of the time that a screen takes to draw. These need none of it.
import type { ElementType, ReactElement } from 'react';
import { boxStyle, domStyle, wordsStyle } from './dom-style';
import type { BoxProps, WordsProps } from './host';

const DIV = 'div' as ElementType;
const SPAN = 'span' as ElementType;

export function Box({ style, testID, accessible, ...rest }: BoxProps): ReactElement {
  return <DIV {...rest} {...boxStyle(style)} data-testid={testID} />;
}

function attributes({
  style,
  testID,
  maxFontSizeMultiplier,
  selectable,
  ...rest
}: WordsProps): object {
  return { ...rest, 'data-testid': testID };
}

export function Words(props: WordsProps): ReactElement {
  const level = props['aria-level'];
  const Tag = level ? (`h${level}` as ElementType) : DIV;
  return <Tag dir="auto" {...attributes(props)} {...wordsStyle(props.style)} />;
}

export function InnerWords(props: WordsProps): ReactElement {
  return <SPAN {...attributes(props)} {...domStyle(props.style)} />;
}
