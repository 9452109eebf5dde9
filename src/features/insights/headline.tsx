import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { wholeTicks } from '@/domain/insights/bars';
import { chartWords } from '@/domain/insights/chart-words';
import type { Overview } from '@/domain/insights/figures';
import { periodKey } from '@/domain/insights/period';
import { changeWords } from '@/domain/insights/words';
import { useFormat } from '@/store/react/settings-provider';
import { BarChart, Legend } from '@/ui/chart/bar-chart';
import { Button } from '@/ui/controls/button';
import { Column, Row } from '@/ui/layout/layout';
import { Span, Text } from '@/ui/text/text';
import { useWide } from '@/ui/theme/use-wide';

const CHART_HEIGHT = { phone: 92, tablet: 144 };

/** The totals beside those of the period before, and the chart under them. */
export function Headline({ overview }: { overview: Overview }): ReactElement {
  const { scope, wears, sprays, scents, used, before } = overview;
  const format = useFormat();
  const changes = before && changeWords(overview, before, format);
  return (
    <Column>
      <Row spread>
        <Total
          large
          testID="wear-count"
          figure={format.number(wears)}
          noun={wears === 1 ? 'wear' : 'wears'}
          change={changes?.wears}
        />
        {wears > 0 && (
          <Button
            variant="tonal"
            icon="share"
            label="Share"
            onPress={() => router.navigate(`/insights/share?period=${periodKey(scope.period)}`)}
          />
        )}
      </Row>
      <Row spread gap="md">
        <Total
          figure={format.number(scents)}
          noun={scents === 1 ? 'scent' : 'scents'}
          change={changes?.scents}
        />
        <Total
          testID="spray-count"
          figure={format.number(sprays)}
          noun={sprays === 1 ? 'spray' : 'sprays'}
          change={changes?.sprays}
        />
        <Total figure={format.figure(used)} noun={format.unit} change={changes?.used} />
      </Row>
      <Chart overview={overview} />
    </Column>
  );
}

interface TotalProps {
  figure: string;
  noun: string;
  change: string | undefined;
  large?: boolean;
  testID?: string;
}

function Total({ figure, noun, change, large, testID }: TotalProps): ReactElement {
  return (
    <View accessible style={large ? styles.large : styles.small}>
      <Text preset={large ? 'heading' : 'meta'} tone="secondary">
        <Span preset={large ? 'figure' : 'heading'} tone="ink" testID={testID}>
          {figure}
        </Span>
        {` ${noun}`}
      </Text>
      {change ? <Text preset="meta">{change}</Text> : null}
    </View>
  );
}

function Chart({ overview }: { overview: Overview }): ReactElement {
  const { scope, bars } = overview;
  const format = useFormat();
  const wide = useWide();
  const [touch, setTouch] = useState<{ period: string; start: string }>();

  const period = periodKey(scope.period);
  const { pairs, ...words } = chartWords(overview, format);
  const touched = bars.find((bar) => touch?.period === period && touch.start === bar.start);
  const marked = touched ?? words.presentBar;
  const values = bars.map((bar) => bar.wears);

  return (
    <Column gap="xs" style={styles.chart}>
      {touched ? (
        <Text preset="meta" tone="accent" strong>
          {words.describe(touched)}
        </Text>
      ) : (
        <Row spread>
          <Text preset="meta">{words.title}</Text>
          {pairs && <Legend earlier={pairs.earlier} present={pairs.present} />}
        </Row>
      )}
      <BarChart
        label={words.summary}
        values={values}
        earlier={pairs?.values}
        ticks={wholeTicks(Math.max(...values, ...(pairs?.values ?? []))).map((value) => ({
          value,
          label: format.number(value),
        }))}
        footLabels={words.footLabels}
        marked={marked ? bars.indexOf(marked) : null}
        markedText={words.describe(marked ?? bars.at(-1)!)}
        onMark={(index) => setTouch({ period, start: bars[index]!.start })}
        height={wide ? CHART_HEIGHT.tablet : CHART_HEIGHT.phone}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  // Its second line wraps before Share has to leave its side.
  large: { flexGrow: 1, flexBasis: '55%' },
  small: { maxWidth: '100%' },
  chart: { paddingTop: 6 },
});
