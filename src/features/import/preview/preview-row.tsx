import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { FragranceMeta } from '@/components/fragrance/fragrance-meta';
import { FragranceVessel } from '@/components/fragrance/fragrance-vessel';
import { WearNames } from '@/components/wear/wear-names';
import { totalSprays } from '@/components/wear/wear-words';
import type { PlannedLayer } from '@/domain/import/plan/plan';
import { fullName } from '@/domain/labels';
import type { Fragrance } from '@/domain/model';
import { useFormat } from '@/store/react/settings-provider';
import { Stars } from '@/ui/controls/stars';
import { Touchable } from '@/ui/controls/touchable';
import { Icon } from '@/ui/graphics/icon';
import { Span, Text } from '@/ui/text/text';
import { makeStyles } from '@/ui/theme/theme';
import { size, space } from '@/ui/theme/tokens';
import { scalable } from '@/ui/theme/typography';

import { containerText, joined } from '../words';
import { changeLines } from './change-lines';
import type { PreviewItem } from './preview-items';

const SETTLED = 'You mended it, deleted it or left it out before';
const OUTCOMES = { skipped: 'Left out', changed: 'Read with a change', note: 'Note' };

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

interface ItemProps<Type> {
  item: Extract<PreviewItem, { type: Type }>;
  onPress: () => void;
}

function NewFragrance({ item: { fragrance }, onPress }: ItemProps<'fragrance'>): ReactElement {
  const format = useFormat();
  const { draft, left, formatGuessed } = fragrance;
  const balance = left ?? draft.initialAmount ?? draft.size ?? 0;
  const stock = { balance, capacity: draft.size ?? 0, tracked: draft.size !== null };
  const remarks = [
    left !== null && `${format.volume(left)} left`,
    formatGuessed && 'Format guessed',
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

interface ContainersProps {
  of: PlannedLayer['fragrance'][];
  named: boolean;
  lead?: string;
}

/** What tells containers of one name apart. */
function Containers({ of, named, lead = '' }: ContainersProps): ReactElement[] {
  const format = useFormat();
  return of.map((one, nth) => (
    <Text key={nth} preset="meta">
      {lead + joined([named ? fullName(one) : one.house, containerText(one, format)])}
    </Text>
  ));
}

function Changed({ item: { change }, onPress }: ItemProps<'change'>): ReactElement {
  const format = useFormat();
  return (
    <Frame onPress={onPress}>
      <Text preset="name">{change.before.name}</Text>
      <Containers of={[change.before]} named={false} />
      {changeLines(change, format).map(({ label, before, after }) => (
        <Text
          key={label}
          preset="callout"
          tone="secondary"
          aria-label={`${label}: from ${before} to ${after}`}
        >
          {`${label}: ${before} → `}
          <Span preset="callout" tone="ink" strong>
            {after}
          </Span>
        </Text>
      ))}
    </Frame>
  );
}

function Present({ item, onPress }: ItemProps<'present'>): ReactElement {
  const format = useFormat();
  const { row, label, day, typed, containers } = item;
  const kind = typed && containerText(typed, format);
  const isAsTyped = (one: Fragrance): boolean =>
    fullName(one) === label && containerText(one, format) === kind;
  return (
    <Frame onPress={onPress}>
      <Text preset="meta">
        {joined([`Row ${row}`, !!day && format.fullDay(day), kind ?? null])}
      </Text>
      <Text preset="name">{label}</Text>
      <Containers of={containers.filter((one) => !isAsTyped(one))} named lead="Yours: " />
      {!containers.length && <Text preset="meta">{SETTLED}</Text>}
    </Frame>
  );
}

function NewWear({ item: { wear, alike }, onPress }: ItemProps<'wear'>): ReactElement {
  const format = useFormat();
  const { day, layers, occasion, rating, longevityHours } = wear;
  const stars = rating && (
    <View accessible role="img" aria-label={`${rating} of 5 stars`}>
      <Stars value={rating} />
    </View>
  );
  return (
    <Frame onPress={onPress} trailing={stars}>
      <WearNames names={layers.map(({ fragrance }) => fragrance.name)} />
      <Containers of={alike} named={layers.length > 1} />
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
  if (item.type === 'fragrance') return <NewFragrance item={item} onPress={onPress} />;
  if (item.type === 'wear') return <NewWear item={item} onPress={onPress} />;
  if (item.type === 'change') return <Changed item={item} onPress={onPress} />;
  if (item.type === 'present') return <Present item={item} onPress={onPress} />;
  const skipped = item.outcome === 'skipped';
  return (
    <Frame onPress={onPress} trailing={<Icon name="edit" size={18} tone="accent" />}>
      <Text preset="meta" tone={skipped ? 'danger' : 'secondary'} strong={skipped}>
        {`Row ${item.row} · ${OUTCOMES[item.outcome]}`}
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
