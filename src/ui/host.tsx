import type { ComponentType, ReactNode } from 'react';
import { Text, View, type TextProps, type ViewProps } from 'react-native';

type Naming = 'id' | 'role' | 'testID' | Extract<keyof ViewProps, `aria-${string}`>;

export interface BoxProps extends Pick<ViewProps, Naming | 'accessible' | 'style'> {
  children?: ReactNode;
}

export interface WordsProps extends Pick<
  TextProps,
  Extract<Naming, keyof TextProps> | 'maxFontSizeMultiplier' | 'selectable' | 'style'
> {
  'aria-level'?: number;
  'aria-live'?: 'polite';
  children?: ReactNode;
}

/** A view that lays out and names what it holds. One that is measured or handles touch is a View. */
export const Box: ComponentType<BoxProps> = View;

/** Unthemed text. Screens use Text and Span. */
export const Words: ComponentType<WordsProps> = Text;
export const InnerWords: ComponentType<WordsProps> = Text;
