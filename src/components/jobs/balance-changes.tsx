import type { ReactElement } from 'react';
import { View } from 'react-native';

import { fillFraction } from '@/domain/amounts';
import type { BalanceChange } from '@/domain/backup/merge/balances';
import { FORMAT_LABELS, fullName } from '@/domain/labels';
import { useFormat } from '@/store/react/settings-provider';
import { SectionHeading } from '@/ui/controls/section-heading';
import { Icon } from '@/ui/graphics/icon';
import { Vessel } from '@/ui/graphics/vessel';
import { Column, Row } from '@/ui/layout/layout';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { size, space } from '@/ui/theme/tokens';
import { scalable } from '@/ui/theme/typography';

import { ShortList } from './short-list';

interface Props {
  changes: BalanceChange[];
  aside?: string;
}

export function BalanceChanges({ changes, aside }: Props): ReactElement {
  const styles = useStyles();
  const format = useFormat();

  function renderChange({ fragrance, before, after }: BalanceChange, index: number): ReactElement {
    const container = `${fullName(fragrance)}, ${FORMAT_LABELS[fragrance.format]}`;
    return (
      <Row
        key={fragrance.id}
        accessible
        role="group"
        aria-label={`${container}: from ${format.volume(before)} to ${format.volume(after.balance)}`}
        gap="md"
        style={[styles.row, index > 0 && styles.ruled]}
      >
        <Vessel format={fragrance.format} level={fillFraction(after)} height={30} />
        <Text preset="name" style={styles.name}>
          {fragrance.name}
        </Text>
        <View style={styles.figures}>
          <Text preset="callout" tone="secondary" tabular>
            {format.figure(before)}
          </Text>
          <Icon name="arrowRight" size={12} />
          <Text preset="amount" strong>
            {format.volume(after.balance)}
          </Text>
        </View>
      </Row>
    );
  }

  return (
    <Column gap="xs">
      <SectionHeading title="Balances that will change" aside={aside} />
      {changes.length === 0 && (
        <Text preset="callout" tone="secondary">
          None on this device.
        </Text>
      )}
      <ShortList items={changes} renderItem={renderChange} />
    </Column>
  );
}

const useStyles = makeStyles((colors) => ({
  row: { minHeight: size.ledgerRow, paddingVertical: space.sm, rowGap: 0 },
  ruled: { borderTopWidth: 1, borderColor: colors.hairline },
  name: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(100) },
  figures: { flexDirection: 'row', alignItems: 'center', gap: 6, marginLeft: 'auto' },
}));
