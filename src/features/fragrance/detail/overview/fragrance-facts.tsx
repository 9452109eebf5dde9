import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { isGone } from '@/components/fragrance/fragrance-words';
import { fillFraction } from '@/domain/amounts';
import { COLOR_LABELS, STATUS_LABELS } from '@/domain/labels';
import { tintOf } from '@/domain/scents';
import { useToday } from '@/platform/time/use-clock';
import type { FragranceDetail } from '@/store/fragrances/detail';
import { useFormat } from '@/store/react/settings-provider';
import { Facts, type Fact } from '@/ui/controls/facts';
import { ColorDot } from '@/ui/graphics/color-dot';
import { Column, Row } from '@/ui/layout/layout';
import { Badge } from '@/ui/text/badge';
import { Text } from '@/ui/text/text';

import { FoldedNote } from '../folded-note';
import { ColorSheet, GoneDaySheet } from './fact-sheets';

/** In characters. */
const TAGS_IN_A_CELL = 12;

interface Props {
  fragrance: FragranceDetail;
  columns: number;
}

/** What has not been entered is left out. */
export function FragranceFacts({ fragrance, columns }: Props): ReactElement {
  const format = useFormat();
  const today = useToday();
  const [sheet, setSheet] = useState<'color' | 'goneOn'>();
  const { lastWornDay, averageRating, averageLongevity, size, tags, notes } = fragrance;
  const { acquiredOn, openedOn, goneOn } = fragrance;
  const sizeUnderBar = fillFraction(fragrance) !== null && size === fragrance.capacity;
  const tint = tintOf(fragrance);
  const badges = (
    <Row gap="xs">
      {tags.map((tag) => (
        <Badge key={tag} label={tag} />
      ))}
    </Row>
  );
  const facts: Fact[] = [
    { label: 'Wears', value: format.number(fragrance.wearCount), testID: 'wear-count' },
    { label: 'Last worn', value: lastWornDay ? format.day(lastWornDay, today) : 'Never' },
    { label: 'Per spray', value: format.sprayRate(fragrance.sprayRate) },
    {
      label: 'Avg. wear rating',
      value: averageRating !== null && `${format.number(averageRating, 1, 1)} of 5`,
    },
    {
      label: 'Avg. longevity',
      value: averageLongevity !== null && `${format.number(averageLongevity, 1)} h`,
    },
    { label: 'Size', value: size !== null && !sizeUnderBar && format.size(size) },
    { label: 'Acquired', value: acquiredOn && format.fullDay(acquiredOn) },
    { label: 'Opened', value: openedOn && format.fullDay(openedOn) },
    {
      label: `${STATUS_LABELS[fragrance.status]} on`,
      value: isGone(fragrance) && (goneOn ? format.fullDay(goneOn) : 'Add the day'),
      onPress: () => setSheet('goneOn'),
      testID: 'gone-on',
    },
    {
      label: 'Tags',
      value: tags.length > 0 && badges,
      span: tags.join().length > TAGS_IN_A_CELL ? 2 : 1,
    },
    {
      label: 'Color',
      value: COLOR_LABELS[tint],
      mark: <ColorDot tint={tint} size={10} />,
      onPress: () => setSheet('color'),
      testID: 'color',
    },
  ];
  const close = (): void => setSheet(undefined);
  return (
    <Column>
      <Facts columns={columns} facts={facts.filter(({ value }) => value)} />
      {notes !== '' && (
        <View style={styles.notes}>
          <Text preset="meta">Notes</Text>
          <FoldedNote text={notes} />
        </View>
      )}
      {sheet === 'color' && <ColorSheet fragrance={fragrance} onClose={close} />}
      {sheet === 'goneOn' && <GoneDaySheet fragrance={fragrance} onClose={close} />}
    </Column>
  );
}

const styles = StyleSheet.create({ notes: { gap: 2 } });
