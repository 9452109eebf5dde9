import type { ReactElement, Ref } from 'react';
import {
  StyleSheet,
  Text as NativeText,
  type TextProps as NativeProps,
  type ViewInstance,
} from 'react-native';

import { makeStyles } from '../theme/theme';
import { MAX_GROWTH, typography, type Preset } from '../theme/typography';

export type Tone = 'ink' | 'secondary' | 'accent' | 'danger' | 'page';

interface SpanProps extends NativeProps {
  'aria-live'?: 'polite';
  preset?: Preset;
  tone?: Tone;
  /** Semibold, for the sans presets. The serif has one weight. */
  strong?: boolean;
  tabular?: boolean;
}

interface TextProps extends SpanProps {
  ref?: Ref<ViewInstance>;
  align?: 'left' | 'center' | 'right';
  /** Makes it a heading of this level for screen readers. */
  heading?: 1 | 2 | 3;
  /** For a line of several names, which would otherwise run the way of its first letter. */
  ltr?: boolean;
}

const QUIET_PRESETS: ReadonlySet<Preset> = new Set(['label', 'meta', 'caption', 'overline']);

export function Text({
  preset = 'body',
  tone = QUIET_PRESETS.has(preset) ? 'secondary' : 'ink',
  // Explicit, or an Arabic name would jump to the other side of its row.
  align = 'left',
  heading,
  ltr,
  strong,
  tabular,
  style,
  ...rest
}: TextProps): ReactElement {
  const tones = useTones();
  return (
    <NativeText
      role={heading && 'heading'}
      aria-level={heading}
      maxFontSizeMultiplier={MAX_GROWTH[preset]}
      {...rest}
      style={[
        styles.base,
        styles[preset],
        styles[align],
        ltr && styles.ltr,
        tones[tone],
        strong && styles.strong,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

/** A run inside a Text, which inherits whatever it doesn't set. */
export function Span({ preset, tone, strong, tabular, style, ...rest }: SpanProps): ReactElement {
  const tones = useTones();
  return (
    <NativeText
      maxFontSizeMultiplier={preset && (MAX_GROWTH[preset] ?? 0)}
      {...rest}
      style={[
        preset && styles[preset],
        tone && tones[tone],
        strong && styles.strong,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...typography,
  // On the web a long word would otherwise push its neighbours out of a row.
  base: { minWidth: 0 },
  ltr: { writingDirection: 'ltr' },
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  right: { textAlign: 'right' },
  strong: { fontWeight: '600' },
  tabular: { fontVariant: ['tabular-nums'] },
});

const useTones = makeStyles((colors) => ({
  ink: { color: colors.ink },
  secondary: { color: colors.secondary },
  accent: { color: colors.accent },
  danger: { color: colors.danger },
  page: { color: colors.page },
}));
