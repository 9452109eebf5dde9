import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';

import { useLiveQuery } from '@/store/react/use-live-query';
import { getWear } from '@/store/wears/queries';
import { Loading } from '@/ui/screen/empty-state';
import { Screen } from '@/ui/screen/screen';

import { MissingWear } from '../missing-wear';
import { WearForm } from './wear-form';
import { savedWearValues } from './wear-values';

export function EditWearScreen(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  const wear = useLiveQuery(getWear, id);
  if (wear === undefined)
    return (
      <Screen>
        <Loading />
      </Screen>
    );
  if (wear === null) return <MissingWear />;
  return <WearForm key={wear.id} id={wear.id} saved={wear} initial={savedWearValues(wear)} />;
}
