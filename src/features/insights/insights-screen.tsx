import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';

import type { Period } from '@/domain/insights/period';
import { readOverview } from '@/store/queries/insights/overview';
import { useLiveQuery } from '@/store/use-live-query';
import { Button } from '@/ui/button';
import { EmptyState, Loading } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

import { Figures } from './parts/figures';
import { PeriodControl, YearStepper } from './parts/period-control';
import { useScope } from './parts/use-scope';

export function InsightsScreen(): ReactElement {
  const [period, setPeriod] = useState<Period>({ kind: 'days', count: 30 });
  const scope = useScope(period);
  const overview = useLiveQuery(readOverview, scope);
  const { today } = scope;

  return (
    <Screen
      title="Insights"
      fullWidth
      actions={
        period.kind === 'year' && (
          <YearStepper
            year={period.year}
            firstDay={overview?.firstDay ?? today}
            today={today}
            onChange={setPeriod}
          />
        )
      }
      toolbar={<PeriodControl period={period} today={today} onChange={setPeriod} />}
    >
      {!overview ? (
        <Loading />
      ) : overview.firstDay ? (
        <Figures overview={overview} />
      ) : (
        <EmptyState
          icon="chart"
          title="Log wears to see insights"
          message="What you reach for, what you love and what is waiting on the shelf will show here."
        >
          <Button label="Log wear" icon="add" onPress={() => router.push('/wears/new')} />
        </EmptyState>
      )}
    </Screen>
  );
}
