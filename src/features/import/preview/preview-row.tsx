import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { FragranceMeta } from '@/components/fragrance/fragrance-meta';
import { FragranceVessel } from '@/components/fragrance/fragrance-vessel';
import { WearNames } from '@/components/wear/wear-names';
import { totalSprays } from '@/components/wear/wear-words';
import { detailsOf, type PlannedWear } from '@/domain/import/plan/plan';
import type { FragranceRow } from '@/domain/import/rows/fragrance-rows';
import { useFormat } from '@/store/react/settings-provider';
import { Stars } from '@/ui/controls/stars';
import { Touchable } from '@/ui/controls/touchable';
import { Icon } from '@/ui/graphics/icon';
import { Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { size, space } from '@/ui/theme/tokens';
import { scalable } from '@/ui/theme/typography';

import { joined } from '../words';
import type { PreviewItem } from './preview-items';

interface FrameProps {
  leading?: ReactNode;
  trailing?: ReactNode;
  onPress: () => void;
  children: ReactNode;
}

function Frame({ leading, trailing, onPress, children }: FrameProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      testID="import-row"
      feedback="highlight"
      accessibilityHint="Opens the row to mend it"
      onPress={onPress}
      style={styles.row}
    >
      {leading}
      <View style={styles.body}>
        <View style={styles.words}>{children}</View>
        <View style={styles.trailing}>{trailing}</View>
      </View>
    </Touchable>
  );
}

interface FragranceProps {
  fragrance: FragranceRow;
  completes: boolean;
  onPress: () => void;
}

function NewFragrance({ fragrance, completes, onPress }: FragranceProps): ReactElement {
  const format = useFormat();
  const { draft, left, formatGuessed } = fragrance;
  const balance = left ?? draft.initialAmount ?? draft.size ?? 0;
  const stock = { balance, capacity: draft.size ?? 0, tracked: draft.size !== null };
  const remarks = [
    left !== null && `${format.volume(left)} left`,
    completes ? 'Completes yours' : formatGuessed && 'Format guessed',
  ];
  return (
    <Frame
      onPress={onPress}
      leading={<FragranceVessel fragrance={{ ...draft, ...stock }} />}
      trailing={
        <>
          <Text preset={draft.size === null ? 'meta' : 'amount'}>
            {draft.size === null ? 'Size unknown' : format.size(draft.size)}
          </Text>
          {remarks.map(
            (remark) =>
              remark && (
                <Text key={remark} preset="meta">
                  {remark}
                </Text>
              ),
          )}
        </>
      }
    >
      <Text preset="meta">{draft.house}</Text>
      <Text preset="name">{draft.name}</Text>
      <FragranceMeta fragrance={draft} />
    </Frame>
  );
}

function NewWear({ wear, onPress }: { wear: PlannedWear; onPress: () => void }): ReactElement {
  const format = useFormat();
  const { day, layers, occasion, rating, longevityHours } = wear;
  const stars = rating && (
    <View accessible role="img" aria-label={`${rating} of 5 stars`}>
      <Stars value={rating} />
    </View>
  );
  return (
    <Frame onPress={onPress} trailing={stars}>
      <WearNames names={layers.map((layer) => detailsOf(layer).name)} />
      <Text preset="meta">
        {joined([
          format.fullDay(day),
          totalSprays(layers, format),
          occasion,
          longevityHours !== null && `${format.number(longevityHours)} h`,
        ])}
      </Text>
    </Frame>
  );
}

interface Props {
  item: PreviewItem;
  /** The row's name as the sheet has it. */
  typedName: string;
  onPress: () => void;
}

export function PreviewRow({ item, typedName, onPress }: Props): ReactElement {
  if (item.type === 'fragrance') {
    return <NewFragrance fragrance={item.fragrance} completes={item.completes} onPress={onPress} />;
  }
  if (item.type === 'wear') return <NewWear wear={item.wear} onPress={onPress} />;
  if (item.type === 'present') {
    return (
      <Frame onPress={onPress} trailing={<Text preset="meta">Row {item.row}</Text>}>
        <Text preset="name">{item.label}</Text>
      </Frame>
    );
  }
  return (
    <Frame onPress={onPress} trailing={<Icon name="edit" size={18} tone="accent" />}>
      <Text preset="meta" tone={item.skipped ? 'danger' : 'secondary'} strong={item.skipped}>
        {`Row ${item.row} · ${item.skipped ? 'Left out' : 'Read with a change'}`}
      </Text>
      {typedName ? <Text preset="name">{typedName}</Text> : null}
      <Text preset="callout" tone="secondary">
        {item.messages.join('\n')}
      </Text>
    </Frame>
  );
}

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.lg,
    paddingHorizontal: space.margin,
  },
  body: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    alignContent: 'center',
    columnGap: space.md,
    minHeight: size.logRow,
    paddingVertical: 10,
    borderBottomWidth: 1,
    borderColor: colors.hairline,
  },
  words: { flexGrow: 1, flexShrink: 1, flexBasis: scalable(104), gap: 1 },
  trailing: { alignItems: 'flex-end', marginLeft: 'auto' },
}));
