import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';

import { FragranceMeta } from '@/components/fragrance/fragrance-meta';
import { FragranceVessel } from '@/components/fragrance/fragrance-vessel';
import { balanceText, spokenLabel } from '@/components/fragrance/fragrance-words';
import { SmallRating } from '@/components/fragrance/small-rating';
import { WearNames } from '@/components/wear/wear-names';
import { idOf } from '@/domain/ids';
import { distinctName } from '@/domain/labels';
import { useToday } from '@/platform/time/use-clock';
import { SECTION_ROWS, type Overview } from '@/store/journal/overview';
import { listPartners, type Partner } from '@/store/journal/partners';
import type { FragranceSummary } from '@/store/ledger/summary';
import { useFormat } from '@/store/react/settings-provider';
import { usePagedQuery } from '@/store/react/use-paged-query';
import { Touchable } from '@/ui/controls/touchable';
import { List } from '@/ui/list/list';
import { Sheet, useSheet } from '@/ui/sheet/sheet';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';
import { scalable } from '@/ui/theme/typography';

import { Section } from './section';

const ROW_HEIGHT = 58;

interface Opening {
  onOpen: (id: string) => void;
}

export function LayeredWith({
  fragrance,
  partners,
  onOpen,
}: Overview & Opening): ReactElement | null {
  const sheet = useSheet();
  const count = partners[0]?.of ?? 0;
  if (count === 0) return null;
  return (
    <Section
      title="Layered with"
      all={count > partners.length && { count, of: 'scent', onPress: sheet.open }}
    >
      {partners.map((partner) => (
        <PartnerRow key={partner.id} partner={partner} onOpen={onOpen} />
      ))}
      <Sheet full title="Layered with" {...sheet.props}>
        <AllPartners id={fragrance.id} onOpen={(id) => sheet.close(() => onOpen(id))} />
      </Sheet>
    </Section>
  );
}

function AllPartners({ id, onOpen }: { id: string } & Opening): ReactElement {
  const styles = useStyles();
  const { rows, paging } = usePagedQuery(listPartners, id);
  return (
    <List
      items={rows}
      keyOf={idOf}
      rowHeight={ROW_HEIGHT}
      paging={paging}
      renderItem={(partner) => (
        <View style={styles.inSheet}>
          <PartnerRow partner={partner} onOpen={onOpen} />
        </View>
      )}
    />
  );
}

function PartnerRow({ partner, onOpen }: { partner: Partner } & Opening): ReactElement {
  const format = useFormat();
  const { house, wears, averageRating } = partner;
  // The house has a line of its own.
  const qualifier = partner.qualifier?.replace(house, '').replace(/^ · /, '');
  const name = { name: partner.name, qualifier };
  const spoken = [
    house,
    distinctName(name),
    `${format.count(wears, 'wear')} together`,
    averageRating && `rated ${format.number(averageRating, 1, 1)} on average`,
  ];
  return (
    <RelatedRow
      testID="partner-row"
      label={spoken.filter(Boolean).join(', ')}
      {...{ fragrance: partner, wears, onOpen }}
      figure={averageRating !== null && <SmallRating prominent value={averageRating} />}
    >
      <WearNames names={[name]} />
      <Text preset="meta">{house}</Text>
    </RelatedRow>
  );
}

export function OtherContainers({ others, onOpen }: Overview & Opening): ReactElement | null {
  const format = useFormat();
  const today = useToday();
  const [all, setAll] = useState(false);
  if (others.length === 0) return null;
  const shown = all ? others : others.slice(0, SECTION_ROWS);
  const count = others.length;
  return (
    <Section
      title="Other containers"
      all={count > shown.length && { count, of: 'container', onPress: () => setAll(true) }}
    >
      {shown.map((other) => (
        <RelatedRow
          key={other.id}
          testID="container-row"
          label={`${spokenLabel(other, format, today)}, ${format.count(other.wearCount, 'wear')}`}
          {...{ fragrance: other, wears: other.wearCount, onOpen }}
          figure={
            <Text preset={other.tracked ? 'amount' : 'meta'}>{balanceText(other, format)}</Text>
          }
        >
          <FragranceMeta fragrance={other} />
        </RelatedRow>
      ))}
    </Section>
  );
}

interface RowProps extends Opening {
  testID: string;
  label: string;
  fragrance: FragranceSummary;
  wears: number;
  figure: ReactNode;
  children: ReactNode;
}

function RelatedRow(props: RowProps): ReactElement {
  const { testID, label, fragrance, wears, figure, children, onOpen } = props;
  const styles = useStyles();
  const format = useFormat();
  return (
    <Touchable
      testID={testID}
      aria-label={label}
      onPress={() => onOpen(fragrance.id)}
      style={styles.row}
    >
      <FragranceVessel fragrance={fragrance} height={38} />
      <View style={styles.columns}>
        <View style={styles.words}>{children}</View>
        <View style={styles.figures}>
          <Text preset="meta">{format.count(wears, 'wear')}</Text>
          {figure}
        </View>
      </View>
    </Touchable>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xl,
    minHeight: ROW_HEIGHT,
    paddingVertical: 6,
    borderTopWidth: 1,
    borderColor: colors.hairline,
  },
  inSheet: { paddingHorizontal: space.margin },
  // With large text the figures drop below the words.
  columns: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(110) },
  figures: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: space.md,
    maxWidth: '100%',
  },
}));
