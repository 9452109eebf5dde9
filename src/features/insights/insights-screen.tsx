import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { Period } from '@/domain/insights/period';
import { readOverview } from '@/store/insights/overview';
import { useLiveQuery } from '@/store/react/use-live-query';
import { Button } from '@/ui/controls/button';
import { Row } from '@/ui/layout/layout';
import { EmptyState } from '@/ui/screen/empty-state';
import { Screen } from '@/ui/screen/screen';
import { useWide } from '@/ui/theme/use-wide';

import { Figures } from './figures';
import { PeriodControl, YearStepper } from './period-control';
import { useScope } from './use-scope';

export function InsightsScreen(): ReactElement {
  const [period, setPeriod] = useState<Period>({ kind: 'days', count: 30 });
  const scope = useScope(period);
  const overview = useLiveQuery(readOverview, scope);
  const wide = useWide();
  const { today } = scope;
  const years = period.kind === 'year' && (
    <YearStepper
      year={period.year}
      firstDay={overview?.firstDay ?? today}
      today={today}
      onChange={setPeriod}
    />
  );

  return (
    <Screen
      title="Insights"
      fullWidth
      loading={!overview}
      actions={!wide && years}
      toolbar={
        <Row gap="lg">
          <PeriodControl period={period} today={today} onChange={setPeriod} />
          {wide && years}
        </Row>
      }
    >
      {overview?.firstDay ? (
        <Figures overview={overview} />
      ) : (
        <EmptyState
          icon="chart"
          title="Log wears to see insights"
          message="What you reach for, what you love and what is waiting on the shelf will show here."
        >
          <Button label="Log wear" icon="add" onPress={() => router.navigate('/wears/new')} />
        </EmptyState>
      )}
    </Screen>
  );
}
