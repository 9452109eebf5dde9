import { useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FragranceVessel } from '@/components/fragrance/fragrance-vessel';
import { balanceText, isGone, stockWarning } from '@/components/fragrance/fragrance-words';
import { stockState } from '@/domain/amounts';
import { numberFields } from '@/domain/fields';
import { STATUS_LABELS } from '@/domain/labels';
import { useFormat } from '@/store/react/settings-provider';
import type { TodayLayer } from '@/store/wears/today';
import { Stepper } from '@/ui/fields/stepper';
import { Row } from '@/ui/layout/layout';
import { Span, Text } from '@/ui/text/text';
import { scalable } from '@/ui/theme/typography';

const { min, max } = numberFields.sprays;

const VESSEL_WIDTH = 40;
const LETTER_WIDTH = 10.5;

/** Room for the longest word. With less, the stepper drops below the name and no word is broken. */
function widthFor(name: string): number {
  const letters = Math.max(...name.split(/[\s-]/).map((word) => word.length));
  return Math.max(128, VESSEL_WIDTH + letters * LETTER_WIDTH);
}

interface Props {
  layer: TodayLayer;
  /** Names the fragrance in the stepper's labels, where there are several. */
  layered: boolean;
  /** Resolves to false if nothing was written. */
  onDose: (sprays: number) => Promise<boolean>;
}

export function LayerRow({ layer: { fragrance, sprays }, layered, onDose }: Props): ReactElement {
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
  const left = balanceText(fragrance, format) + (fragrance.tracked ? ' left' : '');
  return (
    <Row gap="xs" style={styles.layer}>
      <Row
        wrap={false}
        style={[styles.scent, { flexBasis: scalable(widthFor(fragrance.name) * fontScale) }]}
      >
        <FragranceVessel fragrance={fragrance} />
        <View style={styles.words}>
          <Text preset="meta">{fragrance.house}</Text>
          <Text preset="name">{fragrance.name}</Text>
          <Text preset="meta" tone={state === 'negative' ? 'danger' : 'secondary'} tabular>
            {state === 'low' && <Span tone="danger" strong>{`${stockWarning(fragrance)} `}</Span>}
            {isGone(fragrance) ? STATUS_LABELS[fragrance.status] : left}
          </Text>
        </View>
      </Row>
      <Stepper
        label="Sprays"
        subject={layered ? fragrance.name : undefined}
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
  layer: { justifyContent: 'flex-end' },
  scent: { flexGrow: 1, flexShrink: 1 },
  words: { flex: 1 },
});
