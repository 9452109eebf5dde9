// For the web twins: React Native styles as the props of a DOM element.
import type { CSSProperties } from 'react';
import { StyleSheet } from 'react-native';

interface DomStyle {
  className: string;
  style: CSSProperties | undefined;
}

const resolve = StyleSheet as unknown as (styles: unknown) => [string, CSSProperties | undefined];

export function domStyle(styles: unknown): DomStyle {
  const [className, style] = resolve(styles);
  return { className, style };
}

export function boxStyle(style: unknown): DomStyle {
  return domStyle([bases.box$raw, style]);
}

export function wordsStyle(style: unknown): DomStyle {
  return domStyle([bases.words$raw, style]);
}

const RESET = {
  backgroundColor: 'transparent',
  border: '0 solid black',
  boxSizing: 'border-box',
  margin: 0,
  padding: 0,
  position: 'relative',
};

// React Native's defaults. A name that ends in $raw makes one class, which any style overrides.
const bases = StyleSheet.create({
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
  words$raw: { ...RESET, font: '14px System', whiteSpace: 'pre-wrap', wordWrap: 'break-word' },
} as Record<'box$raw' | 'words$raw', object>);
