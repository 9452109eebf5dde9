import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { FragranceMeta } from '@/components/fragrance/fragrance-meta';
import { FragranceVessel } from '@/components/fragrance/fragrance-vessel';
import { balanceText, isGone, stockWarning } from '@/components/fragrance/fragrance-words';
import { fillFraction, wearsLeft } from '@/domain/amounts';
import { daysLeft, forecastText, type Pace } from '@/domain/forecast';
import { tintOf } from '@/domain/scents';
import { useToday } from '@/platform/time/use-clock';
import type { FragranceSummary } from '@/store/ledger/summary';
import { useFormat } from '@/store/react/settings-provider';
import { LevelBar } from '@/ui/graphics/level-bar';
import { Column, Row } from '@/ui/layout/layout';
import { Span, Text } from '@/ui/text/text';
import { useTints } from '@/ui/theme/theme';
import { space } from '@/ui/theme/tokens';
import { scalable } from '@/ui/theme/typography';

/** Set smaller, so that the balance stays on the first screen and no word is broken. */
const LONG_NAME = /.{29}|\S{13}/;
const SMALL_PHONE_WIDTH = 360;

interface Props {
  fragrance: FragranceSummary;
  pace: Pace;
  large: boolean;
  corner: ReactNode;
}

export function Hero({ fragrance, pace, large, corner }: Props): ReactElement {
  const { house, name } = fragrance;
  const small = useWindowDimensions().width < SMALL_PHONE_WIDTH;
  return (
    <Row gap={large ? 'xxl' : 'lg'}>
      <FragranceVessel fragrance={fragrance} height={large ? 200 : small ? 104 : 148} marks />
      <Column style={styles.words}>
        <Row wrap={false} style={styles.titleLine}>
          <View style={styles.title}>
            <Text preset={large ? 'body' : 'meta'} tone="secondary">
              {house}
            </Text>
            <Text preset={LONG_NAME.test(name) && !large ? 'heading' : 'title'} heading={1}>
              {name}
            </Text>
            <FragranceMeta fragrance={fragrance} />
          </View>
          {corner}
        </Row>
        <Balance fragrance={fragrance} pace={pace} />
      </Column>
    </Row>
  );
}

function Balance({ fragrance, pace }: Pick<Props, 'fragrance' | 'pace'>): ReactElement {
  const today = useToday();
  const tints = useTints();
  const format = useFormat();
  const { balance, capacity, usualSprays, sprayRate } = fragrance;
  if (!fragrance.tracked) {
    return (
      <Text preset="name" tone="secondary" testID="balance">
        {balanceText(fragrance, format)}
      </Text>
    );
  }

  const fraction = fillFraction(fragrance);
  const warning = stockWarning(fragrance);
  const wears = isGone(fragrance) ? 0 : wearsLeft(balance, usualSprays, sprayRate);
  const days = isGone(fragrance) ? null : daysLeft(fragrance, pace, today);
  return (
    <Column gap="xs">
      <Text preset="figure" tone={balance < 0 ? 'danger' : 'ink'} testID="balance">
        {format.figure(balance)}
        <Span preset="heading" tone="secondary">{` ${format.unit}`}</Span>
      </Text>
      {fraction !== null && (
        <LevelBar label="Amount left" fraction={fraction} color={tints[tintOf(fragrance)]} />
      )}
      <Row spread style={styles.shares}>
        <Text preset="meta">
          {warning && (
            <Span tone="danger" strong>
              {warning}
            </Span>
          )}
          {warning && fraction !== null && ' · '}
          {fraction !== null && (
            <>
              <Span tone="ink" strong>{`${format.number(fraction * 100, 0)}%`}</Span>
              {` of ${format.size(capacity)}`}
            </>
          )}
        </Text>
        {wears > 0 && <Text preset="meta">{`about ${format.count(wears, 'wear')}`}</Text>}
      </Row>
      {days !== null && (
        <Text preset="label" tone="ink" strong testID="forecast">
          {forecastText(days, today, format)}
        </Text>
      )}
    </Column>
  );
}

const styles = StyleSheet.create({
  // With large text the words drop below the drawing.
  words: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: scalable(150),
    alignSelf: 'stretch',
    justifyContent: 'space-between',
  },
  shares: { columnGap: space.md, rowGap: 0 },
  titleLine: { alignItems: 'flex-start' },
  title: { flex: 1, gap: 2 },
});
