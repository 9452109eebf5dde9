import { Children, useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FragranceVessel } from '@/components/fragrance/fragrance-vessel';
import { balanceText, isGone, stockWarning } from '@/components/fragrance/fragrance-words';
import { stockState } from '@/domain/amounts';
import { numberFields } from '@/domain/fields';
import { isolated } from '@/domain/formatter';
import { distinctName, STATUS_LABELS } from '@/domain/labels';
import { useFormat } from '@/store/react/settings-provider';
import type { TodayLayer } from '@/store/today/today';
import { Touchable } from '@/ui/controls/touchable';
import { Stepper } from '@/ui/fields/stepper';
import { Icon } from '@/ui/graphics/icon';
import { Row } from '@/ui/layout/layout';
import { Span, Text } from '@/ui/text/text';
import { useColors } from '@/ui/theme/theme';
import { size, space } from '@/ui/theme/tokens';
import { scalable } from '@/ui/theme/typography';

const { min, max } = numberFields.sprays;

const VESSEL_WIDTH = 48;
const LETTER_WIDTH = 10.5;

/** Room for the longest word. With less, the stepper drops below the name and no word is broken. */
function widthFor(name: string): number {
  const letters = Math.max(...name.split(/[\s-]/).map((word) => word.length));
  return Math.max(128, VESSEL_WIDTH + letters * LETTER_WIDTH);
}

const DOT_WIDTH = 10;

/** Each follows a dot. One that starts a line has its dot outside the box, where it is cut off. */
function Facts({ children }: { children: ReactNode }): ReactElement {
  const { secondary } = useColors();
  const dot = DOT_WIDTH * useWindowDimensions().fontScale;
  return (
    <View style={styles.clip}>
      <View style={[styles.facts, { marginLeft: scalable(-dot) }]}>
        {Children.map(children, (fact) =>
          fact ? (
            <View style={styles.fact}>
              <View style={[styles.gap, { width: scalable(dot) }]}>
                <View style={[styles.dot, { backgroundColor: secondary }]} />
              </View>
              <View style={styles.shrink}>{fact}</View>
            </View>
          ) : null,
        )}
      </View>
    </View>
  );
}

interface Props {
  layer: TodayLayer;
  /** The wear's time, on its first layer. */
  when: string | undefined;
  /** Names the fragrance in the stepper's labels, where there are several. */
  layered: boolean;
  /** Resolves to false if nothing was written. */
  onDose: (sprays: number) => Promise<boolean>;
  onOpen: () => void;
}

export function LayerRow({
  layer: { fragrance, sprays },
  when,
  layered,
  onDose,
  onOpen,
}: Props): ReactElement {
  const format = useFormat();
  const { fontScale } = useWindowDimensions();
  const [text, setText] = useState(String(sprays));
  const [saved, setSaved] = useState(sprays);
  const [saving, setSaving] = useState(0);
  // The stepper runs ahead of the database while taps are being saved, and follows it otherwise.
  if (saved !== sprays) {
    setSaved(sprays);
    if (saving === 0) setText(String(sprays));
  }

  async function commit(count: number): Promise<void> {
    setSaving((writes) => writes + 1);
    const written = await onDose(count);
    setSaving((writes) => writes - 1);
    // No dose is 0, so the next render goes back to the stored one.
    if (!written) setSaved(0);
  }

  // Empty and below zero are said by a notice: a longer line here would wrap and move the controls.
  const state = isGone(fragrance) ? undefined : stockState(fragrance);
  const left = isGone(fragrance)
    ? STATUS_LABELS[fragrance.status]
    : balanceText(fragrance, format) + (fragrance.tracked ? ' left' : '');
  const { name, qualifier } = fragrance;
  // The line has room for two things, and an ample amount is the least needed of three.
  const showLeft = !(when && qualifier && (state === 'fine' || state === 'untracked'));
  return (
    <Row gap="xs" style={styles.layer}>
      <Touchable
        role="link"
        onPress={onOpen}
        style={[styles.scent, { flexBasis: scalable(widthFor(name) * fontScale) }]}
      >
        <FragranceVessel fragrance={fragrance} />
        <View style={styles.words}>
          <Row wrap={false} gap="xs">
            <Text preset="name" tone="accent" style={styles.shrink}>
              {name}
            </Text>
            <Icon name="right" size={14} tone="accent" />
          </Row>
          <Facts>
            {when && <Text preset="meta">{when}</Text>}
            {qualifier && (
              <Text ltr preset="meta">
                {isolated(qualifier)}
              </Text>
            )}
            {showLeft && (
              <Text preset="meta" tone={state === 'negative' ? 'danger' : 'secondary'} tabular>
                {state === 'low' && (
                  <Span tone="danger" strong>{`${stockWarning(fragrance)} `}</Span>
                )}
                {left}
              </Text>
            )}
          </Facts>
        </View>
      </Touchable>
      <Stepper
        label="Sprays"
        subject={layered ? distinctName(fragrance) : undefined}
        unit={['spray', 'sprays']}
        min={min}
        max={max}
        value={text}
        onChange={setText}
        onCommit={commit}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // Where the stepper drops below the name, it stays under the right thumb.
  layer: { justifyContent: 'flex-end', paddingBottom: space.xs },
  scent: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: size.touch,
    marginLeft: -space.xs,
  },
  words: { flex: 1 },
  shrink: { flexShrink: 1 },
  gap: { alignItems: 'center', justifyContent: 'center' },
  dot: { width: 2, height: 2, borderRadius: 1 },
  clip: { overflow: 'hidden' },
  facts: { flexDirection: 'row', flexWrap: 'wrap' },
  fact: { flexDirection: 'row', maxWidth: '100%' },
});
