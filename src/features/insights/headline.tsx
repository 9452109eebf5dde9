import { useState, type ReactElement } from 'react';

import { wholeTicks } from '@/domain/insights/axis';
import { chartWords } from '@/domain/insights/chart-words';
import type { Overview } from '@/domain/insights/figures';
import { periodKey } from '@/domain/insights/period';
import { useFormat } from '@/store/react/settings-provider';
import { BarChart } from '@/ui/chart/bar-chart';
import { Column, Row } from '@/ui/layout/layout';
import { Span, Text } from '@/ui/text/text';
import { useWide } from '@/ui/theme/use-wide';

const CHART_HEIGHT = { phone: 104, tablet: 200 };

/** The totals, and the chart under them. */
export function Headline({ overview }: { overview: Overview }): ReactElement {
  const { scope, bars, wears, sprays, scents, used } = overview;
  const format = useFormat();
  const wide = useWide();
  const [touch, setTouch] = useState<{ period: string; start: string }>();

  const period = periodKey(scope.period);
  const words = chartWords(overview, format);
  const touched = bars.find((bar) => touch?.period === period && touch.start === bar.start);
  const marked = touched ?? words.presentBar;
  const values = bars.map((bar) => bar.wears);

  return (
    <Column gap="xs">
      <Row gap="sm">
        <Text preset="heading" tone="secondary">
          <Span preset="figure" tone="ink" testID="wear-count">
            {format.number(wears)}
          </Span>
          {wears === 1 ? ' wear, ' : ' wears, '}
        </Text>
        <Text preset="heading" tone="secondary">
          <Span preset="figure" tone="ink" testID="spray-count">
            {format.number(sprays)}
          </Span>
          {sprays === 1 ? ' spray' : ' sprays'}
        </Text>
      </Row>
      <Text preset="callout" tone="secondary">
        {`${format.count(scents, 'scent')}, ${format.volume(used)} used`}
      </Text>
      <Text preset="meta" align="right" tone={touched ? 'accent' : 'secondary'} strong={!!touched}>
        {touched ? words.describe(touched) : words.title}
      </Text>
      <BarChart
        label={words.summary}
        values={values}
        ticks={wholeTicks(Math.max(...values)).map((value) => ({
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
