import { router, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { deselect, select } from '@/components/navigation/split-selection';
import { useReadAhead } from '@/store/react/use-live-query';
import { getWear } from '@/store/wears/queries';
import { EmptyState } from '@/ui/screen/empty-state';
import { SplitView } from '@/ui/screen/split-view';
import { useWide } from '@/ui/theme/use-wide';

import { WearDetail } from '../detail/wear-detail';
import type { Subject } from './log-filters';
import { WearLog } from './wear-log';

type Params = Partial<Record<'selected' | 'visit' | keyof Subject, string>>;

function setSubject({ fragranceId, scentOf, combination }: Subject): void {
  router.setParams({
    fragranceId: fragranceId ?? undefined,
    scentOf: scentOf ?? undefined,
    combination: combination?.join(','),
  });
}

function push(id: string): void {
  router.navigate(`/wears/${id}`);
}

export function WearLogScreen(): ReactElement {
  const { selected, visit, fragranceId, scentOf, combination } = useLocalSearchParams<Params>();
  const subject = {
    fragranceId: fragranceId || null,
    scentOf: scentOf || null,
    combination: combination ? String(combination).split(',') : null,
  };
  const wide = useWide();
  const readAhead = useReadAhead();
  // Read first, so that the detail is drawn once and never empty.
  const open = (id: string): void =>
    void readAhead(getWear, id).then(() => (wide ? select : push)(id));
  return (
    <SplitView
      list={
        <WearLog
          key={visit}
          selectedId={selected}
          subject={subject}
          onSubject={setSubject}
          onOpen={open}
        />
      }
      detail={
        selected ? (
          <WearDetail id={String(selected)} onDeleted={deselect} />
        ) : (
          <EmptyState
            icon="log"
            title="Choose a wear"
            message="Its layers, rating and notes appear here."
          />
        )
      }
      closeDetail={selected ? { label: 'Wear Log', onPress: deselect } : undefined}
    />
  );
}
