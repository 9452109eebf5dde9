import { router } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FragranceRow } from '@/components/fragrance/fragrance-row';
import { fillFraction } from '@/domain/amounts';
import { useToday } from '@/platform/use-clock';
import type { Containers } from '@/store/fragrances/containers';
import type { FragranceDetail } from '@/store/fragrances/detail';
import { useFormat } from '@/store/react/settings-provider';
import { Button, type ButtonProps } from '@/ui/controls/button';
import { SectionHeading } from '@/ui/controls/section-heading';
import { Column, Row } from '@/ui/layout/layout';
import { Badge } from '@/ui/text/badge';
import { Facts, type Fact } from '@/ui/text/facts';
import { space } from '@/ui/theme/tokens';

import { Hero } from './hero';
import { StockNotice } from './stock-notice';

/** In characters. */
const TAGS_IN_A_CELL = 12;

interface FragranceFactsProps {
  fragrance: FragranceDetail;
  columns: number;
}

/** What has not been entered is left out. */
function FragranceFacts({ fragrance, columns }: FragranceFactsProps): ReactElement {
  const format = useFormat();
  const today = useToday();
  const { lastWornDay, averageRating, averageLongevity, size, acquiredOn, openedOn, tags, notes } =
    fragrance;
  const sizeUnderBar = fillFraction(fragrance) !== null && size === fragrance.capacity;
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
      label: 'Avg. rating',
      value: averageRating !== null && `${format.number(averageRating, 1, 1)} of 5`,
    },
    {
      label: 'Avg. longevity',
      value: averageLongevity !== null && `${format.number(averageLongevity, 1)} h`,
    },
    { label: 'Size', value: size !== null && !sizeUnderBar && format.size(size) },
    { label: 'Acquired', value: acquiredOn && format.fullDay(acquiredOn) },
    { label: 'Opened', value: openedOn && format.fullDay(openedOn) },
    { label: 'Tags', value: tags.length > 0 && badges, wide: tags.join().length > TAGS_IN_A_CELL },
    { label: 'Notes', value: notes, wide: true },
  ];
  return <Facts columns={columns} facts={facts.filter(({ value }) => value)} />;
}

interface Props extends Containers {
  /** Given for the large layout, which has no header to hold it and Edit. */
  menu: ReactNode;
  onEdit: () => void;
  onCorrect: () => void;
  onDecant: () => void;
  onOpen: (id: string) => void;
}

/** All of a detail that stands above its ledger. */
export function Overview(props: Props): ReactElement {
  const { fragrance, others, menu, onEdit, onCorrect, onDecant, onOpen } = props;
  const today = useToday();
  const large = Boolean(menu);
  const logWear = (): void => router.push(`/wears/new?fragranceId=${fragrance.id}`);
  const actions: ButtonProps[] = [
    { label: 'Log wear', icon: 'add', variant: 'primary', onPress: logWear },
    { label: 'Add correction', icon: 'correction', onPress: onCorrect },
    { label: 'Decant', icon: 'decant', onPress: onDecant },
    ...(large ? [{ label: 'Edit', icon: 'edit', onPress: onEdit } as const] : []),
  ];

  return (
    <Column gap="margin" style={[styles.overview, large && styles.large]}>
      <Hero fragrance={fragrance} large={large} corner={menu} />
      <Row>
        {actions.map(({ icon, ...action }) => (
          <Button
            key={action.label}
            grow
            variant="tonal"
            icon={large ? icon : undefined}
            {...action}
            style={styles.action}
          />
        ))}
      </Row>
      <StockNotice fragrance={fragrance} onCorrect={onCorrect} onEdit={onEdit} />
      <FragranceFacts fragrance={fragrance} columns={large ? 4 : 3} />
      {others.length > 0 && (
        <View>
          <SectionHeading large title="Other containers" />
          {others.map((other, index) => (
            <FragranceRow
              key={other.id}
              bleed
              fragrance={other}
              today={today}
              divider={index < others.length - 1}
              onPress={() => onOpen(other.id)}
            />
          ))}
        </View>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  overview: { paddingHorizontal: space.margin, paddingBottom: space.margin },
  large: { paddingTop: space.xxl },
  action: { paddingHorizontal: space.md },
});
