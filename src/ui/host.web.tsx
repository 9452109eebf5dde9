// react-native-web's View and Text set up gestures, measuring and locale for each element, which is
// most of the time that a screen takes to draw. These need none of it, and only borrow its styles.
import type { CSSProperties, ElementType, ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import type { BoxProps, WordsProps } from './host';

const toDom = StyleSheet as unknown as (styles: unknown[]) => [string, CSSProperties | undefined];

export function Box({ style, testID, accessible, ...rest }: BoxProps): ReactElement {
  const [className, inline] = toDom([styles.box$raw, style]);
  const Tag = 'div' as ElementType;
  return <Tag {...rest} data-testid={testID} className={className} style={inline} />;
}

function words(Tag: ElementType, base: unknown, props: WordsProps, dir?: 'auto'): ReactElement {
  const { style, testID, maxFontSizeMultiplier, selectable, ...rest } = props;
  const [className, inline] = toDom([base, style]);
  return <Tag {...rest} dir={dir} data-testid={testID} className={className} style={inline} />;
}

export function Words(props: WordsProps): ReactElement {
  const level = props['aria-level'];
  return words(level ? (`h${level}` as ElementType) : 'div', styles.words$raw, props, 'auto');
}

export function InnerWords(props: WordsProps): ReactElement {
  return words('span', undefined, props);
}

const RESET = { border: '0 solid black', boxSizing: 'border-box', margin: 0, position: 'relative' };

// A name that ends in $raw makes one class, which any other style overrides.
const styles = StyleSheet.create({
  box$raw: {
    ...RESET,
    alignContent: 'flex-start',
    alignItems: 'stretch',
    display: 'flex',
    flexDirection: 'column',
    flexShrink: 0,
    minHeight: 0,
    minWidth: 0,
    zIndex: 0,
  },
  words$raw: {
    ...RESET,
    font: '14px System',
    whiteSpace: 'pre-wrap',
    wordWrap: 'break-word',
  },
} as Record<'box$raw' | 'words$raw', object>);
