import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { deselect, select } from '@/components/navigation/split-selection';
import type { Day } from '@/domain/model';
import { isDay } from '@/domain/time/days';
import { useReadAhead } from '@/store/react/use-live-query';
import { getWear } from '@/store/wears/queries';
import { SplitView } from '@/ui/screen/split-view';
import { useWide } from '@/ui/theme/use-wide';

import { WearDetail } from '../detail/wear-detail';
import { MonthPane } from './calendar/month-pane';
import type { Subject } from './log-filters';
import { useLogControls } from './use-log-controls';
import { WearLog } from './wear-log';

type Params = Partial<Record<'selected' | 'visit' | 'from' | 'to' | keyof Subject, string>>;

function push(id: string): void {
  router.navigate(`/wears/${id}`);
}

/** A link can hold anything. */
function dayIn(param: string | undefined): Day | null {
  return param && isDay(param) ? param : null;
}

export function WearLogScreen(): ReactElement {
  const params = useLocalSearchParams<Params>();
  return <Visit key={params.visit} {...params} />;
}

function Visit(params: Params): ReactElement {
  const { selected, fragranceId, scentOf, combination, byScent, from, to } = params;
  const subject = {
    fragranceId: fragranceId || null,
    scentOf: scentOf || null,
    combination: combination ? String(combination).split(',') : null,
    byScent: Boolean(byScent),
  };
  const log = useLogControls(subject, { from: dayIn(from), to: dayIn(to) });
  const wide = useWide();
  const readAhead = useReadAhead();
  // Read first, so that the detail is drawn once and never empty.
  const open = (id: string): void =>
    void readAhead(getWear, id).then(() => (wide ? select : push)(id));
  return (
    <SplitView
      list={<WearLog log={log} selectedId={selected} onOpen={open} />}
      detail={
        selected ? (
          <WearDetail
            id={String(selected)}
            back={wide ? { label: 'Month', onPress: deselect } : undefined}
            onDeleted={deselect}
          />
        ) : (
          <MonthPane log={log} />
        )
      }
      closeDetail={selected ? { label: 'Wear Log', onPress: deselect } : undefined}
    />
  );
}
