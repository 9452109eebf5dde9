import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { newId } from '@/platform/ids';
import { useToday } from '@/platform/use-clock';
import { listSummaries } from '@/store/queries/collection';
import { listOccasions } from '@/store/queries/preferences';
import { getWear } from '@/store/queries/wears';
import { useLiveQuery } from '@/store/use-live-query';
import { Loading } from '@/ui/empty-state';
import { Screen } from '@/ui/screen';

import { MissingWear } from './parts/missing-wear';
import { WearForm } from './parts/wear-form';
import { newWearValues } from './parts/wear-values';

type Params = { fragranceId?: string; day?: string; again?: string };

export function NewWearScreen(): ReactElement {
  const { fragranceId, day, again } = useLocalSearchParams<Params>();
  const [id] = useState(newId);
  const today = useToday();
  const preselected = useLiveQuery(listSummaries, fragranceId ? [String(fragranceId)] : []);
  const model = useLiveQuery(getWear, String(again ?? ''));
  const occasions = useLiveQuery(listOccasions);

  if (!preselected || !occasions || model === undefined) {
    return (
      <Screen>
        <Loading />
      </Screen>
    );
  }
  if (again && !model) return <MissingWear />;
  return (
    <WearForm
      occasions={occasions}
      id={id}
      initial={newWearValues({ fragrance: preselected[0], model, day, today })}
    />
  );
}
