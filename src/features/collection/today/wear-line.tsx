import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { WearNames } from '@/components/wear/wear-names';
import { totalSprays, wornTime } from '@/components/wear/wear-words';
import type { Formatter } from '@/domain/formatter';
import { distinctName } from '@/domain/labels';
import type { Day } from '@/domain/model';
import { useFormat } from '@/store/react/settings-provider';
import type { TodayWear } from '@/store/today/today';
import { Touchable } from '@/ui/controls/touchable';
import { Icon } from '@/ui/graphics/icon';
import { Text } from '@/ui/text/text';
import { space } from '@/ui/theme/tokens';

import { useCardStyles } from './card-styles';

/** "Chergui (Decant) + Molecule 01" */
export function titleOf({ layers }: TodayWear): string {
  return layers.map(({ fragrance }) => distinctName(fragrance)).join(' + ');
}

export function weekdayOf(day: Day, format: Formatter): string {
  return format.date(day, { weekday: 'long' });
}

/** "Today 8:10" */
export function whenText(wear: TodayWear, format: Formatter, today: Day): string {
  return `${format.daysAgo(wear.day, today)} ${wornTime(wear, format)}`;
}

interface Props {
  wear: TodayWear;
  today: Day;
  /** The whole card, not a line at its foot. */
  prominent?: boolean;
  onPress: () => void;
}

/** A wear folded to one line, which opens it. */
export function WearLine({ wear, today, prominent, onPress }: Props): ReactElement {
  const card = useCardStyles();
  const format = useFormat();
  const facts = `${whenText(wear, format, today)} · ${totalSprays(wear.layers, format)}`;
  return (
    <Touchable
      feedback="highlight"
      aria-expanded={false}
      aria-label={`${titleOf(wear)}, ${facts.replaceAll(' ·', ',')}`}
      onPress={onPress}
      style={[styles.line, prominent ? styles.prominent : [card.band, styles.compact]]}
    >
      <View style={styles.words}>
        <WearNames names={wear.layers.map((layer) => layer.fragrance)} />
        <Text preset="meta">{facts}</Text>
      </View>
      <Icon name="down" tone="accent" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingHorizontal: space.lg },
  prominent: { paddingVertical: space.lg },
  compact: { paddingVertical: 10 },
  words: { flex: 1, gap: 1 },
});
