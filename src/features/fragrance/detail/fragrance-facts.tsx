import type { ReactElement } from 'react';

import { fillFraction } from '@/domain/amounts';
import { useToday } from '@/platform/use-clock';
import type { FragranceDetail } from '@/store/fragrances/detail';
import { useFormat } from '@/store/react/settings-provider';
import { Row } from '@/ui/layout/layout';
import { Badge } from '@/ui/text/badge';
import { Facts, type Fact } from '@/ui/text/facts';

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
