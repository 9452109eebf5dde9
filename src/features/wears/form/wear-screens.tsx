import { useLocalSearchParams } from 'expo-router';
import { useState, type ReactElement } from 'react';

import { newId } from '@/platform/ids';
import { useToday } from '@/platform/time/use-clock';
import { listSummaries } from '@/store/fragrances/collection';
import { useLiveQuery } from '@/store/react/use-live-query';
import { getWear } from '@/store/wears/queries';
import { Screen } from '@/ui/screen/screen';

import { MissingWear } from '../missing-wear';
import { WearForm } from './wear-form';
import { newWearValues, savedWearValues, type Start } from './wear-values';

type Params = { fragranceId?: string; day?: string; again?: string };

export function NewWearScreen(): ReactElement {
  const { fragranceId, day, again } = useLocalSearchParams<Params>();
  // A blank form has nothing to wait for.
  if (!fragranceId && !again) return <NewWear day={day} />;
  return <PrefilledWear fragranceId={fragranceId} day={day} again={again} />;
}

function PrefilledWear({ fragranceId, day, again }: Params): ReactElement {
  const preselected = useLiveQuery(listSummaries, fragranceId ? [String(fragranceId)] : []);
  const model = useLiveQuery(getWear, String(again ?? ''));
  if (!preselected || model === undefined) return <Screen loading />;
  if (again && !model) return <MissingWear />;
  return <NewWear fragrance={preselected[0]} model={model} day={day} />;
}

function NewWear(start: Omit<Start, 'today'>): ReactElement {
  const [id] = useState(newId);
  const today = useToday();
  return <WearForm id={id} initial={newWearValues({ ...start, today })} />;
}

export function EditWearScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const wear = useLiveQuery(getWear, id);
  if (wear === undefined) return <Screen loading />;
  if (wear === null) return <MissingWear />;
  return <WearForm key={wear.id} id={wear.id} saved={wear} initial={savedWearValues(wear)} />;
}
